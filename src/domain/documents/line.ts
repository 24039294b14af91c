import { PERCENT_UNIT, type Unit } from '../catalogue/units';
import { geometryOf } from '../measuring/geometry';
import { ONE_UNIT, type Quantity } from '../numbers/decimal';
import { NUMBER_RULES, type NumberRule } from '../numbers/number-rules';
import type { GoodsLine, Line, LineFields, LineKind, OrderLine } from './line-types';

export type * from './line-types';

export const LINE_KINDS = ['section', 'text', 'work', 'percent', 'credit', 'order'] as const;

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

/** Ids for lines that are compared or shown, and never stored. */
export function countingIds(): () => string {
  let count = 0;
  return () => String(count++);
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
