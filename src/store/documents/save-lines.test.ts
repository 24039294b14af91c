import { SEEDED } from '@test/any-document';
import { addProject, openConnection, openTestStore } from '@test/sqlite';
import fc from 'fast-check';

import { addLines, changeLine, moveLine, removeLine } from '@/domain/documents/edits';
import { newLine } from '@/domain/documents/line';

import { createDocument } from './create';
import { getDocument } from './read';
import { saveDocument } from './save';

async function estimateOf(count) {
  const connection = openConnection();
  const store = await openTestStore({ connection });
  const fields = { projectId: await addProject(store), kind: 'estimate', title: 'Hall' };
  const lines = Array.from({ length: count }, (_, index) => newLine(`${index}`));
  const id = await store.write(createDocument, fields, lines);
  async function save(edit) {
    const saved = await store.read(getDocument, id);
    const edited = edit(saved);
    await store.write(saveDocument, saved, edited);
    expect((await store.read(getDocument, id)).lines).toEqual(edited.lines);
  }
  return { connection, save };
}

test('inserting, changing or deleting a line writes that row alone', async () => {
  const { connection, save } = await estimateOf(50);
  await connection.exec(`CREATE TEMP TABLE written (id);
    CREATE TEMP TRIGGER inserted AFTER INSERT ON lines BEGIN INSERT INTO written VALUES (new.id); END;
    CREATE TEMP TRIGGER updated AFTER UPDATE ON lines BEGIN INSERT INTO written VALUES (new.id); END`);
  await save(addLines([newLine('a')], { aboveId: '0' }));
  await save(addLines([newLine('b')], { belowId: '3' }));
  await save(addLines([newLine('c')], { belowId: 'b' }));
  await save(changeLine('7', { quantity: 2_000 }));
  await save(removeLine('9'));
  expect((await connection.query('SELECT id FROM written')).flat()).toEqual(['a', 'b', 'c', '7']);
});

test('the order holds through any edits, also when the room between two lines runs out', async () => {
  const { save } = await estimateOf(8);
  const steps = fc.sample(fc.tuple(fc.nat(3), fc.nat(7), fc.nat(40)), { ...SEEDED, numRuns: 120 });
  for (const [step, [kind, line, to]] of steps.entries()) {
    const insert = addLines([newLine(`new-${step}`)], { belowId: '0' });
    await save([insert, insert, moveLine(`${line}`, to), removeLine(`new-${to}`)][kind]);
  }
});
