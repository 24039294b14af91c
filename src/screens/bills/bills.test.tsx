import { workbookRows } from '@test/acceptance/files';
import {
  device,
  launchApp,
  restart,
  screen,
  see,
  seeLabelled,
  seeNo,
  seeValue,
  tap,
  type,
} from '@test/app';
import { billCsv, billWorkbook, PRICED_ROWS, REVISED_ROWS } from '@test/bill-files';
import { readWorkbook } from '@test/workbook';

async function preview(name, content) {
  await launchApp();
  await tap('New estimate');
  await type('Client name', 'Council');
  device.offerFile(name, content);
  await tap('From a file');
}

async function openBillScreen() {
  await tap('More actions');
  await tap(/^Other actions/);
  await tap("Client's bill");
}

test('a bill is checked, locked, changed, and returned with what differs said first', async () => {
  await preview('hall.xlsx', billWorkbook(PRICED_ROWS));
  await see("The file's total is $1,680.00, but its positions come to $1,780.00");
  await see(/^30.m × 10.00 = 300.00\s+The file says 200.00 · Bill · Row 6$/);
  await tap('Confirm');
  await seeLabelled('Total $1,780.00');
  expect(screen.queryByLabelText(/^Quantity of/)).toBeNull();

  await tap(/^1.2 Backfill/);
  await tap('Unlock');
  await type('Quantity', '2');
  await tap('Done');
  await tap('Share');
  await tap(/^Return the bill/);
  await see("Before tax the client's file comes to $1,780.00, and this estimate to $1,580.00");
  await tap('See what differs');
  await see(/^Quantity: 12.m³ → 2.m³$/);
  await tap('Put theirs back');
  await see("The estimate has the client's texts and quantities");

  await restart();
  await tap(/^Hall/);
  await tap(/E-\d+-0001/);
  await tap('Share');
  await tap(/^Return the bill/);
  const { name, bytes } = await device.takeSharedFile();
  expect([name, readWorkbook(bytes).name]).toEqual(['hall.xlsx', 'Bill']);
  await tap('Yes, sent');
  await see('Marked as sent');
});

test('a revision keeps the prices, lists its changes, and can be undone', async () => {
  await preview('hall.csv', billCsv(PRICED_ROWS));
  await tap('Confirm');
  await seeLabelled('Total $1,780.00');
  await openBillScreen();
  device.offerFile('hall-b.csv', billCsv(REVISED_ROWS));
  await tap(/^Open a revised bill/);
  await see(/^Number: 1.1 → 1.2\s+Quantity: 40.m³ → 50.m³$/);
  await tap('New 1');
  await see('1.1 Strip topsoil');
  await tap('Gone 1');
  await see('1.2 Backfill with gravel');
  await tap('Confirm');
  await seeLabelled('Total $1,850.00');

  await tap('Undo');
  await seeLabelled('Total $1,780.00');
  await tap('Share');
  await see(/^As our workbook with the bill's numbers/);
  await tap(/^Return the bill/);
  const { texts } = readWorkbook((await device.takeSharedFile()).bytes);
  expect(texts).toEqual(
    expect.arrayContaining(['No.', '1 Earthwork', '1.2', 'Backfill with gravel']),
  );
});

test('a credit and a blank percentage are priced, corrected, and returned', async () => {
  const rows = [
    ['1', 'Take down the wall', 'm2', 10],
    ['2', 'Credit for salvaged bricks', 't', 2],
    ['3', 'Contingency on the above', '%', ''],
  ];
  await preview('wall.xlsx', billWorkbook(rows));
  await see('Positions 3');
  await tap('Confirm');
  await type('Unit price', '40');
  await tap('Next');
  await see('2 Credit for salvaged bricks');
  await type('Unit price', '-30');
  await tap('Next');
  await see('3 Contingency on the above');
  await tap('Previous position');
  await seeValue('Unit price', '-30.00');
  await type('Unit price', '-50');
  await tap('Next');
  await type('Percentage', '5');
  await tap('Next');
  await seeLabelled('Total $315.00');
  await tap('Done');
  await tap('Share');
  await tap(/^Return the bill/);
  const returned = workbookRows((await device.takeSharedFile()).bytes);
  expect(returned.slice(1).map((row) => row.at(-1))).toEqual([400, -100, 15]);
});

test('a file that is no bill is refused by name, and another can be chosen', async () => {
  await preview('plans.pdf', '%PDF-1.7');
  await see(/^This is a PDF or a picture/);
  device.offerFile('hall.csv', billCsv(PRICED_ROWS));
  await tap('Choose a file');
  await tap('Sheets and columns');
  await tap(/^F · Amount/);
  await tap('Not used');
  await tap('Done');
  await seeNo(/^The file's total/);
  await see('Positions 3');
});
