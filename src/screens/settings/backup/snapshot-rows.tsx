import History from 'lucide-react-native/icons/history';

import type { Copy } from '@/store/backup/snapshots';
import { Row, SectionHeading } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';

interface Props {
  copies: readonly Copy[];
  onRestore: (copy: Copy) => unknown;
}

export function CopyRows({ copies, onRestore }: Props) {
  const { t, format } = useLocale();
  return (
    <>
      {copies.length > 0 && <SectionHeading title={t('backup.copies.title')} />}
      {copies.map((copy) => (
        <Row
          key={copy.name}
          icon={History}
          title={t(`backup.copies.${copy.reason}`)}
          detail={format.dateTime(copy.madeAt)}
          onPress={() => onRestore(copy)}
        />
      ))}
    </>
  );
}
