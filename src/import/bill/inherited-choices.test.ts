import { previewBill, readBill } from '.';
import { inheritedChoices } from './inherited-choices';

const pace = () => {};
const csv = (...rows) => new TextEncoder().encode(rows.join('\n'));
const FIRST = csv('Item,Description,Unit,Quantity,Phase 2,Rate', '1,Brick wall,m2,10,4,');
const CORRECTED = { columns: { '': { quantity: 4 } }, encoding: 'utf-8' };

test.each([
  ['in its place', 'Item,Description,Unit,Quantity,Phase 2,Rate', '1,Brick wall,m2,10,6,', 6_000],
  ['moved', 'Item,Description,Unit,Phase 2,Quantity,Rate', '1,Brick wall,m2,7,10,', 7_000],
  ['gone', 'Item,Description,Unit,Quantity,Rate', '1,Brick wall,m2,10,55', 10_000],
])('a revision is read with a corrected column that is %s', async (_, header, row, quantity) => {
  const revision = csv(header, row);
  const earlier = await previewBill(FIRST, pace, CORRECTED);
  const choices = await inheritedChoices(CORRECTED, earlier, revision, pace);
  expect((await readBill(revision, pace, choices)).entries).toMatchObject([{ quantity }]);
  expect(choices.encoding).toBeUndefined();
});
