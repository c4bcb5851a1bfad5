import type { SectionDay } from '@chalkline/domain/attendance/registers';
import type { AttendanceStatus } from '@chalkline/domain/attendance/rules';
import { sumBy } from '@chalkline/domain/collections';
import { formatDay } from '@chalkline/domain/dates';
import { dotted } from '@chalkline/domain/words';
import { Text } from '../ui/Text';
import { StatusCounters } from './StatusCounters';

/** The weekday of `date`, the number of registers that are marked, and their combined counts. */
export function DaySummary({ date, sections }: { date: string; sections: SectionDay[] }) {
  const markedCount = sections.filter(({ marked }) => marked).length;
  const expectedCount = sections.filter(({ marked, meets }) => marked || meets).length;
  const sumStatus = (status: AttendanceStatus) => sumBy(sections, (section) => section[status]);
  return (
    <>
      <Text weight="semibold">
        {dotted(formatDay(date), expectedCount > 0 && `${markedCount} of ${expectedCount} marked`)}
      </Text>
      {markedCount > 0 && (
        <StatusCounters
          counts={{
            present: sumStatus('present'),
            absent: sumStatus('absent'),
            late: sumStatus('late'),
            excused: sumStatus('excused'),
          }}
        />
      )}
    </>
  );
}
