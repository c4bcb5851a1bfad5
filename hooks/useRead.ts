import {
  hashKey,
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import { use, useEffect } from 'react';
import type { Endpoint, Input, Page, Reply } from '@chalkline/domain/endpoint';
import { ScreenContext } from '@/contexts/screen';
import { request } from '@/services/api/client';
import { isRefusal } from '@/services/api/http';
import { queryClient } from '@/services/api/queries';

export interface Read<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): Promise<unknown>;
}

export interface PagedRead<Item> extends Read<Item[]> {
  loadMore?(): void;
  loadingMore?: boolean;
  /** Requests every page. Undefined when `data` is already complete. */
  loadAll?(): Promise<Item[]>;
}

export type ItemOf<E extends Endpoint> = Reply<E> extends Page<infer Item> ? Item : never;

interface Options {
  /** Keeps the last result on screen while a new search loads. */
  keepPrevious?: boolean;
  /** Asks again this often, while the screen is showing. */
  everyMs?: number;
  /** Loads once and shares nothing, as the record behind a form must. */
  snapshot?: boolean;
}

/** `false` for the input holds the read back. */
type Asked<E extends Endpoint> = Input<E> | false;

const maxPageSize = 200;
/** Later pages have `maxPageSize`, so that a long list takes few requests to scroll and to reload. */
const smallPageCount = 2;

function useQueryOptions(endpoint: Endpoint, shape: string, input: object | false, options: Options) {
  const { keepPrevious, everyMs, snapshot } = options;
  const saved = endpoint.saved && !snapshot;
  return {
    queryKey: [endpoint.path, snapshot ? 'snapshot' : shape, input],
    enabled: input !== false,
    subscribed: use(ScreenContext).focused || snapshot === true,
    meta: { saved },
    refetchInterval: everyMs,
    ...(keepPrevious && { placeholderData: keepPreviousData }),
    ...(saved && { gcTime: Infinity }),
    ...(snapshot && { gcTime: 0, staleTime: 'static' as const }),
  };
}

/** A screen with cached data paints it before the request is built. Without any, the request starts at once. */
async function yieldIfCached({ queryKey }: { queryKey: QueryKey }) {
  if (queryClient.getQueryData(queryKey) !== undefined) await new Promise((resolve) => setTimeout(resolve));
}

/** What the server now refuses is no longer shown from memory. */
const getVisibleData = <Data>(data: Data, error: Error | null) => (isRefusal(error) ? undefined : data);

export function useRead<E extends Endpoint>(
  endpoint: E,
  input: Asked<E>,
  options: Options = {},
): Read<Reply<E>> {
  const { data, error, refetch } = useQuery<unknown>({
    ...useQueryOptions(endpoint, 'one', input, options),
    queryFn: (context) => yieldIfCached(context).then(() => request(endpoint, input as Input<E>)),
  });
  return { data: getVisibleData(data as Reply<E> | undefined, error), error, refetch };
}

const requestPage = <E extends Endpoint>(endpoint: E, input: object) =>
  request<Endpoint>(endpoint, input) as Promise<Page<ItemOf<E>>>;

/** A list opens again at its top, and every cached page would be reloaded then. */
function dropLaterPages(queryHash: string) {
  const query = queryClient.getQueryCache().get<InfiniteData<unknown>>(queryHash);
  const data = query?.state.data;
  if (!query || !data || data.pages.length === 1 || query.isActive()) return;
  queryClient.setQueryData(query.queryKey, {
    pages: data.pages.slice(0, 1),
    pageParams: data.pageParams.slice(0, 1),
  });
}

/** A list that loads a page at a time, for `List`. `first` is the whole first reply. */
export function usePaged<E extends Endpoint>(endpoint: E, input: Asked<E>, options: Options = {}) {
  const queryOptions = useQueryOptions(endpoint, 'paged', input, options);
  const { data, error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } = useInfiniteQuery({
    ...queryOptions,
    initialPageParam: {},
    queryFn: (context) =>
      yieldIfCached(context).then(() => requestPage(endpoint, { ...input, ...context.pageParam })),
    getNextPageParam: ({ next }: Page<ItemOf<E>>, pages) =>
      next ? { after: next, ...(pages.length >= smallPageCount && { limit: maxPageSize }) } : null,
  });
  const pages = getVisibleData(data?.pages, error);
  const items = pages?.flatMap((page) => page.items);

  const queryHash = hashKey(queryOptions.queryKey);
  // Every page of a saved list stays readable offline.
  const { saved } = endpoint;
  useEffect(() => (saved ? undefined : () => dropLaterPages(queryHash)), [saved, queryHash]);

  async function loadNextPage() {
    const result = await fetchNextPage({ cancelRefetch: false });
    // During a reload, the first call only waits for that reload.
    if (result.isSuccess && result.hasNextPage && result.data.pages.length === pages?.length)
      await fetchNextPage({ cancelRefetch: false });
  }

  return {
    data: items,
    error,
    refetch,
    first: data?.pages[0] as Reply<E> | undefined,
    hasMore: hasNextPage,
    loadAll: hasNextPage && input ? () => requestAll(endpoint, input) : undefined,
    loadingMore: isFetchingNextPage,
    loadMore: () => void (hasNextPage && loadNextPage()),
  };
}

/** Every page of a list. */
export async function requestAll<E extends Endpoint>(endpoint: E, input: Input<E>): Promise<ItemOf<E>[]> {
  const items: ItemOf<E>[] = [];
  let after: string | null = null;
  do {
    const page: Page<ItemOf<E>> = await requestPage(endpoint, { ...input, limit: maxPageSize, after });
    items.push(...page.items);
    after = page.next;
  } while (after);
  return items;
}

/** A list that is needed whole, such as the choices of a picker. */
export function useAll<E extends Endpoint>(
  endpoint: E,
  input: Asked<E>,
  options: Options = {},
): Read<ItemOf<E>[]> {
  const { data, error, refetch } = useQuery<ItemOf<E>[]>({
    ...useQueryOptions(endpoint, 'all', input, options),
    queryFn: (context) => yieldIfCached(context).then(() => requestAll(endpoint, input as Input<E>)),
  });
  return { data: getVisibleData(data, error), error, refetch };
}
