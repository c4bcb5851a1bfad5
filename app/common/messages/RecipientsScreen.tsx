import { useState } from 'react';
import { roleNames } from '@chalkline/domain/access';
import { formatLocalTime } from '@chalkline/domain/dates';
import {
  copyChannelNames,
  copyChannels,
  listRecipients,
  type Copy,
  type Recipient,
  type RecipientFilter,
} from '@chalkline/domain/messages/messages';
import { dotted } from '@chalkline/domain/words';
import { DeliverySummary } from '@/components/messages/DeliverySummary';
import { pollIntervalMs } from '@/components/messages/useUnreadCount';
import type { BadgeProps } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Chips, type Option } from '@/components/ui/Choices';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import type { Column } from '@/components/ui/Table';
import { topics } from '@/constants/topics';
import { usePaged } from '@/hooks/useRead';

const filterOptions: Option<RecipientFilter | undefined>[] = [
  { value: undefined, label: 'All' },
  { value: 'unread', label: 'Not read' },
  { value: 'read', label: 'Read' },
  { value: 'undelivered', label: 'Copy waiting or failed' },
];

const copyStatusNames: Record<Copy['status'], string> = {
  waiting: 'Waiting',
  sent: 'Sent',
  failed: 'Failed',
  cancelled: 'Cancelled',
  skipped: 'Not sent',
};

const formatCopy = (copy: Copy | null) => copy && dotted(copyStatusNames[copy.status], copy.detail);

const readBadge: BadgeProps = { label: 'Read', tone: 'success', icon: 'checkmark-done' };
const unreadBadge: BadgeProps = { label: 'Not read', tone: 'neutral', icon: 'time-outline' };

const columns: Column<Recipient>[] = [
  { title: 'Name', getValue: ({ name }) => name },
  { title: 'Role', flex: 0.6, getValue: ({ role }) => roleNames[role] },
  { title: 'Read', getValue: ({ localReadAt }) => (localReadAt ? formatLocalTime(localReadAt) : 'Not read') },
  ...copyChannels.map((channel) => ({
    title: copyChannelNames[channel],
    getValue: (recipient: Recipient) => formatCopy(recipient[channel]),
  })),
];

function getRow(recipient: Recipient) {
  const copyLines = copyChannels
    .filter((channel) => recipient[channel])
    .map((channel) => `${copyChannelNames[channel]}: ${formatCopy(recipient[channel])}`);
  return {
    title: recipient.name,
    subtitle: copyLines.join('\n') || roleNames[recipient.role],
    badge: recipient.localReadAt ? readBadge : unreadBadge,
  };
}

export default function RecipientsScreen({ id }: { id: string }) {
  const [filter, setFilter] = useState<RecipientFilter>();
  const read = usePaged(listRecipients, { id, filter }, { everyMs: pollIntervalMs });
  return (
    <Screen scrollable={false}>
      <List
        read={read}
        empty={{ topic: topics.people, message: 'No recipients match' }}
        header={
          <>
            <Card>
              <DeliverySummary messageId={id} />
            </Card>
            <Chips label="Show" options={filterOptions} value={filter} onChange={setFilter} />
          </>
        }
        columns={columns}
        getRow={getRow}
      />
    </Screen>
  );
}
