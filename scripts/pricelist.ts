import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';

import { DECIMALS, decimalText, type Price } from '@/domain/numbers/decimal';
import { createLocale } from '@/i18n/locale';
import {
  checkFileSize,
  COLUMN_ROLES,
  type ImportChoices,
  type ImportPreview,
  openWorkbook,
  previewImport,
  type Question,
  Refusal,
  type Workbook,
} from '@/import';
import { questionText } from '@/screens/pricelists/import/question-text';
import { columnLetters } from '@/spreadsheet/read/column-letters';

import { readOptions, Stop } from './lib/pricelist-options';

const locale = createLocale('en');
const { t } = locale;

/** The options that answer each of the preview's questions. */
const ANSWERS: Record<Question['kind'], string> = {
  sameItems: '--sheet NAME or --sheet all',
  lostSheet: '--sheet NAME',
  changedColumn: '--columns',
  discountTaken: '--columns discount=- if it is, or discount=LETTER to take it off',
  decimal: '--decimal . or --decimal ,',
  taxIncluded: '--tax-included RATE, or 0 for none',
  gross: '--tax-included RATE, or 0 for none',
  rate: '--rate CODE=WORTH',
  currencies: '--currency CODE and --rate CODE=WORTH',
};

async function main() {
  const { file, sheet, choices, currency } = readOptions(process.argv.slice(2));
  const workbook = await openWorkbook(load(file));
  const sheets: Partial<ImportChoices> =
    sheet === 'all' ? { moreSheets: 'all' } : { sheet: sheet && sheetName(workbook, sheet) };
  const preview = await previewImport(workbook, { ...choices, ...sheets }, { currency });
  stopWhereTheAppAsks(preview, choices, currency);
  if (preview.otherSheets.length > 0 && sheet === undefined) {
    console.error(t('import.otherSheets', { sheets: preview.otherSheets.join(', ') }));
  }
  if (preview.ignoresDiscounts) console.error(t('import.discountUnused'));
  if (preview.stoppedAtRow) console.error(t('import.stoppedAtRow', { row: preview.stoppedAtRow }));
  const guessed = preview.columns.find(({ role, guessed }) => role === 'price' && guessed);
  if (guessed) console.error(t('import.priceGuessed', { column: guessed.letter }));
  console.log(toJson(report(preview)));
}

function load(file: string): Uint8Array {
  // npm runs scripts in the project's root, wherever it was called from.
  const path = resolve(process.env.INIT_CWD ?? '', file);
  try {
    const stats = statSync(path);
    if (stats.isFile()) checkFileSize(stats.size);
    return readFileSync(path);
  } catch (error) {
    throw error instanceof Refusal
      ? error
      : new Stop(`Cannot read ${file}: ${(error as Error).message}`);
  }
}

function sheetName({ sheets }: Workbook, wanted: string): string {
  const sheet = sheets[Number(wanted) - 1] ?? sheets.find(({ name }) => name === wanted);
  if (sheet) return sheet.name;
  const list = sheets.map(({ name }, index) => `${index + 1} ${name}`.trim()).join(', ');
  throw new Stop(`There is no sheet ${wanted}. The file has: ${list}.`);
}

function stopWhereTheAppAsks(preview: ImportPreview, choices: ImportChoices, currency?: string) {
  const { missing, questions, accepted, rejected, columns } = preview;
  for (const role of COLUMN_ROLES) {
    const index = choices.columns?.[role]?.index;
    if (index !== undefined && !columns.some((column) => column.index === index)) {
      throw new Stop(`Column ${columnLetters(index)}, given for ${role}, is empty.`);
    }
  }
  if (missing.length > 0) {
    const headers = missing.map((role) => t(`import.role.${role}`).toLowerCase()).join(', ');
    const options = missing.includes('unit') ? '--columns, or --unit for all rows' : '--columns';
    throw new Stop(`${t('import.missingColumns', { headers })} (${options})`);
  }
  if (questions.length > 0) {
    const lines = questions.map(
      (question) => `${questionText(question, locale, currency)} (${ANSWERS[question.kind]})`,
    );
    throw new Stop(lines.join('\n'));
  }
  if (accepted.length + rejected.length === 0) throw new Stop(t('import.noRows'));
}

function report(preview: ImportPreview) {
  const price = (value: Price | null) =>
    value === null ? null : decimalText(value, DECIMALS.price, DECIMALS.cents);
  return {
    sheet: preview.sheet || null,
    moreSheets: preview.moreSheets,
    otherSheets: preview.otherSheets,
    encoding: preview.encoding,
    columns: preview.columns.flatMap(({ role, letter, header, guessed }) =>
      role ? [{ role, letter, header, guessed }] : [],
    ),
    unknownUnits: preview.unknownUnits.map(({ spelling, count, unit }) => ({
      spelling,
      count,
      kept: unit !== null,
    })),
    accepted: preview.accepted.map((item) => ({
      sheet: item.sheet,
      row: item.row,
      code: item.code || null,
      description: item.description,
      unit: item.unit,
      price: price(item.unitPrice),
      category: item.category || null,
      cost: price(item.cost) ?? undefined,
      packSize: item.packSize === null ? undefined : decimalText(item.packSize, DECIMALS.quantity),
      listPrice: price(item.listPrice) ?? undefined,
      discountGroup: item.discountGroup || undefined,
      taxRate: item.taxRate === null ? undefined : decimalText(item.taxRate, DECIMALS.percent),
      breaks:
        item.breaks.length === 0
          ? undefined
          : item.breaks.map((each) => ({
              from: decimalText(each.from, DECIMALS.quantity),
              price: price(each.price),
            })),
      labour: price(item.labour) ?? undefined,
      material: price(item.material) ?? undefined,
      parentText: item.parentText || undefined,
      longText: item.longText || undefined,
      barcode: item.barcode || undefined,
      makerCode: item.makerCode || undefined,
    })),
    rejected: preview.rejected.map((row) => ({
      ...row,
      reason: t(`import.rejected.${row.reason}`),
    })),
    skipped: preview.skipped.map((row) => ({ ...row, reason: t(`import.skipped.${row.reason}`) })),
  };
}

/** One row of the list to a line. */
function toJson(result: object): string {
  const value = (part: unknown) =>
    Array.isArray(part) && part.length > 0
      ? `[\n${part.map((row) => `    ${JSON.stringify(row)}`).join(',\n')}\n  ]`
      : JSON.stringify(part);
  return `{\n${Object.entries(result)
    .map(([key, part]) => `  "${key}": ${value(part)}`)
    .join(',\n')}\n}`;
}

main().catch((error: unknown) => {
  if (!(error instanceof Refusal || error instanceof Stop)) throw error;
  console.error(
    error instanceof Refusal
      ? t(`import.refusal.${error.code}`, { format: error.format })
      : error.message,
  );
  process.exitCode = 1;
});
