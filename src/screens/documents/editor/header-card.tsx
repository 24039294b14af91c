import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';

import { isExtraWork, isReadOnly } from '@/domain/document';
import { changeDiscount, changeHeader } from '@/domain/document-edits';
import { NUMBER_RULES } from '@/domain/number-rules';
import { StatusBadge } from '@/ui/badge';
import { NumberField } from '@/ui/fields/number-field';
import { Icon } from '@/ui/icon';
import { Inline, Pair, Spread, Stack } from '@/ui/layout';
import { useLocale } from '@/ui/locale';
import { Text } from '@/ui/text';
import { makeStyles, RADIUS, space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useIsDesk } from '@/ui/use-is-desk';

import { useNavigator } from '../../common/navigation';
import { bindNumber } from '../bind-field';
import type { DocumentProps } from '../with-document';

export function HeaderCard(props: DocumentProps) {
  const { header } = props.state.document;
  const { t, format } = useLocale();
  const navigation = useNavigator();
  const styles = useStyles();
  const isDesk = useIsDesk();
  const facts = [header.number, format.date(header.date)];
  const terms = [
    header.validUntil && t('editor.validUntil', { date: format.date(header.validUntil) }),
    header.depositRate > 0 && `${t('totals.deposit')} ${format.money(props.state.pricing.deposit)}`,
    header.supplier !== header.title && header.supplier,
    header.neededBy && t('editor.neededBy', { date: format.date(header.neededBy) }),
  ].filter(Boolean);

  const summary = (
    <Spread
      aside={
        <Inline>
          <StatusBadge status={header.status} />
          {!isReadOnly(header) && (
            <View role="img" aria-label={t('details.edit')}>
              <Icon glyph={Pencil} color="muted" size={18} />
            </View>
          )}
        </Inline>
      }
    >
      <Text variant="strong" numberOfLines={2}>
        {header.title}
      </Text>
      <Text variant="detail">{facts.filter(Boolean).join(' · ')}</Text>
      {terms.length > 0 && <Text variant="detail">{terms.join(' · ')}</Text>}
    </Spread>
  );
  if (isReadOnly(header)) return <View style={styles.card}>{summary}</View>;

  return (
    <Stack style={[styles.card, isDesk && styles.wideCard]}>
      <Touchable
        style={isDesk && styles.summary}
        onPress={() => navigation.push('Details', { id: header.id })}
      >
        {summary}
      </Touchable>
      {header.kind === 'estimate' && (
        <View style={isDesk && styles.rates}>
          <RateFields {...props} />
        </View>
      )}
    </Stack>
  );
}

function RateFields({ open, state }: DocumentProps) {
  const { header } = state.document;
  const { t, format } = useLocale();
  const typing = { open, invalidText: state.invalidText };
  const discountKey = `${header.id}/discount` as const;
  const field = { grow: true, optional: true, placeholder: format.count(0) };

  const discount =
    header.discountAmount === null ? (
      <NumberField
        {...field}
        label={t('totals.discount')}
        suffix="%"
        rule={NUMBER_RULES.share}
        {...bindNumber(typing, discountKey, header.discountRate || null, (rate) =>
          changeDiscount({ discountRate: rate ?? 0, discountAmount: null }),
        )}
      />
    ) : (
      <NumberField
        {...field}
        label={t('totals.discount')}
        suffix={header.currency}
        rule={NUMBER_RULES.amount}
        {...bindNumber(typing, discountKey, Number(header.discountAmount) || null, (amount) =>
          changeDiscount({ discountRate: 0, discountAmount: BigInt(amount ?? 0) }),
        )}
      />
    );

  return (
    <Pair>
      {!isExtraWork(header) && discount}
      {header.chargesTax && (
        <NumberField
          {...field}
          label={format.taxName(header.taxName)}
          suffix="%"
          rule={NUMBER_RULES.taxRate}
          {...bindNumber(typing, `${header.id}/vatRate`, header.vatRate || null, (rate) =>
            changeHeader({ vatRate: rate ?? 0 }),
          )}
        />
      )}
    </Pair>
  );
}

const useStyles = makeStyles((colors) => ({
  wideCard: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xl },
  summary: { flexGrow: 100, flexBasis: 280 },
  rates: { flexGrow: 1, flexBasis: 320 },
  card: {
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
}));
