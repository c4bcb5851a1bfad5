import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { radius, tint, type Tone } from '@/constants/theme';
import { useColors } from '@/contexts/appearance';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface BannerProps {
  tone: Tone;
  message: string;
  detail?: string;
  icon?: IconName;
  action?: ReactNode;
}

const iconsByTone: Partial<Record<Tone, IconName>> = {
  danger: 'alert-circle',
  warning: 'warning',
  success: 'checkmark-circle',
};

export function Banner({ tone, message, detail, icon, action }: BannerProps) {
  const colors = useColors();
  // VoiceOver has no live regions.
  useEffect(() => {
    if (Platform.OS === 'ios' && tone === 'danger')
      AccessibilityInfo.announceForAccessibility([message, detail].join('. '));
  }, [tone, message, detail]);
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      gap={10}
      style={[styles.banner, { backgroundColor: tint(colors.fill[tone]) }]}
    >
      <Icon name={icon ?? iconsByTone[tone] ?? 'information-circle'} color={colors.ink[tone]} />
      <Stack grow gap={2}>
        <Text weight="semibold" tone={tone}>
          {message}
        </Text>
        {detail ? <Text tone={tone}>{detail}</Text> : null}
      </Stack>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: 12, borderRadius: radius.control },
});
