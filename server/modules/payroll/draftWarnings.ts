import { getMonthRange } from '@chalkline/domain/payroll/calculation';
import type { DraftWarning } from '@chalkline/domain/payroll/runs';
import type { Scoped } from '../../context';
import { hasRole } from '../users/search';
import { inServiceCondition } from './records';

export function listDraftWarnings({ db, institution }: Scoped, month: string): DraftWarning[] {
  return db.all<DraftWarning>(
    `SELECT u.id AS userId, u.name,
       CASE WHEN s.id IS NULL THEN 'noStructure' WHEN u.active THEN 'notCalculated' ELSE 'noLeavingDate' END AS cause
     FROM users u LEFT JOIN salaryStructures s ON s.id = u.id
     WHERE u.institutionId = @institutionId AND ${hasRole.staff} AND ${inServiceCondition}
       AND CASE WHEN u.active THEN NOT EXISTS (SELECT 1 FROM payslips WHERE userId = u.id AND month = @month)
                ELSE s.id IS NOT NULL AND s.leftOn IS NULL END
     ORDER BY u.name, u.id`,
    { ...getMonthRange(month), month, institutionId: institution.id },
  );
}

export function countPendingLeave({ db, institution }: Scoped, month: string): number {
  return db.number(
    `SELECT count(*) FROM leaveRequests
     WHERE institutionId = @institutionId AND status = 'pending' AND endDate >= @startDate AND startDate <= @endDate`,
    { ...getMonthRange(month), institutionId: institution.id },
  );
}
