import { formatDate, formatShortDate } from '../dates';
import { counted, dotted } from '../words';
import type { DateRange } from './calculation';
import type { PayrollRun } from './runs';

export function describeRunHistory({ approvedOn, approverName, paidOn, paymentReference }: PayrollRun) {
  return dotted(
    approvedOn && `Approved on ${formatDate(approvedOn)}${approverName ? ` by ${approverName}` : ''}`,
    paidOn && `Paid on ${formatDate(paidOn)}`,
    paymentReference,
  );
}

/** 15 Jul 2026, 15 Jul – 17 Jul 2026, or 30 Dec 2026 – 2 Jan 2027 */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  if (startDate === endDate) return formatDate(startDate);
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${isSameYear ? formatShortDate(startDate) : formatDate(startDate)} – ${formatDate(endDate)}`;
}

export const formatDayCount = (dayCount: number) =>
  dayCount === 0.5 ? 'Half day' : counted(dayCount, 'day');
