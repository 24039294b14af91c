import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type Control, useFieldArray, useWatch } from 'react-hook-form';
import { array, object } from 'yup';

import { rateOfParts, type TaxPart } from '@/domain/documents/document';
import { CURRENCY_CODES } from '@/domain/numbers/currency';
import { NUMBER_RULES } from '@/domain/numbers/number-rules';
import type { Locale } from '@/i18n/locale';
import type { Translate } from '@/i18n/translator';
import { Button, IconButton } from '@/ui/controls/button';
import { fieldRules } from '@/ui/forms/field-rules';
import { FormNumber, FormText } from '@/ui/forms/form-fields';
import { KEYBOARDS } from '@/ui/forms/keyboards';
import { Inline, Pair, Stack } from '@/ui/layout/layout';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

// The currency and a tax in parts, which Settings and a draft's details both edit.

const MOST_PARTS = 4;
const PART_RATE = { ...NUMBER_RULES.taxRate, min: 1 };

export function currencyRule(t: Translate) {
  return fieldRules(t).text.uppercase().oneOf(CURRENCY_CODES, t('settings.unknownCurrency'));
}

export function taxPartsRule(t: Translate) {
  const { requiredText, number } = fieldRules(t);
  return array(object({ name: requiredText, rate: number })).test((parts = [], context) => {
    const isTooMuch = rateOfParts(parts.filter(isFilledIn)) > PART_RATE.max;
    const path = `${context.path}[${parts.length - 1}].rate`;
    return !isTooMuch || context.createError({ path, message: t('settings.parts.tooMuch') });
  });
}

/** "GST 5% + QST 9.975%". */
export function describeParts(parts: readonly TaxPart[], { format }: Locale): string {
  return parts.map(({ name, rate }) => `${name}\u00a0${format.percent(rate)}`).join(' + ');
}

const isFilledIn = (part: { rate?: unknown }): part is TaxPart => typeof part.rate === 'number';

interface PartsInForm {
  taxParts: { name: string; rate: number | null }[];
}

/** Only a button until the user asks for parts. */
export function TaxPartsFields<Values extends PartsInForm>(props: { control: Control<Values> }) {
  // A form's type cannot be narrowed to the one field that matters here.
  const control = props.control as unknown as Control<PartsInForm>;
  const { t, format } = useLocale();
  const { fields, append, remove } = useFieldArray({ control, name: 'taxParts' });
  const rate = rateOfParts(useWatch({ control, name: 'taxParts' }).filter(isFilledIn));
  const blank = () => ({ name: '', rate: null });

  if (fields.length === 0) {
    const split = () => append([blank(), blank()]);
    return (
      <Inline>
        <Button variant="quiet" label={t('settings.parts.split')} onPress={split} />
      </Inline>
    );
  }
  return (
    <Stack>
      {fields.map(({ id }, index) => {
        const part = { number: index + 1 };
        return (
          <Inline key={id} gap="xs" style={alignTop}>
            <Pair grow>
              <FormText
                grow
                control={control}
                name={`taxParts.${index}.name`}
                label={t('settings.parts.name', part)}
                {...KEYBOARDS.code}
              />
              <FormNumber
                grow
                control={control}
                name={`taxParts.${index}.rate`}
                label={t('settings.parts.rate', part)}
                rule={PART_RATE}
                suffix="%"
              />
            </Pair>
            {fields.length > 2 && (
              <IconButton
                icon={X}
                label={t('settings.parts.remove', part)}
                onPress={() => remove(index)}
              />
            )}
          </Inline>
        );
      })}
      <Text variant="detail">{t('settings.parts.together', { rate: format.percent(rate) })}</Text>
      <Inline wrap>
        {fields.length < MOST_PARTS && (
          <Button
            variant="quiet"
            icon={Plus}
            label={t('settings.parts.add')}
            onPress={() => append(blank())}
          />
        )}
        <Button variant="quiet" label={t('settings.parts.single')} onPress={() => remove()} />
      </Inline>
    </Stack>
  );
}

const alignTop = { alignItems: 'flex-start' } as const;
