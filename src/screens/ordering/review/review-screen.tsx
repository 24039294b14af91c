import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { useNavigator } from '@/data/navigation';
import { useSettings, useStore } from '@/data/reads';
import { denominationOf } from '@/domain/numbers/currency';
import { ordersToMake } from '@/domain/ordering/lists';
import { isTooLarge, planTotal } from '@/domain/ordering/plan';
import { ShowCostsButton, useAreCostsHidden } from '@/parts/common/hidden-costs';
import { makeOrderLists, takeOverOrders } from '@/store/ordering/order';
import { Button } from '@/ui/controls/button';
import { Segments } from '@/ui/controls/choices';
import { FigureLine } from '@/ui/layout/figure-line';
import { Pair, Stack } from '@/ui/layout/layout';
import { Screen } from '@/ui/layout/screen';
import { joinDetails } from '@/ui/lists/details';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';
import { useTextSize } from '@/ui/theme/text-size';
import { space } from '@/ui/theme/theme';

import { LinesWithoutRecipe } from './lines-without-recipe';
import { MaterialsList } from './materials-list';
import { type ReviewProps, withReview } from './with-review';

export const OrderReviewScreen = withReview(Review, { hidesCostsItself: true });

function Review(props: ReviewProps) {
  const { id, review } = props;
  const { estimate, extraCount, plan, newOrderCount, isBehind, otherVersion } = review;
  const { t, format } = useLocale();
  const store = useStore();
  const dialogs = useDialogs();
  const { currency } = useSettings();
  const navigator = useNavigator();
  const areCostsHidden = useAreCostsHidden();
  const [wantsLines, setWantsLines] = useState(plan.suppliers.length === 0);
  // A new list is drawn from its top, which is where the orders that were just made are.
  const [runs, setRuns] = useState(0);

  const orders = ordersToMake(plan);
  const missing = plan.withoutRecipe.length;
  const showsLines = wantsLines && missing > 0;
  const canMake = orders.length > 0 || isBehind;
  // In large text, two buttons and a total would leave no room for the list.
  const addsFromBar = useTextSize().isCramped && canMake;

  async function makeLists() {
    if (otherVersion) {
      const isSameJob = await askIfSameJob(joinDetails(otherVersion.number, otherVersion.title));
      if (isSameJob === undefined) return;
      if (isSameJob) return store.write(takeOverOrders, id, otherVersion.id);
    }
    await store.write(makeOrderLists, id);
    setWantsLines(false);
    setRuns(runs + 1);
  }
  function askIfSameJob(other: string) {
    return dialogs.choose({
      title: t('ordering.otherVersion.title', { estimate: other }),
      options: [
        { value: true, label: t('ordering.otherVersion.same') },
        { value: false, label: t('ordering.otherVersion.another') },
      ],
    });
  }
  function addMaterial() {
    setWantsLines(false);
    navigator.navigate('OrderAdd', { id });
  }
  const add = { icon: Plus, label: t('ordering.add'), onPress: addMaterial };

  return (
    <Screen
      title={t('ordering.title')}
      subtitle={joinDetails(estimate.title, extraCount > 0 && t('ordering.withExtras'))}
      layout="fill"
      actions={[addsFromBar && add]}
      footer={
        <>
          {areCostsHidden && <ShowCostsButton />}
          {!areCostsHidden && orders.length > 0 && (
            <FigureLine
              variant="display"
              label={t('ordering.toOrder')}
              figure={format.money(planTotal(plan), denominationOf(currency))}
            />
          )}
          <Pair>
            {!addsFromBar && <Button grow {...add} />}
            {canMake && (
              <Button
                grow
                variant="primary"
                label={
                  newOrderCount > 0
                    ? t('ordering.make', { count: newOrderCount })
                    : t('ordering.update')
                }
                disabled={orders.some(({ needs }) => needs.some(isTooLarge))}
                onPress={makeLists}
              />
            )}
          </Pair>
        </>
      }
    >
      {missing > 0 && (
        <Stack style={tabs}>
          <Segments
            label={t('ordering.title')}
            value={showsLines}
            onChange={setWantsLines}
            options={[
              { value: false, label: t('common.pricelistKinds.material') },
              { value: true, label: t('ordering.noRecipe', { count: missing }) },
            ]}
          />
        </Stack>
      )}
      {showsLines ? (
        <LinesWithoutRecipe id={id} lines={plan.withoutRecipe} />
      ) : (
        <MaterialsList key={runs} {...props} />
      )}
    </Screen>
  );
}

const tabs = { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs };
