import { addProject, openTestStore } from '@test/sqlite';

import { listClients } from '@/store/directory/clients';
import { updateSettings } from '@/store/directory/settings';

import { keptReadsOf } from './kept-reads';

test('a result is kept for its own arguments, until a commit changes its tables', async () => {
  const store = await openTestStore();
  await addProject(store);
  const read = jest.fn((db, query) => listClients(db, query, { offset: 0, limit: 30 }));
  const ask = (query) => keptReadsOf(store).read(read, query);

  expect(await ask('')).toHaveLength(1);
  expect(await ask('nobody')).toHaveLength(0);
  await store.write(updateSettings, { companyName: 'Berg Building' });
  expect(await ask('')).toHaveLength(1);
  expect(read).toHaveBeenCalledTimes(2);

  await addProject(store);
  expect(await ask('')).toHaveLength(2);

  await store.maintain((connection) =>
    connection.exec('DELETE FROM projects; DELETE FROM clients'),
  );
  expect(await ask('')).toHaveLength(0);
});
