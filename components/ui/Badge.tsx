import { StyleSheet, type ViewProps } from 'react-native';
import { radius, tint, type Tone } from '@/constants/theme';
import { useColors } from '@/contexts/appearance';
import { getBackgroundStyle } from '@/utils/memoizeStyle';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon: IconName;
}

/** A Badge whose parent is a row. */
export function RowBadge({ label, tone, icon, style }: BadgeProps & Pick<ViewProps, 'style'>) {
  const colors = useColors();
  return (
    <Row gap={4} style={[styles.badge, getBackgroundStyle(tint(colors.fill[tone])), style]}>
      <Icon name={icon} size={14} color={colors.ink[tone]} />
      <Text variant="caption" weight="semibold" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

export function Badge(props: BadgeProps) {
  // The row keeps the badge at its content width inside a column.
  return (
    <Row>
      <RowBadge {...props} />
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingHorizontal: 8, paddingVertical: 4, borderRadius: radius.badge },
  label: { flexShrink: 1 },
});
