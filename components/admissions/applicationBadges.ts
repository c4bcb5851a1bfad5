import type { ApplicationStatus } from '@chalkline/domain/admissions';
import type { BadgeProps } from '../ui/Badge';

export const applicationBadges: Record<ApplicationStatus, BadgeProps> = {
  submitted: { label: 'Submitted', tone: 'info', icon: 'mail-unread' },
  review: { label: 'Under review', tone: 'warning', icon: 'time' },
  accepted: { label: 'Accepted', tone: 'primary', icon: 'thumbs-up' },
  rejected: { label: 'Rejected', tone: 'danger', icon: 'close-circle' },
  enrolled: { label: 'Enrolled', tone: 'success', icon: 'checkmark-circle' },
};
