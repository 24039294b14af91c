import type { Document, DocumentHeader } from '../documents/document';
import type { Edit } from '../documents/edits';
import { fieldsOf, type Line } from '../documents/line';

type Locking = Pick<DocumentHeader, 'bill'>;

const CLIENTS_FIELDS = ['kind', 'depth', 'description', 'note', 'code', 'unit', 'choice'] as const;
const QUANTITY_FIELDS = ['quantity', 'measurements', 'draftRows'] as const;

/** Whether the line's texts, its unit and its place are the client's, and locked. */
export function isFixed(header: Locking, line: Pick<Line, 'bill'>): boolean {
  return !!header.bill?.isLocked && !!line.bill?.key;
}

/** A quantity that the client left blank is the bidder's to give, also under the lock. */
export function hasFixedQuantity(header: Locking, line: Pick<Line, 'bill'>): boolean {
  return isFixed(header, line) && line.bill?.openQuantity === null;
}

export function lockBill(isLocked: boolean): Edit {
  return ({ header, lines }) => ({
    header: { ...header, bill: header.bill && { ...header.bill, isLocked } },
    lines,
  });
}

/**
 * Whether an edit changes, moves or removes something of the client's in a locked bill. One that
 * changes the bill itself, as a revision does, is free to.
 */
export function breaksLock({ header, lines }: Document, edited: Document): boolean {
  if (!header.bill?.isLocked || edited.header.bill !== header.bill) return false;
  if (edited.lines === lines) return false;
  const before = lines.filter((line) => isFixed(header, line));
  const after = edited.lines.filter((line) => isFixed(header, line));
  return (
    after.length !== before.length ||
    before.some((line, at) => line !== after[at] && !isAllowed(line, after[at] ?? line))
  );
}

function isAllowed(before: Line, after: Line): boolean {
  const [was, is] = [fieldsOf(before), fieldsOf(after)];
  const keeps = (key: keyof typeof was) => was[key] === is[key];
  // The client may take up an optional position, but it never stops being one.
  const keepsRole = before.bill?.isAlternative ? keeps('option') : !was.option === !is.option;
  const keepsQuantity = before.bill?.openQuantity !== null || QUANTITY_FIELDS.every(keeps);
  return keeps('id') && CLIENTS_FIELDS.every(keeps) && keepsRole && keepsQuantity;
}
