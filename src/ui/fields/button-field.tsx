import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useId } from 'react';

import { describedBy } from '../access';
import { Icon } from '../icon';
import { Inline } from '../layout';
import { useLocale } from '../locale';
import { Text } from '../text';
import { Touchable } from '../touchable';
import type { Action } from '../use-action';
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
