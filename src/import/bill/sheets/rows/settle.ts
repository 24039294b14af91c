import type { BillPosition } from '@/domain/bills/bill';
import { BillRefusal } from '@/domain/bills/refusal';
import { ONE_UNIT } from '@/domain/numbers/decimal';
import { forEachInSteps, type Pace } from '@/pacing/pace';
import { columnLetters } from '@/spreadsheet/read/column-letters';

import { isBeneath, isCapitals, stemOf } from '../../../table/outline';
import { amountOf, type Line, type TextLine, textLine } from '../lines';
import {
  headsRecap,
  nameKey,
  roleInText,
  saysTotal,
  splitHeading,
  taxKindOf,
} from '../words/labels';
import { CASH_DISCOUNT, PRIME_COST, REDUCTION, RESTATED, SURCHARGE, TAX } from '../words/words';
import { asPercentage } from './percentages';
import { Runs } from './runs';

const LONGEST_TAX_LABEL = 40;
/** A longer text with no figure beside it is a sentence, and no label. */
const LONGEST_BLANK_LABEL = 80;
const TOTAL_OF = /^total (\S+)$/i;
const LARGEST = Number.MAX_SAFE_INTEGER;

/**
 * Tells totals, recaps, percentages and lump sums from plain text, by their words, their figures and
 * their neighbours. In a `schedule` no row has a unit or a quantity, and each numbered one is a lump sum.
 */
export async function settleLines(lines: Line[], kind: 'bill' | 'schedule' | 'recap', pace: Pace) {
  const runs = new Runs(lines);
  const names = new Set<string>();
  let isInRecap = kind === 'recap';
  let followsSum = false;
  let followsTax = false;

  let headings: Set<string> | undefined;
  /** A recap may come first, and name sections that are still to come. */
  const namesHeading = (name: string) => {
    headings ??= new Set(
      lines.flatMap((line) =>
        line.kind === 'text' && !line.amount ? nameKey(line.description) : [],
      ),
    );
    return name !== '' && headings.has(name);
  };

  let totalled: Set<string> | undefined;
  /** Whether some row reads "Total" and then this number. */
  const isTotalled = (number: string) => {
    totalled ??= new Set(lines.flatMap(({ description }) => TOTAL_OF.exec(description)?.[1] ?? []));
    return totalled.has(number);
  };

  const isAboveTotal = (at: number) =>
    lines[at]!.description.includes('%') &&
    saysTotal(lines[at + 1]?.description ?? '') === 'surely';

  function settleText(line: TextLine, at: number): Line {
    const { description, amount } = line;
    const isProse =
      amount === null && description.length > LONGEST_BLANK_LABEL && !isCapitals(description);
    if (isProse && !line.isInPercent && kind !== 'schedule') return line;
    const says = saysTotal(description);
    if (says === 'carried') return { ...line, kind: 'carried' };
    const mayBeTax = followsSum && (amount !== null || description.length <= LONGEST_TAX_LABEL);
    if (followsSum && RESTATED.starts(description)) return { ...line, kind: 'recap', amount: null };
    if (mayBeTax && TAX.isIn(description)) {
      followsTax ||= taxKindOf(description, false) !== 'net';
      return { ...line, kind: 'total' };
    }
    const isMarked = () =>
      amount !== null || isCapitals(description) || names.has(nameKey(description));
    if (
      says === 'surely' ||
      (says === 'maybe' && isMarked() && (amount !== null || !headsRecap(description)))
    )
      return { ...line, kind: 'total' };
    if (description === '' && line.number === '') return { ...line, kind: 'total' };
    // A numbered heading begins the next lot.
    if (line.number !== '') followsTax = false;
    if (followsTax && !isInRecap && isAboutPayment(line)) return { ...line, amount: null };
    const percentage = asPercentage(line, followsSum, isInRecap || isAboveTotal(at));
    if (percentage) return percentage;
    if (line.notPriced || line.isHeading) return line;

    const name = nameKey(description);
    const isRepeated = followsSum && names.has(name);
    if (name !== '') names.add(name);
    isInRecap ||= headsRecap(description);
    if (!amount && kind !== 'schedule') return line;
    const next = lines[at + 1];
    const headsNext = next !== undefined && isBeneath(next.number, stemOf(line.number));
    if (amount && runs.startsRunOf(at, amount, headsNext)) return { ...line, isHeading: true };
    if (amount && (isInRecap || isRepeated || namesHeading(name)))
      return { ...line, kind: 'recap' };
    if (amount && runs.endsRunOf(at, amount)) return { ...line, kind: 'total' };
    if (amount && (followsSum || kind === 'bill') && runs.isRepeated(amount)) {
      return { ...line, kind: 'recap' };
    }
    if (headsNext) return line;
    const isScheduled = kind === 'schedule' && line.number !== '' && !isInRecap;
    return amount || isScheduled ? asLumpSum(line) : line;
  }

  await forEachInSteps(lines, pace, (given, at) => {
    let line = given;
    if (line.kind === 'position' && line.quantity === null) line = handDownUnit(line, lines, at);
    if (line.kind === 'position' && line.unit === '')
      line = withoutUnit(line, lines[at + 1], isTotalled);
    if (line.kind === 'text') line = settleText(line, at);
    if (line.kind === 'text' && line.number === '')
      line = { ...line, ...splitHeading(line.description) };
    if (line.kind === 'position') {
      checkFigures(line);
      isInRecap = false;
      followsSum = followsTax = false;
    } else if (line.kind !== 'text' && line.kind !== 'carried') followsSum = true;
    lines[at] = line;
  });
}

/** Below the tax, a retention, a tax withheld or the sum payable is no part of the price. */
function isAboutPayment({ description, amount, rate }: TextLine): boolean {
  if (amount === null && !rate && !description.includes('%')) return false;
  if (CASH_DISCOUNT.isIn(description)) return true;
  return ![SURCHARGE, REDUCTION, PRIME_COST].some((words) => words.isIn(description));
}

function checkFigures({ quantity, price, number, cell }: BillPosition): void {
  if (Math.abs(quantity ?? 0) < LARGEST && Math.abs(price ?? 0) < LARGEST) return;
  throw new BillRefusal('badNumber', number || cell!.address);
}

/** A row with a unit and no quantity is the text of the rows beneath it that have only quantities. */
function handDownUnit(position: BillPosition, lines: Line[], at: number): Line {
  const { key, cell, number, description, longText, unit, price } = position;
  let next = at + 1;
  for (
    let line = lines[next];
    line?.kind === 'position' && line.unit === '' && price === null;
    line = lines[++next]
  ) {
    if (line.number !== '' && !isBeneath(line.number, stemOf(number))) break;
    line.unit = unit;
  }
  return next === at + 1 ? position : { ...textLine(key, cell!, description), number, longText };
}

/** Some programs give a chapter the quantity 1, and no unit. Any other such row counts pieces. */
function withoutUnit(
  position: BillPosition,
  next: Line | undefined,
  isTotalled: (number: string) => boolean,
): Line {
  const { key, cell, number, description, quantity } = position;
  const isChapter =
    quantity === ONE_UNIT && next && (isBeneath(next.number, stemOf(number)) || isTotalled(number));
  if (!isChapter) return { ...position, unit: 'u' };
  return {
    ...textLine(key, cell!, description),
    number,
    amount: amountOf(position),
    isHeading: true,
  };
}

function asLumpSum({ key, place, number, description, longText, amount }: TextLine): BillPosition {
  const column = place.columns.rate ?? place.columns.parts?.material.rate ?? place.columns.amount;
  return {
    kind: 'position',
    key,
    depth: 0,
    number,
    description,
    longText,
    parentText: '',
    code: '',
    unit: 'job',
    quantity: ONE_UNIT,
    price: amount || null,
    role: roleInText(description),
    isLumpSum: true,
    measurements: null,
    statedAmount: amount ? BigInt(amount) : null,
    cell: { ...place, address: columnLetters(column ?? 0) + place.row, labourShare: null },
  };
}
