import type { Section } from '@chalkline/domain/sections';
import type { Core } from '../../context';

export const listCohortIds = ({ db }: Core, sectionId: string) =>
  db.column('SELECT studentId FROM cohortStudents WHERE sectionId = ?', sectionId);

/** For a section that has no figures. Any other needs `refillAfterPlacement`. */
export function insertCohortStudent({ db }: Core, sectionId: string, studentId: string): void {
  db.insert('cohortStudents', { sectionId, studentId });
}

/**
 * Brings a section's cohort up to date with its members, and returns whether it changed. A year keeps
 * its last figures, so nobody is removed from a closed year, for a promotion, or when the whole class leaves.
 */
export function syncCohort({ db }: Core, { id, year, studentCount, institutionId }: Section): boolean {
  const addedCount = db.run(
    'INSERT OR IGNORE INTO cohortStudents SELECT sectionId, id FROM students WHERE sectionId = ?',
    id,
  );
  const removedCount = db.run(
    `DELETE FROM cohortStudents
     WHERE sectionId = @id AND @year >= (SELECT currentYear FROM institutions WHERE id = @institutionId)
       AND EXISTS (SELECT 1 FROM students s LEFT JOIN sections destination ON destination.id = s.sectionId
                   WHERE s.id = studentId AND s.sectionId IS NOT @id
                     AND iif(s.sectionId IS NULL, @studentCount > 0, destination.year <= @year))`,
    { id, year, studentCount, institutionId },
  );
  return addedCount + removedCount > 0;
}
