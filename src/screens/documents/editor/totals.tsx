import { type DocumentHeader } from '@/domain/documents/document';
import { isExtraWork, isForClient } from '@/domain/documents/kinds';
import type { Cents } from '@/domain/numbers/decimal';
import { taxedAt, type Totals as Figures } from '@/domain/pricing/pricing';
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
  const total = format.money(totals.total, header);
  return (
    <Stack gap="none">
      {isForClient(header) && hasRoom && <Breakdown header={header} totals={totals} />}
      <FigureLine variant="display" label={t('totals.total')} figure={total} />
    </Stack>
  );
}

/** Large text leaves the footer no room for the breakdown, so it scrolls with the header. */
export function HeadBreakdown(props: Props) {
  const { isCramped } = useTextSize();
  if (!isCramped || !isForClient(props.header)) return null;
  return (
    <Stack gap="none">
      <Breakdown {...props} />
    </Stack>
  );
}

function Breakdown({ header, totals }: Props) {
  const { t, format } = useLocale();
  const rates = totals.rates.length > 0 ? totals.rates : [taxedAt(header.vatRate, 0n, header)];
  const amount = (figure: Cents) => format.amount(figure, header.decimals);
  const isRate = header.discountAmount === null && header.discountRate > 0;
  const discount = t('totals.discount') + (isRate ? ` ${format.percent(header.discountRate)}` : '');

  return (
    <>
      <FigureLine label={t('totals.subtotal')} figure={amount(totals.subtotal)} />
      {!isExtraWork(header) && <FigureLine label={discount} figure={amount(-totals.discount)} />}
      {!isExtraWork(header) && header.chargesTax && (
        <FigureLine label={t('totals.net')} figure={amount(totals.net)} />
      )}
      {header.chargesTax &&
        rates.flatMap(({ rate: whole, net, taxes }) =>
          taxes.map((part, index) => {
            const [tax, rate] = [
              part.name || format.taxName(header.taxName),
              format.percent(part.rate),
            ];
            const label =
              rates.length > 1
                ? t('totals.vatOn', { tax, rate, net: amount(net) })
                : `${tax} ${rate}`;
            return (
              <FigureLine key={`${whole}/${index}`} label={label} figure={amount(part.amount)} />
            );
          }),
        )}
      {totals.rounding !== 0n && (
        <FigureLine label={t('totals.rounding')} figure={amount(totals.rounding)} />
      )}
    </>
  );
}
