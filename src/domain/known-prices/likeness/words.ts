import { plainText } from '../known-price';
import { COMPOUND_PARTS, FILLERS, SYNONYMS } from './trade-words';

const WORD = /[a-z\u00c0-\u1fff\u3040-\uffff]{2,}|\d+(?:\.\d+)?/g;
/** Endings of the app's six languages, cut so that "tiles", "tiled" and "tiling" are one word. */
const ENDING =
  /(?:(?:a?c|at|az)ion[ei]?s?|acao|acoes|(?:ami|a|e)ment[oi]?s?|ungen|ung|ings?|ages?|aggio|agem|[ai]d[ao]s?|at[aeio]|ees?|e[dnr]|[aeo]s|ar|[aeios])$/;
const SHORTEST_STEM = 3;
const IS_FILLER = new Set(plainText(FILLERS).split(' '));

const COMPOUND_PART = new RegExp(COMPOUND_PARTS.trim().split(/\s+/).join('|'), 'g');

function stemOf(word: string): string {
  const stem = word.replace(ENDING, '');
  return stem.length >= SHORTEST_STEM ? stem : word;
}

const isNumber = (word: string) => word.charCodeAt(0) <= 57;

/** The words and numbers of a plain text that say something about the work. */
export function wordsOf(text: string): string[] {
  return (text.match(WORD) ?? []).filter((word) => !IS_FILLER.has(word));
}

/** Those of a description's words that are in capitals, unless all are: DPM, VMC. */
export function abbreviationsIn(description: string): string[] {
  if (!/[a-z]/.test(description)) return [];
  return (description.match(/\b[A-Z]{3,5}\b/g) ?? []).map((word) => word.toLowerCase());
}

/** What each run of three to five words would be abbreviated to. */
export function initialsOf(words: readonly string[]): string[] {
  const letters = words.map((word) => word[0]).join('');
  return words.flatMap((_, at) => [3, 4, 5].map((length) => letters.slice(at, at + length)));
}

/** The word's own term, and those of the parts of a compound. */
export function termsOf(word: string): string[] {
  return [...new Set([word, ...(word.match(COMPOUND_PART) ?? [])].map(termOf))];
}

/** The form under which a word is looked up. */
function termOf(word: string): string {
  return isNumber(word) ? String(Number(word)) : stemOf(word);
}

const OTHER_TERMS = new Map<string, string[]>();
for (const group of SYNONYMS.split(/[,\n]/)) {
  const terms = wordsOf(plainText(group)).map(termOf);
  for (const term of terms) OTHER_TERMS.set(term, [...(OTHER_TERMS.get(term) ?? []), ...terms]);
}

/** Other terms for the same thing. A size may be in centimetres where another is in millimetres. */
export function synonymsOf(term: string): string[] {
  if (!isNumber(term)) return OTHER_TERMS.get(term) ?? [];
  return [Number(term) * 10, Number(term) / 10].map((size) => String(Number(size.toFixed(4))));
}

/** Its runs of four letters, by which a misspelt word or a part of a compound is found. */
export function gramsOf(term: string): string[] {
  if (isNumber(term)) return [];
  const marked = `^${term}`;
  const grams = new Set<string>();
  for (let at = 0; at + 4 <= marked.length; at++) grams.add(marked.slice(at, at + 4));
  return [...grams];
}
