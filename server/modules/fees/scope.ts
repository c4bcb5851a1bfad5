import { isFamily } from '@chalkline/domain/access';
import type { Student } from '@chalkline/domain/students';
import type { Member, Scoped } from '../../context';
import { found } from '../../http/errors';
import { getStudentColumns, maySeeStudent } from '../students/scope';

/** A SQL condition, needing `getScopeParams`, on a table with `institutionId` and `studentId`. */
export const getScopeCondition = (ctx: Member, alias: string): string =>
  isFamily(ctx.user)
    ? `${alias}.studentId IN (SELECT s.id FROM students s WHERE ${maySeeStudent(ctx)})`
    : `${alias}.institutionId = @scope`;

export const getScopeParams = ({ institution, user }: Member) => ({ scope: institution.id, me: user.id });

/** Any student of the institution, or 404. For work that has no caller to check. */
export const getStudentInScope = ({ db, institution }: Scoped, id: string): Student =>
  found(
    db.get<Student>(
      `SELECT ${getStudentColumns()} FROM students s JOIN users u ON u.id = s.userId WHERE s.id = ? AND s.institutionId = ?`,
      id,
      institution.id,
    ),
    'Student',
  );
