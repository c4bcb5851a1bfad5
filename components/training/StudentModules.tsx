import { formatDueDate } from '@chalkline/domain/dates';
import { listModules } from '@chalkline/domain/training/modules';
import { dotted } from '@chalkline/domain/words';
import { topics } from '@/constants/topics';
import { useNav } from '@/hooks/useNav';
import { useClock } from '@/hooks/useProfile';
import { usePaged } from '@/hooks/useRead';
import { Button } from '../ui/Button';
import { EmptyState, Loaded } from '../ui/States';
import { Table } from '../ui/Table';
import { getCompletionBadge } from './moduleStatus';

/** A page of modules at the maximum text length still fits one saved read, so it stays readable offline. */
const pageSize = 12;

export function StudentModules({ studentId }: { studentId: string }) {
  const nav = useNav();
  const { today } = useClock();
  const read = usePaged(listModules, { studentId, limit: pageSize });
  if (read.data?.length === 0)
    return <EmptyState topic={topics.training} message="No modules have been posted yet" />;
  return (
    <Loaded read={read}>
      {(modules) => (
        <>
          <Table
            items={modules}
            getRow={(trainingModule) => ({
              title: trainingModule.title,
              subtitle: dotted(
                trainingModule.authorName,
                trainingModule.dueDate && formatDueDate(trainingModule.dueDate, today),
              ),
              badge: getCompletionBadge(trainingModule, studentId, today),
            })}
            onItemPress={({ id }) => nav.go('Module', { id })}
          />
          {read.hasMore && (
            <Button
              variant="secondary"
              label="Show earlier modules"
              loading={read.loadingMore}
              onPress={read.loadMore}
            />
          )}
        </>
      )}
    </Loaded>
  );
}
