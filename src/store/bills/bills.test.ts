import { SMALL_BILL } from '@test/bill-entries';
import { newDevice, removeDevices } from '@test/reliability/support/device';
import { printableOf } from '@test/reliability/support/document-operations';
import { receiveJob } from '@test/reliability/support/files';
import { sign } from '@test/signing';
import { readWorkbook } from '@test/workbook';

import { linesOfBill } from '@/domain/bills/lines';
import { givePrice } from '@/domain/known-prices/positions';
import { toSheet } from '@/export/workbook/workbook';
import { createPace } from '@/pacing/pace';
import { writeXlsx } from '@/spreadsheet/write/xlsx';

import { bringBack } from '../deleted/bring-back';
import { listDeletions } from '../deleted/deletions';
import { BLANK_START } from '../directory/start-estimate';
import { duplicateDocument } from '../documents/create';
import { deleteDocument } from '../documents/delete';
import { getDocument } from '../documents/read';
import { makeJobFile } from '../jobs/job-file';
import { billFiles } from '../schema';
import { forgetUnusedBillFiles, getBillFile } from './files';
import { startBill } from './start-bill';

afterAll(removeDevices);

const bytes = Uint8Array.from({ length: 256 }, (_, byte) => byte);
const source = {
  fileId: 'hash',
  fileName: 'a.x83',
  format: 'gaeb-xml',
  choices: '{}',
  isLocked: true,
};

async function withBill(pace, change = (lines) => lines) {
  const device = await newDevice().launch();
  const { store } = device;
  const lines = change(linesOfBill(SMALL_BILL, device.newId));
  const bill = { source, bytes, currency: 'EUR', lines };
  const start = () => store.write(startBill, { ...BLANK_START, clientName: 'Council' }, bill, pace);
  return { device, store, start, countFiles: () => store.read(async (db) => db.$count(billFiles)) };
}

test('the file is kept once, for as long as a copy or Recently deleted needs it', async () => {
  const { device, store, start, countFiles } = await withBill();
  const id = await start();
  const copyId = await store.write(duplicateDocument, id);
  const keysOf = async (of) => (await store.read(getDocument, of)).lines.map(({ bill }) => bill);
  expect(await keysOf(copyId)).toEqual(await keysOf(id));

  for (const [deleted, left] of [
    [id, 1],
    [copyId, 0],
  ]) {
    await store.write(deleteDocument, deleted);
    await forgetUnusedBillFiles(store);
    expect(await countFiles()).toBe(left);
  }
  await bringBack(device, store, (await store.read(listDeletions))[0].id);
  expect(await store.read(getBillFile, 'hash')).toEqual(bytes);
});

test('Cancel at the last moment leaves nothing behind', async () => {
  const { start, countFiles } = await withBill(createPace({ signal: AbortSignal.abort() }));
  await expect(start()).rejects.toThrow();
  expect(await countFiles()).toBe(0);
});

test('a signed bill travels in a job file, with its deduction and its file', async () => {
  const { device, store, start } = await withBill();
  const id = await start();
  await sign(store, id);
  const sent = await store.read(getDocument, id);
  const office = await newDevice({ name: 'b' }).launch();
  await receiveJob(
    office,
    await makeJobFile(device, store, sent.header.projectId, { withCosts: false }),
  );
  expect(await office.store.read(getDocument, id)).toEqual(sent);
  expect(await office.store.read(getBillFile, 'hash')).toEqual(bytes);
});

test('a job file opens when a twin has taken a negative price', async () => {
  const { device, store, start } = await withBill(undefined, (lines) => {
    const credit = lines.find(({ kind }) => kind === 'work');
    const twin = { ...credit, id: 'twin', unitPrice: null, bill: { ...credit.bill, key: 'twin' } };
    const document = { header: { kind: 'estimate' }, lines: [...lines, twin] };
    return givePrice(credit.id, { unitPrice: -300_000 })(document).lines;
  });
  const { header, lines } = await store.read(getDocument, await start());
  expect(lines.at(-1).priceOrigin).toMatchObject({ kind: 'twin', price: -300_000 });
  const office = await newDevice({ name: 'b' }).launch();
  await receiveJob(office, await makeJobFile(device, store, header.projectId, { withCosts: true }));
  expect((await office.store.read(getDocument, header.id)).lines).toEqual(lines);
});

test("it prints with the client's numbers, and its percentage sums the rows that it names", async () => {
  const { store, start } = await withBill();
  const printable = await printableOf(store, await start());
  expect(
    printable.rows.map(({ code, description, details = [] }) =>
      [code, description, ...details].filter(Boolean).join(' | '),
    ),
  ).toEqual([
    '1 Earthwork',
    'Excavate trenches',
    '1.1 | in rock',
    '1.2 | Less the old trench',
    '1.3 | Pumping',
    '1.4 | By hand | Alternative to another position',
    '2 Site',
    '2.1 | Set up the site | Lump sum',
    '2.2 | Fence | Quantity missing',
    '2.3 | Winter work',
  ]);
  expect(printable.rows.filter(({ option }) => option)).toHaveLength(1);

  const sheet = toSheet(printable, null);
  const rowOf = (text) =>
    sheet.rows.findIndex(({ cells }) => cells.some((cell) => cell?.text === text));
  const base = sheet.rows[rowOf('Winter work')].cells.find((cell) => cell?.number === '1209.00');
  expect(base.formula).toContain(`F${rowOf('in rock') + 1}:F${rowOf('Less the old trench') + 1}`);
  expect(readWorkbook(await writeXlsx(sheet, createPace())).figureOf('Total')).toBe(1769.45);
});
