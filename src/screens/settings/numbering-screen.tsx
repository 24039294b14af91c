import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useToday } from '@/data/use-today';
import { documentNumber } from '@/domain/documents/numbering';
import { NUMBER_RULES } from '@/domain/numbers/number-rules';
import { fieldRules } from '@/ui/forms/field-rules';
import { FormNumber, FormText } from '@/ui/forms/form-fields';
import { KEYBOARDS } from '@/ui/forms/keyboards';
import { useLocale } from '@/ui/theme/locale';

import { SettingsForm, useSettingsForm } from './settings-form';

const LONGEST_PREFIX = 12;

export function NumberingScreen(): ReactNode {
  const { t } = useLocale();
  const today = useToday();
  const { text, number } = fieldRules(t);
  const { field, submit, control } = useSettingsForm({
    numberPrefix: text.max(LONGEST_PREFIX, t('settings.tooLong', { max: LONGEST_PREFIX })),
    nextEstimateNumber: number,
    nextOrderNumber: number,
  });
  const [prefix, counter] = useWatch({ control, name: ['numberPrefix', 'nextEstimateNumber'] });
  const example = documentNumber(prefix.trim(), today, counter);
  return (
    <SettingsForm title={t('settings.numbering')} onSave={submit}>
      <FormText {...field('numberPrefix')} {...KEYBOARDS.code} />
      <FormNumber
        {...field('nextEstimateNumber')}
        rule={NUMBER_RULES.counter}
        hint={t('settings.hints.nextEstimateNumber', { example })}
      />
      <FormNumber {...field('nextOrderNumber')} rule={NUMBER_RULES.counter} />
    </SettingsForm>
  );
}
