import { useRef, useState } from 'react';

import type { OpenDocument } from '@/data/document/open-document';
import { changeLine } from '@/domain/documents/edits';
import { type GoodsLine } from '@/domain/documents/line';
import {
  blankRow,
  type DraftRow,
  isStarted,
  measuredFields,
  type Scaling,
  sumUp,
  withScaling,
} from '@/domain/measuring/draft-row';
import { geometryOf } from '@/domain/measuring/geometry';
import { withTyped } from '@/domain/measuring/takes';

/** The key keeps a row's fields, and the focus, with it when another row is removed. */
interface Card {
  key: number;
  row: DraftRow;
}

interface Sheet {
  cards: readonly Card[];
  scaling: Scaling;
}

const rowsOf = ({ cards, scaling }: Sheet) => cards.map(({ row }) => withScaling(row, scaling));

/** A line's rows while they are edited. Each keystroke is saved, and one Undo takes them all back. */
export function useMeasuring(open: OpenDocument, { id, measurements, draftRows, unit }: GoodsLine) {
  const { dimensions } = geometryOf(unit);
  const stored: readonly DraftRow[] = draftRows ?? measurements ?? [];
  const [sheet, setSheet] = useState<Sheet>(() => ({
    cards: (stored[0] ? stored : [blankRow(dimensions)]).map((row, key) => ({ key, row })),
    scaling: { factor: stored[0]?.factor, waste: stored[0]?.waste },
  }));
  const [addedKey, setAddedKey] = useState<number>();
  const latest = useRef(sheet);

  function save(changes: Partial<Sheet>) {
    latest.current = { ...latest.current, ...changes };
    setSheet(latest.current);
    open.type(`${id}/quantity`, changeLine(id, measuredFields(rowsOf(latest.current), unit)));
  }
  const update = (change: (all: readonly Card[]) => readonly Card[]) =>
    save({ cards: change(latest.current.cards) });
  const { cards, scaling } = sheet;
  const nextKey = Math.max(-1, ...cards.map(({ key }) => key)) + 1;
  const asCards = (rows: readonly DraftRow[]) =>
    rows.map((row, index) => ({ key: nextKey + index, row }));

  return {
    ...sumUp(rowsOf(sheet), unit),
    cards,
    scaling,
    addedKey,
    addRow(deduct: boolean) {
      const row = { ...blankRow(dimensions, cards.at(-1)?.row.upright), deduct };
      update((all) => [...all, { key: nextKey, row }]);
      setAddedKey(nextKey);
    },
    /** Starts from the stored rows, since a room that was corrected meanwhile may have changed them. */
    backFromRooms(picked: readonly DraftRow[]) {
      const all = asCards([...stored.filter(isStarted), ...picked]);
      setAddedKey(undefined);
      if (picked.length > 0) return save({ cards: all });
      if (all.length > 0) setSheet((latest.current = { scaling, cards: all }));
    },
    scale: (fields: Scaling) => save({ scaling: { ...latest.current.scaling, ...fields } }),
    change: (key: number, fields: Partial<DraftRow>) =>
      update((all) =>
        all.map((card) => (card.key === key ? { key, row: withTyped(card.row, fields) } : card)),
      ),
    remove: (key: number) => update((all) => all.filter((card) => card.key !== key)),
  };
}
