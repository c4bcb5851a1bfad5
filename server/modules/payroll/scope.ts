import { hasPayrollDuty } from '@chalkline/domain/payroll/access';
import type { Member } from '../../context';
import { notFound } from '../../http/errors';
import { getStaffSalary } from './records';

/** 404 unless `userId` is the caller, or a colleague of a caller with the payroll duty. */
export function assertStaffIsVisible(ctx: Member, userId: string): void {
  if (userId === ctx.user.id) return;
  if (!hasPayrollDuty(ctx.user)) throw notFound('Member of staff');
  getStaffSalary(ctx, userId);
}

/** The user that a list is limited to. Undefined means all staff, which needs the payroll duty. */
export function resolveUserFilter(ctx: Member, requestedUserId?: string): string | undefined {
  if (requestedUserId) assertStaffIsVisible(ctx, requestedUserId);
  return hasPayrollDuty(ctx.user) ? requestedUserId : ctx.user.id;
}
