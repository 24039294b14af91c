import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';

import { useNavigator } from '@/data/navigation';
import { isForClient } from '@/domain/documents/kinds';
import type { DocumentProps } from '@/parts/document/with-document';
import { useLocale } from '@/ui/theme/locale';

/** What the editor offers of ordering. Each is false where it does not apply. */
export function useOrderingActions({ open, state }: DocumentProps) {
  const { header, lines } = state.document;
  const { t } = useLocale();
  const navigator = useNavigator();
  const opening = (route: 'OrderReview' | 'UpdatePrices') => async () => {
    await open.settle();
    navigator.push(route, { id: header.id });
  };

  const hasLines = lines.length > 0;
  return {
    order: hasLines &&
      isForClient(header) &&
      header.status !== 'rejected' && {
        label: t('ordering.title'),
        icon: ShoppingCart,
        onPress: opening('OrderReview'),
      },
    updatePrices: hasLines &&
      header.status === 'draft' && {
        label: t('prices.update'),
        icon: RefreshCw,
        onPress: opening('UpdatePrices'),
      },
  };
}
