import { groupBy } from '@chalkline/domain/collections';
import type { Scoped } from '../../context';
import { stringifyEntries } from '../../db/stringifyEntries';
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

/** Call after students join or leave these sections. */
export function recountSections({ db }: Scoped, sectionIds: string[]): void {
  db.run(
    `UPDATE sections SET studentCount = (SELECT count(*) FROM students WHERE sectionId = sections.id)
     WHERE id IN (SELECT value FROM json_each(?))`,
    JSON.stringify(sectionIds),
  );
}

/** Returns the sections that the students leave or join, which the caller passes to `refillAfterPlacement`. */
export function storePlacements(ctx: Scoped, placements: Placement[]): string[] {
  const { db } = ctx;
  const previousSectionIds = db.column<string | null>(
    'SELECT DISTINCT s.sectionId FROM json_each(?) entry CROSS JOIN students s ON s.id = entry.value',
    JSON.stringify(placements.map(({ studentId }) => studentId)),
  );
  for (const [date, group] of groupBy(placements, ({ from }) => from)) {
    const params = {
      date,
      sectionIds: stringifyEntries(group.map((entry) => [entry.studentId, entry.sectionId])),
    };
    db.run(
      `UPDATE memberships SET endsOn = max(@date, coalesce(startsOn, @date)) FROM json_each(@sectionIds) entry
       WHERE studentId = entry.key AND endsOn IS NULL`,
      params,
    );
    db.run(
      `INSERT INTO memberships (studentId, sectionId, startsOn)
       SELECT key, value, @date FROM json_each(@sectionIds) WHERE value IS NOT NULL`,
      params,
    );
    db.run(
      `UPDATE students SET sectionId = entry.value, version = version + 1 FROM json_each(@sectionIds) entry
       WHERE students.id = entry.key`,
      params,
    );
  }
  const nextSectionIds = placements.map(({ sectionId }) => sectionId);
  const sectionIds = [...new Set([...previousSectionIds, ...nextSectionIds])].filter((id) => id !== null);
  recountSections(ctx, sectionIds);
  return sectionIds;
}

/** The one way that stored students join, change or leave sections. Hand it a whole batch, with each student once. */
export function placeStudents(ctx: Scoped, placements: Placement[]): void {
  refillAfterPlacement(ctx, storePlacements(ctx, placements));
}
