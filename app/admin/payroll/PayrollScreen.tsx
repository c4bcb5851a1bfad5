import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { listPayrollRuns } from '@chalkline/domain/payroll/runs';
import { NewRunSheet } from '@/components/payroll/NewRunSheet';
import { RunList } from '@/components/payroll/RunList';
import { SalaryList } from '@/components/payroll/SalaryList';
import { Segments } from '@/components/ui/Choices';
import { Screen } from '@/components/ui/Screen';
import { gutter } from '@/constants/theme';
import { usePaged } from '@/hooks/useRead';

const viewOptions = [
  { value: 'runs', label: 'Monthly runs' },
  { value: 'salaries', label: 'Salaries' },
] as const;

export default function PayrollScreen() {
  const [view, setView] = useState<'runs' | 'salaries'>('runs');
  const [sheetOpen, setSheetOpen] = useState(false);
  const runsRead = usePaged(listPayrollRuns, {});
  const createAction = { label: 'New payroll run', onPress: () => setSheetOpen(true) };
  return (
    <Screen scrollable={false} createAction={view === 'runs' && createAction}>
      <View style={styles.segments}>
        <Segments label="View" options={viewOptions} value={view} onChange={setView} />
      </View>
      {view === 'runs' ? <RunList read={runsRead} createAction={createAction} /> : <SalaryList />}
      {sheetOpen && (
        <NewRunSheet lastRunMonth={runsRead.data?.[0]?.month} onClose={() => setSheetOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: gutter, paddingTop: gutter },
});
