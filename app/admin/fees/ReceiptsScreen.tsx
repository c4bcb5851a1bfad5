import { useState } from 'react';
import { listReceipts } from '@chalkline/domain/fees/payments';
import { feeTopics } from '@/components/fees/labels';
import { useReceiptLayout } from '@/components/fees/layouts';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { useNav } from '@/hooks/useNav';
import { usePaged } from '@/hooks/useRead';

export default function ReceiptsScreen() {
  const nav = useNav();
  const [query, setQuery] = useState('');
  const read = usePaged(listReceipts, { q: query }, { keepPrevious: true });
  const layout = useReceiptLayout({ showStudent: true });
  const createAction = { label: 'Take a payment', onPress: () => nav.go('FeeCounter') };
  return (
    <Screen scrollable={false} createAction={createAction}>
      <List
        {...layout}
        read={read}
        empty={{
          topic: feeTopics.receipts,
          message: query ? 'No receipt matches' : 'No receipts yet',
          action: !query && createAction,
        }}
        header={<SearchBox label="Receipt or cheque number" onSearch={setQuery} />}
      />
    </Screen>
  );
}
