import type { User } from '@chalkline/domain/users';
import type { Scope } from '../../context';
import { newId } from '../../db/db';
import { deleteUnused, saveChanges } from '../../db/records';
import { conflict, taken } from '../../http/errors';
import { audit, type Auditable } from '../audit/trail';
import { revokeSecrets } from '../auth/expiry';
import { cancelWaiting } from '../outbox/queue';
import { checkContacts, readPhone, type ContactFields } from './contacts';
import { userById } from './records';
import { indexUsers, reindexChangedUser } from './search';

/** The institution is the account's own, and null for the trust administrator's. */
type Office = Auditable & { institution: Scope | null };
type Details = Partial<
  Pick<User, 'name' | 'email' | 'phone' | 'active' | 'duties' | 'staffNo' | 'designation'>
>;

function checkStaffNo({ db, institution }: Office, id: string, staffNo?: string | null) {
  const holder =
    staffNo &&
    db.value(
      'SELECT name FROM users WHERE institutionId = ? AND staffNo = ? AND id <> ?',
      institution?.id,
      staffNo,
      id,
    );
  if (holder) throw taken('staffNo', `${holder} already has this staff number.`);
}

function checkSomeoneManages({ db }: Office, { role, institutionId }: User) {
  if (role !== 'admin') return;
  const someone = db.has(
    `SELECT 1 FROM users WHERE institutionId = ? AND role = 'admin' AND active AND duties IS NULL
     AND coalesce(email, phone) IS NOT NULL`,
    institutionId,
  );
  if (!someone) throw conflict('The institution needs one administrator with full access who can sign in.');
}

/** `phone` is in E.164. */
export type NewAccount = Details & Pick<User, 'id' | 'role' | 'name'>;

/** Stores and audits an account whose contacts and staff number were checked. The caller indexes it. */
export function insertAccount(ctx: Office, account: NewAccount): void {
  const { id, role, name, email, phone, active = true, staffNo, designation } = account;
  const duties = role === 'admin' ? account.duties : null;
  const institutionId = ctx.institution?.id;
  ctx.db.insert('users', {
    id,
    institutionId,
    role,
    name,
    email,
    phone,
    active,
    duties,
    staffNo,
    designation,
  });
  audit(ctx, {
    action: 'account.created',
    recordId: id,
    subject: name,
    after: { role, email, phone, duties },
  });
}

/** Creates a User and sends nothing. */
export function addAccount(
  ctx: Office,
  details: Details & Pick<User, 'role' | 'name'>,
  fields?: ContactFields,
): User {
  const id = newId();
  const phone = readPhone(details.phone, ctx.institution?.country, fields?.phone);
  const account = { ...details, id, phone, institutionId: ctx.institution?.id ?? null };
  checkContacts(ctx, account, fields);
  checkStaffNo(ctx, id, account.staffNo);
  insertAccount(ctx, account);
  indexUsers(ctx.db, [id]);
  return userById(ctx, id);
}

/** Cancels what waits for a contact that the account no longer uses, and voids its links and codes. */
export function revokeReplacedContacts(ctx: Office, before: User, after: User): void {
  for (const kind of ['email', 'phone'] as const) {
    const old = before[kind];
    if (!old || (old === after[kind] && after.active)) continue;
    cancelWaiting(ctx, after.id, old);
    if (old !== after[kind]) revokeSecrets(ctx, old);
  }
}

export function auditAccountChange(ctx: Office, before: User, after: User): void {
  audit(ctx, { action: 'account.changed', recordId: after.id, subject: after.name, before, after });
}

export function changeAccount(ctx: Office, before: User, changes: Details & { version?: number }): User {
  const { db } = ctx;
  checkStaffNo(ctx, before.id, changes.staffNo);
  saveChanges(db, 'users', before, {
    ...changes,
    phone: readPhone(changes.phone, ctx.institution?.country),
    duties: before.role === 'admin' ? changes.duties : null,
  });
  const after = userById(ctx, before.id);
  if (after.active) checkContacts(ctx, after);
  checkSomeoneManages(ctx, after);

  revokeReplacedContacts(ctx, before, after);
  reindexChangedUser(db, before, after);
  auditAccountChange(ctx, before, after);
  return after;
}

export function removeAccount(ctx: Office, user: User): void {
  ctx.db.run('DELETE FROM userSearch WHERE rowid = (SELECT searchId FROM users WHERE id = ?)', user.id);
  audit(ctx, { action: 'account.deleted', recordId: user.id, subject: user.name, before: user });
  deleteUnused(ctx.db, 'users', user.id, `Records refer to ${user.name}. Deactivate the account instead.`);
  checkSomeoneManages(ctx, user);
}
