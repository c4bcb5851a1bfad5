import { saveRegister } from '@chalkline/domain/attendance/registers';
import type { AttendanceStatus } from '@chalkline/domain/attendance/rules';
import type { Draft } from '@/services/drafts';
import type { BadgeProps } from '../ui/Badge';

export type StatusesById = Record<string, AttendanceStatus>;

/** One key for each register, so that marking it again replaces its queued draft. */
export const getDraftKey = (sectionId: string, date: string) => `attendance-${sectionId}-${date}`;

export const getDraftBadge = ({ refusal }: Pick<Draft, 'refusal'>): BadgeProps =>
  refusal
    ? { label: 'Not sent', tone: 'danger', icon: 'alert-circle' }
    : { label: 'Waiting to send', tone: 'warning', icon: 'cloud-upload' };

export function getDraftStatuses(draft?: Draft): StatusesById {
  const entries = draft ? saveRegister.input.parse(draft.input).entries : [];
  return Object.fromEntries(entries.map(({ studentId, status }) => [studentId, status]));
}
