import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { type TextInputProps } from 'react-native';

import { IconButton } from '../../controls/button';
import { Box } from '../../layout/box';
import { Inline } from '../../layout/layout';
import { Icon } from '../../theme/icon';
import { useLocale } from '../../theme/locale';
import { Text } from '../../theme/text';
import { makeStyles, space, TARGET } from '../../theme/theme';
import { FieldError, useFieldStyles } from './field-frame';
import { Input, useTextLimit } from './input';

interface Props extends Pick<
  TextInputProps,
  'autoFocus' | 'onSubmitEditing' | 'submitBehavior' | 'blurOnSubmit'
> {
  label: string;
  value: string;
  onChangeText: (query: string) => void;
}

export function SearchField({ label, ...input }: Props) {
  const { t } = useLocale();
  const [field, styles] = [useFieldStyles(), useStyles()];
  const [isFocused, setIsFocused] = useState(false);
  const { onChangeText, refusal } = useTextLimit('line', input);
  return (
    <>
      <Inline style={[field.outline, isFocused && field.focused, styles.search]}>
        <Icon glyph={Search} color="muted" />
        <Box style={styles.body}>
          {/* Not a placeholder, which cannot wrap and so would be cut off. */}
          <Text aria-hidden color="muted" style={styles.prompt}>
            {input.value === '' && label}
          </Text>
          <Input
            {...input}
            onChangeText={onChangeText}
            aria-label={label}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[field.input, styles.input]}
          />
        </Box>
        {input.value !== '' && (
          <IconButton label={t('common.clearSearch')} icon={X} onPress={() => onChangeText('')} />
        )}
      </Inline>
      {refusal ? <FieldError message={refusal} /> : null}
    </>
  );
}

const useStyles = makeStyles(() => ({
  search: { paddingLeft: space.md },
  body: { flex: 1, minHeight: TARGET, justifyContent: 'center' },
  prompt: { padding: space.xs, paddingLeft: 0 },
  input: { position: 'absolute', width: '100%', height: '100%', padding: 0 },
}));
