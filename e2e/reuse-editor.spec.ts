import { randomUUID } from 'node:crypto';

import { newDevice } from '@test/reliability/support/device';
import { addProject } from '@test/sqlite';

import { newLine } from '@/domain/documents/line';
import { makeBackup } from '@/store/backup/backup';
import { updateSettings } from '@/store/directory/settings';
import { createDocument } from '@/store/documents/create';

import { expect, test } from './support/test';

const numbered = (count, make) => Array.from({ length: count }, (_, at) => make(at + 1));
const work = (description, fields) => ({ description, unitPrice: 100_000, ...fields });

/** Opens an estimate of lines with these fields. It comes from a backup, since 500 take long to type. */
async function openEstimate({ page, user }, lines, settings = {}) {
  const device = newDevice({ folder: test.info().outputPath('business') });
  const { store } = await device.launch();
  await store.write(updateSettings, { currency: 'USD', ...settings });
  const id = await store.write(
    createDocument,
    { projectId: await addProject(store), kind: 'estimate', title: 'House' },
    lines.map((fields) => newLine(randomUUID(), fields)),
  );
  const { bytes } = await makeBackup(device, store);
  await store.close();

  await page.goto('./');
  await user.tapAndPick('Restore a backup', { name: 'business.backup', content: bytes });
  await user.tap('Restore');
  await user.see(/^Backup restored/);
  await page.goto(`./?/documents/${id}`);
  await user.see('Share');
}

test('a phone shows seven lines, and Share under 50 tax rates', async ({ page, user }) => {
  await openEstimate(
    { page, user },
    numbered(50, (n) => work(`Line ${n}`, { vatRate: n * 1000 })),
  );
  await user.see('Add your business name and tax rate');
  for (const name of numbered(7, (n) => new RegExp(`^Line ${n} `))) {
    await expect(page.getByRole('button', { name })).toBeInViewport({ ratio: 1 });
  }
  await user.seeNo('Subtotal');
  await expect(user.field('Discount')).toBeHidden();

  await user.tap('Total $627.50');
  await user.seeLabelled('Subtotal 500.00');
  await user.seeNo(/^(Discount 0%|Net)$/);
  const lastRate = page.getByText(/ 50% on 10\.00$/);
  await expect(lastRate).not.toBeInViewport();
  await lastRate.scrollIntoViewIfNeeded();
  await expect(lastRate).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Share' })).toBeInViewport({ ratio: 1 });
});

/** Twenty rooms of 24 lines each, and overheads: 501 rows. */
const HOUSE = [
  ...numbered(20, (room) => [
    { kind: 'section', description: `Room ${room}` },
    ...numbered(24, (n) => work(`Work ${room}-${n}`, { depth: 1, code: `C${room}x${n}` })),
  ]).flat(),
  { description: 'Overheads', unit: 'pct', quantity: 10_000, depth: 1 },
];

const rowNames = (list) => list.getByText(/^(\d+ )?(Work|Room|Skip|Overheads)\b/).allTextContents();

for (const [place, viewport] of [
  ['on a phone', { width: 390, height: 844 }],
  ['at a desk', { width: 1280, height: 800 }],
]) {
  test(`${place}, 500 lines are searched, folded, added to and dragged`, async ({
    page,
    user,
    app,
  }) => {
    await page.setViewportSize(viewport);
    await openEstimate({ page, user }, HOUSE);
    // The picker beside the table names the same sections.
    const list = place === 'at a desk' ? page.getByRole('table') : page;
    const expectRows = (names) =>
      expect.poll(async () => (await rowNames(list)).join()).toContain(names.join());

    await user.tap('Find a line or section');
    await user.type('Search the lines', 'c17x24');
    await expect.poll(() => rowNames(list)).toEqual(['Room 17', 'Work 17-24']);
    await user.tap('Fold all');
    await expectRows(['Room 1', 'Room 2', 'Room 3']);
    await user.tap('Go to');
    await user.tap('12 Room 12');
    await expect(list.getByText('Work 12-1', { exact: true })).toBeInViewport();

    await user.tap(place === 'at a desk' ? 'Add custom line' : 'Add line');
    await app.editor.writeLine({ description: 'Skip', quantity: '1', price: '100' });
    await expectRows(['Work 12-24', 'Skip', 'Room 13']);
    await expect(list.getByText('Skip', { exact: true })).toBeInViewport();
    await app.editor.seeFigure('Total', '$5,390.00');

    await user.tap('Find a line or section');
    await user.tap('Unfold all');
    await user.tap('Go to');
    await user.tap('2 Room 2');
    await app.editor.chooseFromMenu('Select and reorder lines');
    await user.tap(/^Work 2-2 /);
    await user.tap(/^Work 2-4 /);
    await user.see('2 selected');

    // By the grip to below the list, which then scrolls to its end, and back to above the overheads.
    const middleOf = async (name) => {
      const { x, y, height } = await page.getByRole('checkbox', { name }).boundingBox();
      return [x - 24, y + height / 2];
    };
    const [x, y] = await middleOf(/^Work 2-4 /);
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x, viewport.height - 2, { steps: 3 });
    await expect(page.getByRole('checkbox', { name: /^Overheads/ })).toBeInViewport({ ratio: 0.9 });
    await page.mouse.move(x, (await middleOf(/^Work 20-23 /))[1] + 10);
    await page.mouse.up();
    await expectRows(['Work 20-23', 'Work 2-2', 'Work 2-4', 'Work 20-24', 'Overheads']);
    await user.tap('Move down');
    await expectRows(['Work 20-24', 'Work 2-2', 'Work 2-4', 'Overheads']);
  });
}

test('selected lines change together, and Undo takes each change back whole', async ({
  page,
  user,
  app,
}) => {
  const lines = [...HOUSE.slice(0, 3), ...HOUSE.slice(25, 27)];
  await openEstimate({ page, user }, lines);
  const seeTotal = (total) => app.editor.seeFigure('Total', total);
  await app.editor.chooseFromMenu('Select and reorder lines');
  await user.tap(/^1 Room 1/);
  await user.see('3 selected');

  const changes = [
    ['Make optional', '$10.00'],
    ['Copy', '$50.00'],
    ['Give a tax rate', '$34.00', () => user.type('Sales tax', '20')],
    ['Change prices by %', '$32.50', () => user.type('Percentage', '12.5')],
    ['Delete', '$10.00'],
  ];
  for (const [action, total, typeNumber] of changes) {
    await user.tap('Actions');
    await user.tap(action);
    if (typeNumber) {
      await typeNumber();
      await user.tap('Change 2 lines');
    } else if (action === 'Delete') {
      await user.see('Delete 3 lines?');
      await user.tap('Delete');
    }
    await seeTotal(total);
    await user.tap('Undo');
    await seeTotal('$30.00');
    // A copy takes the selection, and a deletion ends it.
    if (/^(Copy|Delete)$/.test(action)) await user.tap(/^1 Room 1/);
  }

  await user.tap('Move down');
  await user.tap('Done');
  await user.settle();
  await user.restart();
  await expect
    .poll(() => rowNames(page))
    .toEqual(['Room 2', 'Work 2-1', 'Room 1', 'Work 1-1', 'Work 1-2']);
});

test('a cost gives a price, and a section or the estimate is priced to a margin', async ({
  page,
  user,
  app,
}) => {
  const lines = [
    { kind: 'section', description: 'Bath' },
    work('Tiling', { depth: 1, unitPrice: null }),
    work('Taps', { depth: 1, cost: 80_000, isAllowance: true }),
    work('Cleaning', { depth: 1 }),
    { kind: 'section', description: 'Hall' },
    work('Painting', { depth: 1, cost: 140_000 }),
  ];
  await openEstimate({ page, user }, lines, {
    markup: 25_000,
    companyName: 'Example Builders',
    vatRate: 0,
  });
  await app.editor.chooseFromMenu('Show cost and margin');
  await user.tap(/^Tiling/);
  await user.type('Your cost per unit', '70');
  await user.seeValue('Unit price', '87.50');
  await user.see(/markup of 25% on the cost is a margin of 20% of the price/);
  await user.tap('Done');

  await user.tap('Bath');
  await user.seeValue('Section name', 'Bath');
  await user.tap('More actions');
  await user.tap('Price to a margin');
  await user.type('Margin', '30');
  await user.see(/^1 line with no cost keeps its price\.\s1 allowance keeps its sum\.$/);
  await user.see(/A margin of 30% takes a markup of 42\.86%/);
  await user.tap('Change 1 line');
  await user.tap('Done');
  await app.editor.seeFigure('Total', '$130.00');

  await app.editor.chooseFromMenu('Price to a margin');
  await user.type('Margin', '30');
  const address = page.url();
  await user.tap('Change 2 lines');
  await app.editor.seeFigure('Total', '$140.00');

  await user.tap('Client view');
  await user.see('Accept and sign');
  await page.goto(address);
  await user.see('Costs are hidden');
  await user.seeNo(/Margin/);
  await page.goto('./?/markup');
  await user.see('Costs are hidden');
});
