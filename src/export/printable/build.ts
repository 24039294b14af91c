import type { DocumentContext, PublicDocument, PublicHeader } from '@/domain/documents/fields';
import { fingerprintOf } from '@/domain/documents/fingerprint';
import { isExtraWork, KINDS } from '@/domain/documents/kinds';
import type { ColumnKey, Printable, PrintedRow } from '@/domain/documents/printable';
import { priceDocument } from '@/domain/pricing/pricing';

import { addressedInFull, addressedToSupplier, taxNumberLine } from './addressing';
import { linesOf, type Reader } from './reader';
import { printedRows } from './rows';
import { printedTotals } from './totals';

/** A list goes to a supplier as an order, or in full to the office, as an estimate does to its client. */
export type Version = 'full' | 'order';

const LETTER_REGIONS = 'BZ CA CL CO CR DO GT MX NI PA PH PR SV US VE'.split(' ');
const COLUMNS: ColumnKey[] = [
  'code',
  'description',
  'packs',
  'quantity',
  'unit',
  'unitPrice',
  'taxed',
  'rate',
  'amount',
];

export function buildPrintable(
  document: PublicDocument,
  context: DocumentContext,
  reader: Reader,
  version: Version = 'full',
): Printable {
  const { t } = reader;
  const { header } = document;
  const { companyName, headerLines, taxNumber } = context.company;
  const isOrder = version === 'order';
  const showsPrices = !isOrder || header.showsPricesToSupplier;
  const pricing = priceDocument(document.lines, header);
  const rows = printedRows(document, pricing, showsPrices, reader);
  const { email, parties, ...naming } = isOrder
    ? addressedToSupplier(header, reader)
    : addressedInFull(header, context, reader);
  const number = header.number ?? '';
  const reference = `${naming.heading} ${number}`.trim();

  return {
    ...naming,
    version: 2,
    fingerprint: fingerprintOf(document, context),
    decimals: header.decimals,
    language: reader.language,
    paper: LETTER_REGIONS.includes(reader.region ?? '') ? 'letter' : 'a4',
    number,
    company: { name: companyName, lines: linesOf(headerLines, taxNumberLine(taxNumber, reader)) },
    facts: factsOf(header, context, reader),
    parties: parties.filter(({ lines }) => lines.length > 0),
    columns: columnsOf(rows, header, reader),
    rows,
    optionsHeading: t('printed.options'),
    totals:
      showsPrices && KINDS[header.kind].hasTotals ? printedTotals(document, pricing, reader) : [],
    notes: [
      { label: '', lines: linesOf(!header.chargesTax && header.noTaxNote) },
      { label: t('printed.terms'), lines: linesOf(header.terms) },
    ].filter(({ lines }) => lines.length > 0),
    signing: KINDS[header.kind].isSigned ? signingOf(header, reader) : null,
    mail: {
      to: email,
      subject: linesOf(reference, naming.title || companyName).join(' · '),
      body: t('printed.mail', { document: reference, company: companyName }).trim(),
    },
  };
}

function factsOf(header: PublicHeader, { parent }: DocumentContext, { t, format }: Reader) {
  const { date, validUntil, neededBy } = header;
  return [
    { label: t('printed.date'), text: format.date(date) },
    { label: t('printed.validUntil'), text: validUntil ? format.date(validUntil) : '' },
    { label: t('printed.neededBy'), text: neededBy ? format.date(neededBy) : '' },
    {
      label: t('printed.addsTo'),
      text: parent && isExtraWork(header) ? (parent.number ?? parent.title) : '',
    },
  ].filter(({ text }) => text);
}

function columnsOf(rows: PrintedRow[], { taxName, bill }: PublicHeader, { t, format }: Reader) {
  const labelOf = (key: Exclude<ColumnKey, 'rate'>) =>
    t(`printed.columns.${key === 'code' && bill ? 'number' : key}`);
  return COLUMNS.filter((key) => key === 'description' || rows.some((row) => row[key])).map(
    (key) => ({
      key,
      label: key === 'rate' ? format.taxName(taxName) : labelOf(key),
    }),
  );
}

function signingOf({ signature }: PublicHeader, { t, format }: Reader) {
  const caption = signature
    ? `${signature.name} · ${format.dateTime(signature.signedAt)}`
    : t('printed.signHere');
  return { label: t('printed.acceptance'), caption, signature };
}
