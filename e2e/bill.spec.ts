import { workbookRows } from '../test/acceptance/files';
import { billWorkbook } from '../test/bill-files';
import { expect, test } from './support/test';

const TRADES = ['Plaster', 'Paint', 'Tile', 'Insulate', 'Board', 'Seal'];
const PLACES = ['north wall', 'south wall', 'ceiling', 'stairwell', 'lobby'];
const FLOORS = ['basement', 'ground floor', 'first floor', 'attic'];
const WORK = TRADES.flatMap((trade) =>
  PLACES.flatMap((place) => FLOORS.map((floor) => `${trade} the ${place} of the ${floor}`)),
).map((description, at) => ({ description, quantity: 5 + at, price: 10 + at / 4 }));
/** The builder has never priced these. */
const NEW_WORK = [WORK[7], WORK[64], WORK[119]];

const PER_TRADE = WORK.length / TRADES.length;
const BILL = billWorkbook(
  TRADES.flatMap((trade, chapter) => [
    [`${chapter + 1}`, `${trade} work`],
    ...WORK.slice(chapter * PER_TRADE, (chapter + 1) * PER_TRADE).map(
      ({ description, quantity }, at) => [`${chapter + 1}.${at + 1}`, description, 'm2', quantity],
    ),
  ]),
);
const RATES = [
  'description,unit,price',
  ...WORK.filter((it) => !NEW_WORK.includes(it)).map((it) => `${it.description},m2,${it.price}`),
].join('\n');

test('a bill of 120 positions is priced and returned within 10 taps of Home', async ({
  page,
  app,
  user,
}) => {
  await page.goto('./');
  await app.pricelists.import({ name: 'rates.csv', content: RATES });
  await app.home.isShown();
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, { capture: true });
  });

  await user.tap('New estimate');
  await expect(user.field('Client name')).toBeFocused();
  await page.keyboard.type('Town council');
  await user.tapAndPick('From a file', { name: 'school.xlsx', content: BILL });
  await user.see('Positions 120');
  await user.tap('Confirm');
  await user.see('117 of 120 priced');
  for (const { description, price } of NEW_WORK) {
    await user.see(new RegExp(description));
    await expect(user.field('Unit price')).toBeFocused();
    await page.keyboard.type(String(price));
    await page.keyboard.press('Enter');
  }
  await user.see('120 of 120 priced');
  await user.tap('Done');
  await user.tap('Share');
  const { name, bytes } = await user.tapAndReceive(/^Return the bill/);
  await user.see(/Sent$/);

  // The file picker takes one tap that the page cannot see.
  const taps = (await page.evaluate(() => window.taps)) + 1;
  console.log(`${taps} taps, and ${NEW_WORK.length} prices typed`);
  expect(taps).toBeLessThanOrEqual(10);
  expect(name).toBe('school.xlsx');
  const returned = workbookRows(bytes).filter((row) => row.includes('m2'));
  expect(returned.map((row) => row.slice(-3))).toEqual(
    WORK.map(({ quantity, price }) => [quantity, price, quantity * price]),
  );
});
