// One article, put together from all the records that name its code.
import { BLANK_ITEM, type ItemFields } from '@/domain/catalogue/pricelist';
import type { TradeEntry, TradeItem, TradeRejection } from '@/domain/catalogue/trade-catalogue';
import { ONE_UNIT } from '@/domain/numbers/decimal';
import { NUMBER_RULES } from '@/domain/numbers/number-rules';
import { LIMITS } from '@/spreadsheet/read/refusal';

import type { Terms } from '../catalogue/catalogue';
import { converted, isTooDear } from '../catalogue/prices';
import {
  asFraction,
  cheaperBreaks,
  priceOf,
  type Quote,
  quoteOf,
  readBreak,
  readConditions,
  setPrices,
} from './quotes';
import {
  ARTICLE_FIELDS,
  basisOf,
  COPPER_WEIGHT,
  DETAIL_FIELDS,
  priceEntries,
  type PriceEntry,
  unitSpelling,
  type Version,
} from './records';

/** What holds for every article of a catalogue. */
export interface Context {
  version: Version;
  isUpdate: boolean;
  names: ReadonlyMap<string, string>;
  /** By discount group, today and at the last import. */
  shares: ReadonlyMap<string, number>;
  lastShares: ReadonlyMap<string, number>;
}

const PER_MANY = /^(\d+) (.+)$/;
const BUILT_IN_SPELLINGS = new Map(Object.entries({ u: 'Stk', ml: 'm', m2: 'm²', m3: 'm³' }));

export class Article {
  private item: ItemFields;
  private quote: Quote | null = null;
  private group: string | null = null;
  private basis = 1;
  private spelling = '';
  private isKnown: boolean;
  private isMentioned = false;
  private isDeleted = false;
  private hasSurcharge = false;
  private fault: TradeRejection | null = null;
  textKey = '';

  /** `last` is the item as the last import left it. Changes and new prices start from it. */
  constructor(
    code: string,
    private readonly last: ItemFields | undefined,
    private readonly context: Context,
    private readonly terms: Terms,
  ) {
    // On Hermes this takes a fraction of a spread's time.
    this.item = Object.assign({}, last ?? BLANK_ITEM, { code });
    this.isKnown = last !== undefined;
    if (!last) return;
    const [, basis = '1', unit = last.unit] = PER_MANY.exec(last.unit) ?? [];
    this.basis = Number(basis);
    this.spelling = BUILT_IN_SPELLINGS.get(unit) ?? unit;
  }

  /** Prices come after the article itself, in whatever order the files were named. */
  read(records: string[][]): TradeEntry {
    const prices: PriceEntry[] = [];
    const breaks: string[][] = [];
    records.forEach((fields) => {
      const kind = fields[0];
      if (kind === 'A') this.readMain(fields);
      else if (kind === 'B') this.readSecond(fields);
      else if (kind === 'Z') breaks.push(fields);
      else if (kind === 'P')
        prices.push(...priceEntries(fields).filter(({ code }) => code === this.item.code));
    });
    if (this.isDeleted) return { kind: 'withdrawn' };
    if (prices.length > 0) this.readPrices(prices);
    else if (!this.isMentioned) this.followGroupDiscount();
    if (!this.isKnown || !this.isMentioned) return { kind: 'absent' };

    const { item, quote } = this;
    if (quote) this.price(quote, breaks);
    if (item.description === '') this.fault ??= 'noDescription';
    if (item.description.length + item.code.length > LIMITS.cellCharacters)
      this.fault = 'extraCells';
    if (isTooDear(item)) this.fault ??= 'priceTooLarge';
    if (this.fault) {
      const [code, description] = [item.code.slice(0, 40), item.description.slice(0, 80)];
      return { kind: 'rejected', code, description, reason: this.fault };
    }
    return {
      kind: 'item',
      item,
      group: this.group,
      hasSurcharge: this.hasSurcharge,
    } satisfies TradeItem;
  }

  /** N is a new article, L deletes one, and A changes the fields that it fills. */
  private readMain(fields: string[]): void {
    const { version, names } = this.context;
    const at = ARTICLE_FIELDS[version];
    const action = fields[1];
    if (action === 'X') return;
    this.isDeleted = action === 'L';
    if (this.isDeleted) return;
    const text = `${fields[at.texts[0]] ?? ''} ${fields[at.texts[1]] ?? ''}`.trim();
    const isWhole = action !== 'A' || (!this.isKnown && text !== '');
    if (isWhole && this.isKnown) this.item = { ...BLANK_ITEM, code: this.item.code };
    if (isWhole) this.fault = null;
    this.isKnown ||= isWhole;
    this.isMentioned = true;

    const { item } = this;
    if (text) item.description = text;
    item.discountGroup = fields[at.discountGroup] || item.discountGroup;
    this.textKey = fields[at.textKey] ?? '';
    const group = fields[at.group] ?? '';
    if (group || isWhole) item.category = names.get((this.group = group)) ?? group;

    const kind = fields[at.kind] ?? '';
    const price = priceOf(fields[at.price] ?? '');
    const basis = basisOf(fields[at.basis] ?? '', version);
    if (basis === null || kind.length > 1 || (isWhole && fields.length <= at.price)) {
      this.fault = 'extraCells';
    } else if (price === undefined) {
      this.fault = 'priceNotANumber';
    } else if (isWhole || price !== null) {
      // A unit changes only together with the price that is for it.
      this.quote = quoteOf(kind, price);
      const unit = fields[at.unit] ?? '';
      const keepsBasis = !isWhole && !fields[at.basis];
      this.setUnit(
        unit || isWhole ? unitSpelling(unit) : this.spelling,
        keepsBasis ? this.basis : basis,
      );
    }
    if (version === 5) this.readDetails(fields);
  }

  /** More about the article in version 4, and its deletion in version 5. */
  private readSecond(fields: string[]): void {
    if (this.context.version === 5) {
      if (fields[1] === 'L') this.isDeleted = true;
    } else if (fields[1] !== 'L') {
      this.readDetails(fields);
      this.hasSurcharge = Number(fields[COPPER_WEIGHT]) > 0;
    }
  }

  private readDetails(fields: string[]): void {
    const { item } = this;
    const at = DETAIL_FIELDS[this.context.version];
    const barcode = fields[at.barcode] ?? '';
    if (/^(?!0+$)\d{8,14}$/.test(barcode)) item.barcode = barcode;
    item.makerCode = fields[at.makerCode] || item.makerCode;
    const pack = Number(fields[at.pack]);
    const size = (pack * ONE_UNIT) / this.basis;
    if (pack > 1 && Number.isInteger(size) && size <= NUMBER_RULES.quantity.max)
      item.packSize = size;
  }

  /** A price is never divided: one for 100 pieces gets the unit "100 Stk". */
  private setUnit(spelling: string, basis: number): void {
    const unit = this.terms.unitOf(basis === 1 ? spelling : `${basis} ${spelling}`);
    if (basis !== this.basis) this.item.packSize = null;
    this.item.unit = unit;
    this.basis = basis;
    this.spelling = spelling;
  }

  /** An article can have a list price and a net price. Together they replace what it had. */
  private readPrices(entries: PriceEntry[]): void {
    const before = this.quote ?? this.lastQuote();
    let quote: Quote | null = null;
    for (const { kind, cents, conditions, basis: basisField, discountGroup } of entries) {
      if (kind !== '1' && kind !== '2' && kind !== '') continue;
      const price = priceOf(cents);
      const own = readConditions(conditions);
      const basis = basisField ? basisOf(basisField, 5) : this.basis;
      this.isMentioned = true;
      if (price === undefined || own === null || basis === null) {
        this.fault = 'priceNotANumber';
        return;
      }
      if (price === null && !own.share) continue;
      if (basis !== this.basis && price !== null) {
        // The figures so far were for another quantity.
        quote = { list: null, net: null, share: null };
        this.setUnit(this.spelling, basis);
      }
      quote ??= { list: before.list, net: null, share: null };
      if (kind === '2') quote.net = price;
      else quote = { list: price ?? quote.list, net: quote.net, share: own.share };
      this.item.discountGroup = discountGroup || own.discountGroup || this.item.discountGroup;
    }
    if (quote && (quote.list ?? quote.net) !== null) this.quote = quote;
  }

  private lastQuote(): Quote {
    const { listPrice, unitPrice, isNet } = this.item;
    return quoteOf(isNet ? '2' : '1', listPrice ?? unitPrice);
  }

  /** A new discount file reaches the items whose price came from their group's old discount. */
  private followGroupDiscount(): void {
    const { isUpdate, shares, lastShares } = this.context;
    const { discountGroup, unitPrice } = this.item;
    const lastShare = lastShares.get(discountGroup);
    const quote = this.lastQuote();
    if (!isUpdate || shares.get(discountGroup) === lastShare || quote.list === null) return;
    if (converted(quote.list, asFraction(lastShare), this.terms) !== unitPrice) return;
    this.quote = quote;
    this.isMentioned = true;
  }

  private price(quote: Quote, records: string[][]): void {
    const { item, terms, last } = this;
    const share = quote.share ?? asFraction(this.context.shares.get(item.discountGroup));
    setPrices(item, { list: quote.list, net: quote.net, share }, terms);
    if (records.length === 0) {
      // Old breaks are true only of the price that they came with.
      if (item.unitPrice !== last?.unitPrice) item.breaks = BLANK_ITEM.breaks;
      return;
    }
    const read = records.map((fields) => readBreak(fields, this.basis, share, terms));
    item.breaks = cheaperBreaks(
      read.flatMap((step) => step ?? []),
      item.unitPrice,
    );
    this.hasSurcharge ||= read.includes(null);
  }
}
