import type { Unit } from '@/domain/catalogue/units';
import {
  COLUMN_ROLES,
  type ColumnRole,
  type ImportChoices,
  type ImportPreview,
  type PreviewColumn,
} from '@/import';

export type Step = 'columns' | 'units';
export type Choose = (changes: Partial<ImportChoices>) => void;

/** An import that is being looked over. */
export interface Draft {
  preview: ImportPreview;
  choices: ImportChoices;
  ownUnits: readonly Unit[];
  isNewList: boolean;
  choose: Choose;
  openStep: (step: Step) => void;
}

export function columnTitle({ letter, header }: PreviewColumn): string {
  return header ? `${letter} · ${header}` : letter;
}

/** Gives a column a role, or none, and pins the other columns so that only this one changes. */
export function withRole(
  { columns, sheet }: ImportPreview,
  chosen: PreviewColumn,
  role: ColumnRole | null,
): Partial<ImportChoices> {
  const entries = COLUMN_ROLES.map((each) => {
    const column =
      each === role ? chosen : columns.find((other) => other !== chosen && other.role === each);
    return [each, column ? { index: column.index, header: column.header } : null] as const;
  });
  return { sheet, columns: Object.fromEntries(entries) };
}
