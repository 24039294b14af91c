import { Parser } from 'saxen';

import type { Pace } from '@/pacing/pace';

import { EPOCH_1900, EPOCH_1904, type NumberFormat, numberFormat } from './number-format';
import { Refusal } from './refusal';
import { unpackText } from './unpack';
import { decodeXml, scanInPieces } from './xml-text';
import { partName, type ZipEntry } from './zip';

type Attributes = Record<string, string | undefined>;
type Visitor = (name: string, attributes: () => Attributes, parent: string | undefined) => void;

/** The parts that the one at `path` refers to. The package's own are at the empty path. */
export async function readRelationships(zip: Map<string, ZipEntry>, path: string, pace: Pace) {
  const folder = path.slice(0, path.lastIndexOf('/') + 1);
  const related: { id?: string; type?: string; path: string }[] = [];
  const entry = zip.get(`${folder}_rels/${path.slice(folder.length)}.rels`);
  await visitElements(entry, pace, (name, attributes) => {
    if (name !== 'Relationship') return;
    const { Id, Type = '', Target = '' } = attributes();
    const target = /^[\\/]/.test(Target) ? Target : folder + Target;
    const resolved = partName(target).replace(/[^/]{1,255}\/\.\.\/|\.\//g, '');
    related.push({ id: Id, type: Type.split('/').pop(), path: resolved });
  });
  return related;
}

export async function readWorkbookPart(entry: ZipEntry, pace: Pace) {
  const sheets: { id?: string; name: string; hidden: boolean }[] = [];
  let epoch = EPOCH_1900;
  await visitElements(entry, pace, (element, attributes) => {
    if (element === 'sheet') {
      const { id, name = '', state = 'visible' } = attributes();
      sheets.push({ id, name, hidden: state !== 'visible' });
    } else if (element === 'workbookPr' && /^(?:1|true)$/.test(attributes().date1904 ?? '')) {
      epoch = EPOCH_1904;
    }
  });
  return { sheets, epoch };
}

/** The number format of each cell style, by the style's index. */
export async function readFormats(entry: ZipEntry | undefined, epoch: number, pace: Pace) {
  const codes = new Map<number, string | undefined>();
  const byId = new Map<number, NumberFormat | null>();
  const formats: (NumberFormat | null)[] = [];
  await visitElements(entry, pace, (_, attributes, parent) => {
    if (parent !== 'numFmts' && parent !== 'cellXfs') return;
    const { numFmtId = '0', formatCode } = attributes();
    const id = Number(numFmtId);
    if (parent === 'numFmts') {
      codes.set(id, formatCode);
    } else {
      if (!byId.has(id)) byId.set(id, numberFormat(id, codes.get(id), epoch));
      formats.push(byId.get(id) ?? null);
    }
  });
  return formats;
}

/** Names come without their namespace prefix, which differs from producer to producer. */
export async function visitElements(entry: ZipEntry | undefined, pace: Pace, visit: Visitor) {
  if (!entry) return;
  const open: string[] = [];
  const parser = new Parser()
    .on('openTag', (tag, attributes) => {
      const name = localName(tag);
      visit(name, () => localAttributes(attributes()), open[open.length - 1]);
      open.push(name);
    })
    .on('closeTag', () => open.pop())
    .on('error', () => {
      throw new Refusal('damaged');
    });
  const write = scanInPieces((xml) => {
    const end = xml.lastIndexOf('>') + 1;
    parser.write(xml.slice(0, end));
    return xml.slice(end);
  });
  await unpackText(entry, { write }, pace);
  parser.end();
}

function localAttributes(attributes: Record<string, string>): Attributes {
  return Object.fromEntries(
    Object.entries(attributes).map(([name, value]) => [localName(name), decodeXml(value)]),
  );
}

function localName(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}
