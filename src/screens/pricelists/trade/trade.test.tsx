import { device, restart, see, tap, type } from '@test/app';
import { datanorm4, priceBase, WHOLESALER } from '@test/catalogues';
import { openPricelists, previewFile } from '@test/pricelist-steps';
import { screen } from '@testing-library/react-native';
import { zipSync } from 'fflate';

async function previewFiles(files, currency = 'EUR') {
  device.currency = currency;
  await openPricelists();
  device.offerFiles(files);
  await tap('Import');
}

async function reimport(files) {
  device.offerFiles(files);
  await tap('Re-import');
}

test('some product groups are taken, and next year’s files keep that choice and the discounts', async () => {
  await previewFiles(WHOLESALER);
  await see('Accepted 3');
  await tap(/^Product groups/);
  await tap(/^Befestigung/);
  await tap('Done');
  await see('Accepted 2');
  await tap('Confirm');
  await see('2 items imported');

  await restart();
  await tap(/Pricelists/);
  await tap(/^Muster Baustoffe/);
  await see('6.00');
  const next = datanorm4(`
    A;N;1001;00;Dübel;8 mm;1;2;Stk;500;R1;01;;
    A;N;1002;00;Kupferrohr;15 mm;1;0;m;1200;R2;02;;`);
  await reimport({ 'DATANORM.001': next });
  await see('Dearer 1');
  await see('1 item is not in these files, and will be removed');
  await tap('Keep them');
  await see('1 item is not in these files, and will stay');
  await tap('Confirm');
  await see('Pricelist updated');
  await see('7.20');
  await see(/Kugelhahn/);
  expect(screen.queryByText(/Dübel/)).toBeNull();
});

test('a price file alone is refused as a new list, and updates the supplier’s', async () => {
  const prices = { 'DATPREIS.001': datanorm4('P;A;1002;2;555;;;;;;;9;1;5;;;;;;;') };
  await previewFiles(prices);
  await see(/hold prices or groups, but no articles/);
  device.offerFile('all.zip', zipSync(WHOLESALER));
  await tap('Choose a file');
  await see('Accepted 3');
  await tap('Confirm');
  await tap(/^Muster Baustoffe/);

  await reimport(prices);
  await see('Cheaper 1');
  await see('1 change is for an article that is not in this list');
  await tap('Confirm');
  await see('Pricelist updated');
  await see('5.55');
  await see(/Dübel/);
});

test('a price base in another currency asks for the rate, and brings its materials', async () => {
  await previewFiles({ 'base.bc3': priceBase() }, 'GBP');
  await type('1 EUR is worth', '0.85');
  await tap('Done');
  await see('22.11');
  await tap(/^Region/);
  await tap('Sur');
  await see('25.50');
  await tap('Confirm');
  await tap(/^Base de precios: materials/);
  await see('Cemento');
  await see('102.00');
});

test('on a full disk no list appears, and Retry saves it once', async () => {
  await previewFiles(WHOLESALER);
  await see('Accepted 3');
  device.diskFull = true;
  await tap('Confirm');
  await see('Retry');
  device.diskFull = false;
  await tap('Retry');
  await see('3 items imported');
  await see(/Muster Baustoffe/);
  expect(screen.getAllByText('Muster Baustoffe')).toHaveLength(1);
});

test('a file too large to hold is read in parts', async () => {
  device.currency = 'EUR';
  await openPricelists();
  const unread = `G;N;1;${'x'.repeat(15_000)};\n`.repeat(720);
  await previewFile('DATANORM.001', datanorm4(`${unread}A;N;1;00;Größe 2;;1;0;m;612;;;;`));
  await see('Größe 2');
});

test('two spreadsheets at once are refused', async () => {
  await previewFiles({ 'a.csv': 'a,b', 'b.csv': 'a,b' });
  await see(/Choose one spreadsheet at a time/);
});
