import {
  FEET,
  type LengthSystem,
  lengthText,
  METRES,
  type WriteNumber,
} from '@/domain/measuring/length';
import { readLength } from '@/domain/measuring/typed-length';
import { decimalText } from '@/domain/numbers/decimal';
import type { Locale } from '@/i18n/locale';
import type { NumberFieldProps } from '@/ui/forms/fields/number-field';

/** Without thousands marks, so that it reads back the same. */
function writeForField({ format }: Locale): WriteNumber {
  return (...number) => decimalText(...number).replace('.', format.decimalMark);
}

/** The props that make a number field take metres, or feet and inches. */
export function lengthInput(system: LengthSystem, locale: Locale) {
  return {
    rule: system === 'metric' ? METRES : FEET,
    notation: {
      read: (text) => readLength(text, system, locale.format.decimalMark),
      write: (length) => lengthText(length, system, writeForField(locale)),
    },
    // The decimal keypad has no space and no /.
    needsSigns: system === 'imperial',
  } satisfies Partial<NumberFieldProps>;
}
