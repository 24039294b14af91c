import type { Pace } from '@/pacing/pace';
import { addRow, type Row } from '@/spreadsheet/read/cells';

import { filledTexts } from './cell-kind';
import { headerMeaning } from './header-meaning';

const ROWS_PER_STEP = 100;

/** A list laid out for printing may go on in a second table, to the right. That one goes below. */
export async function stackTables(labels: string[], body: Row[], pace: Pace) {
  const starts = tableStarts(labels);
  if (starts.length < 2) return { labels, body };
  const stacked: Row[] = [];
  for (const [at, start] of starts.entries()) {
    for (const { number, cells } of body) {
      const own = cells.slice(start, starts[at + 1]);
      if (filledTexts(own).length > 0)
        addRow(stacked, { number, cells: [...Array<string>(starts[0] ?? 0).fill(''), ...own] });
      if (number % ROWS_PER_STEP === 0) await pace(0);
    }
  }
  return { labels: labels.slice(0, starts[1]), body: stacked };
}

/** Where each table begins, if the headers name the same columns several times over. */
export function tableStarts(labels: string[]): number[] {
  const kinds = labels.map((label) => {
    const { main, all, complete } = headerMeaning(label);
    if (main === 'description' || main === 'item') return 'description';
    // "Rate" is "Price", but "Old price" is not.
    return complete ? all.join() : label;
  });
  const first = kinds.find(Boolean);
  const starts = kinds.flatMap((kind, index) => (kind === first ? index : []));
  const runs = starts.map((start, at) =>
    kinds
      .slice(start, starts[at + 1])
      .join(' ')
      .trim(),
  );
  const isTable = kinds.includes('description') && kinds.some((kind) => /price|cost/.test(kind));
  return isTable && new Set(runs).size === 1 ? starts : [];
}
