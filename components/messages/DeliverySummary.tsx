import {
  copyChannelNames,
  getDelivery,
  retryCopies,
  type Delivery,
} from '@chalkline/domain/messages/messages';
import { dotted } from '@chalkline/domain/words';
import { useRead } from '@/hooks/useRead';
import { ProgressBar } from '../charts/ProgressBar';
import { ActionButton } from '../form/ActionButton';
import { DetailRow } from '../ui/Details';
import { pollIntervalMs } from './useUnreadCount';

export const useDelivery = (messageId: string) =>
  useRead(getDelivery, { id: messageId }, { everyMs: pollIntervalMs });

export function DeliverySummary({ messageId, delivery }: { messageId: string; delivery: Delivery }) {
  const { readCount, recipientCount, copies } = delivery;
  return (
    <>
      <DetailRow label="Read by" value={`${readCount} of ${recipientCount}`} />
      <ProgressBar
        label="Share who have read it"
        tone="success"
        percent={(100 * readCount) / recipientCount}
      />
      {copies.map(({ channel, sent, waiting, failed }) => (
        <DetailRow
          key={channel}
          label={`${copyChannelNames[channel]} copies`}
          value={dotted(
            `${sent} sent`,
            waiting > 0 && `${waiting} waiting`,
            failed > 0 && `${failed} failed`,
          )}
          tone={failed > 0 ? 'danger' : undefined}
        />
      ))}
      {copies.some(({ failed }) => failed > 0) && (
        <ActionButton
          variant="secondary"
          icon="refresh"
          label="Retry failed copies"
          endpoint={retryCopies}
          input={{ id: messageId }}
          successMessage="Sending the copies again"
        />
      )}
    </>
  );
}
