import { type AriaAttributes, type ComponentProps, useState } from 'react';
import { View } from 'react-native';

import { directionOf, isShiftEnter } from '@/platform/keys';
import { useFieldStyles } from '@/ui/forms/fields/field-frame';
import { Input } from '@/ui/forms/fields/input';
import type { useNumberEntry } from '@/ui/forms/fields/use-number-entry';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';
import { makeStyles, TARGET } from '@/ui/theme/theme';

import type { CellFocus, Column } from '../cell-focus';

interface Props {
  label: string;
  input: ReturnType<typeof useNumberEntry>['input'];
  isInvalid: boolean;
  focus: CellFocus;
  lineId: string;
  column: Column;
}

/** What every number that is typed in a line's row has: Enter goes on to the line below. */
export function useCellInput({ label, input, isInvalid, focus, lineId, column }: Props) {
  const { t } = useLocale();
  const [isFocused, setIsFocused] = useState(false);
  const inputProps = {
    ...input,
    ref: (element) => focus.register(lineId, element, column),
    'aria-label': label,
    'aria-invalid': isInvalid,
    enterKeyHint: 'next',
    // The keypad of iOS has no such key, so it gets a button, which would always be in English.
    inputAccessoryViewButtonLabel: t('common.next'),
    submitBehavior: 'submit',
    // The browser's input knows only this older name for the line above.
    blurOnSubmit: false,
    onSubmitEditing: () => focus.moveBelow(lineId, column),
    onFocus: () => setIsFocused(true),
    onBlur() {
      setIsFocused(false);
      input.onBlur();
    },
  } satisfies ComponentProps<typeof Input> & AriaAttributes;
  return { inputProps, isFocused };
}

/** A number edited in place. The input lies over its unit, so the whole chip takes the tap. */
export function NumberChip({ unit, ...props }: Props & { unit?: string }) {
  const { input, isInvalid, focus, lineId, column } = props;
  const [field, styles] = [useFieldStyles(), useChipStyles()];
  const { inputProps, isFocused } = useCellInput(props);
  return (
    <View style={styles.target}>
      <View
        aria-hidden
        style={[styles.chip, isFocused && field.focused, isInvalid && field.invalid]}
      >
        <Text variant="strong" style={styles.spacer}>
          {input.value || ' '}
        </Text>
        {unit ? <Text variant="strong">{unit}</Text> : null}
      </View>
      <Input
        {...inputProps}
        onKeyPress={(event) => {
          const direction = isShiftEnter(event) ? 'up' : directionOf(event);
          if (direction && focus.move(lineId, column, direction)) event.preventDefault();
        }}
        style={[field.input, styles.input]}
      />
    </View>
  );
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
