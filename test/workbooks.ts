import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

const relationships = (targets) =>
  `<Relationships>${targets
    .map(
      ([type, target], at) =>
        `<Relationship Id="r${at}" Type="${RELATIONS}/${type}" Target="${target}"/>`,
    )
    .join('')}</Relationships>`;

/** A workbook's parts, from the XML inside each sheet's `sheetData`. Style n has `formats[n - 1]`. */
export function workbookParts({ sheets, strings = '', formats = [], properties = '' }) {
  const styles = formats.map((format, at) => (typeof format === 'number' ? format : 164 + at));
  const codes = formats.map((code, at) =>
    typeof code === 'string' ? `<numFmt numFmtId="${164 + at}" formatCode="${escape(code)}"/>` : '',
  );
  return {
    '_rels/.rels': relationships([['officeDocument', 'xl/workbook.xml']]),
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONS}"><workbookPr ${properties}/><sheets>${sheets
      .map(
        ({ name = 'Prices', state = 'visible' }, at) =>
          `<sheet name="${name}" state="${state}" r:id="r${at}"/>`,
      )
      .join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': relationships([
      ...sheets.map((_, at) => ['worksheet', `worksheets/sheet${at + 1}.xml`]),
      ['sharedStrings', 'sharedStrings.xml'],
      ['styles', 'styles.xml'],
    ]),
    'xl/sharedStrings.xml': `<sst>${strings}</sst>`,
    'xl/styles.xml': `<styleSheet><numFmts>${codes.join('')}</numFmts><cellXfs>${[0, ...styles]
      .map((id) => `<xf numFmtId="${id}"/>`)
      .join('')}</cellXfs></styleSheet>`,
    ...Object.fromEntries(
      sheets.map(({ xml, after = '' }, at) => [
        `xl/worksheets/sheet${at + 1}.xml`,
        `<?xml version="1.0"?><worksheet><sheetData>${xml}</sheetData>${after}</worksheet>`,
      ]),
    ),
  };
}

export function zip(parts, options = {}) {
  const files = Object.entries(parts).map(([name, text]) => [name, strToU8(text)]);
  return zipSync(Object.fromEntries(files), { mtime: '2027-01-01', ...options });
}

export const workbook = (contents) => zip(workbookParts(contents));

/** Cells are text, numbers, `[number, style]`, or a formula `{ f, v }` with its stored result. */
export function rowsXml(rows) {
  const cellXml = (cell, reference) => {
    if (cell === '') return '';
    if (typeof cell === 'string')
      return `<c r="${reference}" t="inlineStr"><is><t>${escape(cell)}</t></is></c>`;
    if ('f' in Object(cell)) {
      const stored = cell.v === undefined ? '' : `<v>${cell.v}</v>`;
      return `<c r="${reference}"><f${cell.attributes ?? ''}>${escape(cell.f)}</f>${stored}</c>`;
    }
    const [value, style = 0] = [cell].flat();
    return `<c r="${reference}" s="${style}"><v>${value}</v></c>`;
  };
  return rows
    .map((cells, row) => {
      const xml = cells.map((cell, at) => cellXml(cell, String.fromCharCode(65 + at) + (row + 1)));
      return `<row r="${row + 1}">${xml.join('')}</row>`;
    })
    .join('');
}

function escape(text) {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** The same workbook with the namespaces and content types that other programs insist on. */
export function forOtherPrograms(bytes) {
  const SCHEMAS = 'http://schemas.openxmlformats.org';
  const TYPE = 'application/vnd.openxmlformats';
  const parts = Object.entries(unzipSync(bytes)).map(([name, part]) => [
    name,
    strFromU8(part)
      .replace('<Relationships', `$& xmlns="${SCHEMAS}/package/2006/relationships"`)
      .replace(
        /<(?:workbook|worksheet|sst|styleSheet)\b/,
        `$& xmlns="${SCHEMAS}/spreadsheetml/2006/main"`,
      )
      .replace(/ r:id="r(\d+)"/g, (found, at) => ` sheetId="${Number(at) + 1}"${found}`),
  ]);
  const types = `<Types xmlns="${SCHEMAS}/package/2006/content-types">
    <Default Extension="rels" ContentType="${TYPE}-package.relationships+xml"/>
    <Default Extension="xml" ContentType="${TYPE}-officedocument.spreadsheetml.worksheet+xml"/>
    <Override PartName="/xl/workbook.xml" ContentType="${TYPE}-officedocument.spreadsheetml.sheet.main+xml"/>
  </Types>`;
  return zip({ '[Content_Types].xml': types, ...Object.fromEntries(parts) });
}
