// The work that is killed. It repeats exactly, so an undisturbed run tells what each step leaves.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { eq } from 'drizzle-orm';

import { planReimport } from '@/domain/catalogue/reimport';
import { addLines, moveLine } from '@/domain/documents/edits';
import { openBackup } from '@/store/backup/backup';
import { restore } from '@/store/backup/restore';
import { MIGRATIONS } from '@/store/db/migrate';
import { createDocument } from '@/store/documents/create';
import { getDocument } from '@/store/documents/read';
import { saveDocument } from '@/store/documents/save';
import { createPricelist, reimportPricelist } from '@/store/pricelists/lists';
import { storedItems } from '@/store/pricelists/read';
import { items, projects } from '@/store/schema';

import { newDevice } from './device';
import { randomFrom } from './random';
import { anyItem, anyLine } from './records';
import { REBUILD_ITEMS, REBUILD_PROJECTS } from './upgrades';

const SOURCE = { sourceFileName: 'rates.csv', importChoices: '{}' };

/** Each marks once when it is about to start, and then after each write that is acknowledged. */
export const WORK = {
  async editing(device, mark, r) {
    const { store } = await device.launch();
    const { id: projectId } = await store.read((db) => db.select().from(projects).get());
    await mark();
    for (let documents = 0; documents < 2; documents++) {
      const id = await store.write(createDocument, { projectId, kind: 'estimate', title: 'Hall' });
      await mark();
      for (let edits = 0; edits < 4; edits++) {
        const saved = await store.read(getDocument, id);
        const added = r.some(20, 20, () => anyLine(r, device.newId()));
        await store.write(saveDocument, saved, moveLine(added[0].id, 0)(addLines(added)(saved)));
        await mark();
      }
    }
  },

  async importing(device, mark, r) {
    const { store } = await device.launch();
    const rows = () => r.some(400, 400, (index) => anyItem(r, index));
    await mark();
    const id = await store.write(
      createPricelist,
      { ...SOURCE, name: 'A', kind: 'service' },
      rows(),
    );
    await mark();
    const stored = await store.read(storedItems, eq(items.pricelistId, id));
    await store.write(reimportPricelist, id, SOURCE, await planReimport(stored, rows()));
    await mark();
  },

  async restoring(device, mark) {
    await device.launch();
    await openBackup(device, readFileSync(join(device.folder, 'other.backup')), async (backup) => {
      await mark();
      await restore(device, device.store, backup, 'file');
      await mark();
    });
  },

  async migrating(device, mark) {
    const marked = "UPDATE items SET code = code || '+'; UPDATE lines SET note = note || '+'";
    device.migrations = [...MIGRATIONS, REBUILD_PROJECTS, marked, REBUILD_ITEMS];
    await mark();
    await device.launch();
    await mark();
  },
};

export async function runWork(name, folder, afterStep) {
  const device = newDevice({ name: 'w', folder, isDurable: true });
  const { openDatabase } = device;
  device.openDatabase = async () => {
    const connection = await openDatabase();
    // With so small a cache, pages reach the file long before their transaction commits.
    const exec = (sql) => connection.exec(sql.replace(/cache_size = -?\d+/, 'cache_size = 5'));
    return { ...connection, exec };
  };
  await WORK[name](device, () => afterStep(device), randomFrom(1));
  await device.store.close();
}
