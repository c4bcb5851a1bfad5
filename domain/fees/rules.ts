import { minorPerUnit, shareOf } from '../money';

export const invoiceStatuses = ['unpaid', 'partial', 'paid', 'waived'] as const;
export type InvoiceStatus = (typeof invoiceStatuses)[number];

/** How long a payment page stays open, and the age at which a pending order is first re-checked. */
export const checkoutDurationMs = 30 * 60_000;

/** The share of the payable fees that is no longer outstanding, rounded down. Null when nothing is payable. */
export function getSettledPercent({
  billed,
  waived,
  outstanding,
}: Record<'billed' | 'waived' | 'outstanding', number>): number | null {
  const payable = billed - waived;
  return payable > 0 ? Math.floor((100 * (payable - outstanding)) / payable) : null;
}

export const formatReceiptNo = (number: number): string => `R-${String(number).padStart(6, '0')}`;

/** Reads `R-000042`, `r42` or `42`. Null for anything else. */
export function parseReceiptNo(text: string): number | null {
  const digits = /^(?:r[- ]?)?(\d{1,12})$/i.exec(text)?.[1];
  return digits ? Number(digits) : null;
}

/** Equal instalments in whole currency units. The first also takes the remainder. */
export function splitIntoInstalments(
  { amount, dueDate, laterDueDates }: { amount: number; dueDate: string; laterDueDates: string[] },
  currency: string,
): { amount: number; dueDate: string }[] {
  const unit = minorPerUnit(currency);
  const laterAmount = Math.floor(amount / unit / (laterDueDates.length + 1)) * unit;
  return [
    { amount: amount - laterAmount * laterDueDates.length, dueDate },
    ...laterDueDates.map((laterDueDate) => ({ amount: laterAmount, dueDate: laterDueDate })),
  ];
}

/** `percent` has at most two decimals. Rounds half up. */
export const getConcessionAmount = (amount: number, percent: number): number =>
  shareOf(amount, Math.round(percent * 100), 10_000);

/** Spreads `amount` over `invoices` in order, and omits those that get nothing. */
export function allocateAmount<Invoice extends { balance: number }>(
  amount: number,
  invoices: Invoice[],
): { invoice: Invoice; amount: number }[] {
  const allocations = [];
  let remaining = amount;
  for (const invoice of invoices) {
    const share = Math.min(remaining, invoice.balance);
    if (share > 0) allocations.push({ invoice, amount: share });
    remaining -= share;
  }
  return allocations;
}
