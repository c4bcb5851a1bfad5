import { formatMonth } from '@chalkline/domain/dates';
import { counted } from '@chalkline/domain/words';
import type { HomePart } from '@/components/home/part';
import { topics } from '@/constants/topics';

export const getPayrollPart: HomePart = ({ home, nav }) => {
  const { pendingLeaveCount = 0, openRuns = [], newPayslip } = home.payroll ?? {};
  return {
    tasks: [
      pendingLeaveCount > 0 && {
        title: `${counted(pendingLeaveCount, 'leave request')} to decide`,
        topic: topics.leave,
        onPress: () => nav.go('Leave', { status: 'pending' }),
      },
      ...openRuns.map(({ id, month, status }) => ({
        title: `Payroll for ${formatMonth(month)} to ${status === 'draft' ? 'approve' : 'pay'}`,
        topic: topics.payroll,
        onPress: () => nav.go('PayrollRun', { id }),
      })),
      newPayslip && {
        title: `Your payslip for ${formatMonth(newPayslip.month)} is ready`,
        topic: topics.payslips,
        onPress: () => nav.go('Payslip', { id: newPayslip.id }),
      },
    ],
  };
};
