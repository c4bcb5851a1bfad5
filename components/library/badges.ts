import { formatShortDate, formatTime } from '@chalkline/domain/dates';
import type { Book, Copy } from '@chalkline/domain/library/books';
import type { Hold } from '@chalkline/domain/library/holds';
import type { Loan } from '@chalkline/domain/library/loans';
import { counted } from '@chalkline/domain/words';
import type { BadgeProps } from '../ui/Badge';

export const formatDaysLate = (daysLate: number) => `${counted(daysLate, 'day')} late`;

export function getAvailabilityBadge({ available, copyCount }: Book): BadgeProps {
  if (copyCount === 0) return { label: 'No copies', tone: 'neutral', icon: 'remove-circle' };
  const label = `${available} of ${copyCount} available`;
  return available > 0
    ? { label, tone: 'success', icon: 'checkmark-circle' }
    : { label, tone: 'warning', icon: 'time' };
}

export const copyBadges: Record<Copy['status'], BadgeProps> = {
  available: { label: 'Available', tone: 'success', icon: 'checkmark-circle' },
  onLoan: { label: 'On loan', tone: 'primary', icon: 'person' },
  held: { label: 'Held', tone: 'secondary', icon: 'bookmark' },
  lost: { label: 'Lost', tone: 'danger', icon: 'help-circle' },
};

const closedLoanBadges = {
  returned: { label: 'Returned', tone: 'success', icon: 'checkmark-circle' },
  renewed: { label: 'Renewed', tone: 'neutral', icon: 'refresh' },
  unpaid: { label: 'Fine unpaid', tone: 'warning', icon: 'cash' },
  paid: { label: 'Fine paid', tone: 'success', icon: 'checkmark-circle' },
  waived: { label: 'Fine waived', tone: 'neutral', icon: 'remove-circle' },
  lost: copyBadges.lost,
} satisfies Record<string, BadgeProps>;

export function getLoanBadge({ status, fineStatus, daysLate, dueAt }: Loan): BadgeProps {
  if (status !== 'open') return closedLoanBadges[fineStatus ?? status];
  if (daysLate > 0) return { label: formatDaysLate(daysLate), tone: 'danger', icon: 'alert-circle' };
  return { label: `Due ${formatShortDate(dueAt)}`, tone: 'primary', icon: 'calendar' };
}

export const getHoldBadge = ({ position }: Hold): BadgeProps =>
  position
    ? { label: `No. ${position} in line`, tone: 'secondary', icon: 'hourglass' }
    : { label: 'Ready', tone: 'success', icon: 'bookmark' };

export const describeHoldTiming = ({ expiresAtLocal, placedOn }: Hold) =>
  expiresAtLocal
    ? `Collect by ${formatShortDate(expiresAtLocal)}, ${formatTime(expiresAtLocal.slice(11))}`
    : `Waiting since ${formatShortDate(placedOn)}`;
