import { and, type Column, type SQL, sql } from 'drizzle-orm';

import { aroundDecimalMarks, searchWords } from '@/domain/directory/search-text';

/** More narrow nothing down, and a pasted page of them would pass SQLite's limit on an expression. */
const MOST_WORDS = 32;

/** Every word of the query is somewhere in the folded text. `instr` has no wildcards to escape. */
export function matchesSearch(foldedText: Column | SQL, query: string): SQL | undefined {
  const words = searchWords(query).slice(0, MOST_WORDS);
  return and(
    ...words.map((word) =>
      aroundDecimalMarks(word).length > 1
        ? sql`instr(replace(${foldedText}, ',', '.'), replace(${word}, ',', '.')) > 0`
        : sql`instr(${foldedText}, ${word}) > 0`,
    ),
  );
}

export interface Page {
  offset: number;
  limit: number;
}
