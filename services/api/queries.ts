import { QueryClient } from '@tanstack/react-query';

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

/** Reloads what is on screen now, and everything else when it is next shown. */
export const reloadReads = () => queryClient.invalidateQueries();
