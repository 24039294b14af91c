export const LIMITS = {
  fileMegabytes: 10,
  unpackedMegabytes: 100,
  /** Rows with something in them. Well above a pricelist's limit, which leaves out headings. */
  rows: 60_000,
  /** Columns further right are not read, so that one stray cell cannot widen every row. */
  columns: 256,
  /** The most that Excel itself puts in a cell. */
  cellCharacters: 32_767,
} as const;

export const MEGABYTE = 1024 * 1024;

export type RefusalCode =
  | 'empty'
  | 'tooLarge'
  | 'tooManyRows'
  | 'unpacksTooLarge'
  | 'otherFormat'
  | 'picture'
  | 'pdf'
  | 'passwordProtected'
  | 'damaged'
  | 'cutOff'
  | 'notASpreadsheet'
  | 'unknownEncoding';

/** A file that cannot be read. The code is the key of a message that says what to do. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    /** For the message to name the kind of file: "Word", say. */
    readonly format = '',
  ) {
    super(`The file was refused: ${code} ${format}`.trim());
    this.name = 'Refusal';
  }
}
