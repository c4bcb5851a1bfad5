import type { FlaggedStudent } from '@chalkline/domain/attention/attention';
import { formatShortDate } from '@chalkline/domain/dates';

/** The student's page has the rest. */
const maxLineCount = 4;

export function truncateLines(lines: string[]): string {
  if (lines.length <= maxLineCount) return lines.join('\n');
  const shownLines = lines.slice(0, maxLineCount - 1);
  return [...shownLines, `and ${lines.length - shownLines.length} more`].join('\n');
}

/** One line for each outcome. */
export const describeOutcomes = ({ outcomesBelowTarget }: FlaggedStudent) =>
  outcomesBelowTarget.map(
    ({ courseTitle, code, percent, target }) => `${courseTitle} ${code}: ${percent}%, target ${target}%`,
  );

/** One line for each module. */
export const describeModules = ({ overdueModules }: FlaggedStudent) =>
  overdueModules.map(({ title, dueDate }) => `${title}, due ${formatShortDate(dueDate)}`);
