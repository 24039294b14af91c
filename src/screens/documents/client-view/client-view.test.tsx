import { device, draw, screen, see, seeNo, tap, type } from '@test/app';
import { app, openEstimate, user } from '@test/on-site';

const TILING = { description: 'Tiling', quantity: '1', price: '100' };

test('the client chooses an option, signs for it, and the signed copy is offered', async () => {
  await openEstimate(TILING, { description: 'Heating', quantity: '1', price: '50' });
  await tap(/^Discount and tax/);
  await type('Sales tax', '20');
  await tap(/^Heating/);
  await tap('Option, tax rate and code');
  await tap('Offer as an option');
  await tap('Done');
  await app.editor.chooseFromMenu('Agree a total');
  await app.onSite.agree('108');

  await app.onSite.handOverUnset();
  await tap('Option: adds $60.00 to the total');
  await app.editor.seeFigure('Total', '$168.00');
  await tap('Accept and sign');
  await see('Sign here');
  await seeNo(/Keep the discount/);
  await app.editor.seeFigure('Total', '$168.00');
  await tap('Back');
  await app.onSite.sign('Client B');

  await tap(/^Chosen option/);
  await app.editor.seeFigure('Total', '$168.00');
  await tap('Send signed copy');
  await tap('Excel');
  expect((await device.takeSharedFile()).name).toMatch(/Job\.xlsx$/);
});

test('words that the app writes into a document are in the language of its client', async () => {
  await user.launchApp();
  await tap('Create a client');
  await type('Name', 'Client A');
  await tap(/^Language of documents/);
  await tap('Deutsch');
  await tap('Save');
  await tap('New estimate');
  await type('Client name', 'Client');
  await tap(/^Client A/);
  await tap('Start estimate');
  await app.editor.writeLine({ ...TILING, unit: 'Square metre' });
  await app.onSite.openRoomsFor('Tiling');
  await app.onSite.addRoom({ name: 'Bad', sizes: ['3', '2', '2'] });
  await tap(/^Floor/);
  await screen.findByDisplayValue('Boden, Bad');
  await tap('Use this quantity');
  await tap('Done');

  await app.editor.chooseFromMenu('Mark as sent');
  await app.editor.chooseFromMenu('Mark accepted');
  await tap('Add extra work');
  await see('Nachtrag: Client A');
});

test('a tap is no signature, and a failed save keeps the one that was drawn', async () => {
  await openEstimate(TILING);
  await app.onSite.handOverUnset();
  await tap('Accept and sign');
  await draw('Sign here', [[50, 50]]);
  await type('Your name', ' ');
  await tap('Accept');
  await see('Sign in the box first');
  await see('Fill this in');

  await type('Your name', 'Client A');
  await draw('Sign here', [
    [20, 20],
    [200, 90],
  ]);
  device.diskFull = true;
  await tap('Accept');
  await see(/the storage is full/);
  await seeNo('Signed by Client A');
  device.diskFull = false;
  await tap('Accept');
  await see('Signed by Client A');
});

test("the builder's questions come before the phone changes hands", async () => {
  await openEstimate(TILING, { description: 'Heating', quantity: '1' });
  await tap('Edit details');
  for (const field of [/^Date/, /^Valid until/]) {
    await tap(field);
    await device.pickDate('2020-03-01');
    if (screen.queryByText('Done')) await tap('Done');
  }
  await tap('Save');
  await app.onSite.handOverUnset();
  await see('1 line has no price');
  await tap('Cancel');
  await seeNo('Accept and sign');

  await app.onSite.handOverUnset();
  await see('1 line has no price');
  await tap('Go on anyway');
  await see('It expired on Mar 1, 2020');
  await tap(/^Make it valid until/);
  await seeNo(/Valid until.*2020/);
  await app.onSite.sign('Client A');
});
