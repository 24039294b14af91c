import { device, see, seeNo, tap, type } from '@test/app';
import { app, openEstimate } from '@test/on-site';

async function openAgreement() {
  await openEstimate({ description: 'Tiling', quantity: '1', price: '100' });
  await tap(/^Discount and tax/);
  await type('Sales tax', '20');
  await app.editor.chooseFromMenu('Agree a total');
}

test('a total that no discount gives is met from below, and says so', async () => {
  await openAgreement();
  await type('Agreed total, with Sales tax', '100.05');
  await see('No discount gives exactly $100.05. The closest below is $100.04.');
  await tap('Agree this total');
  await app.editor.seeFigure('Total', '$100.04');
  await seeNo(/^Agreed 100/);

  await app.editor.chooseFromMenu('Agree a total');
  await tap('Remove the agreed discount');
  await app.editor.seeFigure('Total', '$120.00');
});

test('after a change nothing is shared until the discount is kept or agreed again', async () => {
  await openAgreement();
  await app.onSite.agree('96');
  await app.editor.setQuantity('Tiling', '2');
  await see('Agreed 96.00, now 216.00');

  await tap('Share');
  await tap('Excel');
  await see('Keep the discount or agree again?');
  await tap('Agree again');
  await tap('Close');
  expect(device.sharedFiles).toEqual([]);

  await tap('Share');
  await tap('Excel');
  await see('Keep the discount or agree again?');
  await tap('Keep the discount');
  await device.takeSharedFile();
  await tap('Yes, sent');
  await seeNo(/^Agreed 96/);
  await app.editor.seeFigure('Total', '$216.00');
});
