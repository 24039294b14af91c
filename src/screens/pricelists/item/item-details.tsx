import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { type Control, useFieldArray, useWatch } from 'react-hook-form';

import { isSameValue } from '@/domain/catalogue/corrections';
import {
  BLANK_ITEM,
  hasSupplier,
  type ItemFields,
  type PricelistKind,
} from '@/domain/catalogue/pricelist';
import { NUMBER_RULES } from '@/domain/numbers/number-rules';
import { usePrices } from '@/parts/catalogue/use-prices';
import { Button, IconButton } from '@/ui/controls/button';
import { ButtonField } from '@/ui/forms/fields/button-field';
import { FormNumber, FormSwitch, FormText } from '@/ui/forms/form-fields';
import { KEYBOARDS } from '@/ui/forms/keyboards';
import { Pair } from '@/ui/layout/layout';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

const DETAILS = [
  'labour',
  'material',
  'taxRate',
  'fullPrice',
  'discountGroup',
  'isNet',
  'breaks',
  'barcode',
  'makerCode',
  'parentText',
  'longText',
] as const;
/** With three decimals, a quantity in a shared list could be read as thousands. */
const BREAK_QUANTITY = { ...NUMBER_RULES.quantity, decimals: () => 2 };

type Detail = (typeof DETAILS)[number];

/** The same as `ItemFields`, with breaks that the form may add to and leave unfinished. */
export interface ItemEntries extends Omit<ItemFields, 'breaks'> {
  breaks: { from: number | null; price: number | null }[];
}

interface Props {
  control: Control<ItemEntries>;
  kind: PricelistKind;
  /** As the form opened. */
  values: ItemFields;
}

/** The fields that few items need. Until they are asked for, one line names those that are filled in. */
export function ItemDetails({ control, kind, values }: Props) {
  const { t, format } = useLocale();
  const prices = usePrices();
  const [isOpen, setIsOpen] = useState(false);
  const label = (name: Detail) => t(`pricelists.item.${name}`);
  const filled = DETAILS.filter((name) => !isSameValue(values[name], BLANK_ITEM[name]));

  if (!isOpen) {
    return (
      <ButtonField
        label={t('pricelists.item.more')}
        text={filled.map(label).join(', ') || t('pricelists.item.moreHint')}
        onPress={() => setIsOpen(true)}
      />
    );
  }

  const field = (name: Detail) => ({ control, name, label: label(name) });
  const price = { optional: true, grow: true, ...prices.entry };
  const isOffered = (...names: Detail[]) =>
    hasSupplier(kind) || names.some((name) => filled.includes(name));
  return (
    <>
      <Pair>
        <FormNumber {...field('labour')} {...price} />
        <FormNumber {...field('material')} {...price} />
      </Pair>
      <Text variant="caption">{t('pricelists.item.sharesHint')}</Text>
      <FormNumber
        {...field('taxRate')}
        optional
        rule={NUMBER_RULES.taxRate}
        suffix={format.unit('pct')}
        hint={t('pricelists.item.taxRateHint')}
      />
      {isOffered('fullPrice', 'discountGroup', 'isNet') && (
        <>
          <Pair>
            <FormNumber
              {...field('fullPrice')}
              {...price}
              hint={t('pricelists.item.fullPriceHint')}
            />
            <FormText {...field('discountGroup')} grow {...KEYBOARDS.code} />
          </Pair>
          <FormSwitch {...field('isNet')} hint={t('pricelists.item.isNetHint')} />
        </>
      )}
      {isOffered('breaks') && <Breaks control={control} />}
      {isOffered('barcode', 'makerCode') && (
        <Pair>
          <FormText {...field('barcode')} grow inputMode="numeric" />
          <FormText {...field('makerCode')} grow {...KEYBOARDS.code} />
        </Pair>
      )}
      <FormText {...field('parentText')} multiline hint={t('pricelists.item.parentTextHint')} />
      <FormText {...field('longText')} multiline />
    </>
  );
}

function Breaks({ control }: Pick<Props, 'control'>) {
  const { t, format } = useLocale();
  const prices = usePrices();
  const unit = useWatch({ control, name: 'unit' });
  const { fields, append, remove } = useFieldArray({ control, name: 'breaks' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <Pair key={id}>
          <FormNumber
            grow
            control={control}
            name={`breaks.${index}.from`}
            label={t('pricelists.item.breakFrom')}
            suffix={format.unit(unit)}
            rule={BREAK_QUANTITY}
          />
          <FormNumber
            grow
            control={control}
            name={`breaks.${index}.price`}
            label={t('pricelists.item.breakPrice')}
            {...prices.entry}
          />
          <IconButton
            label={t('pricelists.item.removeBreak')}
            icon={X}
            color="muted"
            onPress={() => remove(index)}
          />
        </Pair>
      ))}
      <Button
        icon={Plus}
        label={t('pricelists.item.addBreak')}
        onPress={() => append({ from: null, price: null })}
      />
    </>
  );
}
