import PencilLine from 'lucide-react-native/icons/pencil-line';
import { View } from 'react-native';

import { useNavigator } from '@/data/navigation';
import { useRead } from '@/data/reads';
import { type Document, isReadOnly } from '@/domain/documents/document';
import { fingerprintOf } from '@/domain/documents/fingerprint';
import { getLastCopy } from '@/store/documents/history';
import { Banner } from '@/ui/layout/banner';
import { useLocale } from '@/ui/theme/locale';
import { space } from '@/ui/theme/theme';

/** Says when the reader's last copy is no longer what is on screen. */
export function EditedBanner({ document }: { document: Document }) {
  const { id } = document.header;
  const { t } = useLocale();
  const navigation = useNavigator();
  const last = useRead(getLastCopy, id);
  if (!last || isReadOnly(document.header)) return null;
  if (last.fingerprint === fingerprintOf(document, last.context)) return null;

  return (
    <View style={{ padding: space.sm }}>
      <Banner
        icon={PencilLine}
        title={t(`sharing.history.editedSince.${last.event === 'accepted' ? 'accepted' : 'sent'}`)}
        actions={[
          { label: t('sharing.history.title'), onPress: () => navigation.push('History', { id }) },
        ]}
      />
    </View>
  );
}
