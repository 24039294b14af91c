import { eq } from 'drizzle-orm';

import { asImported, PRICELIST_KINDS } from '@/domain/catalogue/pricelist';
import { BLANK_CLIENT } from '@/domain/directory/client';
import { BLANK_PROJECT } from '@/domain/directory/project';
import { sampleItems, type SampleTexts } from '@/domain/samples/items';
import { type SampleItems, sampleLines, sampleRoom } from '@/domain/samples/job';
import { sampleRecipes } from '@/domain/samples/recipes';
import { sampleTemplates } from '@/domain/samples/templates';

import type { Transaction } from '../db/store';
import { createClient } from '../directory/clients';
import { createProject } from '../directory/projects';
import { saveRoom } from '../directory/rooms';
import { getSettings } from '../directory/settings';
import { createDocument } from '../documents/create';
import { isNumberTaken } from '../documents/numbers';
import { saveRecipe } from '../ordering/recipes';
import { costPickedLines } from '../ordering/sources';
import { createPricelist } from '../pricelists/lists';
import { writeItems } from '../pricelists/write-items';
import { clients, projects } from '../schema';
import { saveTemplate } from '../templates/templates';

export async function addSamples(tx: Transaction, texts: SampleTexts, isUS = false) {
  const items = await addLists(tx, texts, isUS);
  for (const recipe of sampleRecipes(items)) await saveRecipe(tx, recipe);
  await addJob(tx, items, texts);
  const { currency } = await getSettings(tx.db);
  for (const { name, contents } of sampleTemplates(items, texts, currency)) {
    await saveTemplate(tx, contents, { name, isSample: true });
  }
}

/** Sample items count as imported, which tells them from those that the user adds to the lists. */
async function addLists(tx: Transaction, texts: SampleTexts, isUS: boolean) {
  const stored = [];
  for (const kind of PRICELIST_KINDS) {
    const list = { kind, name: texts.lists[kind], supplier: texts.suppliers[kind], isSample: true };
    const listId = await createPricelist(tx, list);
    const samples = sampleItems(kind, texts, isUS);
    const added = samples.map(({ fields }) => asImported(fields));
    const ids = await writeItems(tx, listId, { added });
    const place = { pricelistId: listId, repeatsDescription: false };
    stored.push(
      ...samples.map(({ name, fields }, at) => [name, { ...fields, ...place, id: ids[at] }]),
    );
  }
  return Object.fromEntries(stored) as SampleItems;
}

async function addJob(tx: Transaction, items: SampleItems, texts: SampleTexts) {
  const { db } = tx;
  const { client, project: name, address } = texts.job;
  const clientId = await createClient(tx, { ...BLANK_CLIENT, name: client, address });
  const id = await createProject(tx, { ...BLANK_PROJECT, clientId, name, siteAddress: address });
  await db.update(clients).set({ isSample: true }).where(eq(clients.id, clientId));
  await db.update(projects).set({ isSample: true }).where(eq(projects.id, id));

  // The sample room and estimate are known by having their project's id, which no copy inherits.
  const asSample = { ...tx, newId: () => id };
  await saveRoom(asSample, id, sampleRoom(texts));
  // An earlier sample may have been sent, kept as the user's own, or be in "Recently deleted".
  let { number } = texts.job;
  for (let suffix = 2; await isNumberTaken(db, number, id); suffix++) {
    number = `${texts.job.number}/${suffix}`;
  }
  await createDocument(
    asSample,
    { projectId: id, kind: 'estimate', title: name, number },
    await costPickedLines(db, sampleLines(items, texts, id, tx.newId)),
  );
}
