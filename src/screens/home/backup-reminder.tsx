import HardDriveUpload from 'lucide-react-native/icons/hard-drive-upload';

import { installation } from '@/data/installation';
import { useRead } from '@/data/reads';
import { useExportBackup } from '@/parts/files/use-export-backup';
import { getBackupReminder } from '@/store/backup/state';
import type { Database } from '@/store/db/store';
import { Row } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';

const readReminder = (db: Database) => getBackupReminder(db, installation.now());

/** The device's own copies would be lost with it, so Home offers a backup once much is at stake. */
export function BackupReminder() {
  const { t } = useLocale();
  const reason = useRead(readReminder);
  const exportBackup = useExportBackup();
  if (!reason) return null;
  return (
    <Row
      icon={HardDriveUpload}
      title={t('backup.export')}
      detail={t(`backup.reminder.${reason}`)}
      onPress={exportBackup}
    />
  );
}
