import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useRead, useSettings, useStore } from '@/data/reads';
import { useToday } from '@/data/use-today';
import { COUNTER_OF, type Numbering, type Series } from '@/domain/documents/numbering';
import { NUMBER_RULES } from '@/domain/numbers/number-rules';
import { getCounters, peekNumber } from '@/store/documents/numbers';
import { fieldRules } from '@/ui/forms/field-rules';
import { SwitchField } from '@/ui/forms/fields/switch-field';
import { FormNumber, FormText } from '@/ui/forms/form-fields';
import { KEYBOARDS } from '@/ui/forms/keyboards';
import { LoadingScreen } from '@/ui/layout/loading-screen';
import { useLocale } from '@/ui/theme/locale';

import { SettingsForm, useSettingsForm } from './settings-form';

const LONGEST_PREFIX = 12;

export function NumberingScreen(): ReactNode {
  const counters = useRead(getCounters, useSettings(), useToday());
  return counters ? <NumberingForm counters={counters} /> : <LoadingScreen />;
}

function NumberingForm({ counters }: { counters: Partial<Numbering> }) {
  const { t } = useLocale();
  const store = useStore();
  const stored = useSettings();
  const today = useToday();
  const { text, number } = fieldRules(t);
  const { field, submit, control, setValue, getFieldState } = useSettingsForm(
    {
      numberPrefix: text.max(LONGEST_PREFIX, t('settings.tooLong', { max: LONGEST_PREFIX })),
      nextEstimateNumber: number,
      nextOrderNumber: number,
    },
    { shown: counters, implied: numberingOf },
  );
  const typed = useWatch({ control, compute: numberingOf });
  const hints = {
    estimates: useNextNumberHint('estimates', typed),
    orders: useNextNumberHint('orders', typed),
  };

  /** Early in a year this changes the next numbers, so those that were not typed show it at once. */
  async function setRestartsYearly(restartsYearly: boolean) {
    setValue('restartsYearly', restartsYearly, { shouldDirty: true });
    const next = await store.read(getCounters, { ...stored, restartsYearly }, today);
    for (const name of Object.values(COUNTER_OF)) {
      if (!getFieldState(name).isDirty) setValue(name, next[name]);
    }
  }

  return (
    <SettingsForm title={t('settings.numbering')} onSave={submit}>
      <FormText {...field('numberPrefix')} {...KEYBOARDS.code} />
      <FormNumber
        {...field('nextEstimateNumber')}
        rule={NUMBER_RULES.counter}
        hint={hints.estimates}
      />
      <FormNumber {...field('nextOrderNumber')} rule={NUMBER_RULES.counter} hint={hints.orders} />
      <SwitchField
        label={t('settings.fields.restartsYearly')}
        value={typed.restartsYearly}
        onChange={setRestartsYearly}
      />
    </SettingsForm>
  );
}

/** All of it is saved as it is shown, since the counters shown may be ahead of those that are stored. */
function numberingOf(values: Numbering): Numbering {
  const { numberPrefix, nextEstimateNumber, nextOrderNumber, restartsYearly, counterYear } = values;
  return {
    ...{ nextEstimateNumber, nextOrderNumber, restartsYearly, counterYear },
    numberPrefix: numberPrefix.trim(),
  };
}

function useNextNumberHint(series: Series, numbering: Numbering) {
  const { t } = useLocale();
  const typed = numbering[COUNTER_OF[series]];
  const next = useRead(peekNumber, series, numbering, useToday());
  if (!next || typeof typed !== 'number') return undefined;
  const skips = next.count > typed;
  return t(`settings.hints.${skips ? 'skipsTo' : 'gives'}`, { example: next.number });
}
