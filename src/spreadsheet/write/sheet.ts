/** Colours are `RRGGBB`. Make each style once and reuse it: they are looked up by identity first. */
export interface CellStyle {
  bold?: boolean;
  italic?: boolean;
  /** In points. */
  size?: number;
  color?: string;
  fill?: string;
  lineAbove?: string;
  lineBelow?: string;
  align?: 'left' | 'center' | 'right';
  vertical?: 'top' | 'center' | 'bottom';
  wrap?: boolean;
  indent?: number;
  /** A number format, such as `#,##0.00`, or `@` to keep what is typed there as text. */
  format?: string;
}

/** Text, a number, or with neither a blank that is styled. Text is never read as a formula. */
export interface Cell {
  text?: string;
  /** In plain digits ("-12.50"), so that it never passes through a float. */
  number?: string;
  /** Without the `=`. The number is its stored result. */
  formula?: string;
  style?: CellStyle;
  /** Merged over this many columns. The next cell starts after them. */
  span?: number;
  /** Merged over this many rows, which must leave its place empty. */
  rowSpan?: number;
}

export interface Row {
  cells: readonly (Cell | null)[];
  /** In points. */
  height?: number;
}

/** Floats over the cells, from the corner of one. Rows and columns count from 0; sizes are points. */
export interface Placement {
  row: number;
  column: number;
  width: number;
  height: number;
  description: string;
}

export interface Picture extends Placement {
  bytes: Uint8Array;
  format: 'png' | 'jpeg';
}

/** Pen strokes, each a list of [x, y] in points from the corner. */
export interface Sketch extends Placement {
  strokes: readonly (readonly (readonly [number, number])[])[];
}

/** It prints one page wide. */
export interface Sheet {
  /** Made legal by the writer. */
  name: string;
  /** A width is in characters. A column's style is that of the cells that the user adds. */
  columns: readonly { width: number; style?: CellStyle }[];
  rows: readonly Row[];
  /** The index of the row that is frozen, and repeated on each page. */
  headerRow?: number;
  /** For a header so far down that freezing it would leave no room to scroll. */
  leavesHeaderUnfrozen?: boolean;
  hidesGrid?: boolean;
  paper?: 'a4' | 'letter';
  /** Printed at the foot of each page, beside its number. */
  footer?: string;
  /** The indexes of the rows that start a page. */
  pageStarts?: readonly number[];
  picture?: Picture;
  sketch?: Sketch;
}
