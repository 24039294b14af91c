import { PERCENT_UNIT } from '@/domain/catalogue/units';
import { closingStart } from '@/domain/documents/arranging/placing';
import { isPriceMissing } from '@/domain/documents/document';
import type { PublicDocument, PublicLine } from '@/domain/documents/fields';
import { KINDS } from '@/domain/documents/kinds';
import { isCharge, isGoods, lacksQuantity, numbered } from '@/domain/documents/line';
import { alternativesIn, depthIn, outline } from '@/domain/documents/outline';
import type { PrintedRow } from '@/domain/documents/printable';
import { describeRow } from '@/domain/measuring/row';
import type { Cents } from '@/domain/numbers/decimal';
import { sumOf } from '@/domain/numbers/money';
import { materialPriceOf } from '@/domain/pricing/material-share';
import { choiceDifferences, optionAdditions } from '@/domain/pricing/options';
import { type Pricing, taxRateOf } from '@/domain/pricing/pricing';

import { withBillRows, withParentText } from './bill-rows';
import { figuresFor, linesOf, type Reader } from './reader';

type Charge = Extract<PublicLine, { unit: string }>;

export function printedRows(
  document: PublicDocument,
  pricing: Pricing,
  showsPrices: boolean,
  reader: Reader,
): PrintedRow[] {
  const { header, lines } = document;
  const { t, format } = reader;
  const figure = figuresFor(reader, header);
  const showsAmounts = showsPrices && KINDS[header.kind].hasTotals;
  const isItemised = !header.sectionTotalsOnly;
  const { sections, parents, isNested } = outline(lines);
  const offers = offersOf(document, pricing, reader);

  function itemise(row: PrintedRow, line: Charge, index: number) {
    const code = line.bill ? numberAndCode(line.bill.number, line.code) : line.code;
    if (code) row.code = code;
    row.unit = format.unit(line.unit, Number(line.quantity));
    if (!lacksQuantity(line)) row.quantity = figure.quantity(Number(line.quantity));
    if (line.kind === 'order' && line.packSize && line.quantity % line.packSize === 0) {
      const packs = format.number(line.quantity / line.packSize, 0);
      row.packs = `${packs} × ${format.quantity(line.packSize)}\u00a0${format.unit(line.unit, line.packSize)}`;
    }
    if (showsAmounts && pricing.rates.length > 1)
      row.rate = figure.percent(taxRateOf(line, header));
    if (row.rate && pricing.taxedParts.size > 0) {
      const taxed = pricing.taxedParts.get(index);
      row.taxed = figure.amount(taxed ?? pricing.amounts[index] ?? 0n);
      if (taxed !== undefined && line.kind === 'work')
        row.taxedPrice = figure.price(materialPriceOf(line, header.decimals)).value;
    }
    const base = pricing.percentBases.get(index);
    if (showsAmounts && base !== undefined) row.unitPrice = figure.amount(base);
    if (showsPrices && isGoods(line) && line.unitPrice !== null)
      row.unitPrice = figure.price(line.unitPrice);
  }

  function detailsOf(line: Charge): string[] {
    const measured = isItemised && header.showMeasurements && isGoods(line) && line.measurements;
    return linesOf(
      line.kind === 'credit' && t('printed.credit'),
      isAllowance(line) && t('printed.allowance'),
      !!line.bill?.isLumpSum && t('printed.lumpSum'),
      !!line.bill?.isAlternative && t('printed.alternativePosition'),
      line.note,
      ...(measured || []).map((row) => describeRow(row, line.unit, format.number)),
      lacksQuantity(line) && t('printed.quantityMissing'),
      showsPrices && isPriceMissing(line, header.kind) && t('printed.priceMissing'),
    );
  }

  function rowOf(line: PublicLine, index: number): PrintedRow {
    // A bill's sections have the client's numbers, which ours would contradict.
    const number = isNested && !header.bill && sections.get(index)?.number;
    const name = isItemised && isCharge(line) ? line.description : numbered(line);
    const row: PrintedRow = {
      kind: printedKind(line),
      depth: depthIn(parents[index]),
      description: number ? `${number} ${name}` : name,
      ...offers.get(index),
    };
    if (!pricing.isCounted[index]) row.isLeftOut = true;
    // No section's total holds a percent line or what is left out, so their amounts always show.
    const hasOwnAmount = row.kind !== 'work' || row.isLeftOut || isAllowance(line);
    if (showsAmounts && row.kind !== 'text' && (isItemised || hasOwnAmount))
      row.amount = figure.amount(pricing.amounts[index] ?? 0n);
    if (!isCharge(line)) return row;

    const details = [...detailsOf(line), ...(row.details ?? [])];
    if (details.length > 0) row.details = details;
    if (line.kind === 'credit') row.isCredit = true;
    if (isItemised) itemise(row, line, index);
    return row;
  }

  /** Work outside every section needs a total too, or the page would not add up. */
  function withLooseWorkSummed(rows: PrintedRow[]): PrintedRow[] {
    const isLoose = (index: number) => rows[index]?.depth === 0 && rows[index].kind !== 'section';
    return rows.flatMap((row, start) => {
      if (!isLoose(start)) return row;
      const inside = { ...row, depth: 1 };
      if (isLoose(start - 1)) return inside;
      const amounts: Cents[] = [];
      for (let at = start; isLoose(at); at++) {
        if (rows[at]?.kind === 'work' && pricing.isCounted[at])
          amounts.push(pricing.amounts[at] ?? 0n);
      }
      if (amounts.length === 0) return inside;
      const amount = showsAmounts && { amount: figure.amount(sumOf(amounts)) };
      return [{ kind: 'section', depth: 0, description: t('printed.work'), ...amount }, inside];
    });
  }

  function arranged(rows: PrintedRow[]): PrintedRow[] {
    if (!showsPrices) return rows.filter((row) => row.kind !== 'percent' && !row.isLeftOut);
    if (isItemised) return withBillRows(rows, lines);
    return withLooseWorkSummed(rows.map((row, index) => withParentText(row, lines[index])));
  }

  const rows = arranged(lines.map(rowOf));
  // A bill goes back with every heading that its client wrote.
  return lines.some(({ bill }) => bill) ? rows : withoutEmptySections(rows);
}

/**
 * Drops the headings with nothing under them, and the sum of nothing beside one that holds no work.
 * An empty alternative stays, since it is how a client picks "none of these".
 */
function withoutEmptySections(rows: PrintedRow[]): PrintedRow[] {
  const { sections } = outline(rows);
  const closing = closingStart(rows);
  return rows.flatMap((row, index): PrintedRow | [] => {
    const section = sections.get(index);
    if (!section || row.alternative) return row;
    const inside = rows.slice(index + 1, Math.min(section.end, closing));
    if (inside.some(({ kind, alternative }) => kind === 'work' || alternative)) return row;
    const { amount: _, ...heading } = row;
    return inside.every(({ kind }) => kind === 'section') ? [] : heading;
  });
}

function printedKind(line: PublicLine): PrintedRow['kind'] {
  if (!isCharge(line)) return line.kind;
  return line.unit === PERCENT_UNIT ? 'percent' : 'work';
}

const numberAndCode = (number: string, code: string) =>
  number === code ? code : `${number} ${code}`.trim();

const isAllowance = (line: PublicLine) => line.kind === 'work' && line.isAllowance;

/** What the reader may take or leave, by its line's index, with what that does to the total. */
function offersOf({ header, lines }: PublicDocument, { isCounted }: Pricing, reader: Reader) {
  const { t, format } = reader;
  const { parents } = outline(lines);
  const headingOf = (index: number) => lines[parents[index]?.index ?? -1];
  const offers = new Map<number, Pick<PrintedRow, 'option' | 'alternative' | 'details'>>();

  /** In an alternative that is not picked nothing can change the total, so an offer there has to wait. */
  function isOnHold(index: number, isTaken: boolean): boolean {
    let around = parents[index];
    if (!around || isCounted[around.index]) return false;
    while (around.parent && !isCounted[around.parent.index]) around = around.parent;
    const alternative = lines[around.index]?.description;
    if (!isTaken) offers.set(index, { details: [t('printed.onHold', { alternative })] });
    return true;
  }

  for (const [index, amount] of optionAdditions(lines, header)) {
    const line = lines[index];
    if (!line || !isCharge(line) || !line.option) continue;
    // Ticking it would add it to the position that it is meant to replace.
    if (line.bill?.isAlternative) continue;
    if (isOnHold(index, line.option === 'chosen')) continue;
    const adds = figuresFor(reader, header).money(amount);
    const caption = t(`printed.option.${line.option}`, { amount: adds.text });
    const section = headingOf(index)?.description ?? '';
    offers.set(index, { option: { lineId: line.id, state: line.option, adds, caption, section } });
  }

  const pickedIndexes = new Set(alternativesIn(lines).map(({ picked }) => picked));
  for (const [index, difference] of choiceDifferences(lines, header)) {
    const [line, heading] = [lines[index], headingOf(index)];
    if (!line || !heading) continue;
    const isPicked = pickedIndexes.has(index);
    if (isOnHold(index, isPicked)) continue;
    const effect = difference < 0n ? 'saves' : 'adds';
    const amount = format.money(difference < 0n ? -difference : difference, header);
    const caption = t(`printed.alternative.${isPicked ? 'picked' : effect}`, { amount });
    const choice = { sectionId: heading.id, section: heading.description };
    offers.set(index, { alternative: { ...choice, lineId: line.id, isPicked, caption } });
  }
  return offers;
}
