import { useState } from 'react';
import type { TextInputInstance } from 'react-native';

import type { TextFieldProps } from '@/ui/forms/fields/text-field';

export type ChainedField = (
  key: string,
) => Pick<TextFieldProps, 'ref' | 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'>;

/** Lets Next walk through the fields with these keys, so that sizes are typed without a tap. */
export function useFieldChain(keys: readonly string[]): ChainedField {
  const [inputs] = useState(() => new Map<string, TextInputInstance | null>());
  return (key) => {
    const next = keys[keys.indexOf(key) + 1];
    return {
      ref: (input) => void inputs.set(key, input),
      ...(next !== undefined && {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => inputs.get(next)?.focus(),
      }),
    };
  };
}
