import PencilLine from 'lucide-react-native/icons/pencil-line';

import type { Document } from '@/domain/document';
import { editionOf } from '@/domain/edition';
import { listCopies } from '@/store/documents/copies';
import { Banner } from '@/ui/banner';
import { useLocale } from '@/ui/locale';

import { useNavigator } from '../../common/navigation';
import { useRead } from '../../common/store';

/** Says when the reader's last copy is no longer what is on screen. */
export function EditedBanner({ document }: { document: Document }) {
  const { id } = document.header;
  const { t } = useLocale();
  const navigation = useNavigator();
  const last = useRead(listCopies, id)?.[0];
  if (!last || last.edition === editionOf(document)) return null;

  return (
    <Banner
      icon={PencilLine}
      title={t(`sharing.history.editedSince.${last.event}`)}
      actions={[
        { label: t('sharing.history.title'), onPress: () => navigation.push('History', { id }) },
      ]}
    />
  );
}
