import Grip from 'lucide-react-native/icons/grip-vertical';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { memo } from 'react';
import { View, type ViewInstance } from 'react-native';

import { foundLines, isSearching } from '@/data/document/view';
import { withContents } from '@/domain/documents/arranging/moving';
import { withTicked } from '@/domain/documents/arranging/selection';
import { KINDS } from '@/domain/documents/kinds';
import { isCharge, isGoods, isSection, lacksQuantity } from '@/domain/documents/line';
import { Touchable } from '@/ui/controls/touchable';
import { joinDetails } from '@/ui/lists/details';
import { Icon } from '@/ui/theme/icon';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';
import { useTextSize } from '@/ui/theme/text-size';
import { makeStyles, space, TARGET } from '@/ui/theme/theme';

import { FoldButton, nameOf, type RowProps } from '../editor/rows/heading-row';
import { useTableStyles, WideRow } from '../editor/table';

/** The rows that are drawn, by their lines' ids, so that a drag can tell which it is over. */
export type DrawnRows = Map<string, ViewInstance>;

interface Props extends RowProps {
  isSelected: boolean;
  isInTable: boolean;
  hasGrip: boolean;
  drawn: DrawnRows;
}

/** A line or a heading while lines are being selected and moved. */
export const SelectRow = memo(function SelectRow(props: Props) {
  const { open, kind, line, amount, decimals, number, isSelected, isInTable, drawn } = props;
  const { t, format } = useLocale();
  const [styles, table] = [useStyles(), useTableStyles()];
  const { isCramped } = useTextSize();

  function toggle() {
    const { document, view } = open.getState();
    let ids = [line.id];
    if (isSearching(view) && isSection(line)) {
      // What the search hides must not be changed or deleted unseen.
      const found = foundLines(document.lines, view.query ?? '');
      ids = [...withContents(document.lines, ids)].filter((id) => found.has(id));
    }
    const selected = view.selected ?? new Set();
    const isTicked = !ids.every((id) => selected.has(id));
    open.changeView({ selected: withTicked(document.lines, selected, ids, isTicked) });
  }

  const quantity =
    isCharge(line) && !lacksQuantity(line) ? format.quantity(Number(line.quantity), line.unit) : '';
  const price =
    isGoods(line) && line.unitPrice !== null ? format.price(line.unitPrice, decimals) : '';
  const sum = isCharge(line) || amount !== 0n ? format.amount(amount, decimals) : '';
  const { hasTotals } = KINDS[kind];
  const detail = joinDetails(
    !isInTable && quantity + (price && ` × ${price}`),
    lacksQuantity(line) && t('bill.quantityMissing'),
    !isInTable && isCramped && hasTotals && sum,
    isSection(line) && line.choice !== null && t('editor.chooseOne'),
    !props.isCounted && !(isCharge(line) && line.option) && t('editor.notChosen'),
    isCharge(line) && line.option !== null && t(`editor.option.${line.option}`),
    isCharge(line) &&
      line.vatRate !== null &&
      `${t('settings.tax')} ${format.percent(line.vatRate)}`,
  );
  const variant = isSection(line) ? 'label' : 'strong';

  const row = (
    <View
      ref={(view) => void (view ? drawn.set(line.id, view) : drawn.delete(line.id))}
      style={[styles.row, !isSection(line) && styles.line, isSelected && styles.selected]}
    >
      <View style={styles.grip}>{props.hasGrip && <Icon glyph={Grip} color="muted" />}</View>
      <Touchable
        repeats
        role="checkbox"
        aria-checked={isSelected}
        style={styles.body}
        onPress={toggle}
      >
        <Icon glyph={isSelected ? SquareCheck : Square} size={24} />
        <View style={styles.texts}>
          <Text variant={variant} color={props.isCounted ? 'text' : 'muted'} numberOfLines={2}>
            {number ? `${number} ${nameOf(line, t)}` : nameOf(line, t)}
          </Text>
          {detail ? <Text variant="detail">{detail}</Text> : null}
        </View>
        {isInTable && isCharge(line) && (
          <>
            <Text figure style={table.quantity}>
              {quantity}
            </Text>
            <Text figure style={table.unitPrice}>
              {price}
            </Text>
          </>
        )}
        {hasTotals && !isCramped && (
          <Text variant={variant} figure style={isInTable && table.amount}>
            {sum}
          </Text>
        )}
      </Touchable>
      {props.isFolded !== undefined && <FoldButton {...props} />}
    </View>
  );
  return isInTable ? <WideRow>{row}</WideRow> : row;
});

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.divider },
  line: { paddingRight: space.lg, backgroundColor: colors.surface },
  selected: { backgroundColor: colors.infoFill },
  grip: { width: TARGET, alignItems: 'center', justifyContent: 'center' },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: 6 },
  texts: { flex: 1 },
}));
