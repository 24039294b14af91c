// A job file that the first release wrote, with the figures that it showed.
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { fingerprintOf } from '@/domain/documents/fingerprint';
import { decimalText } from '@/domain/numbers/decimal';
import { buildPrintable } from '@/export/printable/build';
import { toSheet } from '@/export/workbook/workbook';
import { createLocale } from '@/i18n/locale';
import { writeXlsx } from '@/spreadsheet/write/xlsx';
import { getDocumentContext } from '@/store/documents/context';
import { getCopy, getLastCopy } from '@/store/documents/history';
import { getDocument } from '@/store/documents/read';
import { listProjectDocuments } from '@/store/documents/summaries';

import { readWorkbook } from '../workbook';
import { newDevice, removeDevices } from './support/device';
import { receiveJob } from './support/files';

let store;
let documents;

beforeAll(async () => {
  const device = await newDevice({ name: 'b' }).launch();
  const file = gunzipSync(readFileSync('test/reliability/fixtures/version-1.job.gz'));
  const { project } = await receiveJob(device, file);
  store = device.store;
  const summaries = await store.read(listProjectDocuments, project.id);
  documents = Object.fromEntries(summaries.map((summary) => [summary.title, summary]));
});
afterAll(removeDevices);

test.each([
  ['Signed', 'estimate', '889.77'],
  ['Extra', 'extra', '-53.40'],
  ['Order', 'material', '315.36'],
  ['Sent in yen', 'estimate', '1239.70'],
  ['Draft in yen', 'estimate', '1100'],
  ['Draft in dinars', 'estimate', '91.251'],
])('%s is of the kind %s and comes to %s', (title, kind, expected) => {
  const { total, decimals } = documents[title];
  expect([documents[title].kind, decimalText(total, decimals, decimals)]).toEqual([kind, expected]);
});

test('only what was edited after it was sent counts as edited', async () => {
  const edited = [];
  for (const { id, title } of Object.values(documents)) {
    const last = await store.read(getLastCopy, id);
    const document = await store.read(getDocument, id);
    if (last && last.fingerprint !== fingerprintOf(document, last.context)) edited.push(title);
  }
  expect(edited).toEqual(['Edited since sent']);
});

test('the signed copy says what the estimate prints today, and still exports', async () => {
  const { id } = documents.Signed;
  const { printable } = await store.read(getCopy, (await store.read(getLastCopy, id)).id);
  const [document, context] = [
    await store.read(getDocument, id),
    await store.read(getDocumentContext, id),
  ];
  const today = buildPrintable(document, context, createLocale('en'));
  expect([printable.rows, printable.totals]).toEqual([today.rows, today.totals]);
  const workbook = readWorkbook(await writeXlsx(toSheet(printable, null)));
  expect(workbook.figureOf('Total')).toBe(889.77);
});
