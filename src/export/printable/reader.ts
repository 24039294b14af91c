import type { TFunction } from 'i18next';

import type { Figure } from '@/domain/documents/printable';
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
    money: (amount: Cents, currency?: string) => string;
    price: (price: Price) => string;
    quantity: (quantity: Quantity) => string;
    percent: (percent: Percent) => string;
    unit: (unit: string) => string;
    taxName: (name: string) => string;
    date: (date: string) => string;
    dateTime: (moment: number) => string;
  };
}

export function figuresFor({ format }: Reader) {
  return {
    money: (amount: Cents, currency?: string): Figure => ({
      value: decimalText(amount, DECIMALS.cents, DECIMALS.cents),
      text: format.money(amount, currency),
    }),
    price: (price: Price): Figure => ({
      value: decimalText(price, DECIMALS.price),
      text: format.price(price),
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
