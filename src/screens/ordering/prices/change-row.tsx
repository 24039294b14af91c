import { type FigureChange, isApplied, type PriceChange } from '@/domain/ordering/price-changes';
import { usePrices } from '@/parts/catalogue/use-prices';
import { FigureLine } from '@/ui/layout/figure-line';
import { Stack } from '@/ui/layout/layout';
import { useRowStyles } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

interface Props {
  change: PriceChange;
  replacesTyped: boolean;
  showsCost: boolean;
}

export function ChangeRow({
  change: { line, price, cost, isCostUnknown },
  replacesTyped,
  showsCost,
}: Props) {
  const { t } = useLocale();
  const { write } = usePrices();

  function figureLine(label: string, change: FigureChange, isHidden = false) {
    const isKept = !isApplied(change, replacesTyped);
    const from = change.from === null ? '—' : write(change.from);
    const to = write(change.to);
    const figures = isKept ? t('prices.kept', { from, to }) : `${from} → ${to}`;
    const hidden = t(isKept ? 'prices.stays' : 'prices.changes');
    return (
      <FigureLine
        label={label}
        figure={isHidden ? hidden : figures}
        color={isKept ? 'muted' : 'text'}
      />
    );
  }

  return (
    <Stack padded gap="xs" style={useRowStyles().row}>
      <Text variant="strong" numberOfLines={2}>
        {line.description}
      </Text>
      {price && figureLine(t(price.isTyped ? 'prices.negotiated' : 'prices.price'), price)}
      {cost && figureLine(t('prices.cost'), cost, !showsCost)}
      {isCostUnknown && (
        <Text variant="detail" color="danger">
          {t('prices.costUnknown')}
        </Text>
      )}
    </Stack>
  );
}
