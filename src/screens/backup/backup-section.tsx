import FolderInput from 'lucide-react-native/icons/folder-input';
import History from 'lucide-react-native/icons/history';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { isBeforeRestore } from '@/store/backup/copies';
import { useLocale } from '@/ui/locale';
import { Row, SectionHeading } from '@/ui/row';

import { useNavigator } from '../common/navigation';
import { SettingsRow } from '../settings/settings-row';
import { BackupRows } from './backup-rows';
import { useCopies } from './use-copies';
import { useOpenJob } from './use-open-job';
import { useRestore } from './use-restore';

/** The part of Settings that is about backups. */
export function BackupSection() {
  const { t, format } = useLocale();
  const navigator = useNavigator();
  const restore = useRestore();
  const beforeRestore = useCopies()?.find(isBeforeRestore);
  return (
    <>
      <SectionHeading title={t('backup.title')} />
      <BackupRows />
      {beforeRestore && (
        <Row
          icon={Undo2}
          title={t('backup.undo')}
          detail={format.dateTime(beforeRestore.madeAt)}
          onPress={() => restore.fromCopy(beforeRestore)}
        />
      )}
      <SettingsRow
        icon={History}
        title={t('backup.copies.title')}
        onPress={() => navigator.navigate('Backup')}
      />
      <Row
        icon={FolderInput}
        title={t('backup.job.open')}
        detail={t('backup.job.openHint')}
        onPress={useOpenJob()}
      />
    </>
  );
}
