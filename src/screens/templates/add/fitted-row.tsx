import { fieldsOf, isGoods } from '@/domain/documents/line';
import type { Denomination } from '@/domain/numbers/currency';
import type { FittedLine } from '@/domain/templates/fit';
import { remarksOn } from '@/domain/templates/remarks';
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
  const { unit, quantity, unitPrice, draftRows, vatRate, option, choice, isAllowance } =
    fieldsOf(line);
  const rate = format.percent(vatRate ?? 0);
  const remarks = remarksOn(fitted).map((remark) => t(`templates.notices.${remark}`, { rate }));
  if (line.kind === 'section' && remarks.length === 0) {
    return (
      <SectionHeading title={joinDetails(line.description, !!choice && t('editor.chooseOne'))} />
    );
  }

  const price = unitPrice === null ? undefined : format.priceWithSign(unitPrice, money.currency);
  const was =
    (notice?.kind === 'changed' && format.priceWithSign(notice.from, money.currency)) ||
    (notice?.kind === 'percentChanged' && format.percent(notice.from));
  const size = isGoods(line) && !draftRows && format.quantity(quantity, unit);
  const roles = [!!option && t('editor.option.open'), isAllowance && t('line.allowance')];
  return (
    <Row
      title={line.description}
      detail={[joinDetails(size, ...partsOf(fitted, locale), ...roles), ...remarks]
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
