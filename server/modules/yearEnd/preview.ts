import type { Section } from '@chalkline/domain/sections';
import { countDecisions, type Destination } from '@chalkline/domain/yearEnd/rules';
import type { ClosedYear, NextSection, YearEnd } from '@chalkline/domain/yearEnd/yearEnd';
import type { Scoped } from '../../context';
import { conflict } from '../../http/errors';

export const getYearParams = ({ institution }: Scoped) => ({
  scope: institution.id,
  year: institution.currentYear,
  nextYear: institution.currentYear + 1,
});

export function assertIsNextYear({ institution: { currentYear } }: Scoped, year: number): void {
  if (year !== currentYear + 1)
    throw conflict(`The current year is ${currentYear}, so the next is ${currentYear + 1}.`);
}

/** Every student of the ending year, with what is decided for them. */
export const listDestinations = (ctx: Scoped) =>
  ctx.db.all<Destination & { studentId: string; sectionId: string }>(
    `SELECT s.id AS studentId, c.id AS sectionId, p.decision, p.nextSectionId
     FROM sections c CROSS JOIN students s ON s.sectionId = c.id
     LEFT JOIN promotions p ON p.sectionId = c.id AND p.studentId = s.id
     WHERE c.institutionId = @scope AND c.year <= @year`,
    getYearParams(ctx),
  );

export const listNextSections = (ctx: Scoped) =>
  ctx.db.all<NextSection>(
    `SELECT c.*, (SELECT count(*) FROM promotions WHERE nextSectionId = c.id) AS incomingCount,
       EXISTS (SELECT 1 FROM timetableSlots WHERE sectionId = c.id) AS "hasTimetable:bool"
     FROM sections c WHERE c.institutionId = @scope AND c.year = @nextYear ORDER BY c.sortKey`,
    getYearParams(ctx),
  );

export const findLastClosedYear = ({ db, institution }: Scoped) =>
  db.get<ClosedYear>(
    'SELECT year, closedOn, counts AS "counts:json" FROM closedYears WHERE institutionId = ? ORDER BY year DESC',
    institution.id,
  );

export function buildYearEndPreview(ctx: Scoped): YearEnd {
  const { db } = ctx;
  const params = getYearParams(ctx);
  const destinations = listDestinations(ctx);
  const sections = db.all<Section>(
    'SELECT * FROM sections WHERE institutionId = @scope AND year <= @year AND studentCount > 0 ORDER BY year, sortKey',
    params,
  );
  return {
    nextYear: params.nextYear,
    sections: sections.map((section) => ({
      ...section,
      counts: countDecisions(destinations.filter(({ sectionId }) => sectionId === section.id)),
    })),
    nextSections: listNextSections(ctx),
    counts: countDecisions(destinations),
    nextFeeHeadCount: db.number(
      'SELECT count(*) FROM feeHeads WHERE institutionId = @scope AND year = @nextYear',
      params,
    ),
    unpublishedExamCount: db.number(
      `SELECT count(*) FROM exams e CROSS JOIN sections c ON c.id = e.sectionId
       WHERE e.institutionId = @scope AND e.status IN ('scheduled', 'marking', 'submitted') AND c.year = @year`,
      params,
    ),
    lastClosedYear: findLastClosedYear(ctx) ?? null,
  };
}
