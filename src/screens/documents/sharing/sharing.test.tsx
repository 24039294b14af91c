import { readFileSync } from 'node:fs';

import { device, launchApp, restart, see, seeNo, tap, type, waitFor } from '@test/app';
import { readWorkbook, textOfParts } from '@test/workbook';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

async function writeLine(description, quantity, price) {
  await type('Description', description);
  await type('Quantity', quantity);
  if (price) await type('Unit price', price);
  await tap('Done');
}

async function openEstimate({ price = '40', language = '' } = {}) {
  await tap('Create a client');
  await type('Name', 'Client A');
  await type('Email', 'client@example.com');
  if (language) {
    await tap(/^Language of documents/);
    await tap(language);
  }
  await tap('Save');
  await tap('New estimate');
  await type('Client name', 'Client');
  await tap(/^Client A/);
  await type('Project name', 'Flat 2/B: kitchen?');
  await tap('Start estimate');
  await writeLine('Tiling', '2', price);
  await see(/ · Draft$/);
}

async function share(format) {
  await tap('Share');
  await tap(format);
}

async function chooseFromMenu(action) {
  await tap('More actions');
  await tap(action);
}

const sharedWorkbook = async () => readWorkbook((await device.takeSharedFile()).bytes);

beforeEach(launchApp);

test('only a file that was sent marks the draft sent, and that can be undone', async () => {
  await openEstimate();
  await share('Excel');
  expect((await device.takeSharedFile()).name).toMatch(/^E-\d{4}-0001 Flat 2 B kitchen\.xlsx$/);
  await tap('Not yet');
  await see(/ · Draft$/);

  await chooseFromMenu('Share as Excel');
  await tap('Share anyway');
  expect((await sharedWorkbook()).figureOf('Total')).toBe(80);
  await tap('Yes, sent');
  await see(/ · Sent$/);
  await see('Marked as sent');
  await tap('Undo');
  await see(/ · Draft$/);
});

test('a missing price is asked about first', async () => {
  await openEstimate({ price: '' });
  await share('Excel');
  await see('1 line has no price');
  await tap('Cancel');
  expect(device.sharedFiles).toEqual([]);
  await share('Excel');
  await tap('Share anyway');
  expect((await sharedWorkbook()).texts).toContain('Price missing');
});

test('email brings the address, a subject and the PDF, in the client’s language', async () => {
  await openEstimate({ language: 'Español' });
  await share('Email');
  if (Platform.OS === 'android') await tap('Yes, sent');
  await see(/ · Sent$/);

  expect(device.printed).toMatchObject([
    { width: 612, height: 792, html: expect.stringContaining('<h1>Presupuesto') },
  ]);
  expect(device.mails).toMatchObject([
    {
      recipients: ['client@example.com'],
      subject: expect.stringMatching(/^Presupuesto E-\d{4}-0001 · Flat 2\/B/),
      body: expect.stringContaining('Le adjuntamos'),
      attachments: [{ name: expect.stringMatching(/0001 Flat 2 B kitchen\.pdf$/) }],
    },
  ]);
});

test('a cancelled email changes nothing, and without a mail app the share sheet opens', async () => {
  await openEstimate();
  device.mailStatus = 'cancelled';
  await share('Email');
  await waitFor(() => expect(device.mails).toHaveLength(1));
  if (Platform.OS === 'android') await tap('Not yet');

  device.canMail = false;
  await share('Email');
  expect((await device.takeSharedFile()).mimeType).toBe('application/pdf');
  await tap('Not yet');
  await see(/ · Draft$/);
});

test('with no app to take it, the file can be saved to Files', async () => {
  await openEstimate();
  device.canShare = false;
  const saved = new File(Paths.document, 'saved.xlsx');
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValueOnce({ createFile: () => saved });
  await share('Excel');
  await see(/Save it to Files/);
  await see(/ · Draft$/);
  await tap('Save to Files');
  await see(/ · Sent$/);
  expect(readWorkbook(await saved.bytes()).figureOf('Total')).toBe(80);
});

test('a full disk is reported and marks nothing, and Retry never sends twice', async () => {
  await openEstimate();
  device.diskFull = true;
  await share('Excel');
  await see(/the storage is full/);
  await see(/ · Draft$/);
  expect(device.sharedFiles).toEqual([]);

  device.diskFull = false;
  await tap('Retry');
  await tap('Excel');
  await see('Did you send it?');
  device.diskFull = true;
  await tap('Yes, sent');
  await see(/the storage is full/);
  device.diskFull = false;
  await tap('Retry');
  await see(/ · Sent$/);
  expect(device.sharedFiles).toHaveLength(1);
});

test('history keeps what was sent, and the editor says when that is out of date', async () => {
  await openEstimate();
  await chooseFromMenu('Mark as sent');
  await see(/ · Sent$/);
  await seeNo('Edited since it was sent');
  await type('Quantity of Tiling', '3');
  await see('Edited since it was sent');
  await type('Quantity of Tiling', '2');
  await seeNo('Edited since it was sent');
  await type('Quantity of Tiling', '5');

  await restart();
  await tap(/^Flat 2/);
  await tap(/E-\d{4}-0001/);
  await chooseFromMenu('Mark accepted');
  await see(/ · Accepted$/);
  await share('PDF');
  await device.takeSharedFile();
  await tap('Yes, sent');
  await see('A copy is kept in History');
  await see(/ · Accepted$/);

  await chooseFromMenu(/^Other actions/);
  await tap('History');
  await see('$200.00');
  await tap('$80.00');
  await see(/^2\seach × 40\.00$/);
  await tap('Share again');
  await tap('Excel');
  expect((await sharedWorkbook()).figureOf('Total')).toBe(80);
});

test('section totals only is a switch of the estimate', async () => {
  await openEstimate({ price: '41.37' });
  await tap(/^Edit details/);
  await tap('Show section totals only');
  await tap('Save');
  await share('Excel');
  const { bytes } = await device.takeSharedFile();
  expect(readWorkbook(bytes).figureOf('Work')).toBe(82.74);
  expect(textOfParts(bytes)).not.toContain('41.37');
});

test('an order needs a supplier and a place, and takes a number of its own', async () => {
  await openEstimate();
  await tap('Back');
  await tap(/^Flat 2/);
  await tap('Add material list');
  await writeLine('Cement', '4', '12.34');
  await share('Send to supplier');
  await tap('Send order');
  await see('Fill this in');
  await type('Supplier', 'Supplier A');
  await tap('We will collect');
  await tap('Send order');
  await tap('Excel');

  const { name, bytes } = await device.takeSharedFile();
  expect(name).toMatch(/^PO-E-\d{4}-0001 Supplier A\.xlsx$/);
  expect(textOfParts(bytes)).not.toMatch(/Client A|Flat 2|12\.34/);
  await tap('Yes, sent');
  await see(/^PO-E-\d{4}-0001 · Sent$/);
});

test('an order that never left the app gives its number back', async () => {
  await openEstimate();
  await tap('Back');
  await tap(/^Flat 2/);
  await tap('Add material list');
  await writeLine('Cement', '4', '12.34');
  await share('Send to supplier');
  await type('Supplier', 'Supplier A');
  await tap('We will collect');
  await tap('Send order');
  device.mailStatus = 'cancelled';
  await tap('Email');
  if (Platform.OS === 'android') {
    // Its mail app does not tell, so the order may be out with that number.
    await tap('Not yet');
    await see(/^PO-E-\d{4}-0001 · Draft$/);
  } else {
    await tap('Close');
    await see('Share');
    await seeNo(/^PO-/);
  }

  await share('Send to supplier');
  await tap('Send order');
  await tap('Excel');
  expect((await device.takeSharedFile()).name).toMatch(/^PO-E-\d{4}-0001 /);
});

test('a logo that is too large or no picture is refused, and a good one heads the PDF', async () => {
  const logo = readFileSync('test/logo.jpg');
  async function offer(content) {
    device.offerFile('logo.jpg', content, 'image/jpeg');
    await tap('Add a logo');
  }
  await tap('Settings');
  await tap(/^Your business/);
  await offer(new Uint8Array(1_000_001));
  await see('This picture is too large');
  await tap('OK');
  await offer('not a picture, whatever its name says');
  await see('This is not a PNG or JPEG picture');
  await tap('OK');
  await offer(new Uint8Array(logo));
  await see('Change logo');

  await restart();
  await openEstimate();
  await share('PDF');
  await device.takeSharedFile();
  expect(device.printed[0].html).toContain(`data:image/jpeg;base64,${logo.toString('base64')}`);
});
