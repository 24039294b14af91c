import type { Unit } from '@/domain/catalogue/units';
import { decimalsOf, type Denomination } from '@/domain/numbers/currency';
import {
  type Cents,
  DECIMALS,
  decimalText,
  type Percent,
  type Price,
  type Quantity,
} from '@/domain/numbers/decimal';
import type { NumberRule } from '@/domain/numbers/number-rules';
import type { DecimalMark } from '@/domain/numbers/typed-number';

import { createDateFormats } from './date-format';
import { createNumberFormat, type NumberFormat } from './number-format';
import type { Translate } from './translator';
import { createUnitNames } from './unit-names';

export type Formats = ReturnType<typeof createFormats>;

export function createFormats(locale: string, t: Translate, isUS: boolean) {
  const number = createNumberFormat(locale);
  const decimalMark: DecimalMark = number(15, 1).includes(',') ? ',' : '.';
  const isSpaced = /\s/.test(new Intl.NumberFormat(locale, { style: 'percent' }).format(1));
  const percentSign = isSpaced ? '\u00a0%' : '%';
  const currencyFormats: Record<string, NumberFormat> = {};
  const inCurrency = (currency: string) =>
    (currencyFormats[currency] ??= createNumberFormat(locale, { style: 'currency', currency }));
  const unit = createUnitNames(locale, t);

  return {
    ...createDateFormats(locale, t),
    decimalMark,
    number,
    unit,
    count: (value: number) => number(value, 0),
    /** With the currency's sign. */
    money: (amount: Cents, { currency, decimals }: Denomination) =>
      inCurrency(currency)(amount, decimals, decimals),
    amount: (amount: Cents, decimals: number) => number(amount, decimals, decimals),
    /** With at least its currency's decimals. */
    price: (price: Price, decimals: number) => number(price, DECIMALS.price, decimals),
    priceWithSign: (price: Price, currency: string) =>
      inCurrency(currency)(price, DECIMALS.price, decimalsOf(currency)),
    quantity: (quantity: Quantity, of?: Unit) =>
      number(quantity, DECIMALS.quantity) + (of ? `\u00a0${unit(of, quantity)}` : ''),
    percent: (percent: Percent) => number(percent, DECIMALS.percent) + percentSign,
    /** For a field: no thousands marks, so that it can be edited and reads back the same. */
    entry: (value: number, { scale, minDecimals }: NumberRule) =>
      decimalText(value, scale, minDecimals).replace('.', decimalMark),
    /** The name that the user gave their tax, or the usual one. */
    taxName: (name: string) => name || t(isUS ? 'totals.salesTax' : 'totals.vat'),
  };
}
