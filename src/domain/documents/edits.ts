import { geometryOf } from '../measuring/geometry';
import {
  type LineIds,
  withLinesInSection,
  withLinesMoved,
  withLinesStepped,
} from './arranging/moving';
import {
  type Place,
  withClosingPercentFreed,
  withLinesAt,
  withoutLine,
  withSectionAtDepth,
} from './arranging/placing';
import type { Document, DocumentFields } from './document';
import { KINDS } from './kinds';
import {
  type Choice,
  fieldsOf,
  isGoods,
  isMeasured,
  type Line,
  type LineFields,
  lineOf,
} from './line';
import { afterEdit } from './order-line';
import { alternativesIn } from './outline';

/**
 * An edit makes a new document and shares every line that it leaves alone. Undo is then a list of
 * documents, and what to save or redraw is found by comparing references.
 */
export type Edit = (document: Document) => Document;

export function changeHeader(fields: Partial<DocumentFields>): Edit {
  return (document) => {
    const { header } = document;
    if (changesNothing(header, fields)) return document;
    const edited = { ...header, ...fields };
    // What is typed for a job is its own from then on, and no longer follows Settings.
    edited.hasOwnRate ||= edited.vatRate !== header.vatRate || edited.taxParts !== header.taxParts;
    edited.hasOwnDeposit ||= edited.depositRate !== header.depositRate;
    edited.hasOwnTerms ||= edited.terms !== header.terms;
    return { ...document, header: edited };
  };
}

/** A typed discount is the user's own, and no longer the result of an agreed total. */
export function changeDiscount(discount: Pick<DocumentFields, 'discountRate' | 'discountAmount'>) {
  return changeHeader({ ...discount, agreedTotal: null, agreedSubtotal: null });
}

/** Fields that the line's kind does not have are passed over. */
export function changeLine(id: string, fields: Partial<LineFields>): Edit {
  return changeLines((line) => (line.id === id ? fields : undefined));
}

/** Changes each line for which there are fields. */
export function changeLines(
  fieldsFor: (line: Line, index: number) => Partial<LineFields> | undefined,
): Edit {
  return (document) => {
    const lines = document.lines.map((line, index) => {
      const fields = fieldsFor(line, index);
      if (!fields) return line;
      const changes = withQuantityGiven(line, fields);
      return changesNothing(fieldsOf(line), changes) ? line : changed(line, changes, document);
    });
    return withLines(document, lines);
  };
}

/** Null empties again a quantity that a bill left blank. */
export function changeQuantity(
  { id, bill }: Pick<Line, 'id' | 'bill'>,
  quantity: number | null,
): Edit {
  if (quantity !== null) return changeLine(id, { quantity });
  return changeLine(id, { quantity: 0, bill: bill && { ...bill, openQuantity: 'missing' } });
}

/** A new line joins the document with its first change, and leaves it again if all of it is erased. */
export function changeNewLine(blank: Line, fields: Partial<LineFields>, place?: Place): Edit {
  return (document) => {
    const stored = document.lines.find((line) => line.id === blank.id);
    const line = changed(stored ?? blank, fields, document);
    if (changesNothing(fieldsOf(blank), { ...fieldsOf(line), depth: blank.depth })) {
      return stored ? removeLine(blank.id)(document) : document;
    }
    return (stored ? changeLine(blank.id, fields) : addLines([line], place))(document);
  };
}

/** Adds at the end, above any closing percent line, unless a place is named. */
export function addLines(added: readonly Line[], place?: Place): Edit {
  return ({ header, lines }) => ({ header, lines: withLinesAt(lines, added, place) });
}

/** Of a section only the heading goes. */
export function removeLine(id: string): Edit {
  return ({ header, lines }) => ({ header, lines: withoutLine(lines, id) });
}

/** Moves a line so that it ends up at `index`. A heading takes its section along. */
export function moveLine(id: string, index: number): Edit {
  return (document) => {
    const isDown = index > document.lines.findIndex((line) => line.id === id);
    return moveLines(new Set([id]), isDown ? index + 1 : index)(document);
  };
}

export function moveLines(ids: LineIds, aboveIndex: number): Edit {
  return (document) => withLines(document, withLinesMoved(document.lines, ids, aboveIndex));
}

export function stepLines(ids: LineIds, by: 1 | -1): Edit {
  return (document) =>
    withLines(document, withLinesStepped(document.lines, ids, by) ?? document.lines);
}

export function moveToSection(ids: LineIds, sectionId: string): Edit {
  return (document) => withLines(document, withLinesInSection(document.lines, ids, sectionId));
}

export function nestSection(id: string, depth: number): Edit {
  return ({ header, lines }) => ({ header, lines: withSectionAtDepth(lines, id, depth) });
}

/** Lets the client choose one of a section's children, or with null counts them all again. */
export function offerChoice(sectionId: string, choice: Choice | null): Edit {
  return (document) => {
    const offered = changeLine(sectionId, { choice })(document);
    const idAt = (index = -1) => offered.lines[index]?.id ?? '';
    const found = alternativesIn(offered.lines).find(
      ({ section }) => idAt(section.index) === sectionId,
    );
    if (!choice || !found) return offered;
    // The counted one is named, so that reordering cannot change it. An alternative is no option besides.
    const recommendedId = choice.recommendedId ?? (idAt(found.picked) || null);
    const { header, lines } = [
      changeLine(sectionId, { choice: { ...choice, recommendedId } }),
      ...found.indexes.map((index) => changeLine(idAt(index), { option: null })),
    ].reduce((edited, edit) => edit(edited), offered);
    return { header, lines: withClosingPercentFreed(lines) };
  };
}

/** Makes one child of a "choose one" section the counted one, in place of any other. */
export function pickAlternative(sectionId: string, pickedId: string): Edit {
  return (document) => {
    const section = document.lines.find(({ id }) => id === sectionId);
    if (section?.kind !== 'section' || !section.choice) return document;
    return changeLine(sectionId, { choice: { ...section.choice, pickedId } })(document);
  };
}

/** Any quantity fills one that a bill left blank, 0 included. */
function withQuantityGiven({ bill }: Line, fields: Partial<LineFields>): Partial<LineFields> {
  if (bill?.openQuantity !== 'missing' || fields.quantity === undefined) return fields;
  return { bill: { ...bill, openQuantity: 'given' }, ...fields };
}

/** The unit decides between goods and a percent line, and the document which goods they are. */
function changed(before: Line, fields: Partial<LineFields>, { header }: Document): Line {
  const followsUnit = isGoods(before) || before.kind === 'percent';
  const kind = followsUnit ? KINDS[header.kind].lineKind : before.kind;
  const after = withoutStaleRows(before, lineOf({ ...fieldsOf(before), kind, ...fields }));
  return before.kind === 'order' && after.kind === 'order' ? afterEdit(before, after) : after;
}

/** Rows explain one quantity in one kind of unit, so they go when either is changed without them. */
function withoutStaleRows(before: Line, after: Line): Line {
  if (!isGoods(before) || !isGoods(after)) return after;
  const hasSameRows =
    after.measurements === before.measurements && after.draftRows === before.draftRows;
  if (!isMeasured(before) || !hasSameRows) return after;
  const isSameKind = geometryOf(after.unit) === geometryOf(before.unit);
  return isSameKind && after.quantity === before.quantity
    ? after
    : { ...after, measurements: null, draftRows: null };
}

/** The same document where no line differs, so that Undo gains no empty step. */
function withLines(document: Document, lines: readonly Line[]): Document {
  const isSame =
    lines.length === document.lines.length &&
    lines.every((line, at) => line === document.lines[at]);
  return isSame ? document : { ...document, lines };
}

function changesNothing<T extends object>(record: T, fields: Partial<T>): boolean {
  return (Object.keys(fields) as (keyof T)[]).every((key) => record[key] === fields[key]);
}
