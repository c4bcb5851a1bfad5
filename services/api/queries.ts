import { QueryClient, type Query, type QueryKey } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Tried even when the device says it is offline, so that a screen shows a reason and not a spinner.
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: false,
      gcTime: 30 * 60_000,
    },
  },
});

/** False for a picture, whose key is no API path, and for a form's snapshot. */
const isLiveRead = (query: Query) => String(query.queryKey[0]).startsWith('/') && !query.isStatic();

/** Reloads the matching reads that are on screen now, and the others when they are next shown. */
export async function reloadQueries(queryKey?: QueryKey): Promise<void> {
  // A reply that is on its way may be older than the change, and invalidating alone would often keep it.
  await queryClient.cancelQueries({ queryKey, predicate: isLiveRead });
  await queryClient.invalidateQueries({ queryKey });
}

export const reloadReads = () => reloadQueries();
