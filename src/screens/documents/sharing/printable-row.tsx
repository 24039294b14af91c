import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { View } from 'react-native';

import type { OptionState } from '@/domain/documents/line';
import { isOpenOption, type PrintedRow } from '@/domain/documents/printable';
import { Touchable } from '@/ui/controls/touchable';
import { Inline, Spread, Stack } from '@/ui/layout/layout';
import { Icon } from '@/ui/theme/icon';
import { Text } from '@/ui/theme/text';
import { makeStyles, space } from '@/ui/theme/theme';

/** Told the state that the reader wants. */
export type ToggleOption = (lineId: string, state: OptionState) => unknown;

export function PrintableRow({
  row,
  onToggleOption,
}: {
  row: PrintedRow;
  onToggleOption?: ToggleOption;
}) {
  const styles = useStyles();
  const { description, amount, details = [], option } = row;
  const isSection = row.kind === 'section';
  const isOpen = isOpenOption(row);
  const weight = isSection && styles.bold;
  const content = (
    <>
      <Spread
        style={styles.top}
        aside={
          amount && (
            <Text variant="large" figure color={isOpen ? 'muted' : 'text'} style={weight}>
              {amount.text}
            </Text>
          )
        }
      >
        <Text
          role={isSection ? 'heading' : undefined}
          aria-level={isSection ? 2 : undefined}
          variant="large"
          style={weight}
        >
          {description}
        </Text>
      </Spread>
      {[workingOf(row), ...details].filter(Boolean).map((detail, index) => (
        <Text key={index} color="muted">
          {detail}
        </Text>
      ))}
      {option && (
        <Inline style={[styles.option, !isOpen && styles.chosen]}>
          <Icon glyph={isOpen ? Square : SquareCheck} size={24} />
          <Stack grow>
            <Text variant="strong">{option.caption}</Text>
          </Stack>
        </Inline>
      )}
    </>
  );

  if (!option || !onToggleOption) {
    return <View style={isSection ? styles.section : styles.row}>{content}</View>;
  }
  return (
    <Touchable
      role="checkbox"
      aria-checked={!isOpen}
      onPress={() => onToggleOption(option.lineId, isOpen ? 'chosen' : 'open')}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

/** "W1 · 12.5 m² × 40.00", with as much of it as the reader may see. */
function workingOf({ code, packs, quantity, unit, unitPrice }: PrintedRow): string {
  const measure =
    quantity && `${quantity.text}\u00a0${unit}${unitPrice ? ` × ${unitPrice.text}` : ''}`;
  return [code, packs, measure].filter(Boolean).join(' · ');
}

const useStyles = makeStyles((colors) => ({
  row: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  section: { padding: space.lg, paddingBottom: space.sm },
  top: { alignItems: 'flex-start' },
  bold: { fontWeight: '700' },
  option: {
    marginTop: space.sm,
    padding: space.md,
    borderRadius: space.sm,
    backgroundColor: colors.warningFill,
  },
  chosen: { backgroundColor: colors.successFill },
}));
