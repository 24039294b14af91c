import { StyleSheet } from 'react-native';

import { useSettings } from '@/data/reads';
import { decimalsOf } from '@/domain/numbers/currency';
import type { Quantity } from '@/domain/numbers/decimal';
import type { Offer } from '@/domain/ordering/offers';
import { isTooLarge, type Need } from '@/domain/ordering/plan';
import { useAreCostsHidden } from '@/parts/common/hidden-costs';
import { describeSources } from '@/parts/ordering/describe';
import { Touchable } from '@/ui/controls/touchable';
import type { Action } from '@/ui/controls/use-action';
import { Badge } from '@/ui/layout/badge';
import { FigureLine } from '@/ui/layout/figure-line';
import { Inline, Spread, Stack } from '@/ui/layout/layout';
import { joinDetails } from '@/ui/lists/details';
import { useRowStyles } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';
import { useTextSize } from '@/ui/theme/text-size';
import { space } from '@/ui/theme/theme';

interface Props {
  need: Need;
  /** Each supplier's, where there is more than one. */
  offers: readonly Offer[] | undefined;
  onPress: Action;
}

export function NeedRow({ need, offers, onPress }: Props) {
  const locale = useLocale();
  const { currency } = useSettings();
  const showsCosts = !useAreCostsHidden();
  return (
    <Touchable onPress={onPress} style={[useRowStyles().row, styles.row]}>
      <Spread
        style={styles.top}
        aside={
          <>
            {need.isLeftOut && <Badge label={locale.t('ordering.leftOut')} />}
            {showsCosts && need.amount > 0n && (
              <Text variant="strong" figure>
                {locale.format.amount(need.amount, decimalsOf(currency))}
              </Text>
            )}
          </>
        }
      >
        <Text variant="strong" numberOfLines={2}>
          {need.material.description}
        </Text>
        <Text variant="detail" numberOfLines={2}>
          {describeSources(need, locale)}
        </Text>
      </Spread>
      <NeedFigures need={need} />
      {showsCosts && offers && (
        <Stack gap="none">
          {offers.map(({ item, quantity, amount }) => (
            <FigureLine
              key={item.id}
              label={joinDetails(item.supplier, locale.format.quantity(quantity, item.unit))}
              figure={locale.format.amount(BigInt(amount), decimalsOf(currency))}
            />
          ))}
        </Stack>
      )}
    </Touchable>
  );
}

/** Needed, ordered and left over, where they differ, and whatever stands in the way. */
export function NeedFigures({ need }: { need: Need }) {
  const { t, format } = useLocale();
  const problem = isTooLarge(need) ? 'tooLarge' : need.problem;
  const inUnit = (quantity: Quantity) => format.quantity(quantity, need.material.unit);
  const packs = need.packs ? t('ordering.packs', { count: need.packs }) : undefined;
  const isExact = need.needed === need.listed + need.toOrder && !(need.listed && need.toOrder);
  return (
    <>
      <Inline wrap style={styles.top}>
        {!isExact && <Figure label={t('ordering.needed')} figure={inUnit(need.needed)} />}
        {need.listed > 0 && <Figure label={t('ordering.listed')} figure={inUnit(need.listed)} />}
        {(need.toOrder > 0 || need.listed === 0) && (
          <Figure
            isMain
            label={t('ordering.toOrder')}
            figure={inUnit(need.toOrder)}
            packs={packs}
          />
        )}
        {need.leftOver > 0 && (
          <Figure label={t('ordering.leftOver')} figure={inUnit(need.leftOver)} />
        )}
      </Inline>
      {problem && (
        <Text variant="detail" color="danger">
          {t(`ordering.problems.${problem}`)}
        </Text>
      )}
    </>
  );
}

function Figure(props: { label: string; figure: string; packs?: string; isMain?: boolean }) {
  const { label, figure, packs, isMain } = props;
  const share = { flexGrow: 1, flexBasis: 72 * useTextSize().scale };
  return (
    <Stack gap="none" role="group" aria-label={`${label} ${figure}`} style={share}>
      <Text variant="caption">{label}</Text>
      <Text variant={isMain ? 'label' : 'detail'} color="text">
        {figure}
      </Text>
      {packs ? <Text variant="label">{packs}</Text> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  top: { alignItems: 'flex-start' },
});
