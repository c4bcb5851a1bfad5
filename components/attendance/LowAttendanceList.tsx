import { useState, type ReactNode } from 'react';
import { listLowAttendance, type LowAttendance } from '@chalkline/domain/attendance/registers';
import { minAttendancePercent } from '@chalkline/domain/attendance/rules';
import { dotted } from '@chalkline/domain/words';
import { topics } from '@/constants/topics';
import { useWide } from '@/contexts/appearance';
import { useNav } from '@/hooks/useNav';
import { usePaged } from '@/hooks/useRead';
import { SectionFilter } from '../form/recordFilters';
import { Grid } from '../ui/Layout';
import { List } from '../ui/List';
import type { Column } from '../ui/Table';
import { countColumns, formatAttendancePercent, formatAttendedDays } from './presentation';

const columns: Column<LowAttendance>[] = [
  { title: 'Student', flex: 2, getValue: (student) => student.name },
  { title: 'Admission no', getValue: (student) => student.admissionNo },
  { title: 'Section', getValue: (student) => student.sectionLabel },
  ...countColumns,
  { title: 'Attended', format: 'percent', getValue: (student) => student.percent },
];

export function LowAttendanceList({ header }: { header: ReactNode }) {
  const nav = useNav();
  const wide = useWide();
  const [sectionId, setSectionId] = useState('');
  const read = usePaged(listLowAttendance, { sectionId });
  return (
    <List
      read={read}
      empty={{ topic: topics.attendance, message: `Nobody is under ${minAttendancePercent}% this year` }}
      header={
        <>
          {header}
          <Grid columnCount={wide ? 2 : 1}>
            <SectionFilter value={sectionId} onChange={setSectionId} />
          </Grid>
        </>
      }
      columns={columns}
      getRow={(student) => ({
        title: student.name,
        avatarName: student.name,
        subtitle: dotted(student.sectionLabel, formatAttendedDays(student)),
        value: formatAttendancePercent(student),
      })}
      onItemPress={({ id }) => nav.go('Student', { id, tab: 'attendance' })}
    />
  );
}
