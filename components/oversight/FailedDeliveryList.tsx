import type { ReactNode } from 'react';
import { formatLocalTime } from '@chalkline/domain/dates';
import { copyChannelNames } from '@chalkline/domain/messages/messages';
import {
  failedDeliveryDays,
  listFailedDeliveries,
  retryAllDeliveries,
  retryDelivery,
  type FailedDelivery,
} from '@chalkline/domain/oversight/deliveries';
import { dotted } from '@chalkline/domain/words';
import { topics } from '@/constants/topics';
import { useWide } from '@/contexts/appearance';
import { useNav } from '@/hooks/useNav';
import { usePhoneFormatter } from '@/hooks/usePhoneFormatter';
import { usePaged } from '@/hooks/useRead';
import { ActionButton } from '../form/ActionButton';
import { Row, Stack } from '../ui/Layout';
import { List } from '../ui/List';
import type { Column } from '../ui/Table';
import { Text } from '../ui/Text';

const columns: Column<FailedDelivery>[] = [
  { title: 'To', flex: 2, getValue: ({ userName }) => userName },
  {
    title: 'By',
    flex: 3,
    getValue: ({ channel, recipient }) => dotted(copyChannelNames[channel], recipient),
  },
  { title: 'What', flex: 2.4, getValue: ({ description }) => description },
  { title: 'Problem', flex: 3, getValue: ({ lastError }) => lastError },
  { title: 'First tried', flex: 2.4, getValue: ({ localQueuedAt }) => formatLocalTime(localQueuedAt) },
];

export function FailedDeliveryList({ header }: { header: ReactNode }) {
  const nav = useNav();
  const wide = useWide();
  const formatPhone = usePhoneFormatter();
  // A retry that fails again returns to the list within seconds.
  const read = usePaged(listFailedDeliveries, {}, { everyMs: 10_000 });
  return (
    <List
      read={read}
      empty={{
        topic: topics.messages,
        message: `No failed SMS or e-mail from the last ${failedDeliveryDays} days`,
      }}
      header={
        <>
          {header}
          {read.data?.length ? (
            <Row gap={12}>
              <Stack grow>
                <Text variant="caption" muted>
                  Open a person to correct a wrong number or address.
                </Text>
              </Stack>
              <ActionButton
                compact
                icon="refresh"
                label="Retry all"
                endpoint={retryAllDeliveries}
                input={{}}
                confirmation={{
                  title: 'Send all of these again?',
                  message: 'Your provider may charge for each SMS.',
                  action: 'Send again',
                }}
                successMessage="Sending again"
              />
            </Row>
          ) : null}
        </>
      }
      columns={columns}
      getRow={({ userName, description, channel, recipient, lastError }) => ({
        title: userName,
        subtitle: [
          dotted(channel === 'sms' ? formatPhone(recipient) : recipient, description),
          lastError,
        ].join('\n'),
      })}
      renderActions={({ id, userName, channel }) => (
        <ActionButton
          compact
          variant="secondary"
          icon={wide ? 'refresh' : undefined}
          label="Retry"
          accessibilityLabel={`Retry ${copyChannelNames[channel]} to ${userName}`}
          endpoint={retryDelivery}
          input={{ id }}
          successMessage="Sending again"
        />
      )}
      onItemPress={({ userId }) => nav.go('Person', { id: userId })}
    />
  );
}
