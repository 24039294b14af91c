// Past lines are read from the documents themselves and kept in memory. A table of them would have to
// be written with every keystroke, and mended after every delete, restore and upgrade.
import { and, desc, eq, gt, ne, sql } from 'drizzle-orm';

import { isForClient } from '@/domain/documents/kinds';
import {
  forEachText,
  type KnownPrice,
  type PriceSource,
  textKey,
  wordingOf,
  workKey,
} from '@/domain/known-prices/known-price';
import { createPace, forEachInSteps, type Pace } from '@/pacing/pace';

import { isAmong, readRows } from '../db/bulk';
import type { Database, Store } from '../db/store';
import { isKindThat } from '../documents/read';
import { documents, lines } from '../schema';

/** Each read is short, so that a keystroke's save never waits long behind one. */
const DOCUMENTS_PER_READ = 50;
const LINES_PER_READ = 500;

/** The document being priced. Its own lines are not past, and nor is a price in another currency. */
export interface PricingFor {
  id?: string;
  currency: string;
}

type LinesByDocument = Map<string, KnownPrice[]>;

/** The priced work of the user's estimates and extra work. A document is read again once it changes. */
class PastLines {
  private readonly readings = new Map<string, Promise<LinesByDocument>>();
  private lastAnswer: (PricingFor & { latest?: KnownPrice[] }) | undefined;

  constructor(private readonly store: Store) {
    store.onCommit((_, changes) => {
      const ids = changes.keysOf('documents');
      if (!ids) this.readings.clear();
      ids?.forEach((id) => this.readings.delete(id as string));
      if (!ids || ids.some((id) => id !== this.lastAnswer?.id)) this.lastAnswer = undefined;
    });
  }

  /** Every line, from the latest document back. `onSome` gets each document's as they are read. */
  async all(pricing: PricingFor, pace: Pace, onSome?: (some: KnownPrice[]) => Promise<void>) {
    const sources = await this.store.read(listSources, pricing);
    const found: KnownPrice[] = [];
    for (const [at, { id }] of sources.entries()) {
      const reading =
        this.readings.get(id) ?? this.read(sources.slice(at, at + DOCUMENTS_PER_READ));
      const some = (await reading).get(id) ?? [];
      for (const line of some) found.push(line);
      await onSome?.(some);
      await pace(at / sources.length);
    }
    return found;
  }

  /**
   * The last line of each wording, the latest first. Years of work take a moment to read the first
   * time, so `onEarly` is given those of the last few documents meanwhile.
   */
  async latest(pricing: PricingFor, onEarly: (latest: KnownPrice[]) => void) {
    const { id, currency, latest } = this.lastAnswer ?? {};
    if (latest && id === pricing.id && currency === pricing.currency) return latest;
    const answer: typeof this.lastAnswer = (this.lastAnswer = { ...pricing });
    const byWork = new Map<string, KnownPrice>();
    const pace = createPace();
    let documentCount = 0;
    await this.all(pricing, pace, async (some) => {
      await forEachInSteps(some, pace, (line) => {
        const key = workKey(line);
        if (!byWork.has(key)) byWork.set(key, line);
      });
      if (++documentCount === DOCUMENTS_PER_READ) onEarly([...byWork.values()]);
    });
    return (answer.latest = [...byWork.values()]);
  }

  private read(wanted: readonly PriceSource[]): Promise<LinesByDocument> {
    const unread = wanted.filter(({ id }) => !this.readings.has(id));
    const reading = readLines(this.store, unread);
    for (const { id } of unread) this.readings.set(id, reading);
    reading.catch(() => unread.forEach(({ id }) => this.readings.delete(id)));
    return reading;
  }
}

const ofStore = new WeakMap<Store, PastLines>();

export function pastLinesIn(store: Store): PastLines {
  const past = ofStore.get(store) ?? new PastLines(store);
  ofStore.set(store, past);
  return past;
}

async function listSources(db: Database, pricing: PricingFor): Promise<PriceSource[]> {
  const { id, number, title, date, currency, createdAt } = documents;
  const rows = await readRows(
    db,
    db
      .select({ id, number, title, date })
      .from(documents)
      .where(and(isKindThat(isForClient), eq(currency, pricing.currency), ne(id, pricing.id ?? '')))
      .orderBy(desc(date), desc(createdAt), sql`rowid DESC`),
  );
  return rows.map((row) => ({
    kind: 'line',
    id: row.id,
    name: row.number ?? row.title,
    date: row.date,
  }));
}

async function readLines(store: Store, wanted: readonly PriceSource[]): Promise<LinesByDocument> {
  const sources = new Map(wanted.map((source) => [source.id, source]));
  const found: LinesByDocument = new Map(wanted.map(({ id }) => [id, []]));
  const pace = createPace();
  for (let offset = 0; ; offset += LINES_PER_READ) {
    const rows = await store.read(pageOfLines, [...sources.keys()], offset);
    await forEachText(rows, pace, (row) => {
      const { id, documentId, price } = row;
      const [source, wording] = [sources.get(documentId), wordingOf(row)];
      const text = textKey(wording);
      if (!source || !price || !text) return;
      found.get(documentId)?.push({ ...wording, id, category: '', price, source, text });
    });
    if (rows.length < LINES_PER_READ) return found;
  }
}

function pageOfLines(db: Database, documentIds: string[], offset: number) {
  const { id, documentId, code, description, note, bill, unit, unitPrice: price } = lines;
  return readRows(
    db,
    db
      .select({ id, documentId, code, description, note, bill, unit, price })
      .from(lines)
      .where(and(isAmong(documentId, documentIds), eq(lines.kind, 'work'), gt(price, 0)))
      .orderBy(documentId, desc(lines.position))
      .limit(LINES_PER_READ)
      .offset(offset),
  );
}
