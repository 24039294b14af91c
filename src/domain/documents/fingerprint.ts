import type { Document } from './document';
import type { Line } from './line';

/** Edits share the lines that they leave alone, so a keystroke hashes one line and not them all. */
const lineHashes = new WeakMap<Line, number>();

/**
 * A fingerprint of what the reader of a document sees. A private cost, a delivery or a change of
 * status leaves it as it is, and undoing an edit brings it back.
 */
export function editionOf({ header: h, lines }: Document): string {
  const heading = [h.title, h.number, h.date, h.validUntil, h.terms, h.noTaxNote];
  const money = [h.discountRate, `${h.discountAmount}`, h.depositRate, h.currency];
  const tax = [h.chargesTax, h.taxName, h.vatRate];
  const order = [h.supplier, h.neededBy, h.deliveryAddress, h.willCollect];
  const layout = [h.showMeasurements, h.sectionTotalsOnly];
  const measured = h.showMeasurements ? lines.map((line) => line.measurements) : null;
  const linesHash = lines.reduce((sum, line) => mix(sum, hashOfLine(line)), lines.length);
  return `${hash([heading, money, tax, order, layout, measured])}:${linesHash}`;
}

function hashOfLine(line: Line): number {
  let known = lineHashes.get(line);
  if (known === undefined) {
    const words = [line.isHeading, line.code, line.description, line.note, line.unit, line.option];
    const figures = [line.quantity, line.unitPrice, line.vatRate, line.packSize];
    lineHashes.set(line, (known = hash([words, figures, `${line.creditAmount}`])));
  }
  return known;
}

/** FNV-1a. */
function hash(values: unknown): number {
  const text = JSON.stringify(values);
  let sum = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) sum = mix(sum, text.charCodeAt(at));
  return sum;
}

function mix(sum: number, value: number): number {
  return Math.imul(sum ^ value, 0x01000193);
}
