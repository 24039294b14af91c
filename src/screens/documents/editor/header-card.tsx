import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, useState } from 'react';

import type { OpenDocument } from '@/data/document/open-document';
import { useFromDocument } from '@/data/document/use-document-state';
import { useNavigator } from '@/data/navigation';
import { type DocumentHeader, isReadOnly } from '@/domain/documents/document';
import { isForClient, takesDiscount } from '@/domain/documents/kinds';
import { isDiscountTooLarge } from '@/domain/documents/readiness';
import type { Locale } from '@/i18n/locale';
import { Touchable } from '@/ui/controls/touchable';
import { StatusBadge } from '@/ui/layout/badge';
import { Box } from '@/ui/layout/box';
import { joinDetails } from '@/ui/lists/details';
import { Icon } from '@/ui/theme/icon';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';
import { useTextSize } from '@/ui/theme/text-size';
import { makeStyles, space, TARGET } from '@/ui/theme/theme';

import { OrderFields, RateFields } from './header-fields';

/** One band above the lines. The title and the number are in the top bar. */
export const HeaderCard = memo(function HeaderCard({ open }: { open: OpenDocument }) {
  const { header, deposit, hasFault } = useFromDocument(open, (state) => {
    const { document, pricing, invalidText } = state;
    const { id } = document.header;
    const invalid = invalidText[`${id}/discount`] ?? invalidText[`${id}/vatRate`];
    return {
      header: document.header,
      deposit: pricing.deposit,
      hasFault: invalid !== undefined || isDiscountTooLarge(document, pricing),
    };
  });
  const locale = useLocale();
  const { t, format } = locale;
  const navigation = useNavigator();
  const styles = useStyles();
  const { isCramped } = useTextSize();
  const [isUnfolded, setIsUnfolded] = useState(false);
  // A field in red unfolds by itself, and must not vanish under the key that corrects it.
  if (hasFault && !isUnfolded) setIsUnfolded(true);

  const isEditable = !isReadOnly(header);
  const rates = isEditable && isForClient(header) && describeRates(header, locale);
  const terms = joinDetails(
    header.validUntil && t('editor.validUntil', { date: format.date(header.validUntil) }),
    header.depositRate > 0 && `${t('totals.deposit')} ${format.amount(deposit, header.decimals)}`,
  );
  const summary = (
    <>
      <Box style={styles.texts}>
        <Box style={styles.firstLine}>
          <StatusBadge status={header.status} />
          <Text variant="detail">{format.date(header.date)}</Text>
        </Box>
        {terms ? <Text variant="caption">{terms}</Text> : null}
      </Box>
      {isEditable && (
        <Box role="img" aria-label={t('details.edit')}>
          <Icon glyph={Pencil} color="muted" size={16} />
        </Box>
      )}
    </>
  );
  const summaryStyle = [styles.summary, isCramped && styles.ownLine];

  return (
    <Box style={styles.band}>
      {isEditable ? (
        <Touchable
          style={summaryStyle}
          onPress={() => navigation.push('Details', { id: header.id })}
        >
          {summary}
        </Touchable>
      ) : (
        <Box style={summaryStyle}>{summary}</Box>
      )}
      {rates && (
        <Touchable
          repeats
          aria-expanded={isUnfolded}
          style={[styles.rates, isCramped && styles.ownLine]}
          onPress={() => setIsUnfolded(!isUnfolded)}
        >
          <Box style={styles.texts}>
            <Text variant="label">{rates.title}</Text>
            {rates.inUse ? <Text variant="caption">{rates.inUse}</Text> : null}
          </Box>
          <Icon glyph={isUnfolded ? ChevronUp : ChevronDown} color="muted" size={16} />
        </Touchable>
      )}
      {isEditable && (isForClient(header) ? rates && isUnfolded : true) && (
        <Box style={styles.fields}>
          {isForClient(header) ? <RateFields open={open} /> : <OrderFields open={open} />}
        </Box>
      )}
    </Box>
  );
});

/** What the folded fields are, and those that are in use. Null where there are none. */
function describeRates(header: DocumentHeader, { t, format }: Locale) {
  const { chargesTax, discountAmount, discountRate, vatRate } = header;
  const [tax, rate] = [format.taxName(header.taxName), format.percent(vatRate)];
  const titleWithDiscount = t(chargesTax ? 'editor.rates' : 'totals.discount');
  if (!chargesTax && !takesDiscount(header)) return null;
  return {
    title: takesDiscount(header) ? titleWithDiscount : tax,
    inUse: joinDetails(
      discountAmount === null
        ? discountRate > 0 && `−${format.percent(discountRate)}`
        : discountAmount > 0n && format.amount(-discountAmount, header.decimals),
      chargesTax && vatRate > 0 && (takesDiscount(header) ? `${tax} ${rate}` : rate),
    ),
  };
}

const useStyles = makeStyles((colors) => ({
  band: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  summary: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    columnGap: space.sm,
    minHeight: TARGET,
  },
  ownLine: { flexBasis: '100%', maxWidth: '100%', justifyContent: 'flex-start' },
  rates: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '45%' },
  firstLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  texts: { flexShrink: 1 },
  fields: { width: '100%', paddingVertical: space.sm },
}));
