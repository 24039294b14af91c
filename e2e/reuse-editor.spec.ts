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
