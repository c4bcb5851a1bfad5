import type { RunStatus } from '@chalkline/domain/payroll/runs';
import type { BadgeProps } from '../ui/Badge';

export const runBadges: Record<RunStatus, BadgeProps> = {
  draft: { label: 'Draft', tone: 'warning', icon: 'create' },
  approved: { label: 'Approved', tone: 'primary', icon: 'lock-closed' },
  paid: { label: 'Paid', tone: 'success', icon: 'checkmark-circle' },
};
