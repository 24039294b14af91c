import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { KINDS } from '@/domain/documents/kinds';
import { isUnnamed } from '@/domain/documents/readiness';
import { Touchable } from '@/ui/controls/touchable';
import { Inline, Spread } from '@/ui/layout/layout';
import { useRowStyles } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';
import { space, TARGET } from '@/ui/theme/theme';

import { MeasureShortcut } from '../measure/measure-shortcut';
import { LineRate } from './line-rate';
import { OptionToggle } from './option-toggle';
import { type LineRowProps, useLineRow } from './use-line-row';

export const LineRow = memo(function LineRow(props: LineRowProps) {
  const { kind, line, amount, readOnly } = props;
  const { format } = useLocale();
  const { name, ink, quantity, notices, openLine } = useLineRow(props);

  const summary = (
    <Spread
      style={styles.summary}
      aside={
        KINDS[kind].hasTotals && (
          <Text variant="strong" color={ink} figure>
            {format.amount(amount, props.decimals)}
          </Text>
        )
      }
    >
      {!KINDS[kind].hasTotals && line.code ? <Text variant="detail">{line.code}</Text> : null}
      <Text variant="strong" color={isUnnamed(line) ? 'danger' : ink} numberOfLines={3}>
        {name}
      </Text>
    </Spread>
  );

  return (
    <View style={[useRowStyles().row, props.isOutsideSections && styles.apart]}>
      {readOnly ? summary : <Touchable onPress={openLine}>{summary}</Touchable>}
      <Inline wrap style={styles.controls}>
        {quantity}
        <LineRate {...props} />
        {props.offersMeasuring && <MeasureShortcut documentId={props.documentId} line={line} />}
        {props.isOption && <OptionToggle {...props} />}
      </Inline>
      {notices}
    </View>
  );
});

const styles = StyleSheet.create({
  apart: { marginTop: space.sm },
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
    alignContent: 'center',
    pointerEvents: 'box-none',
  },
});
