import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { type DocumentHeader } from '@/domain/documents/document';
import { isForClient } from '@/domain/documents/kinds';
import type { Cents } from '@/domain/numbers/decimal';
import type { Totals } from '@/domain/pricing/pricing';
import { Touchable } from '@/ui/controls/touchable';
import { FigureLine } from '@/ui/layout/figure-line';
import { Icon } from '@/ui/theme/icon';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';
import { space } from '@/ui/theme/theme';

interface Props {
  header: DocumentHeader;
  totals: Totals;
}

/** The total, which opens and closes its breakdown. A supplier's list has nothing to break down. */
export function Total(props: Props & { isOpen: boolean; onToggle: () => void }) {
  const { header, totals, isOpen, onToggle } = props;
  const { t, format } = useLocale();
  const [label, figure] = [t('totals.total'), format.money(totals.total, header)];
  if (!isForClient(header)) return <FigureLine variant="display" {...{ label, figure }} />;
  return (
    <Touchable
      repeats
      aria-label={`${label} ${figure}`}
      aria-expanded={isOpen}
      style={styles.total}
      onPress={onToggle}
    >
      <Text variant="display">{label}</Text>
      <Icon glyph={isOpen ? ChevronDown : ChevronUp} color="muted" />
      <Text variant="display" figure style={styles.figure}>
        {figure}
      </Text>
    </Touchable>
  );
}

/** The share of the window that the breakdown may take. Beyond it, it scrolls. */
const MOST_OF_WINDOW = 0.25;

/** How the total comes about, without the rows that would be zero. */
export function Breakdown({ header, totals }: Props) {
  const { t, format } = useLocale();
  const maxHeight = useWindowDimensions().height * MOST_OF_WINDOW;
  const rates = totals.rates.filter(({ net }) => net !== 0n);
  const amount = (figure: Cents) => format.amount(figure, header.decimals);
  const isRate = header.discountAmount === null;
  const discount = t('totals.discount') + (isRate ? ` ${format.percent(header.discountRate)}` : '');
  const taxes = rates.flatMap(({ net, taxes: parts }) =>
    parts.map((part) => {
      const [tax, rate] = [part.name || format.taxName(header.taxName), format.percent(part.rate)];
      const label =
        rates.length > 1 ? t('totals.vatOn', { tax, rate, net: amount(net) }) : `${tax} ${rate}`;
      return [label, part.amount] as const;
    }),
  );
  const rows = [
    [discount, -totals.discount] as const,
    [t('totals.net'), totals.discount !== 0n && totals.vat !== 0n ? totals.net : 0n] as const,
    ...taxes,
    [t('totals.rounding'), totals.rounding] as const,
  ].filter(([, figure]) => figure !== 0n);

  return (
    <ScrollView tabIndex={0} style={{ maxHeight }}>
      <FigureLine label={t('totals.subtotal')} figure={amount(totals.subtotal)} />
      {rows.map(([label, figure], index) => (
        <FigureLine key={index} label={label} figure={amount(figure)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.xs,
  },
  figure: { flexGrow: 1, flexShrink: 1 },
});
