import { priceRuleOf } from '@/domain/bills/source';
import { fieldsOf, type Line, type LineFields, lineOf } from '@/domain/documents/line';
import { matchBill } from '@/domain/known-prices/match-bill';
import { fieldsAt } from '@/domain/known-prices/positions';
import { decimalsOf } from '@/domain/numbers/currency';
import { ruleProblem } from '@/domain/numbers/number-rules';
import { forEachInSteps, type Pace } from '@/pacing/pace';

import type { Store } from '../db/store';
import { readKnownPrices } from './known-prices';
import type { PricingFor } from './past-lines';
import { getSourceLines } from './source-lines';

const SOURCES_PER_READ = 100;

type Header = PricingFor & Partial<Pick<Parameters<typeof priceRuleOf>[0], 'bill'>>;

/**
 * Gives each unpriced position the price that the user has for the very same work, marked with where it
 * came from. It reads in many short steps, so it cannot be called inside a write.
 */
export async function priceWhatIsKnown(
  store: Store,
  lines: readonly Line[],
  { id, currency, bill = null }: Header,
  pace: Pace,
): Promise<Line[]> {
  const known = await readKnownPrices(store, { id, currency }, () => pace());
  const matches = await matchBill(lines, known, pace);
  const used = [...new Set(matches.values())];
  const sources = new Map<string, LineFields>();
  for (let start = 0; start < used.length; start += SOURCES_PER_READ) {
    const some = await store.read(getSourceLines, used.slice(start, start + SOURCES_PER_READ));
    some.forEach((source) => sources.set(source.id, source));
    await pace(start / used.length);
  }

  const terms = { bill, decimals: decimalsOf(currency) };
  const priced = [...lines];
  await forEachInSteps(lines, pace, (line, at) => {
    const match = matches.get(line.id);
    const source = match && sources.get(match.id);
    // A price with more decimals than the client's file can hold is left for the user to round.
    if (!source || ruleProblem(match.price, priceRuleOf(terms, line))) return;
    priced[at] = lineOf({ ...fieldsOf(line), ...fieldsAt(match, source) });
  });
  return priced;
}
