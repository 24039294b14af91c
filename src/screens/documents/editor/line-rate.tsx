import { StyleSheet, View } from 'react-native';

import type { Cents } from '@/domain/decimal';
import { type DocumentKind, isPriceMissing } from '@/domain/document';
import type { Line } from '@/domain/line';
import { useLocale } from '@/ui/locale';
import { Text } from '@/ui/text';

import { useSettings } from '../../common/store';

interface Props {
  line: Line;
  kind: DocumentKind;
  percentBase: Cents | undefined;
  taxName: string | null;
}

/** What the quantity is multiplied by, the line's own tax rate, and its cost when shown. */
export function LineRate({ line, kind, percentBase, taxName }: Props) {
  const { t, format } = useLocale();
  const isMissing = isPriceMissing(line, kind);

  function rate() {
    if (line.creditAmount !== null) return t('editor.credit');
    if (percentBase !== undefined) return t('editor.ofAbove', { sum: format.money(percentBase) });
    if (line.unitPrice !== null) return `× ${format.price(line.unitPrice)}`;
    return isMissing && t('editor.priceMissing');
  }
  const cost =
    useSettings().showMargin &&
    kind === 'estimate' &&
    percentBase === undefined &&
    (line.cost === null
      ? t('margin.noCost')
      : t('margin.lineCost', { cost: format.price(line.cost) }));
  const tax =
    taxName !== null &&
    line.vatRate !== null &&
    `${format.taxName(taxName)}\u00a0${format.percent(line.vatRate)}`;

  return (
    <View style={styles.rate}>
      <Text variant="detail" color={isMissing ? 'danger' : 'muted'}>
        {[rate(), tax, cost].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  rate: { flexGrow: 1, flexBasis: 70, pointerEvents: 'none' },
});
