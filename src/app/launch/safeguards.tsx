import { useEffect } from 'react';

import { openDocumentsOf } from '@/data/document/open-documents';
import { installation } from '@/data/installation';
import { useStore } from '@/data/reads';
import { unsavedRooms } from '@/data/typed-rooms';
import { useToday } from '@/data/use-today';
import { leaveNoteOnExit } from '@/platform/page-exit';
import { scheduleDailySnapshots } from '@/store/backup/daily-snapshot';
import { forgetUnusedBillFiles } from '@/store/bills/files';
import { asStoreError } from '@/store/db/errors';
import { forgetExpiredDeletions } from '@/store/deleted/deletions';
import { rescueEdits } from '@/store/documents/rescued-edits';
import { showToast } from '@/ui/overlays/toast';
import { useLocale } from '@/ui/theme/locale';

/** What looks after the user's work unasked: the daily snapshot, and edits that a reload would cut off. */
export function Safeguards() {
  const { t } = useLocale();
  const store = useStore();
  const today = useToday();

  useEffect(
    () =>
      scheduleDailySnapshots(installation, store, (error) => {
        const isDamaged = asStoreError(error).code === 'damaged';
        const message = t(isDamaged ? 'errors.store.damaged' : 'backup.copies.failed');
        showToast({ message, isError: true });
      }),
    [store, t],
  );

  useEffect(
    () =>
      leaveNoteOnExit(() => {
        const edited = openDocumentsOf(store).unsaved();
        const rooms = unsavedRooms(store);
        if (edited.length + rooms.length === 0) return null;
        return rescueEdits({ at: store.environment.now(), edited, rooms });
      }),
    [store],
  );

  // On a full disk this waits for another day.
  useEffect(() => void forgetExpiredDeletions(store).catch(() => undefined), [store, today]);
  // Only at a launch, since until then an Undo can bring back the file that a revision replaced.
  useEffect(() => void forgetUnusedBillFiles(store).catch(() => undefined), [store]);

  return null;
}
