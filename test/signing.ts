import { buildPrintable } from '@/export/printable/build';
import { createLocale } from '@/i18n/locale';
import { getDocumentContext } from '@/store/documents/context';
import { getDocument } from '@/store/documents/read';
import { recordStatus } from '@/store/documents/status';

/** Has a stored estimate signed, and gives what the client saw. */
export async function sign(store, id, name = 'Ann Lee') {
  const { header, lines } = await store.read(getDocument, id);
  const signedAt = store.environment.now();
  const signature = { name, signedAt, path: 'M0 0L9 9', width: 300, height: 150 };
  const printable = buildPrintable(
    { header: { ...header, signature }, lines },
    await store.read(getDocumentContext, id),
    createLocale('en'),
  );
  await store.write(recordStatus, id, 'accepted', printable);
  return printable;
}
