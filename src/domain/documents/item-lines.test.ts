import { listedItem } from '@test/ordering';

import { lineFromSupply } from '../pricing/markup';
import { itemFromLine, lineFromItem } from './item-lines';
import { newLine } from './line';

test("a sub-item is picked with its parent's text, its tax rate, and its long text apart", () => {
  const item = listedItem('in rock', {
    parentText: 'Excavate trenches:',
    longText: 'To 2 m deep.',
    taxRate: 5_500,
  });
  const description = 'Excavate trenches: in rock';
  expect(lineFromItem('a', item)).toMatchObject({
    description,
    note: 'To 2 m deep.',
    vatRate: 5_500,
  });
  expect(lineFromItem('a', item, 'order')).toMatchObject({ description, note: '', vatRate: null });
});

test("a parent's text of pages is cut short in the description and kept whole in the note", () => {
  const parentText = 'Excavate by machine. '.repeat(150).trim();
  const line = lineFromItem('a', listedItem('in rock', { parentText }));
  expect(line.description).toMatch(/^Excavate by machine\..{100,150}…: in rock$/);
  expect(line.note).toBe(parentText);
});

test.each([
  ['at cost plus markup', {}, 100_000, [68_800, 55_000]],
  ['at list price', { sellsAtList: true, markup: null }, 100_000, [100_000, 55_000]],
  [
    'at list price with the tax paid on it',
    { sellsAtList: true, chargesTax: false },
    100_000,
    [120_000, 66_000],
  ],
  ['with the markup where it has no discount', { sellsAtList: true }, null, [68_800, 55_000]],
])('a material sells %s', (_how, changes, fullPrice, expected) => {
  const terms = {
    currency: 'GBP',
    markup: 25_000,
    chargesTax: true,
    purchaseTaxRate: 20_000,
    ...changes,
  };
  const line = lineFromSupply(
    'a',
    listedItem('Pipe', { unitPrice: 55_000, fullPrice, listPrice: 140_000 }),
    terms,
  );
  expect([line.unitPrice, line.cost]).toEqual(expected);
});

test('a price that is saved from an order takes no further discount', () => {
  const item = itemFromLine(newLine('a', { kind: 'order', unitPrice: 55_000 }));
  expect(item).toMatchObject({ unitPrice: 55_000, isNet: true });
});
