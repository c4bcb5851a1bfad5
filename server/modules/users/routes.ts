import * as api from '@chalkline/domain/users';
import type { Caller } from '../../context';
import { conflict, found, invalid, notSetUp } from '../../http/errors';
import { page, serializePage, whole } from '../../http/paging';
import { ok, route } from '../../http/route';
import { setPushToken } from '../auth/sessions';
import { institutionInScope } from '../institutions/records';
import { taughtSections } from '../sections/scope';
import { maySeeStudent } from '../students/scope';
import { addAccount, changeAccount, removeAccount } from './accounts';
import { invite, invitesOf } from './invites';
import { buildPersonDetailSql, managedUser, userById, userColumns } from './records';
import { buildUserMatch, hasRole, usersMatching } from './search';
import { reviewTrustAppointment } from './trustAppointments';

/** The caller, acting in the institution that an account belongs to. */
function officeOf(ctx: Caller, institutionId?: string | null) {
  const institution = institutionId ? institutionInScope(ctx, institutionId) : ctx.institution;
  if (!institution) throw invalid('institutionId', 'Choose an institution');
  return { ...ctx, institution };
}

function ownAccount(ctx: Caller) {
  const notifications = ctx.db.get<Record<'push' | 'sms' | 'email', boolean>>(
    'SELECT wantsPush AS "push:bool", wantsSms AS "sms:bool", wantsEmail AS "email:bool" FROM users WHERE id = ?',
    ctx.user.id,
  );
  const pushToken = ctx.db.value('SELECT pushToken FROM sessions WHERE id = ?', ctx.session.id) ?? null;
  return { ...userById(ctx, ctx.user.id), notifications: found(notifications, 'Person'), pushToken };
}

const children = 'guardians g JOIN students s ON s.id = g.studentId';

export const userRoutes = [
  route(api.listUsers, (ctx, query) => {
    const scope =
      query.institutionId || query.q ? officeOf(ctx, query.institutionId).institution : ctx.institution;
    return page<api.User>(ctx.db, query, {
      select: userColumns,
      from: usersMatching(query.q),
      where: [
        scope ? 'u.institutionId = @scope' : 'u.institutionId IN (SELECT id FROM institutions)',
        !ctx.institution && hasRole.admin,
        query.role && hasRole[query.role],
        query.active !== undefined && (query.active ? 'u.active' : 'NOT u.active'),
      ],
      orderBy: ['u.name', 'u.id'],
      params: scope ? { scope: scope.id, match: buildUserMatch(scope.id, query.q) } : {},
    });
  }),

  route(api.listPeople, ({ db, institution, user }, query) =>
    serializePage(db, api.listPeople, query, {
      select: `u.id, u.name, u.role, ${buildPersonDetailSql(maySeeStudent({ user }))} AS detail`,
      from: usersMatching(query.q),
      where: [
        'u.institutionId = @scope AND u.active',
        query.role && hasRole[query.role],
        user.role === 'faculty' &&
          // One list of ids, which SQLite can check in the index by name before it reads the row.
          `+u.id IN (SELECT u.id FROM users u WHERE u.institutionId = @scope AND ${hasRole.staff}
            UNION ALL SELECT userId FROM students WHERE sectionId IN (${taughtSections})
            UNION ALL SELECT g.userId FROM ${children} WHERE s.sectionId IN (${taughtSections}))`,
      ],
      orderBy: ['u.name', 'u.id'],
      params: {
        scope: institution.id,
        me: user.id,
        match: buildUserMatch(institution.id, query.q),
      },
    }),
  ),

  route(api.createUser, (ctx, { institutionId, ...details }) => {
    if (!ctx.institution && details.role !== 'admin')
      throw invalid('role', 'The trust adds administrators only.');
    const office = officeOf(ctx, institutionId);
    const user = addAccount(office, details);
    reviewTrustAppointment(office, user, 'added');
    invite(ctx, user);
    return user;
  }),

  route(api.getUser, (ctx, { id }) => managedUser(ctx, id)),

  route(api.updateUser, (ctx, { id, ...changes }) => {
    const user = managedUser(ctx, id);
    const office = officeOf(ctx, user.institutionId);
    const changedUser = changeAccount(office, user, changes);
    reviewTrustAppointment(office, changedUser, 'changed');
    return changedUser;
  }),

  route(api.deleteUser, (ctx, { id }) => {
    const user = managedUser(ctx, id);
    removeAccount(officeOf(ctx, user.institutionId), user);
    return ok;
  }),

  route(api.listInvites, (ctx, { id }) => whole(invitesOf(ctx, managedUser(ctx, id)))),

  route(api.sendInvite, (ctx, { id }) => {
    const user = managedUser(ctx, id);
    if (!user.active) throw conflict('This account is deactivated.');
    if (!(user.email && ctx.email) && !(user.phone && ctx.sms)) {
      throw notSetUp(`This server has no way to reach ${user.name}.`);
    }
    invite(ctx, user);
    return whole(invitesOf(ctx, user));
  }),

  route(api.getMe, ownAccount),

  route(api.updateMe, (ctx, { pushToken, notifications: wants = {} }) => {
    if (pushToken !== undefined) setPushToken(ctx, pushToken);
    ctx.db.update('users', ctx.user.id, {
      wantsPush: wants.push,
      wantsSms: wants.sms,
      wantsEmail: wants.email,
    });
    return ownAccount(ctx);
  }),
];
