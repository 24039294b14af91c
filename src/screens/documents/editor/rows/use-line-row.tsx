import { StyleSheet } from 'react-native';

import { useNavigator } from '@/data/navigation';
import { wholeTextInBrief } from '@/domain/catalogue/parent-text';
import { changeLine, changeQuantity, moveLine } from '@/domain/documents/edits';
import {
  type ChargeLine,
  hasTypedQuantity,
  isCredit,
  isGoods,
  isMeasured,
  lacksQuantity,
  numbered,
  quantityRuleOf,
  shownQuantity,
} from '@/domain/documents/line';
import { hasNameLeftOut, isHalfMeasured, isUnnamed } from '@/domain/documents/readiness';
import { splitOffUnit, takesTypedUnit } from '@/domain/documents/typed-quantity';
import type { Cents } from '@/domain/numbers/decimal';
import { readTypedNumber } from '@/domain/numbers/typed-number';
import { LEFT_OUT } from '@/domain/text';
import { bindNumber } from '@/parts/document/bind-field';
import { Button } from '@/ui/controls/button';
import { FieldError } from '@/ui/forms/fields/field-frame';
import { Readings } from '@/ui/forms/fields/number-field';
import { useNumberEntry } from '@/ui/forms/fields/use-number-entry';
import { Inline, Stack } from '@/ui/layout/layout';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';
import { space } from '@/ui/theme/theme';

import { MeasuredChip } from '../../measure/measured-chip';
import type { CellFocus } from '../cell-focus';
import type { RowProps } from './heading-row';
import { NumberChip } from './number-chip';

export interface LineRowProps extends RowProps<ChargeLine> {
  focus: CellFocus;
  invalidQuantity: string | undefined;
  invalidPrice: string | undefined;
  /** For a percent line: the sum that it is taken from, and whether it misses some work. */
  percentBase: Cents | undefined;
  hasWorkBelow: boolean;
  /** An option that was moved into a choice is an alternative there, with no box of its own. */
  isOption: boolean;
  /** The client's bill states it, and is locked. */
  hasFixedQuantity: boolean;
  /** No section's sum holds a percent line, so it is set apart from them. */
  isOutsideSections: boolean;
  /** Once one line is measured, the others are a tap from it. */
  offersMeasuring: boolean;
  /** Null where no tax is charged. */
  taxName: string | null;
}

/** The parts of a line that a phone's row and a table's row both have, and lay out differently. */
export function useLineRow(props: LineRowProps) {
  const { open, focus, documentId, line, readOnly, invalidQuantity } = props;
  const { t, format } = useLocale();
  const navigation = useNavigator();
  const key = `${line.id}/quantity` as const;
  const rule = quantityRuleOf(line);
  const entry = useNumberEntry({
    rule,
    ...(takesTypedUnit(line) && {
      notation: {
        read: (text) => readTypedNumber(splitOffUnit(text).figure, rule, format.decimalMark),
        write: (value) => format.entry(value, rule),
      },
      onRead(quantity, text) {
        const { unit } = splitOffUnit(text);
        open.type(key, changeLine(line.id, { quantity, ...(unit && { unit }) }));
      },
    }),
    optional: !!line.bill?.openQuantity,
    ...bindNumber(
      { open, invalidText: { [key]: invalidQuantity } },
      key,
      shownQuantity(line),
      (quantity) => changeQuantity(line, quantity),
    ),
  });

  const isFree = !readOnly && !props.hasFixedQuantity;
  const isMeasurable = isFree && isGoods(line) && isMeasured(line);
  const isTyped = isFree && hasTypedQuantity(line);
  const lacks = [
    hasNameLeftOut(line) && t('editor.nameLeftOut', { mark: LEFT_OUT }),
    isHalfMeasured(line) && t('measure.unfinished'),
  ].filter((message) => message !== false);
  const hasNotices = !!entry.error || lacks.length > 0 || (props.hasWorkBelow && !readOnly);

  function quantity() {
    if (isMeasurable) return <MeasuredChip documentId={documentId} line={line} />;
    if (!isTyped) {
      const text = lacksQuantity(line)
        ? format.unit(line.unit)
        : format.quantity(Number(line.quantity), line.unit);
      return <Text variant="strong">{text}</Text>;
    }
    return (
      <NumberChip
        label={t('editor.quantityOf', { line: line.description })}
        unit={format.unit(line.unit, Number(line.quantity))}
        input={entry.input}
        isInvalid={invalidQuantity !== undefined}
        focus={focus}
        lineId={line.id}
        column="quantity"
      />
    );
  }

  return {
    name: isUnnamed(line) ? t('editor.unfinished') : nameOf(line),
    ink: props.isCounted ? 'text' : 'muted',
    quantity: quantity(),
    input: entry.input,
    source: isTyped ? 'typed' : isMeasurable ? 'measured' : 'fixed',
    notices: hasNotices && (
      <>
        <EntryProblem {...entry} />
        {lacks.map((message) => (
          <Stack key={message} style={styles.problem}>
            <FieldError message={message} />
          </Stack>
        ))}
        {props.hasWorkBelow && !readOnly && (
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
      </>
    ),
    openLine: () =>
      isCredit(line)
        ? navigation.push('Credit', { id: documentId })
        : navigation.push('Line', { id: documentId, lineId: line.id }),
  } as const;
}

function nameOf({ bill, description }: ChargeLine): string {
  if (!bill?.parentText) return numbered({ bill, description });
  return numbered({ bill, description: wholeTextInBrief({ ...bill, description }) });
}

export function EntryProblem({ error, readings }: ReturnType<typeof useNumberEntry>) {
  if (!error) return null;
  return (
    <Stack gap="sm" style={styles.problem}>
      <FieldError message={error} />
      <Readings readings={readings} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  problem: { paddingHorizontal: space.lg, paddingBottom: space.md },
  advice: { paddingLeft: space.lg, paddingRight: space.sm },
  adviceText: { flex: 1 },
});
