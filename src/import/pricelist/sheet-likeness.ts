import { fold } from '@/domain/directory/search-text';
import { forEachInSteps, type Pace } from '@/pacing/pace';
import { cellText } from '@/spreadsheet/read/cell-text';

import { NO_COLUMN } from '../table/cell-kind';
import type { Found } from '../table/column-profile';
import { isOnlySize } from '../table/outline';
import type { Table } from '../table/table';
import type { Columns } from './find-columns';

type Sheet = Table & { name: string; columns: Columns };

/** Two sheets hold the same items when they share this much of the smaller one. */
const MOSTLY = 0.6;

/** Without a note on the currency or the measure, which one sheet may have and another lack. */
const plain = (header: string) => fold(header.replace(/ ?(?:[([].{1,4}[)\]]|[€$£])$/, ''));

/** The same price column among the same headers, give or take one, and in any order. */
export function hasSameLayout(one: Sheet, other: Sheet): boolean {
  const priceOf = ({ columns }: Sheet) => plain(columns.price?.column.header ?? '');
  // The description is often headed by the sheet's own name.
  const headersOf = ({ profiles, columns }: Sheet) =>
    profiles.flatMap((it) =>
      it.header && it !== columns.description?.column ? plain(it.header) : [],
    );
  const [first, second] = [headersOf(one), headersOf(other)];
  const differing = [
    ...first.filter((header) => !second.includes(header)),
    ...second.filter((header) => !first.includes(header)),
  ];
  return priceOf(one) === priceOf(other) && differing.length <= 1;
}

/**
 * The names of the sheets that repeat another's items. A size alone, such as "95 x 3", names another
 * product on each sheet of a cable list, so it counts only where every sheet has the same ones.
 */
export async function sheetsWithSameItems(sheets: Sheet[], pace: Pace): Promise<string[]> {
  if (sheets.length < 2) return [];
  const holders = new Map<string, { sheets: Set<number>; isSize: boolean }>();
  const counts = sheets.map(() => 0);
  for (const [index, { body, columns }] of sheets.entries()) {
    await forEachInSteps(body, pace, ({ cells }) => {
      const textOf = (found?: Found) => cellText(cells[found?.column.index ?? NO_COLUMN]);
      const [code, description] = [textOf(columns.code), textOf(columns.description)];
      if (textOf(columns.price ?? columns.material ?? columns.description) === '') return;
      const key = `${code}\n${description}`.toLowerCase();
      const item = holders.get(key) ?? {
        sheets: new Set(),
        isSize: !code && isOnlySize(description),
      };
      if (!item.sheets.has(index)) counts[index] = (counts[index] ?? 0) + 1;
      holders.set(key, { ...item, sheets: item.sheets.add(index) });
    });
  }

  // Each sheet is compared with the first that has the item, which keeps the work linear.
  const shared = new Map<number, number>();
  await forEachInSteps([...holders.values()], pace, (item) => {
    if (item.isSize && item.sheets.size < sheets.length) return;
    const [first = 0, ...later] = item.sheets;
    for (const pair of later.map((index) => first * sheets.length + index)) {
      shared.set(pair, (shared.get(pair) ?? 0) + 1);
    }
  });
  const repeating = [...shared].flatMap(([pair, count]) => {
    const both = [Math.floor(pair / sheets.length), pair % sheets.length];
    return count >= MOSTLY * Math.min(...both.map((index) => counts[index] ?? 0)) ? both : [];
  });
  return sheets.filter((_, index) => repeating.includes(index)).map(({ name }) => name);
}
