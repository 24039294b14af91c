import { strFromU8, unzipSync } from 'fflate';
import { read } from 'xlsx';

/** A shared workbook as SheetJS reads it. */
export function readWorkbook(bytes) {
  const { SheetNames, Sheets } = read(bytes, { dense: true });
  const [name] = SheetNames;
  const rows = Array.from(Sheets[name], (cells = []) => cells.filter(Boolean));
  const cellsOf = (label) =>
    rows
      .filter((cells) => cells.some(({ v }) => v === label))
      .map((cells) => cells.findLast(({ t }) => t !== 's'));
  return {
    name,
    texts: rows.flat().flatMap(({ t, v }) => (t === 's' ? [v] : [])),
    /** The last figure of each row that holds this text, and of the first such row. */
    figuresOf: (label) => cellsOf(label).flatMap((cell) => (cell ? [cell.v] : [])),
    figureOf: (label) => cellsOf(label)[0]?.v,
    cellOf: (label) => cellsOf(label)[0],
  };
}

/** Everything in a workbook, unpacked. */
export const textOfParts = (bytes) =>
  Object.values(unzipSync(bytes))
    .map((part) => strFromU8(part))
    .join('\n');
