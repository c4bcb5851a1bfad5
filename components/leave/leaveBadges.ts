import type { LeaveRequest, LeaveStatus } from '@chalkline/domain/payroll/leave';
import type { BadgeProps } from '../ui/Badge';

export const leaveBadges: Record<LeaveStatus, BadgeProps> = {
  pending: { label: 'Pending', tone: 'warning', icon: 'time' },
  approved: { label: 'Approved', tone: 'success', icon: 'checkmark-circle' },
  rejected: { label: 'Rejected', tone: 'danger', icon: 'close-circle' },
  cancelled: { label: 'Cancelled', tone: 'neutral', icon: 'remove-circle' },
};

export function formatPayType({ paid }: LeaveRequest): string | null {
  if (paid === null) return null;
  return paid ? 'Paid' : 'Unpaid';
}
