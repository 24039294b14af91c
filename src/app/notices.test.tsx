import {
  device,
  field,
  launchApp,
  restart,
  see,
  seeNo,
  seeValue,
  tap,
  texts,
  type,
} from '@test/app';
import { addProject, openTestStore } from '@test/sqlite';
import { act, fireEvent, render } from '@testing-library/react-native';

import { OpenDocument } from '@/data/document/open-document';
import { changeHeader } from '@/domain/documents/edits';
import { createLocale } from '@/i18n/locale';
import { offerUndo } from '@/parts/document/offer-undo';
import { createDocument } from '@/store/documents/create';
import { getDocument } from '@/store/documents/read';
import { showToast, useHoldToasts } from '@/ui/overlays/toast';

import { Providers } from './providers';

const FULL = /the storage is full/;
const paste = async (label, text) => fireEvent.changeText(await field(label), text);

test('a text past its limit is refused whole and in words, and one at it is stored', async () => {
  await launchApp();
  await tap('Create a client');
  await paste('Name', 'a'.repeat(240));
  await see('240 of 250 characters');
  await paste('Name', 'a'.repeat(251));
  await see('Not entered: that makes 251 characters, and the limit is 250');
  await seeValue('Name', 'a'.repeat(240));

  await paste('Name', `${'a'.repeat(249)}\0z`);
  await seeNo(/^Not entered/);
  await paste('Notes', 'n'.repeat(40_000));
  await see(/40,000 characters, and the limit is 15,000/);
  await tap('Save');
  await restart();
  await tap(/^Clients/);
  await see(`${'a'.repeat(249)}z`);
});

test('Retry works on its screen, and is gone once the user has turned to something else', async () => {
  await launchApp();
  await tap('Create a client');
  await type('Name', 'Ann');
  device.diskFull = true;
  await tap('Save');
  await see(FULL);
  device.diskFull = false;
  await tap('Retry');
  await see('New estimate');

  device.diskFull = true;
  await tap('Try with sample data');
  await see(FULL);
  await tap('Settings');
  expect(texts()).not.toContain('Retry');
});

test('a toast does not follow into a screen that holds them back, and waits behind it', async () => {
  const Holder = () => useHoldToasts();
  const view = await render(<Providers />);
  await act(() => showToast({ message: 'Before' }));
  await view.rerender(
    <Providers>
      <Holder />
    </Providers>,
  );
  await act(() => showToast({ message: 'Meanwhile' }));
  expect(texts()).toEqual([]);

  await view.rerender(<Providers />);
  expect(texts()).toEqual(['Meanwhile']);
});

test('an Undo that a later edit has overtaken is no longer on offer', async () => {
  const store = await openTestStore();
  const fields = { projectId: await addProject(store), kind: 'estimate', title: 'Hall' };
  const id = await store.write(createDocument, fields);
  const open = new OpenDocument(store, await store.read(getDocument, id));
  const rename = (title) => act(() => open.edit(changeHeader({ title })));
  const offer = () => act(() => offerUndo(open, 'Renamed', createLocale('en').t));
  await render(<Providers />);

  await rename('Stairs');
  await offer();
  await tap('Undo');
  expect((await open.settle()).header.title).toBe('Hall');

  await rename('Stairs');
  await offer();
  await rename('Landing');
  expect(texts()).toEqual([]);
});
