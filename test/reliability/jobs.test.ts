import { getTableColumns, getTableName } from 'drizzle-orm';

import { changeLine } from '@/domain/documents/edits';
import { newLine } from '@/domain/documents/line';
import { listSnapshots } from '@/store/backup/snapshots';
import { updateClient } from '@/store/directory/clients';
import { getLogo } from '@/store/directory/logo';
import { getProjectWithClient, updateProject } from '@/store/directory/projects';
import { createDocument } from '@/store/documents/create';
import { getDocument, getHeader } from '@/store/documents/read';
import { saveDocument } from '@/store/documents/save';
import { changeStatus } from '@/store/documents/status';
import { BILL_SHAPES, FIELD_SHAPES } from '@/store/jobs/field-shapes';
import { JOB_TABLES, readJob } from '@/store/jobs/job';
import { makeJobFile } from '@/store/jobs/job-file';

import { addProject } from '../sqlite';
import { newDevice, removeDevices, START } from './support/device';
import { dump, expectSame } from './support/dump';
import { receiveJob, restoreFrom } from './support/files';
import { deviceWithBusiness } from './support/fixtures';
import { growBusiness } from './support/operations';
import { randomFrom } from './support/random';
import { anySignature } from './support/records';

afterAll(removeDevices);

const send = (device, projectId, withCosts = false) =>
  makeJobFile(device, device.store, projectId, { withCosts });

async function edit({ store }, id, change) {
  const saved = await store.read(getDocument, id);
  await store.write(saveDocument, saved, change(saved));
}

/** A site's phone with a sent estimate and a list, and an office an hour further on. */
async function siteAndOffice() {
  const [site, office] = [await newDevice().launch(), await newDevice({ name: 'b' }).launch()];
  office.time += 3_600_000;
  const projectId = await addProject(site.store);
  const create = (kind, line) =>
    site.store.write(createDocument, { projectId, kind, title: kind }, [line]);
  const estimateId = await create(
    'estimate',
    newLine('work', { unitPrice: 400_000, cost: 250_000 }),
  );
  const listId = await create('material', newLine('tile', { unitPrice: 219_000 }));
  await site.store.write(changeStatus, estimateId, 'sent');
  return { site, office, projectId, estimateId, listId };
}

test('every table and column is accounted for', async () => {
  const staysAtHome =
    'deletions item_grams item_links items pricelists sent_numbers settings templates'.split(' ');
  const tables = Object.keys(await dump(await newDevice().launch()));
  expect(tables).toEqual([...Object.values(JOB_TABLES).map(getTableName), ...staysAtHome].sort());

  // A new figure goes here if anyone may see it, and into jobs/costs.ts if it tells a cost.
  const known = {
    open: `createdAt updatedAt length width height openings discountRate discountAmount agreedTotal
      agreedSubtotal vatRate depositRate signature position quantity unitPrice measurements
      creditAmount packSize delivered printable decimals taxParts depth choice draft draftRows formerNames
      earlierDiscountAmount rounding materialShare bill baseIds pitch`,
    private:
      'cost sourceCost sourcePrice labourCost ingredients choices materialPrices breaks ' +
      'placed keptRecipes extraIds priceOrigin',
  };
  const columns = Object.values(JOB_TABLES).flatMap((table) =>
    Object.entries(getTableColumns(table)),
  );
  const figures = columns.filter(([, { dataType }]) => !['string', 'boolean'].includes(dataType));
  expect(new Set(figures.map(([key]) => key))).toEqual(
    new Set(Object.values(known).join(' ').split(/\s+/)),
  );
  for (const [key, { dataType }] of columns) {
    if (dataType === 'json')
      expect({ ...FIELD_SHAPES, bill: BILL_SHAPES.lines }).toHaveProperty(key);
  }
});

test('every job of a business arrives whole, once, and touches nothing else', async () => {
  const site = await deviceWithBusiness();
  const office = await growBusiness(await newDevice({ name: 'b' }).launch());
  const [before, ownLogo] = [await dump(office), await office.store.read(getLogo)];
  const comparable = (job) => ({
    ...job,
    clients: job.clients.map((client) => ({ ...client, isSample: false })),
    projects: job.projects.map((project) => ({ ...project, isSample: false })),
    documents: job.documents.map((one) => ({ ...one, number: one.number?.replace(/\/\d$/, '') })),
    logos: job.logos.sort((a, b) => a.id.localeCompare(b.id)),
  });

  for (const { id } of (await dump(site)).projects) {
    const file = await send(site, id, true);
    expect((await receiveJob(office, file)).age).toBe('new');
    const [sent, arrived] = [
      await site.store.read(readJob, id),
      await office.store.read(readJob, id),
    ];
    expect(comparable(arrived)).toEqual(comparable(sent));
    expect(await receiveJob(office, file)).toMatchObject({ age: 'same', clashes: [] });
    expect((await receiveJob(site, await send(office, id))).age).toBe('same');
  }
  for (const [table, rows] of Object.entries(await dump(office))) {
    expectSame(
      rows.filter((row) => ![row.id, row.document_id].some((id) => /^a/.test(id))),
      before[table],
    );
  }
  expect(await office.store.read(getLogo)).toEqual(ownLogo);
});

test('without costs, no byte of the file depends on a cost or a private note', async () => {
  const site = await deviceWithBusiness();
  const { projects } = await dump(site);
  async function sendAll(withCosts) {
    site.time = START;
    const files = [];
    for (const { id } of projects) files.push(await send(site, id, withCosts));
    return Buffer.concat(files);
  }
  const [plain, costed] = [await sendAll(false), await sendAll(true)];

  const lists = "SELECT id FROM documents WHERE kind IN ('material', 'product')";
  await site.store.borrow((live) =>
    live.exec(`
      UPDATE lines SET cost = 100, source_cost = 100, source_price = 100, price_origin = NULL;
      UPDATE lines SET unit_price = 100 WHERE document_id IN (${lists});
      UPDATE sent_copies SET total = '' WHERE document_id IN (${lists});
      UPDATE printables SET printable = json_set(printable, '$.title', 'x') WHERE document_id IN (${lists});
      UPDATE clients SET notes = 'Pays late';
      UPDATE projects SET notes = 'Add 20%';
      UPDATE recipes SET labour_cost = 100;
      UPDATE items SET unit_price = 100, cost = 100;
      UPDATE settings SET markup = 1000, margin_floor = 1000`),
  );
  expect((await sendAll(false)).equals(plain)).toBe(true);
  expect((await sendAll(true)).equals(costed)).toBe(false);
});

test("a newer copy replaces the job, keeps the owner's costs, and can be undone", async () => {
  const { site, office, projectId, estimateId, listId } = await siteAndOffice();
  const first = await send(site, projectId);
  await receiveJob(office, first);
  await edit(office, estimateId, changeLine('work', { quantity: 3_000 }));
  const onlyHere = await site.store.write(createDocument, {
    projectId,
    kind: 'product',
    title: 'Taps',
  });
  const before = await dump(site);

  const arrival = await receiveJob(site, await send(office, projectId));
  expect(arrival).toMatchObject({ age: 'newer', dropped: [{ id: onlyHere }] });
  expect((await site.store.read(getDocument, estimateId)).lines).toMatchObject([
    { quantity: 3_000, cost: 250_000 },
  ]);
  expect((await site.store.read(getDocument, listId)).lines[0].unitPrice).toBe(219_000);

  const [snapshot] = await listSnapshots(site);
  await restoreFrom(site, await site.snapshots.read(snapshot.name), 'snapshot');
  expect(await dump(site)).toEqual(before);
  expect((await receiveJob(office, first)).age).toBe('older');
});

test("a clash of numbers is shown, and the sender's number stays theirs", async () => {
  const { site, office, projectId, estimateId } = await siteAndOffice();
  const own = { projectId: await addProject(office.store), kind: 'estimate', title: 'Roof' };
  const ownId = await office.store.write(createDocument, own);
  const numberOf = async ({ store }, id) => (await store.read(getHeader, id)).number;

  expect((await receiveJob(office, await send(site, projectId))).clashes).toEqual([
    { title: 'estimate', number: 'E-2027-0001', newNumber: 'E-2027-0001/2' },
  ]);
  expect(await numberOf(office, ownId)).toBe('E-2027-0001');
  expect(await numberOf(office, estimateId)).toBe('E-2027-0001/2');

  await edit(office, estimateId, changeLine('work', { quantity: 3_000 }));
  expect((await receiveJob(site, await send(office, projectId))).age).toBe('newer');
  expect(await numberOf(site, estimateId)).toBe('E-2027-0001');
});

test("a job that comes back leaves the owner's notes, and a client who has other jobs", async () => {
  const { site, office, projectId } = await siteAndOffice();
  const read = ({ store }) => store.read(getProjectWithClient, projectId);
  async function changeClient(device, changes) {
    const { client } = await read(device);
    await device.store.write(updateClient, client.id, { ...client, ...changes });
  }
  const { project } = await read(site);
  await site.store.write(updateProject, projectId, { ...project, notes: 'Add 20%' });
  await changeClient(site, { notes: 'Pays late' });
  await receiveJob(office, await send(site, projectId));

  await changeClient(office, { phone: '111' });
  await receiveJob(site, await send(office, projectId));
  expect(await read(site)).toMatchObject({
    project: { notes: 'Add 20%' },
    client: { phone: '111', notes: 'Pays late' },
  });

  await addProject(site.store, { clientId: project.clientId });
  await changeClient(office, { phone: '222' });
  expect((await receiveJob(site, await send(office, projectId))).age).toBe('same');
  expect((await read(site)).client.phone).toBe('111');
});

test('a copy that lacks a signature given here says so before it replaces the job', async () => {
  const { site, office, projectId, estimateId } = await siteAndOffice();
  await receiveJob(office, await send(site, projectId));
  await site.store.write(changeStatus, estimateId, 'accepted', anySignature(randomFrom(1)));
  await edit(office, estimateId, changeLine('work', { quantity: 3_000 }));
  const [signed, edited] = [await send(site, projectId), await send(office, projectId)];

  expect((await receiveJob(office, signed)).unsigned).toEqual([]);
  expect(await receiveJob(site, edited)).toMatchObject({
    age: 'newer',
    unsigned: [{ id: estimateId }],
  });
});

test("a number of the user's own that ends like a suffix arrives as it was changed", async () => {
  const { site, office, projectId, estimateId } = await siteAndOffice();
  for (const number of ['2027/12', '2027/13']) {
    await edit(site, estimateId, (saved) => ({ ...saved, header: { ...saved.header, number } }));
    await receiveJob(office, await send(site, projectId));
    expect((await office.store.read(getHeader, estimateId)).number).toBe(number);
  }
});
