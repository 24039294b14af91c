import HardDriveUpload from 'lucide-react-native/icons/hard-drive-upload';

import { getBackupReminder } from '@/store/backup/state';
import type { Database } from '@/store/store';
import { useLocale } from '@/ui/locale';
import { Row } from '@/ui/row';

import { useRead } from '../common/store';
import { installation } from '../start/installation';
import { useExportBackup } from './use-export-backup';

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
