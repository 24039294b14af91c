import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { leaveNoteOnExit } from '@/platform/page-exit';
import { scheduleDailyCopies } from '@/store/backup/daily-copy';
import type { OpenDocument } from '@/store/documents/open-document';
import { rescueEdits } from '@/store/documents/rescued-edits';
import { asStoreError } from '@/store/errors';
import { useLocale } from '@/ui/locale';
import { showToast } from '@/ui/overlays/toast';

import { useStore } from '../common/store';
import { installation } from './installation';

/** What looks after the user's work unasked: the daily copy, and edits that a reload would cut off. */
export function Safeguards() {
  const { t } = useLocale();
  const store = useStore();
  const queries = useQueryClient();

  useEffect(
    () =>
      scheduleDailyCopies(installation, store, (error) => {
        const isDamaged = asStoreError(error).code === 'damaged';
        const message = t(isDamaged ? 'errors.store.damaged' : 'backup.copies.failed');
        showToast({ message, isError: true });
      }),
    [store, t],
  );

  useEffect(
    () =>
      leaveNoteOnExit(() => {
        const edited = queries
          .getQueriesData<OpenDocument>({ queryKey: ['open-document'] })
          .flatMap(([, open]) => open?.unsaved() ?? []);
        return edited.length > 0 ? rescueEdits({ at: store.environment.now(), edited }) : null;
      }),
    [queries, store],
  );

  return null;
}
