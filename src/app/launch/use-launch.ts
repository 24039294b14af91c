import { startTransition, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { openDocumentsOf } from '@/data/document/open-documents';
import { installation } from '@/data/installation';
import { keepUnchanged } from '@/data/keep-unchanged';
import type { Settings } from '@/domain/directory/settings';
import { supportedLanguage } from '@/i18n/languages';
import { fetchLanguage } from '@/i18n/strings';
import { claimDatabase } from '@/platform/database-file';
import { deviceLocale } from '@/platform/device';
import { readExitNote, removeExitNote } from '@/platform/page-exit';
import { launchStore } from '@/store/db/open-store';
import type { Store } from '@/store/db/store';
import { type DeviceDefaults, getSettings } from '@/store/directory/settings';
import { saveRescuedEdits } from '@/store/documents/rescued-edits';

/** Both are null until the database is open. */
interface Launch {
  store: Store | null;
  settings: Settings | null;
  isOpenElsewhere?: boolean;
}

const OPENING: Launch = { store: null, settings: null };

/**
 * Opens the store for as long as the app is mounted, and keeps its settings up to date. A failure
 * goes to the error boundary. Null until the strings of the device's language are loaded.
 */
export function useLaunch(): Launch | null {
  const [launch, setLaunch] = useState<Launch | null>(null);
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    async function readSettings(store: Store) {
      // Within the read, so that two quick changes of language arrive in their order.
      const settings = await store.read(async (db) => {
        const stored = await getSettings(db);
        await fetchLanguage(supportedLanguage(stored.language));
        return stored;
      });
      setLaunch((last) => keepUnchanged<Launch | null>(last, { store, settings }));
    }
    function start(store: Store) {
      store.onCommit((_, changes) => {
        if (changes.hasRow('settings', 1)) readSettings(store).catch(showBoundary);
      });
      return readSettings(store);
    }
    const { languages, currency } = deviceLocale();
    const language = supportedLanguage(...languages);
    const opening = open({ language, currency }, () =>
      setLaunch({ ...OPENING, isOpenElsewhere: true }),
    );
    // The app's frame renders while SQLite opens, as a transition so that it never delays the opening.
    const speaking = fetchLanguage(language).then(() =>
      startTransition(() => setLaunch((last) => last ?? OPENING)),
    );
    speaking
      .then(() => opening)
      .then(start)
      .catch(showBoundary);
    return () => void opening.then((store) => store.close()).catch(() => undefined);
  }, [showBoundary]);
  return launch;
}

async function open(defaults: DeviceDefaults, onOpenElsewhere: () => void): Promise<Store> {
  await claimDatabase(onOpenElsewhere);
  const [store, note] = await Promise.all([
    launchStore(installation, defaults),
    // Read meanwhile, since the first use of a browser's local storage is slow.
    Promise.resolve().then(readExitNote).catch(console.error),
  ]);
  if (note) await saveExitNote(store, note).catch(console.error);
  return store;
}

/** On a full disk the app still opens, so that room can be made, and shows the edits as unsaved. */
async function saveExitNote(store: Store, note: string) {
  const unsaved = await saveRescuedEdits(installation, store, note);
  if (unsaved.length === 0) removeExitNote();
  else openDocumentsOf(store).carryOver(unsaved);
}
