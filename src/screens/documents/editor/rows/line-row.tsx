import { memo } from 'react';

import { isPriceMissing } from '@/domain/documents/document';
import { KINDS } from '@/domain/documents/kinds';
import { lacksQuantity } from '@/domain/documents/line';
import { isUnnamed } from '@/domain/documents/readiness';
import { Touchable } from '@/ui/controls/touchable';
import { Box } from '@/ui/layout/box';
import { joinDetails } from '@/ui/lists/details';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';
import { useTextSize } from '@/ui/theme/text-size';
import { makeStyles, space, TARGET } from '@/ui/theme/theme';

import { MeasureShortcut } from '../../measure/measure-shortcut';
import { rateText, useLineFacts } from './line-facts';
import { OptionToggle } from './option-toggle';
import { QuantityBox } from './quantity-box';
import { type LineRowProps, useLineRow } from './use-line-row';

/** A line on a phone. A screen holds ten, so a plain one is made of as few views as it can be. */
export const LineRow = memo(function LineRow(props: LineRowProps) {
  const { kind, line, amount, readOnly } = props;
  const locale = useLocale();
  const styles = useStyles();
  const { isCramped } = useTextSize();
  const { name, ink, input, source, notices, openLine } = useLineRow(props);
  const { hasTotals } = KINDS[kind];
  const rate = joinDetails(!hasTotals && line.code, rateText(props, locale), useLineFacts(props));

  const summaryStyle = [styles.summary, isCramped && styles.ownLine];
  const summary = (
    <>
      <Text
        variant="strong"
        color={isUnnamed(line) ? 'danger' : ink}
        numberOfLines={3}
        style={styles.ownLine}
      >
        {name}
      </Text>
      {rate ? (
        <Text
          variant="detail"
          color={isPriceMissing(line, kind) || lacksQuantity(line) ? 'danger' : 'muted'}
          style={isCramped ? styles.ownLine : styles.rate}
        >
          {rate}
        </Text>
      ) : null}
      {hasTotals && (
        <Text variant="strong" color={ink} figure style={styles.amount}>
          {locale.format.amount(amount, props.decimals)}
        </Text>
      )}
    </>
  );

  return (
    <Box style={[styles.row, props.isOutsideSections && styles.apart]}>
      <QuantityBox {...props} {...{ input, source }} />
      {readOnly ? (
        <Box style={summaryStyle}>{summary}</Box>
      ) : (
        <Touchable style={summaryStyle} onPress={openLine}>
          {summary}
        </Touchable>
      )}
      {(props.offersMeasuring || props.isOption) && (
        <Box style={styles.controls}>
          {props.offersMeasuring && <MeasureShortcut documentId={props.documentId} line={line} />}
          {props.isOption && <OptionToggle {...props} />}
        </Box>
      )}
      {notices && <Box style={styles.notices}>{notices}</Box>}
    </Box>
  );
});

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  apart: { marginTop: space.sm },
  summary: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    alignContent: 'center',
    justifyContent: 'flex-start',
    columnGap: space.sm,
    minHeight: TARGET,
  },
  ownLine: { flexBasis: '100%' },
  rate: { flexGrow: 1, flexBasis: '40%' },
  amount: { marginLeft: 'auto' },
  controls: { flexBasis: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  notices: { flexGrow: 1, flexBasis: '100%', marginHorizontal: -space.lg, paddingTop: space.xs },
}));
