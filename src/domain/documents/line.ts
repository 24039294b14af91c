import type { Item } from '../catalogue/pricelist';
import { PERCENT_UNIT, type Unit } from '../catalogue/units';
import { geometryOf } from '../measuring/geometry';
import type { MeasureRow } from '../measuring/row';
import {
  type Cents,
  HUNDRED_PERCENT,
  ONE_PRICE,
  ONE_UNIT,
  type Percent,
  type Price,
  type Quantity,
} from '../numbers/decimal';
import { NUMBER_RULES, type NumberRule } from '../numbers/number-rules';

/** An open option is priced but not counted; a chosen one counts like any line. */
export type OptionState = 'open' | 'chosen';

/** A copy of its item: nothing that happens to a pricelist reaches it. */
export interface Line {
  id: string;
  /** A heading starts a section, and has only its description. */
  isHeading: boolean;
  code: string;
  description: string;
  /** The client sees it. */
  note: string;
  unit: Unit;
  quantity: Quantity;
  unitPrice: Price | null;
  /** Private: what one unit costs the user. */
  cost: Price | null;
  /** Null follows the document's rate. */
  vatRate: Percent | null;
  option: OptionState | null;
  /** The rows that the quantity came from, or null when it was typed. */
  measurements: MeasureRow[] | null;
  sourceItemId: string | null;
  /** The unit price when picked, which tells a negotiated price from a stale one. */
  sourcePrice: Price | null;
  /** The cost when picked, which tells a typed cost from a stale one. */
  sourceCost: Price | null;
  /** On extra work: the accepted line that this one takes back, and for how much (positive). */
  creditedLineId: string | null;
  creditAmount: Cents | null;
  /** On an order: how many of the unit come in one pack, and how many have arrived. */
  packSize: Quantity | null;
  delivered: Quantity;
}

export function newLine(id: string, fields: Partial<Line> = {}): Line {
  return {
    isHeading: false,
    code: '',
    description: '',
    note: '',
    unit: 'u',
    quantity: ONE_UNIT,
    unitPrice: null,
    cost: null,
    vatRate: null,
    option: null,
    measurements: null,
    sourceItemId: null,
    sourcePrice: null,
    sourceCost: null,
    creditedLineId: null,
    creditAmount: null,
    packSize: null,
    delivered: 0,
    ...fields,
    id,
  };
}

export function lineFromItem(id: string, item: Item): Line {
  const needsCategory = item.repeatsDescription && item.category !== '';
  const unitPrice = item.unit === PERCENT_UNIT ? null : item.unitPrice;
  return newLine(id, {
    code: item.code,
    description: needsCategory ? `${item.category}: ${item.description}` : item.description,
    unit: item.unit,
    quantity: startingQuantity(item),
    unitPrice,
    cost: item.cost,
    packSize: item.packSize,
    sourceItemId: item.id,
    sourcePrice: unitPrice,
    sourceCost: item.cost,
  });
}

/** A percent item's price is its percentage, where that can be one. */
function startingQuantity({ unit, unitPrice }: Item): Quantity {
  if (unit !== PERCENT_UNIT || unitPrice === null) return ONE_UNIT;
  const percent = Math.round(unitPrice / (ONE_PRICE / ONE_UNIT));
  return percent > 0 && percent <= HUNDRED_PERCENT ? percent : ONE_UNIT;
}

export function isPercentLine(line: Pick<Line, 'unit' | 'isHeading'>): boolean {
  return !line.isHeading && line.unit === PERCENT_UNIT;
}

export function isCredit(line: Pick<Line, 'creditAmount'>): boolean {
  return line.creditAmount !== null;
}

export function quantityRule(unit: Unit): NumberRule {
  return unit === PERCENT_UNIT ? NUMBER_RULES.percentQuantity : NUMBER_RULES.quantity;
}

/** A measured quantity belongs to its rows, and a credited one to the work that was accepted. */
export function hasTypedQuantity(line: Line): boolean {
  return !line.isHeading && line.measurements === null && !isCredit(line);
}

/** A length, an area or a volume that still has the quantity that it was picked with. */
export function awaitsMeasuring(line: Line): boolean {
  return (
    hasTypedQuantity(line) && line.quantity === ONE_UNIT && geometryOf(line.unit).dimensions > 0
  );
}
