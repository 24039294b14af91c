import { billFile, HEADER, positionsOf } from '@test/bill-sheets';

import { readAnswered } from './bill-choices';

const file = billFile({
  Walls: [
    [...HEADER.slice(0, 4), 'Rate A', 'Rate B'],
    ['1', 'Plaster', 'm2', '1.250'],
  ],
  Roof: [HEADER, ['1', 'Tiles', 'm2', 2]],
});

test('stops at a question, and names the option that answers it', async () => {
  await expect(readAnswered(file, {})).rejects.toThrow(
    /--columns rate=F for "Rate B"[^]*--decimal ,/,
  );
});

test("takes the preview's choices as options", async () => {
  const { bill } = await readAnswered(file, { sheet: ['1'], columns: 'rate=F', decimal: ',' });
  expect(positionsOf(bill)).toMatchObject([{ quantity: 1_250_000, cell: { address: 'F2' } }]);
});
