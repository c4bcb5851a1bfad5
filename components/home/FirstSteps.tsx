import type { Home } from '@chalkline/domain/home';
import { topics, type Topic } from '@/constants/topics';
import { openScreen } from '@/hooks/useNav';
import type { ScreenName } from '@/navigators/screens';
import { ProgressBar } from '../charts/ProgressBar';
import { RowGroup } from '../ui/Card';
import { Section } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

type Progress = NonNullable<Home['firstSteps']>;

const steps: { key: keyof Progress; title: string; topic: Topic; screen: ScreenName }[] = [
  {
    key: 'details',
    title: 'Enter your address, logo and bell times',
    topic: topics.settings,
    screen: 'Settings',
  },
  { key: 'sections', title: 'Create classes and sections', topic: topics.sections, screen: 'Sections' },
  { key: 'courses', title: 'Add the courses you teach', topic: topics.curriculum, screen: 'Curriculum' },
  { key: 'teachers', title: 'Add your teachers', topic: topics.people, screen: 'People' },
  { key: 'students', title: 'Enrol or import your students', topic: topics.students, screen: 'Students' },
  { key: 'timetable', title: 'Fill in the timetable', topic: topics.timetable, screen: 'Timetable' },
];

export function FirstSteps({ progress }: { progress: Progress }) {
  const completedCount = steps.filter(({ key }) => progress[key]).length;
  if (completedCount === steps.length) return null;
  return (
    <Section title="First steps" action={<Text muted>{`${completedCount} of ${steps.length} done`}</Text>}>
      <ProgressBar label="First steps done" percent={(100 * completedCount) / steps.length} tone="success" />
      <RowGroup>
        {steps.map(({ key, title, topic, screen }) => (
          <ListRow
            key={key}
            title={title}
            topic={topic}
            badge={progress[key] && { label: 'Done', tone: 'success', icon: 'checkmark-circle' }}
            onPress={() => openScreen(screen)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
