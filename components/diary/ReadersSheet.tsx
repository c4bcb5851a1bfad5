import { listReaders, type DiaryEntry } from '@chalkline/domain/diary';
import { dotted } from '@chalkline/domain/words';
import { topics } from '@/constants/topics';
import { useAll } from '@/hooks/useRead';
import { ProgressBar } from '../charts/ProgressBar';
import type { BadgeProps } from '../ui/Badge';
import { DetailRow } from '../ui/Details';
import { List } from '../ui/List';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export const seenBadge: BadgeProps = { label: 'Seen', tone: 'success', icon: 'checkmark-circle' };
const notSeenBadge: BadgeProps = { label: 'Not seen', tone: 'warning', icon: 'eye-off' };

export function ReadersSheet({ entry, onClose }: { entry: DiaryEntry; onClose(): void }) {
  const read = useAll(listReaders, { id: entry.id });
  const students = read.data ?? [];
  const seenCount = students.filter(({ seen }) => seen).length;
  return (
    <Sheet title="Who has seen it" scrollable={false} onClose={onClose}>
      <List
        read={read}
        empty={{ topic: topics.students, message: 'No students in this section' }}
        header={
          <>
            <Text weight="semibold">{dotted(entry.title, entry.sectionLabel)}</Text>
            {students.length > 0 && (
              <>
                <DetailRow label="Seen by" value={`${seenCount} of ${students.length}`} />
                <ProgressBar label="Seen" tone="success" percent={(100 * seenCount) / students.length} />
              </>
            )}
          </>
        }
        getRow={({ name, seen }) => ({
          title: name,
          avatarName: name,
          badge: seen ? seenBadge : notSeenBadge,
        })}
      />
    </Sheet>
  );
}
