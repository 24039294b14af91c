import Handshake from 'lucide-react-native/icons/handshake';
import Percent from 'lucide-react-native/icons/percent';

import { useNavigator } from '@/data/navigation';
import { useSettings, useStore } from '@/data/reads';
import { type Document, isReadOnly } from '@/domain/documents/document';
import { isForClient, takesDiscount } from '@/domain/documents/kinds';
import { updateSettings } from '@/store/directory/settings';
import { useLocale } from '@/ui/theme/locale';

/** The entries of an estimate's menu for negotiating. */
export function useDealActions({ header, lines }: Document) {
  const { t } = useLocale();
  const store = useStore();
  const navigation = useNavigator();
  const { showMargin } = useSettings();
  if (!isForClient(header)) return [];

  return [
    lines.length > 0 &&
      !isReadOnly(header) &&
      takesDiscount(header) && {
        label: t('agree.title'),
        icon: Handshake,
        onPress: () => navigation.push('Agree', { id: header.id }),
      },
    {
      label: t(showMargin ? 'margin.hide' : 'margin.show'),
      icon: Percent,
      onPress: () => store.write(updateSettings, { showMargin: !showMargin, costsHidden: false }),
    },
  ];
}
