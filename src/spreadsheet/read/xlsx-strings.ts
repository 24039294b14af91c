import type { Pace } from './pace';
import { Refusal } from './refusal';
import { unpackText } from './unpack';
import { decodeXml, richText, scanInPieces } from './xml-text';
import type { ZipEntry } from './zip';

/** A whole plain string, as nearly all are, or else only the opening tag of any other. */
const STRING =
  /<si><t(?: xml:space="preserve")?>([^<]*)<\/t><\/si>|<((?:[\w.-]+:)?si)(?:\s[^<>]*?)?(\/?)>/g;
const MOST_STRINGS = 2_000_000;

/** The texts that cells refer to by index. */
export async function readSharedStrings(entry: ZipEntry | undefined, pace: Pace) {
  const strings: string[] = [];
  if (entry) await unpackText(entry, { write: scanInPieces((xml) => scan(xml, strings)) }, pace);
  return strings;
}

function scan(xml: string, strings: string[]): number {
  let end = (STRING.lastIndex = 0);
  for (let match = STRING.exec(xml); match; match = STRING.exec(xml)) {
    const plain = match[1];
    if (plain !== undefined || match[3]) {
      strings.push(decodeXml(plain ?? ''));
    } else {
      const close = xml.indexOf(`</${match[2]}>`, STRING.lastIndex);
      if (close < 0) break;
      strings.push(richText(xml.slice(STRING.lastIndex, close)));
      STRING.lastIndex = close;
    }
    end = STRING.lastIndex;
  }
  if (strings.length > MOST_STRINGS) throw new Refusal('unpacksTooLarge');
  return end;
}
