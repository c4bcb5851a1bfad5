import { isFamily } from '@chalkline/domain/access';
import type { Home } from '@chalkline/domain/home';
import { hasPayrollDuty } from '@chalkline/domain/payroll/access';
import type { PayrollRun } from '@chalkline/domain/payroll/runs';
import type { Student } from '@chalkline/domain/students';
import { isMember, type Caller } from '../../context';
import { countLeaveToDecide } from '../leave/deciders';

export function getPayrollHome(ctx: Caller, _student?: Student): Home['payroll'] {
  if (!isMember(ctx) || isFamily(ctx.user)) return undefined;
  const newPayslip = ctx.db.get<{ id: string; month: string }>(
    'SELECT p.id, p.month FROM newPayslips n JOIN payslips p ON p.id = n.payslipId WHERE n.userId = ?',
    ctx.user.id,
  );
  if (!hasPayrollDuty(ctx.user)) return { newPayslip };
  const openRuns = ctx.db.all<Pick<PayrollRun, 'id' | 'month' | 'status'>>(
    `SELECT id, month, status FROM payrollRuns WHERE institutionId = ? AND status <> 'paid' ORDER BY month LIMIT 3`,
    ctx.institution.id,
  );
  return { newPayslip, openRuns, pendingLeaveCount: countLeaveToDecide(ctx) };
}
