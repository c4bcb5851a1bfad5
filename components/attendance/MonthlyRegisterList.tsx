import { useState, type ReactNode } from 'react';
import { getMonthlyRegister, type MonthlyRow } from '@chalkline/domain/attendance/registers';
import { addMonths, formatMonth } from '@chalkline/domain/dates';
import { dotted } from '@chalkline/domain/words';
import { topics } from '@/constants/topics';
import { useWide } from '@/contexts/appearance';
import { useAddSectionsAction } from '@/hooks/useAddSectionsAction';
import { useReportSections } from '@/hooks/useChoices';
import { useNav } from '@/hooks/useNav';
import { useClock, useInstitution } from '@/hooks/useProfile';
import { useRead } from '@/hooks/useRead';
import { Button } from '../ui/Button';
import { Stepper } from '../ui/Choices';
import { Grid } from '../ui/Layout';
import { List } from '../ui/List';
import { Select } from '../ui/Select';
import type { Column } from '../ui/Table';
import { DayCell } from './DayCell';
import { formatAttendancePercent, statusStyles } from './presentation';
import { printMonthlyRegister } from './printMonthlyRegister';

/** Keeps the cells narrow early in a month. */
const minDayColumnCount = 20;

/** Absent 3, 14 · Late 7 */
function describeExceptions({ statusesByDate }: MonthlyRow): string {
  const dates = Object.keys(statusesByDate).sort();
  const parts = (['absent', 'late', 'excused'] as const).map((status) => {
    const days = dates.filter((date) => statusesByDate[date] === status).map((date) => Number(date.slice(8)));
    return days.length > 0 && `${statusStyles[status].label} on ${days.join(', ')}`;
  });
  return dotted(...parts) || 'Present every day';
}

const createColumns = (markedDates: string[]): Column<MonthlyRow>[] => [
  { title: 'Student', flex: 2, getValue: (row) => row.name },
  {
    title: 'Days',
    flex: 9,
    getValue: describeExceptions,
    renderCell: (row) => (
      <Grid columnCount={Math.max(markedDates.length, minDayColumnCount)} gap={2}>
        {markedDates.map((date) => (
          <DayCell key={date} date={date} status={row.statusesByDate[date]} />
        ))}
      </Grid>
    ),
  },
  { title: 'Absent', flex: 0.7, format: 'number', getValue: (row) => row.absent },
  { title: 'Attended', format: 'percent', getValue: (row) => row.percent },
];

export function MonthlyRegisterList({ header }: { header: ReactNode }) {
  const nav = useNav();
  const wide = useWide();
  const institution = useInstitution();
  const { today } = useClock();
  const addSectionsAction = useAddSectionsAction();
  const [chosenSectionId, setChosenSectionId] = useState<string>();
  const [chosenMonth, setChosenMonth] = useState<string>();
  const { sectionsRead, sections, section, sectionOptions } = useReportSections(chosenSectionId);
  const read = useRead(getMonthlyRegister, section ? { id: section.id, month: chosenMonth } : false);
  const register = read.data;
  const month = chosenMonth ?? register?.month ?? today.slice(0, 7);

  function chooseSection(sectionId: string) {
    if (sections.find(({ id }) => id === sectionId)?.year !== section?.year) setChosenMonth(undefined);
    setChosenSectionId(sectionId);
  }

  return (
    <List
      read={section ? { ...read, data: register?.items } : { ...sectionsRead, data: sectionsRead.data && [] }}
      empty={{
        topic: topics.attendance,
        message: section ? 'No attendance was marked in this month' : 'No sections yet',
        action: !section && addSectionsAction,
      }}
      header={
        <>
          {header}
          {section && (
            <Grid columnCount={wide ? 3 : 1}>
              <Select
                hideLabel
                label="Section"
                options={sectionOptions}
                value={section.id}
                onChange={chooseSection}
              />
              <Stepper
                unit="month"
                label={formatMonth(month)}
                nextDisabled={month >= today.slice(0, 7)}
                onStep={(delta) => setChosenMonth(addMonths(month, delta))}
              />
              <Button
                variant="secondary"
                icon="print-outline"
                label="Print register"
                disabled={!register?.items.length}
                onPress={() => register && printMonthlyRegister(institution, register)}
              />
            </Grid>
          )}
        </>
      }
      columns={createColumns(register?.markedDates ?? [])}
      getRow={(row) => ({
        title: row.name,
        subtitle: describeExceptions(row),
        value: formatAttendancePercent(row),
      })}
      onItemPress={({ id }) => nav.go('Student', { id, tab: 'attendance' })}
    />
  );
}
