import { sumBy, sumField } from '../collections';
import { daysBetween, daysInMonth } from '../dates';
import { shareOf } from '../money';
import type { LeavePeriod } from './leave';
import type { Payslip, PayslipLine } from './payslips';
import type { SalaryLine, SalaryStructure } from './salaries';

/** Both ends are inclusive. The range is empty when `endDate` precedes `startDate`. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

type ServiceDates = Partial<Pick<SalaryStructure, 'joinedOn' | 'leftOn'>>;
type SalaryTerms = Pick<SalaryStructure, 'basic' | 'allowances' | 'deductions'>;
type PayInput = Pick<Payslip, 'month' | 'basic' | 'lines' | 'leaveDaysUnpaid'>;

export const countDays = ({ startDate, endDate }: DateRange) =>
  Math.max(0, daysBetween(startDate, endDate) + 1);

export const getMonthRange = (month: string): DateRange => ({
  startDate: `${month}-01`,
  endDate: `${month}-${daysInMonth(month)}`,
});

const intersectRanges = (first: DateRange, second: DateRange): DateRange => ({
  startDate: first.startDate > second.startDate ? first.startDate : second.startDate,
  endDate: first.endDate < second.endDate ? first.endDate : second.endDate,
});

/** The part of `month` from the joining date to the leaving date. */
export function getServiceRange({ joinedOn, leftOn }: ServiceDates, month: string): DateRange {
  const monthRange = getMonthRange(month);
  return intersectRanges(monthRange, {
    startDate: joinedOn ?? monthRange.startDate,
    endDate: leftOn ?? monthRange.endDate,
  });
}

/** The calendar days of `leave` that fall inside `range`. */
export const countLeaveDays = (leave: LeavePeriod, range: DateRange = leave) =>
  countDays(intersectRanges(leave, range)) * (leave.halfDay ? 0.5 : 1);

export const sumLeaveDays = (leaves: LeavePeriod[], range: DateRange) =>
  sumBy(leaves, (leave) => countLeaveDays(leave, range));

export const filterLines = (
  lines: PayslipLine[],
  kind: PayslipLine['kind'],
  source?: PayslipLine['source'],
) => lines.filter((line) => line.kind === kind && (!source || line.source === source));

export const toPayslipLines = (
  lines: SalaryLine[],
  kind: PayslipLine['kind'],
  source: PayslipLine['source'],
): PayslipLine[] => lines.map(({ name, amount }) => ({ kind, source, name, amount, correctedMonth: null }));

export function calculateTotals({ basic, allowances, deductions }: SalaryTerms, leaveDeduction = 0) {
  const gross = basic + sumField(allowances, 'amount');
  const deductionTotal = sumField(deductions, 'amount');
  return { gross, deductions: deductionTotal, net: Math.max(0, gross - deductionTotal - leaveDeduction) };
}

export function calculatePay({ month, basic, lines, leaveDaysUnpaid }: PayInput) {
  // Counted in half days, because shareOf takes integers.
  const leaveDeduction = shareOf(basic, 2 * leaveDaysUnpaid, 2 * daysInMonth(month));
  const allowances = filterLines(lines, 'allowance');
  const deductions = filterLines(lines, 'deduction');
  return { ...calculateTotals({ basic, allowances, deductions }, leaveDeduction), leaveDeduction };
}

/** The lines that `structure` contributes to a payslip, with "Not in service" for a partial month. */
export function buildStructureLines(structure: SalaryTerms, month: string, daysOutOfService: number) {
  const amount = shareOf(calculateTotals(structure).gross, daysOutOfService, daysInMonth(month));
  const serviceLines = daysOutOfService > 0 ? [{ name: 'Not in service', amount }] : [];
  return [
    ...toPayslipLines(structure.allowances, 'allowance', 'structure'),
    ...toPayslipLines(structure.deductions, 'deduction', 'structure'),
    ...toPayslipLines(serviceLines, 'deduction', 'service'),
  ];
}

/**
 * What a locked `payslip` overpaid (negative: underpaid), now that its month has `currentLeaveDays`
 * of approved unpaid leave. Days typed above the approved leave were already deducted, so they offset new leave.
 */
export function calculateOverpayment(
  payslip: PayInput & Pick<Payslip, 'approvedLeaveDays' | 'net'>,
  currentLeaveDays: number,
): number {
  const addedDays = currentLeaveDays - payslip.approvedLeaveDays;
  const typedExcessDays = Math.max(0, payslip.leaveDaysUnpaid - payslip.approvedLeaveDays);
  const dayDelta = addedDays > 0 ? Math.max(0, addedDays - typedExcessDays) : addedDays;
  const leaveDaysUnpaid = Math.max(0, payslip.leaveDaysUnpaid + dayDelta);
  return payslip.net - calculatePay({ ...payslip, leaveDaysUnpaid }).net;
}
