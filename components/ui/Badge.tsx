import { StyleSheet } from 'react-native';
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

export function Badge({ label, tone, icon }: BadgeProps) {
  const colors = useColors();
  // The outer row keeps the badge at its content width inside a column.
  return (
    <Row>
      <Row gap={4} style={[styles.badge, getBackgroundStyle(tint(colors.fill[tone]))]}>
        <Icon name={icon} size={14} color={colors.ink[tone]} />
        <Text variant="caption" weight="semibold" tone={tone} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingHorizontal: 8, paddingVertical: 4, borderRadius: radius.badge },
  label: { flexShrink: 1 },
});
