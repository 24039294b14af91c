import { eq } from 'drizzle-orm';

import { fieldsOf, type Line } from '@/domain/documents/line';

import { isAmong, readRows, upsertRows } from '../db/bulk';
import type { Database, Transaction } from '../db/store';
import { items, lines } from '../schema';

/** The room left between lines, and the most of it that one inserted line takes. */
const GAP = 2 ** 20;
const STEP = 2 ** 10;

export function insertLines(db: Database, documentId: string, added: readonly Line[]) {
  const rows = added.map((line, at) => ({
    ...fieldsOf(line),
    documentId,
    position: (at + 1) * GAP,
  }));
  return upsertRows(db, lines, rows);
}

/** Writes the lines that were changed, added or moved, and no others. */
export async function saveLines(
  { db, now }: Transaction,
  documentId: string,
  saved: readonly Line[],
  edited: readonly Line[],
) {
  const [only, another] = edited.filter((line, at) => line !== saved[at]);
  // A keystroke changes one line where it stands, which needs no positions.
  if (
    only &&
    !another &&
    saved.length === edited.length &&
    saved[edited.indexOf(only)]?.id === only.id
  ) {
    const { id, ...fields } = fieldsOf(only);
    await db.update(lines).set(fields).where(eq(lines.id, id));
    return;
  }

  const stored = await getPositions(db, documentId);
  const positions = positionsFor(edited, saved, stored);
  const unchanged = new Set(saved);
  const rows = edited.flatMap((line, at) => {
    const position = positions[at] ?? 0;
    const isStored = unchanged.has(line) && stored.get(line.id) === position;
    return isStored ? [] : [{ ...fieldsOf(line), documentId, position }];
  });
  const keptIds = new Set(edited.map(({ id }) => id));
  const removedIds = saved.flatMap(({ id }) => (keptIds.has(id) ? [] : id));
  const pickedItemIds = rows.flatMap(({ id, sourceItemId }) =>
    sourceItemId && !stored.has(id) ? [sourceItemId] : [],
  );

  if (removedIds.length > 0) await db.delete(lines).where(isAmong(lines.id, removedIds));
  await upsertRows(db, lines, rows);
  if (pickedItemIds.length > 0) {
    await db.update(items).set({ lastUsedAt: now }).where(isAmong(items.id, pickedItemIds));
  }
}

async function getPositions(db: Database, documentId: string): Promise<Map<string, number>> {
  const { id, position } = lines;
  const select = db.select({ id, position }).from(lines).where(eq(lines.documentId, documentId));
  return new Map((await readRows(db, select)).map((row) => [row.id, row.position]));
}

/** The lines before and after the change keep their positions, if those between them have room. */
function positionsFor(
  edited: readonly Line[],
  saved: readonly Line[],
  stored: Map<string, number>,
) {
  const shared = Math.min(edited.length, saved.length);
  let [head, tail] = [0, 0];
  while (head < shared && edited[head]?.id === saved[head]?.id) head++;
  while (head + tail < shared && edited.at(-1 - tail)?.id === saved.at(-1 - tail)?.id) tail++;

  const positions = edited.map(({ id }) => stored.get(id) ?? 0);
  const count = edited.length - head - tail;
  const below = positions[head - 1] ?? 0;
  const above = positions[head + count];
  const step =
    above === undefined ? GAP : Math.min(STEP, Math.floor((above - below) / (count + 1)));
  if (count > 0 && step < 1) return edited.map((_, at) => (at + 1) * GAP);
  for (let at = 0; at < count; at++) positions[head + at] = below + (at + 1) * step;
  return positions;
}
