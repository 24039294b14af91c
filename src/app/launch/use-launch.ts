import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { installation } from '@/data/installation';
import { supportedLanguage } from '@/i18n/languages';
import { claimDatabase } from '@/platform/database-file';
import { deviceLocale } from '@/platform/device';
import { handleExitNote } from '@/platform/page-exit';
import { launchStore } from '@/store/db/open-store';
import type { Store } from '@/store/db/store';
import { saveRescuedEdits } from '@/store/documents/rescued-edits';

type Launch = Store | 'opening' | 'openElsewhere';

/** Opens the store for as long as the app is mounted. A failure goes to the error boundary. */
export function useLaunch(): Launch {
  const [launch, setLaunch] = useState<Launch>('opening');
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    const opening = open(() => setLaunch('openElsewhere'));
    opening.then(setLaunch, showBoundary);
    return () => void opening.then((store) => store.close()).catch(() => undefined);
  }, [showBoundary]);
  return launch;
}

async function open(onOpenElsewhere: () => void): Promise<Store> {
  await claimDatabase(onOpenElsewhere);
  const { languages, currency } = deviceLocale();
  const language = supportedLanguage(...languages);
  const store = await launchStore(installation, { language, currency });
  // On a full disk the edits wait for a later launch, and the app opens so that room can be made.
  await handleExitNote((note) => saveRescuedEdits(installation, store, note)).catch(console.error);
  return store;
}
