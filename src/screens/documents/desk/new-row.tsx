import Pencil from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState } from 'react';
import { type TextInputProps, useWindowDimensions, View } from 'react-native';

import type { OpenDocument } from '@/data/document/open-document';
import type { DocumentHeader } from '@/domain/documents/document';
import { SuggestionRow } from '@/parts/known-prices/suggestion-row';
import { directionOf, hasKeyboard, isShiftEnter, rememberFocus } from '@/platform/keys';
import { useAction } from '@/ui/controls/use-action';
import { FieldError, useFieldStyles } from '@/ui/forms/fields/field-frame';
import { Input, useTextLimit } from '@/ui/forms/fields/input';
import { OverKeyboard } from '@/ui/layout/keyboard';
import { Inline } from '@/ui/layout/layout';
import { Row } from '@/ui/lists/row';
import { Icon } from '@/ui/theme/icon';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';
import { useTextSize } from '@/ui/theme/text-size';
import { makeStyles, space, TARGET } from '@/ui/theme/theme';

import type { CellFocus } from '../editor/cell-focus';
import { type Choice, useTypedLine } from './use-typed-line';

interface Props {
  open: OpenDocument;
  focus: CellFocus;
  header: DocumentHeader;
}

/** The matches rise from the row, so only as many are shown as fit under the top bar. */
const CHOICE_HEIGHT = 90;
const OTHER_HEIGHTS = 290;

/** The table's last row, which stays in view. What is typed here is searched for, and Enter adds it. */
export const NewRow = memo(function NewRow({ open, focus, header }: Props) {
  const { t } = useLocale();
  const [field, styles] = [useFieldStyles(), useStyles()];
  const places = Math.floor(
    (useWindowDimensions().height / useTextSize().scale - OTHER_HEIGHTS) / CHOICE_HEIGHT,
  );
  const [text, setText] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  // Null until an arrow key has chosen. Enter then takes the best match for all that has been typed.
  const [chosenKey, setChosenKey] = useState<string | null>(null);
  const { suggestions, add } = useTypedLine(open, header, text);

  function type(typed: string) {
    setText(typed);
    setChosenKey(null);
  }
  const limit = useTextLimit('long', { value: text, onChangeText: type });

  const description = text.trim();
  const choices = [...suggestions.slice(0, Math.max(1, places)), 'asTyped' as const];
  const keyOf = (choice: Choice | undefined) =>
    typeof choice === 'object' ? choice.key : 'asTyped';
  const chosen = choices.find((choice) => keyOf(choice) === chosenKey);
  const marked = chosen ?? choices[0];

  const take = (choice: Choice, goBack?: () => void) =>
    description && focus.toAddedLine(() => add(choice, () => type('')), goBack);
  const takeMarked = useAction(() => take(chosen ?? 'bestMatch', rememberFocus()));
  const takeAsTyped = useAction(() => take('asTyped', rememberFocus()));

  const onKeyPress: TextInputProps['onKeyPress'] = (event) => {
    if (isShiftEnter(event)) takeAsTyped();
    if (event.nativeEvent.key === 'Escape') type('');
    const direction = directionOf(event);
    if (direction !== 'up' && direction !== 'down') return;
    event.preventDefault();
    if (!description) return direction === 'up' && focus.move(null, 'quantity', 'up');
    const next = choices.findIndex((choice) => choice === marked) + (direction === 'up' ? -1 : 1);
    setChosenKey(keyOf(choices.at(next % choices.length)));
  };

  const label = t(hasKeyboard() ? 'desk.typeOrPaste' : 'desk.type');
  return (
    <OverKeyboard>
      {/* The matches rise from this box, since in a browser the one around it draws nothing. */}
      <View>
        <Inline style={[styles.row, isFocused && field.focused]}>
          <Icon glyph={Plus} color="muted" />
          <View style={styles.body}>
            <Text aria-hidden color="muted">
              {text === '' && label}
            </Text>
            <Input
              ref={focus.registerNewRow}
              aria-label={t('line.new')}
              value={text}
              onChangeText={limit.onChangeText}
              enterKeyHint="next"
              submitBehavior="submit"
              blurOnSubmit={false}
              onSubmitEditing={takeMarked}
              onKeyPress={onKeyPress}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
              style={[field.input, styles.input]}
            />
          </View>
        </Inline>
        {limit.refusal ? <FieldError message={limit.refusal} /> : null}
        {description !== '' && (
          <View style={styles.choices}>
            <View role="radiogroup" aria-label={t('line.new')}>
              {choices.map((choice) => (
                <View
                  key={keyOf(choice)}
                  style={[styles.choice, choice === marked && styles.marked]}
                >
                  {choice === 'asTyped' ? (
                    <Row
                      role="radio"
                      aria-checked={choice === marked}
                      icon={Pencil}
                      title={t('desk.asTyped', { description })}
                      titleLines={1}
                      detail={t('desk.unitHint')}
                      onPress={() => take(choice)}
                    />
                  ) : (
                    <SuggestionRow
                      suggestion={choice}
                      header={header}
                      selected={choice === marked}
                      onPress={() => take(choice)}
                    />
                  )}
                </View>
              ))}
            </View>
            <Text aria-live="polite" variant="caption" numberOfLines={1} style={styles.hint}>
              {t('desk.enterAdds', {
                description: typeof marked === 'object' ? marked.description : description,
              })}
            </Text>
          </View>
        )}
      </View>
    </OverKeyboard>
  );
});

const useStyles = makeStyles((colors) => ({
  row: {
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  body: { flex: 1, minHeight: TARGET, justifyContent: 'center' },
  input: { position: 'absolute', width: '100%', height: '100%', padding: 0 },
  choices: {
    position: 'absolute',
    bottom: '100%',
    width: '100%',
    maxWidth: 620,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.sunken,
  },
  choice: { borderWidth: 2, borderColor: colors.surface },
  marked: { borderColor: colors.text },
  hint: { paddingHorizontal: space.lg, paddingVertical: space.xs },
}));
