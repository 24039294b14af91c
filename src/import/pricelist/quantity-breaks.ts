import type { ItemFields, ItemPrices } from '@/domain/catalogue/pricelist';
import { ONE_UNIT, type Quantity } from '@/domain/numbers/decimal';
import { NUMBER_RULES } from '@/domain/numbers/number-rules';

import { type ColumnProfile, guess, headed, mentions, sure } from '../table/column-profile';
import { valueOf } from '../table/column-sums';
import { basisInHeader } from '../table/price-basis';

/** A further price beside the first, from the quantity that its header or another column gives. */
export interface BreakColumn {
  price: ColumnProfile;
  from: Quantity | ColumnProfile;
}

const COUNT = String.raw`(\d{1,3}(?:[., ]\d{3})+|\d+)`;
/** "10+", "10-49", "from 10" or "≥ 10". A year, as in "2026-27", is none. */
const FROM_IN_HEADER = new RegExp(
  String.raw`(?:^|[^\d./-])(?!20\d\d)${COUNT} ?(?:[a-z]* ?\+(?! ?[a-z]{3})|(?:-|–|to|bis|à|a) ?\d+(?![\d./-]))|(?:\b(?:from|ab|desde|partir de|dès|da|vanaf|od)|от|≥|>=?) ?(?!20\d\d)${COUNT}(?![\d./-])`,
  'i',
);
const UP_TO = /\b(?:max\w*|máx\w*|to|bis|hasta|jusqu|fino)\b|até/i;
const FIRST_NUMBER = new RegExp(String.raw`${COUNT}(?:[.,](\d{1,2}))?(?!\d)`);

/** The quantity that "72", "72+", "10-49" or "from 1,000" starts at. */
export function quantityFrom(text: string): Quantity | null {
  const [, whole, decimals = ''] = FIRST_NUMBER.exec(text) ?? [];
  if (whole === undefined) return null;
  if (/^(?:<|up to|bis|hasta|jusqu)/i.test(text)) return 0;
  const quantity = Number(whole.replace(/\D/g, '') + decimals.padEnd(3, '0'));
  return quantity > NUMBER_RULES.quantity.max ? null : quantity;
}

/** Prices for larger quantities in columns of their own, and the price for the smallest. */
export function findBreakColumns(free: ColumnProfile[], chosen: ColumnProfile | undefined) {
  const figures = headed(free, 'price', 'cost', 'minQuantity', 'quantity', 'unit', null).filter(
    ({ numbers, header }) =>
      numbers > (FROM_IN_HEADER.test(header) ? 0 : 0.5) && basisInHeader(header) === '',
  );
  const tiers = figures
    .flatMap((price) => {
      const [, after, before] = FROM_IN_HEADER.exec(price.header) ?? [];
      const from = quantityFrom(after ?? before ?? '');
      return from === null ? [] : [{ price, from }];
    })
    .sort((one, other) => one.from - other.from);
  const plain =
    chosen ?? headed(figures, 'price').find((it) => !tiers.some(({ price }) => price === it));
  const [lowest] = tiers;
  const first = !chosen && lowest && (lowest.from <= ONE_UNIT || !plain) ? lowest.price : undefined;
  const base = first ?? plain;
  if (!base) return { first, breaks: [] };

  // "Pallet qty" with "Pallet price", or "Qty 2" with "Price 2", after the plain price.
  const pairs = headed(figures, 'minQuantity', 'quantity').flatMap((from) => {
    const price = headed(figures, 'price').find(({ index }) => index === from.index + 1);
    const isPair = price && from.index > base.index && !tiers.some((tier) => tier.price === from);
    return isPair ? [{ price, from }] : [];
  });
  const breaks = [...tiers, ...pairs].filter(
    ({ price }) => price !== base && isCheaper(price, base),
  );
  // A lone "10-49" in a header is more likely a size than the only price.
  return { first: breaks.length > 0 ? first : undefined, breaks };
}

function isCheaper({ values }: ColumnProfile, base: ColumnProfile): boolean {
  const dearer = values.filter((value, at) => value && value > (base.values[at] ?? Infinity));
  return dearer.length <= values.length / 10;
}

/** The column that tells apart the rows of one item at several prices. */
export function findMinQuantity(
  free: ColumnProfile[],
  name?: ColumnProfile,
  price?: ColumnProfile,
) {
  const hasFigures = ({ texts }: ColumnProfile) => texts.some((text) => /\d/.test(text));
  const isDate = (text: string) => /\d[./-]\d\d?[./-]\d/.test(text);
  const named = headed(free, 'minQuantity').find((it) => hasFigures(it) && !it.texts.some(isDate));
  if (named || !name || !price) return sure(named);

  const repeats = name.texts.flatMap((text, at) => (text && text === name.texts[at - 1] ? at : []));
  const stepsDown = (column: ColumnProfile) => {
    const from = (at: number) => quantityFrom(column.texts[at] ?? '') ?? 0;
    return repeats.every(
      (at) => from(at) > from(at - 1) && valueOf(price, at) < valueOf(price, at - 1),
    );
  };
  const candidates = free.filter((it) => it.meaning.main === 'quantity' || mentions(it, 'nominal'));
  return guess(repeats.length > 0 ? candidates.find(stepsDown) : undefined);
}

type Named = Pick<ItemFields, 'code' | 'description'>;

/** Joins the rows that give one item's prices for several quantities. */
export class Tiers {
  /** Each item, with the least quantity that its own price is for. */
  private readonly items = new Map<string, { item: ItemPrices; from: Quantity }>();
  private readonly rejected = new Set<string>();
  private readonly givesUpperLimits: boolean;
  /** The row that is being read: its item, the quantity in its cell, and where its price starts. */
  private row = { name: '', quantity: 0, from: 0 };

  constructor(column: ColumnProfile | undefined) {
    this.givesUpperLimits =
      column?.meaning.main !== 'minQuantity' && UP_TO.test(column?.header ?? '');
  }

  /** Call it first for each row. Under "Up to", a price starts where that of the row above ends. */
  next({ code, description }: Named, cell: string): void {
    const [name, quantity] = [code || description, quantityFrom(cell) ?? 0];
    const afterAbove = name === this.row.name ? this.row.quantity + ONE_UNIT : 0;
    this.row = { name, quantity, from: this.givesUpperLimits ? afterAbove : quantity };
  }

  /** Whether the row has become a break of an earlier item. If not, it is an item of its own. */
  join(row: ItemFields, prices: ItemPrices, piecesInUnit: number): boolean {
    const from = Math.ceil(this.row.from / piecesInUnit);
    const key = [row.code || [row.category, row.parentText, row.description], row.unit].join();
    const earlier = this.items.get(key);
    const { unitPrice = null, breaks = [] } = earlier?.item ?? {};
    const isTaken = from === earlier?.from || breaks.some((each) => each.from === from);
    if (!earlier || isTaken || unitPrice === null || prices.unitPrice === null) {
      this.items.set(key, { item: row, from });
      return false;
    }
    let added = { from, price: prices.unitPrice };
    if (from < earlier.from) {
      added = { from: earlier.from, price: unitPrice };
      Object.assign(earlier.item, prices);
      earlier.from = from;
    }
    earlier.item.breaks = [...breaks, added].sort((one, other) => one.from - other.from);
    return true;
  }

  reject(): void {
    if (this.row.from <= ONE_UNIT) this.rejected.add(this.row.name);
  }

  /** Without the row for one piece, the price for a pallet would pass for that of one. */
  lacksFirstPrice(): boolean {
    return this.row.from > ONE_UNIT && this.rejected.has(this.row.name);
  }
}
