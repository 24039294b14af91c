import { installation } from '@/data/installation';
import { useNavigator } from '@/data/navigation';
import { useStore } from '@/data/reads';
import { pickFile } from '@/platform/pick-file';
import { type Backup, openBackup } from '@/store/backup/backup';
import { type Contents, getContents } from '@/store/backup/contents';
import { restore, type Source } from '@/store/backup/restore';
import { checkSize } from '@/store/backup/sealed-file';
import type { Snapshot } from '@/store/backup/snapshots';
import { useDialogs } from '@/ui/overlays/dialogs';
import { showToast } from '@/ui/overlays/toast';
import { useLocale } from '@/ui/theme/locale';

import { RestoreQuestion } from './restore-question';
import { useFileWork } from './use-file-work';

interface Target {
  /** Null when the data that would be replaced cannot be read. */
  contents: () => Promise<Contents | null>;
  replace: (backup: Backup, source: Source) => Promise<void>;
}

/** Restores into the running app. */
export function useRestore() {
  const { t } = useLocale();
  const store = useStore();
  const navigator = useNavigator();

  const actions = useRestoreInto({
    contents: () => store.read(getContents).catch(() => null),
    async replace(backup, source) {
      const before = await restore(installation, store, backup, source);
      // Any screen that is open may be about a record that is gone.
      navigator.reset({ routes: [{ name: 'Home' }] });
      const action = { label: t('common.undo'), onPress: () => undo(before) };
      showToast({ message: t('backup.restored'), action });
    },
  });
  function undo(before: Snapshot): Promise<void> {
    return actions.fromSnapshot(before);
  }
  return actions;
}

/** Checks a backup, shows it beside what it would replace, and asks. */
export function useRestoreInto(target: Target) {
  const { t, format } = useLocale();
  const dialogs = useDialogs();
  const work = useFileWork('backup');

  async function offer(source: Source, read: () => Promise<Uint8Array>) {
    async function decide(backup: Backup) {
      const current = await target.contents();
      const question = {
        title: t('backup.confirm.title'),
        message: t('backup.confirm.message', { date: format.dateTime(backup.madeAt) }),
      };
      const isConfirmed = await dialogs.ask<boolean>(question, (answer) => (
        <RestoreQuestion backup={backup.contents} current={current} onAnswer={answer} />
      ));
      if (isConfirmed) await work(t('backup.restoring'), () => target.replace(backup, source));
    }
    await work(t('backup.checking'), async (pace) =>
      openBackup(installation, await read(), decide, pace),
    );
  }

  return {
    fromSnapshot: ({ name }: Snapshot) =>
      offer('snapshot', () => installation.snapshots.read(name)),
    async fromFile() {
      const file = await pickFile();
      if (!file) return;
      await offer('file', async () => {
        checkSize('backup', file.size);
        return file.read();
      });
    },
  };
}
