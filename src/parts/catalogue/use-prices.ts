import { useSettings } from '@/data/reads';
import { decimalsOf } from '@/domain/numbers/currency';
import type { Price } from '@/domain/numbers/decimal';
import { priceRule } from '@/domain/numbers/number-rules';
import { useLocale } from '@/ui/theme/locale';

import { priceEntry } from '../document/price-entry';

/** How a pricelist's prices are typed and written: they are in the business's currency. */
export function usePrices() {
  const { currency } = useSettings();
  const decimals = decimalsOf(currency);
  const { format } = useLocale();
  return {
    decimals,
    entry: priceEntry(priceRule(decimals), currency, format),
    write: (price: Price) => format.price(price, decimals),
  };
}
