import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { array, object } from 'yup';

import { useNavigator } from '@/data/navigation';
import { type Discount, discounter } from '@/domain/catalogue/discounts';
import {
  costOf,
  hasSupplier,
  type ItemFields,
  type PricelistKind,
} from '@/domain/catalogue/pricelist';
import { PERCENT_UNIT } from '@/domain/catalogue/units';
import { NUMBER_RULES } from '@/domain/numbers/number-rules';
import { usePrices } from '@/parts/catalogue/use-prices';
import { UnitField } from '@/parts/common/unit-field';
import { SaveButton } from '@/ui/controls/save-button';
import { fieldRules } from '@/ui/forms/field-rules';
import { FormNumber, FormText } from '@/ui/forms/form-fields';
import { KEYBOARDS } from '@/ui/forms/keyboards';
import { useScreenForm } from '@/ui/forms/use-screen-form';
import { Pair } from '@/ui/layout/layout';
import { Screen } from '@/ui/layout/screen';
import type { TopBarProps } from '@/ui/layout/top-bar';
import { joinDetails } from '@/ui/lists/details';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

import { CategoryField } from './category-field';
import { ItemDetails, type ItemEntries } from './item-details';

interface Options {
  kind: PricelistKind;
  values: ItemFields;
  save: (fields: ItemFields) => Promise<unknown>;
}

export function useItemForm({ kind, values, save }: Options) {
  const rules = fieldRules(useLocale().t);
  const navigator = useNavigator();
  const form = useScreenForm<ItemEntries, unknown>({
    values: { ...values, breaks: [...values.breaks] },
    schema: object({
      code: rules.text,
      description: rules.requiredText,
      category: rules.text,
      unitPrice: kind === 'product' ? rules.optionalNumber : rules.number,
      cost: rules.optionalNumber,
      packSize: rules.optionalNumber,
      labour: rules.optionalNumber,
      material: rules.optionalNumber,
      taxRate: rules.optionalNumber,
      fullPrice: rules.optionalNumber,
      breaks: array(object({ from: rules.number, price: rules.number })),
      discountGroup: rules.text,
      barcode: rules.text,
      makerCode: rules.text,
      parentText: rules.text,
      longText: rules.text,
    }),
    save: (entries) => save(toFields(entries)),
    onSaved: () => navigator.goBack(),
  });
  return { ...form, kind, values };
}

/** Of two breaks from the same quantity the later counts, and a list price stands only above the price. */
function toFields(entries: ItemEntries): ItemFields {
  const { unitPrice, fullPrice } = entries;
  const prices = new Map(entries.breaks.map(({ from, price }) => [from ?? 0, price ?? 0]));
  return {
    ...entries,
    fullPrice: (fullPrice ?? 0) > (unitPrice ?? 0) ? fullPrice : null,
    breaks: [...prices].map(([from, price]) => ({ from, price })).sort((a, b) => a.from - b.from),
  };
}

interface Props extends TopBarProps {
  form: ReturnType<typeof useItemForm>;
  /** The list whose categories are offered. */
  pricelistId: string | undefined;
  /** The list's, which the price is typed without. */
  discounts?: readonly Discount[];
  /** Follows the item's own fields. */
  children?: ReactNode;
}

export function ItemForm({ form, pricelistId, discounts = [], children, ...bar }: Props) {
  const { control, submit, kind, values } = form;
  const { t, format } = useLocale();
  const unit = useController({ control, name: 'unit' }).field;
  const category = useController({ control, name: 'category' }).field;
  const prices = usePrices();
  const [labour, material] = useWatch({ control, name: ['labour', 'material'] }).map(asNumber);
  const shares = costOf({ cost: null, labour: labour ?? null, material: material ?? null });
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
          {...prices.entry}
        />
        <UnitField grow value={unit.value} onChange={unit.onChange} />
      </Pair>
      <PriceNotes form={form} discounts={discounts} />
      <Pair>
        <FormNumber
          grow
          optional
          control={control}
          name="cost"
          label={t('import.role.cost')}
          hint={
            shares === null
              ? t('pricelists.item.costHint')
              : t('pricelists.item.costOfShares', { cost: prices.write(shares) })
          }
          {...prices.entry}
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
      <ItemDetails control={control} kind={kind} values={values} />
    </Screen>
  );
}

/** A number field holds text while its entry is not valid. */
const asNumber = (entry: unknown) => (typeof entry === 'number' ? entry : null);

/** What the price comes to after "My discount", and the figure that the file gave for it. */
function PriceNotes({
  form: { control, values },
  discounts,
}: Required<Pick<Props, 'form' | 'discounts'>>) {
  const { t } = useLocale();
  const prices = usePrices();
  const [unitPrice, fullPrice, unit, category, discountGroup, isNet] = useWatch({
    control,
    name: ['unitPrice', 'fullPrice', 'unit', 'category', 'discountGroup', 'isNet'],
  });
  const typed = { unitPrice: asNumber(unitPrice), fullPrice: asNumber(fullPrice), breaks: [] };
  const discount = discounter(discounts, prices.decimals);
  const paid = discount({ ...typed, unit, category, discountGroup, isNet })?.unitPrice ?? null;
  const notes = joinDetails(
    paid === null ? '' : t('pricelists.item.youPay', { price: prices.write(paid) }),
    values.listPrice === null
      ? ''
      : t('pricelists.item.inFile', { price: prices.write(values.listPrice) }),
  );
  return notes ? <Text variant="detail">{notes}</Text> : null;
}
