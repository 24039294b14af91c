import { and, type Column, type SQL, sql } from 'drizzle-orm';

import { searchWords } from '@/domain/search-text';

/** Every word of the query is somewhere in the folded text. `instr` has no wildcards to escape. */
export function matchesSearch(foldedText: Column | SQL, query: string): SQL | undefined {
  return and(...searchWords(query).map((word) => sql`instr(${foldedText}, ${word}) > 0`));
}

export interface Page {
  offset: number;
  limit: number;
}
