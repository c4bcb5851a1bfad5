import type { Scoped } from '../../context';
import { refillAfterPlacement } from '../outcomes/placement';

/** A SQL condition: `memberships m` covers the date that the expression gives. */
export const memberOn = (date: string) =>
  `(m.startsOn IS NULL OR m.startsOn <= ${date}) AND (m.endsOn IS NULL OR m.endsOn > ${date})`;

export interface Placement {
  studentId: string;
  /** Null when the student leaves. */
  sectionId: string | null;
  /** The first day of the new state. Null only for a first membership. */
  from: string | null;
}

/** The one way that stored students join, change or leave sections. Hand it a whole batch, with each student once. */
export function placeStudents(ctx: Scoped, placements: Placement[]): void {
  const { db } = ctx;
  const rows = JSON.stringify(
    placements.map(({ studentId, sectionId, from }) => [studentId, sectionId, from]),
  );
  const batchSql =
    '(SELECT value ->> 0 AS studentId, value ->> 1 AS sectionId, value ->> 2 AS date FROM json_each(?)) batch';
  const previousSectionIds = db.column<string | null>(
    `SELECT DISTINCT s.sectionId FROM ${batchSql} CROSS JOIN students s ON s.id = batch.studentId`,
    rows,
  );
  db.run(
    `UPDATE memberships SET endsOn = max(batch.date, coalesce(startsOn, batch.date)) FROM ${batchSql}
     WHERE memberships.studentId = batch.studentId AND endsOn IS NULL`,
    rows,
  );
  db.run(
    `INSERT INTO memberships (studentId, sectionId, startsOn) SELECT * FROM ${batchSql} WHERE sectionId IS NOT NULL`,
    rows,
  );
  db.run(
    `UPDATE students SET sectionId = batch.sectionId, version = version + 1 FROM ${batchSql} WHERE students.id = batch.studentId`,
    rows,
  );
  const sectionIds = [...previousSectionIds, ...placements.map(({ sectionId }) => sectionId)];
  refillAfterPlacement(ctx, new Set(sectionIds.filter((id) => id !== null)));
}
