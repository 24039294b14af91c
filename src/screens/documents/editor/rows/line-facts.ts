import { useSettings } from '@/data/reads';
import { isPriceMissing } from '@/domain/documents/document';
import { lacksQuantity } from '@/domain/documents/line';
import type { Locale } from '@/i18n/locale';
import { describeOrigin } from '@/parts/known-prices/describe';
import { joinDetails } from '@/ui/lists/details';
import { useLocale } from '@/ui/theme/locale';

import type { LineRowProps } from './use-line-row';

/** What the quantity is multiplied by. */
export function rateText(
  { line, kind, decimals, percentBase }: LineRowProps,
  { t, format }: Locale,
): string {
  if (line.kind === 'credit') return t('editor.credit');
  if (line.kind === 'percent')
    return t(line.baseIds ? 'bill.percentOf' : 'editor.ofAbove', {
      sum: format.amount(percentBase ?? 0n, decimals),
    });
  if (line.unitPrice !== null) return `× ${format.price(line.unitPrice, decimals)}`;
  return isPriceMissing(line, kind) ? t('editor.priceMissing') : '';
}

/** Whether it is counted, its packs, own tax rate and price's origin, and its cost while costs are shown. */
export function useLineFacts({
  line,
  decimals,
  taxName,
  isCounted,
  isOption,
}: LineRowProps): string {
  const locale = useLocale();
  const { t, format } = locale;
  const cost =
    useSettings().showMargin &&
    'cost' in line &&
    (line.cost === null
      ? t('margin.noCost')
      : t('margin.lineCost', { cost: format.price(line.cost, decimals) }));
  const tax =
    taxName !== null &&
    line.vatRate !== null &&
    `${format.taxName(taxName)}\u00a0${format.percent(line.vatRate)}`;
  const packs =
    line.kind === 'order' &&
    line.packSize !== null &&
    line.quantity % line.packSize === 0 &&
    t('ordering.packs', { count: line.quantity / line.packSize });
  const isAllowance = line.kind === 'work' && line.isAllowance;
  const role = !isCounted && !isOption ? t('editor.notChosen') : isAllowance && t('line.allowance');
  const inBill =
    line.bill &&
    joinDetails(
      lacksQuantity(line) && t('bill.quantityMissing'),
      line.bill.isAlternative && t('bill.kind.alternative'),
      line.bill.isLumpSum && t('bill.kind.lumpSum'),
    );
  const origin = line.bill && (describeOrigin(line, locale) ?? null);
  return joinDetails(inBill, role, packs, tax, cost, origin);
}
