import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { BLANK_ITEM } from '@/domain/catalogue/pricelist';
import { newLine } from '@/domain/documents/line';
import { createDocument } from '@/store/documents/create';
import { createPricelist } from '@/store/pricelists/lists';
import { listItems } from '@/store/pricelists/read';
import { documents } from '@/store/schema';

import { addProject, openTestStore } from './sqlite';

/** A line in square metres, at a price in whole units of money. */
export const work = (description, price, fields) =>
  newLine(randomUUID(), { description, unit: 'm2', unitPrice: price && price * 10_000, ...fields });

/** A business in euros, with the means to give it a past. */
export async function openPastWork() {
  const store = await openTestStore();
  const projectId = await addProject(store);
  return {
    store,
    estimate: (lines, { kind = 'estimate', ...header } = {}) =>
      store.write(async (tx) => {
        const id = await createDocument(tx, { projectId, kind, title: 'Job' }, lines);
        await tx.db
          .update(documents)
          .set({ kind, ...header })
          .where(eq(documents.id, id));
        return id;
      }),
    async list(items, fields) {
      const filled = items.map((item) => ({ ...BLANK_ITEM, unit: 'm2', ...item }));
      const list = { name: 'Rates', kind: 'service', ...fields };
      return store.read(listItems, await store.write(createPricelist, list, filled));
    },
  };
}
