import Ruler from 'lucide-react-native/icons/ruler';
import { View } from 'react-native';

import { useNavigator } from '@/data/navigation';
import type { GoodsLine } from '@/domain/documents/line';
import { Touchable } from '@/ui/controls/touchable';
import { Icon } from '@/ui/theme/icon';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

import { useChipStyles } from '../editor/rows/number-chip';

/** A quantity that comes from rows, and so is changed there. */
export function MeasuredChip({ documentId, line }: { documentId: string; line: GoodsLine }) {
  const { t, format } = useLocale();
  const navigation = useNavigator();
  const styles = useChipStyles();
  const quantity = format.quantity(line.quantity, line.unit);
  return (
    <Touchable
      aria-label={t('measure.change', { line: line.description, quantity })}
      onPress={() => navigation.push('Measure', { id: documentId, lineId: line.id })}
      style={styles.target}
    >
      <View style={styles.chip}>
        <Icon glyph={Ruler} size={16} />
        <Text variant="strong">{quantity}</Text>
      </View>
    </Touchable>
  );
}
