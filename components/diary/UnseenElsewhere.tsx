import { formatDay, weekStart } from '@chalkline/domain/dates';
import { getHome } from '@chalkline/domain/home';
import { dotted } from '@chalkline/domain/words';
import { topics } from '@/constants/topics';
import { useRead } from '@/hooks/useRead';
import { RowGroup } from '../ui/Card';
import { Section } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { getDueBadge } from './dueBadge';

interface UnseenElsewhereProps {
  studentId: string;
  /** The first day of the week on screen. */
  monday: string;
  today: string;
  onSelect(date: string): void;
}

/** Links to the unseen entries that Home counts and this week omits, such as Friday's homework on a Monday. */
export function UnseenElsewhere({ studentId, monday, today, onSelect }: UnseenElsewhereProps) {
  const unseenEntries = useRead(getHome, { studentId }).data?.newDiary?.latest ?? [];
  const entries = unseenEntries.filter(({ date }) => weekStart(date) !== monday);
  if (entries.length === 0) return null;
  return (
    <Section title="Not seen yet">
      <RowGroup>
        {entries.map(({ id, title, date, dueDate }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={dotted(formatDay(date), dueDate && getDueBadge(dueDate, today).label)}
            topic={topics.diary}
            onPress={() => onSelect(date)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
