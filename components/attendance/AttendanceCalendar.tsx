import { useState } from 'react';
import { View } from 'react-native';
import { getStudentAttendance, type StudentAttendance } from '@chalkline/domain/attendance/registers';
import { isLowAttendance, minAttendancePercent } from '@chalkline/domain/attendance/rules';
import { addDays, dayNames, daysInMonth, weekday } from '@chalkline/domain/dates';
import { topics } from '@/constants/topics';
import { useClock } from '@/hooks/useProfile';
import { useRead } from '@/hooks/useRead';
import { Badge } from '../ui/Badge';
import { Card, RowGroup } from '../ui/Card';
import { IconCircle } from '../ui/Icon';
import { Grid, Row, Stack } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { MonthStepper } from '../ui/MonthStepper';
import { Loaded } from '../ui/States';
import { Text } from '../ui/Text';
import { DayCell, dayLegend } from './DayCell';
import { getHolidayRow } from './holidayRow';
import { formatAttendancePercent, formatAttendedDays } from './presentation';
import { StatusCounters } from './StatusCounters';

function YearSummary({ attendance }: { attendance: StudentAttendance }) {
  const { percent, year } = attendance;
  return (
    <Card>
      <Row gap={12}>
        <IconCircle {...topics.attendance} />
        <Stack grow gap={2}>
          <Text variant={percent === null ? 'title' : 'figure'}>
            {percent === null ? 'No days counted yet' : formatAttendancePercent(attendance)}
          </Text>
          {percent !== null && <Text weight="semibold">{formatAttendedDays(attendance)}</Text>}
          <Text variant="caption" muted>{`Academic year ${year}`}</Text>
          {isLowAttendance(attendance) && (
            <Badge tone="danger" icon="alert-circle" label={`Under ${minAttendancePercent}%`} />
          )}
        </Stack>
      </Row>
      <StatusCounters counts={attendance} />
    </Card>
  );
}

function MonthGrid({ attendance: { month, statusesByDate, holidays } }: { attendance: StudentAttendance }) {
  const { today } = useClock();
  const firstDate = `${month}-01`;
  const dates = Array.from({ length: daysInMonth(month) }, (_, index) => addDays(firstDate, index));
  const isHoliday = (date: string) =>
    holidays.some((holiday) => holiday.date <= date && date <= holiday.endDate);
  return (
    <Card>
      <Grid columnCount={7} gap={4}>
        {dayNames.map((name) => (
          <Text key={name} variant="caption" muted align="center" maxFontSizeMultiplier={1.2}>
            {name.slice(0, 3)}
          </Text>
        ))}
        {dayNames.slice(0, weekday(firstDate) - 1).map((name) => (
          <View key={name} />
        ))}
        {dates.map((date) => (
          <DayCell
            key={date}
            date={date}
            status={isHoliday(date) ? 'holiday' : statusesByDate[date]}
            outlined={date === today}
          />
        ))}
      </Grid>
      <Text variant="caption" muted>
        {dayLegend}
      </Text>
    </Card>
  );
}

function HolidayList({ attendance: { holidays } }: { attendance: StudentAttendance }) {
  if (holidays.length === 0) return null;
  return (
    <RowGroup>
      {holidays.map((holiday) => (
        <ListRow key={holiday.id} {...getHolidayRow(holiday)} />
      ))}
    </RowGroup>
  );
}

/** A student's figure for the year, and their days a month at a time. Key it by `studentId` where that changes. */
export function AttendanceCalendar({ studentId }: { studentId: string }) {
  const { today } = useClock();
  const [month, setMonth] = useState<string>();
  const read = useRead(getStudentAttendance, { id: studentId, month }, { keepPrevious: true });
  const shownMonth = month ?? today.slice(0, 7);
  return (
    <>
      {read.data && <YearSummary attendance={read.data} />}
      <MonthStepper month={shownMonth} onChange={setMonth} />
      <Loaded read={month && read.data?.month !== month ? { ...read, data: undefined } : read}>
        {(attendance) => (
          <>
            <MonthGrid attendance={attendance} />
            <HolidayList attendance={attendance} />
          </>
        )}
      </Loaded>
    </>
  );
}
