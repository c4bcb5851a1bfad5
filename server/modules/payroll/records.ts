import type { DateRange } from '@chalkline/domain/payroll/calculation';
import type { LeavePeriod } from '@chalkline/domain/payroll/leave';
import type { Payslip } from '@chalkline/domain/payroll/payslips';
import type { PayrollRun } from '@chalkline/domain/payroll/runs';
import type { SalaryStructure, StaffSalary } from '@chalkline/domain/payroll/salaries';
import type { Scoped } from '../../context';
import { found } from '../../http/errors';
import { hasRole } from '../users/search';

const selectSalaryLines = (kind: 'allowance' | 'deduction') =>
  `(SELECT json_group_array(json_object('name', l.name, 'amount', l.amount))
    FROM (SELECT name, amount FROM salaryLines WHERE userId = u.id AND kind = '${kind}' ORDER BY position) l)`;

/** Selects a StaffSalary from `users u` and `salaryStructures s`. */
export const salaryColumns = `u.id AS userId, u.name, u.staffNo, u.designation, u.active AS "active:bool",
  s.basic, s.joinedOn, s.leftOn, coalesce(s.version, 0) AS version,
  ${selectSalaryLines('allowance')} AS "allowances:json", ${selectSalaryLines('deduction')} AS "deductions:json"`;

/** A member of the institution's staff, with or without a salary structure; 404 for anyone else. */
export function getStaffSalary({ db, institution }: Scoped, userId: string): StaffSalary {
  const salary = db.get<StaffSalary>(
    `SELECT ${salaryColumns} FROM users u LEFT JOIN salaryStructures s ON s.id = u.id
     WHERE u.id = ? AND u.institutionId = ? AND ${hasRole.staff}`,
    userId,
    institution.id,
  );
  return found(salary, 'Member of staff');
}

/** The salary structures of the institution's staff, in service or not. */
export const listSalaryStructures = ({ db, institution }: Scoped) =>
  db.all<SalaryStructure>(
    `SELECT ${salaryColumns} FROM users u CROSS JOIN salaryStructures s ON s.id = u.id
     WHERE u.institutionId = ? AND ${hasRole.staff}`,
    institution.id,
  );

export function getRun({ db, institution }: Scoped, id: string): PayrollRun {
  const run = db.get<PayrollRun>(
    'SELECT * FROM payrollRuns WHERE id = ? AND institutionId = ?',
    id,
    institution.id,
  );
  return found(run, 'Payroll run');
}

export type StoredPayslip = Omit<Payslip, 'previousNet'>;

export const payslipTables = 'payslips p CROSS JOIN payrollRuns r ON r.id = p.runId';

/** Selects a StoredPayslip from `payslipTables`. */
export const payslipColumns = `p.*, r.status, r.paidOn,
  (SELECT json_group_array(json_object('kind', l.kind, 'source', l.source, 'name', l.name, 'amount', l.amount,
                                       'correctedMonth', l.correctedMonth))
   FROM (SELECT * FROM payslipLines WHERE payslipId = p.id ORDER BY position) l) AS "lines:json"`;

/** Completes a condition on a user id. `@userIds` is a JSON array. */
export const inUserIds = 'IN (SELECT value FROM json_each(@userIds))';

/** Approved leave that overlaps `range`, of `userIds` or else of the whole institution. */
export function listApprovedLeave(
  { db, institution }: Scoped,
  { range, paid, userIds }: { range: DateRange; paid: boolean; userIds?: string[] },
) {
  return db.all<LeavePeriod & { userId: string }>(
    `SELECT userId, startDate, endDate, halfDay AS "halfDay:bool" FROM leaveRequests
     WHERE ${userIds ? `userId ${inUserIds}` : 'institutionId = @institutionId'}
       AND status = 'approved' AND paid = @paid AND endDate >= @startDate AND startDate <= @endDate`,
    { ...range, userIds: JSON.stringify(userIds), institutionId: institution.id, paid: Number(paid) },
  );
}

/** True for a `salaryStructures s` in service on any day from @startDate to @endDate. */
export const inServiceCondition =
  '(s.joinedOn IS NULL OR s.joinedOn <= @endDate) AND (s.leftOn IS NULL OR s.leftOn >= @startDate)';
