import type { ReceiptSummary } from '@chalkline/domain/fees/payments';
import { Section } from '../ui/Layout';
import { Table } from '../ui/Table';
import { Text } from '../ui/Text';
import { useReceiptLayout } from './layouts';

export function ReceiptsSection({ receipts }: { receipts: ReceiptSummary[] }) {
  const layout = useReceiptLayout();
  return (
    <Section title="Receipts">
      {receipts.length > 0 ? <Table items={receipts} {...layout} /> : <Text muted>No payments yet</Text>}
    </Section>
  );
}
