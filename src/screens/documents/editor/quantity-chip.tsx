import { useState } from 'react';
import { TextInput, View } from 'react-native';

import type { Line } from '@/domain/line';
import { useFieldStyles } from '@/ui/fields/field-frame';
import type { useNumberEntry } from '@/ui/fields/use-number-entry';
import { useLocale } from '@/ui/locale';
import { Text } from '@/ui/text';
import { makeStyles, TARGET } from '@/ui/theme';

import type { QuantityFocus } from './use-quantity-focus';

interface Props {
  line: Line;
  input: ReturnType<typeof useNumberEntry>['input'];
  isInvalid: boolean;
  focus: QuantityFocus;
}

/** A quantity edited in place. The input lies over its unit, so the whole chip takes the tap. */
export function QuantityChip({ line, input, isInvalid, focus }: Props) {
  const { t, format } = useLocale();
  const [field, styles] = [useFieldStyles(), useChipStyles()];
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.target}>
      <View
        aria-hidden
        style={[styles.chip, isFocused && field.focused, isInvalid && field.invalid]}
      >
        <Text variant="strong" style={styles.spacer}>
          {input.value}
        </Text>
        <Text variant="strong">{format.unit(line.unit)}</Text>
      </View>
      <TextInput
        {...input}
        ref={(instance) => focus.register(line.id, instance)}
        aria-label={t('editor.quantityOf', { line: line.description })}
        aria-invalid={isInvalid}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => void focus.moveBelow(line.id)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          input.onBlur();
        }}
        style={[field.input, styles.input]}
      />
    </View>
  );
}

export function QuantityLabel({ line }: { line: Line }) {
  return <Text variant="strong">{useLocale().format.quantity(line.quantity, line.unit)}</Text>;
}

const CHIP_PADDING = 10;

export const useChipStyles = makeStyles((colors) => ({
  target: { minHeight: TARGET, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minWidth: TARGET,
    paddingHorizontal: CHIP_PADDING,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: 8,
    borderColor: colors.outline,
    backgroundColor: colors.sunken,
  },
  spacer: { opacity: 0, minWidth: 8 },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    padding: 0,
    paddingLeft: CHIP_PADDING + 1,
    fontWeight: '500',
  },
}));
