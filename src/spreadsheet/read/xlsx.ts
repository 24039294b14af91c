import { type Pace, stage } from '@/pacing/pace';

import type { Workbook } from './cells';
import { refusalOfArchive } from './other-formats';
import { LIMITS, MEGABYTE, Refusal } from './refusal';
import { allowanceOf } from './unpack';
import { readFormats, readRelationships, readWorkbookPart } from './xlsx-parts';
import { readProducts } from './xlsx-products';
import { type Lookups, readXlsxSheet } from './xlsx-sheet';
import { readSharedStrings } from './xlsx-strings';
import type { ZipEntry } from './zip';

/** Where a workbook's parts are. `allNames` has those of chart sheets too. */
export async function readPackage(zip: Map<string, ZipEntry>, pace: Pace) {
  const main = (await readRelationships(zip, '', pace)).find(
    (part) => part.type === 'officeDocument',
  );
  const path = main?.path ?? 'xl/workbook.xml';
  const entry = path.endsWith('.xml') ? zip.get(path) : undefined;
  const { sheets: listed, epoch } = entry
    ? await readWorkbookPart(entry, pace)
    : { sheets: [], epoch: 0 };
  if (listed.length === 0) throw refusalOfArchive(zip);

  const parts = await readRelationships(zip, path, pace);
  const partOfType = (type: string) =>
    zip.get(parts.find((part) => part.type === type)?.path ?? '');
  const partsById = new Map(parts.map((part) => [part.id, part]));
  const sheets = listed.flatMap(({ id, name, hidden }) => {
    const part = partsById.get(id);
    return part?.type === 'worksheet' ? { name, hidden, path: part.path } : [];
  });
  if (sheets.length === 0) throw new Refusal('damaged');
  return { path, epoch, sheets, partOfType, allNames: listed.map(({ name }) => name) };
}

/** Reads the list of sheets. Their cells, and the strings that they share, wait until asked for. */
export async function openXlsx(zip: Map<string, ZipEntry>, pace: Pace): Promise<Workbook> {
  const { sheets, epoch, partOfType } = await readPackage(zip, stage(pace, 0, 0));

  let lookups: Lookups | undefined;
  const unpacked = new Map<number, number>();
  return {
    sheets: sheets.map(({ name, hidden }) => ({ name, hidden })),
    readProducts: (index, sheetPace) => readProducts(zip.get(sheets[index]?.path ?? ''), sheetPace),
    async readSheet(index, sheetPace) {
      const sheet = zip.get(sheets[index]?.path ?? '');
      if (!sheet) throw new Refusal('damaged');
      unpacked.set(index, allowanceOf(sheet));
      if (
        [...unpacked.values()].reduce((sum, size) => sum + size) >
        LIMITS.unpackedMegabytes * MEGABYTE
      ) {
        throw new Refusal('unpacksTooLarge');
      }
      const strings = partOfType('sharedStrings');
      const share = lookups || !strings ? 0 : strings.size / (strings.size + sheet.size + 1);
      lookups ??= {
        formats: await readFormats(partOfType('styles'), epoch, stage(sheetPace, 0, 0)),
        strings: await readSharedStrings(strings, stage(sheetPace, 0, share)),
      };
      return readXlsxSheet(sheet, lookups, stage(sheetPace, share, 1));
    },
  };
}
