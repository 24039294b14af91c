import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { object } from 'yup';

import { useNavigator } from '@/data/navigation';
import { hasSupplier, type ItemFields, type PricelistKind } from '@/domain/catalogue/pricelist';
import { PERCENT_UNIT } from '@/domain/catalogue/units';
import { NUMBER_RULES } from '@/domain/numbers/number-rules';
import { UnitField } from '@/parts/common/unit-field';
import { SaveButton } from '@/ui/controls/save-button';
import { fieldRules } from '@/ui/forms/field-rules';
import { FormNumber, FormText } from '@/ui/forms/form-fields';
import { KEYBOARDS } from '@/ui/forms/keyboards';
import { useScreenForm } from '@/ui/forms/use-screen-form';
import { Pair } from '@/ui/layout/layout';
import { Screen } from '@/ui/layout/screen';
import type { TopBarProps } from '@/ui/layout/top-bar';
import { useLocale } from '@/ui/theme/locale';

import { CategoryField } from './category-field';

interface Options {
  kind: PricelistKind;
  values: ItemFields;
  save: (fields: ItemFields) => Promise<unknown>;
}

export function useItemForm({ kind, values, save }: Options) {
  const rules = fieldRules(useLocale().t);
  const navigator = useNavigator();
  const form = useScreenForm({
    values,
    schema: object({
      code: rules.text,
      description: rules.requiredText,
      category: rules.text,
      unitPrice: kind === 'product' ? rules.optionalNumber : rules.number,
      cost: rules.optionalNumber,
      packSize: rules.optionalNumber,
    }),
    save,
    onSaved: () => navigator.goBack(),
  });
  return { ...form, kind, values };
}

interface Props extends TopBarProps {
  form: ReturnType<typeof useItemForm>;
  /** The list whose categories are offered. */
  pricelistId: string | undefined;
  /** Follows the item's own fields. */
  children?: ReactNode;
}

export function ItemForm({ form, pricelistId, children, ...bar }: Props) {
  const { control, submit, kind, values } = form;
  const { t, format } = useLocale();
  const unit = useController({ control, name: 'unit' }).field;
  const category = useController({ control, name: 'category' }).field;
  const priceLabel = t(
    unit.value === PERCENT_UNIT ? 'pricelists.item.percentage' : 'import.role.price',
  );

  return (
    <Screen {...bar} layout="form" exit="close" footer={<SaveButton onPress={submit} />}>
      <FormText
        multiline
        control={control}
        name="description"
        label={t('import.role.description')}
        autoFocus={values.description === ''}
      />
      <Pair>
        <FormNumber
          grow
          optional
          control={control}
          name="unitPrice"
          label={priceLabel}
          rule={NUMBER_RULES.price}
        />
        <UnitField grow value={unit.value} onChange={unit.onChange} />
      </Pair>
      <Pair>
        <FormNumber
          grow
          optional
          control={control}
          name="cost"
          label={t('import.role.cost')}
          hint={t('pricelists.item.costHint')}
          rule={NUMBER_RULES.price}
        />
        <FormText
          grow
          control={control}
          name="code"
          label={t('import.role.code')}
          {...KEYBOARDS.code}
        />
      </Pair>
      <CategoryField
        scope={{ kind, pricelistId }}
        value={category.value}
        onChange={category.onChange}
      />
      {(hasSupplier(kind) || values.packSize !== null) && (
        <FormNumber
          optional
          control={control}
          name="packSize"
          label={t('import.role.packSize')}
          hint={t('pricelists.item.packHint')}
          suffix={format.unit(unit.value)}
          rule={NUMBER_RULES.quantity}
        />
      )}
      {children}
    </Screen>
  );
}
