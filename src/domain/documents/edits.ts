import { geometryOf } from '../measuring/geometry';
import type { Document, DocumentFields } from './document';
import { isCredit, isPercentLine, type Line } from './line';

/**
 * An edit makes a new document and shares every line that it leaves alone. Undo is then a list of
 * documents, and what to save or redraw is found by comparing references.
 */
export type Edit = (document: Document) => Document;

export function changeHeader(fields: Partial<DocumentFields>): Edit {
  return (document) =>
    changesNothing(document.header, fields)
      ? document
      : { ...document, header: { ...document.header, ...fields } };
}

export function changeLine(id: string, fields: Partial<Line>): Edit {
  return (document) => {
    const index = document.lines.findIndex((line) => line.id === id);
    const line = document.lines[index];
    if (!line || changesNothing(line, fields)) return document;
    const lines = [...document.lines];
    lines[index] = withoutStaleRows(line, { ...line, ...fields });
    return { ...document, lines };
  };
}

/** Changes a line, or adds it on its first change, so that one left blank is never stored. */
export function changeOrAddLine(blank: Line, fields: Partial<Line>, index?: number): Edit {
  return (document) =>
    document.lines.some((line) => line.id === blank.id)
      ? changeLine(blank.id, fields)(document)
      : addLines([{ ...blank, ...fields }], index)(document);
}

/** Adds at the end, or at `index`. */
export function addLines(added: readonly Line[], index?: number): Edit {
  return ({ header, lines }) => ({ header, lines: inserted(lines, index ?? lines.length, added) });
}

export function removeLine(id: string): Edit {
  return ({ header, lines }) => ({ header, lines: lines.filter((line) => line.id !== id) });
}

/** Moves a line so that it ends up at `index`. */
export function moveLine(id: string, index: number): Edit {
  return (document) => {
    const moved = document.lines.filter((line) => line.id === id);
    const others = document.lines.filter((line) => line.id !== id);
    return { ...document, lines: inserted(others, Math.max(0, index), moved) };
  };
}

/** Moves a line to the end of a heading's section. */
export function moveToSection(id: string, headingId: string): Edit {
  return (document) => {
    const others = document.lines.filter((line) => line.id !== id);
    return moveLine(id, sectionEnd(others, headingId))(document);
  };
}

/** Where a line added to a heading's section goes: after its work, before any closing percentage. */
export function sectionEnd(lines: readonly Line[], headingId: string): number {
  const start = lines.findIndex((line) => line.id === headingId);
  if (start < 0) return lines.length;
  const next = lines.findIndex((line, index) => index > start && line.isHeading);
  return Math.max(start, lastWorkIndex(next < 0 ? lines : lines.slice(0, next))) + 1;
}

/** A typed discount is the user's own, and no longer the result of an agreed total. */
export function changeDiscount(discount: Pick<DocumentFields, 'discountRate' | 'discountAmount'>) {
  return changeHeader({ ...discount, agreedTotal: null, agreedSubtotal: null });
}

/** The index of the last line of work. A percent line above it misses some of the work. */
export function lastWorkIndex(lines: readonly Line[]): number {
  return lines.findLastIndex((line) => !line.isHeading && !isPercentLine(line) && !isCredit(line));
}

/** Rows explain one quantity in one kind of unit, so they go when either is changed without them. */
function withoutStaleRows(before: Line, after: Line): Line {
  if (!before.measurements || after.measurements !== before.measurements) return after;
  const isSameKind = !isPercentLine(after) && geometryOf(after.unit) === geometryOf(before.unit);
  return isSameKind && after.quantity === before.quantity
    ? after
    : { ...after, measurements: null };
}

function inserted(lines: readonly Line[], index: number, added: readonly Line[]): Line[] {
  return [...lines.slice(0, index), ...added, ...lines.slice(index)];
}

function changesNothing<T extends object>(record: T, fields: Partial<T>): boolean {
  return (Object.keys(fields) as (keyof T)[]).every((key) => record[key] === fields[key]);
}
