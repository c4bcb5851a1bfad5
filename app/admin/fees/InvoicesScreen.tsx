import { useState } from 'react';
import { listInvoices, type InvoiceView } from '@chalkline/domain/fees/invoices';
import { feeTopics } from '@/components/fees/labels';
import { useInvoiceLayout } from '@/components/fees/layouts';
import { Chips, type Option } from '@/components/ui/Choices';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { useNav } from '@/hooks/useNav';
import { usePaged } from '@/hooks/useRead';

const viewOptions: Option<InvoiceView | undefined>[] = [
  { value: undefined, label: 'All' },
  { value: 'open', label: 'Open' },
  { value: 'overdue', label: 'Overdue' },
  { value: 'settled', label: 'Settled' },
  { value: 'voided', label: 'Voided' },
];

export default function InvoicesScreen({ runId, view: initialView }: { runId?: string; view?: InvoiceView }) {
  const nav = useNav();
  const [view, setView] = useState(initialView);
  const [query, setQuery] = useState('');
  const read = usePaged(listInvoices, { runId, view, q: query }, { keepPrevious: true });
  const layout = useInvoiceLayout({ showStudent: true });
  const createAction = !runId && { label: 'Generate invoices', onPress: () => nav.go('GenerateInvoices') };
  return (
    <Screen scrollable={false} title={runId && 'Invoices of this run'} createAction={createAction}>
      <List
        {...layout}
        read={read}
        empty={{
          topic: feeTopics.invoices,
          message: view || query ? 'No invoices match' : 'No invoices yet',
          action: !view && !query && createAction,
        }}
        header={
          <>
            <SearchBox label="Search by name or admission no." onSearch={setQuery} />
            <Chips label="Show" options={viewOptions} value={view} onChange={setView} />
          </>
        }
      />
    </Screen>
  );
}
