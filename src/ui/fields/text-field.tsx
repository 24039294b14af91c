import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputInstance, type TextInputProps } from 'react-native';

import { useColors } from '../theme';
import { FieldFrame, type FieldProps, useFieldStyles } from './field-frame';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onBlur' | 'onChange'> {
  ref?: Ref<TextInputInstance>;
  below?: ReactNode;
  onBlur?: () => void;
}

export function TextField(props: TextFieldProps) {
  const { label, error, hint, grow, trailing, below, onBlur, ...input } = props;
  const styles = useFieldStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame {...{ label, error, hint, grow, trailing, below, isFocused }}>
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        placeholderTextColor={colors.muted}
        {...input}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[styles.value, styles.input, input.multiline && styles.multiline]}
      />
    </FieldFrame>
  );
}
