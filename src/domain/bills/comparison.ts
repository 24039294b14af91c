import { forEachInSteps, type Pace } from '@/pacing/pace';

import { fieldsOf, type Line, parentTextOf, shownQuantity } from '../documents/line';
import { outline } from '../documents/outline';

/** What can change about a position. */
export interface Aspects {
  number: string;
  description: string;
  parentText: string;
  longText: string;
  code: string;
  unit: string;
  quantity: number | null;
  /** The unit price. */
  rate: number | null;
  role: 'counted' | 'optional' | 'alternative' | 'lumpSum';
  /** The id of its heading. */
  section: string | undefined;
}

export interface LineChange {
  line: Line;
  before: Aspects;
  after: Aspects;
  changed: (keyof Aspects)[];
}

export interface Comparison {
  added: Line[];
  removed: Line[];
  revised: LineChange[];
  /** Those of which nothing but the number changed. */
  renumbered: LineChange[];
}

/** How two versions of an estimate's lines differ, line by line under their ids. */
export async function compareLines(
  before: readonly Line[],
  after: readonly Line[],
  pace: Pace,
): Promise<Comparison> {
  const [was, is] = [await aspectsById(before, pace), await aspectsById(after, pace)];
  const changes: LineChange[] = [];
  await forEachInSteps(after, pace, (line) => {
    const [old, now] = [was.get(line.id), is.get(line.id)];
    if (!old || !now) return;
    const changed = (Object.keys(old) as (keyof Aspects)[]).filter((key) => old[key] !== now[key]);
    if (changed.length > 0) changes.push({ line, before: old, after: now, changed });
  });
  const isRenumbered = ({ changed }: LineChange) => changed.every((key) => key === 'number');
  return {
    added: after.filter(({ id }) => !was.has(id)),
    removed: before.filter(({ id }) => !is.has(id)),
    revised: changes.filter((change) => !isRenumbered(change)),
    renumbered: changes.filter(isRenumbered),
  };
}

async function aspectsById(lines: readonly Line[], pace: Pace) {
  const { parents } = outline(lines);
  const byId = new Map<string, Aspects>();
  await forEachInSteps(lines, pace, (line, index) => {
    const fields = fieldsOf(line);
    byId.set(line.id, {
      number: line.bill?.number ?? '',
      description: line.description,
      parentText: parentTextOf(line),
      longText: fields.note,
      code: fields.code,
      unit: fields.unit,
      quantity: shownQuantity(fields),
      rate: fields.unitPrice,
      role: roleOf(line),
      section: lines[parents[index]?.index ?? -1]?.id,
    });
  });
  return byId;
}

export function roleOf(line: Line): Aspects['role'] {
  const option = 'option' in line ? line.option : null;
  if (line.bill?.isAlternative && option === 'open') return 'alternative';
  if (option && !line.bill?.isAlternative) return 'optional';
  return line.bill?.isLumpSum ? 'lumpSum' : 'counted';
}
