import { device, restart, screen, see, seeNo, tap, texts, type } from '@test/app';
import { fixture, openPricelists, openRates, previewFile } from '@test/pricelist-steps';
import { File } from 'expo-file-system';

const expectNoConfirm = () =>
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();

test('an unknown unit is rejected until it is kept, and is known from then on', async () => {
  await openPricelists();
  await previewFile('three-and-a-kg.xlsx');
  await see('Accepted 3');
  await see('Rejected 1');
  await see(/^Row \d · unknown unit “kg”$/);
  await tap('Keep them');
  await see('Accepted 4');
  await tap('Confirm');
  await see('4 items');

  await previewFile('steel.csv', 'description,unit,price\nRebar,KG,1.35');
  await see('Accepted 1');
  await tap('Cancel');
  await seeNo('Steel');
});

test('a guessed price is pointed out, and a second column can continue the description', async () => {
  await openPricelists();
  await previewFile('pipes.csv', 'Product,Bore,Unit,Account\nCopper pipe,15 mm,m,6.50');
  await see('Check the prices: column D · Account is a guess.');
  await tap('Choose columns');
  await tap(/^B · Bore/);
  await tap('More about the item…');
  await tap('Description, continued');
  await tap('Done');
  await see('Copper pipe 15 mm');
  await seeNo(/^Check the prices/);
});

test.each(['text/csv', 'text/comma-separated-values', 'application/octet-stream'])(
  'a semicolon file offered as %s is saved as it was shown',
  async (mimeType) => {
    await openPricelists();
    await previewFile(
      'rates.csv',
      'code;description;unit;price\nP1;Primer, white;m2;4,20',
      mimeType,
    );
    await see('Primer, white');
    await see('4.20');
    await tap('Confirm');
    await tap(/^Rates/);
    await see('Services · 1 item');
    await see('Primer, white');
    await see('4.20');
  },
);

test('codes stay as they are written through an import, an export and another import', async () => {
  const codes = ['0045', '045', '45', '3.10', '3.1', '12E3'];
  const shownCodes = () => texts().filter((text) => codes.includes(text));
  await openRates(fixture('codes.csv'));
  await see('0045');
  expect(shownCodes()).toEqual(codes);

  await tap('More actions');
  await tap('Share as Excel');
  const { name, bytes } = await device.takeSharedFile();
  await tap('Back');
  await previewFile(name, bytes);
  await see('0045');
  expect(shownCodes()).toEqual(codes);
});

test('a price that reads two ways holds Confirm back, and the answer can be changed', async () => {
  await openPricelists();
  await previewFile('rates.csv', 'description;unit;price\nLintel;u;1.250\nBolt;u;3');
  await see('Accepted 1');
  expectNoConfirm();
  await tap('It means 1.25');
  await see('1.25');
  await tap('Decimal mark');
  await tap('It means 1250');
  await see('1,250.00');
});

test('missing headers are named, with a way on', async () => {
  await openPricelists();
  await previewFile('rates.csv', 'code,description\nP1,Anchor bolt');
  await see(/These headers are missing: Unit, Price\./);
  expectNoConfirm();
  await tap('One unit for all rows');
  await tap('each');
  await see(/These headers are missing: Price\./);
  await tap('Import as products');
  await see('Accepted 1');
  await tap('Confirm');
  await see('1 item');
  await see('Products');
});

test('a chosen column and a mapped unit are saved, and remembered when the columns move', async () => {
  await openPricelists();
  await previewFile('rates.csv', 'code,description,unit,price,members\nT1,Tiling,sq,40.00,36.00');
  await tap('Columns');
  await tap(/^E · members/);
  await tap('Price');
  await tap('Done');
  await tap('Units');
  await tap(/^sq/);
  await tap('m²');
  await tap('Done');
  await see('36.00');
  await tap('Confirm');

  await tap(/^Rates/);
  device.offerFile('new.csv', 'code,members,description,unit,price\nT1,38.00,Tiling,sq,42.00');
  await tap('Re-import');
  await see('T1 · Price 36.00 → 38.00');
  await see('per m²');
});

test('the sheet and the encoding can be changed', async () => {
  await openPricelists();
  await previewFile('cover-sheet-and-feet.xlsx');
  await tap('Sheet');
  await tap('Cover');
  await see(/These headers are missing/);
  await tap('Cancel');

  await previewFile('rates.csv', Buffer.from('description,unit,price\nP\xb3ytki,m2,40', 'latin1'));
  await tap('Columns');
  await tap(/^Encoding/);
  await tap('WINDOWS-1250');
  await tap('Done');
  await see('Płytki');
});

test('an oversized file is refused unread, and another can be chosen', async () => {
  const read = jest.spyOn(File.prototype, 'bytes');
  await openPricelists();
  await previewFile('huge.csv', Buffer.alloc(10 * 1024 * 1024 + 1, 'a'));
  await see(/larger than 10 MB/);
  expect(read).not.toHaveBeenCalled();
  read.mockRestore();

  device.offerFile('rates.xlsx', '%PDF-1.7');
  await tap('Choose a file');
  await see(/This is a PDF/);
});

test('on a full disk the preview stays as it was, and Retry saves the list once', async () => {
  await openPricelists();
  await previewFile('three-and-a-kg.xlsx');
  await type('Name', 'Mine');
  device.diskFull = true;
  await tap('Confirm');
  await see(/storage is full/);
  await see('Accepted 3');

  device.diskFull = false;
  await tap('Retry');
  await see('3 items');
  await restart();
  await tap(/Pricelists/);
  await see('Mine');
  expect(texts().filter((text) => text === 'Mine')).toHaveLength(1);
});

test('a re-import shows its changes first, names an edited price and can keep it', async () => {
  await openRates(
    'code,description,unit,price\n1,Sand,u,10\n2,Lime,u,20\n3,Clay,u,30\n4,Grit,u,40',
  );
  await tap(/^Grit/);
  await type('Price', '45');
  await tap('Save');

  device.offerFile(
    'new.csv',
    'code,description,unit,price\n1,Sand,u,11\n2,Lime,u,19\n4,Grit,u,41\n5,Slate,u,50',
  );
  await tap('Re-import');
  await see('1 price that you edited will be overwritten');
  await see('Grit');
  await tap('Keep mine');
  for (const [group, description] of Object.entries({
    Dearer: 'Sand',
    Cheaper: 'Lime',
    New: 'Slate',
    Gone: 'Clay',
  })) {
    await tap(`${group} 1`);
    await see(description);
  }
  await tap('Confirm');
  await see('Services · 4 items');
  await see('Slate');
  expect(
    texts()
      .filter((text) => text.endsWith('.00'))
      .sort(),
  ).toEqual(['11.00', '19.00', '45.00', '50.00']);
});
