import { plainDigits } from '../read/cell-text';
import { decodeXml, richText } from '../read/xml-text';
import { escapeXml } from '../write/xml';
import { CellError, type Value } from './values';

export interface CellContent {
  attributes: string;
  formulaXml: string;
  /** Undefined for a formula whose result is not known. */
  value: Value | undefined;
}

export const FORMULA = /<(?:[\w.-]+:)?f(\s[^<>]*?)?(?:\/>|>([^<]*)<\/(?:[\w.-]+:)?f>)/;
const VALUE = /<(?:[\w.-]+:)?v(?:\s[^<>]*[^/<>])?>([^<]*)/;
const pattern = (name: string) => new RegExp(`\\s${name}\\s*=\\s*["']([^"']*)["']`);
const NAMES = [
  'r',
  's',
  't',
  'si',
  'ref',
  'min',
  'max',
  'style',
  'hidden',
  'customFormat',
] as const;
const ATTRIBUTES = new Map(NAMES.map((name) => [name, pattern(name)]));

export const attribute = (attributes: string, name: (typeof NAMES)[number]) =>
  ATTRIBUTES.get(name)!.exec(attributes)?.[1];
export const isOn = (flag: string | undefined) => flag === '1' || flag === 'true';

/** `prefix` is that of the sheet's namespace, with its colon. */
export function cellXml({ attributes, formulaXml, value }: CellContent, prefix: string): string {
  const [type, stored] = storedAs(value);
  const opening = `<${prefix}c${attributes.replace(ATTRIBUTES.get('t')!, '')}${type && ` t="${type}"`}>`;
  const valueXml = stored === undefined ? '' : `<${prefix}v>${escapeXml(stored)}</${prefix}v>`;
  return `${opening}${formulaXml}${valueXml}</${prefix}c>`;
}

export function valueOf(
  type: string | undefined,
  content: string,
  strings: string[],
): Value | undefined {
  if (type === 'inlineStr') return richText(content);
  const stored = VALUE.exec(content)?.[1];
  if (type === 'str') return decodeXml(stored ?? '');
  if (!stored) return undefined;
  if (type === 's') return strings[Number(stored)];
  if (type === 'b') return stored === '1';
  if (type === 'e') return new CellError(decodeXml(stored));
  return Number.isFinite(Number(stored)) ? Number(stored) : decodeXml(stored);
}

function storedAs(value: Value | undefined): [type: string, text?: string] {
  if (typeof value === 'number') return ['', plainDigits(value)];
  if (typeof value === 'string') return ['str', value];
  if (typeof value === 'boolean') return ['b', String(Number(value))];
  return value ? ['e', value.message] : [''];
}
