import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { isCredit } from '@/domain/credits';
import type { Cents } from '@/domain/decimal';
import { KINDS } from '@/domain/document';
import { changeLine, moveLine } from '@/domain/document-edits';
import { hasTypedQuantity, quantityRule } from '@/domain/line';
import type { OpenDocument } from '@/store/documents/open-document';
import { Button } from '@/ui/button';
import { FieldError } from '@/ui/fields/field-frame';
import { Readings } from '@/ui/fields/number-field';
import { useNumberEntry } from '@/ui/fields/use-number-entry';
import { Inline, Stack } from '@/ui/layout';
import { useLocale } from '@/ui/locale';
import { useRowStyles } from '@/ui/row';
import { Text } from '@/ui/text';
import { space, TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { useNavigator } from '../../common/navigation';
import { bindNumber } from '../bind-field';
import { MeasuredChip } from '../measure/measured-chip';
import type { RowProps } from './heading-row';
import { LineRate } from './line-rate';
import { OptionToggle } from './option-toggle';
import { QuantityChip, QuantityLabel } from './quantity-chip';
import type { QuantityFocus } from './use-quantity-focus';

export interface LineRowProps extends RowProps {
  open: OpenDocument;
  focus: QuantityFocus;
  invalidQuantity: string | undefined;
  /** For a percent line: the sum that it is taken from, and whether it misses some work. */
  percentBase: Cents | undefined;
  hasWorkBelow: boolean;
  /** Null where no tax is charged. */
  taxName: string | null;
}

export const LineRow = memo(function LineRow(props: LineRowProps) {
  // The list reuses a row for other lines, which must not inherit what was being typed.
  return <Content key={props.line.id} {...props} />;
});

function Content(props: LineRowProps) {
  const { open, focus, documentId, kind, line, amount, readOnly, hasWorkBelow } = props;
  const { t, format } = useLocale();
  const navigation = useNavigator();
  const key = `${line.id}/quantity` as const;
  const { input, error, readings } = useNumberEntry({
    rule: quantityRule(line.unit),
    ...bindNumber(
      { open, invalidText: { [key]: props.invalidQuantity } },
      key,
      line.quantity,
      (quantity) => changeLine(line.id, { quantity }),
    ),
  });

  const openLine = () =>
    isCredit(line)
      ? navigation.push('Credit', { id: documentId })
      : navigation.push('Line', { id: documentId, lineId: line.id });

  const ink = line.option === 'open' ? 'muted' : 'text';
  const summary = (
    <Inline gap="md" style={styles.summary}>
      <Stack grow gap="none">
        {kind === 'product' && line.code ? <Text variant="detail">{line.code}</Text> : null}
        <Text variant="strong" color={ink} numberOfLines={3}>
          {line.description}
        </Text>
      </Stack>
      {KINDS[kind].hasTotals && (
        <Text variant="strong" color={ink} figure>
          {format.money(amount)}
        </Text>
      )}
    </Inline>
  );

  return (
    <View style={useRowStyles().row}>
      {readOnly ? summary : <Touchable onPress={openLine}>{summary}</Touchable>}
      <Inline wrap style={styles.controls}>
        {hasTypedQuantity(line) && !readOnly ? (
          <QuantityChip
            {...{ line, input, focus }}
            isInvalid={props.invalidQuantity !== undefined}
          />
        ) : line.measurements && !readOnly ? (
          <MeasuredChip documentId={documentId} line={line} />
        ) : (
          <QuantityLabel line={line} />
        )}
        <LineRate {...props} />
        {line.option && <OptionToggle {...props} />}
      </Inline>
      {error ? (
        <Stack gap="sm" style={styles.problem}>
          <FieldError message={error} />
          <Readings readings={readings} />
        </Stack>
      ) : null}
      {hasWorkBelow && !readOnly && (
        <Inline style={styles.advice}>
          <Text variant="detail" color="warning" style={styles.adviceText}>
            {t('editor.missesWork')}
          </Text>
          <Button
            variant="quiet"
            label={t('editor.moveToEnd')}
            onPress={() => open.edit(moveLine(line.id, Infinity))}
          />
        </Inline>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The controls lie over the summary's foot, so that all of the row around them opens the line.
  summary: {
    alignItems: 'flex-start',
    paddingHorizontal: space.lg,
    paddingTop: 10,
    paddingBottom: TARGET,
  },
  controls: {
    marginTop: -TARGET - 2,
    minHeight: TARGET + 2,
    paddingHorizontal: space.lg,
    rowGap: 0,
    pointerEvents: 'box-none',
  },
  problem: { paddingHorizontal: space.lg, paddingBottom: space.md },
  advice: { paddingLeft: space.lg, paddingRight: space.sm },
  adviceText: { flex: 1 },
});
