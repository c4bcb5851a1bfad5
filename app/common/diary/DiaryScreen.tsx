import { useState } from 'react';
import { addDays, daysBetween, formatShortDate, weekStart } from '@chalkline/domain/dates';
import { listDiary, type DiaryEntry } from '@chalkline/domain/diary';
import { DiaryCard } from '@/components/diary/DiaryCard';
import { DiaryDrafts } from '@/components/diary/DiaryDrafts';
import { ReadersSheet } from '@/components/diary/ReadersSheet';
import { UnseenElsewhere } from '@/components/diary/UnseenElsewhere';
import { SectionFilter } from '@/components/form/recordFilters';
import { ChildSwitcher } from '@/components/students/ChildSwitcher';
import { Stepper } from '@/components/ui/Choices';
import { CardList } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { topics } from '@/constants/topics';
import { useNav } from '@/hooks/useNav';
import { useClock, useProfile } from '@/hooks/useProfile';
import { usePaged } from '@/hooks/useRead';

const formatWeek = (monday: string) => `${formatShortDate(monday)} – ${formatShortDate(addDays(monday, 6))}`;

const getWeekOffset = (today: string, date: string) => Math.floor(daysBetween(weekStart(today), date) / 7);

/** Opens at the week that contains `date`. */
export default function DiaryScreen({ date }: { date?: string }) {
  const { family, student } = useProfile();
  const { today } = useClock();
  const nav = useNav();
  const [weekOffset, setWeekOffset] = useState(getWeekOffset(today, date ?? today) || 0);
  const monday = addDays(weekStart(today), 7 * weekOffset);
  const [sectionId, setSectionId] = useState('');
  const [readersEntry, setReadersEntry] = useState<DiaryEntry>();
  // Without a section to filter by, the server would return a sibling's entries.
  const hasLeft = student?.sectionId === null;
  const read = usePaged(
    listDiary,
    !hasLeft && { sectionId: student?.sectionId ?? sectionId, week: weekOffset },
  );
  const createAction = !family && {
    label: 'New entry',
    onPress: () => nav.go('NewDiaryEntry', sectionId ? { sectionId } : {}),
  };

  return (
    <Screen narrow scrollable={false} createAction={createAction}>
      <CardList
        read={hasLeft ? { ...read, data: [] } : read}
        empty={{ topic: topics.diary, message: 'No diary entries for this week', action: createAction }}
        header={
          <>
            {family ? <ChildSwitcher /> : <SectionFilter value={sectionId} onChange={setSectionId} />}
            <Stepper
              unit="week"
              label={weekOffset === 0 ? 'This week' : formatWeek(monday)}
              onStep={(delta) => setWeekOffset(weekOffset + delta)}
            />
            {!family && <DiaryDrafts />}
          </>
        }
        footer={
          student &&
          read.data && (
            <UnseenElsewhere
              studentId={student.id}
              monday={monday}
              today={today}
              onSelect={(entryDate) => setWeekOffset(getWeekOffset(today, entryDate))}
            />
          )
        }
        renderCard={(entry) => (
          <DiaryCard entry={entry} today={today} onShowReaders={() => setReadersEntry(entry)} />
        )}
      />
      {readersEntry && <ReadersSheet entry={readersEntry} onClose={() => setReadersEntry(undefined)} />}
    </Screen>
  );
}
