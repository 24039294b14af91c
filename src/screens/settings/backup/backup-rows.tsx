import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import HardDriveUpload from 'lucide-react-native/icons/hard-drive-upload';

import { useRead } from '@/data/reads';
import { useExportBackup } from '@/parts/files/use-export-backup';
import { useRestore } from '@/parts/files/use-restore';
import { getBackupState } from '@/store/backup/state';
import type { Database } from '@/store/db/store';
import { Row } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';

/** These rows are the way out of damaged data, so they show even if nothing can be read. */
const readState = (db: Database) => getBackupState(db).catch(() => null);

export function BackupRows() {
  const { t, format } = useLocale();
  const exportedAt = useRead(readState)?.exportedAt;
  return (
    <>
      <Row
        icon={HardDriveUpload}
        title={t('backup.export')}
        detail={
          exportedAt
            ? t('backup.lastExport', { date: format.recentDay(exportedAt) })
            : t('backup.neverExported')
        }
        onPress={useExportBackup()}
      />
      <Row
        icon={ArchiveRestore}
        title={t('backup.restore')}
        detail={t('backup.restoreHint')}
        onPress={useRestore().fromFile}
      />
    </>
  );
}
