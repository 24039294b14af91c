import { headerMeaning, wordsOf } from './header-meaning';
import { TOTAL_WORDS } from './header-words';

const TOTALS = new Set(TOTAL_WORDS.split(',').map((entry) => wordsOf(entry).join(' ')));
const LONGEST_LABEL = 80;

/**
 * How far a text reads like the label of a total: `surely` for "Total excl. VAT", and `maybe` for
 * "Total masonry", which cannot be told from a "Total station" by its words.
 */
export function namesTotal(text: string): 'surely' | 'maybe' | 'no' {
  const words = text.length > LONGEST_LABEL ? [] : wordsOf(text);
  const length = [2, 1].find((count) => TOTALS.has(words.slice(0, count).join(' ')));
  if (length === undefined) return TOTALS.has(words[words.length - 1] ?? '') ? 'maybe' : 'no';
  const rest = words.slice(length).join(' ');
  return rest === '' || headerMeaning(rest).complete ? 'surely' : 'maybe';
}
