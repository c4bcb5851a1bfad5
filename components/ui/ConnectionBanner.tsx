import { notifyManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { getInboxStatus } from '@chalkline/domain/messages/messages';
import { gutter, tint } from '@/constants/theme';
import { themedStyles, useColors } from '@/contexts/appearance';
import { useOnline } from '@/hooks/useOnline';
import { isRefusal } from '@/services/api/http';
import { queryClient, reloadReads } from '@/services/api/queries';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const subscribeToQueries = (listener: () => void) =>
  queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener));

/** Whether a query on screen still shows data that its last refetch failed to replace. */
const hasStaleData = () =>
  queryClient
    .getQueryCache()
    .findAll({ type: 'active' })
    .some(({ state }) => state.error && state.data !== undefined && !isRefusal(state.error));

/** Whether the screen has queries and none of them has data. The tab bar's query is not the screen's. */
function hasOnlyEmptyQueries() {
  const queries = queryClient
    .getQueryCache()
    .findAll({ type: 'active', predicate: ({ queryKey }) => queryKey[0] !== getInboxStatus.path });
  return queries.length > 0 && queries.every(({ state }) => state.data === undefined);
}

const getOfflineMessage = () => (hasOnlyEmptyQueries() ? 'Offline' : 'Offline – showing saved data');

const getOnlineMessage = () => (hasStaleData() ? 'Could not refresh – showing saved data' : null);

export function ConnectionBanner() {
  const styles = useStyles();
  const colors = useColors();
  const online = useOnline();
  const message = useSyncExternalStore(subscribeToQueries, online ? getOnlineMessage : getOfflineMessage);
  if (!message) return null;
  return (
    <Row role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline" size={16} color={colors.ink.warning} />
      <Text weight="semibold" tone="warning" style={styles.message}>
        {message}
      </Text>
      {online && <Button compact variant="text" label="Retry" onPress={reloadReads} />}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: { justifyContent: 'center', paddingHorizontal: gutter, backgroundColor: tint(colors.fill.warning) },
  message: { flexShrink: 1, paddingVertical: 8 },
}));
