import { and, type Column, or, type SQL, sql } from 'drizzle-orm';

import { searchWords } from '@/domain/directory/search-text';

import { matchesSearch } from '../db/search';

/** No name or address has more, and a pasted page would pass SQLite's limit on an expression. */
const MOST_WORDS = 16;
const PUNCTUATION_AROUND = /(^|\s)[,.;:()"]+|[,.;:()"]+(?=\s|$)/g;
const UMLAUT = /[äöü]|[aou]e/i;

/** Stored text has lost its accents, so Müller and Mueller meet as "muller". */
const withoutSpelledUmlauts = (word: string) => word.replace(/([aou])e/g, '$1');

/** As `matchesSearch`, for names and addresses, which people punctuate and spell in several ways. */
export function matchesName(foldedText: Column | SQL, query: string): SQL | undefined {
  const shortened = sql`replace(replace(replace(${foldedText}, 'ae', 'a'), 'oe', 'o'), 'ue', 'u')`;
  const words = wordsOf(query).slice(0, MOST_WORDS);
  if (words.length === 0) return matchesSearch(foldedText, query);
  return and(
    ...words.map((word) =>
      or(
        matchesSearch(foldedText, word),
        UMLAUT.test(query) ? matchesSearch(shortened, withoutSpelledUmlauts(word)) : undefined,
      ),
    ),
  );
}

/** The same for two ways of writing one name. */
export function plainName(name: string): string {
  return withoutSpelledUmlauts(wordsOf(name).join(' '));
}

function wordsOf(text: string): string[] {
  return searchWords(text.replace(PUNCTUATION_AROUND, ' '));
}
