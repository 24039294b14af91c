import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

const SHEET = 'xl/worksheets/sheet1.xml';

/** The workbook without the results of its formulas, and with an edit to its first sheet if one is given. */
export function withoutResults(bytes, edit = (xml) => xml) {
  const parts = unzipSync(bytes);
  for (const name of Object.keys(parts).filter((part) => part.startsWith('xl/worksheets/sheet'))) {
    const xml = name === SHEET ? edit(strFromU8(parts[name])) : strFromU8(parts[name]);
    parts[name] = strToU8(xml.replace(/(<\/f>|<f [^>]*\/>)<v>[^<]*<\/v>/g, '$1'));
  }
  return zipSync(parts);
}

/** Opens each workbook in one run of LibreOffice, with a profile of its own, and saves it again. */
export function throughLibreOffice(workbooks, format = 'xlsx') {
  const folder = mkdtempSync(join(tmpdir(), 'office-'));
  const saved = join(folder, 'saved');
  try {
    mkdirSync(saved);
    const paths = workbooks.map((_, index) => join(folder, `${index}.xlsx`));
    paths.forEach((path, index) => writeFileSync(path, workbooks[index]));
    const profile = `-env:UserInstallation=${pathToFileURL(join(folder, 'profile'))}`;
    const convert = ['--headless', '--convert-to', format, '--outdir', saved];
    execFileSync('soffice', [profile, ...convert, ...paths], { stdio: 'pipe' });
    return paths.map((_, index) => readFileSync(join(saved, `${index}.${format}`)));
  } finally {
    rmSync(folder, { recursive: true });
  }
}

/** The text of each page of a PDF. */
export function pagesOf(pdf) {
  const text = execFileSync('pdftotext', ['-layout', '-', '-'], { input: pdf, encoding: 'utf8' });
  return text.split('\f').slice(0, -1);
}
