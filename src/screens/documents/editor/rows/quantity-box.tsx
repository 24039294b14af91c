import Ruler from 'lucide-react-native/icons/ruler';

import { useNavigator } from '@/data/navigation';
import { lacksQuantity } from '@/domain/documents/line';
import { Touchable } from '@/ui/controls/touchable';
import { useFieldStyles } from '@/ui/forms/fields/field-frame';
import { Input } from '@/ui/forms/fields/input';
import type { useNumberEntry } from '@/ui/forms/fields/use-number-entry';
import { Box } from '@/ui/layout/box';
import { Icon } from '@/ui/theme/icon';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';
import { useTextSize } from '@/ui/theme/text-size';
import { makeStyles, space, TARGET } from '@/ui/theme/theme';

import { useCellInput } from './number-chip';
import type { LineRowProps } from './use-line-row';

interface Props extends LineRowProps {
  input: ReturnType<typeof useNumberEntry>['input'];
  /** Typed in place, changed on the measuring screen, or not to be changed. */
  source: 'typed' | 'measured' | 'fixed';
}

/** Wide enough for most quantities, so that the descriptions beside them line up. */
const USUAL_WIDTH = 72;
const WIDEST = 132;
const DIGIT_WIDTH = 9.5;

/** A phone row's quantity, with its unit beneath. */
export function QuantityBox({ documentId, line, focus, invalidQuantity, input, source }: Props) {
  const { t, format } = useLocale();
  const navigation = useNavigator();
  const [field, styles] = [useFieldStyles(), useStyles()];
  const { scale } = useTextSize();
  const isInvalid = invalidQuantity !== undefined;
  const { inputProps, isFocused } = useCellInput({
    label: t('editor.quantityOf', { line: line.description }),
    input,
    isInvalid,
    focus,
    lineId: line.id,
    column: 'quantity',
  });
  const count = Number(line.quantity);
  const unit = format.unit(line.unit, count);
  const fixedFigure = lacksQuantity(line) ? '–' : format.quantity(count);
  const figure = source === 'typed' ? input.value : fixedFigure;
  const letters = Math.max(figure.length, unit.length * 0.75);
  const width = Math.min(Math.max(USUAL_WIDTH, letters * DIGIT_WIDTH + space.md), WIDEST) * scale;
  const box = [styles.box, { width }];

  if (source === 'typed') {
    return (
      <Box style={box}>
        <Input
          {...inputProps}
          style={[
            field.input,
            styles.outlined,
            styles.input,
            { paddingBottom: 16 * scale, minHeight: TARGET * scale },
            isFocused && field.focused,
            isInvalid && field.invalid,
          ]}
        />
        <Text aria-hidden variant="caption" numberOfLines={1} style={styles.unit}>
          {unit}
        </Text>
      </Box>
    );
  }

  const shown = (
    <>
      <Text variant="strong" style={styles.centred}>
        {figure}
      </Text>
      <Text variant="caption" style={styles.centred}>
        {unit}
      </Text>
    </>
  );
  const quantity = format.quantity(count, line.unit);
  if (source === 'fixed') {
    return (
      <Box accessible role="group" aria-label={quantity} style={box}>
        {shown}
      </Box>
    );
  }
  return (
    <Touchable
      aria-label={t('measure.change', { line: line.description, quantity })}
      style={[box, styles.outlined]}
      onPress={() => navigation.push('Measure', { id: documentId, lineId: line.id })}
    >
      {shown}
      <Box style={styles.ruler}>
        <Icon glyph={Ruler} color="muted" size={12} />
      </Box>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  box: { minHeight: TARGET, justifyContent: 'center' },
  outlined: {
    borderWidth: 1,
    borderRadius: 8,
    borderColor: colors.outline,
    backgroundColor: colors.sunken,
  },
  input: { width: '100%', padding: 0, textAlign: 'center', fontWeight: '500' },
  centred: { textAlign: 'center' },
  unit: {
    position: 'absolute',
    bottom: 5,
    width: '100%',
    textAlign: 'center',
    pointerEvents: 'none',
  },
  ruler: { position: 'absolute', left: space.xs, bottom: 6 },
}));
