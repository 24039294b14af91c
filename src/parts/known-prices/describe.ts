import { parentStart } from '@/domain/catalogue/parent-text';
import { type Line, numbered, type PriceOrigin } from '@/domain/documents/line';
import { originOf } from '@/domain/known-prices/positions';
import type { UnusualPrice } from '@/domain/known-prices/price-book';
import type { Denomination } from '@/domain/numbers/currency';
import type { Locale } from '@/i18n/locale';
import { joinDetails } from '@/ui/lists/details';

const NAMED_PRICES = 3;
const NAME_LENGTH = 50;

/** "Rates 2027", or "E-2026-0012 · 3 May 2026". */
export function describeSource(
  { name, date }: Pick<PriceOrigin, 'name' | 'date'>,
  { format }: Locale,
) {
  return joinDetails(name, date && format.date(date));
}

/** Where the line's price came from, unless the user typed it. */
export function describeOrigin(line: Line, locale: Locale): string | undefined {
  const origin = originOf(line);
  if (!origin) return undefined;
  const { t } = locale;
  if (origin.kind !== 'twin')
    return t('known.origin.from', { source: describeSource(origin, locale) });
  return origin.name ? t('known.origin.twin', { number: origin.name }) : t('known.origin.anyTwin');
}

/** The first few, one to a line. */
export function describeUnusual(
  unusual: readonly UnusualPrice[],
  { decimals }: Denomination,
  { t, format }: Locale,
): string {
  const named = unusual.slice(0, NAMED_PRICES).map(({ line, price, usual }) =>
    t('known.unusual.line', {
      line: parentStart({ parentText: numbered(line) }, NAME_LENGTH),
      price: format.price(price, decimals),
      usual: format.price(usual, decimals),
    }),
  );
  return [...named, ...(unusual.length > NAMED_PRICES ? ['…'] : [])].join('\n');
}
