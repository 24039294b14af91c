import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  use,
  useCallback,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
} from 'react';

import type { Settings } from '@/domain/directory/settings';
import type { Page } from '@/store/db/search';
import type { Database, Read, Store } from '@/store/db/store';
import { useProvided } from '@/ui/theme/use-provided';

import { keptReadsOf } from './kept-reads';
import { LiveRead, type Reading } from './live-read';

export const StoreContext = createContext<Store | null>(null);
export const SettingsContext = createContext<Settings | null>(null);

export function useStore(): Store {
  return useProvided(StoreContext);
}

export function useSettings(): Settings {
  return useProvided(SettingsContext);
}

/**
 * A store read's result, read again after each commit to one of its tables. It is undefined at first,
 * and when the arguments change the last result stays until the next is there.
 */
export function useRead<Args extends unknown[], Result>(read: Read<Args, Result>, ...args: Args) {
  return useLiveRead([read, args], (db) => read(db, ...args)).result;
}

/** The same for a result that outlives its screen, so that the next has it in its first render. */
export function useKeptRead<Args extends unknown[], Result>(
  read: Read<Args, Result>,
  ...args: Args
) {
  const reads = keptReadsOf(useStore());
  const kept = reads.find(read, args);
  return useLiveRead<Result>(
    [read, args],
    (db, _, trace) => reads.answer(db, trace, read, args),
    kept && { result: kept.result },
  ).result;
}

const PAGE_SIZE = 30;

interface Pages<Row> {
  rows: Row[];
  hasMore: boolean;
}

/** A long list, read a page at a time. Give `loadMore` to the list's `onEndReached`. */
export function usePagedRead<Filter, Row>(read: Read<[Filter, Page], Row[]>, filter: Filter) {
  async function readAfter(db: Database, earlier: Row[], limit: number): Promise<Pages<Row>> {
    const rows = await read(db, filter, { offset: earlier.length, limit });
    return { rows: [...earlier, ...rows], hasMore: rows.length >= limit };
  }
  const { result, live } = useLiveRead<Pages<Row>>([read, filter], (db, last) =>
    // A list that is read again keeps its length, so that the user keeps their place in it.
    readAfter(db, [], Math.ceil((last?.rows.length || 1) / PAGE_SIZE) * PAGE_SIZE),
  );
  function loadMore() {
    if (result?.hasMore) live.extend((db, last) => readAfter(db, last?.rows ?? [], PAGE_SIZE));
  }
  return { rows: result?.rows, loadMore };
}

function useLiveRead<Result>(
  question: unknown,
  reading: Reading<Result>,
  first?: { result: Result },
) {
  const store = useStore();
  const screen = use(NavigationContext);
  const [live] = useState(() => new LiveRead<Result>(store, screen, first));
  const answer = useSyncExternalStore(live.subscribe, live.getAnswer);
  useLayoutEffect(() => live.ask(question, reading));
  if (answer && 'error' in answer) throw answer.error;
  return { result: answer?.result, live };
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
