import AppWindow from 'lucide-react-native/icons/app-window';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { installation } from '@/data/installation';
import { backupFile } from '@/parts/files/use-export-backup';
import { useRestoreInto } from '@/parts/files/use-restore';
import { useShareFile } from '@/parts/files/use-share-file';
import { SnapshotRows } from '@/screens/settings/backup/snapshot-rows';
import { recover } from '@/store/backup/restore';
import { seal } from '@/store/backup/sealed-file';
import { listSnapshots, type Snapshot } from '@/store/backup/snapshots';
import { asStoreError } from '@/store/db/errors';
import { Button } from '@/ui/controls/button';
import { EmptyState } from '@/ui/layout/empty-state';
import { Screen } from '@/ui/layout/screen';
import { useLocale } from '@/ui/theme/locale';

/** The data stays as it was found unless the user restores over it, and is kept aside even then. */
export function FailedLaunchScreen({ error, resetErrorBoundary }: FallbackProps) {
  const { t } = useLocale();
  const share = useShareFile();
  const [snapshots, setSnapshots] = useState<Snapshot[]>([]);
  useEffect(() => void listSnapshots(installation).then(setSnapshots, console.error), []);
  const restore = useRestoreInto({
    contents: async () => null,
    async replace(backup, source) {
      await recover(installation, backup, source);
      resetErrorBoundary();
    },
  });

  async function exportData() {
    const now = installation.now();
    const bytes = await seal(installation, 'backup', await installation.readDatabaseFile(), now);
    await share(backupFile(bytes, now, t));
  }

  const { code } = asStoreError(error);
  const cause =
    code === 'damaged' || code === 'newerVersion' || code === 'upgradeFailed'
      ? t(`errors.store.${code}`)
      : t(code === 'storageFull' ? 'backup.launch.full' : 'backup.launch.other');
  return (
    <Screen
      title={t('common.appName')}
      exit="none"
      footer={
        <Button variant="primary" label={t('common.retry')} onPress={() => resetErrorBoundary()} />
      }
    >
      <EmptyState
        icon={TriangleAlert}
        title={t('backup.launch.title')}
        hint={`${cause} ${t('backup.launch.untouched')}`}
      >
        <Button label={t('backup.launch.export')} onPress={exportData} />
        <Button label={t('backup.restoreOne')} onPress={restore.fromFile} />
      </EmptyState>
      <SnapshotRows snapshots={snapshots} onRestore={restore.fromSnapshot} />
    </Screen>
  );
}

export function OpenElsewhereScreen() {
  const { t } = useLocale();
  return (
    <Screen title={t('common.appName')} exit="none">
      <EmptyState
        icon={AppWindow}
        title={t('backup.elsewhere.title')}
        hint={t('backup.elsewhere.hint')}
      />
    </Screen>
  );
}
