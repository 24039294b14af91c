import type { CellObject } from '@e965/xlsx';

import type { Pace } from '@/pacing/pace';

import { addRow, type Cell, type Row, type Workbook } from '../cells';
import { fillDown } from '../merges';
import { EPOCH_1900, formatShowing } from '../number-format';
import { LIMITS, Refusal } from '../refusal';
import { unpackText } from '../unpack';
import { decodeXml, scanInPieces } from '../xml-text';
import type { ZipEntry } from '../zip';
import { loadSheetJs, readWithSheetJs, toRow } from './read';

const SPREADSHEET = 'application/vnd.oasis.opendocument.spreadsheet';
const OPENING = /<table:table(-row)?(\s[^<>]*|\/)?>/g;
const ROW_END = '</table:table-row>';
const HIDDEN_STYLE = /style:name="([^"]*)"[^<>]*>\s*<style:table-properties[^<>]*display="false"/g;
const WIDE_REPEAT = /(number-columns-repeated|text:c)="0*[1-9]\d{3,}"/g;
const MOST_SHEETS = 1_000;

interface OdsSheet {
  name: string;
  hidden: boolean;
  rows: Row[];
  merges: { column: number; top: number; bottom: number }[];
  nextRow: number;
}

/**
 * A list of 15,000 rows is 20 MB of XML, and SheetJS would hold the thread until it had read it
 * all. So the rows are handed to it a few at a time, as they are unpacked.
 */
export async function openOds(zip: Map<string, ZipEntry>, pace: Pace): Promise<Workbook> {
  const textOf = async (part: string) => {
    const [entry, pieces] = [zip.get(part), [] as string[]];
    if (entry) await unpackText(entry, { write: (piece) => pieces.push(piece) }, () => pace());
    return pieces.join('');
  };
  if ((await textOf('meta-inf/manifest.xml')).includes('encryption-data')) {
    throw new Refusal('passwordProtected');
  }
  const type = await textOf('mimetype');
  if (type && !type.startsWith(SPREADSHEET)) throw new Refusal('otherFormat', 'OpenDocument');

  await loadSheetJs();
  const scanner = new ContentScanner();
  const write = scanInPieces((xml) => scanner.scan(xml));
  await unpackText(zip.get('content.xml') as ZipEntry, { write }, pace);
  const { sheets } = scanner;
  if (sheets.length === 0) throw new Refusal('damaged');
  return {
    sheets: sheets.map(({ name, hidden }) => ({ name, hidden })),
    async readSheet(index) {
      const { rows = [], merges = [] } = sheets[index] ?? {};
      for (const { column, top, bottom } of merges) fillDown(rows, column, top, bottom);
      return { rows };
    },
  };
}

/** Finds where sheets and rows begin, and numbers the rows. What is in them is for SheetJS. */
class ContentScanner {
  readonly sheets: OdsSheet[] = [];
  private readonly hiddenStyles = new Set<string | undefined>();
  private waiting: { xml: string; number: number; repeats: number }[] = [];

  /** Returns the end of `xml` that has to wait for the next piece. */
  scan(xml: string): string {
    if (this.sheets.length === 0) {
      for (const [, name] of xml.matchAll(HIDDEN_STYLE)) this.hiddenStyles.add(name);
    }
    // Two tags are kept back, since that is how many say that a style is hidden.
    let rest = xml.slice(Math.max(0, xml.lastIndexOf('<', xml.lastIndexOf('<') - 1)));
    let end = (OPENING.lastIndex = 0);
    for (let tag = OPENING.exec(xml); tag; tag = OPENING.exec(xml)) {
      const [opening, isRow, attributes = ''] = tag;
      const start = OPENING.lastIndex;
      const close = isRow && !opening.endsWith('/>') ? xml.indexOf(ROW_END, start) : start;
      if (close < 0) {
        rest = xml.slice(tag.index);
        break;
      }
      if (isRow) this.takeRow(attributes, xml.slice(start, close));
      else this.startSheet(attributes);
      end = OPENING.lastIndex = close;
    }
    this.readWaitingRows();
    return rest.length < xml.length - end ? rest : xml.slice(end);
  }

  private startSheet(attributes: string): void {
    this.readWaitingRows();
    const name = decodeXml(attribute(attributes, 'name') ?? '');
    const hidden = this.hiddenStyles.has(attribute(attributes, 'style-name'));
    const count = this.sheets.push({ name, hidden, rows: [], merges: [], nextRow: 1 });
    if (count > MOST_SHEETS) throw new Refusal('unpacksTooLarge');
  }

  private takeRow(attributes: string, xml: string): void {
    const sheet = this.sheets.at(-1);
    if (!sheet) return;
    const repeats = Number.parseInt(attribute(attributes, 'number-rows-repeated') ?? '', 10) || 1;
    if (xml.includes('value-type') || xml.includes('<text:p')) {
      this.waiting.push({ xml, number: sheet.nextRow, repeats });
    }
    sheet.nextRow += repeats;
  }

  private readWaitingRows(): void {
    const [sheet, waiting] = [this.sheets.at(-1), this.waiting];
    if (!sheet || waiting.length === 0) return;
    this.waiting = [];
    const rows = waiting.map(({ xml }) => `<table:table-row>${xml}${ROW_END}`).join('');
    const table = rows.replace(WIDE_REPEAT, `$1="${LIMITS.columns}"`);
    const document = `<?xml version="1.0"?><office:document office:mimetype="${SPREADSHEET}"><table:table table:name="a">${table}</table:table></office:document>`;
    const read = readWithSheetJs(document, { type: 'string', cellDates: true }).Sheets.a;

    const data = (read?.['!data'] ?? []) as CellObject[][];
    waiting.forEach(({ number, repeats }, at) => {
      const row = toRow(number, data[at] ?? [], numberCell);
      for (let copy = 0; copy < repeats && row.cells.length > 0; copy++) {
        addRow(sheet.rows, { ...row, number: number + copy, cells: [...row.cells] });
      }
    });
    for (const { s: first, e: last } of read?.['!merges'] ?? []) {
      const top = waiting[first.r]?.number ?? 0;
      sheet.merges.push({ column: first.c, top, bottom: top + last.r - first.r });
    }
  }
}

function attribute(attributes: string, name: string): string | undefined {
  if (!attributes.includes(name)) return undefined;
  return new RegExp(`table:${name}="([^"]*)"`).exec(attributes)?.[1];
}

/** An .ods holds each number as it was last shown, which tells its format. */
function numberCell({ t, v, w: shown = '' }: CellObject): Cell {
  if (t === 'd')
    return { value: 0, format: { kind: 'date', tokens: [`"${shown}"`], epoch: EPOCH_1900 } };
  const value = Number(v);
  if (!Number.isFinite(value) || /^(?:#\w|Err:)/.test(shown)) return shown || '#NUM!';
  const format = formatShowing(value, shown);
  return format ? { value, format } : value;
}
