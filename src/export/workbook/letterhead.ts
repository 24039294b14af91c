import { toByteArray } from 'base64-js';

import type { Logo } from '@/domain/directory/logo';
import type { Passage, Printable } from '@/domain/documents/printable';
import type { CellStyle, Picture, Sketch } from '@/spreadsheet/write/sheet';

import { fitted, LOGO_BOX, SIGNATURE_BOX } from '../paper';
import type { Grid } from './grid';
import { STYLES } from './styles';

/** Kept low, with addresses on one line, because it is frozen along with the table's header. */
export function addLetterhead(
  grid: Grid,
  printable: Printable,
  logo: Logo | null,
): Picture | undefined {
  const { company, heading, number, title, facts, parties } = printable;
  const halves = (left: [string, CellStyle], right: [string, CellStyle], padding = 1, least = 0) =>
    grid.add(
      [
        { text: left[0], style: left[1], span: grid.left },
        { text: right[0], style: right[1], span: grid.right },
      ],
      padding,
      least,
    );
  const dates = facts.map(({ label, text }) => `${label}: ${text}`).join('\n');
  const size = logo && fitted(logo, { ...LOGO_BOX, height: LOGO_BOX.height - 8 });

  if (size) {
    halves(['', STYLES.company], [heading, STYLES.heading], 1, size.height + 4);
    halves([company.name, STYLES.strong], [number, STYLES.number], 1, 1);
    halves([contactText(company.lines), STYLES.small], [dates, STYLES.facts]);
  } else {
    const [first = '', ...others] = company.lines;
    halves([company.name, STYLES.company], [heading, STYLES.heading]);
    halves([first, STYLES.firstContact], [number, STYLES.number], 0, 1);
    halves([contactText(others), STYLES.small], [dates, STYLES.facts]);
  }
  for (let at = 0; at < parties.length; at += 2) {
    const row = (textOf: (party: Passage) => string, style: CellStyle, padding?: number) => {
      const [left, right] = parties.slice(at, at + 2).map(textOf);
      if (left || right) halves([left ?? '', style], [right ?? '', style], padding);
    };
    row(({ label }) => label, STYLES.label, 8);
    row(({ lines }) => lines[0] ?? '', STYLES.strong);
    row(({ lines }) => lines.slice(1).join(', '), STYLES.small);
  }
  if (title) grid.add([{ text: title, style: STYLES.title, span: grid.columns.length }], 10);
  else grid.skip(10);

  if (!logo || !size) return undefined;
  return {
    ...size,
    row: 0,
    column: 0,
    description: company.name,
    format: logo.format,
    bytes: toByteArray(logo.base64),
  };
}

function contactText(lines: string[]): string {
  return lines.join(lines.length > 4 ? ' · ' : '\n');
}

/** The terms and the signature, or a place for one. */
export function addClosing(grid: Grid, { notes, signing }: Printable): Sketch | undefined {
  const across = (text: string, style: CellStyle, padding: number) =>
    grid.add([{ text, style, span: grid.columns.length }], padding);

  for (const { label, lines } of notes) {
    grid.startBlock();
    if (label) across(label, STYLES.label, 16);
    else grid.skip(10);
    lines.forEach((line, index) => {
      if (index > 0) grid.startBlock();
      across(line, STYLES.terms, 2);
    });
  }
  if (!signing) return undefined;

  // It stays with what is above it: a signature alone on a page would sign nothing.
  across(signing.label, STYLES.label, 16);
  const row = grid.rows.length;
  grid.skip(signing.signature ? SIGNATURE_BOX.height + 2 : 40);
  grid.add([{ text: signing.caption, style: STYLES.signingLine, span: grid.left }], 3);
  if (!signing.signature) return undefined;

  const size = fitted(signing.signature, SIGNATURE_BOX);
  const strokes = strokesOf(signing.signature.path, size.scale);
  return { ...size, row, column: 0, description: signing.caption, strokes };
}

/** A signature's path is absolute moves and lines. */
function strokesOf(path: string, scale: number): Sketch['strokes'] {
  return path
    .split('M')
    .map((stroke) =>
      [...stroke.matchAll(/(-?[\d.]+)[ ,]+(-?[\d.]+)/g)].map(
        ([, x, y]) => [Number(x) * scale, Number(y) * scale] as const,
      ),
    );
}
