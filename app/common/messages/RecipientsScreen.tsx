import { useState } from 'react';
import { roleNames } from '@chalkline/domain/access';
import { formatLocalTime } from '@chalkline/domain/dates';
import {
  copyChannelNames,
  copyChannels,
  listRecipients,
  type Copy,
  type CopyChannel,
  type Recipient,
  type RecipientFilter,
} from '@chalkline/domain/messages/messages';
import { dotted } from '@chalkline/domain/words';
import { DeliverySummary, useDelivery } from '@/components/messages/DeliverySummary';
import { pollIntervalMs } from '@/components/messages/useUnreadCount';
import type { BadgeProps } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Chips, type Option } from '@/components/ui/Choices';
import { List } from '@/components/ui/List';
import { LoadedScreen, Screen } from '@/components/ui/Screen';
import type { Column } from '@/components/ui/Table';
import { topics } from '@/constants/topics';
import { usePaged } from '@/hooks/useRead';

type FilterOption = Option<RecipientFilter | undefined>;

const readOptions: FilterOption[] = [
  { value: undefined, label: 'All' },
  { value: 'unread', label: 'Not read' },
  { value: 'read', label: 'Read' },
];
const undeliveredOption: FilterOption = { value: 'undelivered', label: 'Copy waiting or failed' };

const emptyMessages: Record<RecipientFilter, string> = {
  unread: 'Everyone has read it',
  read: 'Nobody has read it yet',
  undelivered: 'No copy is waiting or has failed',
};

const copyStatusNames: Record<Copy['status'], string> = {
  waiting: 'Waiting',
  sent: 'Sent',
  failed: 'Failed',
  cancelled: 'Cancelled',
  skipped: 'Not sent',
};

function formatCopy(copy: Copy | null): string | null {
  // The reason for skipping a copy needs no status before it: "No phone number".
  if (copy?.status === 'skipped' && copy.detail) return copy.detail;
  return copy && dotted(copyStatusNames[copy.status], copy.detail);
}

const readBadge: BadgeProps = { label: 'Read', tone: 'success', icon: 'checkmark-done' };
const unreadBadge: BadgeProps = { label: 'Not read', tone: 'neutral', icon: 'time-outline' };

const getColumns = (channels: CopyChannel[]): Column<Recipient>[] => [
  { title: 'Name', flex: 1.2, getValue: ({ name }) => name },
  { title: 'Role', flex: 0.6, getValue: ({ role }) => roleNames[role] },
  { title: 'Details', flex: 1.2, getValue: ({ detail }) => detail },
  { title: 'Read', getValue: ({ localReadAt }) => (localReadAt ? formatLocalTime(localReadAt) : 'Not read') },
  ...channels.map((channel) => ({
    title: copyChannelNames[channel],
    getValue: (recipient: Recipient) => formatCopy(recipient[channel]),
  })),
];

function getRow(recipient: Recipient, channels: CopyChannel[]) {
  const copyLines = channels.map(
    (channel) => `${copyChannelNames[channel]}: ${formatCopy(recipient[channel])}`,
  );
  return {
    title: recipient.name,
    subtitle: [recipient.detail ?? roleNames[recipient.role], ...copyLines].join('\n'),
    badge: recipient.localReadAt ? readBadge : unreadBadge,
  };
}

export default function RecipientsScreen({ id }: { id: string }) {
  const [filter, setFilter] = useState<RecipientFilter>();
  const read = usePaged(listRecipients, { id, filter }, { everyMs: pollIntervalMs });
  const deliveryRead = useDelivery(id);
  // Every recipient has a copy status for the same channels: those that the sender chose.
  const channels = copyChannels.filter((channel) => read.data?.[0]?.[channel]);
  const filterOptions = deliveryRead.data?.copies.length ? [...readOptions, undeliveredOption] : readOptions;
  return (
    <LoadedScreen read={deliveryRead}>
      {(delivery) => (
        <Screen scrollable={false}>
          <List
            read={read}
            empty={{ topic: topics.people, message: filter ? emptyMessages[filter] : 'No recipients' }}
            header={
              <>
                <Card>
                  <DeliverySummary messageId={id} delivery={delivery} />
                </Card>
                <Chips label="Show" options={filterOptions} value={filter} onChange={setFilter} />
              </>
            }
            columns={getColumns(channels)}
            getRow={(recipient) => getRow(recipient, channels)}
          />
        </Screen>
      )}
    </LoadedScreen>
  );
}
