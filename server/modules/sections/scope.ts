import type { Role } from '@chalkline/domain/access';
import type { Section } from '@chalkline/domain/sections';
import type { Member, Scoped } from '../../context';
import { forbidden, found, notFound } from '../../http/errors';

/** SQL for the ids of the sections that `@me` teaches. */
export const taughtSections = 'SELECT sectionId FROM teaching WHERE teacherId = @me';

const sectionsByRole: Partial<Record<Role, string>> = {
  faculty: taughtSections,
  student: 'SELECT sectionId FROM students WHERE userId = @me',
  parent:
    'SELECT sectionId FROM guardians JOIN students ON students.id = studentId WHERE guardians.userId = @me',
};

/**
 * A SQL condition, needing `@me`, that keeps a section id to those the caller teaches or belongs to.
 * Undefined for the office, which sees its whole institution.
 */
export function inOwnSections({ user }: Member, column: string): string | undefined {
  const sections = sectionsByRole[user.role];
  return sections && `${column} IN (${sections})`;
}

/** Any section of the institution, or 404. */
export const sectionInScope = ({ db, institution }: Scoped, id: string) =>
  found(
    db.get<Section>('SELECT * FROM sections WHERE id = ? AND institutionId = ?', id, institution.id),
    'Section',
  );

/** A section whose records the caller may read, or 404. */
export function visibleSection(ctx: Member, id: string): Section {
  const own = inOwnSections(ctx, '@id');
  if (own && !ctx.db.has(`SELECT 1 WHERE ${own}`, { id, me: ctx.user.id })) throw notFound('Section');
  return sectionInScope(ctx, id);
}

/** A section that the caller may write to: the office's any, a teacher's own, in `courseId` if given. */
export function writableSection(ctx: Member, id: string, courseId?: string): Section {
  const section = sectionInScope(ctx, id);
  if (ctx.user.role === 'admin') return section;
  const teaches = ctx.db.has(
    'SELECT 1 FROM teaching WHERE teacherId = ? AND sectionId = ? AND courseId = coalesce(?, courseId)',
    ctx.user.id,
    id,
    courseId,
  );
  if (!teaches) throw forbidden(`You do not teach ${courseId ? 'this course in ' : ''}${section.label}.`);
  return section;
}
