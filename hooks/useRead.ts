import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { use } from 'react';
import type { Endpoint, Input, Page, Reply } from '@chalkline/domain/endpoint';
import { ScreenContext } from '@/contexts/screen';
import { request } from '@/services/api/client';
import { isRefusal } from '@/services/api/http';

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

/** What the server now refuses is no longer shown from memory. */
const readOf = <Data>({ error, refetch }: Omit<Read<Data>, 'data'>, data: Data | undefined): Read<Data> => ({
  data: isRefusal(error) ? undefined : data,
  error,
  refetch,
});

export function useRead<E extends Endpoint>(
  endpoint: E,
  input: Asked<E>,
  options: Options = {},
): Read<Reply<E>> {
  const query = useQuery<unknown>({
    ...useQueryOptions(endpoint, 'one', input, options),
    queryFn: () => request(endpoint, input as Input<E>),
  });
  return readOf(query, query.data as Reply<E> | undefined);
}

const requestPage = <E extends Endpoint>(endpoint: E, input: object) =>
  request<Endpoint>(endpoint, input) as Promise<Page<ItemOf<E>>>;

/** A list that loads a page at a time, for `List`. `first` is the whole first reply. */
export function usePaged<E extends Endpoint>(endpoint: E, input: Asked<E>, options: Options = {}) {
  const query = useInfiniteQuery({
    ...useQueryOptions(endpoint, 'paged', input, options),
    initialPageParam: null as string | null,
    queryFn: ({ pageParam }) => requestPage(endpoint, { ...input, after: pageParam }),
    getNextPageParam: (last: Page<ItemOf<E>>) => last.next,
  });
  const { data, hasNextPage, isFetching, isFetchingNextPage, fetchNextPage } = query;
  return {
    ...readOf(
      query,
      data?.pages.flatMap((each) => each.items),
    ),
    first: data?.pages[0] as Reply<E> | undefined,
    hasMore: hasNextPage,
    loadAll: hasNextPage && input ? () => requestAll(endpoint, input) : undefined,
    loadingMore: isFetchingNextPage,
    loadMore: () => void (hasNextPage && !isFetching && fetchNextPage()),
  };
}

/** Every page of a list. */
export async function requestAll<E extends Endpoint>(endpoint: E, input: Input<E>): Promise<ItemOf<E>[]> {
  const items: ItemOf<E>[] = [];
  let after: string | null = null;
  do {
    const page: Page<ItemOf<E>> = await requestPage(endpoint, { ...input, limit: 200, after });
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
  const query = useQuery<ItemOf<E>[]>({
    ...useQueryOptions(endpoint, 'all', input, options),
    queryFn: () => requestAll(endpoint, input as Input<E>),
  });
  return readOf(query, query.data);
}
