import type { ReactNode } from 'react';

import { useRead, useStore } from '@/data/reads';
import type { Choice } from '@/domain/ordering/choices';
import { type CostHiding, HiddenCostsScreen, useAreCostsHidden } from '@/parts/common/hidden-costs';
import { chooseForOrder } from '@/store/ordering/order';
import { getOrderReview, type OrderReview } from '@/store/ordering/review';
import { LoadingScreen } from '@/ui/layout/loading-screen';
import { useLocale } from '@/ui/theme/locale';

export interface ReviewProps {
  /** The estimate, or extra work, that the review was opened from. */
  id: string;
  review: OrderReview;
  choose: (choice: Choice) => Promise<void>;
}

/** Makes a screen of a component that works on an estimate's order. */
export function withReview<Params extends object = object>(
  Component: (props: ReviewProps & Params) => ReactNode,
  { hidesCostsItself }: CostHiding = {},
): (params: { id: string } & Params) => ReactNode {
  return function ReviewScreen(params) {
    const { t } = useLocale();
    const store = useStore();
    const review = useRead(getOrderReview, params.id);
    if (useAreCostsHidden() && !hidesCostsItself)
      return <HiddenCostsScreen title={t('ordering.title')} />;
    if (!review) return <LoadingScreen />;
    const choose = (choice: Choice) => store.write(chooseForOrder, params.id, choice);
    return <Component {...params} review={review} choose={choose} />;
  };
}
