import FolderInput from 'lucide-react-native/icons/folder-input';
import History from 'lucide-react-native/icons/history';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { installation } from '@/data/installation';
import { useNavigator } from '@/data/navigation';
import { SettingsRow } from '@/parts/common/settings-row';
import { useOpenJob } from '@/parts/files/use-open-job';
import { useRestore } from '@/parts/files/use-restore';
import { useSnapshots } from '@/parts/files/use-snapshots';
import { beforeLastRestore } from '@/store/backup/snapshots';
import { Row, SectionHeading } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';

import { BackupRows } from './backup-rows';

/** The part of Settings that is about backups. */
export function BackupSection() {
  const { t, format } = useLocale();
  const navigator = useNavigator();
  const restore = useRestore();
  const beforeRestore = beforeLastRestore(useSnapshots() ?? [], installation.now());
  return (
    <>
      <SectionHeading title={t('backup.title')} />
      <BackupRows />
      {beforeRestore && (
        <Row
          icon={Undo2}
          title={t('backup.undo')}
          detail={format.dateTime(beforeRestore.madeAt)}
          onPress={() => restore.fromSnapshot(beforeRestore)}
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
