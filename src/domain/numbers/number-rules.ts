import { DECIMALS, HUNDRED_PERCENT, priceDecimals } from './decimal';

/** What a number field accepts. Limits are scaled like the value. */
export interface NumberRule {
  /** Decimals of the stored integer. */
  scale: number;
  min: number;
  max: number;
  /** Decimals that may be typed, when fewer than the scale. */
  decimals?: (value: number) => number;
  /** Decimals that are shown even when they are zeros. */
  minDecimals?: number;
  /** Whether a sum such as `3,2*2,4+1` may be typed. */
  sums?: boolean;
  /** What is typed is raised to a multiple of this, as an order is to whole packs. */
  step?: number;
}

const percent = { scale: DECIMALS.percent, min: 0, max: HUNDRED_PERCENT };

/** A unit price in a currency with that many decimals. */
export function priceRule(currencyDecimals: number): NumberRule {
  return {
    scale: DECIMALS.price,
    min: 0,
    max: 99_999_999_900,
    decimals: (value) => priceDecimals(value, currencyDecimals),
    minDecimals: currencyDecimals,
  };
}

export function amountRule(currencyDecimals: number): NumberRule {
  return {
    scale: currencyDecimals,
    min: 0,
    max: 999_999_999_999_999,
    minDecimals: currencyDecimals,
  };
}

export const NUMBER_RULES = {
  quantity: { scale: DECIMALS.quantity, min: 1, max: 999_999_999, sums: true },
  percentQuantity: { ...percent, min: 1, sums: true },
  billQuantity: {
    scale: DECIMALS.quantity,
    min: -999_999_999_999,
    max: 999_999_999_999,
    sums: true,
  },
  billPercent: { ...percent, min: -HUNDRED_PERCENT, max: 10 * HUNDRED_PERCENT, sums: true },
  price: priceRule(DECIMALS.cents),
  taxRate: percent,
  /** Discounts, deposits and the like. */
  share: { ...percent, decimals: () => 2 },
  markup: { ...percent, max: 10 * HUNDRED_PERCENT, decimals: () => 2 },
  counter: { scale: 0, min: 1, max: 999_999 },
} satisfies Record<string, NumberRule>;

export type NumberProblem =
  | { kind: 'notANumber' }
  | { kind: 'tooSmall' }
  | { kind: 'tooLarge' }
  | { kind: 'tooManyDecimals'; allowed: number }
  | { kind: 'ambiguous'; readings: number[] };

export function allowedDecimals(value: number, rule: NumberRule): number {
  return rule.decimals?.(value) ?? rule.scale;
}

/** Why a scaled value breaks its rule, or null when it keeps it. */
export function ruleProblem(value: number, rule: NumberRule): NumberProblem | null {
  if (value < rule.min) return { kind: 'tooSmall' };
  if (value > rule.max) return { kind: 'tooLarge' };
  const allowed = allowedDecimals(value, rule);
  return value % 10 ** (rule.scale - allowed) === 0 ? null : { kind: 'tooManyDecimals', allowed };
}
