import type { Payslip } from '@chalkline/domain/payroll/payslips';

const createAmountColumn = (title: string, getValue: (payslip: Payslip) => number, flex = 1) =>
  ({ title, getValue, flex, format: 'money' }) as const;

/** The amount columns of a payslip, shared by the tables and the printed register. */
export const registerAmounts = [
  createAmountColumn('Basic', (payslip) => payslip.basic),
  createAmountColumn('Gross pay', (payslip) => payslip.gross, 1.2),
  createAmountColumn('Deductions', (payslip) => payslip.deductions),
  createAmountColumn('Unpaid leave', (payslip) => payslip.leaveDeduction),
  createAmountColumn('Net pay', (payslip) => payslip.net, 1.2),
];
