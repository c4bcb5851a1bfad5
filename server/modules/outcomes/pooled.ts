import type { Checked } from '@chalkline/domain/endpoint';
import type * as api from '@chalkline/domain/outcomes/attainment';
import { computePercentReached } from '@chalkline/domain/outcomes/rules';
import type { Caller, Member } from '../../context';
import { found } from '../../http/errors';
import { page } from '../../http/paging';
import { taughtClassesSql } from '../exams/listing';
import { visibleSection } from '../sections/scope';

const addPercentReached = <Row extends { studentCount: number; reached: number }>(row: Row) =>
  Object.assign(row, {
    percentReached: computePercentReached(row),
  });

const pooledColumns = `total(a.classCount) AS classCount, total(a.flaggedClassCount) AS flaggedClassCount,
  total(a.studentCount) AS studentCount, total(a.reached) AS reached`;

/** The caller's institutions as `i`, with their figures as `a`. Needs `@scope` and `@year`. */
const buildInstitutionSource = ({ institution }: Caller) => `institutions i
  LEFT JOIN institutionAttainment a ON a.institutionId = i.id AND a.year = coalesce(@year, i.currentYear)
  ${institution ? 'WHERE i.id = @scope' : ''}`;

/** Pools the caller's institution or, for the trust administrator, all of them. */
export function getPooledAttainment(ctx: Caller, year?: number): api.PooledAttainment {
  const row = ctx.db.get<api.PooledAttainment>(
    `SELECT ${pooledColumns} FROM ${buildInstitutionSource(ctx)}`,
    {
      scope: ctx.institution?.id,
      year,
    },
  );
  return addPercentReached(found(row, 'Institution'));
}

export const listAttainmentByInstitution = (ctx: Caller, year?: number) =>
  ctx.db
    .all<api.InstitutionAttainment>(
      `SELECT i.id, i.name, ${pooledColumns} FROM ${buildInstitutionSource(ctx)} GROUP BY i.id ORDER BY i.name, i.id`,
      { scope: ctx.institution?.id, year },
    )
    .map(addPercentReached);

export function listAttainmentByClass(ctx: Member, query: Checked<typeof api.listClassAttainment>) {
  const { db, institution, user } = ctx;
  if (query.sectionId) visibleSection(ctx, query.sectionId);
  const taughtOnly = user.role === 'faculty' && !query.sectionId;
  const source = taughtOnly
    ? `(${taughtClassesSql}) t CROSS JOIN classAttainment a USING (sectionId, courseId)`
    : 'classAttainment a';
  const { items, next } = page<api.ClassAttainment>(db, query, {
    select: 'a.*, s.label AS sectionLabel, c.title AS courseTitle',
    from: `${source} JOIN sections s ON s.id = a.sectionId JOIN courses c ON c.id = a.courseId`,
    where: [query.sectionId ? 'a.sectionId = @sectionId' : 'a.institutionId = @scope AND a.year = @year'],
    orderBy: ['a.flaggedCount = 0', '10000 * a.reached / a.studentCount', 'a.sectionId', 'a.courseId'],
    params: { me: user.id, scope: institution.id, year: query.year ?? institution.currentYear },
  });
  const years = db.column<number>(
    'SELECT year FROM institutionAttainment WHERE institutionId = ? AND classCount > 0 ORDER BY year DESC',
    institution.id,
  );
  return { items: items.map(addPercentReached), next, years };
}
