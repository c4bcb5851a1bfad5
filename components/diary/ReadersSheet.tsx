import { listReaders, type DiaryEntry } from '@chalkline/domain/diary';
import { topics } from '@/constants/topics';
import { useAll } from '@/hooks/useRead';
import type { BadgeProps } from '../ui/Badge';
import { List } from '../ui/List';
import { Sheet } from '../ui/Sheet';

export const seenBadge: BadgeProps = { label: 'Seen', tone: 'success', icon: 'checkmark-circle' };
const notSeenBadge: BadgeProps = { label: 'Not seen', tone: 'warning', icon: 'eye-off' };

export function ReadersSheet({ entry, onClose }: { entry: DiaryEntry; onClose(): void }) {
  const read = useAll(listReaders, { id: entry.id });
  return (
    <Sheet title="Who has seen it" scrollable={false} onClose={onClose}>
      <List
        read={read}
        empty={{ topic: topics.students, message: 'No students in this section' }}
        getRow={({ name, seen }) => ({
          title: name,
          avatarName: name,
          badge: seen ? seenBadge : notSeenBadge,
        })}
      />
    </Sheet>
  );
}
