import { daysBetween, formatShortDate } from '@chalkline/domain/dates';
import type { BadgeProps } from '../ui/Badge';

const nearDayNames = ['today', 'tomorrow'];

export function getDueBadge(dueDate: string, today: string): BadgeProps {
  const dayCount = daysBetween(today, dueDate);
  if (dayCount < 0) return { label: `Was due ${formatShortDate(dueDate)}`, tone: 'neutral', icon: 'alarm' };
  return {
    label: `Due ${nearDayNames[dayCount] ?? formatShortDate(dueDate)}`,
    tone: 'warning',
    icon: 'alarm',
  };
}
