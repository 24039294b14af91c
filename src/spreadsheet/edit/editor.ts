import { type Pace, stage } from '@/pacing/pace';

import type { NumberFormat } from '../read/number-format';
import { MEGABYTE, Refusal } from '../read/refusal';
import { unpackText } from '../read/unpack';
import { readPackage } from '../read/xlsx';
import { readFormats, readRelationships, visitElements } from '../read/xlsx-parts';
import { readSharedStrings } from '../read/xlsx-strings';
import { decodeXml } from '../read/xml-text';
import { listZip, type ZipEntry } from '../read/zip';
import { Archive } from '../write/archive';
import { areaOf, type NamedTable } from './formula';
import { Calculator } from './recalculate';
import { SheetXml } from './sheet-xml';

/** Every sheet is held whole while it is edited. */
const MOST_MEGABYTES = 40;
const PIECE = 16_384;
const DEFINED_NAME = /<(?:[\w.-]+:)?definedName\s([^<>]*)>([^<]*)/g;
const CALCULATION = /<((?:[\w.-]+:)?calcPr)\b([^<>]*)>/;
/** `calcPr` follows the last of these that a workbook has. */
const BEFORE_CALCULATION =
  /<\/([\w.-]+:)?(?:sheets|functionGroups|externalReferences|definedNames)>|<([\w.-]+:)?definedNames\s*\/>/g;

/** An .xlsx whose cells can be changed. Every part that holds no changed cell is copied as it is. */
export interface WorkbookEditor {
  sheets: SheetXml[];
  calculator: Calculator;
  hasMacros: boolean;
  isInPercent(sheet: SheetXml, row: number, column: number): boolean;
  /** Recalculates what depends on the changed cells, and packs the file. */
  save(pace: Pace): Promise<Uint8Array>;
}

export async function editWorkbook(bytes: Uint8Array, pace: Pace): Promise<WorkbookEditor> {
  const zip = listZip(bytes);
  const withoutProgress = stage(pace, 0, 0);
  const book = await readPackage(zip, withoutProgress);
  const entries = book.sheets.map(({ path }) => zip.get(path));
  const sizes = entries.map((entry) => entry?.size ?? 0);
  const size = sizes.reduce((sum, each) => sum + each, 1);
  if (size > MOST_MEGABYTES * MEGABYTE) throw new Refusal('unpacksTooLarge');
  const strings = await readSharedStrings(book.partOfType('sharedStrings'), withoutProgress);
  const formats: (NumberFormat | null)[] = await readFormats(
    book.partOfType('styles'),
    book.epoch,
    withoutProgress,
  );

  const sheets: SheetXml[] = [];
  const tables: NamedTable[] = [];
  let done = 0;
  for (const [at, { name, path }] of book.sheets.entries()) {
    const sheet = new SheetXml(name, await textOf(entries[at], withoutProgress));
    await sheet.scan(strings, stage(pace, done / size, (done += sizes[at]!) / size));
    sheets.push(sheet);
    for (const part of await readRelationships(zip, path, withoutProgress)) {
      if (part.type === 'table')
        tables.push(...(await readTable(zip.get(part.path), name, withoutProgress)));
    }
  }
  const workbookXml = await textOf(zip.get(book.path), withoutProgress);
  const calculator = new Calculator(sheets, {
    definitions: definitionsIn(workbookXml, book.allNames),
    tables,
  });

  async function save(savePace: Pace): Promise<Uint8Array> {
    const uncalculated = await calculator.run(stage(savePace, 0, 0.6));
    const packing = stage(savePace, 0.6, 1);
    const changed = new Map<ZipEntry | undefined, Iterable<string> | null>();
    sheets.forEach((sheet, at) => {
      if (sheet.changed.length > 0) changed.set(entries[at], sheet.pieces());
    });
    if (uncalculated > 0) changed.set(zip.get(book.path), [calculatingOnLoad(workbookXml)]);
    // Excel reports damage if this index lists a cell that has no formula. It makes a new one.
    if (book.partOfType('calcChain') && sheets.some((sheet) => sheet.hasLostFormula)) {
      changed.set(book.partOfType('calcChain'), null);
      for (const path of ['[content_types].xml', book.path.replace(/[^/]*$/, '_rels/$&.rels')]) {
        const xml = await textOf(zip.get(path), packing);
        changed.set(zip.get(path), [xml.replace(/<[^<>]*calcChain[^<>]*\/>/g, '')]);
      }
    }
    return pack([...zip.values()], changed, packing);
  }

  return {
    sheets,
    calculator,
    hasMacros: book.partOfType('vbaProject') !== undefined,
    isInPercent: (sheet, row, column) =>
      formats[Number(sheet.styleOf(row, column) ?? 0)]?.kind === 'percent',
    save,
  };
}

async function textOf(entry: ZipEntry | undefined, pace: Pace): Promise<string> {
  if (!entry) throw new Refusal('damaged');
  const pieces: string[] = [];
  await unpackText(entry, { write: (piece) => pieces.push(piece) }, pace);
  return pieces.join('');
}

function definitionsIn(workbookXml: string, sheetNames: string[]): Map<string, string> {
  const definitions = new Map<string, string>();
  for (const [, attributes = '', text = ''] of workbookXml.matchAll(DEFINED_NAME)) {
    const name = decodeXml(/\bname="([^"]*)"/.exec(attributes)?.[1] ?? '');
    const owner = sheetNames[Number(/\blocalSheetId="(\d+)"/.exec(attributes)?.[1])] ?? '';
    definitions.set(`${owner}!${name}`.toLowerCase(), decodeXml(text));
  }
  return definitions;
}

async function readTable(entry: ZipEntry | undefined, sheet: string, pace: Pace) {
  const tables: NamedTable[] = [];
  await visitElements(entry, pace, (element, attributes) => {
    const {
      name = '',
      displayName = name,
      ref = '',
      headerRowCount = 1,
      totalsRowCount = 0,
    } = attributes();
    if (element === 'tableColumn') tables[0]?.columns.push(name.toLowerCase());
    const whole = element === 'table' ? areaOf(ref) : undefined;
    if (!whole) return;
    const [top, bottom] = [
      whole.top + Number(headerRowCount),
      whole.bottom - Number(totalsRowCount),
    ];
    tables.push({
      name: displayName.toLowerCase(),
      sheet,
      area: { ...whole, top, bottom },
      columns: [],
    });
  });
  return tables;
}

/** Asks the program that opens the file to work out the formulas that we could not. */
function calculatingOnLoad(xml: string): string {
  const flag = ' fullCalcOnLoad="1"';
  const [whole, element, attributes = ''] = CALCULATION.exec(xml) ?? [];
  if (whole) {
    return xml.replace(
      whole,
      () => `<${element}${flag}${attributes.replace(/\sfullCalcOnLoad="\w*"/, '')}>`,
    );
  }
  const last = [...xml.matchAll(BEFORE_CALCULATION)].at(-1);
  if (!last) return xml;
  const at = last.index + last[0].length;
  return `${xml.slice(0, at)}<${last[1] ?? last[2] ?? ''}calcPr${flag}/>${xml.slice(at)}`;
}

/** `changed` holds the new text of an entry, or null to leave it out. */
async function pack(
  entries: ZipEntry[],
  changed: Map<ZipEntry | undefined, Iterable<string> | null>,
  pace: Pace,
) {
  const archive = new Archive();
  for (const [index, entry] of entries.entries()) {
    const pieces = changed.get(entry);
    if (pieces === undefined) archive.copy(entry);
    if (!pieces) continue;
    const part = archive.open(new TextDecoder().decode(entry.name));
    let text = '';
    for (const piece of pieces) {
      text += piece;
      // Cut before a tag, so that no character is split in two.
      for (let end = cutOf(text); end > 0; end = cutOf(text)) {
        part.write(text.slice(0, end));
        text = text.slice(end);
        await pace(index / entries.length);
      }
    }
    part.write(text);
    part.close();
  }
  return archive.finish();
}

const cutOf = (text: string) => (text.length > PIECE ? text.indexOf('<', PIECE) : -1);
