import type { Fraction } from '@/domain/numbers/fraction';

import { type Currencies, currenciesInWords } from '../table/currencies';
import { headerMeaning, isAboutDelivery, wordsOf } from '../table/header-meaning';
import { exactly } from '../table/number-column';

/** Tells which prices are in a foreign currency, and what that is worth. */
export class Exchange {
  /** In the order met. */
  readonly foreign = new Set<string>();

  /** Where the business's currency is not known, the first one met without a rate is taken for it. */
  constructor(
    public own: string | undefined,
    private readonly rates: Readonly<Record<string, string>>,
  ) {}

  /**
   * The rate for a figure with the sign `shown`, in a column or list that is in `stated`. It is null
   * for the business's own currency.
   */
  rateFor(shown: Currencies, stated: Currencies): Fraction | 'noRate' | null {
    if (shown.length === 0 && stated.length === 0) return null;
    // "$" in a list that says CAD is the Canadian dollar.
    const isVague = shown.length === 0 || (shown.length > 1 && shown.includes(stated[0] ?? ''));
    const possible =
      isVague && stated.length > 0 && stated.length !== shown.length ? stated : shown;
    const likeliest = possible[0];
    if (likeliest === undefined || (this.own && possible.includes(this.own))) return null;
    const currency = possible.find((code) => code in this.rates) ?? likeliest;
    const rate = this.rates[currency];
    if (rate === undefined && this.own === undefined) {
      this.own = currency;
      return null;
    }
    this.foreign.add(currency);
    return rate === undefined ? 'noRate' : exactly(rate);
  }
}

/** The currency that a title such as "All prices in euros" gives the whole list. */
export function currencyInNotes(notes: readonly string[]): Currencies {
  const isAboutPrices = (note: string) =>
    wordsOf(note).some((word) => /^(?:price|cost|currency)$/.test(headerMeaning(word).main ?? ''));
  const stated = notes.find(
    (note) => currenciesInWords(note).length > 0 && isAboutPrices(note) && !isAboutDelivery(note),
  );
  return currenciesInWords(stated ?? '');
}
