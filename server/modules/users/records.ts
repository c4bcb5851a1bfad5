import { allows, isFamily } from '@chalkline/domain/access';
import type { User } from '@chalkline/domain/users';
import type { Caller, Core, Scoped } from '../../context';
import { found, notFound } from '../../http/errors';

export const userColumns = `u.id, u.institutionId, u.role, u.name, u.email, u.phone, u.active AS "active:bool",
  u.duties AS "duties:json", u.staffNo, u.designation, u.version,
  (SELECT json_group_array(studentId) FROM guardians WHERE userId = u.id) AS "studentIds:json"`;

/** SQL for the line that tells `users u` apart from namesakes. It names the `students s` that meet `childCondition`. */
export const buildPersonDetailSql = (childCondition: string) => `CASE u.role
  WHEN 'student' THEN (SELECT concat_ws(' · ', (SELECT label FROM sections WHERE id = sectionId), 'No. ' || admissionNo)
                       FROM students WHERE userId = u.id)
  WHEN 'parent' THEN (SELECT 'Parent of ' || group_concat(c.name, ', ') FROM guardians g
                      CROSS JOIN students s ON s.id = g.studentId CROSS JOIN users c ON c.id = s.userId
                      WHERE g.userId = u.id AND ${childCondition})
  ELSE u.designation END`;

/** Checks no scope: for ids that come from the database or the token. */
export const userById = ({ db }: Pick<Core, 'db'>, id: string) =>
  found(db.get<User>(`SELECT ${userColumns} FROM users u WHERE u.id = ?`, id), 'Person');

/** A User of the caller's institution, or 404. */
export function userInScope(ctx: Scoped, id: string): User {
  const user = userById(ctx, id);
  if (user.institutionId !== ctx.institution.id) throw notFound('Person');
  return user;
}

/**
 * An account that the caller manages: their institution's or, for the trust, any administrator's.
 * A limited administrator gets only students and parents.
 */
export function managedUser(ctx: Caller, id: string): User {
  const user = userById(ctx, id);
  const managed = ctx.institution
    ? user.institutionId === ctx.institution.id && (isFamily(user) || allows(['admin:unlimited'], ctx.user))
    : user.role === 'admin';
  if (!managed) throw notFound('Person');
  return user;
}
