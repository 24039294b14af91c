import Target from 'lucide-react-native/icons/target';

import { useNavigator } from '@/data/navigation';
import { type Document, isReadOnly } from '@/domain/documents/document';
import { useAreCostsHidden } from '@/parts/common/hidden-costs';
import { useLocale } from '@/ui/theme/locale';

/** The menu entry, for a section or else for what is selected or all. A client must not come across it. */
export function usePriceToMarginAction({ header, lines }: Document) {
  const { t } = useLocale();
  const navigation = useNavigator();
  const areCostsHidden = useAreCostsHidden();
  return (sectionId?: string) =>
    !areCostsHidden &&
    !isReadOnly(header) &&
    lines.some((line) => line.kind === 'work') && {
      label: t('margin.target.title'),
      icon: Target,
      onPress: () =>
        navigation.push('PriceToMargin', { id: header.id, ...(sectionId && { sectionId }) }),
    };
}
