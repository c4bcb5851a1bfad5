import { formatDay, formatDueDate, formatShortDate } from '@chalkline/domain/dates';
import type { ExamSummary } from '@chalkline/domain/exams/exams';
import type { ExamsHome } from '@chalkline/domain/exams/home';
import { counted, dotted } from '@chalkline/domain/words';
import { topics } from '@/constants/topics';
import { useNav, type Nav } from '@/hooks/useNav';
import { useProfile } from '@/hooks/useProfile';
import type { HomePart } from '../home/part';
import { RowGroup } from '../ui/Card';
import { Section } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';

function UpcomingExams({ exams }: { exams: ExamSummary[] }) {
  const nav = useNav();
  const { family } = useProfile();
  return (
    <Section title="Upcoming exams">
      <RowGroup>
        {exams.map(({ id, name, date, courseTitle, sectionLabel }) => (
          <ListRow
            key={id}
            topic={topics.exams}
            title={dotted(courseTitle, name)}
            subtitle={dotted(formatDay(date), !family && sectionLabel)}
            onPress={() => nav.go('Exam', { id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function getMarkingTasks({ toMark }: ExamsHome, nav: Nav) {
  if (!toMark) return [];
  const remainingCount = toMark.count - toMark.oldest.length;
  return [
    ...toMark.oldest.map(({ id, name, courseTitle, sectionLabel }) => ({
      title: `Mark ${name}`,
      subtitle: dotted(courseTitle, sectionLabel),
      topic: topics.exams,
      onPress: () => nav.go('MarkSheet', { id }),
    })),
    remainingCount > 0 && {
      title: `${counted(remainingCount, 'more sheet')} to mark`,
      topic: topics.exams,
      onPress: () => nav.go('Exams', { filter: 'toMark' }),
    },
  ];
}

export const getExamsPart: HomePart = ({ home: { exams, today }, profile, nav }) => {
  if (!exams) return {};
  const {
    upcoming = [],
    toPublishCount = 0,
    flaggedClassCount = 0,
    percentReached,
    incompleteModules,
  } = exams;
  const [nextExam] = upcoming;
  return {
    stats: [
      profile.family && {
        label: 'Next exam',
        value: nextExam ? formatShortDate(nextExam.date) : 'None',
        topic: topics.exams,
        onPress: () => nav.go('Exams'),
      },
      percentReached != null && {
        label: 'Reach outcome targets',
        value: `${percentReached}%`,
        topic: topics.outcomes,
        onPress: () => nav.go('Outcomes'),
      },
    ],
    tasks: [
      ...getMarkingTasks(exams, nav),
      toPublishCount > 0 && {
        title: `${counted(toPublishCount, 'mark sheet')} to publish`,
        topic: topics.results,
        onPress: () => nav.go('Exams', { filter: 'submitted' }),
      },
      flaggedClassCount > 0 && {
        title: `${counted(flaggedClassCount, 'class', 'classes')} flagged on outcomes`,
        topic: topics.outcomes,
        onPress: () => nav.go('Outcomes'),
      },
      incompleteModules &&
        incompleteModules.count > 0 && {
          title: `${counted(incompleteModules.count, 'module')} to complete`,
          subtitle: incompleteModules.firstDueDate && formatDueDate(incompleteModules.firstDueDate, today),
          topic: topics.training,
          onPress: () => nav.go('Training'),
        },
    ],
    sections: upcoming.length > 0 && <UpcomingExams exams={upcoming} />,
  };
};
