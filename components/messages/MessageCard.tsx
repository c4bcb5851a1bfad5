import { View } from 'react-native';
import { formatLocalTime } from '@chalkline/domain/dates';
import { withdrawMessage, type Message } from '@chalkline/domain/messages/messages';
import { themedStyles } from '@/contexts/appearance';
import { openScreen, useNav } from '@/hooks/useNav';
import { useProfile } from '@/hooks/useProfile';
import { resolveScreenPath } from '@/navigators/linking';
import { ActionButton } from '../form/ActionButton';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconCircle } from '../ui/Icon';
import { Row, Stack } from '../ui/Layout';
import { Loaded } from '../ui/States';
import { Text } from '../ui/Text';
import { DeliverySummary, useDelivery } from './DeliverySummary';
import { getDisplayBody, topicsByKind } from './presentation';

function SenderControls({ message: { id, withdrawn } }: { message: Message }) {
  const styles = useStyles();
  const nav = useNav();
  const deliveryRead = useDelivery(id);
  return (
    <>
      <View style={styles.divider} />
      <Loaded read={deliveryRead}>
        {(delivery) => <DeliverySummary messageId={id} delivery={delivery} />}
      </Loaded>
      <Row wrap>
        <Button
          compact
          variant="secondary"
          icon="people-outline"
          label="Recipients"
          onPress={() => nav.go('MessageRecipients', { id })}
        />
        {!withdrawn && (
          <ActionButton
            compact
            variant="danger"
            icon="arrow-undo-outline"
            label="Withdraw"
            endpoint={withdrawMessage}
            input={{ id }}
            confirmation={{
              title: 'Withdraw this message?',
              message:
                'Its text is hidden from everyone. SMS and e-mail copies already sent cannot be recalled.',
              action: 'Withdraw',
              destructive: true,
            }}
            successMessage="Message withdrawn"
          />
        )}
      </Row>
    </>
  );
}

/** The first message of a thread. */
export function MessageCard({ message }: { message: Message }) {
  const styles = useStyles();
  const { user } = useProfile();
  const { kind, subject, link, withdrawn } = message;
  const isOwn = message.senderId === user.id;
  const linkTarget = link === null ? undefined : resolveScreenPath(user, link);
  return (
    <Card>
      <Row gap={12}>
        <IconCircle {...topicsByKind[kind]} size={40} />
        <Stack grow gap={2}>
          <Text weight="semibold">{isOwn ? 'You' : message.senderName}</Text>
          {kind !== 'notice' && (
            <Text variant="caption" muted>
              To {message.audienceLabel}
            </Text>
          )}
        </Stack>
      </Row>
      {subject ? <Text variant="title">{subject}</Text> : null}
      <Text selectable variant="large" muted={withdrawn}>
        {getDisplayBody(message)}
      </Text>
      <Row wrap style={styles.footer}>
        <Text variant="caption" muted>
          {formatLocalTime(message.localSentAt)}
        </Text>
        {!isOwn && message.read && <Badge label="Read" tone="success" icon="checkmark-done" />}
      </Row>
      {linkTarget && (
        <Button
          label={`Open ${linkTarget.title.toLowerCase()}`}
          onPress={() => openScreen(linkTarget.name, linkTarget.params)}
        />
      )}
      {isOwn && <SenderControls message={message} />}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  divider: { height: 1, backgroundColor: colors.border },
  footer: { justifyContent: 'space-between' },
}));
