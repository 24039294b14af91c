import { newLine } from '@/domain/documents/line';
import { MIGRATIONS } from '@/store/db/migrate';
import { bringBack } from '@/store/deleted/bring-back';
import { forgetExpiredDeletions, listDeletions } from '@/store/deleted/deletions';
import { listStakes } from '@/store/deleted/stakes';
import { deleteClient } from '@/store/directory/clients';
import { getOverview, searchEverything } from '@/store/directory/home';
import { getLogo, setLogo } from '@/store/directory/logo';
import { deleteProject, getProject, updateProject } from '@/store/directory/projects';
import { updateSettings } from '@/store/directory/settings';
import { getDocumentLogo } from '@/store/documents/accepted';
import { createDocument } from '@/store/documents/create';
import { deleteDocument } from '@/store/documents/delete';
import { getHeader } from '@/store/documents/read';
import { changeStatus } from '@/store/documents/status';
import { makeJobFile } from '@/store/jobs/job-file';
import { deletePricelist } from '@/store/pricelists/lists';

import { sign } from '../signing';
import { addProject } from '../sqlite';
import { DAY, newDevice, removeDevices } from './support/device';
import { dump, expectSame } from './support/dump';
import { backupOf, receiveJob, restoreFrom } from './support/files';
import { deviceWithBusiness } from './support/fixtures';

afterAll(removeDevices);

const LOGO = { format: 'png', width: 1, height: 1, base64: 'logo' };

/** Bringing back counts as work on the project, so its time of editing is left out. */
async function records(device) {
  const tables = await dump(device);
  return { ...tables, projects: tables.projects.map(({ updated_at, ...project }) => project) };
}
const deleted = ({ store }) => store.read(listDeletions);

/** A signed estimate with signed extra work and an order. */
async function signedJob() {
  const device = await newDevice().launch();
  const { store } = device;
  const projectId = await addProject(store);
  const create = (fields) =>
    store.write(createDocument, { projectId, title: 'Hall', ...fields }, [
      newLine(device.newId(), { description: 'Tiling', unitPrice: 400_000 }),
    ]);
  await store.write(setLogo, LOGO);
  const estimateId = await create({ kind: 'estimate' });
  await sign(store, estimateId);
  const extraId = await create({ kind: 'extra', parentId: estimateId, title: 'Porch' });
  await sign(store, extraId, 'Tom Lee');
  const listId = await create({ kind: 'material', parentId: estimateId, supplier: 'Depot' });
  await store.write(changeStatus, listId, 'ordered');
  const { clientId } = await store.read(getProject, projectId);
  return { device, store, create, clientId, projectId, estimateId, extraId, listId };
}

test('a whole business is deleted, backed up and brought back to the last value', async () => {
  const device = await deviceWithBusiness();
  const before = await records(device);
  for (const { id } of before.projects) await device.store.write(deleteProject, id);
  const { lines, documents, rooms, sent_copies } = await dump(device);
  expect([lines, documents, rooms, sent_copies].flat()).toEqual([]);

  const other = await newDevice({ name: 'b' }).launch();
  await restoreFrom(other, await backupOf(device));
  for (const { id } of (await deleted(other)).slice(0, before.projects.length)) {
    await bringBack(other, other.store, id);
  }
  expectSame(await records(other), before);
});

test('lines find their recipes again after the pricelists have gone too', async () => {
  const device = await deviceWithBusiness();
  const { projects, pricelists, lines, recipes } = await dump(device);
  const followed = recipes.filter(({ id }) => lines.some((line) => line.source_item_id === id));
  expect(followed).not.toEqual([]);
  for (const { id } of projects) await device.store.write(deleteProject, id);
  for (const { id } of pricelists) await device.store.write(deletePricelist, id);
  for (const { id } of (await deleted(device)).slice(0, projects.length)) {
    await bringBack(device, device.store, id);
  }
  expect((await dump(device)).recipes).toEqual(expect.arrayContaining(followed));
});

test('the question is told of each signature and order, and of nothing else', async () => {
  const { store, create, projectId, extraId } = await signedJob();
  await create({ kind: 'estimate' });
  await store.write(changeStatus, extraId, 'draft');
  expect(await store.read(listStakes, 'projects', projectId)).toMatchObject([
    { number: 'E-2027-0001', signer: 'Ann Lee' },
    { number: 'E-2027-0002', signer: 'Tom Lee' },
    { supplier: 'Depot', signer: null },
  ]);
});

test('extra work returns with its estimate, project, client and logo, all gone since', async () => {
  const { device, store, clientId, projectId, estimateId, extraId } = await signedJob();
  const before = await records(device);
  await store.write(deleteDocument, extraId);
  await store.write(deleteDocument, estimateId);
  await store.write(deleteProject, projectId);
  await store.write(deleteClient, clientId);
  await store.write(setLogo, null);

  const { names } = await bringBack(device, store, (await deleted(device)).at(-1).id);
  expect(names).toEqual(['Bathroom refit', 'Hall', 'Porch']);
  const logos = [{ ...before.logos[0], is_current: 0 }];
  expect(await records(device)).toEqual({ ...before, logos });
  expect([await store.read(getLogo), await store.read(getDocumentLogo, extraId)]).toEqual([
    null,
    LOGO,
  ]);
});

test('a draft returns to its project as that is today, without the former client', async () => {
  const { device, store, create, clientId, projectId } = await signedJob();
  const id = await create({ kind: 'estimate', title: 'Bathroom refit' });
  await store.write(deleteDocument, id);
  const other = await store.read(getProject, await addProject(store));
  await store.write(updateProject, projectId, { ...other, name: 'Loft' });
  await store.write(deleteClient, clientId);
  await bringBack(device, store, (await deleted(device))[0].id);
  expect((await store.read(getHeader, id)).title).toBe('Loft');
  expect((await dump(device)).clients).toHaveLength(1);
});

test('what is deleted is in no search, figure or job file, and keeps its number', async () => {
  const { device, store, create, projectId, extraId } = await signedJob();
  const id = await create({ kind: 'estimate', title: 'Gazebo' });
  for (const gone of [id, extraId]) await store.write(deleteDocument, gone);

  expect((await store.read(searchEverything, '0003')).isEmpty).toBe(true);
  expect((await store.read(getOverview)).recent).toMatchObject([
    { accepted: [{ total: 4_000n }], latest: null },
  ]);
  const file = await makeJobFile(device, store, projectId, { withCosts: true });
  expect(Buffer.from(file).toString('latin1')).not.toMatch(/Gazebo|Tom Lee/);

  await store.write(updateSettings, { nextEstimateNumber: 3 });
  const next = await store.read(getHeader, await create({ kind: 'estimate' }));
  expect(next.number).toBe('E-2027-0004');
});

test('it overwrites nothing that a job file has brought meanwhile', async () => {
  const { device, store, create, projectId } = await signedJob();
  await create({ kind: 'estimate' });
  const file = await makeJobFile(device, store, projectId, { withCosts: true });
  await store.write(deleteProject, projectId);
  await receiveJob(device, file);
  const [{ id }] = await deleted(device);
  await expect(bringBack(device, store, id)).rejects.toMatchObject({ code: 'hereAgain' });
  await store.write(deleteProject, projectId);

  const colleague = await newDevice({ name: 'b' }).launch();
  const theirs = await addProject(colleague.store);
  await colleague.store.write(updateSettings, { nextEstimateNumber: 3 });
  await colleague.store.write(createDocument, { projectId: theirs, kind: 'estimate', title: '' });
  await receiveJob(device, await makeJobFile(colleague, colleague.store, theirs, {}));
  expect((await bringBack(device, store, id)).renumbered).toEqual([
    { number: 'E-2027-0003', newNumber: 'E-2027-0003/2' },
  ]);
});

test('it goes through the migrations that came after it was deleted', async () => {
  const { device: old, store, projectId } = await signedJob();
  await store.write(deleteProject, projectId);
  await store.close();
  const later = `
    ALTER TABLE lines RENAME COLUMN note TO remark;
    UPDATE lines SET remark = 'upgraded';`;
  const device = await newDevice({
    folder: old.folder,
    migrations: [...MIGRATIONS, later],
  }).launch();
  await bringBack(device, device.store, (await deleted(device))[0].id);
  expect((await dump(device)).lines.map(({ remark }) => remark)).toEqual(Array(3).fill('upgraded'));
});

test('it is kept for 30 days', async () => {
  const { device, store, projectId } = await signedJob();
  await store.write(deleteProject, projectId);
  device.time += 30 * DAY - 60_000;
  await forgetExpiredDeletions(store);
  expect(await deleted(device)).toHaveLength(1);
  device.time += 60_000;
  await forgetExpiredDeletions(store);
  expect(await deleted(device)).toEqual([]);
});
