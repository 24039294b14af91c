import { type DocumentHeader, isExtraWork } from '@/domain/documents/document';
import type { Totals as Figures } from '@/domain/pricing/pricing';
import { FigureLine } from '@/ui/layout/figure-line';
import { useIsKeyboardUp } from '@/ui/layout/keyboard';
import { Stack } from '@/ui/layout/layout';
import { useLocale } from '@/ui/theme/locale';
import { useTextSize } from '@/ui/theme/text-size';

interface Props {
  header: DocumentHeader;
  totals: Figures;
}

export function Totals({ header, totals, isFolded }: Props & { isFolded?: boolean }) {
  const { t, format } = useLocale();
  const { isCramped } = useTextSize();
  const hasRoom = !useIsKeyboardUp() && !isFolded && !isCramped;
  const total = format.money(totals.total, header.currency);
  return (
    <Stack gap="none">
      {header.kind === 'estimate' && hasRoom && <Breakdown header={header} totals={totals} />}
      <FigureLine variant="display" label={t('totals.total')} figure={total} />
    </Stack>
  );
}

/** Large text leaves the footer no room for the breakdown, so it scrolls with the header. */
export function HeadBreakdown(props: Props) {
  const { isCramped } = useTextSize();
  if (!isCramped || props.header.kind !== 'estimate') return null;
  return (
    <Stack gap="none">
      <Breakdown {...props} />
    </Stack>
  );
}

function Breakdown({ header, totals }: Props) {
  const { t, format } = useLocale();
  const tax = format.taxName(header.taxName);
  const rates =
    totals.rates.length > 0 ? totals.rates : [{ rate: header.vatRate, net: 0n, vat: 0n }];
  const isRate = header.discountAmount === null && header.discountRate > 0;
  const discount = t('totals.discount') + (isRate ? ` ${format.percent(header.discountRate)}` : '');

  return (
    <>
      <FigureLine label={t('totals.subtotal')} figure={format.money(totals.subtotal)} />
      {!isExtraWork(header) && (
        <FigureLine label={discount} figure={format.money(-totals.discount)} />
      )}
      {!isExtraWork(header) && header.chargesTax && (
        <FigureLine label={t('totals.net')} figure={format.money(totals.net)} />
      )}
      {header.chargesTax &&
        rates.map(({ rate, net, vat }) => (
          <FigureLine
            key={rate}
            figure={format.money(vat)}
            label={
              rates.length > 1
                ? t('totals.vatOn', { tax, rate: format.percent(rate), net: format.money(net) })
                : `${tax} ${format.percent(rate)}`
            }
          />
        ))}
    </>
  );
}
