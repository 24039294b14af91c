import { NavigationContext } from '@react-navigation/native';
import {
  keepPreviousData,
  notifyManager,
  QueryClient,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { createContext, use, useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';

import type { Settings } from '@/domain/directory/settings';
import type { Page } from '@/store/db/search';
import type { Read, Store } from '@/store/db/store';
import { useProvided } from '@/ui/theme/use-provided';

export const StoreContext = createContext<Store | null>(null);
export const SettingsContext = createContext<Settings | null>(null);

export function useStore(): Store {
  return useProvided(StoreContext);
}

export function useSettings(): Settings {
  return useProvided(SettingsContext);
}

export function createQueryClient(store: Store): QueryClient {
  // By default each result waits for a timer before it is drawn.
  notifyManager.setScheduler(queueMicrotask);
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        // Nothing outlives its screen, so a form can never open on stale values.
        gcTime: 0,
        // A screen keeps showing a record that has just been deleted while it closes.
        throwOnError: (_error, query) => query.state.data === undefined,
      },
    },
  });
  store.onCommit(() => void client.invalidateQueries({ queryKey: ['read'] }));
  return client;
}

/** A store read's result, undefined at first, and read again after each commit. */
export function useRead<Args extends unknown[], Result>(read: Read<Args, Result>, ...args: Args) {
  const store = useStore();
  return useQuery({
    queryKey: ['read', idOf(read), args],
    queryFn: () => store.read(read, ...args),
    enabled: useWhileInFront(),
    placeholderData: keepPreviousData,
  }).data;
}

const PAGE_SIZE = 30;

/** A long list, read a page at a time. Give `loadMore` to the list's `onEndReached`. */
export function usePagedRead<Filter, Row>(read: Read<[Filter, Page], Row[]>, filter: Filter) {
  const store = useStore();
  const { data, fetchNextPage } = useInfiniteQuery({
    queryKey: ['read', idOf(read), 'pages', filter],
    queryFn: ({ pageParam }) => store.read(read, filter, { offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (last, pages) => (last.length < PAGE_SIZE ? null : pages.length * PAGE_SIZE),
    enabled: useWhileInFront(),
    placeholderData: keepPreviousData,
  });
  const rows = useMemo(() => data?.pages.flat(), [data]);
  return { rows, loadMore: () => void fetchNextPage({ cancelRefetch: false }) };
}

/**
 * Screens further down the stack wait, or each keystroke in an editor would re-read them all. A read
 * asks when it needs to know, so that leaving a screen does not redraw it.
 */
function useWhileInFront(): () => boolean {
  const screen = use(NavigationContext);
  const client = useQueryClient();
  useEffect(() => screen?.addListener('focus', () => catchUp(client)), [screen, client]);
  return () => screen?.isFocused() ?? true;
}

/** Makes the reads that the screen in front has missed. */
function catchUp(client: QueryClient) {
  void client.refetchQueries(
    { queryKey: ['read'], type: 'active', predicate: (query) => query.isStaleByTime(Infinity) },
    { cancelRefetch: false },
  );
}

export function useIsInFront(): boolean {
  const screen = use(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [screen?.addListener('focus', onChange), screen?.addListener('blur', onChange)];
      return () => stops.forEach((stop) => stop?.());
    },
    [screen],
  );
  return useSyncExternalStore(subscribe, () => screen?.isFocused() ?? true);
}

/** Names do not survive minifying, so a read is known by its identity. */
const readIds = new Map<unknown, number>();

function idOf(read: unknown): number {
  const id = readIds.get(read) ?? readIds.size;
  readIds.set(read, id);
  return id;
}
