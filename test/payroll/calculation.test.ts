import { addDays, addMonths, daysInMonth } from '@chalkline/domain/dates';
import {
  buildStructureLines,
  calculateOverpayment,
  calculatePay,
  countLeaveDays,
  getMonthRange,
} from '@chalkline/domain/payroll/calculation';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const amounts = fc.integer({ min: 0, max: 1e12 });
const salaryLines = fc.array(fc.record({ name: fc.constant('Line'), amount: amounts }), { maxLength: 4 });
const payInputs = fc
  .record({
    month: fc.integer({ min: 0, max: 59 }).map((offset) => addMonths('2024-01', offset)),
    basic: amounts,
    allowances: salaryLines,
    deductions: salaryLines,
    leaveDaysUnpaid: fc.integer({ min: 0, max: 56 }).map((halfDayCount) => halfDayCount / 2),
  })
  .map((input) => ({ ...input, lines: buildStructureLines(input, input.month, 0) }));

test('the leave deduction is the exact share of basic, rounded half up', () => {
  fc.assert(
    fc.property(payInputs, (input) => {
      const halfDayCount = 2 * daysInMonth(input.month);
      const scaledError =
        calculatePay(input).leaveDeduction * halfDayCount - input.basic * 2 * input.leaveDaysUnpaid;
      expect(scaledError).toBeGreaterThan(-halfDayCount / 2);
      expect(scaledError).toBeLessThanOrEqual(halfDayCount / 2);
    }),
  );
});

test('net is an integer from 0 to gross', () => {
  fc.assert(
    fc.property(payInputs, (input) => {
      const { net, gross } = calculatePay(input);
      expect(net).toSatisfy((value) => Number.isSafeInteger(value) && value >= 0 && value <= gross);
    }),
  );
});

test('a correction brings a locked payslip to what a timely decision would have paid', () => {
  fc.assert(
    fc.property(payInputs, fc.integer({ min: 0, max: 28 }), (input, currentLeaveDays) => {
      const payslip = { ...input, ...calculatePay(input), approvedLeaveDays: input.leaveDaysUnpaid };
      const expectedNet = calculatePay({ ...input, leaveDaysUnpaid: currentLeaveDays }).net;
      expect(payslip.net - calculateOverpayment(payslip, currentLeaveDays)).toBe(expectedNet);
    }),
  );
});

test('splitting leave by month neither loses nor adds a day', () => {
  const monthRanges = Array.from({ length: 25 }, (_, offset) => getMonthRange(addMonths('2027-01', offset)));
  fc.assert(
    fc.property(fc.nat(364), fc.integer({ min: 1, max: 366 }), (startOffset, dayCount) => {
      const startDate = addDays('2027-01-01', startOffset);
      const leave = { startDate, endDate: addDays(startDate, dayCount - 1), halfDay: false };
      expect(monthRanges.reduce((total, range) => total + countLeaveDays(leave, range), 0)).toBe(dayCount);
    }),
  );
});
