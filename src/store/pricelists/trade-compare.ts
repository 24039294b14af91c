// A trade catalogue is compared with its list a page at a time, by the same rules as any re-import.
import { and, eq, gt, lte } from 'drizzle-orm';

import { asInFile } from '@/domain/catalogue/corrections';
import { asImported, type ItemFields, type StoredItem } from '@/domain/catalogue/pricelist';
import { type Change, CHANGES, planReimport, type ReimportPlan } from '@/domain/catalogue/reimport';
import { forEachEntry, type TradeItem, type TradeItems } from '@/domain/catalogue/trade-catalogue';
import { type Pace, stage } from '@/pacing/pace';

import { found } from '../db/errors';
import type { Database } from '../db/store';
import { items, pricelists } from '../schema';
import { storedItems } from './read';

const POSITIONS_PER_PAGE = 250;
const SAMPLES = 50;

export interface TradeOptions {
  keepsEditedPrices?: boolean;
  keepsCorrections?: boolean;
  /** Items that the files do not mention stay in the list. */
  keepsMissing?: boolean;
}

interface Visitor {
  /** A page of the list: what changes in it, and each item that stays with its new entry. */
  stored(
    plan: ReimportPlan,
    kept: { item: StoredItem; entry: TradeItem }[],
    missing: number,
  ): unknown;
  added(entries: TradeItem[], absent: number): unknown;
}

/** Goes through the list's imported items, and then through the catalogue's items that are new to it. */
export async function walkCatalogue(
  db: Database,
  pricelistId: string,
  catalogue: TradeItems,
  options: TradeOptions,
  pace: Pace,
  visit: Visitor,
): Promise<void> {
  const isInList = new Uint8Array(catalogue.codes.size);
  const { itemCount } = await getTradeTarget(db, pricelistId);
  const share = itemCount === 0 ? 0 : 0.9;
  let visited = 0;

  for (let first = await positionAfter(db, pricelistId, -1); first !== undefined;) {
    const last = first + POSITIONS_PER_PAGE - 1;
    const isOnPage = and(gt(items.position, first - 1), lte(items.position, last));
    const all = await storedItems(db, and(eq(items.pricelistId, pricelistId), isOnPage));
    const page = all.filter(({ isImported }) => isImported);
    const lastVersions = page.map((item): ItemFields => ({
      ...asInFile(item),
      unitPrice: item.importedPrice,
    }));
    const codes = lastVersions.map(({ code }) => code);
    const entries = await catalogue.read(
      codes,
      () => pace(),
      new Map(lastVersions.reverse().map((item) => [item.code, item])),
    );

    const kept: { item: StoredItem; entry: TradeItem }[] = [];
    const gone: StoredItem[] = [];
    let missing = 0;
    entries.forEach((given, at) => {
      const [item, code] = [page[at] as StoredItem, codes[at] as string];
      const place = catalogue.codes.placeOf(code);
      // A list from a spreadsheet may repeat a code, and only its first item is the article.
      const isTwin = place === undefined ? codes.indexOf(code) < at : isInList[place] === 1;
      const entry = isTwin ? ({ kind: 'absent' } as const) : given;
      if (place !== undefined) isInList[place] = 1;
      if (entry.kind === 'absent') missing++;
      // An item whose new record cannot be read stays as it is.
      if (entry.kind === 'item') kept.push({ item, entry });
      else if (entry.kind === 'withdrawn' || (entry.kind === 'absent' && !options.keepsMissing))
        gone.push(item);
    });
    const rows = kept.map(({ entry }) => entry.item);
    const plan = await planReimport(
      kept.map(({ item }) => item),
      rows,
      { ...options, pace: () => pace() },
    );
    plan.removed.push(...gone);
    await visit.stored(plan, kept, missing);
    await pace((share * (visited += all.length)) / itemCount);
    first = await positionAfter(db, pricelistId, last);
  }

  await forEachEntry(
    catalogue,
    stage(pace, share, 1),
    async (entries) => {
      const absent = entries.filter(({ kind }) => kind === 'absent').length;
      await visit.added(
        entries.filter((entry) => entry.kind === 'item'),
        absent,
      );
    },
    (place) => isInList[place] === 1,
  );
}

async function positionAfter(db: Database, pricelistId: string, position: number) {
  const next = await db
    .select({ position: items.position })
    .from(items)
    .where(and(eq(items.pricelistId, pricelistId), gt(items.position, position)))
    .orderBy(items.position)
    .limit(1)
    .get();
  return next?.position;
}

/** A list as a re-import of a catalogue needs it, which is without its items. */
export async function getTradeTarget(db: Database, pricelistId: string) {
  const { id, name, kind, itemCount, importChoices } = pricelists;
  const columns = { id, name, kind, itemCount, importChoices };
  return found(await db.select(columns).from(pricelists).where(eq(id, pricelistId)).get());
}

export type TradeComparison = Awaited<ReturnType<typeof compareCatalogue>>;

/** How many items each kind of change would reach, with the first few of each. */
export async function compareCatalogue(
  db: Database,
  pricelistId: string,
  catalogue: TradeItems,
  options: TradeOptions,
  pace: Pace,
) {
  const counts = Object.fromEntries(CHANGES.map((name) => [name, 0])) as Record<Change, number>;
  const samples = await planReimport([], []);
  /** Items of the list that the files do not mention, and codes in the files that are no item. */
  const unmatched = { items: 0, codes: 0 };
  let staying = 0;

  function note<Name extends Change>(name: Name, changes: ReimportPlan[Name]) {
    const shown: unknown[] = samples[name];
    shown.push(...changes.slice(0, SAMPLES - shown.length));
    counts[name] += changes.length;
  }

  await walkCatalogue(db, pricelistId, catalogue, options, pace, {
    stored(plan, kept, missing) {
      CHANGES.forEach((name) => note(name, plan[name]));
      unmatched.items += missing;
      staying += kept.length + (options.keepsMissing ? missing : 0);
    },
    added(entries, absent) {
      note(
        'added',
        entries.map(({ item }) => asImported(item)),
      );
      unmatched.codes += absent;
    },
  });
  return { counts, samples, unmatched, removesMost: counts.removed > staying };
}
