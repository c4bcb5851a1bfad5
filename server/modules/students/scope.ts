import { isFamily, type Role } from '@chalkline/domain/access';
import type { Student } from '@chalkline/domain/students';
import type { Actor, Caller, Core, Member, Scoped } from '../../context';
import { found, invalid } from '../../http/errors';
import { taughtSections } from '../sections/scope';

/** For `students s JOIN users u`. A parent's columns need `@me`, and hold no other guardian's phone. */
export const getStudentColumns = (user?: Actor) =>
  `s.id, s.userId, u.name, s.admissionNo, s.sectionId, s.dob, s.version,
  (SELECT label FROM sections WHERE id = s.sectionId) AS sectionLabel,
  ${user?.role === 'parent' ? '(SELECT phone FROM users WHERE id = @me)' : 's.guardianPhone'} AS guardianPhone`;

const buildStudentSelect = (user?: Actor) =>
  `SELECT ${getStudentColumns(user)} FROM students s JOIN users u ON u.id = s.userId`;

const conditionByRole: Record<Role, string> = {
  student: 's.userId = @me',
  parent: 's.id IN (SELECT studentId FROM guardians WHERE userId = @me)',
  faculty: `s.sectionId IN (${taughtSections})`,
  admin: 'true',
  trustAdmin: 'false',
};

/** A SQL condition on `students s`, needing `@me`: within the institution, whom the caller may see. */
export const maySeeStudent = ({ user }: Pick<Caller, 'user'>) => conditionByRole[user.role];

/** A parent's children, or a student's own record. Empty for everyone else. */
export const ownStudents = (ctx: Pick<Caller, 'db' | 'user'>) =>
  isFamily(ctx.user)
    ? ctx.db.all<Student>(`${buildStudentSelect(ctx.user)} WHERE ${maySeeStudent(ctx)} ORDER BY s.id`, {
        me: ctx.user.id,
      })
    : [];

/** Any student of the institution, or 404. For work that has no caller to check. */
export const getStudentInScope = ({ db, institution }: Scoped, id: string): Student =>
  found(
    db.get<Student>(`${buildStudentSelect()} WHERE s.id = ? AND s.institutionId = ?`, id, institution.id),
    'Student',
  );

/** A student whom the caller may see, or 404. */
export const visibleStudent = (ctx: Member, id: string) =>
  found(
    ctx.db.get<Student>(
      `${buildStudentSelect(ctx.user)} WHERE s.id = @id AND s.institutionId = @scope AND ${maySeeStudent(ctx)}`,
      {
        id,
        scope: ctx.institution.id,
        me: ctx.user.id,
      },
    ),
    'Student',
  );

/** The student that a family acts for. A parent of several must say which. */
export function actingStudent(ctx: Member, studentId?: string): Student {
  if (studentId) return visibleStudent(ctx, studentId);
  const [only, another] = ownStudents(ctx);
  if (!only || another) throw invalid('studentId', 'Say which child this is for');
  return only;
}

/** The User ids of these students and their guardians, each once. */
export const familyUserIds = ({ db }: Core, studentIds: string[]) =>
  db.column(
    `SELECT userId FROM students WHERE id IN (SELECT value FROM json_each(@ids))
     UNION SELECT userId FROM guardians WHERE studentId IN (SELECT value FROM json_each(@ids))`,
    { ids: JSON.stringify(studentIds) },
  );
