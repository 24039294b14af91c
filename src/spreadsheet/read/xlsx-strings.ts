import type { Pace } from '@/pacing/pace';

import { Refusal } from './refusal';
import { unpackText } from './unpack';
import { decodeXml, hasEscapes, richText, scanInPieces } from './xml-text';
import type { ZipEntry } from './zip';

/** A string without runs, as nearly all are. */
const PLAIN = /<si><t(?: xml:space="preserve")?>([^<]*)<\/t><\/si>/;
const OPENING = /<((?:[\w.-]+:)?si)(?:\s[^<>]*|\/)?>/g;
const MOST_STRINGS = 1_000_000;

/** The texts that cells refer to by index. */
export async function readSharedStrings(entry: ZipEntry | undefined, pace: Pace) {
  const strings: string[] = [];
  if (entry) await unpackText(entry, { write: scanInPieces((xml) => scan(xml, strings)) }, pace);
  return strings;
}

function scan(xml: string, strings: string[]): string {
  const parts = xml.split(PLAIN);
  const last = parts.length - 1;
  const isEscaped = hasEscapes(xml);
  for (let at = 0; at < last; at += 2) {
    if (parts[at]) scanOthers(parts[at]!, strings);
    const text = parts[at + 1]!;
    strings.push(isEscaped || text.includes('&') ? decodeXml(text) : text);
  }
  if (strings.length > MOST_STRINGS) throw new Refusal('unpacksTooLarge');
  return scanOthers(parts[last]!, strings);
}

function scanOthers(xml: string, strings: string[]): string {
  let end = (OPENING.lastIndex = 0);
  for (let tag = OPENING.exec(xml); tag; tag = OPENING.exec(xml)) {
    const start = OPENING.lastIndex;
    const close = tag[0].endsWith('/>') ? start : xml.indexOf(`</${tag[1]}>`, start);
    if (close < 0) break;
    strings.push(richText(xml.slice(start, close)));
    end = OPENING.lastIndex = close;
  }
  return xml.slice(end);
}
