import { formatDueDate } from '@chalkline/domain/dates';
import type { BadgeProps } from '../ui/Badge';

export const getDueBadge = (dueDate: string, today: string): BadgeProps => ({
  label: formatDueDate(dueDate, today),
  tone: dueDate < today ? 'neutral' : 'warning',
  icon: 'alarm',
});
