import { useState } from 'react';
import { minAttendancePercent } from '@chalkline/domain/attendance/rules';
import { LowAttendanceList } from '@/components/attendance/LowAttendanceList';
import { MonthlyRegisterList } from '@/components/attendance/MonthlyRegisterList';
import { SectionDayList } from '@/components/attendance/SectionDayList';
import { Button } from '@/components/ui/Button';
import { Segments } from '@/components/ui/Choices';
import { Screen } from '@/components/ui/Screen';
import { useNav } from '@/hooks/useNav';

const viewOptions = [
  { value: 'day', label: 'Day' },
  { value: 'month', label: 'Month' },
  { value: 'low', label: `Under ${minAttendancePercent}%` },
];

export default function AttendanceScreen() {
  const nav = useNav();
  const [view, setView] = useState('day');
  const header = <Segments label="View" options={viewOptions} value={view} onChange={setView} />;
  return (
    <Screen
      scrollable={false}
      headerActions={<Button compact variant="text" label="Holidays" onPress={() => nav.go('Holidays')} />}
    >
      {view === 'day' && <SectionDayList header={header} />}
      {view === 'month' && <MonthlyRegisterList header={header} />}
      {view === 'low' && <LowAttendanceList header={header} />}
    </Screen>
  );
}
