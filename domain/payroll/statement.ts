import { sumField } from '../collections';
import { daysInMonth } from '../dates';
import { formatMoney, type MoneyLocale } from '../money';
import { counted } from '../words';
import { filterLines } from './calculation';
import type { Payslip, PayslipLine } from './payslips';

export interface StatementRow {
  label: string;
  /** The formula or the origin of the amount. */
  note?: string;
  amount: string;
}

export interface StatementSection {
  title: string;
  rows: StatementRow[];
  total: StatementRow;
}

/** A payslip's arithmetic as text, shared by the screen and the PDF. */
export function buildStatement(payslip: Payslip, locale: MoneyLocale) {
  const { month, basic, lines, gross, deductions, leaveDeduction, leaveDaysUnpaid, daysOutOfService } =
    payslip;
  const formatAmount = (amount: number) => formatMoney(amount, locale);
  const formatShare = (monthlyAmount: number, dayCount: number) =>
    `${formatAmount(monthlyAmount)} ÷ ${daysInMonth(month)} × ${counted(dayCount, 'day')}`;
  const createRow = (label: string, amount: number, note?: string): StatementRow => ({
    label,
    note,
    amount: formatAmount(amount),
  });

  const notesBySource: Partial<Record<PayslipLine['source'], string>> = {
    service: formatShare(
      basic + sumField(filterLines(lines, 'allowance', 'structure'), 'amount'),
      daysOutOfService,
    ),
    correction: 'Decided after that payroll was approved',
    oneOff: 'This month only',
  };
  const createLineRows = (kind: PayslipLine['kind']) =>
    filterLines(lines, kind).map(({ name, amount, source }) =>
      createRow(name, amount, notesBySource[source]),
    );
  const leaveRow = createRow('Unpaid leave', leaveDeduction, formatShare(basic, leaveDaysUnpaid));
  const totalWithheld = deductions + leaveDeduction;

  const sections: StatementSection[] = [
    {
      title: 'Earnings',
      rows: [createRow('Basic', basic), ...createLineRows('allowance')],
      total: createRow('Gross pay', gross),
    },
    {
      title: 'Deductions',
      rows: [...createLineRows('deduction'), ...(leaveDaysUnpaid > 0 ? [leaveRow] : [])],
      total: createRow('Total deductions', totalWithheld),
    },
  ];
  const subtraction = `${formatAmount(gross)} − ${formatAmount(totalWithheld)}`;
  const netNote = totalWithheld > gross ? `${subtraction}, but never below ${formatAmount(0)}` : subtraction;
  return { sections, net: createRow('Net pay', payslip.net, netNote) };
}
