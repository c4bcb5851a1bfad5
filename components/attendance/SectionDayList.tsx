import { useState, type ReactNode } from 'react';
import type { SectionDay } from '@chalkline/domain/attendance/registers';
import { attendanceStatuses } from '@chalkline/domain/attendance/rules';
import { counted, dotted } from '@chalkline/domain/words';
import { topics } from '@/constants/topics';
import { useAddSectionsAction } from '@/hooks/useAddSectionsAction';
import { useNav } from '@/hooks/useNav';
import { useClock } from '@/hooks/useProfile';
import { useDrafts } from '@/services/drafts';
import { type BadgeProps } from '../ui/Badge';
import { DayPicker } from '../ui/DayPicker';
import { List } from '../ui/List';
import { createStatusColumn } from '../ui/statusColumn';
import type { Column } from '../ui/Table';
import { DaySummary } from './DaySummary';
import { countColumns } from './presentation';
import { getDraftBadge, getDraftKey } from './registerDrafts';
import { UnsentRegisters } from './UnsentRegisters';
import { useSectionDays } from './useRegisters';

function getRegisterBadge({ marked, meets }: SectionDay): BadgeProps {
  if (marked) return { label: 'Marked', tone: 'success', icon: 'checkmark-circle' };
  return meets
    ? { label: 'Not marked', tone: 'warning', icon: 'time' }
    : { label: 'No lessons', tone: 'neutral', icon: 'remove-circle' };
}

const describeCounts = (section: SectionDay) =>
  section.marked
    ? dotted(...attendanceStatuses.map((status) => section[status] > 0 && `${section[status]} ${status}`))
    : counted(section.studentCount, 'student');

const createColumns = (getBadge: (section: SectionDay) => BadgeProps): Column<SectionDay>[] => [
  { title: 'Section', flex: 2, getValue: (section) => section.label },
  createStatusColumn(getBadge, { title: 'Register', flex: 1.5 }),
  { title: 'Students', format: 'number', getValue: (section) => section.studentCount },
  ...countColumns.map((column) => ({
    ...column,
    getValue: (section: SectionDay) => (section.marked ? column.getValue(section) : null),
  })),
];

export function SectionDayList({ header }: { header: ReactNode }) {
  const nav = useNav();
  const { today } = useClock();
  const addSectionsAction = useAddSectionsAction();
  const [chosenDate, setChosenDate] = useState('');
  const date = chosenDate || today;
  const read = useSectionDays(date);
  const drafts = useDrafts((state) => state.drafts);
  const holidayMessage = read.holidayName ? `Holiday: ${read.holidayName}` : undefined;
  const closedMessage =
    holidayMessage ?? (date > today ? 'Attendance cannot be marked for a future date' : undefined);

  function getBadge(section: SectionDay) {
    const draft = drafts.find(({ key }) => key === getDraftKey(section.id, date));
    return draft ? getDraftBadge(draft) : getRegisterBadge(section);
  }

  return (
    <List
      read={closedMessage ? { ...read, data: [] } : read}
      empty={{
        topic: holidayMessage ? topics.holidays : topics.attendance,
        message: closedMessage ?? 'No sections with students yet',
        action: !closedMessage && addSectionsAction,
      }}
      header={
        <>
          {header}
          <DayPicker value={date} today={today} onChange={setChosenDate} />
          {!closedMessage && !!read.data?.length && <DaySummary date={date} sections={read.data} />}
          <UnsentRegisters />
        </>
      }
      columns={createColumns(getBadge)}
      getRow={(section) => ({
        title: section.label,
        subtitle: describeCounts(section),
        badge: getBadge(section),
      })}
      onItemPress={({ id }) => nav.go('Register', { sectionId: id, date })}
    />
  );
}
