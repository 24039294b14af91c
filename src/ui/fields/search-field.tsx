import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { TextInput, type TextInputProps } from 'react-native';

import { IconButton } from '../button';
import { Icon } from '../icon';
import { Inline } from '../layout';
import { useLocale } from '../locale';
import { makeStyles, space, TARGET, useColors } from '../theme';
import { useFieldStyles } from './field-frame';

interface Props extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  label: string;
  value: string;
  onChangeText: (query: string) => void;
}

export function SearchField({ label, ...input }: Props) {
  const { t } = useLocale();
  const [field, styles] = [useFieldStyles(), useStyles()];
  return (
    <Inline style={[field.outline, styles.search]}>
      <Icon glyph={Search} color="muted" />
      <TextInput
        {...input}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={useColors().muted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[field.input, styles.input]}
      />
      {input.value !== '' && (
        <IconButton
          label={t('common.clearSearch')}
          icon={X}
          onPress={() => input.onChangeText('')}
        />
      )}
    </Inline>
  );
}

const useStyles = makeStyles(() => ({
  search: { paddingLeft: space.md },
  input: { flex: 1, minWidth: 0, minHeight: TARGET },
}));
