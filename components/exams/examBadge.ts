import type { Exam, ExamStatus } from '@chalkline/domain/exams/exams';
import type { BadgeProps } from '../ui/Badge';

const badgesByStatus: Record<ExamStatus, BadgeProps> = {
  scheduled: { label: 'Scheduled', tone: 'info', icon: 'calendar' },
  marking: { label: 'Marking', tone: 'warning', icon: 'create' },
  submitted: { label: 'Submitted', tone: 'secondary', icon: 'paper-plane' },
  published: { label: 'Published', tone: 'success', icon: 'checkmark-circle' },
};

export function getExamBadge({ status, superseded, revisesId }: Exam): BadgeProps {
  if (superseded) return { label: 'Replaced', tone: 'neutral', icon: 'swap-horizontal' };
  if (revisesId && status === 'marking') return { ...badgesByStatus.marking, label: 'Correcting' };
  return badgesByStatus[status];
}

/** To a family, a submitted sheet is still being marked. */
export const getFamilyExamBadge = (exam: Exam): BadgeProps =>
  exam.status === 'submitted' ? badgesByStatus.marking : getExamBadge(exam);
