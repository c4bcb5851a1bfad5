import { formatLocalTime } from '@chalkline/domain/dates';
import type { Message } from '@chalkline/domain/messages/messages';
import { dotted } from '@chalkline/domain/words';
import { radius } from '@/constants/theme';
import { themedStyles, useColors } from '@/contexts/appearance';
import { useProfile } from '@/hooks/useProfile';
import { Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import { getDisplayBody } from './presentation';

export function ReplyBubble({ message }: { message: Message }) {
  const styles = useStyles();
  const colors = useColors();
  const isOwn = message.senderId === useProfile().user.id;
  const color = isOwn ? colors.onSolid : undefined;
  return (
    <Stack gap={4} style={[styles.bubble, isOwn ? styles.own : styles.incoming]}>
      <Text selectable variant="large" color={color}>
        {getDisplayBody(message)}
      </Text>
      <Text variant="caption" muted color={color}>
        {dotted(isOwn ? 'You' : message.senderName, formatLocalTime(message.localSentAt))}
      </Text>
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  bubble: { maxWidth: '88%', padding: 12, borderRadius: radius.card },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: 4, backgroundColor: colors.solid },
  incoming: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: 4,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
