import { formatDueDate } from '@chalkline/domain/dates';
import type { TrainingModule } from '@chalkline/domain/training/modules';
import { dotted } from '@chalkline/domain/words';
import { topics } from '@/constants/topics';
import type { BadgeProps } from '../ui/Badge';
import type { ListRowProps } from '../ui/ListRow';

export function getCompletionBadge(
  { completedBy, dueDate }: TrainingModule,
  studentId: string,
  today: string,
): BadgeProps {
  if (completedBy.includes(studentId))
    return { label: 'Completed', tone: 'success', icon: 'checkmark-circle' };
  return dueDate && dueDate < today
    ? { label: 'Overdue', tone: 'danger', icon: 'alert-circle' }
    : { label: 'To do', tone: 'info', icon: 'time' };
}

export const formatCompletion = ({ completedCount, pendingCount }: TrainingModule) =>
  `${completedCount} of ${completedCount + pendingCount} completed`;

/** Rounded down, so that 100 means everyone. */
export const getCompletionPercent = ({ completedCount, pendingCount }: TrainingModule) =>
  Math.floor((100 * completedCount) / Math.max(1, completedCount + pendingCount));

export const getStaffModuleRow = (trainingModule: TrainingModule): ListRowProps => ({
  topic: topics.training,
  title: trainingModule.title,
  subtitle: `${dotted(trainingModule.sectionLabel, trainingModule.dueDate && formatDueDate(trainingModule.dueDate))}\n${formatCompletion(trainingModule)}`,
  value: `${getCompletionPercent(trainingModule)}%`,
});
