import { createPace, type Pace, stage } from '@/pacing/pace';

import { Archive } from './archive';
import { drawingXml } from './drawing';
import type { Sheet } from './sheet';
import { Styles } from './styles';
import { worksheetXml } from './worksheet';
import { escapeXml, type LongXml, MAIN, RELATIONS, relationsXml, SCHEMAS, Table } from './xml';

const OFFICE = 'application/vnd.openxmlformats-officedocument';
export const XLSX_TYPE = `${OFFICE}.spreadsheetml.sheet`;

const PROLOGUE = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const ENTRIES_PER_STEP = 40;
/** How much of the time goes on the rows, and not on their texts. */
const ROWS_SHARE = 0.8;
const UNPACKED = 0;

/** A workbook of one sheet. It is written in slices, between which the screen can draw. */
export async function writeXlsx(sheet: Sheet, pace = createPace()): Promise<Uint8Array> {
  const [archive, styles, strings] = [new Archive(), new Styles(), new Table()];
  const add = (path: string, xml: string) => archive.add(path, PROLOGUE + xml);

  async function addLong<Entry>(path: string, xml: LongXml<Entry>, own: Pace) {
    const { entries, entryXml } = xml;
    const part = archive.open(path);
    part.write(PROLOGUE + xml.start);
    for (let first = 0; first < entries.length; first += ENTRIES_PER_STEP) {
      const step = entries.slice(first, first + ENTRIES_PER_STEP);
      part.write(step.map((entry, index) => entryXml(entry, first + index)).join(''));
      await own(first / entries.length);
    }
    part.write(xml.end());
    part.close();
  }

  // The list of types goes first, where programs that identify files by content look for it.
  add('[Content_Types].xml', typesXml(sheet));
  add('_rels/.rels', relationsXml([['officeDocument', 'xl/workbook.xml']]));
  add('xl/workbook.xml', workbookXml(sheet));
  add(
    'xl/_rels/workbook.xml.rels',
    relationsXml([
      ['worksheet', 'worksheets/sheet1.xml'],
      ['styles', 'styles.xml'],
      ['sharedStrings', 'sharedStrings.xml'],
    ]),
  );
  const rows = worksheetXml(sheet, styles, strings);
  await addLong('xl/worksheets/sheet1.xml', rows, stage(pace, 0, ROWS_SHARE));
  await addLong('xl/sharedStrings.xml', stringsXml(strings), stage(pace, ROWS_SHARE, 1));
  add('xl/styles.xml', styles.toXml());

  if (sheet.picture || sheet.sketch) {
    const relations = relationsXml([['drawing', '../drawings/drawing1.xml']]);
    add('xl/worksheets/_rels/sheet1.xml.rels', relations);
    add('xl/drawings/drawing1.xml', drawingXml(sheet));
  }
  if (sheet.picture) {
    const path = `media/image1.${sheet.picture.format}`;
    add('xl/drawings/_rels/drawing1.xml.rels', relationsXml([['image', `../${path}`]]));
    archive.add(`xl/${path}`, sheet.picture.bytes, UNPACKED);
  }
  return archive.finish();
}

/** At most 31 characters, none of `\ / ? * : [ ]`, and no apostrophe at either end. */
function legalSheetName(name: string): string {
  const cleaned = name.replace(/[\\/?*:[\]\u0000-\u0020]+/g, ' ').trim();
  const legal = cleaned.slice(0, 31).replace(/^[' ]+|[' \ud800-\udbff]+$/g, '');
  // Excel keeps the name "History" for itself.
  return /^(history)?$/i.test(legal) ? `${legal}_` : legal;
}

function workbookXml({ name, headerRow }: Sheet): string {
  const legalName = escapeXml(legalSheetName(name));
  const repeatedRow =
    headerRow === undefined
      ? ''
      : '<definedNames><definedName name="_xlnm.Print_Titles" localSheetId="0">' +
        `'${legalName.replace(/'/g, "''")}'!$${headerRow + 1}:$${headerRow + 1}</definedName></definedNames>`;
  return (
    `<workbook xmlns="${MAIN}" xmlns:r="${RELATIONS}"><bookViews><workbookView/></bookViews>` +
    `<sheets><sheet name="${legalName}" sheetId="1" r:id="rId1"/></sheets>${repeatedRow}</workbook>`
  );
}

function stringsXml(strings: Table): LongXml<string> {
  const entries = strings.values();
  return {
    start: `<sst xmlns="${MAIN}" uniqueCount="${entries.length}">`,
    entries,
    entryXml: (text) => `<si><t xml:space="preserve">${escapeXml(text)}</t></si>`,
    end: () => '</sst>',
  };
}

function typesXml({ picture, sketch }: Sheet): string {
  const ending = (extension: string, type: string) =>
    `<Default Extension="${extension}" ContentType="${type}"/>`;
  const part = (name: string, type: string) =>
    `<Override PartName="/xl/${name}.xml" ContentType="${OFFICE}.${type}+xml"/>`;
  return [
    `<Types xmlns="${SCHEMAS}/package/2006/content-types">`,
    ending('rels', 'application/vnd.openxmlformats-package.relationships+xml'),
    ending('xml', 'application/xml'),
    picture ? ending(picture.format, `image/${picture.format}`) : '',
    part('workbook', 'spreadsheetml.sheet.main'),
    part('worksheets/sheet1', 'spreadsheetml.worksheet'),
    part('sharedStrings', 'spreadsheetml.sharedStrings'),
    part('styles', 'spreadsheetml.styles'),
    picture || sketch ? part('drawings/drawing1', 'drawing') : '',
    '</Types>',
  ].join('');
}
