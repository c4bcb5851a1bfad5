import type { Guardian, Student } from '@chalkline/domain/students';
import type { User } from '@chalkline/domain/users';
import type { Scoped } from '../../context';
import { notFound } from '../../http/errors';
import { audit } from '../audit/trail';
import { addAccount } from '../users/accounts';
import { readPhone, type ContactFields } from '../users/contacts';
import { userById } from '../users/records';
import { indexUsers } from '../users/search';

type Child = Pick<Student, 'id' | 'userId' | 'name'>;

export const guardiansOf = ({ db }: Scoped, studentId: string) =>
  db.all<Guardian>(
    `SELECT g.userId, u.name, u.email, u.phone FROM guardians g JOIN users u ON u.id = g.userId
     WHERE g.studentId = ? ORDER BY g.id`,
    studentId,
  );

export function parentWithPhone(ctx: Scoped, typed: string): User | undefined {
  const id = ctx.db.value(
    `SELECT id FROM users WHERE phone = ? AND +institutionId = ? AND role = 'parent' AND active`,
    readPhone(typed, ctx.institution.country),
    ctx.institution.id,
  );
  return id ? userById(ctx, id) : undefined;
}

/** Stores and audits a link that does not exist yet. The caller indexes the student's User. */
export function insertGuardianLink(
  ctx: Scoped,
  student: Child,
  parent: Pick<User, 'id' | 'name' | 'phone'>,
): void {
  ctx.db.insert('guardians', { studentId: student.id, userId: parent.id });
  const after = { guardian: parent.name, phone: parent.phone };
  audit(ctx, { action: 'account.guardianLinked', recordId: student.id, subject: student.name, after });
}

/**
 * Links the parent who has this phone, or creates one, and sends nothing. An existing parent's
 * details stay as they are: a new address would open their account to whoever typed it.
 */
export function addGuardian(
  ctx: Scoped,
  student: Child,
  details: { name: string; phone: string; email?: string | null },
  fields?: ContactFields,
): User {
  const parent =
    parentWithPhone(ctx, details.phone) ?? addAccount(ctx, { ...details, role: 'parent' }, fields);
  if (parent.studentIds.includes(student.id)) return parent;
  insertGuardianLink(ctx, student, parent);
  indexUsers(ctx.db, [student.userId]);
  return parent;
}

export function removeGuardian(ctx: Scoped, student: Child, userId: string): void {
  if (!ctx.db.run('DELETE FROM guardians WHERE studentId = ? AND userId = ?', student.id, userId)) {
    throw notFound('Guardian');
  }
  indexUsers(ctx.db, [student.userId]);
  const { name, phone } = userById(ctx, userId);
  const before = { guardian: name, phone };
  audit(ctx, { action: 'account.guardianUnlinked', recordId: student.id, subject: student.name, before });
}
