import { Refusal } from './refusal';
import type { ZipEntry } from './zip';

const PICTURE =
  /^(?:\x89PNG|\xff\xd8\xff|GIF8[79]a|II\*\0|MM\0\*|RIFF[^]{4}WEBP|BM[^]{4}\0\0\0\0|[^]{4}ftyp(?:hei|mif|avif))/;
/** Some suppliers' systems save web pages and XML under a spreadsheet's name. */
const BY_START = {
  RTF: /^\{\\rtf/,
  HTML: /^\s*<(?:!doctype html|html|table|meta|head)/i,
  XML: /^\s*<(?:\?xml|!doctype)/i,
  JSON: /^\s*(?:\[\s*)?\{\s*"[^"]*"\s*:/,
  RAR: /^Rar!\x1a/,
  '7-Zip': /^7z\xbc\xaf/,
  gzip: /^\x1f\x8b/,
  SQLite: /^SQLite format 3/,
};
const BY_PART = {
  'word/document.xml': 'Word',
  'ppt/presentation.xml': 'PowerPoint',
  'xl/workbook.bin': 'XLSB',
  'index/document.iwa': 'Numbers / Pages',
};

/** Refuses by name what would otherwise be read as a CSV file. */
export function refuseByStart(start: string): void {
  if (start.startsWith('%PDF')) throw new Refusal('pdf');
  if (PICTURE.test(start)) throw new Refusal('picture');
  const [format] = Object.entries(BY_START).find(([, pattern]) => pattern.test(start)) ?? [];
  if (format) throw new Refusal('otherFormat', format);
}

/** Names an archive that holds no workbook. */
export function refusalOfArchive(zip: Map<string, ZipEntry>): Refusal {
  const [, format = 'ZIP'] = Object.entries(BY_PART).find(([part]) => zip.has(part)) ?? [];
  return new Refusal('otherFormat', format);
}
