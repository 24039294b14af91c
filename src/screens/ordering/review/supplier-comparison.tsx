import PiggyBank from 'lucide-react-native/icons/piggy-bank';

import { useSettings } from '@/data/reads';
import { denominationOf } from '@/domain/numbers/currency';
import type { Cents } from '@/domain/numbers/decimal';
import { type Swap, swapMaterial, undoSwaps } from '@/domain/ordering/choices';
import type { BasketCost, Comparison } from '@/domain/ordering/comparison';
import { Banner } from '@/ui/layout/banner';
import { FigureLine } from '@/ui/layout/figure-line';
import { Stack } from '@/ui/layout/layout';
import { SectionHeading, useRowStyles } from '@/ui/lists/row';
import { showToast } from '@/ui/overlays/toast';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

import type { ReviewProps } from './with-review';

interface Props extends Pick<ReviewProps, 'choose'> {
  comparison: Comparison;
}

/** What the open needs would cost from each supplier, and the offer to take the cheapest basket. */
export function SupplierComparison({
  comparison: { current, suppliers, cheapest },
  choose,
}: Props) {
  const { t, format } = useLocale();
  const denomination = denominationOf(useSettings().currency);
  const money = (amount: Cents) => format.money(amount, denomination);

  async function take(swaps: Swap[], saving: Cents) {
    await choose(swapMaterial(...swaps));
    showToast({
      message: t('ordering.compare.saved', { amount: money(saving) }),
      action: { label: t('common.undo'), onPress: () => choose(undoSwaps(swaps)) },
    });
  }
  const basket = (label: string, { total, delivery }: BasketCost, isMain = false) => (
    <Stack key={label} gap="none">
      <FigureLine
        variant={isMain ? 'strong' : 'detail'}
        color="text"
        label={label}
        figure={money(total)}
      />
      {delivery > 0n && (
        <Text variant="caption">{t('ordering.compare.delivery', { amount: money(delivery) })}</Text>
      )}
    </Stack>
  );

  return (
    <>
      <SectionHeading title={t('ordering.compare.title')} />
      <Stack padded gap="sm" style={useRowStyles().row}>
        {basket(t(cheapest ? 'ordering.compare.current' : 'ordering.compare.best'), current, true)}
        {suppliers.map(({ supplier, sellsAll, ...cost }) =>
          basket(
            t(sellsAll ? 'ordering.compare.all' : 'ordering.compare.most', { supplier }),
            cost,
          ),
        )}
        {cheapest && (
          <Banner
            tone="success"
            icon={PiggyBank}
            title={t('ordering.compare.saves', { amount: money(cheapest.saving) })}
            detail={t('ordering.compare.cheapest', {
              count: cheapest.swaps.length,
              amount: money(cheapest.total),
            })}
            actions={[
              {
                label: t('ordering.compare.take'),
                onPress: () => take(cheapest.swaps, cheapest.saving),
              },
            ]}
          />
        )}
      </Stack>
    </>
  );
}
