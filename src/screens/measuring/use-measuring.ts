import { useRef, useState } from 'react';

import type { OpenDocument } from '@/data/document/open-document';
import type { Unit } from '@/domain/catalogue/units';
import { changeLine } from '@/domain/documents/edits';
import { type GoodsLine, type LineFields, quantityRule } from '@/domain/documents/line';
import { blankRow, completeRow, type DraftRow, isStarted } from '@/domain/measuring/draft-row';
import { geometryOf } from '@/domain/measuring/geometry';
import { measuredQuantity } from '@/domain/measuring/row';
import { ruleProblem } from '@/domain/numbers/number-rules';

/** The key keeps a row's fields, and the focus, with it when another row is removed. */
interface Card {
  key: number;
  row: DraftRow;
}

function sumUp(cards: readonly Card[], unit: Unit) {
  const started = cards.map(({ row }) => row).filter(isStarted);
  const rows = started.flatMap((draft) => completeRow(draft) ?? []);
  const quantity = measuredQuantity(rows, unit);
  const problem = ruleProblem(quantity, quantityRule(unit));
  return { started, rows, quantity, problem, isComplete: rows.length === started.length };
}

/** Rows that give a quantity become the line's. Any others are kept with it as they were typed. */
function fieldsFor(cards: readonly Card[], unit: Unit): Partial<LineFields> {
  const { started, rows, quantity, problem, isComplete } = sumUp(cards, unit);
  if (started.length === 0) return { measurements: null, draftRows: null };
  const draftRows = isComplete && !problem ? null : started;
  return problem ? { draftRows } : { quantity, measurements: rows, draftRows };
}

/** A line's rows while they are edited. Each keystroke is saved, and one Undo takes them all back. */
export function useMeasuring(open: OpenDocument, { id, measurements, draftRows, unit }: GoodsLine) {
  const { dimensions } = geometryOf(unit);
  const [cards, setCards] = useState<readonly Card[]>(() =>
    (draftRows ?? measurements ?? [blankRow(dimensions)]).map((row, key) => ({ key, row })),
  );
  const [addedKey, setAddedKey] = useState<number>();
  const latest = useRef(cards);

  function update(change: (all: readonly Card[]) => readonly Card[]) {
    latest.current = change(latest.current);
    setCards(latest.current);
    open.type(`${id}/quantity`, changeLine(id, fieldsFor(latest.current, unit)));
  }
  const nextKey = Math.max(-1, ...cards.map(({ key }) => key)) + 1;

  return {
    ...sumUp(cards, unit),
    cards,
    addedKey,
    addRow(deduct: boolean) {
      const row = { ...blankRow(dimensions, cards.at(-1)?.row.upright), deduct };
      update((all) => [...all, { key: nextKey, row }]);
      setAddedKey(nextKey);
    },
    addRows(rows: DraftRow[]) {
      const added = rows.map((row, index) => ({ key: nextKey + index, row }));
      if (added.length > 0) update((all) => [...all.filter(({ row }) => isStarted(row)), ...added]);
      setAddedKey(undefined);
    },
    change: (key: number, fields: Partial<DraftRow>) =>
      update((all) =>
        all.map((card) => (card.key === key ? { key, row: { ...card.row, ...fields } } : card)),
      ),
    remove: (key: number) => update((all) => all.filter((card) => card.key !== key)),
  };
}
