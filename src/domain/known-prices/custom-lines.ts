import type { Line, WorkLine } from '../documents/line';
import { isUnnamed } from '../documents/readiness';
import { keyOfLine } from './known-price';

/** Priced work that came from no item. An allowance is left out, since its sum is one job's guess. */
export function isCustomWork(line: Line): line is WorkLine {
  if (line.kind !== 'work' || line.isAllowance || isUnnamed(line)) return false;
  return line.sourceItemId === null && (line.unitPrice ?? 0) > 0;
}

/** The first custom line of each wording that is not among these `workKey`s. */
export function unlistedLines(lines: readonly Line[], listed: readonly string[]): WorkLine[] {
  const seen = new Set(listed);
  return lines.filter(isCustomWork).filter((line) => {
    const key = keyOfLine(line);
    return !seen.has(key) && seen.add(key);
  });
}
