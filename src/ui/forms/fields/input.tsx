import { type Ref, useState } from 'react';
import { TextInput, type TextInputInstance, type TextInputProps } from 'react-native';

import { TEXT_LIMITS, type TextKind, withoutControlCharacters } from '@/domain/text';

import { SELECTS_ON_FOCUS } from '../../controls/access';
import { useLocale } from '../../theme/locale';

/** What every field types into, in place of React Native's own input. */
export function Input(props: TextInputProps & { ref?: Ref<TextInputInstance> }) {
  const { selectTextOnFocus, onFocus, onChangeText, ...input } = props;
  const selecting = selectTextOnFocus ? SELECTS_ON_FOCUS : undefined;
  return (
    <TextInput
      {...input}
      {...selecting}
      onFocus={(event) => {
        selecting?.onFocus?.(event);
        onFocus?.(event);
      }}
      onChangeText={(text) => onChangeText?.(withoutControlCharacters(text))}
    />
  );
}

/** From this share of its limit on, a text shows how long it is. */
const COUNTED_FROM = 0.8;

/**
 * Refuses a key or a paste that would pass the limit, whole and in words, where `maxLength` would cut
 * it silently. A text that is too long already, as one from a file may be, can still be shortened.
 */
export function useTextLimit(
  kind: TextKind,
  { value = '', onChangeText }: Pick<TextInputProps, 'value' | 'onChangeText'>,
) {
  const { t, format } = useLocale();
  const [refusedLength, setRefusedLength] = useState(0);
  const limit = TEXT_LIMITS[kind];
  const figures = (length: number) => ({
    length: format.count(length),
    limit: format.count(limit),
  });
  const isCounted = value.length >= limit * COUNTED_FROM;
  return {
    refusal: refusedLength > 0 ? t('errors.field.tooLong', figures(refusedLength)) : undefined,
    count: isCounted ? t('common.characters', figures(value.length)) : undefined,
    onChangeText(text: string) {
      const isRefused = text.length > Math.max(limit, value.length);
      setRefusedLength(isRefused ? text.length : 0);
      if (!isRefused) onChangeText?.(text);
    },
  };
}
