import { allows } from '@chalkline/domain/access';
import { librarians } from '@chalkline/domain/library/access';
import type { Borrower } from '@chalkline/domain/library/desk';
import type { Caller, Member, Scoped } from '../../context';
import { conflict, found, invalid, notFound } from '../../http/errors';
import { actingStudent, visibleStudent } from '../students/scope';
import { buildUserMatch, usersMatching } from '../users/search';
import { getBookRow } from './books';

/** For `users u`: a student's section and admission number, or a staff member's designation and number. */
export const borrowerDetail = `coalesce(
  (SELECT concat_ws(' · ', (SELECT label FROM sections WHERE id = sectionId), 'No. ' || admissionNo)
   FROM students WHERE userId = u.id),
  concat_ws(' · ', coalesce(u.designation, 'Staff'), 'No. ' || u.staffNo))`;

const borrowerColumns = `u.id, u.name, u.role, ${borrowerDetail} AS detail`;

export const isLibrarian = ({ user }: Caller) => allows(librarians, user);

/** A SQL condition on a user id column, needing `@me`. Undefined for a librarian, who sees every borrower. */
function getOwnerCondition(ctx: Member, column: string): string | undefined {
  if (isLibrarian(ctx)) return undefined;
  if (ctx.user.role !== 'parent') return `${column} = @me`;
  return `${column} IN (SELECT @me
    UNION ALL SELECT s.userId FROM guardians g JOIN students s ON s.id = g.studentId WHERE g.userId = @me)`;
}

/** 404, naming `recordName`, unless the caller may see the library records of `userId`. */
export function assertBorrowerVisible(ctx: Member, userId: string, recordName = 'Borrower'): void {
  const isVisible = ctx.db.has(
    `SELECT 1 FROM users u WHERE u.id = @userId AND u.institutionId = @scope AND ${getOwnerCondition(ctx, 'u.id') ?? 'true'}`,
    { userId, scope: ctx.institution.id, me: ctx.user.id },
  );
  if (!isVisible) throw notFound(recordName);
}

interface BorrowerSelector {
  userId?: string;
  studentId?: string;
}

function findSelectedUserId(ctx: Member, { userId, studentId }: BorrowerSelector): string | undefined {
  const studentUserId = studentId && visibleStudent(ctx, studentId).userId;
  for (const id of [userId, studentUserId]) if (id) assertBorrowerVisible(ctx, id);
  if (userId && studentUserId && userId !== studentUserId)
    throw invalid('studentId', '`studentId` and `userId` name different people');
  return userId ?? studentUserId;
}

/** The borrower that `selector` names; by default the caller, or a parent's only child. */
export const resolveBorrowerId = (ctx: Member, selector: BorrowerSelector) =>
  findSelectedUserId(ctx, selector) ?? (ctx.user.role === 'parent' ? actingStudent(ctx).userId : ctx.user.id);

/**
 * Conditions and parameters that limit the loans or holds under `alias` to the caller's scope and
 * `filters`. `searchCondition` must match rows of the `@scope` institution only.
 */
export function buildListScope(
  ctx: Member,
  alias: string,
  filters: BorrowerSelector & { bookId?: string },
  searchCondition?: string,
) {
  const userId = findSelectedUserId(ctx, filters);
  const bookId = filters.bookId && getBookRow(ctx, filters.bookId).id;
  const conditions = [
    userId ? `${alias}.userId = @userId` : getOwnerCondition(ctx, `${alias}.userId`),
    bookId && `${alias}.bookId = @bookId`,
    searchCondition,
  ];
  return {
    // Each of the conditions implies the institution, and has a more selective index.
    where: conditions.some(Boolean) ? conditions : [`${alias}.institutionId = @scope`],
    params: { userId, bookId, scope: ctx.institution.id, me: ctx.user.id },
  };
}

/** An active student or staff member of the institution. */
export function getEligibleBorrower({ db, institution }: Scoped, userId: string) {
  const user = found(
    db.get<Omit<Borrower, 'detail'> & { active: boolean }>(
      'SELECT id, name, role, active AS "active:bool" FROM users WHERE id = ? AND institutionId = ?',
      userId,
      institution.id,
    ),
    'Borrower',
  );
  if (user.role === 'parent')
    throw invalid('userId', 'Books are lent to students and staff, not to parents.');
  if (!user.active) throw conflict(`${user.name}'s account is deactivated.`, 'inactive');
  if (db.has('SELECT 1 FROM students WHERE userId = ? AND sectionId IS NULL', userId))
    throw conflict(`${user.name} has left.`, 'inactive');
  return user;
}

export const findBorrowersByNumber = ({ db, institution }: Scoped, number: string) =>
  db.all<Borrower>(
    `SELECT ${borrowerColumns} FROM users u WHERE u.role <> 'parent' AND u.id IN (
       SELECT userId FROM students WHERE institutionId = @scope AND admissionNo = @number
       UNION ALL SELECT id FROM users WHERE institutionId = @scope AND staffNo = @number)
     ORDER BY u.name`,
    { scope: institution.id, number },
  );

export const findBorrowersByName = ({ db, institution }: Scoped, name: string) =>
  db.all<Borrower>(
    `SELECT ${borrowerColumns} FROM ${usersMatching(name)}
     WHERE u.institutionId = @scope AND u.role <> 'parent' AND u.active ORDER BY u.name, u.id LIMIT 20`,
    { scope: institution.id, match: buildUserMatch(institution.id, name) },
  );
