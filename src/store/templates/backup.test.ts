import { randomUUID } from 'node:crypto';

import { newDevice, removeDevices } from '@test/reliability/support/device';
import { backupOf, restoreFrom } from '@test/reliability/support/files';

import { priceDocument } from '@/domain/pricing/pricing';
import { addFitted, fit } from '@/domain/templates/fit';
import { todaysLines } from '@/domain/templates/todays-lines';
import { STRINGS } from '@/i18n/strings';

import { changeSettings } from '../directory/change-settings';
import { BLANK_START, startEstimate } from '../directory/start-estimate';
import { getDocument } from '../documents/read';
import { addSamples } from '../samples/add-samples';
import { readStart } from './origins';
import { listTemplates } from './templates';

afterAll(removeDevices);

const { samples, measure } = STRINGS.en();
const labels = measure.parts;
const DEN = {
  id: 'den',
  name: 'Den',
  system: 'metric',
  length: 5_000,
  width: 3_000,
  height: 2_500,
  openings: [],
};

async function totalsOfPainting(store) {
  const { id } = (await store.read(listTemplates)).find(({ name }) => name === 'Painting a room');
  const { contents, sources } = await store.read(readStart, { templateId: id }, labels);
  const estimateId = await store.write(startEstimate, { ...BLANK_START, clientName: 'Client B' });
  const blank = await store.read(getDocument, estimateId);
  const today = todaysLines(contents, sources, blank.header);
  const fitted = fit(today, { rooms: [[DEN]], labels, present: [], newId: randomUUID });
  const { subtotal, total } = priceDocument(addFitted(fitted)(blank).lines, blank.header);
  return [subtotal, total];
}

test('a template measures itself on a new phone, and takes the tax rate of the day', async () => {
  const phone = await newDevice().launch();
  await phone.store.write(changeSettings, { vatRate: 10_000 }, false);
  await phone.store.write(addSamples, { ...samples, rows: labels });
  expect(await totalsOfPainting(phone.store)).toEqual([84_450n, 92_895n]);

  const newPhone = await newDevice({ name: 'b' }).launch();
  await restoreFrom(newPhone, await backupOf(phone));
  expect(await newPhone.store.read(listTemplates)).toEqual(await phone.store.read(listTemplates));
  await newPhone.store.write(changeSettings, { vatRate: 20_000 }, false);
  expect(await totalsOfPainting(newPhone.store)).toEqual([84_450n, 101_340n]);
});
