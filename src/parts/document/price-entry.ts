import type { NumberRule } from '@/domain/numbers/number-rules';
import { readTypedNumber } from '@/domain/numbers/typed-number';
import type { Formats } from '@/i18n/formats';
import { withoutSignOf } from '@/import/table/currencies';
import type { Notation } from '@/ui/forms/fields/use-number-entry';

/** For a price's field. It also takes a spreadsheet's cell, which is copied with its currency's sign. */
export function priceEntry(rule: NumberRule, currency: string, format: Formats) {
  const notation: Notation = {
    read: (text) => readTypedNumber(withoutSignOf(currency, text), rule, format.decimalMark),
    write: (value) => format.entry(value, rule),
  };
  return { rule, notation };
}
