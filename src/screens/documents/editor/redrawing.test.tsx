import { launchApp, see, tap, type } from '@test/app';

import * as row from './use-line-row';

const LINES = ['Tiling', 'Skirting', 'Painting', 'Plastering'];

async function openEstimate() {
  await launchApp();
  await tap('New estimate');
  await type('Client name', 'Client A');
  await tap('Start estimate');
  for (const description of LINES) {
    await type('Description', description);
    await type('Unit price', '10');
    await tap(description === LINES.at(-1) ? 'Done' : 'Add another');
  }
  await see('$40.00');
}

/** Every row calls this hook once each time that it is drawn. */
function watchRows() {
  const { mock } = jest.spyOn(row, 'useLineRow');
  return () => [...new Set(mock.calls.map(([{ line }]) => line.description))];
}

afterEach(() => jest.restoreAllMocks());

test('typing a quantity redraws its own row and no other', async () => {
  await openEstimate();
  const redrawn = watchRows();
  await type('Quantity of Skirting', '3');
  await see('$60.00');
  expect(redrawn()).toEqual(['Skirting']);
});

test('typing a discount redraws no row', async () => {
  await openEstimate();
  const redrawn = watchRows();
  await type('Discount', '10');
  await see('$36.00');
  expect(redrawn()).toEqual([]);
});
