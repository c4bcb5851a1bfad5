import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Topic } from '@/constants/topics';
import { useColors } from '@/contexts/appearance';
import { useOnline } from '@/hooks/useOnline';
import type { Read } from '@/hooks/useRead';
import { statusOf } from '@/services/api/http';
import { queryClient } from '@/services/api/queries';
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
  // A retry cannot change a 403 or a 404.
  if (statusOf(error) === 403)
    return (
      <EmptyState
        topic={{ icon: 'lock-closed', tone: 'neutral' }}
        message="Not allowed"
        detail={error.message}
      />
    );
  if (statusOf(error) === 404) {
    return (
      <EmptyState
        topic={{ icon: 'search', tone: 'neutral' }}
        message="Not found"
        detail="It may have been removed, or the link may be for another account."
      />
    );
  }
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
  detail?: string;
  action?: Action | false;
}

export function EmptyState({ topic, message, detail, action }: EmptyStateProps) {
  return (
    <Stack align="center" gap={16} style={styles.container}>
      <IconCircle {...topic} size={80} />
      <Text variant={detail ? 'title' : 'large'} muted={!detail} align="center">
        {message}
      </Text>
      {detail ? (
        <Text muted align="center" style={styles.detail}>
          {detail}
        </Text>
      ) : null}
      {action && <Button compact icon="add" {...action} />}
    </Stack>
  );
}

/** The screen's other reads, such as a filter's choices, usually failed for the same reason as `read`. */
function retryFailedReads(read: Read<unknown>) {
  return Promise.all([
    read.refetch(),
    queryClient.refetchQueries({
      type: 'active',
      fetchStatus: 'idle',
      predicate: ({ state }) => state.status === 'error',
    }),
  ]);
}

/** Renders `children` with the data of `read`, or its loading or error state. */
export function Loaded<Data>({ read, children }: { read: Read<Data>; children(data: Data): ReactNode }) {
  if (read.data !== undefined) return children(read.data);
  if (!read.error) return <LoadingState />;
  return <ErrorState error={read.error} onRetry={() => retryFailedReads(read)} />;
}

const styles = StyleSheet.create({
  container: { paddingVertical: 32, paddingHorizontal: 16 },
  detail: { marginTop: -8 },
});
