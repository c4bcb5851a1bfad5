import { allows } from '@chalkline/domain/access';
import * as api from '@chalkline/domain/imports/invites';
import type { User } from '@chalkline/domain/users';
import type { Member } from '../../context';
import { forbidden, notSetUp } from '../../http/errors';
import { route } from '../../http/route';
import { invite } from '../users/invites';
import { userColumns } from '../users/records';
import { hasRole } from '../users/search';

const groupConditions: Record<api.InviteGroup, string> = {
  staff: hasRole.staff,
  families: `u.role IN ('student', 'parent') AND CASE u.role
    WHEN 'student' THEN EXISTS (SELECT 1 FROM students WHERE userId = u.id AND sectionId IS NOT NULL)
    ELSE EXISTS (SELECT 1 FROM guardians g JOIN students s ON s.id = g.studentId WHERE g.userId = u.id AND s.sectionId IS NOT NULL) END`,
};

/** The FROM and WHERE clauses for the people of `group` who can be reached and were never invited. */
const buildPendingClauses = (group: api.InviteGroup) =>
  `FROM users u WHERE u.institutionId = @institutionId AND u.active AND u.lastOpenedAt IS NULL
   AND (@hasSms AND u.phone IS NOT NULL OR @hasEmail AND u.email IS NOT NULL)
   AND NOT EXISTS (SELECT 1 FROM outbox WHERE userId = u.id AND purpose = 'invite' AND +recipient IN (u.phone, u.email))
   AND ${groupConditions[group]}`;

const getPendingParams = (ctx: Member) => ({
  institutionId: ctx.institution.id,
  hasSms: Number(!!ctx.sms),
  hasEmail: Number(!!ctx.email),
});

function countPendingInvites(ctx: Member) {
  const countGroup = (group: api.InviteGroup) =>
    ctx.db.number(`SELECT count(*) ${buildPendingClauses(group)}`, getPendingParams(ctx));
  return { families: countGroup('families'), staff: countGroup('staff') };
}

export const inviteRoutes = [
  route(api.getPendingInvites, countPendingInvites),

  route(api.sendPendingInvites, (ctx, { group }) => {
    if (!allows(api.accessByInviteGroup[group], ctx.user)) throw forbidden();
    if (!ctx.sms && !ctx.email) throw notSetUp('This server has neither SMS nor e-mail set up.');
    const users = ctx.db.all<User>(
      `SELECT ${userColumns} ${buildPendingClauses(group)} LIMIT 500`,
      getPendingParams(ctx),
    );
    for (const user of users) invite(ctx, user);
    return countPendingInvites(ctx);
  }),
];
