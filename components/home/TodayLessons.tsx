import type { Slot } from '@chalkline/domain/timetable';
import { topics } from '@/constants/topics';
import { useNav } from '@/hooks/useNav';
import { useProfile } from '@/hooks/useProfile';
import { LessonAttendanceButton } from '../attendance/LessonAttendanceButton';
import { LessonRow } from '../timetable/LessonRow';
import { Button, IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Section } from '../ui/Layout';
import { Text } from '../ui/Text';
import { RowGrid } from './RowGrid';

function LessonActions({ lesson }: { lesson: Slot }) {
  const { sectionId, sectionLabel } = lesson;
  const nav = useNav();
  return (
    <>
      <LessonAttendanceButton lesson={lesson} />
      <IconButton
        variant="secondary"
        icon={topics.diary.icon}
        label={`Write diary for ${sectionLabel}`}
        onPress={() => nav.go('NewDiaryEntry', { sectionId })}
      />
    </>
  );
}

export function TodayLessons({ lessons }: { lessons: Slot[] }) {
  const nav = useNav();
  const { user, family } = useProfile();
  if (user.role === 'admin' && lessons.length === 0) return null;
  const rows = lessons.map((lesson) => (
    <LessonRow
      key={lesson.id}
      slot={lesson}
      owner={family ? 'section' : 'teacher'}
      trailing={user.role === 'faculty' && <LessonActions lesson={lesson} />}
    />
  ));
  return (
    <Section
      title="Today's lessons"
      action={<Button compact variant="text" label="Full week" onPress={() => nav.go('Timetable')} />}
    >
      {rows.length === 0 ? (
        <Card>
          <Text muted>No lessons today</Text>
        </Card>
      ) : (
        <RowGrid rows={rows} />
      )}
    </Section>
  );
}
