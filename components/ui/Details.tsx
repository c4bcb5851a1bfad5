import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/theme';
import type { Topic } from '@/constants/topics';
import { useLargeText } from '@/contexts/appearance';
import { Badge, type BadgeProps } from './Badge';
import { Card } from './Card';
import { Avatar, IconCircle } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string | number | null | undefined;
  tone?: Tone;
  /** For a total. */
  emphasized?: boolean;
}

/** A label and its value. Renders nothing when the value is empty. */
export function DetailRow({ label, value, tone, emphasized }: DetailRowProps) {
  const largeText = useLargeText();
  if (value == null || value === '') return null;
  const variant = emphasized ? 'large' : 'body';
  return (
    <Row wrap={largeText} gap={0} align="flex-start" style={styles.row}>
      <Text
        variant={variant}
        muted={!emphasized}
        weight={emphasized ? 'bold' : 'regular'}
        style={largeText ? styles.wrappingText : styles.label}
      >
        {label}
      </Text>
      <Text
        selectable
        variant={variant}
        weight={emphasized ? 'bold' : 'semibold'}
        tone={tone}
        align="right"
        style={largeText ? styles.wrappingText : styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

interface SummaryCardProps {
  title: string;
  subtitle?: string | null;
  /** Without a topic the card shows the initials of `title`. */
  topic?: Topic;
  badge?: BadgeProps | false;
}

/** The first card of a record's screen. Children are usually DetailRows. */
export function SummaryCard({
  title,
  subtitle,
  topic,
  badge,
  children,
}: PropsWithChildren<SummaryCardProps>) {
  return (
    <Card>
      <Row gap={12}>
        {topic ? <IconCircle {...topic} /> : <Avatar name={title} size={48} />}
        <Stack grow gap={4}>
          <Text variant="title">{title}</Text>
          {subtitle ? <Text muted>{subtitle}</Text> : null}
          {badge && <Badge {...badge} />}
        </Stack>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 16 },
  wrappingText: { flexGrow: 1, maxWidth: '100%' },
  label: { maxWidth: '55%' },
  value: { flex: 1, minWidth: 0 },
});
