import { object } from 'yup';

import { NUMBER_RULES } from '@/domain/numbers/number-rules';
import type { Ratio } from '@/domain/ordering/choices';
import type { Material } from '@/domain/ordering/material';
import { isMeasure } from '@/domain/ordering/packs';
import { ONE_FOR_ONE } from '@/domain/ordering/same-thing';
import { SaveButton } from '@/ui/controls/save-button';
import { fieldRules } from '@/ui/forms/field-rules';
import { FormNumber } from '@/ui/forms/form-fields';
import { useScreenForm } from '@/ui/forms/use-screen-form';
import { Screen } from '@/ui/layout/screen';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

/** A kilo is a kilo, but one supplier's bag is not another's. */
export function needsRatio(from: Material, to: Material): boolean {
  return to.unit !== from.unit || !isMeasure(to.unit);
}

interface Props {
  title: string;
  from: Material;
  to: Material;
  save: (ratio: Ratio) => Promise<void>;
  onSaved: () => void;
}

/** Asks how much of one material does the work of another. */
export function RatioForm({ title, from, to, save, onSaved }: Props) {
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
    <Screen title={title} exit="close" layout="form" footer={<SaveButton onPress={submit} />}>
      <Text>{t('ordering.ratio.hint')}</Text>
      {field('quantity', to)}
      {field('replaces', from)}
    </Screen>
  );
}
