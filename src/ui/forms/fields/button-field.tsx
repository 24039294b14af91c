import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useId } from 'react';

import { describedBy } from '../../controls/access';
import { Touchable } from '../../controls/touchable';
import type { Action } from '../../controls/use-action';
import { Inline } from '../../layout/layout';
import { Icon } from '../../theme/icon';
import { useLocale } from '../../theme/locale';
import { Text } from '../../theme/text';
import { FieldFrame, type FieldProps, useFieldStyles } from './field-frame';

interface Props extends FieldProps {
  /** Undefined until something is chosen. */
  text: string | undefined;
  onPress: Action;
  disabled?: boolean;
}

/** A field whose value is picked, not typed. */
export function ButtonField({ text, onPress, disabled, ...field }: Props) {
  const { t } = useLocale();
  const styles = useFieldStyles();
  const shown = text ?? t('common.choose');
  const noteId = useId();
  return (
    <FieldFrame {...field} noteId={noteId}>
      <Touchable
        aria-label={`${field.label}: ${shown}`}
        {...describedBy(noteId, field.error ?? field.hint)}
        {...{ onPress, disabled }}
        style={styles.value}
      >
        <Inline>
          <Text color={text === undefined ? 'muted' : 'text'} style={styles.body}>
            {shown}
          </Text>
          {!field.trailing && <Icon glyph={ChevronDown} color="muted" />}
        </Inline>
      </Touchable>
    </FieldFrame>
  );
}
