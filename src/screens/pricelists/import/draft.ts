import type { Unit } from '@/domain/catalogue/units';
import {
  COLUMN_ROLES,
  type ColumnRole,
  type ImportChoices,
  type ImportPreview,
  type NoteDiscount,
  type PreviewColumn,
} from '@/import';

export type Step = 'sheets' | 'columns' | 'units' | 'rates';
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

export interface StepProps {
  draft: Draft;
  onDone: () => void;
}

const NAMED = 3;

/** The first few of many. */
export function someOf(names: readonly string[]): string {
  return names.slice(0, NAMED).join(', ') + (names.length > NAMED ? '…' : '');
}

export function withNoteDiscount({ choices }: Draft, { key }: NoteDiscount, isTakenOff: boolean) {
  const others = typeof choices.noteDiscounts === 'object' ? choices.noteDiscounts : {};
  return { noteDiscounts: { ...others, [key]: isTakenOff } };
}

/**
 * Gives a column a role, or none. The other columns keep theirs, so that only this one changes, and
 * last time's file is no longer compared with: the user has now seen this one's columns.
 */
export function withRole(
  { preview, choices }: Draft,
  chosen: PreviewColumn | undefined,
  role: ColumnRole | null,
): Partial<ImportChoices> {
  const isOpen = (each: ColumnRole) =>
    each === 'discount' && each !== role && !choices.columns?.discount && chosen?.role !== each;
  const entries = COLUMN_ROLES.flatMap((each) => {
    const column =
      each === role ? chosen : preview.columns.find((it) => it !== chosen && it.role === each);
    // Choosing the discount's column says that it is to be taken off, which may still be a question.
    // A "no" to it was about the old price, and stands only until that changes.
    const staysRefused = choices.columns?.discount === null && role !== 'price';
    if (isOpen(each) && (column || !staysRefused)) return [];
    return [[each, column ? { index: column.index, header: column.header } : null] as const];
  });
  return { columns: Object.fromEntries(entries), last: { ...choices.last, columns: undefined } };
}
