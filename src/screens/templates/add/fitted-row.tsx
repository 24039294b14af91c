import { fieldsOf, isGoods } from '@/domain/documents/line';
import { geometryOf } from '@/domain/measuring/geometry';
import type { Denomination } from '@/domain/numbers/currency';
import type { FittedLine } from '@/domain/templates/fit';
import type { Locale } from '@/i18n/locale';
import { Badge } from '@/ui/layout/badge';
import { joinDetails } from '@/ui/lists/details';
import { Row, SectionHeading } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

interface Props {
  fitted: FittedLine;
  money: Denomination;
}

/** A line as it will be added, and what the builder should know about it. */
export function FittedRow({ fitted, money }: Props) {
  const locale = useLocale();
  const { t, format } = locale;
  const { line, notice } = fitted;
  if (line.kind === 'section') return <SectionHeading title={line.description} />;
  if (line.kind === 'text') return <Row title={line.description} />;

  const { unit, quantity, unitPrice, draftRows } = fieldsOf(line);
  const price = unitPrice === null ? undefined : format.priceWithSign(unitPrice, money.currency);
  const was =
    (notice?.kind === 'changed' && format.priceWithSign(notice.from, money.currency)) ||
    (notice?.kind === 'percentChanged' && format.percent(notice.from));
  const size = isGoods(line) && !draftRows && format.quantity(quantity, unit);
  return (
    <Row
      title={line.description}
      detail={[joinDetails(size, ...partsOf(fitted, locale)), ...remarksOn(fitted, locale)]
        .filter(Boolean)
        .join('\n')}
      figure={line.kind === 'percent' ? format.percent(quantity) : price}
      aside={
        <>
          {price && unit !== 'u' && (
            <Text variant="detail">{t('pricelists.per', { unit: format.unit(unit) })}</Text>
          )}
          {was && <Badge tone="warning" label={t('templates.was', { price: was })} />}
        </>
      }
    />
  );
}

/** "Walls × 2 + 10%". */
function partsOf({ saved }: FittedLine, { t, format }: Locale): string[] {
  return (saved?.takes ?? []).map(([{ from, factor, waste }]) =>
    [
      t(`measure.parts.${from.part}`),
      typeof factor === 'number' && `× ${format.quantity(factor)}`,
      typeof waste === 'number' && `+ ${format.percent(waste)}`,
    ]
      .filter(Boolean)
      .join(' '),
  );
}

function remarksOn({ line, saved, notice }: FittedLine, { t }: Locale): string[] {
  const isTypedSize = isGoods(line) && !saved?.blankRow && geometryOf(line.unit).dimensions > 0;
  const remarks = [
    notice && !('from' in notice) && notice.kind,
    saved?.wasReworded && ('reworded' as const),
    saved?.hadOwnRows && ('ownRows' as const),
    saved?.takes?.length === 0 && ('toMeasure' as const),
    isTypedSize && ('typedSize' as const),
  ];
  return remarks.flatMap((remark) => (remark ? t(`templates.notices.${remark}`) : []));
}
