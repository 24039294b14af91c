import type { Database, Read, Store } from '@/store/db/store';

import { keepUnchanged } from './keep-unchanged';

interface Kept {
  /** The read and its arguments. */
  question: unknown;
  result: unknown;
  statements: readonly string[];
}

/**
 * Keeps results until a commit changes one of their tables. It is for small reads that are asked
 * for again and again, and that depend on nothing but the database.
 */
class KeptReads {
  private kept: Kept[] = [];

  constructor(private readonly store: Store) {
    store.onCommit((_, changes) => {
      this.kept = this.kept.filter(({ statements }) => !changes.affect(statements));
    });
  }

  find<Args extends unknown[], Result>(read: Read<Args, Result>, args: Args) {
    const isAsked = ({ question }: Kept) => keepUnchanged(question, [read, args]) === question;
    return this.kept.find(isAsked) as (Kept & { result: Result }) | undefined;
  }

  read<Args extends unknown[], Result>(read: Read<Args, Result>, ...args: Args): Promise<Result> {
    const trace: string[] = [];
    return this.store.readTraced((db) => this.answer(db, trace, read, args), trace);
  }

  /** Runs in the store's queue, so no commit can come between a result and its keeping. */
  async answer<Args extends unknown[], Result>(
    db: Database,
    trace: string[],
    read: Read<Args, Result>,
    args: Args,
  ): Promise<Result> {
    const known = this.find(read, args);
    if (known) {
      trace.push(...known.statements);
      return known.result;
    }
    const result = await read(db, ...args);
    this.kept.push({ question: [read, args], result, statements: trace });
    return result;
  }
}

const byStore = new WeakMap<Store, KeptReads>();

export function keptReadsOf(store: Store): KeptReads {
  const reads = byStore.get(store) ?? new KeptReads(store);
  byStore.set(store, reads);
  return reads;
}
