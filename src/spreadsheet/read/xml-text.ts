import { MEGABYTE, Refusal } from './refusal';

const ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };
const ENTITY = /&(?:(amp|lt|gt|quot|apos)|#(\d{1,7})|#x([\da-fA-F]{1,6}));/g;
/** How a workbook writes characters that XML forbids. */
const ESCAPE = /_x([\da-fA-F]{4})_/g;
const LAST_CODE_POINT = 0x10ffff;

export function decodeXml(xml: string): string {
  let text = xml;
  if (text.includes('&')) text = text.replace(ENTITY, decodeEntity);
  if (text.includes('_x')) {
    text = text.replace(ESCAPE, (_, hex: string) => characterOf(parseInt(hex, 16)));
  }
  return text.includes('\r') ? text.replace(/\r\r?\n?/g, '\n') : text;
}

/** Whether `decodeXml` has more than entities to decode, so that many texts can be checked at once. */
export function hasEscapes(xml: string): boolean {
  return xml.includes('_x') || xml.includes('\r');
}

function decodeEntity(entity: string, name?: string, decimal?: string, hex = ''): string {
  if (name) return ENTITIES[name] ?? entity;
  const code = decimal ? Number(decimal) : parseInt(hex, 16);
  return code > LAST_CODE_POINT ? entity : characterOf(code);
}

/** NUL is dropped, since a phone's SQLite driver would cut the text off there. */
function characterOf(code: number): string {
  return code === 0 ? '' : String.fromCodePoint(code);
}

const RUN_PART =
  /<(\/?)(?:[\w.-]+:)?(t|rPh)(?:\s[^<>]*)?>(?:<!\[CDATA\[((?:(?!<!\[CDATA).)*?)\]\]>|([^<]*))/gs;

/** The text of a string made of runs, without the phonetic guides that may follow them. */
export function richText(xml: string): string {
  let text = '';
  let phonetic = false;
  RUN_PART.lastIndex = 0;
  for (let part = RUN_PART.exec(xml); part; part = RUN_PART.exec(xml)) {
    const [, closing, name, literal, encoded = ''] = part;
    if (name === 'rPh') phonetic = !closing;
    else if (!closing && !phonetic) text += literal ?? decodeXml(encoded);
  }
  return text;
}

/** Far more than the 32,767 characters that a cell can hold, however they are escaped. */
const LONGEST_TEXT = MEGABYTE / 4;
const LONGEST_ELEMENT = MEGABYTE;

/**
 * Joins pieces of XML for `scan`, which reads the whole elements that it finds and returns the
 * rest, to wait for the next piece. Of an endless text it sees only enough to tell that it is one.
 */
export function scanInPieces(scan: (xml: string) => string): (piece: string) => void {
  let rest = '';
  let isInEndlessText = false;
  return (piece) => {
    const start = isInEndlessText ? piece.indexOf('<') : 0;
    if (start < 0) return;
    rest = scan(rest + piece.slice(start));
    if (rest.length > LONGEST_ELEMENT) throw new Refusal('unpacksTooLarge');
    isInEndlessText = rest.length - rest.lastIndexOf('<') > LONGEST_TEXT;
  };
}
