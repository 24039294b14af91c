import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { priceRuleOf } from '@/domain/bills/source';
import { isPriceMissing } from '@/domain/documents/document';
import { KINDS } from '@/domain/documents/kinds';
import { isGoods } from '@/domain/documents/line';
import { isUnnamed } from '@/domain/documents/readiness';
import { givePrice } from '@/domain/known-prices/positions';
import { bindNumber } from '@/parts/document/bind-field';
import { priceEntry } from '@/parts/document/price-entry';
import { Touchable } from '@/ui/controls/touchable';
import { useNumberEntry } from '@/ui/forms/fields/use-number-entry';
import { Inline } from '@/ui/layout/layout';
import { joinDetails } from '@/ui/lists/details';
import { useRowStyles } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';
import { space, TARGET } from '@/ui/theme/theme';

import { useTableStyles, WideRow } from '../table';
import { rateText, useLineFacts } from './line-facts';
import { NumberChip } from './number-chip';
import { OptionToggle } from './option-toggle';
import { EntryProblem, type LineRowProps, useLineRow } from './use-line-row';

/** A line on a tablet or desktop, where there is room to type its price in place too. */
export const TableRow = memo(function TableRow(props: LineRowProps) {
  const { open, kind, line, amount, readOnly, invalidQuantity, invalidPrice } = props;
  const locale = useLocale();
  const { t, format } = locale;
  const table = useTableStyles();
  const { name, ink, quantity, notices, openLine } = useLineRow(props);
  const key = `${line.id}/unitPrice` as const;
  const { header } = open.getState().document;
  const price = useNumberEntry({
    ...priceEntry(priceRuleOf(header, line), header.currency, format),
    optional: true,
    ...bindNumber(
      { open, invalidText: { [key]: invalidPrice } },
      key,
      isGoods(line) ? line.unitPrice : null,
      (unitPrice) => givePrice(line.id, { unitPrice }),
    ),
  });

  const hasTypedPrice = !readOnly && isGoods(line);
  const hasNotices = !!notices || (invalidQuantity ?? invalidPrice) !== undefined;
  const detail = joinDetails(line.code, useLineFacts(props), line.note);
  const summary = (
    <View style={styles.summary}>
      <Text variant="strong" color={isUnnamed(line) ? 'danger' : ink} numberOfLines={3}>
        {name}
      </Text>
      {detail ? (
        <Text variant="detail" numberOfLines={1}>
          {detail}
        </Text>
      ) : null}
    </View>
  );

  return (
    <View style={useRowStyles().row}>
      <Inline role="row" gap="md" style={table.cells}>
        <Inline role="cell" wrap style={[table.description, styles.description]}>
          <View style={styles.text}>
            {readOnly ? summary : <Touchable onPress={openLine}>{summary}</Touchable>}
          </View>
          {props.isOption && <OptionToggle {...props} />}
        </Inline>
        <View role="cell" style={table.quantity}>
          {quantity}
        </View>
        <View role="cell" style={table.unitPrice}>
          {hasTypedPrice ? (
            <NumberChip
              label={t('editor.priceOf', { line: line.description })}
              input={price.input}
              isInvalid={invalidPrice !== undefined}
              focus={props.focus}
              lineId={line.id}
              column="unitPrice"
            />
          ) : (
            <Text variant="detail" figure>
              {rateText(props, locale)}
            </Text>
          )}
        </View>
        {KINDS[kind].hasTotals && (
          <View role="cell" style={table.amount}>
            <Text variant="strong" color={ink} figure>
              {format.amount(amount, props.decimals)}
            </Text>
            {hasTypedPrice && isPriceMissing(line, kind) && (
              <Text variant="caption" color="danger" figure>
                {t('editor.priceMissing')}
              </Text>
            )}
          </View>
        )}
      </Inline>
      {hasNotices && (
        <WideRow>
          <EntryProblem {...price} />
          {notices}
        </WideRow>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  description: { rowGap: 0 },
  text: { flexGrow: 1, flexBasis: 110 },
  summary: { minHeight: TARGET, justifyContent: 'center', paddingVertical: space.xs },
});
