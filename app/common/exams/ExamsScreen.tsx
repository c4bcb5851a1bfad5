import { useState } from 'react';
import { dayName, formatDate, formatShortDate, weekday } from '@chalkline/domain/dates';
import type { Input } from '@chalkline/domain/endpoint';
import { createExam, listExams, type Exam } from '@chalkline/domain/exams/exams';
import { dotted } from '@chalkline/domain/words';
import { getExamBadge, getFamilyExamBadge } from '@/components/exams/examBadge';
import { CourseFilter, SectionFilter } from '@/components/form/recordFilters';
import { ChildSwitcher } from '@/components/students/ChildSwitcher';
import { Button } from '@/components/ui/Button';
import { Chips, Segments } from '@/components/ui/Choices';
import { Grid } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import type { ListRowProps } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { createStatusColumn } from '@/components/ui/statusColumn';
import type { Column } from '@/components/ui/Table';
import { topics } from '@/constants/topics';
import { useNav } from '@/hooks/useNav';
import { useProfile } from '@/hooks/useProfile';
import { usePaged } from '@/hooks/useRead';

const filters = {
  all: { label: 'All', query: {}, emptyMessage: 'No exams yet' },
  upcoming: { label: 'Upcoming', query: { view: 'upcoming' }, emptyMessage: 'No upcoming exams' },
  past: { label: 'Past', query: { view: 'past' }, emptyMessage: 'No past exams' },
  toMark: { label: 'To mark', query: { view: 'toMark' }, emptyMessage: 'No sheets to mark' },
  submitted: { label: 'To publish', query: { status: 'submitted' }, emptyMessage: 'No sheets to publish' },
  published: { label: 'Published', query: { status: 'published' }, emptyMessage: 'No published results yet' },
} satisfies Record<string, { label: string; query: Input<typeof listExams>; emptyMessage: string }>;

type FilterName = keyof typeof filters;

/** The first is the default. */
function listFilterNames(family: boolean, isOffice: boolean): [FilterName, ...FilterName[]] {
  if (family) return ['upcoming', 'past'];
  return isOffice
    ? ['all', 'submitted', 'upcoming', 'toMark', 'published']
    : ['toMark', 'upcoming', 'published', 'all'];
}

const columns: Column<Exam>[] = [
  { title: 'Course', flex: 1.4, getValue: (exam) => exam.courseTitle },
  { title: 'Exam', flex: 1.4, getValue: (exam) => exam.name },
  { title: 'Section', getValue: (exam) => exam.sectionLabel },
  { title: 'Date', format: 'date', getValue: (exam) => exam.date },
  createStatusColumn(getExamBadge),
];

const getStaffRow = (exam: Exam): ListRowProps => ({
  title: dotted(exam.courseTitle, exam.sectionLabel),
  subtitle: dotted(exam.name, formatDate(exam.date)),
  badge: getExamBadge(exam),
});

const getUpcomingRow = ({ courseTitle, name, date }: Exam): ListRowProps => ({
  topic: topics.exams,
  title: courseTitle,
  subtitle: dotted(name, dayName(weekday(date))),
  value: formatShortDate(date),
});

const getPastRow = (exam: Exam): ListRowProps => ({
  title: exam.courseTitle,
  subtitle: dotted(exam.name, formatDate(exam.date)),
  badge: getFamilyExamBadge(exam),
});

export default function ExamsScreen({ filter }: { filter?: string }) {
  const nav = useNav();
  const { family, student, can } = useProfile();
  const isOffice = can(createExam);
  const filterNames = listFilterNames(family, isOffice);
  const [filterName, setFilterName] = useState(filterNames.find((name) => name === filter) ?? filterNames[0]);
  const [sectionId, setSectionId] = useState('');
  const [courseId, setCourseId] = useState('');
  const read = usePaged(listExams, {
    ...filters[filterName].query,
    sectionId,
    courseId,
    studentId: student?.id,
    limit: 25,
  });
  const createAction = isOffice && {
    label: 'New exam',
    onPress: () => nav.go('NewExam', { ...(sectionId && { sectionId }), ...(courseId && { courseId }) }),
  };
  // A family already has a row of chips, for its children.
  const FilterChoice = family ? Segments : Chips;
  const getFamilyRow = filterName === 'upcoming' ? getUpcomingRow : getPastRow;
  const opensSheet = ({ status }: Exam) => (isOffice ? status === 'submitted' : filterName === 'toMark');

  return (
    <Screen
      narrow={family}
      scrollable={false}
      createAction={createAction}
      footer={
        !family && (
          <Button
            variant="secondary"
            icon="ribbon-outline"
            label="Report cards"
            onPress={() => nav.go('ReportCards')}
          />
        )
      }
    >
      <List
        read={read}
        empty={{ topic: topics.exams, message: filters[filterName].emptyMessage, action: createAction }}
        header={
          <>
            {family ? (
              <ChildSwitcher />
            ) : (
              <Grid columnCount={2} gap={8}>
                <SectionFilter value={sectionId} onChange={setSectionId} />
                <CourseFilter value={courseId} onChange={setCourseId} />
              </Grid>
            )}
            <FilterChoice
              label="Show"
              options={filterNames.map((value) => ({ value, label: filters[value].label }))}
              value={filterName}
              onChange={setFilterName}
            />
          </>
        }
        columns={family ? undefined : columns}
        getRow={family ? getFamilyRow : getStaffRow}
        onItemPress={(exam) => nav.go(opensSheet(exam) ? 'MarkSheet' : 'Exam', { id: exam.id })}
      />
    </Screen>
  );
}
