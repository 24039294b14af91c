import type { Row } from '@/spreadsheet/read/cells';
import type { Pace } from '@/spreadsheet/read/pace';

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
        stacked.push({ number, cells: [...Array<string>(starts[0] ?? 0).fill(''), ...own] });
      if (number % ROWS_PER_STEP === 0) await pace(0);
    }
  }
  return { labels: labels.slice(0, starts[1]), body: stacked };
}

/** Where each run of the same headers begins, if those are all the headers and name an item. */
function tableStarts(labels: string[]): number[] {
  const first = labels.find(Boolean);
  const starts = labels.flatMap((label, index) => (label === first ? index : []));
  const runs = starts.map((start, at) =>
    labels
      .slice(start, starts[at + 1])
      .join('\n')
      .trim(),
  );
  const namesItems = labels.some((label) =>
    /^(?:description|item)$/.test(headerMeaning(label).main ?? ''),
  );
  return new Set(runs).size === 1 && runs[0] !== first && namesItems ? starts : [];
}
