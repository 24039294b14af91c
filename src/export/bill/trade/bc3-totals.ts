import type { Bid } from '@/domain/bills/bill';
import { BillRefusal } from '@/domain/bills/refusal';
import { type Bc3Form, percentagePrefix } from '@/domain/bills/trade-form';
import { decimalsOf } from '@/domain/numbers/currency';
import { DECIMALS, HUNDRED_PERCENT, type Percent, powerOfTen } from '@/domain/numbers/decimal';
import { fraction, multiply, roundTo } from '@/domain/numbers/fraction';
import { forEachInSteps, type Pace } from '@/pacing/pace';

export interface Bc3Prices {
  /** Of everything in the bill by its code, scaled like a price. Null for one left unpriced. */
  prices: Map<string, bigint | null>;
  /** By `chapter\code`. */
  rates: Map<string, Percent>;
  net: bigint;
}

/** Works the chapters out as the client's program will: from the file's own quantities. */
export async function priceBc3(form: Bc3Form, bid: Bid, pace: Pace): Promise<Bc3Prices> {
  const prices: Bc3Prices['prices'] = new Map();
  const rates: Bc3Prices['rates'] = new Map();
  function setOnce<T>(figures: Map<string, T>, name: string, figure: T, code: string) {
    if (figures.has(name) && figures.get(name) !== figure) throw new BillRefusal('twoPrices', code);
    figures.set(name, figure);
  }
  await forEachInSteps([...form.codes], pace, ([key, { code, chapter }]) => {
    const { price = null, rate = null } = bid.entries.get(key) ?? {};
    if (percentagePrefix(code) === null)
      return setOnce(prices, code, price === null ? null : BigInt(price), code);
    setOnce(rates, `${chapter}\\${code}`, rate ?? 0, code);
    // Programs show a percentage's price as its rate, and take the rate itself from the chapter.
    prices.set(code, BigInt(rate ?? 0) * powerOfTen(DECIMALS.price - DECIMALS.percent));
  });

  const decimals = decimalsOf(bid.currency);
  const [one, smallest] = [powerOfTen(DECIMALS.price), powerOfTen(DECIMALS.price - decimals)];
  async function totalOf(chapter: string): Promise<bigint> {
    const amounts: [code: string, amount: bigint][] = [];
    const sum = (prefix: string) =>
      amounts.reduce((all, [code, amount]) => (code.startsWith(prefix) ? all + amount : all), 0n);
    for (const { code, quantity } of form.chapters.get(chapter) ?? []) {
      if (form.chapters.has(code) && !prices.has(code)) await totalOf(code);
      const prefix = form.chapters.has(code) ? null : percentagePrefix(code);
      const exact =
        prefix === null
          ? multiply(quantity, fraction(prices.get(code) ?? 0n, one))
          : multiply(
              fraction(rates.get(`${chapter}\\${code}`) ?? 0, HUNDRED_PERCENT),
              fraction(sum(prefix), one),
            );
      amounts.push([code, roundTo(exact, decimals) * smallest]);
      if (prefix !== null || amounts.length % 100 === 1) await pace();
    }
    const total = sum('');
    prices.set(chapter, total);
    return total;
  }
  let net = 0n;
  for (const top of form.tops) net += await totalOf(top);
  return { prices, rates, net };
}
