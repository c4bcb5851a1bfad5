import { sumField } from '@chalkline/domain/collections';
import { toHundredths } from '@chalkline/domain/exams/decimals';
import { averageHundredths, computeAttainment, isFlagged } from '@chalkline/domain/outcomes/rules';
import type { Section } from '@chalkline/domain/sections';
import type { Core } from '../../context';
import type { StudentBelowTarget } from './sectionAttainment';
import type { OutcomeScore } from './studentScores';

/** A section's sums for one outcome, from which its stored figures follow. */
export interface OutcomeTally {
  outcomeId: string;
  courseId: string;
  target: number;
  assessed: number;
  /** The assessed students who have a score from the section's own year. */
  assessedInYear: number;
  reached: number;
  /** In hundredths of a percent. */
  percentSum: number;
}

/** 1 adds a student to a tally, and -1 subtracts one. */
export type TallyDirection = 1 | -1;

/** Marks of earlier years alone give no figure, or a promoted class would start its year flagged. */
export const isScoredInYear = ({ score, year }: OutcomeScore, section: Section) =>
  score !== null && year === section.year;

/** Counts one student's `scores` into the `tallies` of one course. Returns their outcomes below target. */
export function tallyStudent(
  section: Section,
  tallies: OutcomeTally[],
  scores: OutcomeScore[],
  direction: TallyDirection,
): StudentBelowTarget['outcomes'] {
  const outcomesBelowTarget = [];
  for (const tally of tallies) {
    const outcomeScores = scores.filter(({ outcomeId }) => outcomeId === tally.outcomeId);
    const { percent, reached } = computeAttainment(outcomeScores, tally.target);
    if (percent === null) continue;
    tally.assessed += direction;
    tally.percentSum += direction * toHundredths(percent);
    if (outcomeScores.some((score) => isScoredInYear(score, section))) tally.assessedInYear += direction;
    if (reached) tally.reached += direction;
    else outcomesBelowTarget.push({ outcomeId: tally.outcomeId, percent });
  }
  return outcomesBelowTarget;
}

/** Leaves out the rows that were stored without sums. */
export const listStoredTallies = ({ db }: Core, sectionId: string) =>
  db.all<OutcomeTally>(
    `SELECT outcomeId, courseId, target, assessed, assessedInYear, reached, percentSum FROM sectionOutcomes
     WHERE sectionId = ? AND percentSum IS NOT NULL ORDER BY courseId, outcomeId`,
    sectionId,
  );

/** Inserts or updates a section's figures in one course. Each tally must have an assessed student. */
export function storeTallies(
  { db }: Core,
  section: Section,
  courseId: string,
  tallies: OutcomeTally[],
  studentCount: number,
): void {
  const flaggedTallies = tallies.filter(({ assessed, reached }) =>
    isFlagged({ assessed, reached, studentCount }),
  );
  db.run(
    `INSERT INTO classAttainment (sectionId, courseId, institutionId, year, outcomeCount, flaggedCount, studentCount, reached)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET flaggedCount = excluded.flaggedCount, studentCount = excluded.studentCount, reached = excluded.reached`,
    [section.id, courseId, section.institutionId, section.year],
    [tallies.length, flaggedTallies.length, tallies.length * studentCount, sumField(tallies, 'reached')],
  );
  for (const tally of tallies) {
    const { outcomeId, target, assessed, assessedInYear, reached, percentSum } = tally;
    db.run(
      `INSERT INTO sectionOutcomes (sectionId, courseId, outcomeId, target,
         assessed, assessedInYear, reached, percentSum, averagePercent, flagged) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
       ON CONFLICT DO UPDATE SET assessed = excluded.assessed, assessedInYear = excluded.assessedInYear, reached = excluded.reached,
         percentSum = excluded.percentSum, averagePercent = excluded.averagePercent, flagged = excluded.flagged`,
      [section.id, courseId, outcomeId, target, assessed, assessedInYear, reached, percentSum],
      [averageHundredths(percentSum, assessed), Number(flaggedTallies.includes(tally))],
    );
  }
}

/** Requires the course's figures to be stored. A student with no outcome below target has no row. */
export function storeStudentBelowTarget({ db }: Core, row: StudentBelowTarget): void {
  if (row.outcomes.length > 0) db.insert('studentsBelowTarget', row);
}
