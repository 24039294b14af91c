import { useState } from 'react';

import { useNavigator } from '@/data/navigation';
import { useRead, useStore } from '@/data/reads';
import { type Ratio, swapMaterial } from '@/domain/ordering/choices';
import { type Material, materialKey, materialOf } from '@/domain/ordering/material';
import { findNeed } from '@/domain/ordering/plan';
import { ONE_FOR_ONE } from '@/domain/ordering/same-thing';
import { linkItems } from '@/store/ordering/same-thing';
import { getCatalogue } from '@/store/ordering/sources';
import { LoadingScreen } from '@/ui/layout/loading-screen';
import { useLocale } from '@/ui/theme/locale';

import { MaterialPicker } from '../material-picker';
import type { MaterialParams } from './material-screen';
import { NoLongerNeeded } from './no-longer-needed';
import { needsRatio, RatioForm } from './ratio-form';
import { withReview } from './with-review';

interface Params extends MaterialParams {
  /** Says that the other is the same thing, and swaps nothing. */
  purpose?: 'link';
  /** The other item, where it is already chosen and only the ratio is asked for. */
  otherId?: string;
}

/** Chooses another item for a material, and asks how the two compare. */
export const OrderSwapScreen = withReview<Params>(function SwapMaterial(props) {
  const { id, review, material, choose, purpose, otherId } = props;
  const { t } = useLocale();
  const store = useStore();
  const navigator = useNavigator();
  // Kept from the start, since the swap takes this material off the order.
  const [from] = useState(() => findNeed(review.plan, material)?.material);
  const [picked, setPicked] = useState<Material>();
  const given = useRead(getCatalogue, otherId ? [otherId] : []);
  if (!from) return <NoLongerNeeded />;
  if (!given) return <LoadingScreen />;

  const isLink = purpose === 'link';
  const leave = () => (isLink ? navigator.goBack() : navigator.popTo('OrderReview', { id }));
  const save = (to: Material, ratio: Ratio) =>
    isLink ? store.write(linkItems, from, to, ratio) : choose(swapMaterial({ from, to, ...ratio }));

  const [to = picked] = [...given.values()].map(materialOf);
  if (to) {
    const title = t(isLink ? 'ordering.same.title' : 'ordering.swap');
    return <RatioForm {...{ title, from, to }} save={(ratio) => save(to, ratio)} onSaved={leave} />;
  }

  const pick = async (other: Material) => {
    if (materialKey(other) === material) return navigator.goBack();
    if (needsRatio(from, other)) return setPicked(other);
    await save(other, ONE_FOR_ONE);
    leave();
  };
  return <MaterialPicker subtitle={from.description} onPick={(item) => pick(materialOf(item))} />;
});
