import type { FlaggedStudent } from '@chalkline/domain/attention/attention';
import type { Column } from '../ui/Table';
import { Text } from '../ui/Text';
import { describeModules, describeOutcomes, truncateLines } from './reasons';

const createLinesColumn = (
  title: string,
  getLines: (student: FlaggedStudent) => string[],
): Column<FlaggedStudent> => ({
  title,
  flex: 2.6,
  getValue: (student) => getLines(student).join('; '),
  renderCell: (student) => <Text variant="caption">{truncateLines(getLines(student)) || '–'}</Text>,
});

export const attentionColumns: Column<FlaggedStudent>[] = [
  { title: 'Student', flex: 1.5, getValue: (student) => student.name },
  { title: 'Section', getValue: (student) => student.sectionLabel },
  createLinesColumn('Outcomes below target', describeOutcomes),
  createLinesColumn('Overdue modules', describeModules),
  {
    title: 'Low attendance',
    flex: 1.2,
    format: 'percent',
    getValue: (student) => student.lowAttendance?.percent,
  },
];
