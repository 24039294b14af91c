import { BillRefusal } from '@/domain/bills/refusal';
import { createLocale } from '@/i18n/locale';
import { BILL_ROLES, type BillChoices, type BillQuestion, previewBill } from '@/import/bill';

import { oneOf, readColumnPairs, readPercent, Stop } from './command';

export const SHEET_USAGE = `For a spreadsheet:
  --sheet NAME           read only this sheet, by name or by number; may be repeated
  --columns rate=F       the columns that are not found, or found wrong; - for none
  --decimal ,            the decimal mark of numbers such as 1.250
  --labour-share 40      the percentage of a split rate that is labour
  --encoding windows-1250  the encoding of a CSV file`;

export const SHEET_OPTIONS = {
  sheet: { type: 'string', multiple: true },
  columns: { type: 'string' },
  decimal: { type: 'string' },
  'labour-share': { type: 'string' },
  encoding: { type: 'string' },
} as const;

type Options = { sheet?: string[] } & Partial<
  Record<Exclude<keyof typeof SHEET_OPTIONS, 'sheet'>, string>
>;

const { t } = createLocale('en');

/** Reads a bill with the options as the preview's choices, and stops where the preview would ask. */
export async function readAnswered(source: Uint8Array, options: Options) {
  const { sheet, columns, decimal, encoding, 'labour-share': share } = options;
  const choices: BillChoices = {
    decimalMark:
      decimal === undefined ? undefined : oneOf('--decimal', ['.', ','] as const, decimal),
    labourShare: share === undefined ? undefined : readPercent('--labour-share', share),
    encoding,
  };
  let preview = await previewBill(source, undefined, choices);
  const [given] = Object.keys(options);
  if (given && !preview.spreadsheet) throw new Stop(`--${given} is only for a spreadsheet.`);
  const names = preview.spreadsheet?.sheets.map(({ name }) => name);
  if (names && (sheet ?? columns)) {
    const wanted = sheet?.map((given) =>
      names.includes(given) ? given : (names[Number(given) - 1] ?? oneOf('--sheet', names, given)),
    );
    const chosen = columns && Object.fromEntries(readColumnPairs(columns, BILL_ROLES));
    if (wanted)
      choices.sheets = Object.fromEntries(names.map((name) => [name, wanted.includes(name)]));
    if (chosen) choices.columns = Object.fromEntries(names.map((name) => [name, chosen]));
    preview = await previewBill(source, undefined, choices);
  }
  const questions = preview.spreadsheet?.questions ?? [];
  if (questions.length > 0) throw new Stop([...new Set(questions.map(questionText))].join('\n'));
  if (!preview.bill.entries.some(({ kind }) => kind === 'position'))
    throw new BillRefusal('noPositions');
  return preview;
}

function questionText(question: BillQuestion): string {
  if (question.kind === 'columns') {
    const { role, candidates } = question;
    const answers = candidates.map(
      ({ letter, header }) => `--columns ${role}=${letter} for "${header}"`,
    );
    return `${t(`bill.whichColumn.${role}`)} (${answers.join(', or ')})`;
  }
  const { row, text, readings } = question;
  const asked = t('import.decimalQuestion', {
    row,
    text,
    point: readings['.'],
    comma: readings[','],
  });
  return `${asked} (--decimal . or --decimal ,)`;
}
