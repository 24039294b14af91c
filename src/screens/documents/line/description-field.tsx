import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { KINDS } from '@/domain/documents/kinds';
import { fieldsOf, isGoods, isMeasured, type Line } from '@/domain/documents/line';
import type { Suggestion } from '@/domain/known-prices/suggestions';
import { ONE_UNIT } from '@/domain/numbers/decimal';
import type { DocumentProps } from '@/parts/document/with-document';
import { SuggestionRow } from '@/parts/known-prices/suggestion-row';
import { useLineSuggestions, useSuggestedLine } from '@/parts/known-prices/use-line-suggestions';
import { TextField } from '@/ui/forms/fields/text-field';
import { useLocale } from '@/ui/theme/locale';
import { RADIUS } from '@/ui/theme/theme';

import type { LineDraft } from './use-line-draft';

/** A suggestion brings its own unit and price, so it is offered only while it would overwrite no figure. */
function hasNoFigures(line: Line): boolean {
  return (
    isGoods(line) && line.unitPrice === null && line.quantity === ONE_UNIT && !isMeasured(line)
  );
}

/** A line's description, above the items and past lines that it may be meant for. */
export function DescriptionField({ open, state, draft }: DocumentProps & { draft: LineDraft }) {
  const { header } = state.document;
  const { line, descriptionField: field } = draft;
  const { t } = useLocale();
  const [isTyped, setIsTyped] = useState(false);
  const suggestions = useLineSuggestions(header, isTyped && hasNoFigures(line) ? field.value : '');
  const lineFrom = useSuggestedLine();

  async function take(suggestion: Suggestion) {
    const suggested = fieldsOf(await lineFrom(suggestion, KINDS[header.kind].lineKind));
    const { id: _id, depth: _depth, option: _option, ...fields } = suggested;
    const own = draft.fields;
    setIsTyped(false);
    open.edit(
      draft.change({
        ...fields,
        code: own.code || fields.code,
        note: own.note || fields.note,
        cost: own.cost ?? fields.cost,
        vatRate: own.vatRate ?? fields.vatRate,
        isAllowance: own.isAllowance || fields.isAllowance,
      }),
    );
  }

  return (
    <>
      <TextField
        multiline
        label={t('line.description')}
        {...field}
        onChangeText={(text) => {
          setIsTyped(true);
          field.onChangeText(text);
        }}
      />
      {suggestions.length > 0 && (
        <View role="group" aria-label={t('known.suggestions')} style={styles.suggestions}>
          {/* By place, so that a keystroke rewrites the rows and need not mount them again. */}
          {suggestions.map((suggestion, place) => (
            <SuggestionRow
              key={place}
              {...{ suggestion, header }}
              onPress={() => take(suggestion)}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ suggestions: { borderRadius: RADIUS, overflow: 'hidden' } });
