import type { Edit } from '../documents/edits';
import { fieldsOf, type LineFields, lineOf } from '../documents/line';

/** Gives each of many lines its own new fields, in one pass. They are named by the line's id. */
export function setFields(changes: ReadonlyMap<string, Partial<LineFields>>): Edit {
  return ({ header, lines }) => ({
    header,
    lines: lines.map((line) => {
      const fields = changes.get(line.id);
      return fields ? lineOf({ ...fieldsOf(line), ...fields }) : line;
    }),
  });
}
