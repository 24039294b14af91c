import type { Database, Store } from '@/store/db/store';

import { keepUnchanged } from './keep-unchanged';

/** `last` is the latest result for the same question, and `trace` the statements that it rests on. */
export type Reading<Result> = (
  db: Database,
  last: Result | undefined,
  trace: string[],
) => Promise<Result>;

type Answer<Result> = { result: Result } | { error: unknown };

interface Question<Result> {
  /** The read and its arguments. */
  key: unknown;
  reading: Reading<Result>;
  last?: { result: Result };
}

interface Screen {
  isFocused(): boolean;
  addListener(event: 'focus', listener: () => void): () => void;
}

/**
 * Keeps one component's read up to date. The tables that it depends on are those that its statements
 * named the last time. Under another screen it waits, and catches up once it is in front again.
 */
export class LiveRead<Result> {
  private asked: Question<Result> | undefined;
  private statements: string[] = [];
  private isStale = false;
  private latestRun: object | undefined;
  private onAnswer: (() => void) | undefined;

  constructor(
    private readonly store: Store,
    private readonly screen: Screen | undefined,
    private answer?: Answer<Result>,
  ) {}

  getAnswer = () => this.answer;

  subscribe = (onAnswer: () => void) => {
    this.onAnswer = onAnswer;
    const stops = [
      this.screen?.addListener('focus', () => this.isStale && this.refresh()),
      this.store.onCommit((_, changes) => changes.affect(this.statements) && this.refresh()),
    ];
    return () => {
      this.onAnswer = undefined;
      stops.forEach((stop) => stop?.());
    };
  };

  /** Does nothing while the key equals the last. */
  ask(key: unknown, reading: Reading<Result>): void {
    if (this.asked && keepUnchanged(this.asked.key, key) === this.asked.key) return;
    this.asked = { key, reading };
    this.refresh();
  }

  /** Reads on from the result, unless a new one is on its way. */
  extend(reading: Reading<Result>): void {
    if (!this.latestRun && !this.isStale) this.run(reading, this.statements);
  }

  private refresh(): void {
    this.isStale = this.screen?.isFocused() === false;
    if (this.asked && !this.isStale) this.run(this.asked.reading, []);
  }

  private run(reading: Reading<Result>, statements: string[]): void {
    const question = this.asked;
    const thisRun = (this.latestRun = {});
    this.statements = statements;
    // A run that a later one has replaced in the queue is skipped, as much of a typed search is.
    const read = async (db: Database) =>
      this.latestRun === thisRun
        ? { result: await reading(db, question?.last?.result, statements) }
        : null;

    showTogether(this.store.readTraced(read, statements), (outcome) => {
      if (this.latestRun === thisRun) this.latestRun = undefined;
      if (!question || question !== this.asked) return;
      if (outcome.status === 'rejected') {
        // A screen keeps showing a record that has just been deleted while it closes.
        if (!question.last) this.answer = { error: outcome.reason };
      } else if (outcome.value) {
        this.answer = question.last = keepUnchanged(this.answer, outcome.value);
      }
      this.onAnswer?.();
    });
  }
}

let batch: Promise<() => void>[] = [];

/** The reads that one render or one commit sets off are shown at once, in one render and one layout. */
function showTogether<Value>(
  read: Promise<Value>,
  show: (outcome: PromiseSettledResult<Value>) => void,
): void {
  batch.push(
    Promise.allSettled([read]).then(
      ([outcome]) =>
        () =>
          show(outcome),
    ),
  );
  if (batch.length > 1) return;
  void Promise.resolve().then(async () => {
    const reads = batch;
    batch = [];
    for (const showOne of await Promise.all(reads)) showOne();
  });
}
