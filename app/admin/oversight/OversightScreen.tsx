import { useState } from 'react';
import { AuditList } from '@/components/oversight/AuditList';
import { FailedDeliveryList } from '@/components/oversight/FailedDeliveryList';
import { Segments } from '@/components/ui/Choices';
import { Screen } from '@/components/ui/Screen';

const viewOptions = [
  { value: 'audit', label: 'Audit trail' },
  { value: 'deliveries', label: 'Failed deliveries' },
];

export default function OversightScreen({ view: initialView = 'audit' }: { view?: string }) {
  const [view, setView] = useState(initialView);
  const viewPicker = <Segments label="View" options={viewOptions} value={view} onChange={setView} />;
  return (
    <Screen scrollable={false}>
      {view === 'deliveries' ? <FailedDeliveryList header={viewPicker} /> : <AuditList header={viewPicker} />}
    </Screen>
  );
}
