import { sumField } from '@chalkline/domain/collections';
import { formatDate } from '@chalkline/domain/dates';
import { formatMoney } from '@chalkline/domain/money';
import { maxLineCount, type SalaryLine } from '@chalkline/domain/payroll/salaries';
import type { SalaryTerms } from '../../payroll/salaries';
import { createRowError } from '../fields/field';
import { addChanges, describeChange, type ImportContext, type ImportRow } from './importer';
import { isNewText } from './matching';
import type { StaffValues } from './staffFields';

const isTotalHeading = (name: string) => /^(allowance|deduction)s?$/i.test(name);

/** The salary terms after `row`, or undefined when it changes none. Stored lines that the file lacks stay. */
export function planSalary(
  { institution }: ImportContext,
  row: ImportRow<StaffValues>,
  stored: SalaryTerms | undefined,
): SalaryTerms | undefined {
  const { values } = row;
  const {
    basic = stored?.basic,
    joinedOn = stored?.joinedOn ?? null,
    leftOn = stored?.leftOn ?? null,
  } = values;
  if (basic === undefined) {
    if ([values.allowances, values.deductions].flat().some((line) => line?.amount))
      throw createRowError('Allowances and deductions need a basic pay.');
    if (joinedOn || leftOn) row.warnings.push('Joining and leaving dates are stored only with a basic pay.');
    return undefined;
  }
  if (joinedOn && leftOn && leftOn < joinedOn)
    throw createRowError('The leaving date is before the joining date.');

  const changes: string[] = [];
  function compareAmounts(title: string, before: number | undefined, after: number): void {
    if (before !== after)
      changes.push(
        describeChange(
          title,
          before === undefined ? null : formatMoney(before, institution),
          formatMoney(after, institution),
        ),
      );
  }
  function compareDates(title: string, before: string | null | undefined, after: string | null): void {
    if (after && before !== after)
      changes.push(describeChange(title, before && formatDate(before), formatDate(after)));
  }
  function mergeLines(storedLines: SalaryLine[] = [], fileLines: SalaryLine[] = []): SalaryLine[] {
    let lines = storedLines.map((line) => ({ ...line }));
    const totalsLast = fileLines.toSorted(
      (first, second) => Number(isTotalHeading(first.name)) - Number(isTotalHeading(second.name)),
    );
    for (const { name, amount } of totalsLast) {
      const line = lines.find((candidate) => !isNewText(name, candidate.name));
      // A column named just "Allowances" is often the sum of the others, as in an export of salaries.
      const isSum = isTotalHeading(name) && amount === sumField(lines, 'amount');
      if (isSum || (!line && amount === 0)) continue;
      compareAmounts(name, line?.amount, amount);
      if (line) line.amount = amount;
      // `push` would reserve 17 slots in each of 100,000 arrays.
      else lines = lines.concat({ name, amount });
    }
    if (lines.length > maxLineCount)
      throw createRowError(`A salary has at most ${maxLineCount} allowances and ${maxLineCount} deductions.`);
    return lines;
  }

  compareAmounts('Basic', stored?.basic, basic);
  const allowances = mergeLines(stored?.allowances, values.allowances);
  const deductions = mergeLines(stored?.deductions, values.deductions);
  compareDates('Joined', stored?.joinedOn, joinedOn);
  compareDates('Left', stored?.leftOn, leftOn);
  addChanges(row, ...changes);
  return changes.length > 0 ? { basic, allowances, deductions, joinedOn, leftOn } : undefined;
}
