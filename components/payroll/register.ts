import type { Payslip } from '@chalkline/domain/payroll/payslips';

const createAmountColumn = (title: string, getValue: (payslip: Payslip) => number) =>
  ({ title, getValue, format: 'money' }) as const;

/** The amount columns of a payslip, shared by the tables and the printed register. */
export const registerAmounts = [
  createAmountColumn('Basic', (payslip) => payslip.basic),
  createAmountColumn('Gross pay', (payslip) => payslip.gross),
  createAmountColumn('Deductions', (payslip) => payslip.deductions),
  createAmountColumn('Unpaid leave', (payslip) => payslip.leaveDeduction),
  createAmountColumn('Net pay', (payslip) => payslip.net),
];
