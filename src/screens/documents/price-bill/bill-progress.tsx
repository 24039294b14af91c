import ListChecks from 'lucide-react-native/icons/list-checks';

import { useNavigator } from '@/data/navigation';
import { type Document, isReadOnly } from '@/domain/documents/document';
import { progressOf } from '@/domain/known-prices/positions';
import { Banner } from '@/ui/layout/banner';
import { useLocale } from '@/ui/theme/locale';

/** "84 of 120 priced", with the way to the rest. */
export function BillProgress({ document: { header, lines } }: { document: Document }) {
  const { t } = useLocale();
  const navigation = useNavigator();
  if (isReadOnly(header)) return null;
  const { priced, count } = progressOf(lines);
  const priceRest = {
    label: t('known.priceRest'),
    onPress: () => navigation.push('PriceBill', { id: header.id }),
  };
  return (
    <Banner
      icon={ListChecks}
      tone={priced < count ? 'warning' : 'success'}
      title={t('known.progress', { priced, count })}
      actions={priced < count ? [priceRest] : []}
    />
  );
}
