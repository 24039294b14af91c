import { useState } from 'react';
import { object } from 'yup';

import { useNavigator } from '@/data/navigation';
import { NUMBER_RULES } from '@/domain/numbers/number-rules';
import { addByHand } from '@/domain/ordering/choices';
import { type Material, materialKey, materialOf } from '@/domain/ordering/material';
import { SaveButton } from '@/ui/controls/save-button';
import { fieldRules } from '@/ui/forms/field-rules';
import { FormNumber } from '@/ui/forms/form-fields';
import { useScreenForm } from '@/ui/forms/use-screen-form';
import { Screen } from '@/ui/layout/screen';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

import { MaterialPicker } from '../material-picker';
import { type ReviewProps, withReview } from './with-review';

export const OrderAddScreen = withReview(function Add(props: ReviewProps) {
  const [material, setMaterial] = useState<Material>();
  if (material) return <QuantityForm {...props} material={material} />;
  return (
    <MaterialPicker
      subtitle={props.review.estimate.title}
      onPick={(item) => setMaterial(materialOf(item))}
    />
  );
});

function QuantityForm({ review, choose, material }: ReviewProps & { material: Material }) {
  const { t, format } = useLocale();
  const navigator = useNavigator();
  const before = review.choices.added.find((added) => materialKey(added) === materialKey(material));
  const { control, submit } = useScreenForm({
    values: { quantity: before?.quantity ?? null },
    schema: object({ quantity: fieldRules(t).number }),
    save: ({ quantity }) => choose(addByHand(material, quantity)),
    onSaved: () => navigator.goBack(),
  });
  return (
    <Screen
      title={t('ordering.add')}
      exit="close"
      layout="form"
      footer={<SaveButton onPress={submit} />}
    >
      <Text variant="strong">{material.description}</Text>
      <FormNumber
        autoFocus
        offersSums
        control={control}
        name="quantity"
        label={t('line.quantity')}
        hint={t('ordering.extraQuantityHint')}
        suffix={format.unit(material.unit)}
        rule={NUMBER_RULES.quantity}
      />
    </Screen>
  );
}
