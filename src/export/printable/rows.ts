import { type Document, isPriceMissing, KINDS } from '@/domain/documents/document';
import { isPercentLine, type Line } from '@/domain/documents/line';
import { isOpenOption, type PrintedRow } from '@/domain/documents/printable';
import { describeRow } from '@/domain/measuring/row';
import type { Cents } from '@/domain/numbers/decimal';
import { sumOf } from '@/domain/numbers/money';
import { optionAdditions } from '@/domain/pricing/options';
import { type Pricing, taxRateOf } from '@/domain/pricing/pricing';

import { figuresFor, linesOf, type Reader } from './reader';

export function printedRows(
  { header, lines }: Document,
  pricing: Pricing,
  showsPrices: boolean,
  reader: Reader,
): PrintedRow[] {
  const { t, format } = reader;
  const figure = figuresFor(reader);
  const showsAmounts = showsPrices && KINDS[header.kind].hasTotals;
  const isItemised = !header.sectionTotalsOnly;
  const additions = showsAmounts ? optionAdditions(lines, header) : new Map<number, Cents>();
  const unitNames = new Map(
    [...new Set(lines.map(({ unit }) => unit))].map((unit) => [unit, format.unit(unit)]),
  );

  function section(description: string, amount: Cents): PrintedRow {
    return { kind: 'section', description, ...(showsAmounts && { amount: figure.money(amount) }) };
  }

  function itemise(row: PrintedRow, line: Line, index: number) {
    const base = pricing.percentBases.get(index);
    if (line.code) row.code = line.code;
    row.unit = unitNames.get(line.unit);
    row.quantity = figure.quantity(line.quantity);
    if (header.kind !== 'estimate' && line.packSize && line.quantity % line.packSize === 0) {
      const packs = format.number(line.quantity / line.packSize, 0);
      row.packs = `${packs} × ${format.quantity(line.packSize)}\u00a0${row.unit}`;
    }
    if (showsAmounts && pricing.rates.length > 1)
      row.rate = figure.percent(taxRateOf(line, header));
    if (!showsPrices || row.isCredit) return;
    if (base === undefined && line.unitPrice !== null) row.unitPrice = figure.price(line.unitPrice);
    if (base !== undefined && showsAmounts) row.unitPrice = figure.money(base);
  }

  function detailsOf(line: Line): string[] {
    const isCredit = line.creditAmount !== null;
    const measured = (isItemised && header.showMeasurements && line.measurements) || [];
    return linesOf(
      isCredit && t('printed.credit'),
      line.note,
      ...measured.map((row) => describeRow(row, line.unit, format.number)),
      showsPrices && !isCredit && isPriceMissing(line, header.kind) && t('printed.priceMissing'),
    );
  }

  let heading = '';
  function rowOf(line: Line, index: number): PrintedRow {
    const amount = pricing.amounts[index] ?? 0n;
    if (line.isHeading) {
      heading = line.description;
      return section(heading, amount);
    }

    const row: PrintedRow = {
      kind: isPercentLine(line) ? 'percent' : 'work',
      description: line.description,
    };
    const details = detailsOf(line);
    if (details.length > 0) row.details = details;
    if (line.creditAmount !== null) row.isCredit = true;
    if (isItemised) itemise(row, line, index);
    // No section's total holds a percent line or an open option, so theirs always show.
    if (showsAmounts && (isItemised || !countsInSection(line))) row.amount = figure.money(amount);
    if (line.option) {
      const adds = figure.money(additions.get(index) ?? 0n, header.currency);
      const caption = t(`printed.option.${line.option}`, { amount: adds.text });
      row.option = { lineId: line.id, state: line.option, adds, caption, section: heading };
    }
    return row;
  }

  const rows = lines.map(rowOf);
  if (!showsPrices) return rows.filter((row) => row.kind !== 'percent' && !isOpenOption(row));
  if (isItemised) return rows;

  // Work above the first heading needs a total too, or the page would not add up.
  const firstHeading = lines.findIndex((line) => line.isHeading);
  const loose = lines
    .slice(0, firstHeading < 0 ? undefined : firstHeading)
    .flatMap((line, index) => (countsInSection(line) ? [pricing.amounts[index] ?? 0n] : []));
  return loose.length > 0 ? [section(t('printed.work'), sumOf(loose)), ...rows] : rows;
}

function countsInSection(line: Line): boolean {
  return !isPercentLine(line) && line.option !== 'open';
}
