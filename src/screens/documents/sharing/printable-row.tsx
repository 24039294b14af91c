import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { View } from 'react-native';

import { changeLine, type Edit, pickAlternative } from '@/domain/documents/edits';
import type { PrintedRow } from '@/domain/documents/printable';
import { Touchable } from '@/ui/controls/touchable';
import { Inline, Spread, Stack } from '@/ui/layout/layout';
import { Icon } from '@/ui/theme/icon';
import { Text } from '@/ui/theme/text';
import { makeStyles, space } from '@/ui/theme/theme';

/** Given the edit that makes the reader's choice. */
export type OnChoose = (choice: Edit) => unknown;

export function PrintableRow({ row, onChoose }: { row: PrintedRow; onChoose?: OnChoose }) {
  const styles = useStyles();
  const { description, amount, details = [], isLeftOut } = row;
  const offer = offerOf(row);
  const isSection = row.kind === 'section';
  const weight = isSection && styles.bold;
  const content = (
    <>
      <Spread
        style={styles.top}
        aside={
          amount && (
            <Text variant="large" figure color={isLeftOut ? 'muted' : 'text'} style={weight}>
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
      {offer && (
        <Inline style={[styles.option, offer.isTaken && styles.chosen]}>
          <Icon glyph={offer.glyph} size={24} />
          <Stack grow>
            <Text variant="strong">{offer.caption}</Text>
          </Stack>
        </Inline>
      )}
    </>
  );

  if (!offer || !onChoose) {
    return <View style={isSection ? styles.section : styles.row}>{content}</View>;
  }
  return (
    <Touchable
      role={offer.role}
      aria-checked={offer.isTaken}
      onPress={() => onChoose(offer.choice)}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

/** An option is ticked on and off. An alternative is picked, which clears the others. */
function offerOf({ option, alternative }: PrintedRow) {
  if (alternative) {
    const { sectionId, lineId, isPicked: isTaken, caption } = alternative;
    const choice = pickAlternative(sectionId, lineId);
    return {
      role: 'radio',
      glyph: isTaken ? CircleDot : Circle,
      isTaken,
      caption,
      choice,
    } as const;
  }
  if (!option) return null;
  const { lineId, state, caption } = option;
  const isTaken = state === 'chosen';
  const choice = changeLine(lineId, { option: isTaken ? 'open' : 'chosen' });
  return {
    role: 'checkbox',
    glyph: isTaken ? SquareCheck : Square,
    isTaken,
    caption,
    choice,
  } as const;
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
