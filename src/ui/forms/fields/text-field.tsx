import { type ReactNode, type Ref, use, useId, useState } from 'react';
import type { TextInputInstance, TextInputProps } from 'react-native';

import type { TextKind } from '@/domain/text';

import { describedBy, ENTER_SUBMITS } from '../../controls/access';
import { MainAction } from '../../controls/button';
import { useColors } from '../../theme/theme';
import { FieldFrame, type FieldProps, useFieldStyles } from './field-frame';
import { Input, useTextLimit } from './input';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onBlur' | 'onChange'> {
  ref?: Ref<TextInputInstance>;
  below?: ReactNode;
  onBlur?: () => void;
  /** Which of the domain's limits holds, if not that of one line or of several. */
  limit?: TextKind;
}

export function TextField(props: TextFieldProps) {
  const { label, grow, trailing, below, onBlur, limit, error: fault, hint: help, ...input } = props;
  const limited = useTextLimit(limit ?? (input.multiline ? 'long' : 'line'), input);
  const error = limited.refusal ?? fault;
  const hint = limited.count ?? help;
  const styles = useFieldStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const noteId = useId();
  const mainAction = use(MainAction);
  const submits = ENTER_SUBMITS && mainAction && !input.multiline && !input.onSubmitEditing;
  return (
    <FieldFrame {...{ label, error, hint, grow, trailing, below, isFocused, noteId }}>
      <Input
        aria-label={label}
        aria-invalid={!!error}
        placeholderTextColor={colors.muted}
        {...describedBy(noteId, error ?? hint)}
        {...input}
        onChangeText={limited.onChangeText}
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
