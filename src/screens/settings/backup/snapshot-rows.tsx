import History from 'lucide-react-native/icons/history';

import type { Snapshot } from '@/store/backup/snapshots';
import { Row, SectionHeading } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';

interface Props {
  snapshots: readonly Snapshot[];
  onRestore: (snapshot: Snapshot) => unknown;
}

export function SnapshotRows({ snapshots, onRestore }: Props) {
  const { t, format } = useLocale();
  return (
    <>
      {snapshots.length > 0 && <SectionHeading title={t('backup.copies.title')} />}
      {snapshots.map((snapshot) => (
        <Row
          key={snapshot.name}
          icon={History}
          title={t(`backup.copies.${snapshot.reason}`)}
          detail={format.dateTime(snapshot.madeAt)}
          onPress={() => onRestore(snapshot)}
        />
      ))}
    </>
  );
}
