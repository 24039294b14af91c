import type { PublicLine } from '@/domain/documents/fields';
import type { PrintedRow } from '@/domain/documents/printable';

/**
 * The rows of these lines, with what a bill adds: the text above sub-items, printed once above them,
 * and which rows a percentage is a share of.
 */
export function withBillRows(rows: PrintedRow[], lines: readonly PublicLine[]): PrintedRow[] {
  if (!lines.some(({ bill }) => bill)) return rows;
  const all: PrintedRow[] = [];
  const indexById = new Map<string, number>();
  let textAbove = '';
  rows.forEach((row, at) => {
    const line = lines[at];
    const parentText = line?.bill?.parentText ?? '';
    // On paper a row that is left out stands apart from the others, so it needs its own copy.
    if (!row.isLeftOut && parentText !== textAbove) {
      if (parentText) all.push({ kind: 'text', depth: row.depth, description: parentText });
      textAbove = parentText;
    }
    indexById.set(line?.id ?? '', all.length);
    all.push(row.isLeftOut ? withParentText(row, line) : row);
  });

  for (const line of lines) {
    if (line.kind !== 'percent' || !line.baseIds) continue;
    const row = all[indexById.get(line.id) ?? -1];
    const base = line.baseIds.flatMap((id) => indexById.get(id) ?? []);
    const isOfWholeWork =
      !line.bill?.baseQuantities && base.every((at) => all[at]?.kind !== 'percent');
    if (row) row.baseRows = isOfWholeWork ? base : null;
  }
  return all;
}

export function withParentText(row: PrintedRow, line: PublicLine | undefined): PrintedRow {
  const parentText = line?.bill?.parentText;
  return parentText ? { ...row, description: `${parentText}\n${row.description}` } : row;
}
