import type { Attainment } from '@chalkline/domain/outcomes/rules';
import type { Bar } from '../charts/BarChart';
import type { BadgeProps } from '../ui/Badge';

export const flaggedBadge: BadgeProps = { label: 'Flagged', tone: 'danger', icon: 'flag' };
export const onTrackBadge: BadgeProps = { label: 'On track', tone: 'success', icon: 'checkmark-circle' };
const reachedBadge: BadgeProps = { ...onTrackBadge, label: 'Reached' };
const belowTargetBadge: BadgeProps = { label: 'Below target', tone: 'warning', icon: 'arrow-down-circle' };

export const formatAttainment = (percent: number | null) =>
  percent === null ? 'Not assessed' : `${percent}%`;

export const getAttainmentBadge = ({ percent, reached }: Attainment) =>
  percent !== null && (reached ? reachedBadge : belowTargetBadge);

export const createStudentBar = (label: string, attainment: Attainment & { target: number }): Bar => ({
  label,
  value: attainment.percent,
  valueText: formatAttainment(attainment.percent),
  target: attainment.target,
  caption: `Target ${attainment.target}%`,
  tone: attainment.reached ? 'success' : 'warning',
  badge: getAttainmentBadge(attainment),
});
