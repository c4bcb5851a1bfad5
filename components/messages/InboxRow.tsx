import { addDays, formatDate, formatShortDate, formatTime } from '@chalkline/domain/dates';
import type { InboxItem } from '@chalkline/domain/messages/messages';
import { radius } from '@/constants/theme';
import { themedStyles } from '@/contexts/appearance';
import { useNav } from '@/hooks/useNav';
import { useProfile } from '@/hooks/useProfile';
import { Avatar, IconCircle } from '../ui/Icon';
import { Row, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { getDisplayBody, topicsByKind } from './presentation';
import { UnreadBadge } from './UnreadBadge';

const previewLength = 200;

function formatRecency(localSentAt: string, today: string): string {
  if (localSentAt.startsWith(today)) return formatTime(localSentAt.slice(11));
  if (localSentAt.startsWith(addDays(today, -1))) return 'Yesterday';
  return localSentAt > addDays(today, -180) ? formatShortDate(localSentAt) : formatDate(localSentAt);
}

export function InboxRow({ item, today }: { item: InboxItem; today: string }) {
  const styles = useStyles();
  const nav = useNav();
  const { id, kind, threadSubject, unreadCount } = item;
  const isOwn = item.senderId === useProfile().user.id;
  const name = isOwn ? item.audienceLabel : item.senderName;
  const title = isOwn && kind === 'announcement' ? `To ${name}` : name;
  const preview = `${isOwn ? 'You: ' : ''}${getDisplayBody(item).slice(0, previewLength).replace(/\s+/g, ' ')}`;
  const recency = formatRecency(item.localSentAt, today);
  const isUnread = unreadCount > 0;
  return (
    <Touchable
      label={[isUnread && 'Unread', title, threadSubject, preview, recency].filter(Boolean).join(', ')}
      onPress={() => nav.go('Message', { id })}
      style={[styles.row, isUnread && styles.unreadRow]}
    >
      {kind === 'direct' ? <Avatar name={name} /> : <IconCircle {...topicsByKind[kind]} size={40} />}
      <Stack grow gap={2}>
        <Row>
          <Text weight={isUnread ? 'bold' : 'semibold'} numberOfLines={1} style={styles.fill}>
            {title}
          </Text>
          <Text variant="caption" muted>
            {recency}
          </Text>
        </Row>
        {threadSubject ? (
          <Text weight={isUnread ? 'semibold' : 'regular'} numberOfLines={1}>
            {threadSubject}
          </Text>
        ) : null}
        <Row>
          <Text muted numberOfLines={2} style={styles.fill}>
            {preview}
          </Text>
          <UnreadBadge count={unreadCount} />
        </Row>
      </Stack>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    gap: 12,
    padding: 12,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  unreadRow: { borderColor: colors.fill.primary },
  fill: { flex: 1 },
}));
