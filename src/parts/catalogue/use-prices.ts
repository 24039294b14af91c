import { useSettings } from '@/data/reads';
import { decimalsOf } from '@/domain/numbers/currency';
import type { Price } from '@/domain/numbers/decimal';
import { priceRule } from '@/domain/numbers/number-rules';
import { useLocale } from '@/ui/theme/locale';

/** How a pricelist's prices are typed and written: they are in the business's currency. */
export function usePrices() {
  const decimals = decimalsOf(useSettings().currency);
  const { format } = useLocale();
  return {
    decimals,
    rule: priceRule(decimals),
    write: (price: Price) => format.price(price, decimals),
  };
}
