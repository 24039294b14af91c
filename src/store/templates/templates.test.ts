import { randomUUID } from 'node:crypto';

import { openTilingJob } from '@test/ordering-store';
import { addProject } from '@test/sqlite';

import { BLANK_ITEM } from '@/domain/catalogue/pricelist';
import { BLANK_CLIENT } from '@/domain/directory/client';
import { addLines, changeHeader, changeLine } from '@/domain/documents/edits';
import { newLine } from '@/domain/documents/line';
import { measuredRoom } from '@/domain/measuring/draft-room';
import { blankRow, measuredFields, withScaling } from '@/domain/measuring/draft-row';
import { roomParts, roomRows } from '@/domain/measuring/room';
import { withTyped } from '@/domain/measuring/takes';
import { materialOf } from '@/domain/ordering/material';
import { addFitted, fit, sectionFor } from '@/domain/templates/fit';
import { noteworthy, remarksOn } from '@/domain/templates/remarks';
import { lackOf, needsOf } from '@/domain/templates/template';
import { todaysLines } from '@/domain/templates/todays-lines';
import { LANGUAGES } from '@/i18n/languages';
import { STRINGS } from '@/i18n/strings';

import { undoDeletion } from '../deleted/bring-back';
import { listDeletions } from '../deleted/deletions';
import { updateClient } from '../directory/clients';
import { listDraftsBehind, updateDraftsFrom } from '../directory/measured-drafts';
import { getProject } from '../directory/projects';
import { deleteRoom, listRooms, saveRoom } from '../directory/rooms';
import { copyToProject } from '../documents/copy-to-project';
import { getDocument } from '../documents/read';
import { saveCustomLines } from '../known-prices/save-custom-lines';
import { saveRecipe } from '../ordering/recipes';
import { addItem, updateItem } from '../pricelists/items';
import { knownUnits } from '../pricelists/known-units';
import { deletePricelist } from '../pricelists/lists';
import { addSamples } from '../samples/add-samples';
import { removeSamples } from '../samples/remove-samples';
import { listPastWork, readForSaving, readStart } from './origins';
import {
  deleteTemplate,
  getTemplate,
  listTemplates,
  renameTemplate,
  saveTemplate,
} from './templates';

const labels = STRINGS.en().measure.parts;
const door = { kind: 'door', count: 1_000, width: 800, height: 2_050 };
const window = { kind: 'window', count: 1_000, width: 1_200, height: 1_000 };
const room = (name, length, width, openings = []) => ({
  ...{ id: `id of ${name}`, name, system: 'metric' },
  ...{ length, width, height: 2_500, openings },
});
const NURSERY = room('Nursery', 3_217, 2_419, [door, window]);
const HALL = room('Hall', 4_000, 2_000, [door]);
const DEN = room('Den', 5_000, 3_000);

let job, store;

beforeEach(async () => {
  job = await openTilingJob();
  ({ store } = job);
  await store.write(saveRoom, job.projectId, NURSERY, NURSERY.id);
});

const rowsOf = (part, from = NURSERY) => roomRows(from, part, 'm2', labels);
const measure = (lineId, rows) => job.edit(job.id, changeLine(lineId, measuredFields(rows, 'm2')));
const add = (...lines) =>
  job.edit(job.id, (document) => ({ ...document, lines: [...document.lines, ...lines] }));
const figures = (fitted) => fitted.map(({ line }) => [line.description, line.quantity]);
const saved = async (origin = { fromId: job.id }) => store.read(readForSaving, origin, labels);

/** The lines that another estimate would get. */
async function started(
  rooms = [],
  { origin = { fromId: job.id }, currency = 'EUR', present = [] } = {},
) {
  const { contents, sources } = await store.read(readStart, origin, labels);
  const today = todaysLines(contents, sources, { currency, sellsAtList: false });
  return fit(today, { rooms, labels, present, newId: randomUUID });
}

describe('prices', () => {
  test('are today’s, and say which changed', async () => {
    await store.write(updateItem, job.wall.id, { ...job.wall, unitPrice: 650_000 });
    expect(await started()).toMatchObject([
      {
        line: { unitPrice: 650_000, sourcePrice: 650_000 },
        notice: { kind: 'changed', from: 600_000 },
      },
      { line: { unitPrice: 550_000 }, notice: null },
    ]);
  });

  test('that were negotiated stay behind, also once their item has gone', async () => {
    await job.edit(job.id, changeLine('wall', { unitPrice: 431_700 }));
    expect(JSON.stringify(await saved())).not.toContain('431700');
    expect((await started())[0]).toMatchObject({
      line: { unitPrice: 600_000 },
      notice: { kind: 'negotiated' },
    });
    await store.write(deletePricelist, job.wall.pricelistId);
    expect((await started())[0]).toMatchObject({
      line: { unitPrice: 600_000 },
      notice: { kind: 'unlisted' },
    });
  });

  test('come from a list that was deleted and imported afresh', async () => {
    await store.write(deletePricelist, job.wall.pricelistId);
    const item = { ...BLANK_ITEM, description: 'Wall tiling', unit: 'm2', unitPrice: 700_000 };
    const [{ id }] = await job.addList({ name: 'New rates', kind: 'service' }, [item]);
    expect((await started())[0].line).toMatchObject({ unitPrice: 700_000, sourceItemId: id });
  });

  test('of lines written by hand follow the items that were saved from them later', async () => {
    await add(newLine('door', { description: 'Hang door', unitPrice: 850_000 }));
    const templateId = await store.write(saveTemplate, (await saved()).plain, { name: 'Doors' });
    const [{ itemId }] = (await store.write(saveCustomLines, job.id, 'My prices')).saved;
    await store.write(updateItem, itemId, {
      ...BLANK_ITEM,
      description: 'Hang door',
      unitPrice: 900_000,
    });
    expect((await started([], { origin: { templateId } }))[2]).toMatchObject({
      line: { unitPrice: 900_000, sourceItemId: itemId },
      notice: { kind: 'changed', from: 850_000 },
    });
  });

  test('in another currency are not taken over', async () => {
    await add(newLine('skip', { description: 'Skip hire', unitPrice: 2_000_000, cost: 1_000_000 }));
    expect((await started()).at(-1).line.unitPrice).toBe(2_000_000);
    expect((await started([], { currency: 'CHF' })).at(-1)).toMatchObject({
      line: { unitPrice: null, cost: null },
      notice: { kind: 'otherCurrency' },
    });
  });

  test('a line’s own recipe comes along, and costs it at today’s prices', async () => {
    await add(newLine('own', { description: 'Splashback', unitPrice: 900_000 }));
    const amounts = { quantity: 2_000, covers: 1_000, waste: 0, contents: null };
    const ingredients = [
      { ...materialOf(job.grey), pricelistId: job.grey.pricelistId, ...amounts },
    ];
    await store.write(
      saveRecipe,
      { id: 'own', unit: 'u', labourCost: 100_000, ingredients },
      job.id,
    );
    const templateId = await store.write(saveTemplate, (await saved()).plain, { name: 'Tiling' });
    await store.write(updateItem, job.grey.id, { ...job.grey, unitPrice: 300_000 });
    expect((await started([], { origin: { templateId } })).at(-1)).toMatchObject({
      line: { cost: 700_000 },
      recipe: { ingredients },
    });
  });
});

describe('the first client', () => {
  beforeEach(async () => {
    const { clientId } = await store.read(getProject, job.projectId);
    const client = { ...BLANK_CLIENT, name: 'Ann Wood', address: '12 Mill Lane\nLeeds' };
    await store.write(updateClient, clientId, client);
    await job.edit(job.id, changeHeader({ title: 'Bath for Mrs Wood', discountRate: 7_770 }));
    await measure('wall', rowsOf('walls'));
    await measure('floor', [{ ...blankRow(2), label: 'By the cot', dimensions: [1_873, 1_000] }]);
    await job.edit(job.id, changeLine('wall', { note: 'Key under the mat', option: 'chosen' }));
    await add(
      newLine('heading', { kind: 'section', description: 'nursery: extras' }),
      newLine('piano', { depth: 1, description: 'Move Ann Wood’s piano', note: 'Ask Mrs Wood' }),
      newLine('sand', { depth: 1, description: 'Sand wood floor at Mill Lane' }),
      newLine('text', { depth: 1, kind: 'text', description: 'Excludes making good' }),
      newLine('choice', {
        kind: 'section',
        description: 'Taps',
        choice: { recommendedId: 'a', pickedId: 'b' },
      }),
      newLine('a', { depth: 1, description: 'Chrome' }),
      newLine('b', { depth: 1, description: 'Brass' }),
    );
  });

  test('leaves no trace in a template', async () => {
    const { name, plain, withNotes } = await saved();
    expect(name).toBe('');
    const traces = /Wood|Ann|Mill|nursery|cot"|3217|2419|2500|2050|1873|7770|chosen/i;
    expect(JSON.stringify(withNotes).replace('Sand wood', '')).not.toMatch(traces);
    expect(JSON.stringify(withNotes)).toMatch(/Key under the mat.*Excludes making good/);
    expect(JSON.stringify(plain)).not.toMatch(/Key under the mat|Excludes/);
  });

  test('leaves nothing in an estimate that is copied to another client', async () => {
    const projectId = await addProject(store, { name: 'Quay Road' });
    const copyId = await store.write(copyToProject, job.id, projectId);
    expect(await store.read(getDocument, copyId)).toMatchObject({
      header: { title: 'Quay Road', discountRate: 0 },
      lines: [],
    });
  });

  test('has a copy in a second project, which a correction of the first one’s room leaves alone', async () => {
    const { clientId } = await store.read(getProject, job.projectId);
    const copyId = await store.write(copyToProject, job.id, await addProject(store, { clientId }));
    const wallOf = async (id) => (await store.read(getDocument, id)).lines[0];
    const before = await wallOf(copyId);
    expect(before).toMatchObject({ note: 'Key under the mat', quantity: 25_340 });
    const corrected = { projectId: job.projectId, room: { ...NURSERY, length: 4_217 }, labels };
    await store.write(updateDraftsFrom, corrected);
    expect((await wallOf(job.id)).quantity).toBe(30_340);
    expect(await wallOf(copyId)).toEqual(before);
  });

  test('made choices that are open again, and a room whose name the new one takes', async () => {
    const lines = (await started([[HALL]])).map(({ line }) => line);
    expect(lines).toMatchObject([
      { option: 'open', note: '', quantity: 28_360 },
      { measurements: null, draftRows: [{ label: '', dimensions: [null, null] }] },
      { description: 'Hall: extras' },
      { description: 'Move […]’s piano' },
      { description: 'Sand wood floor at […]' },
      { choice: { recommendedId: lines[6].id, pickedId: null } },
      { description: 'Chrome' },
      { description: 'Brass' },
    ]);
  });

  test.each([
    [
      'renamed',
      (store) => store.write(saveRoom, job.projectId, { ...NURSERY, name: 'Box' }, NURSERY.id),
    ],
    ['deleted', (store) => store.write(deleteRoom, { ...NURSERY, projectId: job.projectId })],
  ])('has a room that was %s after a heading took its name', async (_how, change) => {
    await change(store);
    expect((await started([[HALL]]))[2].line.description).toBe('Hall: extras');
  });

  test('is named in lines that Save as items leaves out', async () => {
    for (const id of ['piano', 'sand', 'a']) {
      await job.edit(job.id, changeLine(id, { unitPrice: 500_000 }));
    }
    const { saved: items } = await store.write(saveCustomLines, job.id, 'My prices');
    expect(items.map(({ line }) => line.description)).toEqual(['Chrome']);
  });

  test('is named in a line that has since been saved as an item', async () => {
    await job.edit(job.id, changeLine('piano', { unitPrice: 500_000 }));
    const item = { ...BLANK_ITEM, description: 'Move Ann Wood’s piano', unitPrice: 500_000 };
    const itemId = await store.write(addItem, { name: 'My prices', kind: 'service' }, item);
    await job.edit(job.id, changeLine('piano', { sourceItemId: itemId, sourcePrice: 500_000 }));
    expect((await started([[HALL]]))[3].line.description).toBe('Move […]’s piano');
  });

  test('has a room whose name is also a word of the trade', async () => {
    await add(newLine('blind', { description: 'Fit nursery blind' }));
    expect((await started([[HALL]])).at(-1).line.description).toBe('Fit nursery blind');
  });

  test('has sections that are offered by themselves', async () => {
    expect(await store.read(listPastWork, job.id)).toMatchObject({
      own: [{}, {}],
      sections: [],
      estimates: [],
    });
    const { sections, estimates } = await store.read(listPastWork, 'another estimate');
    expect(estimates).toMatchObject([{ fromId: job.id }]);
    expect(sections.map(({ heading }) => heading)).toEqual(['nursery: extras', 'Taps']);
    const origin = { fromId: job.id, headingId: sections[1].headingId };
    expect(figures(await started([], { origin })).map(([name]) => name)).toEqual([
      'Taps',
      'Chrome',
      'Brass',
    ]);
  });
});

describe('a new room', () => {
  test('gives every measured line its quantity, with the factor and the waste', async () => {
    await measure(
      'wall',
      rowsOf('walls').map((row) => withScaling(row, { factor: 2_000 })),
    );
    await measure(
      'floor',
      rowsOf('floor').map((row) => withScaling(row, { waste: 10_000 })),
    );
    // (2 × 4 × 2.5 + 2 × 2 × 2.5 − 0.8 × 2.05) × 2, and 4 × 2 × 1.1.
    expect(figures(await started([[HALL]]))).toEqual([
      ['Wall tiling', 56_720],
      ['Floor tiling', 8_800],
    ]);
  });

  test('keeps a typed height and a kind of opening that was removed, but no typed length', async () => {
    const [long, short, doors] = rowsOf('walls');
    const half = (row, length) => withTyped(row, { dimensions: [length, 1_200] });
    await measure('wall', [half(long, 3_000), half(short, 2_419), doors]);
    const [wall] = await started([[{ ...HALL, openings: [window, door, door] }]]);
    expect(wall.line.quantity).toBe(12_000 * 1.2 - 2 * 800 * 1.2);
    expect(needsOf((await saved()).plain, 0)).toEqual({
      hasPitch: false,
      hasHeight: true,
      openings: ['door'],
    });
  });

  test('has its own pitch, where a floor was measured as a roof', async () => {
    await measure('floor', [
      withTyped(rowsOf('floor')[0], { pitch: { kind: 'degrees', value: 33_000 } }),
    ]);
    expect(JSON.stringify(await saved())).not.toContain('33000');
    const [, roof] = await started([[{ ...DEN, pitch: { kind: 'degrees', value: 60_000 } }]]);
    expect(roof.line.quantity).toBe(30_000);
  });

  test('needs no height if it is a roof, unless its walls are measured', async () => {
    const roof = { ...DEN, height: null, pitch: { kind: 'degrees', value: 60_000 } };
    await store.write(saveRoom, job.projectId, roof, roof.id);
    const stored = measuredRoom(
      (await store.read(listRooms, job.projectId)).find(({ id }) => id === roof.id),
    );
    expect(roomParts('m2', stored)).toEqual(['floor', 'ceiling', 'roof']);
    await measure('floor', rowsOf('roof', stored));
    expect(lackOf(stored, (await saved()).plain, 0)).toBeNull();
    expect((await started([[stored]]))[1].line.quantity).toBe(30_000);

    await measure('wall', rowsOf('walls', DEN));
    expect(lackOf(stored, (await saved()).plain, 0)).toBe('needsHeight');
    const corrected = { projectId: job.projectId, room: stored, labels };
    expect(await store.read(listDraftsBehind, corrected)).toEqual([]);
  });

  test('replaces rows that were copied before rows remembered their room', async () => {
    await measure(
      'floor',
      rowsOf('ceiling').map(({ from, ...row }) => row),
    );
    const [, { line }] = await started([[DEN]]);
    expect(line).toMatchObject({ quantity: 15_000, measurements: [{ label: 'Ceiling, Den' }] });
  });

  test('gets a section each where there are several, under one closing percentage', async () => {
    await measure('wall', rowsOf('walls'));
    await measure('floor', rowsOf('floor'));
    const overheads = newLine('overheads', {
      description: 'Overheads',
      unit: 'pct',
      quantity: 10_000,
    });
    await add(overheads);
    const fitted = await started([[HALL, DEN]]);
    expect(fitted.map(({ line }) => [line.depth, line.description, line.quantity])).toEqual([
      [0, 'Hall', undefined],
      [1, 'Wall tiling', 28_360],
      [1, 'Floor tiling', 8_000],
      [0, 'Den', undefined],
      [1, 'Wall tiling', 40_000],
      [1, 'Floor tiling', 15_000],
      [0, 'Overheads', 10_000],
    ]);

    const document = await store.read(getDocument, job.id);
    const again = addFitted(await started([[DEN]], { present: document.lines }))(document);
    expect(again.lines.slice(2).map(({ description }) => description)).toEqual([
      'Den',
      'Wall tiling',
      'Floor tiling',
      'Overheads',
    ]);
  });

  test('stands for each room of an estimate of several, and one may be left out', async () => {
    await store.write(saveRoom, job.projectId, HALL, HALL.id);
    await measure('wall', rowsOf('floor'));
    await measure('floor', rowsOf('floor', HALL));
    expect(figures(await started([[HALL], [DEN]]))).toEqual([
      ['Wall tiling', 8_000],
      ['Floor tiling', 15_000],
    ]);
    expect(figures(await started([[], [DEN]]))).toEqual([['Floor tiling', 15_000]]);
  });

  test('changes the materials that the recipes ask for', async () => {
    await measure('wall', rowsOf('walls'));
    await measure('floor', rowsOf('floor'));
    const tilesFor = async (each) => {
      const lines = (await started([[each]])).map(({ line }) => line);
      const id = await job.createEstimate(lines, { projectId: await addProject(store) });
      const held = await Promise.all((await job.order(id)).map(job.held));
      return held.flat().find(([description]) => description === job.tile.description)[1];
    };
    // The walls and 10 % more, in boxes of 1.44 m².
    expect([await tilesFor(HALL), await tilesFor(DEN)]).toEqual([22 * 1_440, 31 * 1_440]);
  });
});

describe('a corrected room', () => {
  const corrected = (fields) => ({
    projectId: job.projectId,
    labels,
    room: { ...NURSERY, ...fields },
  });
  const quantities = async (id = job.id) => (await job.linesOf(id)).map(({ quantity }) => quantity);

  test('updates its drafts, and keeps what was typed, added or removed', async () => {
    const [long, short, doors] = rowsOf('walls');
    const niche = { ...blankRow(2), dimensions: [500, 1_000] };
    await measure('wall', [withTyped(long, { count: 1_000 }), short, doors, niche]);
    await measure('floor', rowsOf('floor'));
    expect(await store.read(listDraftsBehind, corrected({ name: 'Study' }))).toEqual([]);

    await store.write(
      updateDraftsFrom,
      corrected({ length: 4_000, width: 2_000, openings: [door, window, door] }),
    );
    expect(await quantities()).toEqual([10_000 + 10_000 - 2 * 1_640 + 500, 8_000]);
  });

  test('changes nothing that was sent, and no line of another room', async () => {
    await measure('floor', rowsOf('floor'));
    const other = await job.createEstimate([]);
    const rows = measuredFields(rowsOf('floor', HALL), 'm2');
    await job.edit(other, addLines([newLine('other', { unit: 'm2', ...rows })]));
    await job.move(job.id, 'sent');
    expect(await store.read(listDraftsBehind, corrected({ length: 9_000 }))).toEqual([]);
  });
});

test('a typed area and a typed tax rate are put forward to be checked, once for all rooms', async () => {
  await measure('wall', rowsOf('walls'));
  await job.edit(job.id, changeLine('wall', { vatRate: 0 }));
  const { changed, toCheck } = noteworthy(await started([[HALL, DEN]]));
  expect(changed).toEqual([]);
  expect(toCheck.map(remarksOn)).toEqual([['ownRate'], ['typedSize']]);
});

test('a percentage that several rooms move below more work is put forward too', async () => {
  await measure('wall', rowsOf('walls'));
  const percent = (id) => newLine(id, { description: id, unit: 'pct', quantity: 10_000 });
  await add(percent('Uplift'), newLine('skip', { unitPrice: 10_000 }), percent('Overheads'));
  const remarks = async (rooms) => (await started([rooms])).slice(-2).map(remarksOn);
  expect(await remarks([HALL])).toEqual([[], []]);
  expect(await remarks([HALL, DEN])).toEqual([['movedPercent'], []]);
});

test('the section in view takes plain lines, and a room only while it is empty', async () => {
  const heading = (id) => newLine(id, { kind: 'section' });
  const present = [heading('full'), newLine('line', { depth: 1 }), heading('empty')];
  const placesOf = ({ plain }) => ['full', 'empty'].map((id) => sectionFor(plain, present, id));
  expect(placesOf(await saved())).toEqual(['full', 'empty']);
  await measure('floor', rowsOf('floor'));
  expect(placesOf(await saved())).toEqual([undefined, 'empty']);
});

test('a template is replaced, renamed, deleted and brought back', async () => {
  const { plain } = await saved();
  const id = await store.write(saveTemplate, plain, { name: 'Tiling' });
  await store.write(
    saveTemplate,
    { ...plain, lines: plain.lines.slice(1) },
    { name: 'Tiling', id },
  );
  await store.write(renameTemplate, id, 'Floors');
  expect(await store.read(listTemplates)).toMatchObject([{ name: 'Floors', lineCount: 1 }]);

  const before = await store.read(getTemplate, id);
  await store.write(deleteTemplate, id);
  expect(await store.read(listTemplates)).toEqual([]);
  const [deletion] = await store.read(listDeletions);
  await store.write(undoDeletion, deletion.id);
  expect(await store.read(getTemplate, id)).toEqual(before);
});

test('the sample roof in squares is costed by the square, and teaches the import no unit', async () => {
  await store.write(addSamples, { ...STRINGS.en().samples, rows: labels }, true);
  const { id } = (await store.read(listTemplates)).find(({ name }) => name === 'New roof');
  expect((await started([], { origin: { templateId: id } }))[3].line).toMatchObject({
    unit: 'SQ',
    unitPrice: 4_300_000,
    cost: 2_802_000,
  });
  expect(await store.read(knownUnits)).not.toContain('SQ');
});

test.each(LANGUAGES)(
  'the sample templates in %s measure themselves, and one that was renamed stays',
  async (language) => {
    const { samples, measure: words } = STRINGS[language]();
    await store.write(addSamples, { ...samples, rows: words.parts });
    const all = await store.read(listTemplates);
    const { bathroom, painting, roof } = Object.fromEntries(
      Object.entries(samples.templates).map(([key, name]) => [
        key,
        all.find((each) => each.name === name),
      ]),
    );
    expect([bathroom, painting, roof]).toMatchObject(
      [15, 6, 6].map((lineCount) => ({ lineCount, roomCount: 1 })),
    );

    const house = {
      ...room('House', 10_000, 8_000, [door]),
      pitch: { kind: 'rise', value: 9_000 },
    };
    const fitted = await started([[house]], { origin: { templateId: roof.id } });
    expect(fitted.map(({ line }) => line.quantity)).toEqual([
      90_000, 100_000, 110_000, 110_000, 36_000, 1_000,
    ]);
    expect(fitted.filter(({ notice }) => notice)).toEqual([]);

    await store.write(renameTemplate, roof.id, 'My roof');
    await store.write(removeSamples);
    expect(await store.read(listTemplates)).toMatchObject([{ name: 'My roof', isSample: false }]);
  },
);
