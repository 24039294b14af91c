import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { mixed, type Schema } from 'yup';

import type { Settings } from '@/domain/directory/settings';
import { rateOfParts } from '@/domain/documents/document';
import { NUMBER_RULES } from '@/domain/numbers/number-rules';
import type { Translate } from '@/i18n/translator';
import { TaxPartsFields, taxPartsRule } from '@/parts/common/money-fields';
import { fieldRules } from '@/ui/forms/field-rules';
import { FormNumber, FormSwitch, FormText } from '@/ui/forms/form-fields';
import { useLocale } from '@/ui/theme/locale';

import { SettingsForm, useSettingsForm } from './settings-form';

const RATE = { rule: NUMBER_RULES.taxRate, suffix: '%', optional: true };

export function TaxScreen(): ReactNode {
  const { t, format } = useLocale();
  const { text, optionalNumber } = fieldRules(t);
  const { field, submit, control } = useSettingsForm(
    {
      ...rateRules(t, optionalNumber),
      taxName: text,
      noTaxNote: text,
      purchaseTaxRate: whileChargingTax(false, optionalNumber),
    },
    { implied: partsAndTheirRate },
  );
  const [chargesTax, parts] = useWatch({ control, name: ['chargesTax', 'taxParts'] });
  const isInParts = parts.length > 0;
  return (
    <SettingsForm title={t('settings.tax')} onSave={submit}>
      <FormSwitch {...field('chargesTax')} />
      {chargesTax && (
        <>
          {!isInParts && <FormNumber {...field('vatRate')} {...RATE} />}
          <TaxPartsFields control={control} />
          <FormText
            {...field('taxName')}
            placeholder={format.taxName('')}
            hint={isInParts ? t('settings.parts.nameHint') : undefined}
            autoCorrect={false}
          />
        </>
      )}
      {!chargesTax && (
        <>
          <FormText {...field('noTaxNote')} hint={t('settings.hints.noTaxNote')} multiline />
          <FormNumber
            {...field('purchaseTaxRate')}
            {...RATE}
            hint={t('settings.hints.purchaseTaxRate')}
          />
        </>
      )}
    </SettingsForm>
  );
}

/** The rules of the one rate and of the parts, of which only what is in view may block the form. */
export function rateRules(t: Translate, singleRate: Schema) {
  const isSingle = (chargesTax: boolean, parts: unknown[]) => chargesTax && parts.length === 0;
  return {
    taxParts: whileChargingTax(true, taxPartsRule(t)),
    vatRate: mixed()
      .nullable()
      .when(['chargesTax', 'taxParts'], { is: isSingle, then: () => singleRate }),
  };
}

export function partsAndTheirRate({ chargesTax, taxParts }: Settings): Partial<Settings> {
  if (!chargesTax) return {};
  return taxParts.length > 0 ? { taxParts, vatRate: rateOfParts(taxParts) } : { taxParts };
}

function whileChargingTax(is: boolean, rule: Schema) {
  return mixed()
    .nullable()
    .when('chargesTax', { is, then: () => rule });
}
