import { listInvites, sendInvite, type Invite } from '@chalkline/domain/users';
import { useRead } from '@/hooks/useRead';
import { ActionButton } from '../form/ActionButton';
import { Badge, type BadgeProps } from '../ui/Badge';
import { Row, Stack } from '../ui/Layout';

const pollIntervalMs = 3000;
const channelNames = { sms: 'SMS', email: 'e-mail' };

function getInviteBadge({ channel, status }: Invite): BadgeProps {
  const channelName = channelNames[channel];
  switch (status) {
    case 'sent':
      return { label: `Invite sent by ${channelName}`, tone: 'success', icon: 'checkmark-circle' };
    case 'waiting':
      return { label: `Sending invite by ${channelName}`, tone: 'warning', icon: 'time' };
    case 'failed':
      return { label: `Invite by ${channelName} failed`, tone: 'danger', icon: 'alert-circle' };
    case 'off':
      return { label: `No invite: ${channelName} is not set up`, tone: 'warning', icon: 'warning' };
    default:
      return { label: `Not invited by ${channelName}`, tone: 'neutral', icon: 'remove-circle' };
  }
}

export function InviteStatus({ userId }: { userId: string }) {
  const invites = useRead(listInvites, { id: userId }).data?.items ?? [];
  const isSending = invites.some(({ status }) => status === 'waiting');
  // Shares the query above, and polls it only while a status can still change.
  useRead(listInvites, isSending && { id: userId }, { everyMs: pollIntervalMs });
  if (invites.length === 0) return null;
  const isUninvited = invites.every(({ status }) => status === 'none');
  return (
    <Row>
      <Stack grow gap={4}>
        {isUninvited ? (
          <Badge label="Not invited yet" tone="neutral" icon="remove-circle" />
        ) : (
          invites.map((invite) => <Badge key={invite.channel} {...getInviteBadge(invite)} />)
        )}
      </Stack>
      {invites.some(({ status }) => status !== 'off') && (
        <ActionButton
          compact
          variant="text"
          label={isUninvited ? 'Send invite' : 'Invite again'}
          endpoint={sendInvite}
          input={{ id: userId }}
          successMessage="Invite on its way"
        />
      )}
    </Row>
  );
}
