import { fstatSync, openSync, readFileSync, readSync } from 'node:fs';
import { resolve } from 'node:path';

import { createLocale } from '@/i18n/locale';
import {
  checkFileSize,
  COLUMN_ROLES,
  type ImportChoices,
  type ImportPreview,
  openWorkbook,
  previewImport,
  type Question,
  type Workbook,
} from '@/import';
import { fileOfBytes, isCatalogue, type SourceFile } from '@/import/formats/catalogue';
import { questionText, refusalText } from '@/screens/pricelists/import/question-text';
import { columnLetters } from '@/spreadsheet/read/column-letters';

import { catalogueReport } from './lib/catalogue-report';
import { Stop, toJson } from './lib/command';
import { itemJson } from './lib/item-json';
import { readOptions } from './lib/pricelist-options';

const locale = createLocale('en');
const { t } = locale;

/** The options that answer each of the preview's questions. */
const ANSWERS: Record<Question['kind'], string> = {
  sameItems: '--sheet NAME or --sheet all',
  lostSheet: '--sheet NAME',
  changedColumn: '--columns',
  discountTaken: '--columns discount=- if it is, or discount=LETTER to take it off',
  ownDiscount: '--columns discount=LETTER to take a discount off, or discount=- for none',
  noteDiscount: '--title-discount take or --title-discount leave',
  decimal: '--decimal . or --decimal ,',
  taxIncluded: '--tax-included RATE, or 0 for none',
  gross: '--tax-included RATE, or 0 for none',
  rate: '--rate CODE=WORTH',
  currencies: '--currency CODE and --rate CODE=WORTH',
};

const answerTo = (question: Question) =>
  'sheet' in question ? '--sheet NAME, to read each by itself' : ANSWERS[question.kind];

async function main() {
  const options = readOptions(process.argv.slice(2));
  const { sheet, choices, currency } = options;
  const files = options.files.map(openFile);
  if (await isCatalogue(files))
    return console.log(toJson(await catalogueReport(files, options, locale)));

  const [file] = files as [SourceFile];
  checkFileSize(file.size);
  const workbook = await openWorkbook(await file.readPart(0, file.size));
  const sheets: Partial<ImportChoices> =
    sheet === 'all' ? { moreSheets: 'all' } : { sheet: sheet && sheetName(workbook, sheet) };
  const preview = await previewImport(workbook, { ...choices, ...sheets }, { currency });
  stopWhereTheAppAsks(preview, choices, currency);
  if (preview.sheetsToOffer.length > 0) {
    console.error(t('import.otherSheets', { sheets: preview.sheetsToOffer.join(', ') }));
  }
  if (preview.ignoresDiscounts)
    console.error(`${t('import.discountUnused')}. ${t('import.discountRule')}`);
  for (const { text } of preview.noteDiscounts.filter(({ steps }) => !steps))
    console.error(
      `${t('import.noteDiscount.left', { text })}. ${t('import.noteDiscount.notForAll')}`,
    );
  if (preview.stoppedAtRow) console.error(t('import.stoppedAtRow', { row: preview.stoppedAtRow }));
  const guessed = preview.columns.find(({ role, guessed }) => role === 'price' && guessed);
  if (guessed) console.error(t('import.priceGuessed', { column: guessed.letter }));
  console.log(toJson(report(preview)));
}

function openFile(name: string): SourceFile {
  try {
    // npm runs scripts in the project's root, wherever it was called from.
    const descriptor = openSync(resolve(process.env.INIT_CWD ?? '', name), 'r');
    const stats = fstatSync(descriptor);
    // A pipe has no size, and can be read only once.
    if (!stats.isFile()) return fileOfBytes(name, readFileSync(descriptor));
    return {
      name,
      size: stats.size,
      async readPart(start, end) {
        const bytes = new Uint8Array(end - start);
        return bytes.subarray(0, readSync(descriptor, bytes, 0, bytes.length, start));
      },
    };
  } catch (error) {
    throw new Stop(`Cannot read ${name}: ${(error as Error).message}`);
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
      (question) => `${questionText(question, locale, currency)} (${answerTo(question)})`,
    );
    throw new Stop(lines.join('\n'));
  }
  if (accepted.length + rejected.length === 0) throw new Stop(t('import.noRows'));
}

function report(preview: ImportPreview) {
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
      ...itemJson(item),
    })),
    rejected: preview.rejected.map((row) => ({
      ...row,
      reason: t(`import.rejected.${row.reason}`),
    })),
    skipped: preview.skipped.map((row) => ({ ...row, reason: t(`import.skipped.${row.reason}`) })),
  };
}

main().catch((error: unknown) => {
  const message = error instanceof Stop ? error.message : refusalText(error, t);
  if (message === undefined) throw error;
  console.error(message);
  process.exitCode = 1;
});
