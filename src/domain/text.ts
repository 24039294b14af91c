/**
 * The most characters that a text may have. A description and its note share a cell in a workbook,
 * and Excel cuts a cell at 32,767.
 */
export const TEXT_LIMITS = {
  /** A unit's name, or a pack's. */
  unit: 20,
  /** Whatever is typed on one line: a name, a title, a code, a number, a search. */
  line: 250,
  /** Whatever may run over several: a description, a note, an address, terms. */
  long: 15_000,
} as const;

export type TextKind = keyof typeof TEXT_LIMITS;

/** Stands where a name from another job was taken out. A bare "…" may be the writer's own. */
export const LEFT_OUT = '[…]';

/** The start of a text, with an ellipsis where there is more. */
export function shortened(text: string, length: number): string {
  return text.length > length ? `${text.slice(0, length)}…` : text;
}

/** All but tabs and line breaks. */
const CONTROL_CHARACTER = /[\0-\x08\v\f\x0e-\x1f\x7f]/g;

/**
 * SQLite ends a text at a NUL, and no document can show the others. The two with which a word
 * processor breaks a line or a page become spaces, so that the words around them stay apart.
 */
export function withoutControlCharacters(text: string): string {
  return text.replace(CONTROL_CHARACTER, (found) => (found === '\v' || found === '\f' ? ' ' : ''));
}
