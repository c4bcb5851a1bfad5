import { formatMonth } from '@chalkline/domain/dates';
import {
  calculateOverpayment,
  getServiceRange,
  sumLeaveDays,
  type DateRange,
} from '@chalkline/domain/payroll/calculation';
import type { PayslipLine } from '@chalkline/domain/payroll/payslips';
import type { Scoped } from '../../context';
import {
  getStaffSalary,
  inUserIds,
  listApprovedLeave,
  payslipColumns,
  payslipTables,
  type StoredPayslip,
} from './records';

export interface LeaveCorrection {
  userId: string;
  month: string;
  overpayment: number;
}

/** After leave in `changedRange` has changed, records what each locked payslip of those months overpaid. */
export function recordLeaveCorrections(ctx: Scoped, userId: string, changedRange: DateRange): void {
  const lockedPayslips = ctx.db.all<StoredPayslip>(
    `SELECT ${payslipColumns} FROM ${payslipTables}
     WHERE p.userId = ? AND p.month BETWEEN ? AND ? AND r.status <> 'draft'`,
    userId,
    changedRange.startDate.slice(0, 7),
    changedRange.endDate.slice(0, 7),
  );
  if (lockedPayslips.length === 0) return;
  const salary = getStaffSalary(ctx, userId);
  for (const payslip of lockedPayslips) {
    const range = getServiceRange(salary, payslip.month);
    const leaveDays = sumLeaveDays(listApprovedLeave(ctx, { range, paid: false, userIds: [userId] }), range);
    ctx.db.run(
      'INSERT OR REPLACE INTO leaveCorrections (userId, month, institutionId, overpayment) VALUES (?, ?, ?, ?)',
      userId,
      payslip.month,
      ctx.institution.id,
      calculateOverpayment(payslip, leaveDays),
    );
  }
}

/** Corrections of the months before `month`, less what locked payslips and earlier drafts settle. */
export function listUnsettledCorrections({ db, institution }: Scoped, month: string, userIds?: string[]) {
  const corrections = db.all<LeaveCorrection>(
    `SELECT c.userId, c.month, c.overpayment - (
         SELECT total(iif(l.kind = 'deduction', l.amount, -l.amount))
         FROM ${payslipTables} CROSS JOIN payslipLines l ON l.payslipId = p.id
         WHERE p.userId = c.userId AND p.month > c.month AND l.correctedMonth = c.month
           AND (p.month < @month OR r.status <> 'draft')
       ) AS overpayment
     FROM leaveCorrections c
     WHERE ${userIds ? `c.userId ${inUserIds}` : 'c.institutionId = @institutionId'} AND c.month < @month
     ORDER BY c.month`,
    { institutionId: institution.id, month, userIds: JSON.stringify(userIds) },
  );
  return corrections.filter(({ overpayment }) => overpayment !== 0);
}

export function toCorrectionLine({ month, overpayment }: LeaveCorrection): PayslipLine {
  const isRefund = overpayment < 0;
  return {
    kind: isRefund ? 'allowance' : 'deduction',
    source: 'correction',
    name: `${isRefund ? 'Leave refund for' : 'Unpaid leave in'} ${formatMonth(month)}`,
    amount: Math.abs(overpayment),
    correctedMonth: month,
  };
}
