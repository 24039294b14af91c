import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import { StyleSheet, View } from 'react-native';

import type { DocumentState, OpenDocument } from '@/data/document/open-document';
import { changeLine } from '@/domain/documents/edits';
import type { OrderLine } from '@/domain/documents/line';
import { deliveryCount, outstandingOf } from '@/domain/ordering/deliveries';
import { bindNumber } from '@/parts/document/bind-field';
import { NumberField } from '@/ui/forms/fields/number-field';
import { joinDetails } from '@/ui/lists/details';
import { Row } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';
import { useTextSize } from '@/ui/theme/text-size';
import { space } from '@/ui/theme/theme';

interface Props extends Pick<DocumentState, 'invalidText'> {
  line: OrderLine;
  open: OpenDocument;
}

/** A tap ticks off the whole line; the field takes a part of it. */
export function DeliveryRow({ line, open, invalidText }: Props) {
  const { t, format } = useLocale();
  const { inPacks, rule, arrived, toQuantity } = deliveryCount(line);
  const { scale } = useTextSize();
  const outstanding = outstandingOf(line);
  const isIn = outstanding === 0;
  const label = inPacks ? t('deliveries.packsArrived') : t('deliveries.arrived');
  const receive = (delivered: number) => changeLine(line.id, { delivered });

  function toggle() {
    open.discardInvalidText(line.id);
    open.edit(receive(isIn ? 0 : line.quantity));
  }

  const ordered = joinDetails(
    inPacks && t('ordering.packs', { count: rule.max }),
    format.quantity(line.quantity, line.unit),
  );
  const toCome = t('deliveries.toCome', { quantity: format.quantity(outstanding, line.unit) });
  return (
    <Row
      role="checkbox"
      aria-checked={isIn}
      icon={isIn ? SquareCheck : Square}
      title={line.description}
      detail={line.delivered > 0 && !isIn ? `${ordered}\n${toCome}` : ordered}
      onPress={toggle}
      control={
        <View style={[styles.field, { width: 104 * scale }]}>
          <NumberField
            key={line.id}
            optional
            label={label}
            aria-label={`${label}, ${line.description}`}
            rule={rule}
            {...bindNumber(
              { open, invalidText },
              `${line.id}/delivered`,
              arrived || null,
              (count) => receive(toQuantity(count ?? 0)),
            )}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: space.sm, paddingRight: space.sm },
});
