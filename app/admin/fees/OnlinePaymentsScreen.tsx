import { useState } from 'react';
import { formatDate } from '@chalkline/domain/dates';
import {
  getGatewaySettings,
  listGatewayOrders,
  updateGatewaySettings,
  type GatewayOrder,
  type OrderView,
} from '@chalkline/domain/fees/payments';
import { formatMoney } from '@chalkline/domain/money';
import { dotted } from '@chalkline/domain/words';
import { feeTopics, getPaymentBadge } from '@/components/fees/labels';
import { studentNameColumn } from '@/components/fees/layouts';
import { TextField } from '@/components/form/fields';
import { EndpointSheet } from '@/components/form/Form';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/Button';
import { Chips, type Option } from '@/components/ui/Choices';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { createStatusColumn } from '@/components/ui/statusColumn';
import { useNav } from '@/hooks/useNav';
import { useInstitution, useMoney, useProfile } from '@/hooks/useProfile';
import { usePaged, useRead } from '@/hooks/useRead';

const viewOptions: Option<OrderView | undefined>[] = [
  { value: undefined, label: 'All' },
  { value: 'mismatched', label: 'To review' },
  { value: 'pending', label: 'Pending' },
  { value: 'success', label: 'Received' },
  { value: 'failed', label: 'Failed' },
];

export default function OnlinePaymentsScreen({ view: initialView }: { view?: OrderView }) {
  const nav = useNav();
  const formatAmount = useMoney();
  const { country } = useInstitution();
  const { services, can } = useProfile();
  const [view, setView] = useState(initialView);
  const [editingSettings, setEditingSettings] = useState(false);
  const read = usePaged(listGatewayOrders, { view });
  const { data: settings } = useRead(
    getGatewaySettings,
    services.gateway && can(updateGatewaySettings) && {},
  );

  const describeMismatch = ({ reportedAmount, reportedCurrency: currency }: GatewayOrder) =>
    reportedAmount !== null && currency
      ? `The gateway reported ${formatMoney(reportedAmount, { currency, country })}`
      : null;

  return (
    <Screen
      scrollable={false}
      headerActions={
        settings && (
          <IconButton
            icon="settings-outline"
            label="Gateway profile"
            onPress={() => setEditingSettings(true)}
          />
        )
      }
    >
      <List<GatewayOrder>
        read={read}
        empty={{
          topic: feeTopics.online,
          message: view ? 'No online payments match' : 'No online payments yet',
        }}
        header={
          <>
            {!services.gateway && (
              <Banner
                tone="info"
                message="No payment gateway is set up"
                detail="Families are asked to pay at the office."
              />
            )}
            <Chips label="Show" options={viewOptions} value={view} onChange={setView} />
          </>
        }
        columns={[
          studentNameColumn,
          { title: 'Started', format: 'date', getValue: ({ date }) => date },
          {
            title: 'Gateway reference',
            flex: 2.4,
            getValue: (order) => dotted(order.id, describeMismatch(order)),
          },
          { title: 'Amount', format: 'money', flex: 1.1, getValue: ({ amount }) => amount },
          createStatusColumn<GatewayOrder>(getPaymentBadge),
        ]}
        getRow={(order) => ({
          title: order.studentName,
          subtitle: dotted(formatDate(order.date), describeMismatch(order)),
          value: formatAmount(order.amount),
          badge: getPaymentBadge(order),
        })}
        onItemPress={({ paymentId }) => nav.go('Payment', { id: paymentId })}
      />
      {editingSettings && settings && (
        <EndpointSheet
          title="Gateway profile"
          endpoint={updateGatewaySettings}
          initialValues={settings}
          successMessage="Gateway profile saved"
          onClose={() => setEditingSettings(false)}
        >
          <TextField
            name="profileId"
            label="Profile ID"
            optional
            autoCapitalize="none"
            autoCorrect={false}
            hint="Only if this institution has its own account at the gateway. Blank uses the trust's."
          />
        </EndpointSheet>
      )}
    </Screen>
  );
}
