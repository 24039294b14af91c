import type { PricelistKind } from '@/domain/catalogue/pricelist';
import type { Percent } from '@/domain/numbers/decimal';
import type { DecimalMark } from '@/domain/numbers/typed-number';

import { wordsOf } from '../table/header-meaning';
import type { ColumnRole, ImportChoices, LastImport } from './choices';
import { differInDigits, isSameHeader } from './find-columns';
import type {
  DecimalQuestion,
  ImportPreview,
  PreviewColumn,
  Question,
  TaxNotice,
} from './preview-types';

/** If one of these is read from another column than last time, the figures change unseen. */
const MONEY_ROLES: readonly ColumnRole[] = [
  'price',
  'discount',
  'priceBasis',
  'cost',
  'labour',
  'material',
];

/** The text that is kept with a list: the choices, and how the file looked when they were made. */
export function remember(choices: ImportChoices, preview: ImportPreview, currency: string): string {
  const { sheet, moreSheets, otherSheets, columns, decimalQuestion, decimalMark, taxIncluded } =
    preview;
  const last: LastImport = {
    sheets: sheet === '' ? undefined : [sheet, ...moreSheets],
    otherSheets,
    columns: {
      headers: columns.map(({ header }) => header),
      byRole: Object.fromEntries(MONEY_ROLES.map((role) => [role, headerOf(columns, role)])),
    },
    decimal:
      decimalQuestion && decimalMark
        ? { shown: markShownIn(decimalQuestion), chosen: decimalMark }
        : undefined,
    tax:
      taxIncluded === undefined
        ? undefined
        : { wording: taxWording(columns, preview.taxNotice), rate: taxIncluded },
    currency,
  };
  return JSON.stringify({ ...choices, decimalMark: undefined, taxIncluded: undefined, last });
}

/** The choices that a re-import starts from. */
export function recall(kept: string | null, kind: PricelistKind, currency: string): ImportChoices {
  const choices = JSON.parse(kept ?? '{}') as Omit<ImportChoices, 'kind'>;
  // The first release kept no description of the file, so only its chosen headers can be compared.
  const headers = MONEY_ROLES.map((role) => [role, choices.columns?.[role]?.header] as const);
  const last: LastImport = choices.last ?? { columns: { byRole: Object.fromEntries(headers) } };
  const rates = last.currency === currency ? choices.rates : undefined;
  return { ...choices, kind, decimalMark: undefined, rates, last };
}

export function sheetsToOffer(otherSheets: string[], { sheet, last }: ImportChoices): string[] {
  const passedOver = last?.otherSheets ?? (sheet === undefined ? [] : otherSheets);
  return otherSheets.filter((name) => !passedOver.includes(name));
}

export function markShownIn({ text }: DecimalQuestion): DecimalMark {
  return /\d,\d{3}/.test(text) ? ',' : '.';
}

/** Last time's answer about 1.250 says nothing about 1,300. */
export function decimalMarkFor(question: DecimalQuestion, { decimalMark, last }: ImportChoices) {
  return (
    decimalMark ??
    (last?.decimal?.shown === markShownIn(question) ? last.decimal.chosen : undefined)
  );
}

export function taxIncludedFor(
  columns: PreviewColumn[],
  notice: TaxNotice | null,
  { taxIncluded, last }: ImportChoices,
): Percent | undefined {
  return (
    taxIncluded ?? (last?.tax?.wording === taxWording(columns, notice) ? last.tax.rate : undefined)
  );
}

/** Dates are left out, since they change with each edition. */
function taxWording(columns: PreviewColumn[], notice: TaxNotice | null): string {
  return [...wordsOf(headerOf(columns, 'price') ?? ''), notice?.kind, notice?.rate].join(' ');
}

/** Asks where a figure's column has gone, has been renamed, or has a newer twin beside it. */
export function changedColumn(columns: PreviewColumn[], { last }: ImportChoices): Question | null {
  const { byRole, headers } = last?.columns ?? {};
  const added = columns.filter(({ header }) => headers?.every((it) => !isSameHeader(it, header)));
  for (const role of MONEY_ROLES) {
    const [was, now] = [byRole?.[role], headerOf(columns, role)];
    // A file that lacks the costs leaves the list's own as they are.
    if (was === undefined || (now === undefined && role !== 'price' && added.length === 0))
      continue;
    const hasTwin = added.some(({ header }) => differInDigits(header, was));
    if (now === undefined || !isSameHeader(was, now) || hasTwin)
      return { kind: 'changedColumn', role, was };
  }
  return null;
}

function headerOf(columns: PreviewColumn[], role: ColumnRole): string | undefined {
  return columns.find((column) => column.role === role)?.header;
}
