import { useState } from 'react';
import { View } from 'react-native';
import { getStudentAttendance, type StudentAttendance } from '@chalkline/domain/attendance/registers';
import { isLowAttendance, minAttendancePercent } from '@chalkline/domain/attendance/rules';
import { addDays, dayNames, daysInMonth, weekday } from '@chalkline/domain/dates';
import { useClock } from '@/hooks/useProfile';
import { useRead } from '@/hooks/useRead';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/Details';
import { Grid, Row, Stack } from '../ui/Layout';
import { MonthStepper } from '../ui/MonthStepper';
import { Loaded } from '../ui/States';
import { Text } from '../ui/Text';
import { DayCell, dayLegend } from './DayCell';
import { formatHolidayDates } from './holidayDates';
import { formatAttendancePercent, formatAttendedDays } from './presentation';
import { StatusCounters } from './StatusCounters';

function YearSummary({ attendance }: { attendance: StudentAttendance }) {
  const { percent, year } = attendance;
  return (
    <Card>
      <Row align="flex-start">
        <Stack grow gap={2}>
          <Text variant="figure">{formatAttendancePercent(attendance)}</Text>
          <Text
            muted
          >{`${percent === null ? 'No days counted yet' : formatAttendedDays(attendance)}, academic year ${year}`}</Text>
        </Stack>
        {isLowAttendance(attendance) && (
          <Badge tone="danger" icon="alert-circle" label={`Under ${minAttendancePercent}%`} />
        )}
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
      {holidays.map((holiday) => (
        <DetailRow key={holiday.id} label={holiday.name} value={formatHolidayDates(holiday)} />
      ))}
    </Card>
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
        {(attendance) => <MonthGrid attendance={attendance} />}
      </Loaded>
    </>
  );
}
