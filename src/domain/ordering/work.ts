import { isPercentLine, type Line } from '../documents/line';
import type { Quantity } from '../numbers/decimal';

export type WorkLine = Pick<
  Line,
  'id' | 'code' | 'description' | 'unit' | 'quantity' | 'sourceItemId'
>;

/** The work that will be done: counted lines, less what the credits of extra work took back. */
export function workOf(lines: readonly Line[]): WorkLine[] {
  const credited = new Map<string, Quantity>();
  for (const { creditedLineId, quantity, option } of lines) {
    if (creditedLineId === null || option === 'open') continue;
    credited.set(creditedLineId, (credited.get(creditedLineId) ?? 0) + quantity);
  }

  const work: WorkLine[] = [];
  for (const line of lines) {
    if (!isCountedWork(line)) continue;
    const dropped = credited.get(line.id);
    if (dropped === undefined) work.push(line);
    else if (dropped < line.quantity) work.push({ ...line, quantity: line.quantity - dropped });
  }
  return work;
}

type Kind = Pick<Line, 'isHeading' | 'unit' | 'creditedLineId' | 'option'>;

export function isWork(line: Kind): boolean {
  return !line.isHeading && !isPercentLine(line) && line.creditedLineId === null;
}

export function isCountedWork(line: Kind): boolean {
  return isWork(line) && line.option !== 'open';
}
