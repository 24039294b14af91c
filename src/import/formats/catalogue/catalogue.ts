// What the readers of DATANORM and BC3 have in common.
import type { TradeItems } from '@/domain/catalogue/trade-catalogue';
import type { Unit } from '@/domain/catalogue/units';
import type { Percent } from '@/domain/numbers/decimal';
import type { Fraction } from '@/domain/numbers/fraction';

export const CATALOGUE_LIMITS = {
  items: 250_000,
  /** Of all the files together, once unpacked. */
  megabytes: 100,
  /** An archive is held in memory while it is unpacked. */
  zipMegabytes: 30,
} as const;

export type CatalogueRefusalCode =
  | 'tooLarge'
  | 'zipTooLarge'
  | 'tooManyItems'
  | 'damaged'
  | 'oldVersion'
  | 'isBill'
  | 'mixed'
  | 'severalFiles'
  | 'noItems'
  | 'onlyPrices'
  | 'listTooLarge';

/** Files that cannot be read as a catalogue. The code is the key of a message that says what to do. */
export class CatalogueRefusal extends Error {
  constructor(readonly code: CatalogueRefusalCode) {
    super(`The catalogue was refused: ${code}`);
    this.name = 'CatalogueRefusal';
  }
}

/** A file that is read in parts, so that it is never in memory whole. */
export interface SourceFile {
  name: string;
  size: number;
  readPart(start: number, end: number): Promise<Uint8Array>;
}

/** DATANORM's side files. A supplier seldom sends them again, so they are kept with the list. */
export interface GroupTables {
  /** By product group. */
  names: Record<string, string>;
  /** By discount group: what share of the list price is paid, in millionths. */
  shares: Record<string, number>;
}

/** How a file's figures become items. */
export interface Terms {
  unitOf(spelling: string): Unit;
  /** What one of the file's currency is worth. Null where that is the business's own. */
  rate: Fraction | null;
  /** Of the business's currency. */
  decimals: number;
  /** Which of a price base's regions. */
  region: number;
  /** Leaves out long texts and breakdowns, which are most of the work and change no price. */
  isBrief: boolean;
}

export interface Catalogue {
  /** With its version, as "DATANORM 4". */
  format: string;
  /** Articles are bought, and a price base's items are work. */
  kind: 'material' | 'service';
  /** The supplier or publisher, where the files name one. */
  title: string;
  currency: string | null;
  /** A price base can hold a price for each of several regions. */
  regions: string[];
  /** What a price base adds to every price, beyond the item's own costs. */
  indirectCosts: Percent;
  /** The files hold changes, so an item that they do not mention has not gone. */
  isUpdate: boolean;
  tables: GroupTables;
  groupName(key: string): string;
  items(terms: Terms): TradeItems;
}
