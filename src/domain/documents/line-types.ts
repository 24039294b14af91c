import type { PriceBreak } from '../catalogue/pricelist';
import type { PERCENT_UNIT, Unit } from '../catalogue/units';
import type { DraftRow } from '../measuring/draft-row';
import type { MeasureRow } from '../measuring/row';
import type { CalendarDate } from '../numbers/calendar-date';
import type { Cents, Percent, Price, Quantity } from '../numbers/decimal';
import type { MaterialShare } from '../pricing/material-share';

/** An open option is priced but not counted; a chosen one counts like any line. */
export type OptionState = 'open' | 'chosen';

/** Which child of a "choose one" section is counted: the picked one, else the recommended one. */
export interface Choice {
  recommendedId: string | null;
  pickedId: string | null;
}

/** What a line has from a client's bill of quantities, beyond the fields of any line. */
export interface BillMark {
  /** Its entry in the client's file. A copy of the line has none. */
  key: string | null;
  /** The client's own number for it. */
  number: string;
  /** The text above a sub-item such as "in rock". */
  parentText: string;
  isLumpSum: boolean;
  /** It is priced in case it takes the place of another position, and is never an addition. */
  isAlternative: boolean;
  /** Null where the client fixed the quantity. One that is missing is stored as 0. */
  openQuantity: 'missing' | 'given' | null;
  /** For each of a percentage's `baseIds`: the part of its quantity that counts, or null for all. */
  baseQuantities?: (Quantity | null)[];
}

/** Where a price that the user did not type came from. It holds while the line has that price. */
export interface PriceOrigin {
  kind: 'item' | 'line' | 'twin';
  /** The pricelist's name, the earlier estimate's number, or that of the same position in this bill. */
  name: string;
  date: CalendarDate | null;
  price: Price;
}

interface Placed {
  id: string;
  /** How many sections it stands in. `outline` makes the tree from this. */
  depth: number;
  description: string;
  bill: BillMark | null;
}

/** A line with an amount. */
interface Charge extends Placed {
  code: string;
  /** The client sees it. */
  note: string;
  /** Null follows the document's rate. */
  vatRate: Percent | null;
  option: OptionState | null;
}

/** A quantity at a price. It is a copy of its item, so nothing done to a pricelist reaches it. */
interface Goods extends Charge {
  unit: Unit;
  quantity: Quantity;
  unitPrice: Price | null;
  /** The rows that the quantity came from, or null when it was typed. */
  measurements: MeasureRow[] | null;
  /** All the rows as they were typed, for as long as they do not yet give a quantity. */
  draftRows: DraftRow[] | null;
  sourceItemId: string | null;
  /** The unit price when picked, which tells a negotiated price from a stale one. */
  sourcePrice: Price | null;
}

export interface SectionLine extends Placed {
  kind: 'section';
  /** Null unless the client chooses one of its children. */
  choice: Choice | null;
}

export interface TextLine extends Placed {
  kind: 'text';
}

export interface MaterialPrice {
  itemId: string;
  price: Price | null;
}

export interface WorkLine extends Goods {
  kind: 'work';
  /** What one unit costs the user. */
  cost: Price | null;
  /** The cost when picked, which tells a typed cost from a stale one. */
  sourceCost: Price | null;
  /** What its recipe's materials cost then, which tells whose prices have moved since. */
  materialPrices: MaterialPrice[] | null;
  /** A sum set aside for something not yet chosen. Its amount is always printed. */
  isAllowance: boolean;
  /** Null where nobody has said how much of it is material. */
  materialShare: MaterialShare | null;
  priceOrigin: PriceOrigin | null;
}

export interface OrderLine extends Goods {
  kind: 'order';
  /** How many of the unit come in one pack, and how many have arrived. */
  packSize: Quantity | null;
  delivered: Quantity;
  /** Its item's prices by quantity, from nothing up. Empty where it has one price. */
  breaks: readonly PriceBreak[];
}

/** A share of the counted work above it. */
export interface PercentLine extends Charge {
  kind: 'percent';
  unit: typeof PERCENT_UNIT;
  quantity: Percent;
  sourceItemId: string | null;
  /** Where a bill names the lines that it is a share of, they take the place of the work above. */
  baseIds: string[] | null;
}

/** On extra work: takes back part of an accepted line, for an amount that was fixed when it was made. */
export interface CreditLine extends Charge {
  kind: 'credit';
  unit: Unit;
  quantity: Quantity;
  unitPrice: Price | null;
  cost: Price | null;
  creditedLineId: string;
  /** Positive. */
  creditAmount: Cents;
  /** On the credit that takes back the last of a job: the cents that bring its total to nothing. */
  rounding: number;
  /** How much of that was taxed, where only materials were. Null means all of it. */
  materialShare: MaterialShare | null;
}

export type GoodsLine = WorkLine | OrderLine;
export type ChargeLine = GoodsLine | PercentLine | CreditLine;
export type Line = SectionLine | TextLine | ChargeLine;
export type LineKind = Line['kind'];

/** The fields of every kind side by side, as a line is stored and as an edit names them. */
export interface LineFields
  extends
    Omit<SectionLine, 'kind'>,
    Omit<WorkLine, 'kind' | 'quantity'>,
    Omit<OrderLine, 'kind' | 'quantity'> {
  kind: LineKind;
  quantity: number;
  baseIds: string[] | null;
  creditedLineId: string | null;
  creditAmount: Cents | null;
  rounding: number;
}
