import { fieldsOf, type Line, parentTextOf, shownQuantity } from '../documents/line';
import { outline } from '../documents/outline';

/** What a client would notice about a position. Prices are not among it. */
export interface Aspects {
  number: string;
  description: string;
  parentText: string;
  longText: string;
  code: string;
  unit: string;
  quantity: number | null;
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
export function compareLines(before: readonly Line[], after: readonly Line[]): Comparison {
  const [was, is] = [aspectsById(before), aspectsById(after)];
  const changes = after.flatMap((line) => {
    const [old, now] = [was.get(line.id), is.get(line.id)];
    if (!old || !now) return [];
    const changed = (Object.keys(old) as (keyof Aspects)[]).filter((key) => old[key] !== now[key]);
    return changed.length > 0 ? { line, before: old, after: now, changed } : [];
  });
  const isRenumbered = ({ changed }: LineChange) => changed.every((key) => key === 'number');
  return {
    added: after.filter(({ id }) => !was.has(id)),
    removed: before.filter(({ id }) => !is.has(id)),
    revised: changes.filter((change) => !isRenumbered(change)),
    renumbered: changes.filter(isRenumbered),
  };
}

function aspectsById(lines: readonly Line[]): Map<string, Aspects> {
  const { parents } = outline(lines);
  return new Map(
    lines.map((line, index) => {
      const fields = fieldsOf(line);
      const aspects: Aspects = {
        number: line.bill?.number ?? '',
        description: line.description,
        parentText: parentTextOf(line),
        longText: fields.note,
        code: fields.code,
        unit: fields.unit,
        quantity: shownQuantity(fields),
        role: roleOf(line),
        section: lines[parents[index]?.index ?? -1]?.id,
      };
      return [line.id, aspects];
    }),
  );
}

export function roleOf(line: Line): Aspects['role'] {
  const option = 'option' in line ? line.option : null;
  if (line.bill?.isAlternative && option === 'open') return 'alternative';
  if (option && !line.bill?.isAlternative) return 'optional';
  return line.bill?.isLumpSum ? 'lumpSum' : 'counted';
}
