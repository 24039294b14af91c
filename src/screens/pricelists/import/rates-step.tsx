import { useState } from 'react';

import { useSettings } from '@/data/reads';
import { decimalText, parseDecimal } from '@/domain/numbers/decimal';
import { NUMBER_RULES, type NumberRule } from '@/domain/numbers/number-rules';
import { Button } from '@/ui/controls/button';
import { NumberField } from '@/ui/forms/fields/number-field';
import type { NumberEntry } from '@/ui/forms/fields/use-number-entry';
import { Screen } from '@/ui/layout/screen';
import { useLocale } from '@/ui/theme/locale';

import type { StepProps } from './draft';

/** Fine enough for a dong in dinars, and large enough for the reverse. */
export const EXCHANGE_RATE: NumberRule = { scale: 8, min: 1, max: 10 ** 15 };

/** The tax that the file's prices include, and what its currencies are worth. */
export function RatesStep({ draft: { preview, choices, choose }, onDone }: StepProps) {
  const { t, format } = useLocale();
  const { currency: own } = useSettings();
  const [tax, setTax] = useState<NumberEntry>(preview.taxIncluded ?? null);
  const [rates, setRates] = useState<{ currency: string; entry: NumberEntry }[]>(() =>
    preview.foreignCurrencies.map((currency) => {
      const digits = choices.rates?.[currency];
      const entry = digits ? Number(parseDecimal(digits, EXCHANGE_RATE.scale)) : null;
      return { currency, entry };
    }),
  );
  const isValid = [tax, ...rates.map(({ entry }) => entry)].every((it) => typeof it !== 'string');

  function finish() {
    const typed = rates.flatMap(({ currency, entry }) =>
      typeof entry === 'number' ? [[currency, decimalText(entry, EXCHANGE_RATE.scale)]] : [],
    );
    choose({
      taxIncluded: typeof tax === 'number' ? tax : undefined,
      rates: Object.fromEntries(typed),
      last: { ...choices.last, tax: undefined },
    });
    onDone();
  }

  return (
    <Screen
      layout="form"
      title={t('import.rates.title')}
      onExit={isValid ? finish : onDone}
      footer={
        <Button variant="primary" label={t('common.done')} disabled={!isValid} onPress={finish} />
      }
    >
      {rates.map(({ currency, entry }, index) => (
        <NumberField
          key={currency}
          optional
          autoFocus={index === 0}
          label={t('import.rates.worth', { currency })}
          suffix={own}
          rule={EXCHANGE_RATE}
          entry={entry}
          onChange={(typed) =>
            setRates((all) => all.map((it, at) => (at === index ? { currency, entry: typed } : it)))
          }
        />
      ))}
      <NumberField
        optional
        autoFocus={rates.length === 0}
        label={t('import.rates.tax')}
        hint={t('import.rates.taxHint')}
        suffix={format.unit('pct')}
        rule={NUMBER_RULES.taxRate}
        entry={tax}
        onChange={setTax}
      />
    </Screen>
  );
}
