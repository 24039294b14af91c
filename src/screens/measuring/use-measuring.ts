import { useState } from 'react';

import { useStore } from '@/data/reads';
import { type GoodsLine, quantityRule } from '@/domain/documents/line';
import { geometryOf } from '@/domain/measuring/geometry';
import { measuredQuantity, type MeasureRow } from '@/domain/measuring/row';
import { ruleProblem } from '@/domain/numbers/number-rules';

import { blankRow, completeRow, type DraftRow, isStarted } from './draft-row';

/** A line's rows while they are edited. The line itself changes only when they are used. */
export function useMeasuring({ measurements, unit }: GoodsLine) {
  const { newId } = useStore().environment;
  const { dimensions } = geometryOf(unit);
  const drafted = (row: MeasureRow): DraftRow => ({ ...row, key: newId() });
  const [initial] = useState(() => measurements?.map(drafted) ?? [blankRow(newId(), dimensions)]);
  const [drafts, setDrafts] = useState(initial);

  const [addedKey, setAddedKey] = useState<string>();

  const started = drafts.filter(isStarted);
  const rows = started.flatMap((draft) => completeRow(draft) ?? []);
  const quantity = measuredQuantity(rows, unit);
  return {
    drafts,
    addedKey,
    rows,
    quantity,
    isChanged: drafts !== initial && started.length > 0,
    isComplete: rows.length === started.length,
    problem: ruleProblem(quantity, quantityRule(unit)),
    addRow(deduct: boolean) {
      const row = { ...blankRow(newId(), dimensions, drafts.at(-1)?.upright), deduct };
      setDrafts([...drafts, row]);
      setAddedKey(row.key);
    },
    addRows(added: MeasureRow[]) {
      if (added.length > 0) setDrafts([...started, ...added.map(drafted)]);
      setAddedKey(undefined);
    },
    change(key: string, fields: Partial<DraftRow>) {
      setDrafts((all) => all.map((row) => (row.key === key ? { ...row, ...fields } : row)));
    },
    remove: (key: string) => setDrafts((all) => all.filter((row) => row.key !== key)),
  };
}
