import { addProject, openConnection, openTestStore } from '@test/sqlite';

import { changeHeader, changeLine } from '@/domain/documents/edits';
import { fingerprintOf } from '@/domain/documents/fingerprint';
import { newLine } from '@/domain/documents/line';
import { buildPrintable } from '@/export/printable/build';
import { createLocale } from '@/i18n/locale';

import { getLogo, setLogo } from '../directory/logo';
import { updateSettings } from '../directory/settings';
import { getDocumentContext } from './context';
import { createDocument } from './create';
import { getCopy, listCopies } from './history';
import { numberOrder } from './order-number';
import { getDocument, getHeader } from './read';
import { saveDocument } from './save';
import { recordSending, recordStatus, undoSending } from './status';

const signature = { name: 'Client A', signedAt: 0, path: 'M0 0L9 9', width: 10, height: 10 };
const logo = (base64) => ({ format: 'png', width: 1, height: 1, base64 });

async function start(kind = 'estimate') {
  const connection = openConnection();
  const store = await openTestStore({ connection });
  const projectId = await addProject(store);
  const lines = [newLine('line', { description: 'Tiling', unitPrice: 400_000 })];
  const id = await store.write(createDocument, { projectId, kind, title: 'Bathroom' }, lines);
  return {
    connection,
    store,
    id,
    header: () => store.read(getHeader, id),
    copies: () => store.read(listCopies, id),
    async edit(edit) {
      const saved = await store.read(getDocument, id);
      await store.write(saveDocument, saved, edit(saved));
    },
    async printable(header = {}) {
      const stored = await store.read(getDocument, id);
      const document = { ...stored, header: { ...stored.header, ...header } };
      return buildPrintable(document, await store.read(getDocumentContext, id), createLocale('en'));
    },
  };
}

test('sending marks a draft sent and keeps a copy, and undoing it leaves neither', async () => {
  const { store, id, header, copies, printable } = await start();
  const sending = await store.write(recordSending, id, await printable());
  expect(await header()).toMatchObject({ status: 'sent' });
  expect(await copies()).toMatchObject([{ event: 'sent', total: '€40.00' }]);

  await store.write(undoSending, sending);
  expect(await header()).toMatchObject({ status: 'draft' });
  expect(await copies()).toEqual([]);
});

test('neither sending nor a late undo moves an accepted estimate back', async () => {
  const { store, id, header, printable } = await start();
  const first = await store.write(recordSending, id, await printable());
  await store.write(recordStatus, id, 'accepted', await printable({ signature }));
  await store.write(undoSending, await store.write(recordSending, id, await printable()));
  await expect(store.write(undoSending, first)).rejects.toThrow('statusChange');
  expect(await header()).toMatchObject({ status: 'accepted', signature });
});

test('reopening takes the signature off the draft and keeps the signed copy', async () => {
  const { store, id, header, copies, edit, printable } = await start();
  const signed = await printable({ signature });
  await store.write(recordStatus, id, 'accepted', signed);
  await store.write(recordStatus, id, 'draft', await printable());
  await edit(changeLine('line', { unitPrice: 990_000 }));

  const [copy] = await copies();
  expect(await header()).toMatchObject({ status: 'draft', signature: null });
  expect(copy).toMatchObject({ event: 'accepted', signer: 'Client A', total: '€40.00' });
  expect((await store.read(getCopy, copy.id)).printable).toEqual(signed);
});

test('a signature is refused for figures that have changed since they were shown', async () => {
  const { store, id, copies, edit, printable } = await start();
  const shown = await printable({ signature });
  await edit(changeLine('line', { quantity: 2_000 }));
  await expect(store.write(recordStatus, id, 'accepted', shown)).rejects.toThrow('statusChange');
  expect(await copies()).toEqual([]);
});

test('only what the client sees makes a new fingerprint', async () => {
  const { store, id } = await start();
  const sent = await store.read(getDocument, id);
  const context = await store.read(getDocumentContext, id);
  const isNew = (edit) => fingerprintOf(edit(sent), context) !== fingerprintOf(sent, context);
  const unseen = [changeLine('line', { cost: 1, delivered: 1 }), changeHeader({ status: 'sent' })];
  const seen = [
    changeLine('line', { note: 'White' }),
    changeLine('line', { quantity: 2 }),
    changeHeader({ discountAmount: 1n }),
  ];
  expect(unseen.filter(isNew)).toEqual([]);
  expect(seen.filter(isNew)).toEqual(seen);
  const moved = { ...context, client: { ...context.client, address: '9 Mill Road' } };
  expect(fingerprintOf(sent, moved)).not.toBe(fingerprintOf(sent, context));
});

test('a copy that was kept while the clock was ahead does not stay the last', async () => {
  const { connection, store, id, copies, edit, printable } = await start();
  await store.write(recordSending, id, await printable());
  await connection.exec('UPDATE sent_copies SET created_at = 2 * created_at');
  await edit(changeLine('line', { quantity: 2_000 }));
  await store.write(recordSending, id, await printable());
  expect((await copies()).map(({ total }) => total)).toEqual(['€80.00', '€40.00']);
});

test('an unchanged document that is sent twice is stored once', async () => {
  const { connection, store, id, copies, edit, printable } = await start();
  const stored = async () => (await connection.query('SELECT id FROM printables')).length;
  await store.write(recordSending, id, await printable());
  const again = await store.write(recordSending, id, await printable());
  expect([(await copies()).length, await stored()]).toEqual([2, 1]);

  await edit(changeLine('line', { quantity: 2_000 }));
  const changed = await store.write(recordSending, id, await printable());
  expect(await stored()).toBe(2);
  await store.write(undoSending, changed);
  await store.write(undoSending, again);
  expect([(await copies()).length, await stored()]).toEqual([1, 1]);
});

test('copies share their logo, and keep it when it is replaced', async () => {
  const { connection, store, id, printable } = await start();
  await store.write(setLogo, logo('first'));
  await store.write(recordSending, id, await printable());
  const { copyId } = await store.write(recordSending, id, await printable());
  await store.write(setLogo, logo('never sent'));
  await store.write(setLogo, logo('last'));

  expect((await store.read(getCopy, copyId)).logo).toEqual(logo('first'));
  expect(await store.read(getLogo)).toEqual(logo('last'));
  expect(await connection.query('SELECT base64 FROM logos ORDER BY 1')).toEqual([
    ['first'],
    ['last'],
  ]);
});

test('an order is numbered once, in a series with this device’s prefix', async () => {
  const { store, id, header } = await start('material');
  await store.write(updateSettings, { numberPrefix: 'VAN' });
  await store.write(numberOrder, id);
  await store.write(numberOrder, id);
  expect((await header()).number).toMatch(/^PO-VAN-\d{4}-0001$/);
});
