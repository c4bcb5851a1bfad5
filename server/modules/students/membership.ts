import type { Student } from '@chalkline/domain/students';
import type { Core, Scoped } from '../../context';
import { refillAfterPlacement } from '../outcomes/refill';

/** A SQL condition: `memberships m` covers the date that the expression gives. */
export const memberOn = (date: string) =>
  `(m.startsOn IS NULL OR m.startsOn <= ${date}) AND (m.endsOn IS NULL OR m.endsOn > ${date})`;

/** Everyone in a section on a date, by name. */
export const rosterOn = ({ db }: Core, sectionId: string, date: string) =>
  db.all<Pick<Student, 'id' | 'name' | 'admissionNo'>>(
    `SELECT s.id, u.name, s.admissionNo
     FROM memberships m JOIN students s ON s.id = m.studentId JOIN users u ON u.id = s.userId
     WHERE m.sectionId = @sectionId AND ${memberOn('@date')} ORDER BY u.name, s.id`,
    { sectionId, date },
  );

export interface Placement {
  studentId: string;
  /** Null when the student leaves. */
  sectionId: string | null;
  /** The first day of the new state. Null only for a first membership. */
  from: string | null;
}

/** The one way that students join, change or leave sections. Hand it a whole batch at once. */
export function placeStudents(ctx: Scoped, placements: Placement[]): void {
  const { db } = ctx;
  const affectedSectionIds = new Set<string>();
  for (const placement of placements) {
    const { studentId, sectionId, from } = placement;
    const previousSectionId = db.value<string | null>(
      'SELECT sectionId FROM students WHERE id = ?',
      studentId,
    );
    if (previousSectionId) affectedSectionIds.add(previousSectionId);
    if (sectionId) affectedSectionIds.add(sectionId);
    db.run(
      `UPDATE memberships SET endsOn = max(@from, coalesce(startsOn, @from))
       WHERE studentId = @studentId AND endsOn IS NULL`,
      placement,
    );
    if (sectionId) db.insert('memberships', { studentId, sectionId, startsOn: from });
    db.run(
      'UPDATE students SET sectionId = @sectionId, version = version + 1 WHERE id = @studentId',
      placement,
    );
  }
  refillAfterPlacement(ctx, affectedSectionIds);
}
