import Calculator from 'lucide-react-native/icons/calculator';
import { useState } from 'react';
import { Platform } from 'react-native';

import { Button, type ButtonProps, IconButton } from '../../controls/button';
import { Pair } from '../../layout/layout';
import { useLocale } from '../../theme/locale';
import { Text } from '../../theme/text';
import { useFieldStyles } from './field-frame';
import { TextField, type TextFieldProps } from './text-field';
import { type NumberEntryProps, useNumberEntry } from './use-number-entry';

export interface NumberFieldProps
  extends NumberEntryProps, Omit<TextFieldProps, 'value' | 'onChangeText' | 'trailing'> {
  /** A unit or a sign, after the number. */
  suffix?: string;
  /** Adds a button that brings up the keys for a sum, which the decimal keypad lacks. */
  offersSums?: boolean;
  /** Has those keys from the start. */
  needsSigns?: boolean;
}

/** Android has no keyboard of numbers and punctuation, but its dialler has the same signs. */
const KEYS_WITH_SIGNS = {
  inputMode: undefined,
  keyboardType: Platform.OS === 'android' ? 'phone-pad' : 'numbers-and-punctuation',
  autoCorrect: false,
} as const;

export function NumberField({ needsSigns, ...props }: NumberFieldProps) {
  const { entry, rule, notation, optional, onChange, onBlur, suffix, offersSums, ...field } = props;
  const { t } = useLocale();
  const styles = useFieldStyles();
  const { input, error, readings } = useNumberEntry({
    entry,
    rule,
    notation,
    optional,
    onChange,
    onBlur,
  });
  const [hasSumKeys, setHasSumKeys] = useState(false);

  return (
    <TextField
      {...field}
      {...input}
      {...((hasSumKeys || needsSigns) && KEYS_WITH_SIGNS)}
      inputAccessoryViewButtonLabel={field.enterKeyHint === 'next' ? t('common.next') : undefined}
      error={error ?? field.error}
      hint={hasSumKeys ? t('common.sumHint') : field.hint}
      below={<Readings readings={readings} />}
      trailing={
        <>
          {suffix ? (
            <Text color="muted" style={styles.suffix}>
              {suffix}
            </Text>
          ) : null}
          {offersSums && (
            <IconButton
              label={t('common.typeSum')}
              icon={Calculator}
              color={hasSumKeys ? 'text' : 'muted'}
              onPress={() => setHasSumKeys(!hasSumKeys)}
            />
          )}
        </>
      }
    />
  );
}

/** The values that an entry such as "1,234" could mean. */
export function Readings({ readings }: { readings: readonly ButtonProps[] }) {
  if (readings.length === 0) return null;
  return (
    <Pair>
      {readings.map((reading) => (
        <Button key={reading.label} grow {...reading} />
      ))}
    </Pair>
  );
}
