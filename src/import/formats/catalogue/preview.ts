import type { ItemFields } from '@/domain/catalogue/pricelist';
import { forEachEntry, type TradeEntry, type TradeItems } from '@/domain/catalogue/trade-catalogue';
import { knownUnit } from '@/domain/catalogue/unit-spellings';
import { PERCENT_UNIT, type Unit } from '@/domain/catalogue/units';
import { decimalsOf } from '@/domain/numbers/currency';
import { parseDecimal, powerOfTen } from '@/domain/numbers/decimal';
import { fraction } from '@/domain/numbers/fraction';
import type { Pace } from '@/pacing/pace';

import { type Catalogue, CatalogueRefusal } from './catalogue';
import { detached } from './record-index';

const RATE_DECIMALS = 8;
const MOST_UNITS = 200;
const SAMPLES = 50;
/** Of all groups together. Half is kept for each group's first item. */
const MOST_SAMPLES = 5_000;

/** What the user decided. Plain JSON, to be kept with the list for the next import. */
export interface CatalogueChoices {
  /** The keys of the product groups to take. Without it, all are taken. */
  groups?: string[];
  /** The unit that the user reads each of the file's spellings as. */
  units?: Record<string, Unit>;
  region?: string;
  /** What one of the file's currency is worth in the business's, in plain digits. */
  rate?: string;
}

export interface Business {
  currency: string;
  ownUnits: readonly Unit[];
}

/** Files that give a new list nothing are refused. */
export function refuseIfEmpty({ isUpdate }: Catalogue, entryCount: number): void {
  if (entryCount === 0) throw new CatalogueRefusal(isUpdate ? 'onlyPrices' : 'noItems');
}

export function needsRate({ currency }: Catalogue, business: Pick<Business, 'currency'>): boolean {
  return currency !== null && currency !== business.currency;
}

/** A catalogue's items under these choices. `units` fills with each spelling that is met. */
export function itemsOf(
  catalogue: Catalogue,
  choices: CatalogueChoices,
  business: Business,
  { isBrief = false } = {},
): TradeItems & { units: Map<string, Unit> } {
  const decided = new Map(Object.entries(choices.units ?? {}));
  const units = new Map<string, Unit>();
  function unitOf(spelling: string): Unit {
    const known = units.get(spelling);
    if (known !== undefined) return known;
    const own = detached(spelling);
    // "Kg" and "KG" are one unit. A file of endless units is not searched for such twins.
    const met = units.size < MOST_UNITS ? [...business.ownUnits, ...units.values()] : [];
    const found = decided.get(own) ?? knownUnit(own, met) ?? own;
    // The price of a percent item would be taken for a percentage, and here it is always money.
    const unit = found === PERCENT_UNIT ? 'u' : found;
    units.set(own, unit);
    return unit;
  }
  const rate = needsRate(catalogue, business) ? choices.rate : undefined;
  const all = catalogue.items({
    unitOf,
    rate: rate ? fraction(parseDecimal(rate, RATE_DECIMALS), powerOfTen(RATE_DECIMALS)) : null,
    decimals: decimalsOf(business.currency),
    region: Math.max(0, catalogue.regions.indexOf(choices.region ?? '')),
    isBrief,
  });
  if (!choices.groups) return { ...all, units };

  const taken = new Set(choices.groups);
  const ifTaken = (entry: TradeEntry): TradeEntry =>
    entry.kind === 'item' && entry.group !== null && !taken.has(entry.group)
      ? { kind: 'withdrawn' }
      : entry;
  return {
    codes: all.codes,
    units,
    read: async (...what) => (await all.read(...what)).map(ifTaken),
  };
}

const detachedItem = (item: ItemFields) => JSON.parse(JSON.stringify(item)) as ItemFields;

export interface ProductGroup {
  key: string;
  name: string;
  count: number;
  unpriced: number;
  surcharged: number;
  /** Its first few items. */
  samples: ItemFields[];
}

export type CatalogueOverview = Awaited<ReturnType<typeof overviewOf>>;

/** Counts every product group, taken or not, so that choosing among them needs no second reading. */
export async function overviewOf(
  catalogue: Catalogue,
  choices: CatalogueChoices,
  business: Business,
  pace: Pace,
) {
  const items = itemsOf(catalogue, { ...choices, groups: undefined }, business, { isBrief: true });
  const groups = new Map<string, ProductGroup>();
  const rejected: Extract<TradeEntry, { kind: 'rejected' }>[] = [];
  let [rejectedCount, sampleCount] = [0, 0];

  function groupOf(given: string): ProductGroup {
    const key = detached(given);
    const name = catalogue.groupName(key);
    const group = { key, name, count: 0, unpriced: 0, surcharged: 0, samples: [] };
    groups.set(key, group);
    return group;
  }

  await forEachEntry(items, pace, (entries) =>
    entries.forEach((entry) => {
      if (entry.kind === 'rejected' && rejectedCount++ < SAMPLES) rejected.push(entry);
      if (entry.kind !== 'item') return;
      const group = groups.get(entry.group ?? '') ?? groupOf(entry.group ?? '');
      group.count++;
      if (entry.item.unitPrice === null) group.unpriced++;
      if (entry.hasSurcharge) group.surcharged++;
      const room = group.count === 1 ? MOST_SAMPLES : MOST_SAMPLES / 2;
      if (group.count <= SAMPLES && sampleCount < room) {
        group.samples.push(detachedItem(entry.item));
        sampleCount++;
      }
    }),
  );
  return { groups: [...groups.values()], rejected, rejectedCount, units: items.units };
}
