import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';

import { useNavigator } from '@/data/navigation';
import type { GoodsLine } from '@/domain/documents/line';
import { addByHand, leaveOut, undoSwap } from '@/domain/ordering/choices';
import type { Demand } from '@/domain/ordering/demands';
import { materialKey } from '@/domain/ordering/material';
import { findNeed, isOnlySpare, type Need, sharesOf } from '@/domain/ordering/plan';
import { usePrices } from '@/parts/catalogue/use-prices';
import { useAreCostsHidden } from '@/parts/common/hidden-costs';
import { describeSupply } from '@/parts/ordering/describe';
import { Button } from '@/ui/controls/button';
import { SwitchField } from '@/ui/forms/fields/switch-field';
import { Banner } from '@/ui/layout/banner';
import { Stack } from '@/ui/layout/layout';
import { Screen } from '@/ui/layout/screen';
import { List } from '@/ui/lists/list';
import { Row, SectionHeading } from '@/ui/lists/row';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

import { NeedFigures } from './need-row';
import { NoLongerNeeded } from './no-longer-needed';
import { OtherSuppliers } from './other-suppliers';
import { type ReviewProps, withReview } from './with-review';

export interface MaterialParams {
  /** The material's key. */
  material: string;
}

/** One material of an order: where the need comes from, and what can be done about it. */
export const OrderMaterialScreen = withReview<MaterialParams>(Material, { hidesCostsItself: true });

function Material(props: ReviewProps & MaterialParams) {
  const { id, review, material, choose } = props;
  const { t, format } = useLocale();
  const dialogs = useDialogs();
  const navigator = useNavigator();
  const areCostsHidden = useAreCostsHidden();
  const need = findNeed(review.plan, material);
  if (!need) return <NoLongerNeeded />;

  const open = async ({ asked }: Demand, line?: GoodsLine) => {
    if (line) return navigator.navigate('LineRecipe', { id, lineId: line.id });
    const question = { title: t('ordering.removeByHand'), message: asked.description };
    if (!(await dialogs.confirmDelete(question))) return;
    await choose(addByHand(asked, null));
    navigator.goBack();
  };

  return (
    <Screen
      title={t('ordering.material')}
      subtitle={review.estimate.title}
      layout="fill"
      footer={
        !isOnlySpare(need) && (
          <Button
            icon={ArrowLeftRight}
            label={t('ordering.swap')}
            onPress={() => navigator.navigate('OrderSwap', { id, material })}
          />
        )
      }
    >
      <List
        data={sharesOf(need)}
        ListHeaderComponent={<Summary {...props} need={need} />}
        ListFooterComponent={
          isOnlySpare(need) || areCostsHidden ? null : <OtherSuppliers {...props} need={need} />
        }
        renderItem={({ item: { demand, line, quantity } }) => (
          <Row
            title={
              line?.description ??
              t(demand.origin === 'spare' ? 'ordering.onTheOrder' : 'ordering.byHand')
            }
            detail={line && format.quantity(line.quantity, line.unit)}
            figure={format.quantity(quantity, need.material.unit)}
            {...((demand.origin === 'recipe' || demand.origin === 'hand') && {
              onPress: () => open(demand, line),
            })}
          />
        )}
      />
    </Screen>
  );
}

function Summary({ need, review, choose }: ReviewProps & { need: Need }) {
  const locale = useLocale();
  const { t } = locale;
  const { decimals } = usePrices();
  const areCostsHidden = useAreCostsHidden();
  const item = need.item && areCostsHidden ? { ...need.item, unitPrice: null } : need.item;
  const navigator = useNavigator();
  const replaced = need.demands.find(({ asked }) => materialKey(asked) !== need.key)?.asked;
  // Once it has been ordered, forgetting the swap would order the original as well.
  const canUndo = !findNeed(review.openPlan, need.key)?.listed;
  const undo = async () => {
    await choose(undoSwap(need.key));
    navigator.goBack();
  };
  return (
    <>
      <Stack padded>
        <Stack gap="none">
          <Text variant="title">{need.material.description}</Text>
          {item && <Text variant="detail">{describeSupply(item, locale, decimals)}</Text>}
        </Stack>
        <NeedFigures need={need} />
        {replaced && (
          <Banner
            tone="info"
            title={t('ordering.insteadOf', { material: replaced.description })}
            actions={canUndo ? [{ label: t('common.undo'), onPress: undo }] : []}
          />
        )}
        {!isOnlySpare(need) && (
          <SwitchField
            label={t('ordering.leaveOut')}
            hint={t('ordering.leaveOutHint')}
            value={need.isLeftOut}
            onChange={(isLeftOut) => choose(leaveOut(need.key, isLeftOut))}
          />
        )}
      </Stack>
      <SectionHeading
        title={t(need.demands.length > 0 ? 'ordering.neededFor' : 'ordering.notNeeded')}
      />
    </>
  );
}
