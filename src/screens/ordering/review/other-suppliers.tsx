import Link from 'lucide-react-native/icons/link';
import Search from 'lucide-react-native/icons/search';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Unlink from 'lucide-react-native/icons/unlink';

import { useNavigator } from '@/data/navigation';
import { useRead, useStore } from '@/data/reads';
import { swapMaterial } from '@/domain/ordering/choices';
import { type ListedItem, materialOf } from '@/domain/ordering/material';
import type { Offer } from '@/domain/ordering/offers';
import type { Need } from '@/domain/ordering/plan';
import { ONE_FOR_ONE } from '@/domain/ordering/same-thing';
import { usePrices } from '@/parts/catalogue/use-prices';
import { describeSupply } from '@/parts/ordering/describe';
import { linkItems, listSuggestions } from '@/store/ordering/same-thing';
import { joinDetails } from '@/ui/lists/details';
import { Row, SectionHeading } from '@/ui/lists/row';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';

import { needsRatio } from './ratio-form';
import type { ReviewProps } from './with-review';

/** Who else sells a material, and who may. Nothing shows while there is no other supplier's list. */
export function OtherSuppliers({ id, review, choose, need }: ReviewProps & { need: Need }) {
  const locale = useLocale();
  const { t, format } = locale;
  const store = useStore();
  const dialogs = useDialogs();
  const navigator = useNavigator();
  const { decimals } = usePrices();
  const { key, material } = need;
  const suggestions = useRead(listSuggestions, material.itemId);
  const offers = review.comparison?.offers[key]?.filter(({ item }) => item.id !== material.itemId);
  if (!need.item || (!suggestions && !offers)) return null;

  const linking = { id, material: key, purpose: 'link' } as const;
  const notTheSame = (item: ListedItem) => ({
    label: t('ordering.same.no'),
    icon: Unlink,
    onPress: () => store.write(linkItems, material, materialOf(item), null),
  });
  async function take({ swaps }: Offer) {
    await choose(swapMaterial(...swaps));
    navigator.popTo('OrderReview', { id });
  }
  const link = (item: ListedItem) =>
    needsRatio(material, materialOf(item))
      ? navigator.navigate('OrderSwap', { ...linking, otherId: item.id })
      : store.write(linkItems, material, materialOf(item), ONE_FOR_ONE);

  return (
    <>
      <SectionHeading title={t('ordering.same.others')} />
      {offers?.map((offer) => (
        <Row
          key={offer.item.id}
          title={offer.item.description}
          detail={joinDetails(
            describeSupply(offer.item, locale, decimals),
            format.quantity(offer.quantity, offer.item.unit),
          )}
          figure={format.amount(BigInt(offer.amount), decimals)}
          onPress={() =>
            dialogs.menu(offer.item.description, [
              { label: t('ordering.same.take'), icon: ShoppingCart, onPress: () => take(offer) },
              notTheSame(offer.item),
            ])
          }
        />
      ))}
      {suggestions?.map((item) => (
        <Row
          key={item.id}
          icon={Link}
          title={t('ordering.same.question', { material: item.description })}
          detail={describeSupply(item, locale, decimals)}
          onPress={() =>
            dialogs.menu(item.description, [
              { label: t('ordering.same.title'), icon: Link, onPress: () => link(item) },
              notTheSame(item),
            ])
          }
        />
      ))}
      <Row
        icon={Search}
        title={t('ordering.same.find')}
        onPress={() => navigator.navigate('OrderSwap', linking)}
      />
    </>
  );
}
