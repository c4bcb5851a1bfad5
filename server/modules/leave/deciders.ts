import type { Holder } from '@chalkline/domain/access';
import { hasPayrollDuty } from '@chalkline/domain/payroll/access';
import type { Member, Scoped } from '../../context';

// One person may hold a faculty account and an administrator account. A shared contact identifies them.
const samePersonCondition =
  '(decider.id = applicant.id OR decider.email = applicant.email OR decider.phone = applicant.phone)';

/** Payroll administrators who can sign in. The applicant is among them only when there is no other. */
export function listDeciderIds({ db }: Scoped, applicantId: string): string[] {
  const payrollAdmins = db
    .all<Holder & { id: string; isApplicant: boolean }>(
      `SELECT decider.id, decider.role, decider.duties AS "duties:json", ${samePersonCondition} IS TRUE AS "isApplicant:bool"
       FROM users applicant CROSS JOIN users decider ON decider.institutionId = applicant.institutionId
       WHERE applicant.id = ? AND decider.role = 'admin' AND decider.active
         AND coalesce(decider.email, decider.phone) IS NOT NULL`,
      applicantId,
    )
    .filter(hasPayrollDuty);
  const otherAdmins = payrollAdmins.filter(({ isApplicant }) => !isApplicant);
  return (otherAdmins.length > 0 ? otherAdmins : payrollAdmins).map(({ id }) => id);
}

export const canDecideLeave = (ctx: Member, applicantId: string) =>
  hasPayrollDuty(ctx.user) && listDeciderIds(ctx, applicantId).includes(ctx.user.id);

/** For a caller with the payroll duty. */
export function countLeaveToDecide(ctx: Member): number {
  const totalCount = ctx.db.number(
    `SELECT count(*) FROM leaveRequests WHERE institutionId = ? AND status = 'pending'`,
    ctx.institution.id,
  );
  const ownCount = ctx.db.number(
    `SELECT count(*) FROM users decider CROSS JOIN users applicant ON ${samePersonCondition}
       CROSS JOIN leaveRequests l ON l.userId = applicant.id
     WHERE decider.id = ? AND +l.institutionId = decider.institutionId AND l.status = 'pending'`,
    ctx.user.id,
  );
  return ownCount > 0 && !canDecideLeave(ctx, ctx.user.id) ? totalCount - ownCount : totalCount;
}
