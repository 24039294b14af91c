import { eq } from 'drizzle-orm';

import { planReimport } from '@/domain/catalogue/reimport';
import { measure, samples } from '@/i18n/locales/en.json';
import { undoDeletion } from '@/store/deleted/bring-back';
import { changeSettings } from '@/store/directory/change-settings';
import { createClient, deleteClient, updateClient } from '@/store/directory/clients';
import { setLogo } from '@/store/directory/logo';
import { createProject, deleteProject, updateProject } from '@/store/directory/projects';
import { saveRoom } from '@/store/directory/rooms';
import { updateSettings } from '@/store/directory/settings';
import { deleteDocument } from '@/store/documents/delete';
import { saveRecipe } from '@/store/ordering/recipes';
import { addItem, deleteItem, updateItem } from '@/store/pricelists/items';
import { createPricelist, deletePricelist, reimportPricelist } from '@/store/pricelists/lists';
import { raisePrices, setDiscounts } from '@/store/pricelists/prices';
import { storedItems } from '@/store/pricelists/read';
import { addSamples } from '@/store/samples/add-samples';
import { removeSamples } from '@/store/samples/remove-samples';
import { items } from '@/store/schema';
import { readForSaving } from '@/store/templates/origins';
import { deleteTemplate, saveTemplate } from '@/store/templates/templates';

import { anyId } from './model';
import * as any from './records';

export async function pickItem({ r, store, tables }, kind) {
  const lists = tables.pricelists.filter((list) => !kind || list.kind === kind).map(({ id }) => id);
  const row = r.pick(tables.items.filter((item) => lists.includes(item.pricelist_id)));
  return row && store.read((db) => db.select().from(items).where(eq(items.id, row.id)).get());
}

/** See operations.ts for what each gives. */
export const DIRECTORY_OPERATIONS = {
  'create a client'({ r }) {
    const client = any.anyClient(r);
    return { run: [createClient, client], effect: (next, id) => (next.clients[id] = client.name) };
  },
  'edit a client'({ r, model }) {
    const [id, client] = [anyId(r, model.clients), any.anyClient(r)];
    const effect = (next) => (next.clients[id] = client.name);
    return id && { run: [updateClient, id, client], effect };
  },
  'delete a client'({ r, model }) {
    const id = anyId(r, model.clients);
    const refusal = Object.values(model.projects).includes(id) && 'clientHasProjects';
    return id && { run: [deleteClient, id], refusal, effect: (next) => delete next.clients[id] };
  },
  'create a project'({ r, model }) {
    const clientId = anyId(r, model.clients);
    const effect = (next, id) => (next.projects[id] = clientId);
    return clientId && { run: [createProject, any.anyProject(r, clientId)], effect };
  },
  'edit a project'({ r, model }) {
    const [id, clientId] = [anyId(r, model.projects), anyId(r, model.clients)];
    const effect = (next) => (next.projects[id] = clientId);
    return id && { run: [updateProject, id, any.anyProject(r, clientId)], effect };
  },
  'delete a project'({ r, model }) {
    const id = anyId(r, model.projects);
    function effect({ projects, documents }) {
      delete projects[id];
      for (const key in documents) if (documents[key].projectId === id) delete documents[key];
    }
    return id && { run: [deleteProject, id], effect };
  },
  'bring back what was deleted': ({ r, tables }) =>
    tables.deletions.length > 0 && {
      run: [undoDeletion, r.pick(tables.deletions).id],
      // Extra work cannot return to an estimate that is no longer accepted.
      mayRefuse: true,
      effect: 'bringsBack',
    },
  'delete an estimate that lists were made from'({ r, model }) {
    const all = Object.values(model.documents);
    const children = (id) => all.filter(({ parentId }) => parentId === id);
    const hasOnlyLists = (_, id) =>
      children(id).length > 0 && children(id).every(({ kind }) => kind !== 'extra');
    const id = anyId(r, model.documents, hasOnlyLists);
    function effect({ documents }) {
      delete documents[id];
      for (const list of Object.values(documents)) if (list.parentId === id) list.parentId = null;
    }
    return id && { run: [deleteDocument, id], effect };
  },
  'add a room'({ r, model }) {
    const id = anyId(r, model.projects);
    return id && { run: [saveRoom, id, any.anyRoom(r)] };
  },
  async 'save a template'({ r, model, store }) {
    const fromId = anyId(r, model.documents, ({ kind }) => kind === 'estimate');
    const saving = fromId && (await store.read(readForSaving, { fromId }, measure.parts));
    return (
      saving && { run: [saveTemplate, saving.withNotes, { name: r.text() }], sparesLines: true }
    );
  },
  'delete a template': ({ r, tables }) =>
    tables.templates.length > 0 && {
      run: [deleteTemplate, r.pick(tables.templates).id],
      sparesLines: true,
    },
  'change the settings': ({ r }) => ({
    run: [changeSettings, any.anySettings(r), r.flag()],
    sparesAllButDrafts: true,
  }),
  'set the counters back': ({ r }) => ({
    run: [updateSettings, { nextEstimateNumber: 1, nextOrderNumber: r.int(1, 3) }],
    freesUnsentNumbers: true,
  }),
  'set the logo': ({ r }) => ({ run: [setLogo, any.anyLogo(r)] }),

  'import a pricelist'({ r }) {
    const list = any.anyPricelist(r, r.pick(['service', 'material', 'product']));
    const rows = r.some(3, 8, (index) => any.anyItem(r, index));
    const effect = (next, id) => (next.pricelists[id] = rows.length);
    return { run: [createPricelist, list, rows], effect, sparesLines: true };
  },
  async 're-import a pricelist'({ r, model, store }) {
    const id = anyId(r, model.pricelists);
    if (!id) return undefined;
    const stored = await store.read(storedItems, eq(items.pricelistId, id));
    const rows = r.some(3, 8, (index) => any.anyItem(r, index));
    const plan = await planReimport(stored, rows);
    const effect = (next) => (next.pricelists[id] += plan.added.length - plan.removed.length);
    return { run: [reimportPricelist, id, any.SOURCE, plan], effect, sparesLines: true };
  },
  'delete a pricelist'({ r, model }) {
    const id = anyId(r, model.pricelists);
    const effect = (next) => delete next.pricelists[id];
    return id && { run: [deletePricelist, id], effect, sparesLines: true };
  },
  'raise prices'({ r, model }) {
    const pricelistId = anyId(r, model.pricelists);
    return pricelistId && { run: [raisePrices, { pricelistId }, 3_000], sparesLines: true };
  },
  'set a discount'({ r, tables }) {
    const list = r.pick(tables.pricelists.filter(({ kind }) => kind !== 'service'));
    const discounts = [{ on: 'list', name: '', rate: r.int(1, 60) * 1_000 }];
    return list && { run: [setDiscounts, list.id, discounts], sparesLines: true };
  },
  'add an item'({ r, model }) {
    const id = anyId(r, model.pricelists);
    const effect = (next) => next.pricelists[id]++;
    return id && { run: [addItem, id, any.anyItem(r, r.int(100, 999))], effect, sparesLines: true };
  },
  async 'edit an item'(user) {
    const item = await pickItem(user);
    return item && { run: [updateItem, item.id, any.anyItem(user.r, 1)], sparesLines: true };
  },
  async 'delete an item'(user) {
    const item = await pickItem(user);
    const effect = (next) => next.pricelists[item.pricelistId]--;
    return item && { run: [deleteItem, item.id], effect, sparesLines: true };
  },
  async 'write a recipe'(user) {
    const [work, material] = [await pickItem(user, 'service'), await pickItem(user, 'material')];
    const recipe = work && material && any.anyRecipe(user.r, work, material);
    return recipe && { run: [saveRecipe, recipe], sparesLines: true };
  },

  'add the samples': ({ tables }) =>
    !hasSamples(tables) && {
      run: [addSamples, { ...samples, rows: measure.parts }],
      effect: 'adds',
    },
  'remove the samples': ({ tables }) =>
    hasSamples(tables) && { run: [removeSamples], effect: 'removes' },
};

const hasSamples = ({ pricelists, clients }) =>
  [...pricelists, ...clients].some(({ is_sample }) => is_sample);
