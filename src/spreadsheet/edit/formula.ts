import { type AstExpression, parse, parseA1Ref, parseStructRef, tokenize } from '@borgar/fx/xlsx';

import { CellError, type Value } from './values';

/** Rows count from 1 and columns from 0. Both ends are inside. */
export interface Area {
  top: number;
  left: number;
  bottom: number;
  right: number;
}

export interface Reference {
  kind: 'reference';
  /** Empty for the formula's own sheet. */
  sheet: string;
  area: Area;
  /** The edges that a `$` holds in place when a shared formula is moved to another cell. */
  fixed: Record<keyof Area, boolean>;
}

export type Term =
  | Reference
  | { kind: 'value'; value: Value }
  | { kind: 'operator' | 'function'; name: string; terms: Term[] }
  | { kind: 'unknown' };

export interface Formula {
  term: Term;
  references: Reference[];
  /** It may read cells that are not among its references. */
  isOpaque: boolean;
}

/** A range with a name for each column. Its area leaves out the header and the totals. */
export interface NamedTable {
  name: string;
  sheet: string;
  area: Area;
  columns: string[];
}

/** What the names in a formula stand for, seen from its cell. */
export interface Scope {
  row: number;
  definition(name: string, sheet: string): string | undefined;
  table(name: string): NamedTable | undefined;
}

export const LAST = { row: 1_048_576, column: 16_383 };
/** Excel's own limit. */
const LONGEST_FORMULA = 8_192;
const DELETED_RANGE = /(?:'[^']{0,70}'|[\w.]{1,31})!#REF!/g;
/** Names may refer to each other, even in a circle. */
const MOST_NAMES = 20;
const ALL_FIXED = { top: true, left: true, bottom: true, right: true };
const UNKNOWN: Term = { kind: 'unknown' };
const valueTerm = (value: Value): Term => ({ kind: 'value', value });

export function readFormula(text: string, scope: Scope): Formula {
  const formula: Formula = { term: UNKNOWN, references: [], isOpaque: false };
  let namesLeft = MOST_NAMES;

  function opaque(): Term {
    formula.isOpaque = true;
    return UNKNOWN;
  }

  function noted(reference: Reference): Term {
    formula.references.push(reference);
    return reference;
  }

  function read(source: string): Term {
    if (source.length > LONGEST_FORMULA || namesLeft-- < 0) return opaque();
    try {
      // The parser refuses the reference that a deleted range leaves behind.
      const mended = source.includes('!#REF!') ? source.replace(DELETED_RANGE, '#REF!') : source;
      return termOf(parse(tokenize(mended)));
    } catch {
      return opaque();
    }
  }

  function termOf(node: AstExpression | null): Term {
    if (node === null) return valueTerm(null);
    if (node.type === 'Literal') return valueTerm(node.value);
    if (node.type === 'ErrorLiteral') return valueTerm(new CellError(node.value));
    if (node.type === 'ReferenceIdentifier') {
      return node.kind === 'table' ? inTable(node.value) : referenceOf(node.value);
    }
    if (node.type === 'ArrayExpression') return UNKNOWN;
    if (node.type === 'LambdaExpression' || node.type === 'LetExpression') return opaque();
    const terms = node.arguments.map((argument) => termOf(argument));
    if (node.type === 'CallExpression') {
      const name = node.callee.name.toUpperCase().replace(/^_XLFN\./, '');
      if (name === 'OFFSET') return offset(terms);
      return name === 'INDIRECT' ? opaque() : { kind: 'function', name, terms };
    }
    const [first = UNKNOWN, second] = terms;
    if (node.operator === ':') return between(first, second);
    if (node.type === 'BinaryExpression') return { kind: 'operator', name: node.operator, terms };
    if (node.operator === '+') return first;
    if (node.operator === '-')
      return { kind: 'operator', name: '*', terms: [first, valueTerm(-1)] };
    if (node.operator === '%')
      return { kind: 'operator', name: '/', terms: [first, valueTerm(100)] };
    return opaque();
  }

  function referenceOf(written: string): Term {
    const parsed = parseA1Ref(written);
    if (parsed?.workbookName) return UNKNOWN;
    // "First:Last!A1" is that cell on several sheets.
    if (!parsed || parsed.sheetName?.includes(':')) return opaque();
    const sheet = parsed.sheetName ?? '';
    if ('name' in parsed) {
      const definition = scope.definition(parsed.name, sheet);
      if (definition === undefined) return UNKNOWN;
      // A name with a relative reference means another cell wherever it is used.
      return /[!:]\$?[A-Z]+\d|[!:][A-Z]/.test(definition) ? opaque() : read(definition);
    }
    const { top, left, bottom, right, $top, $left, $bottom, $right } = parsed.range;
    const area = {
      top: (top ?? 0) + 1,
      left: left ?? 0,
      bottom: (bottom ?? LAST.row - 1) + 1,
      right: right ?? LAST.column,
    };
    const [isColumns, isRows] = [top === null, left === null];
    const fixed = {
      top: isColumns || Boolean($top),
      left: isRows || Boolean($left),
      bottom: isColumns || Boolean($bottom),
      right: isRows || Boolean($right),
    };
    return noted({ kind: 'reference', sheet, area, fixed });
  }

  function inTable(written: string): Term {
    const { table: name = '', columns = [], sections = [] } = parseStructRef(written) ?? {};
    const table = scope.table(name);
    const places = columns.map((column) => table?.columns.indexOf(column.toLowerCase()) ?? -1);
    if (!table || places.includes(-1) || sections.length > 1) return opaque();
    const { top, left, bottom, right } = table.area;
    const area = {
      top,
      bottom,
      left: left + (places[0] ?? 0),
      right: places.length > 0 ? left + places.at(-1)! : right,
    };
    const [section = 'data'] = sections;
    if (section === 'this row') area.top = area.bottom = scope.row;
    else if (section === 'totals') area.top = area.bottom = bottom + 1;
    else if (section !== 'data') return opaque();
    const moves = section === 'this row';
    return noted({
      kind: 'reference',
      sheet: table.sheet,
      area,
      fixed: { ...ALL_FIXED, top: !moves, bottom: !moves },
    });
  }

  /** A sum often ends at OFFSET(own cell, -1, 0), so that rows can be inserted above it. */
  function offset([from, ...steps]: Term[]): Term {
    const [down, across] = steps.map((step) => (step.kind === 'value' ? step.value : undefined));
    const isPlain = steps.length === 2 && typeof down === 'number' && typeof across === 'number';
    if (from?.kind !== 'reference' || !isPlain) return opaque();
    const { top, left, bottom, right } = from.area;
    from.area = {
      top: top + down,
      left: left + across,
      bottom: bottom + down,
      right: right + across,
    };
    return from;
  }

  function between(first: Term, last: Term | undefined): Term {
    if (first.kind !== 'reference' || last?.kind !== 'reference') return opaque();
    const { bottom, right } = last.area;
    const fixed = { ...first.fixed, bottom: last.fixed.bottom, right: last.fixed.right };
    return noted({ ...first, area: { ...first.area, bottom, right }, fixed });
  }

  formula.term = read(text);
  return formula;
}

/** The area that a reference means in a cell that many rows down and columns across. */
export function moved({ area, fixed }: Reference, down: number, across: number): Area {
  const rows = [area.top + (fixed.top ? 0 : down), area.bottom + (fixed.bottom ? 0 : down)];
  const columns = [area.left + (fixed.left ? 0 : across), area.right + (fixed.right ? 0 : across)];
  return {
    top: Math.min(...rows),
    left: Math.min(...columns),
    bottom: Math.max(...rows),
    right: Math.max(...columns),
  };
}

/** For an attribute such as `ref="A1:F20"`. */
export function areaOf(written: string): Area | undefined {
  const parsed = parseA1Ref(written);
  if (!parsed || !('range' in parsed)) return undefined;
  const { top, left, bottom, right } = parsed.range;
  return { top: (top ?? 0) + 1, left: left ?? 0, bottom: (bottom ?? 0) + 1, right: right ?? 0 };
}
