import type { Row } from './cells';
import { columnIndex } from './column-letters';

const MERGE = /mergeCell ref="([A-Z]{1,2})(\d+):[A-Z]+(\d+)"/g;

/**
 * A cell merged down several rows is stored in the first alone, but a reader sees it in each: one
 * unit or category for a group of items. Returns the end of `xml` that may be a cut tag.
 */
export function fillMerges(xml: string, rows: Row[]): string {
  const end = xml.lastIndexOf('>') + 1;
  for (const [, letters = '', top, bottom] of xml.slice(0, end).matchAll(MERGE)) {
    if (top !== bottom) fillDown(rows, columnIndex(letters), Number(top), Number(bottom));
  }
  return xml.slice(end);
}

/** Copies a merged cell into the rows below its first. Both ends are row numbers. */
export function fillDown(rows: Row[], column: number, top: number, bottom: number): void {
  const first = indexOfRow(rows, top);
  const cell = rows[first]?.number === top ? rows[first].cells[column] : undefined;
  if (cell === undefined || cell === '') return;
  for (let at = first + 1; at < rows.length; at++) {
    const row = rows[at]!;
    const { number, cells } = row;
    if (number > bottom || (cells[column] ?? '') !== '') return;
    while (cells.length < column) cells.push('');
    cells[column] = cell;
    (row.mergedColumns ??= []).push(column);
  }
}

function indexOfRow(rows: Row[], number: number): number {
  let low = 0;
  for (let high = rows.length; low < high;) {
    const middle = (low + high) >> 1;
    if (rows[middle]!.number < number) low = middle + 1;
    else high = middle;
  }
  return low;
}
