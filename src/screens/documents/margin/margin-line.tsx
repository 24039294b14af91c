import { useMemo } from 'react';

import { useSettings } from '@/data/reads';
import type { Document } from '@/domain/documents/document';
import { isForClient } from '@/domain/documents/kinds';
import { isMarginLow, marginOf } from '@/domain/pricing/margin';
import { FigureLine } from '@/ui/layout/figure-line';
import { Stack } from '@/ui/layout/layout';
import { joinDetails } from '@/ui/lists/details';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';
import { makeStyles, RADIUS, space } from '@/ui/theme/theme';

/** Draws nothing, and works nothing out, unless the user has asked to see the margin. */
export function MarginLine({ document }: { document: Document }) {
  const isShown = useSettings().showMargin && isForClient(document.header);
  return isShown ? <Figures document={document} /> : null;
}

function Figures({ document }: { document: Document }) {
  const { t, format } = useLocale();
  const { marginFloor } = useSettings();
  const styles = useStyles();
  const margin = useMemo(() => marginOf(document), [document]);
  const { amount, rate, linesWithCost, linesWithoutCost } = margin;
  if (linesWithCost === 0) {
    return (
      <Text variant="detail" style={styles.box}>
        {t('margin.noCosts')}
      </Text>
    );
  }

  const isLow = isMarginLow(margin, marginFloor);
  const color = isLow ? 'danger' : 'text';
  const warning =
    amount < 0n
      ? t('margin.loss')
      : t('margin.belowFloor', { floor: format.percent(marginFloor ?? 0) });
  const notes = joinDetails(
    isLow && warning,
    linesWithoutCost > 0 && t('margin.withoutCost', { count: linesWithoutCost }),
  );
  return (
    <Stack gap="none" style={[styles.box, isLow && styles.low]}>
      <FigureLine
        variant="strong"
        color={color}
        label={t('margin.title') + (rate === null ? '' : ` ${format.percent(rate)}`)}
        figure={format.amount(amount, document.header.decimals)}
      />
      {notes !== '' && (
        <Text variant="caption" color={color}>
          {notes}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  box: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: RADIUS,
    backgroundColor: colors.neutralFill,
  },
  low: { backgroundColor: colors.dangerFill },
}));
