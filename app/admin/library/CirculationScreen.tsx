import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { listHolds } from '@chalkline/domain/library/holds';
import { listLoans, type LoanFilter } from '@chalkline/domain/library/loans';
import { allHoldsLayout } from '@/components/library/holdLayout';
import { LoanList } from '@/components/library/LoanList';
import { Chips, type Option } from '@/components/ui/Choices';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { gutter } from '@/constants/theme';
import { topics } from '@/constants/topics';
import { useNav } from '@/hooks/useNav';
import { usePaged } from '@/hooks/useRead';

const viewOptions: Option<LoanFilter | 'holds'>[] = [
  { value: 'overdue', label: 'Overdue' },
  { value: 'open', label: 'Out' },
  { value: 'holds', label: 'Holds' },
  { value: 'unpaid', label: 'Fines' },
  { value: 'closed', label: 'Past' },
];

const emptyMessages: Record<LoanFilter, string> = {
  overdue: 'No books are overdue',
  open: 'No books are on loan',
  unpaid: 'No fines are unpaid',
  closed: 'No past loans yet',
};

function FilteredLoans({ status }: { status: LoanFilter }) {
  const [query, setQuery] = useState('');
  const read = usePaged(listLoans, { status, q: query }, { keepPrevious: true });
  return (
    <LoanList
      showBorrower
      showClosingDate={status === 'closed' || status === 'unpaid'}
      read={read}
      emptyMessage={query ? 'No loans match' : emptyMessages[status]}
      header={<SearchBox label="Search by name or number" onSearch={setQuery} />}
    />
  );
}

function OpenHolds() {
  const nav = useNav();
  const read = usePaged(listHolds, {});
  return (
    <List
      {...allHoldsLayout}
      read={read}
      empty={{ topic: topics.library, message: 'Nobody has a hold' }}
      onItemPress={({ bookId }) => nav.go('Book', { id: bookId })}
    />
  );
}

export default function CirculationScreen({ view: initialView }: { view?: string }) {
  const [view, setView] = useState(
    viewOptions.find(({ value }) => value === initialView)?.value ?? 'overdue',
  );
  return (
    <Screen scrollable={false}>
      <View style={styles.viewChips}>
        <Chips label="View" options={viewOptions} value={view} onChange={setView} />
      </View>
      {view === 'holds' ? <OpenHolds /> : <FilteredLoans status={view} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewChips: { paddingHorizontal: gutter, paddingTop: gutter, paddingBottom: 4 },
});
