import type { Line, WorkLine } from '../documents/line';
import { needsWords } from '../documents/readiness';
import { type Job, tellsOf } from '../templates/telling-words';
import { keyOfLine, wordingOf } from './known-price';

/** Priced work that came from no item. An allowance is left out, since its sum is one job's guess. */
export function isCustomWork(line: Line): line is WorkLine {
  if (line.kind !== 'work' || line.isAllowance || needsWords(line)) return false;
  return line.sourceItemId === null && (line.unitPrice ?? 0) > 0;
}

/**
 * The first custom line of each wording that is not among these `workKey`s. One that names the job's
 * client is left out, since as an item it would be offered to every other.
 */
export function unlistedLines(
  lines: readonly Line[],
  listed: readonly string[],
  job: Job,
): WorkLine[] {
  const tells = tellsOf(job);
  const seen = new Set(listed);
  return lines.filter(isCustomWork).filter((line) => {
    const { code, parentText, description, longText } = wordingOf(line);
    if ([code, parentText, description, longText].some(tells)) return false;
    const key = keyOfLine(line);
    return !seen.has(key) && seen.add(key);
  });
}
