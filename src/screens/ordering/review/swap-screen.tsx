import { useState } from 'react';
import { object } from 'yup';

import { useNavigator } from '@/data/navigation';
import type { Item } from '@/domain/catalogue/pricelist';
import { ONE_UNIT } from '@/domain/numbers/decimal';
import { NUMBER_RULES } from '@/domain/numbers/number-rules';
import { type Swap, swapMaterial } from '@/domain/ordering/choices';
import { type Material, materialKey, materialOf } from '@/domain/ordering/material';
import { isMeasure } from '@/domain/ordering/packs';
import { findNeed } from '@/domain/ordering/plan';
import { SaveButton } from '@/ui/controls/save-button';
import { fieldRules } from '@/ui/forms/field-rules';
import { FormNumber } from '@/ui/forms/form-fields';
import { useScreenForm } from '@/ui/forms/use-screen-form';
import { Screen } from '@/ui/layout/screen';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

import { MaterialPicker } from '../material-picker';
import type { MaterialParams } from './material-screen';
import { NoLongerNeeded } from './no-longer-needed';
import { withReview } from './with-review';

type Ratio = Pick<Swap, 'quantity' | 'replaces'>;

const ONE_FOR_ONE: Ratio = { quantity: ONE_UNIT, replaces: ONE_UNIT };

export const OrderSwapScreen = withReview<MaterialParams>(function SwapMaterial(props) {
  const { id, review, material, choose } = props;
  const navigator = useNavigator();
  // Kept from the start, since the swap takes this material off the order.
  const [from] = useState(() => findNeed(review.plan, material)?.material);
  const [to, setTo] = useState<Material>();
  if (!from) return <NoLongerNeeded />;

  const leave = () => navigator.popTo('OrderReview', { id });
  if (to) {
    const save = (ratio: Ratio) => choose(swapMaterial({ from, to, ...ratio }));
    return <RatioForm {...{ from, to, save }} onSaved={leave} />;
  }

  const pick = async (item: Item) => {
    const picked = materialOf(item);
    if (materialKey(picked) === material) return navigator.goBack();
    // A kilo is a kilo, but one supplier's bag is not another's.
    if (picked.unit !== from.unit || !isMeasure(picked.unit)) return setTo(picked);
    await choose(swapMaterial({ from, to: picked, ...ONE_FOR_ONE }));
    leave();
  };
  return <MaterialPicker subtitle={from.description} onPick={pick} />;
});

interface FormProps extends Pick<Swap, 'from' | 'to'> {
  save: (ratio: Ratio) => Promise<void>;
  onSaved: () => void;
}

function RatioForm({ from, to, save, onSaved }: FormProps) {
  const { t, format } = useLocale();
  const { number } = fieldRules(t);
  const { control, submit } = useScreenForm<Record<keyof Ratio, number | null>, void>({
    values: from.unit === to.unit ? ONE_FOR_ONE : { quantity: null, replaces: null },
    schema: object({ quantity: number, replaces: number }),
    save: (ratio) => save(ratio as Ratio),
    onSaved,
  });
  const field = (name: keyof Ratio, { description, unit }: Material) => (
    <FormNumber
      {...{ control, name }}
      label={t(`ordering.ratio.${name}`)}
      hint={description}
      suffix={format.unit(unit)}
      rule={NUMBER_RULES.quantity}
    />
  );
  return (
    <Screen
      title={t('ordering.swap')}
      exit="close"
      layout="form"
      footer={<SaveButton onPress={submit} />}
    >
      <Text>{t('ordering.ratio.hint')}</Text>
      {field('quantity', to)}
      {field('replaces', from)}
    </Screen>
  );
}
