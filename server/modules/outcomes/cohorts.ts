import type { Section } from '@chalkline/domain/sections';
import type { Core } from '../../context';
import type { TallyDirection } from './tallies';

export interface CohortChange {
  studentId: string;
  direction: TallyDirection;
}

export const listCohortIds = ({ db }: Core, sectionId: string) =>
  db.column('SELECT studentId FROM cohortStudents WHERE sectionId = ?', sectionId);

/** For a section that has no figures. Any other needs `refillAfterPlacement`. */
export function insertCohortStudent({ db }: Core, sectionId: string, studentId: string): void {
  db.insert('cohortStudents', { sectionId, studentId });
}

const memberIdsSql = 'SELECT id FROM students WHERE sectionId = @id';
const cohortIdsSql = 'SELECT studentId FROM cohortStudents WHERE sectionId = @id';

// With ORDER BY, SQLite merges the two index ranges, which is cheaper than a lookup for each student.
const addMembersSql = `INSERT INTO cohortStudents
  SELECT @id, id FROM (${memberIdsSql} EXCEPT ${cohortIdsSql} ORDER BY 1 LIMIT -1)`;

// A year keeps its last figures, so nobody is removed from a closed year, for a promotion, or when the whole class leaves.
const removeFormerMembersSql = `DELETE FROM cohortStudents
  WHERE sectionId = @id AND @year >= (SELECT currentYear FROM institutions WHERE id = @institutionId)
    AND studentId IN (${cohortIdsSql} EXCEPT ${memberIdsSql} ORDER BY 1 LIMIT -1)
    AND EXISTS (SELECT 1 FROM students s LEFT JOIN sections destination ON destination.id = s.sectionId
                WHERE s.id = studentId AND iif(s.sectionId IS NULL, @studentCount > 0, destination.year <= @year))`;

/** Whether the section has figures, or a member whose results could give it some. */
const mayHaveFigures = ({ db }: Core, { id }: Section) =>
  db.has(
    `SELECT 1 FROM classAttainment WHERE sectionId = @id UNION ALL
     SELECT 1 FROM students s CROSS JOIN studentResults r ON r.studentId = s.id WHERE s.sectionId = @id`,
    { id },
  );

/** Brings a section's cohort up to date with its members, and returns the changes that may alter its figures. */
export function syncCohort(core: Core, section: Section): CohortChange[] {
  const { db } = core;
  if (!mayHaveFigures(core, section)) {
    db.run(addMembersSql, section);
    db.run(removeFormerMembersSql, section);
    return [];
  }
  return [
    ...db.all<CohortChange>(`${addMembersSql} RETURNING studentId, 1 AS direction`, section),
    ...db.all<CohortChange>(`${removeFormerMembersSql} RETURNING studentId, -1 AS direction`, section),
  ];
}
