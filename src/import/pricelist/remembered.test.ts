import { itemsOf, preview, workbookOf } from '@test/importing';

import { recall, remember } from './remembered';

const tile = (headers, cells) => `Description;Unit;${headers}\nTile;m2;${cells}`;

/** Imports one file under the choices, and previews the next with what was kept of them. */
async function reimport(first, chosen, second, currency = 'GBP') {
  const choices = { kind: 'material', ...chosen };
  const kept = remember(choices, await preview(first, choices, { currency: 'GBP' }), 'GBP');
  return preview(second, recall(kept, 'material', currency), { currency });
}

describe('a price column', () => {
  const first = tile('Band A 2026;Band B 2026', '10;8');
  const chosen = { columns: { price: { index: 3, header: 'Band B 2026' } } };
  const question = { kind: 'changedColumn', role: 'price', was: 'Band B 2026' };

  test('is followed without a word when it has only moved', async () => {
    const result = await reimport(first, chosen, tile('Band B 2026;Band A 2026', '9;11'));
    expect([itemsOf(result), result.questions]).toEqual([['|Tile|m2|9.00'], []]);
  });

  test('is asked about when it is renamed, with its likely heir shown', async () => {
    const result = await reimport(first, chosen, tile('Band A 2027;Band B 2027', '11;7'));
    expect([itemsOf(result), result.questions]).toEqual([['|Tile|m2|7.00'], [question]]);
  });

  test('is asked about when a newer one stands beside it', async () => {
    const result = await reimport(first, chosen, tile('Band B 2026;Band B 2027', '8;9'));
    expect(result.questions).toEqual([question]);
  });

  test('that the app found by itself is asked about too', async () => {
    const result = await reimport(tile('RRP;Trade price', '10;8'), {}, tile('RRP;Account', '11;7'));
    expect(result.questions).toEqual([{ ...question, was: 'Trade price' }]);
  });

  test('chosen in the first release is asked about too', async () => {
    const choices = recall(JSON.stringify(chosen), 'material', 'GBP');
    expect((await preview(tile('Price', '9'), choices)).questions).toEqual([question]);
  });
});

test('"no discount column" does not hide one that the supplier adds', async () => {
  const chosen = { columns: { discount: null } };
  const result = await reimport(tile('Price', '10'), chosen, tile('Price;Discount', '20;50'));
  expect(itemsOf(result)).toEqual(['|Tile|m2|10.00']);
});

test('a renamed sheet is asked about', async () => {
  const bands = (year) => {
    const at = (price) => [
      ['Description', 'Unit', 'Price'],
      ['Tile', 'm2', price],
    ];
    return workbookOf({ [`Band A ${year}`]: at(10), [`Band B ${year}`]: at(8) });
  };
  const chosen = { sheet: 'Band B 2026' };
  expect((await reimport(bands(2026), chosen, bands(2026))).questions).toEqual([]);
  expect((await reimport(bands(2026), chosen, bands(2027))).questions).toEqual([
    { kind: 'lostSheet', was: 'Band B 2026' },
  ]);
});

test('of the sheets that are not read, only a new one is offered', async () => {
  const sheet = (name) => [
    ['Description', 'Unit', 'Price'],
    [name, 'm2', 9],
  ];
  const first = { Tiling: sheet('Tile'), Hire: sheet('Mixer') };
  const second = workbookOf({ ...first, Painting: sheet('Paint') });
  const result = await reimport(workbookOf(first), { sheet: 'Tiling' }, second);
  expect(result.sheetsToOffer).toEqual(['Painting']);
});

test('the answer about 1.250 holds for 1.300, and not for 1,300', async () => {
  const next = (text) =>
    reimport(tile('Price', '1.250'), { decimalMark: ',' }, tile('Price', text));
  expect(itemsOf(await next('1.300'))).toEqual(['|Tile|m2|1300.00']);
  expect(await next('1,300')).toMatchObject({ accepted: [], questions: [{ kind: 'decimal' }] });
});

test('included tax is taken off again only while the file says the same', async () => {
  const file = (title) => `${title}\n${tile('Price', '12')}`;
  const next = (title) => reimport(file('May: inc VAT'), { taxIncluded: 20_000 }, file(title));
  expect(itemsOf(await next('June: inc VAT'))).toEqual(['|Tile|m2|10.00']);
  expect(itemsOf(await next('June: ex VAT'))).toEqual(['|Tile|m2|12.00']);
  expect((await next('June: inc 5% VAT')).questions).toMatchObject([{ rate: 5_000 }]);
});

test("a rate of exchange holds while the business's currency does", async () => {
  const file = tile('Price', '€10');
  const chosen = { rates: { EUR: '0.85' } };
  expect(itemsOf(await reimport(file, chosen, file))).toEqual(['|Tile|m2|8.50']);
  expect((await reimport(file, chosen, file, 'USD')).questions).toMatchObject([{ kind: 'rate' }]);
});
