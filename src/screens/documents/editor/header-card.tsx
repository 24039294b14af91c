import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import { View } from 'react-native';

import type { OpenDocument } from '@/data/document/open-document';
import { useFromDocument } from '@/data/document/use-document-state';
import { useNavigator } from '@/data/navigation';
import { isReadOnly } from '@/domain/documents/document';
import { isForClient } from '@/domain/documents/kinds';
import { Touchable } from '@/ui/controls/touchable';
import { StatusBadge } from '@/ui/layout/badge';
import { Inline, Spread, Stack } from '@/ui/layout/layout';
import { joinDetails } from '@/ui/lists/details';
import { Icon } from '@/ui/theme/icon';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';
import { makeStyles, RADIUS, space } from '@/ui/theme/theme';
import { useIsDesk } from '@/ui/theme/use-is-desk';

import { OrderFields, RateFields } from './header-fields';

export const HeaderCard = memo(function HeaderCard({ open }: { open: OpenDocument }) {
  const { header, deposit } = useFromDocument(open, ({ document, pricing }) => ({
    header: document.header,
    deposit: pricing.deposit,
  }));
  const { t, format } = useLocale();
  const navigation = useNavigator();
  const styles = useStyles();
  const isDesk = useIsDesk();
  const terms = joinDetails(
    header.validUntil && t('editor.validUntil', { date: format.date(header.validUntil) }),
    header.depositRate > 0 && `${t('totals.deposit')} ${format.amount(deposit, header.decimals)}`,
  );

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
      <Text variant="detail">{joinDetails(header.number, format.date(header.date))}</Text>
      {terms ? <Text variant="detail">{terms}</Text> : null}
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
      <View style={isDesk && styles.fields}>
        {isForClient(header) ? <RateFields open={open} /> : <OrderFields open={open} />}
      </View>
    </Stack>
  );
});

const useStyles = makeStyles((colors) => ({
  wideCard: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xl },
  summary: { flexGrow: 100, flexBasis: 280 },
  fields: { flexGrow: 1, flexBasis: 320 },
  card: {
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
}));
