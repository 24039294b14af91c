import type { TFunction } from 'i18next';

import type { Figure } from '@/domain/documents/printable';
import type { Denomination } from '@/domain/numbers/currency';
import {
  type Cents,
  DECIMALS,
  decimalText,
  type Percent,
  type Price,
  type Quantity,
} from '@/domain/numbers/decimal';

/** How to write for whoever reads the document. The app's `Locale` is one. */
export interface Reader {
  language: string;
  region: string | null;
  t: TFunction;
  format: {
    number: (value: number, scale: number, minDecimals?: number) => string;
    money: (amount: Cents, denomination: Denomination) => string;
    amount: (amount: Cents, decimals: number) => string;
    price: (price: Price, decimals: number) => string;
    quantity: (quantity: Quantity) => string;
    percent: (percent: Percent) => string;
    unit: (unit: string, quantity?: Quantity) => string;
    taxName: (name: string) => string;
    date: (date: string) => string;
    dateTime: (moment: number) => string;
  };
}

export function figuresFor({ format }: Reader, denomination: Denomination) {
  const { decimals } = denomination;
  return {
    amount: (amount: Cents): Figure => ({
      value: decimalText(amount, decimals, decimals),
      text: format.amount(amount, decimals),
    }),
    /** With the currency's sign. */
    money: (amount: Cents): Figure => ({
      value: decimalText(amount, decimals, decimals),
      text: format.money(amount, denomination),
    }),
    price: (price: Price): Figure => ({
      value: decimalText(price, DECIMALS.price),
      text: format.price(price, decimals),
    }),
    quantity: (quantity: Quantity): Figure => ({
      value: decimalText(quantity, DECIMALS.quantity),
      text: format.quantity(quantity),
    }),
    percent: (percent: Percent): Figure => ({
      value: decimalText(percent, DECIMALS.percent),
      text: format.percent(percent),
    }),
  };
}

/** The lines of these texts that are not blank. */
export function linesOf(...texts: (string | false | null)[]): string[] {
  return texts.flatMap((text) => (text || '').split(/\r\n?|\n/).filter((line) => line.trim()));
}
