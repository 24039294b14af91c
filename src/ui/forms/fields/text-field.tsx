import { type ReactNode, type Ref, use, useId, useState } from 'react';
import { TextInput, type TextInputInstance, type TextInputProps } from 'react-native';

import { describedBy, ENTER_SUBMITS } from '../../controls/access';
import { useColors } from '../../theme/theme';
import { MainAction } from '../main-action';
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
  const noteId = useId();
  const mainAction = use(MainAction);
  const submits = ENTER_SUBMITS && mainAction && !input.multiline && !input.onSubmitEditing;
  return (
    <FieldFrame {...{ label, error, hint, grow, trailing, below, isFocused, noteId }}>
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        placeholderTextColor={colors.muted}
        {...describedBy(noteId, error ?? hint)}
        {...input}
        {...(submits && { blurOnSubmit: false, onSubmitEditing: () => mainAction.current?.() })}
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
