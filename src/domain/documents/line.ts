import type { PriceBreak } from '../catalogue/pricelist';
import { PERCENT_UNIT, type Unit } from '../catalogue/units';
import type { DraftRow } from '../measuring/draft-row';
import { geometryOf } from '../measuring/geometry';
import type { MeasureRow } from '../measuring/row';
import type { CalendarDate } from '../numbers/calendar-date';
import { type Cents, ONE_UNIT, type Percent, type Price, type Quantity } from '../numbers/decimal';
import { NUMBER_RULES, type NumberRule } from '../numbers/number-rules';
import type { MaterialShare } from '../pricing/material-share';

export const LINE_KINDS = ['section', 'text', 'work', 'percent', 'credit', 'order'] as const;
export type LineKind = (typeof LINE_KINDS)[number];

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

const BLANK: Omit<LineFields, 'id'> = {
  kind: 'work',
  depth: 0,
  description: '',
  bill: null,
  choice: null,
  code: '',
  note: '',
  vatRate: null,
  option: null,
  unit: 'u',
  quantity: ONE_UNIT,
  unitPrice: null,
  measurements: null,
  draftRows: null,
  sourceItemId: null,
  sourcePrice: null,
  cost: null,
  sourceCost: null,
  materialPrices: null,
  isAllowance: false,
  materialShare: null,
  priceOrigin: null,
  baseIds: null,
  packSize: null,
  delivered: 0,
  breaks: [],
  creditedLineId: null,
  creditAmount: null,
  rounding: 0,
};

/** With blanks for what its kind does not have. */
export function fieldsOf(line: Line): LineFields {
  return { ...BLANK, ...line };
}

export function newLine(id: string, fields: Partial<LineFields> = {}): Line {
  return lineOf({ ...BLANK, ...fields, id });
}

/** Keeps the fields that the kind has. Goods in percent are a percent line. */
export function lineOf(fields: LineFields): Line {
  const { id, kind, depth, description, bill, code, note, vatRate, option, unit, quantity } =
    fields;
  if (kind === 'section') return { id, kind, depth, description, bill, choice: fields.choice };
  if (kind === 'text') return { id, kind, depth, description, bill };

  const charge = { id, depth, description, bill, code, note, vatRate, option, quantity };
  const { unitPrice, cost, measurements, draftRows, sourceItemId, sourcePrice, materialShare } =
    fields;
  if (kind === 'credit') {
    const [creditedLineId, creditAmount] = [fields.creditedLineId ?? '', fields.creditAmount ?? 0n];
    const credit = { creditedLineId, creditAmount, materialShare, rounding: fields.rounding };
    return { ...charge, ...credit, kind, unit, unitPrice, cost };
  }
  if (kind === 'percent' || unit === PERCENT_UNIT) {
    return {
      ...charge,
      kind: 'percent',
      unit: PERCENT_UNIT,
      sourceItemId,
      baseIds: fields.baseIds,
    };
  }
  const goods = { ...charge, unit, unitPrice, measurements, draftRows, sourceItemId, sourcePrice };
  return kind === 'order'
    ? {
        ...goods,
        kind,
        packSize: fields.packSize,
        delivered: fields.delivered,
        breaks: fields.breaks,
      }
    : {
        ...goods,
        kind,
        cost,
        sourceCost: fields.sourceCost,
        materialPrices: fields.materialPrices,
        isAllowance: fields.isAllowance,
        materialShare,
        priceOrigin: fields.priceOrigin,
      };
}

/** Narrows a line, or a part of one, to some of its kinds. */
function isOf<const Kinds extends LineKind>(...kinds: Kinds[]) {
  return <Some extends { kind: string }>(line: Some): line is Extract<Some, { kind: Kinds }> =>
    (kinds as string[]).includes(line.kind);
}

export const isSection = isOf('section');
export const isCredit = isOf('credit');
export const isOrderLine = isOf('order');
export const isGoods = isOf('work', 'order');
export const isCharge = isOf('work', 'order', 'percent', 'credit');

export function quantityRule(unit: Unit, packSize: Quantity | null = null): NumberRule {
  if (unit === PERCENT_UNIT) return NUMBER_RULES.percentQuantity;
  if (packSize === null) return NUMBER_RULES.quantity;
  return { ...NUMBER_RULES.quantity, step: packSize };
}

/** A bill's quantity may be nothing, a deduction, or larger than any that is typed for a plain line. */
export function quantityRuleOf(
  line: Pick<LineFields, 'unit' | 'bill'> & Partial<Pick<OrderLine, 'packSize'>>,
) {
  if (!line.bill) return quantityRule(line.unit, line.packSize);
  return NUMBER_RULES[line.unit === PERCENT_UNIT ? 'billPercent' : 'billQuantity'];
}

type Marked = Pick<Line, 'bill'>;

/** The client left the quantity or the percentage to the bidder, who has not given it yet. */
export const lacksQuantity = ({ bill }: Marked) => bill?.openQuantity === 'missing';

export function shownQuantity(line: Marked & { quantity: number }): number | null {
  return lacksQuantity(line) ? null : line.quantity;
}

export const parentTextOf = ({ bill }: Marked) => bill?.parentText ?? '';

/** Its description, after the client's number if it has one. */
export function numbered({ bill, description }: Pick<Line, 'bill' | 'description'>): string {
  return bill?.number ? `${bill.number} ${description}` : description;
}

export function isMeasured({ measurements, draftRows }: GoodsLine): boolean {
  return measurements !== null || draftRows !== null;
}

/** A measured quantity belongs to its rows, and a credited one to the work that was accepted. */
export function hasTypedQuantity(line: Line): boolean {
  return line.kind === 'percent' || (isGoods(line) && !isMeasured(line));
}

/** A length, an area or a volume that still has the quantity that it was picked with. */
export function awaitsMeasuring(line: Line): boolean {
  if (!isGoods(line) || isMeasured(line)) return false;
  const isUntouched = line.bill ? lacksQuantity(line) : line.quantity === ONE_UNIT;
  return isUntouched && geometryOf(line.unit).dimensions > 0;
}

/**
 * The same lines under new ids, by their old ones. Nothing of a copy has been delivered, and it answers
 * no position of a bill unless the whole bill is copied with it.
 */
export function copyLines(
  lines: readonly Line[],
  newId: () => string,
  { withBill = false } = {},
): Map<string, Line> {
  const ids = new Map<string | null, string>(lines.map(({ id }) => [id, newId()]));
  const copyOf = (id: string | null) => ids.get(id) ?? null;
  return new Map(
    lines.map((line) => {
      const { choice, bill, baseIds, ...fields } = fieldsOf(line);
      const copy = newLine(copyOf(line.id) ?? '', {
        ...fields,
        delivered: 0,
        priceOrigin: withBill ? fields.priceOrigin : null,
        bill: bill && !withBill ? { ...bill, key: null, number: '' } : bill,
        baseIds: baseIds && baseIds.map((id) => copyOf(id) ?? id),
        choice: choice && {
          recommendedId: copyOf(choice.recommendedId),
          pickedId: copyOf(choice.pickedId),
        },
      });
      return [line.id, copy];
    }),
  );
}
