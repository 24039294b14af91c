import type { BillPosition } from '@/domain/bills/bill';

import { amountOf, joinTexts, type Line, textLine } from '../lines';
import { lookOfUnit, saysTotal } from '../words/labels';

const MAY_CLOSE = /^(?:tot|som|sum|suma|subtot|ukupno|razem)/i;
const MOST_MEASUREMENTS = 500;

/**
 * A position may be measured in the rows below its text, and have its figures in a last one such as
 * "SOMMANO m²" or "Total m³". If the line at the end is such a row, this joins them into one.
 */
export function joinMeasured(lines: Line[]): void {
  const last = lines[lines.length - 1];
  if (last?.kind !== 'position' || last.quantity === null) return;
  if (last.description !== '' && !isClosing(last)) return;
  const start = headOf(lines);
  const head = lines[start];
  const between = lines.slice(start + 1, -1);
  // A row with no text only closes a position that has its unit and waits for its quantity.
  if (!head || (last.description === '' && head.kind !== 'position')) {
    if (last.description !== '' && last.unit === '') lines[lines.length - 1] = asTotal(last);
    return;
  }
  const named = lookOfUnit(last.description.replace(/^\S+\s*|[\s.:]+$/g, ''));
  const own = head.kind === 'position' ? head : undefined;
  lines.splice(start, Infinity, {
    ...last,
    number: head.number,
    description: head.description,
    longText: between.reduce(
      (text, { description }) => joinTexts(text, description),
      head.longText,
    ),
    unit: last.unit || own?.unit || (named.kind === 'none' ? '' : named.unit),
    code: own?.code ?? last.code,
    role: own?.role ?? last.role,
    isLumpSum: last.isLumpSum || named.kind === 'lumpSum',
  });
}

function isClosing({ description, unit }: BillPosition): boolean {
  if (!MAY_CLOSE.test(description) || saysTotal(description.split(' ')[0]!) !== 'surely')
    return false;
  // A "total station" has a unit of its own, and more words.
  return unit === '' || !/ [^\d\W]{4}/.test(description);
}

/** The index of the numbered row above, if only texts and bare measurements lie between. Else -1. */
function headOf(lines: Line[]): number {
  for (let at = lines.length - 2; at >= 0 && at > lines.length - MOST_MEASUREMENTS; at--) {
    const line = lines[at]!;
    if (line.number !== '') return line.kind !== 'position' || line.quantity === null ? at : -1;
    if (line.kind === 'position' && (line.unit !== '' || line.price !== null)) break;
  }
  return -1;
}

function asTotal(position: BillPosition): Line {
  const line = textLine(position.key, position.cell!, position.description);
  return { ...line, amount: amountOf(position) };
}
