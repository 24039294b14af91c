import type { BidEntry, BillPosition } from '@/domain/bills/bill';
import { quantityOf } from '@/domain/bills/lines';
import type { PriceColumns, RatePlace } from '@/domain/bills/workbook-layout';
import {
  DECIMALS,
  decimalText,
  HUNDRED_PERCENT,
  ONE_PRICE,
  ONE_UNIT,
  type Price,
} from '@/domain/numbers/decimal';
import { amountOf, roundPrice } from '@/domain/numbers/money';
import type { WorkbookEditor } from '@/spreadsheet/edit/editor';

import { type Field, fieldAt } from './cells';

/** Writes a position's rate, and its quantity and amount where the client's workbook lacks them. */
export function writePosition(
  book: WorkbookEditor,
  position: BillPosition,
  place: RatePlace,
  answer: BidEntry | undefined,
  decimals: number,
): void {
  const { columns } = place;
  const at = (column: number | null) => fieldAt(book, place, column);
  const { scale = { quantity: 1, rate: 1 } } = place;
  const times = (figure: number | null, factor: number) => figure && figure * factor;
  const asked = times(quantityOf(position), scale.quantity);
  const quantity = times(answer?.quantity ?? null, scale.quantity) ?? asked;
  const price = times(answer?.price ?? null, scale.rate);
  const basis = scale.quantity * scale.rate;
  const { material, labour, otherRates = [] } = columns.parts ?? {};
  const all = [columns, material, labour].flatMap((each) => each ?? []);
  const hasFormula = all.some(({ amount }) => at(amount)?.formula !== undefined);
  const counted = at(columns.bidQuantity ?? columns.quantity);
  const isOwn = quantity !== asked;
  if (counted && quantity !== null && needsQuantity(counted, position, isOwn, hasFormula)) {
    counted.write(quantity / ONE_UNIT);
  }
  // A price has only a share of labour, so what the file had under equipment goes under material.
  for (const column of otherRates) if (at(column)?.number) at(column)?.write(null);
  if (price === null) {
    // A price that the file came with is not the builder's.
    if (position.price === null) return;
    for (const { rate, amount } of all) {
      if (at(amount)?.isOpen) at(amount)?.write(null);
      if (rate !== columns.rate || !material || at(rate)?.isOpen) at(rate)?.write(null);
    }
    return;
  }

  const isInCell = quantity !== null && counted?.number === quantity / ONE_UNIT;
  const factor = quantity === null || isInCell ? counted : decimalText(quantity, DECIMALS.quantity);
  const writeAmount = ({ amount }: PriceColumns, rate: string) => {
    const field = at(amount);
    const isLeftOut = position.role !== 'counted' && field?.isBlank;
    const isWords =
      typeof factor !== 'string' && (!factor || typeof factor.cell?.value === 'string');
    if (isLeftOut || isWords) return;
    const product = `${typeof factor === 'string' ? factor : factor!.address}*${rate}`;
    field?.fill(`ROUND(${product}${basis === 1 ? '' : `/${basis}`},${decimals})`);
  };

  if (material && labour) {
    const share = BigInt(Math.round(price * (place.labourShare ?? 0)));
    const ofLabour: Price = roundPrice(share, BigInt(HUNDRED_PERCENT), decimals);
    at(material.rate)?.write((price - ofLabour) / ONE_PRICE);
    if (ofLabour !== 0 || !at(labour.rate)?.isBlank) at(labour.rate)?.write(ofLabour / ONE_PRICE);
    const parts = [material, labour].filter(({ rate }) => at(rate)?.number !== undefined);
    const sum = parts.map(({ rate }) => at(rate)?.address).join('+');
    for (const part of parts) writeAmount(part, at(part.rate)!.address);
    at(columns.rate)?.fill(sum);
    writeAmount(columns, `(${sum})`);
  } else if (columns.rate === null) {
    const amount = amountOf((quantity ?? 0) / scale.quantity, price / scale.rate, decimals);
    at(columns.amount)?.write(Number(amount) / 10 ** decimals);
  } else {
    at(columns.rate)?.write(price / ONE_PRICE);
    writeAmount(columns, at(columns.rate)!.address);
  }
}

function needsQuantity(field: Field, position: BillPosition, isOwn: boolean, hasFormula: boolean) {
  const value = field.cell?.value;
  // The client's formula gives the quantity, though the file has no result for it.
  if (field.formula !== undefined && value === undefined) return false;
  if (isOwn) return true;
  if (field.isBlank) return hasFormula || !position.isLumpSum;
  // The client's formula would fail on "12,5" in another country, or on "12 m²" anywhere.
  return (
    hasFormula && typeof value === 'string' && position.quantity !== null && !/^\d+$/.test(value)
  );
}
