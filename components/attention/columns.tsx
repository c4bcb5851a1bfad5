import type { FlaggedStudent } from '@chalkline/domain/attention/attention';
import { describeStudent } from '../students/studentLayout';
import type { Column } from '../ui/Table';
import { Text } from '../ui/Text';
import { describeModules, describeOutcomes, truncateLines } from './reasons';

const createLinesColumn = (
  title: string,
  flex: number,
  getLines: (student: FlaggedStudent) => string[],
): Column<FlaggedStudent> => ({
  title,
  flex,
  getValue: (student) => getLines(student).join('; '),
  renderCell: (student) => <Text variant="caption">{truncateLines(getLines(student)) || '–'}</Text>,
});

const reasonColumns: Column<FlaggedStudent>[] = [
  createLinesColumn('Outcomes below target', 3, describeOutcomes),
  createLinesColumn('Overdue modules', 2.1, describeModules),
  {
    title: 'Low attendance',
    flex: 1.1,
    format: 'percent',
    getValue: (student) => student.lowAttendance?.percent,
  },
];

export const attentionColumns: Column<FlaggedStudent>[] = [
  {
    title: 'Student',
    flex: 1.9,
    getValue: (student) => `${student.name}, ${describeStudent(student)}`,
    renderCell: (student) => (
      <>
        <Text weight="semibold">{student.name}</Text>
        <Text variant="caption" muted>
          {describeStudent(student)}
        </Text>
      </>
    ),
  },
  ...reasonColumns,
];

export const attentionExportColumns: Column<FlaggedStudent>[] = [
  { title: 'Student', getValue: (student) => student.name },
  { title: 'Section', getValue: (student) => student.sectionLabel },
  ...reasonColumns,
];
