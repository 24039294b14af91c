import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  isSection,
  lacksQuantity,
  type Line,
  numbered,
  parentTextOf,
} from '@/domain/documents/line';
import type { Position } from '@/domain/known-prices/positions';
import { Button } from '@/ui/controls/button';
import { Inline, Stack } from '@/ui/layout/layout';
import { joinDetails } from '@/ui/lists/details';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';
import { useIsDesk } from '@/ui/theme/use-is-desk';

/** Longer texts start folded, so that the suggestions stay in view above the keypad. */
const FOLDING = { phone: { length: 160, lines: 2 }, desk: { length: 900, lines: 10 } };

/** What the client asks for, under the heading that it stands in. */
export function PositionText({ position, lines }: { position: Position; lines: readonly Line[] }) {
  const { t, format } = useLocale();
  const [isWhole, setIsWhole] = useState(false);
  const { note, depth, unit, option, bill } = position;
  const parentText = parentTextOf(position);
  const heading = lines
    .slice(0, lines.indexOf(position))
    .findLast((line) => isSection(line) && line.depth < depth);
  const shown = FOLDING[useIsDesk() ? 'desk' : 'phone'];
  const isFolded = !isWhole && Math.max(note.length, parentText.length) > shown.length;
  const folding = { numberOfLines: isFolded ? shown.lines : undefined };

  return (
    <Stack padded gap="xs" style={styles.text}>
      {heading && <Text variant="caption">{numbered(heading)}</Text>}
      {parentText ? <Text {...folding}>{parentText}</Text> : null}
      <Text variant="strong" role="heading" aria-level={2} aria-live="polite">
        {numbered(position)}
      </Text>
      {note ? (
        <Text variant="detail" {...folding}>
          {note}
        </Text>
      ) : null}
      <Inline wrap style={styles.facts}>
        <Text variant="label">
          {joinDetails(
            position.kind === 'work' &&
              !lacksQuantity(position) &&
              format.quantity(position.quantity, unit),
            position.code,
            option !== null &&
              t(bill?.isAlternative ? 'bill.kind.alternative' : 'bill.kind.optional'),
          )}
        </Text>
        {isFolded && (
          <Button variant="quiet" label={t('known.wholeText')} onPress={() => setIsWhole(true)} />
        )}
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  text: { paddingBottom: 0 },
  facts: { justifyContent: 'space-between' },
});
