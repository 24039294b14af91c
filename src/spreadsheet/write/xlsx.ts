import { strToU8 } from 'fflate';

import { createPace, type Task } from '../read/pace';
import { drawingXml } from './drawing';
import type { Sheet } from './sheet';
import { Styles } from './styles';
import { worksheetXml } from './worksheet';
import { escapeXml, MAIN, RELATIONS, relationsXml, SCHEMAS, Table } from './xml';
import { type Steps, zipFiles } from './zip';

const OFFICE = 'application/vnd.openxmlformats-officedocument';
export const XLSX_TYPE = `${OFFICE}.spreadsheetml.sheet`;

/** How much of the work is writing the rows. The rest is packing them. */
const ROWS_SHARE = 0.4;

/** A workbook of one sheet. */
export function writeXlsx(sheet: Sheet): Uint8Array {
  const steps = workbookSteps(sheet);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** The same for a long sheet, which lets the screen draw its progress. */
export async function writeXlsxInSlices(sheet: Sheet, task: Task): Promise<Uint8Array> {
  const [steps, pace] = [workbookSteps(sheet), createPace(task)];
  let step = steps.next();
  for (; !step.done; step = steps.next()) await pace(step.value);
  return step.value;
}

function* workbookSteps(sheet: Sheet): Steps<Uint8Array> {
  const [styles, strings] = [new Styles(), new Table()];
  const files: Record<string, Uint8Array> = {};
  const types: string[] = [];

  function add(path: string, xml: string, type?: string) {
    files[path] = strToU8(`<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n${xml}`);
    if (type) types.push(`<Override PartName="/${path}" ContentType="${OFFICE}.${type}+xml"/>`);
  }

  add('_rels/.rels', relationsXml([['officeDocument', 'xl/workbook.xml']]));
  add('xl/workbook.xml', workbookXml(sheet), 'spreadsheetml.sheet.main');
  add(
    'xl/_rels/workbook.xml.rels',
    relationsXml([
      ['worksheet', 'worksheets/sheet1.xml'],
      ['styles', 'styles.xml'],
      ['sharedStrings', 'sharedStrings.xml'],
    ]),
  );
  const worksheet = yield* worksheetXml(sheet, styles, strings, ROWS_SHARE);
  add('xl/worksheets/sheet1.xml', worksheet, 'spreadsheetml.worksheet');
  add('xl/styles.xml', styles.toXml(), 'spreadsheetml.styles');
  add('xl/sharedStrings.xml', stringsXml(strings), 'spreadsheetml.sharedStrings');

  if (sheet.picture || sheet.sketch) {
    add(
      'xl/worksheets/_rels/sheet1.xml.rels',
      relationsXml([['drawing', '../drawings/drawing1.xml']]),
    );
    add('xl/drawings/drawing1.xml', drawingXml(sheet), 'drawing');
  }
  if (sheet.picture) {
    const { bytes, format } = sheet.picture;
    const path = `media/image1.${format}`;
    add('xl/drawings/_rels/drawing1.xml.rels', relationsXml([['image', `../${path}`]]));
    files[`xl/${path}`] = bytes;
    types.unshift(`<Default Extension="${format}" ContentType="image/${format}"/>`);
  }

  // The list of types goes first, where programs that identify files by content look for it.
  const listed = { '[Content_Types].xml': strToU8(typesXml(types)), ...files };
  return yield* zipFiles(listed, ROWS_SHARE);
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

function stringsXml(strings: Table): string {
  const entries = strings
    .values()
    .map((text) => `<si><t xml:space="preserve">${escapeXml(text)}</t></si>`);
  return `<sst xmlns="${MAIN}" uniqueCount="${entries.length}">${entries.join('')}</sst>`;
}

function typesXml(types: string[]): string {
  return (
    `<Types xmlns="${SCHEMAS}/package/2006/content-types">` +
    '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>' +
    `<Default Extension="xml" ContentType="application/xml"/>${types.join('')}</Types>`
  );
}
