import { copyChannelNames, getDelivery, retryCopies } from '@chalkline/domain/messages/messages';
import { dotted } from '@chalkline/domain/words';
import { useRead } from '@/hooks/useRead';
import { ActionButton } from '../form/ActionButton';
import { DetailRow } from '../ui/Details';
import { Loaded } from '../ui/States';
import { pollIntervalMs } from './useUnreadCount';

export function DeliverySummary({ messageId: id }: { messageId: string }) {
  const read = useRead(getDelivery, { id }, { everyMs: pollIntervalMs });
  return (
    <Loaded read={read}>
      {({ readCount, recipientCount, copies }) => (
        <>
          <DetailRow label="Read by" value={`${readCount} of ${recipientCount}`} />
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
              input={{ id }}
              successMessage="Sending the copies again"
            />
          )}
        </>
      )}
    </Loaded>
  );
}
