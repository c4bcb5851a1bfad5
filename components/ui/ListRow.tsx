import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { gutter } from '@/constants/theme';
import type { Topic } from '@/constants/topics';
import { useLargeText } from '@/contexts/appearance';
import { Badge, RowBadge, type BadgeProps } from './Badge';
import { Avatar, Icon, IconCircle } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string | null;
  topic?: Topic;
  /** Shows this name's initials instead of a topic icon. */
  avatarName?: string;
  value?: string;
  badge?: BadgeProps | false;
  /** Controls at the end of the row, outside its pressable area. */
  trailing?: ReactNode;
  onPress?(): void;
}

const maxTitleLengthBesideBadge = 40;

export function ListRow({
  title,
  subtitle,
  topic,
  avatarName,
  value,
  badge,
  trailing,
  onPress,
}: ListRowProps) {
  const stacked = useLargeText() || (!!badge && !value && title.length > maxTitleLengthBesideBadge);
  const summary =
    value || (badge && stacked) ? (
      <Stack gap={4} align={stacked ? undefined : 'flex-end'} style={!stacked && styles.valueSummary}>
        {value ? <Text weight="bold">{value}</Text> : null}
        {badge && <Badge {...badge} />}
      </Stack>
    ) : (
      badge && <RowBadge {...badge} style={styles.badgeSummary} />
    );
  const content = (
    <>
      {avatarName ? <Avatar name={avatarName} /> : topic && <IconCircle {...topic} size={40} />}
      <Stack grow gap={2}>
        <Text weight="semibold" align="left">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" muted align="left" numberOfLines={4}>
            {subtitle}
          </Text>
        ) : null}
        {stacked && summary}
      </Stack>
      {!stacked && summary}
      {onPress && !trailing && !badge && <Icon name="chevron-forward" size={16} />}
    </>
  );
  const label = [title, subtitle, value, badge && badge.label].filter(Boolean).join(', ');
  const bodyStyle = [styles.content, !!trailing && styles.besideTrailing];
  const body = onPress ? (
    <Touchable label={label} onPress={onPress} style={bodyStyle}>
      {content}
    </Touchable>
  ) : (
    <View style={bodyStyle}>{content}</View>
  );
  if (!trailing) return body;
  return (
    <Row gap={0}>
      {body}
      <Row gap={4} style={styles.trailing}>
        {trailing}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: gutter,
    paddingVertical: 12,
  },
  besideTrailing: { flex: 1 },
  badgeSummary: { flexShrink: 0, maxWidth: '45%' },
  // Wider, because an amount must not wrap.
  valueSummary: { maxWidth: '60%' },
  trailing: { paddingRight: 12 },
});
