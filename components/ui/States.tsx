import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Topic } from '@/constants/topics';
import { useColors } from '@/contexts/appearance';
import { useOnline } from '@/hooks/useOnline';
import type { Read } from '@/hooks/useRead';
import { Banner } from './Banner';
import { Button, type ButtonProps } from './Button';
import { IconCircle } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

export function LoadingState({ caption = 'Loading…' }: { caption?: string }) {
  const colors = useColors();
  return (
    <Stack align="center" style={styles.container}>
      <ActivityIndicator aria-label={caption} size="large" color={colors.fill.primary} />
      <Text muted>{caption}</Text>
    </Stack>
  );
}

export function ErrorState({ error, onRetry }: { error: Error; onRetry(): unknown }) {
  const online = useOnline();
  if (!online) {
    return (
      <Banner
        tone="neutral"
        icon="cloud-offline"
        message="Not available offline"
        detail="Connect to see it."
        action={<Button compact variant="secondary" label="Retry" onPress={onRetry} />}
      />
    );
  }
  return (
    <Banner
      tone="danger"
      message="Could not load"
      detail={error.message}
      action={<Button compact variant="danger" label="Retry" onPress={onRetry} />}
    />
  );
}

export type Action = Pick<ButtonProps, 'label' | 'onPress' | 'icon'>;

export interface EmptyStateProps {
  topic: Topic;
  message: string;
  action?: Action | false;
}

export function EmptyState({ topic, message, action }: EmptyStateProps) {
  return (
    <Stack align="center" gap={16} style={styles.container}>
      <IconCircle {...topic} size={80} />
      <Text variant="large" muted align="center">
        {message}
      </Text>
      {action && <Button compact icon="add" {...action} />}
    </Stack>
  );
}

/** Renders `children` with the data of `read`, or its loading or error state. */
export function Loaded<Data>({ read, children }: { read: Read<Data>; children(data: Data): ReactNode }) {
  if (read.data !== undefined) return children(read.data);
  return read.error ? <ErrorState error={read.error} onRetry={() => read.refetch()} /> : <LoadingState />;
}

const styles = StyleSheet.create({
  container: { paddingVertical: 32, paddingHorizontal: 16 },
});
