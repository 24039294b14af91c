import type { DocumentHeader } from './document';
import {
  type DocumentContext,
  FIELDS,
  fieldsThatAre,
  type PublicDocument,
  type PublicLine,
  type Visibility,
} from './fields';
import { isForClient } from './kinds';
import { isGoods, type LineFields } from './line';

function printedValues(table: Record<string, Visibility>, ...except: string[]) {
  const keys = fieldsThatAre('printed', table).filter((key) => !except.includes(key));
  return (record: object) => keys.map((key) => (record as Record<string, unknown>)[key]);
}

const PRINTED = {
  // A signature stands under the fingerprint, so it cannot be part of it.
  header: printedValues(FIELDS.header, 'signature'),
  line: printedValues(FIELDS.line, 'measurements', 'bill', 'baseIds'),
  company: printedValues(FIELDS.settings),
  client: printedValues(FIELDS.client),
  project: printedValues(FIELDS.project),
};

/** Edits share the lines that they leave alone, so a keystroke hashes one line and not them all. */
const lineHashes = new WeakMap<PublicLine, number>();

/**
 * Changes whenever what the reader of a document sees does. A private cost, a delivery or a change of
 * status leaves it as it is, and undoing an edit brings it back.
 */
export function fingerprintOf({ header, lines }: PublicDocument, context: DocumentContext): string {
  const { company, client, project } = context;
  const about = isForClient(header) && [PRINTED.client(client), PRINTED.project(project)];
  const measured =
    header.showMeasurements && lines.map((line) => isGoods(line) && line.measurements);
  const linesHash = lines.reduce((sum, line) => mix(sum, hashOfLine(line)), lines.length);
  return `${hash([PRINTED.header(header), PRINTED.company(company), about, measured])}/${linesHash}`;
}

function hashOfLine(line: PublicLine): number {
  let known = lineHashes.get(line);
  if (known === undefined) lineHashes.set(line, (known = hash(valuesOfLine(line))));
  return known;
}

/** What only a bill's lines have is left out for the others, whose kept copies must still match. */
function valuesOfLine(line: PublicLine): unknown[] {
  const values = PRINTED.line(line);
  if (!line.bill) return values;
  return [values, { ...line.bill, key: null }, line.kind === 'percent' && line.baseIds];
}

/** Copies that were kept by the first release carry a fingerprint of fewer fields. */
export function isVersion1Fingerprint(fingerprint: string): boolean {
  return fingerprint.includes(':');
}

/** That fingerprint, from the stored rows. It tells whether such a copy is still current. */
export function version1Fingerprint(h: DocumentHeader, lines: readonly LineFields[]): string {
  const heading = [h.title, h.number, h.date, h.validUntil, h.terms, h.noTaxNote];
  const money = [h.discountRate, `${h.discountAmount}`, h.depositRate, h.currency];
  const tax = [h.chargesTax, h.taxName, h.vatRate];
  const order = [h.supplier, h.neededBy, h.deliveryAddress, h.willCollect];
  const layout = [h.showMeasurements, h.sectionTotalsOnly];
  const measured = h.showMeasurements ? lines.map((line) => line.measurements) : null;
  const linesHash = lines.reduce((sum, line) => {
    const { kind, code, description, note, unit, option } = line;
    const words = [kind === 'section', code, description, note, unit, option];
    const figures = [line.quantity, line.unitPrice, line.vatRate, line.packSize];
    return mix(sum, hash([words, figures, `${line.creditAmount}`]));
  }, lines.length);
  return `${hash([heading, money, tax, order, layout, measured])}:${linesHash}`;
}

/** FNV-1a. */
function hash(values: unknown): number {
  const text = JSON.stringify(values, (_key, value: unknown) =>
    typeof value === 'bigint' ? `${value}` : value,
  );
  let sum = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) sum = mix(sum, text.charCodeAt(at));
  return sum;
}

function mix(sum: number, value: number): number {
  return Math.imul(sum ^ value, 0x01000193);
}
