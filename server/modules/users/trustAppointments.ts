import type { User } from '@chalkline/domain/users';
import type { Caller, Scoped } from '../../context';
import { invalid } from '../../http/errors';
import { sendNotice } from '../messages/notices';
import { userById } from './records';

/** The trust administrator reads totals only, so only the institution itself can give them an account in it. */
function assertNotOwnAccount(ctx: Caller, account: User): void {
  if (account.active && account.email && account.email === userById(ctx, ctx.user.id).email) {
    throw invalid(
      'email',
      "This is your own address. Only the institution's administrators can give you access.",
    );
  }
}

/**
 * Call after `account` was stored, in the same transaction. When the caller is the trust administrator,
 * refuses their own address and tells the institution, since no check can recognise a second address.
 */
export function reviewTrustAppointment(
  ctx: Caller & Scoped,
  account: User,
  change: 'added' | 'changed',
): void {
  if (ctx.user.role !== 'trustAdmin') return;
  assertNotOwnAccount(ctx, account);
  sendNotice(ctx, {
    userIds: ctx.db.column(
      `SELECT id FROM users WHERE institutionId = ? AND role = 'admin' AND duties IS NULL AND id <> ?`,
      ctx.institution.id,
      account.id,
    ),
    subject:
      change === 'added'
        ? 'The trust added an administrator'
        : "The trust changed an administrator's account",
    body: `${ctx.user.name} ${change} the account of ${account.name}. The audit trail has the details.`,
    link: `people/${account.id}`,
  });
}
