import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/data/reads';
import { isPriceMissing } from '@/domain/documents/document';
import { isCredit, isPercentLine } from '@/domain/documents/line';
import type { Locale } from '@/i18n/locale';
import { joinDetails } from '@/ui/lists/details';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';
import { useTextSize } from '@/ui/theme/text-size';

import type { LineRowProps } from './use-line-row';

export function LineRate(props: LineRowProps) {
  const locale = useLocale();
  const { scale } = useTextSize();
  const facts = useLineFacts(props);
  return (
    <View style={[styles.rate, { flexBasis: 70 * scale }]}>
      <Text variant="detail" color={isPriceMissing(props.line, props.kind) ? 'danger' : 'muted'}>
        {joinDetails(rateText(props, locale), facts)}
      </Text>
    </View>
  );
}

/** What the quantity is multiplied by. */
export function rateText({ line, kind, percentBase }: LineRowProps, { t, format }: Locale): string {
  if (isCredit(line)) return t('editor.credit');
  if (percentBase !== undefined) return t('editor.ofAbove', { sum: format.money(percentBase) });
  if (line.unitPrice !== null) return `× ${format.price(line.unitPrice)}`;
  return isPriceMissing(line, kind) ? t('editor.priceMissing') : '';
}

/** The line's own tax rate, and its cost while costs are shown. */
export function useLineFacts({ line, kind, taxName }: LineRowProps): string {
  const { t, format } = useLocale();
  const showsCost = useSettings().showMargin && kind === 'estimate' && !isPercentLine(line);
  const cost =
    line.cost === null
      ? t('margin.noCost')
      : t('margin.lineCost', { cost: format.price(line.cost) });
  const tax =
    taxName !== null &&
    line.vatRate !== null &&
    `${format.taxName(taxName)}\u00a0${format.percent(line.vatRate)}`;
  return joinDetails(tax, showsCost && cost);
}

const styles = StyleSheet.create({
  rate: { flexGrow: 1, pointerEvents: 'none' },
});
