import { join } from 'node:path';

import { newDevice } from '@test/reliability/support/device';
import { addProject } from '@test/sqlite';

import { changeHeader } from '@/domain/documents/edits';
import { agreeOn } from '@/domain/pricing/agreement';
import { priceDocument } from '@/domain/pricing/pricing';
import { buildPrintable } from '@/export/printable/build';
import { createLocale } from '@/i18n/locale';
import { makeBackup } from '@/store/backup/backup';
import { updateSettings } from '@/store/directory/settings';
import { getDocumentContext } from '@/store/documents/context';
import { duplicateDocument } from '@/store/documents/create';
import { createExtraWork } from '@/store/documents/create-extra';
import { getDocument } from '@/store/documents/read';
import { saveDocument } from '@/store/documents/save';
import { recordStatus } from '@/store/documents/status';
import { makeOrderLists } from '@/store/ordering/order';
import { addSamples } from '@/store/samples/add-samples';

const locale = createLocale('en', 'US');
const SIGNATURE = { name: 'Client A', path: 'M0 0L40 30L80 5', width: 80, height: 30 };

async function edit(store, id, change) {
  const document = await store.read(getDocument, id);
  await store.write(saveDocument, document, change(document));
}

async function moveTo(store, id, status, signature = null) {
  const { header, lines } = await store.read(getDocument, id);
  const context = await store.read(getDocumentContext, id);
  const printable = buildPrintable({ header: { ...header, signature }, lines }, context, locale);
  await store.write(recordStatus, id, status, printable);
}

const sign = (store, id) =>
  moveTo(store, id, 'accepted', { ...SIGNATURE, signedAt: store.environment.now() });

/** Each takes a copy of the sample estimate some way along, and may return another address to start at. */
const STAGES = {
  async draft() {},
  agreed: (store, id) =>
    edit(store, id, (document) => {
      const terms = { ...document.header, discountAmount: 15_000n };
      return agreeOn(priceDocument(document.lines, terms))(document);
    }),
  async expired(store, id) {
    await edit(store, id, changeHeader({ date: '2020-01-01', validUntil: '2020-02-01' }));
    await moveTo(store, id, 'sent');
  },
  signed: sign,
  async withExtraWork(store, id) {
    await sign(store, id);
    return `documents/${await store.write(createExtraWork, id, 'Extra work')}`;
  },
  async ordered(store, id, random) {
    if (random.flag()) await sign(store, id);
    await store.write(makeOrderLists, id);
    return `documents/${id}/order`;
  },
};

/**
 * A backup of a small business whose jobs have come far, made through the store's own writes, and
 * the address of each job. A walk would need hundreds of steps to get there by itself.
 */
export async function startingBusiness(random, folder) {
  const device = newDevice({ folder: join(folder, 'business') });
  device.time = Date.now() - 3_600_000;
  const { store } = await device.launch();
  if (random.fraction() < 0.7) {
    const vatRate = random.pick([0, 10_000, 19_000]);
    await store.write(updateSettings, { companyName: 'Example Builders', vatRate });
  }
  const [samples, rows] = ['samples', 'measure.parts'].map((key) =>
    locale.t(key, { returnObjects: true }),
  );
  await store.write(addSamples, { ...samples, rows });
  const [[sampleId]] = await store.borrow((live) => live.query('SELECT id FROM documents'));

  const addresses = [];
  for (const [stage, advance] of Object.entries(STAGES)) {
    const projectId = await addProject(store, { name: `Job ${stage}` });
    const id = await store.write(duplicateDocument, sampleId, projectId);
    addresses.push((await advance(store, id, random)) ?? `documents/${id}`);
  }
  const { bytes } = await makeBackup(device, store);
  await store.close();
  return { backup: { name: 'business.backup', content: bytes }, addresses };
}
