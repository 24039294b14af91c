import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { useMemo } from 'react';

import { useNavigator } from '@/data/navigation';
import { useRead, useStore } from '@/data/reads';
import { PERCENT_UNIT } from '@/domain/catalogue/units';
import { isExtraWork } from '@/domain/documents/kinds';
import { isCredit } from '@/domain/documents/line';
import { creditableLines, type CreditBasis, takenByLine } from '@/domain/pricing/creditable';
import { creditLines, replaceCredits } from '@/domain/pricing/credits';
import { priceDocument } from '@/domain/pricing/pricing';
import { SaveFailure } from '@/parts/document/save-failure';
import { type DocumentProps, withEditableDocument } from '@/parts/document/with-document';
import { StoreError } from '@/store/db/errors';
import { getCreditBasis } from '@/store/documents/extras';
import { Button } from '@/ui/controls/button';
import type { NumberEntry } from '@/ui/forms/fields/use-number-entry';
import { useLeaveGuard } from '@/ui/forms/use-leave-guard';
import { EmptyState } from '@/ui/layout/empty-state';
import { FigureLine } from '@/ui/layout/figure-line';
import { Stack } from '@/ui/layout/layout';
import { LoadingScreen } from '@/ui/layout/loading-screen';
import { Screen } from '@/ui/layout/screen';
import { List } from '@/ui/lists/list';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

import { CreditRow } from './credit-row';

export const CreditScreen = withEditableDocument(function Credit(props) {
  const { header } = props.state.document;
  const basis = useRead(getCreditBasis, header.parentId ?? header.id, header.id);
  if (!isExtraWork(header)) throw new StoreError('notFound');
  return basis ? <Credits {...props} basis={basis} /> : <LoadingScreen />;
});

function Credits({ open, state, basis }: DocumentProps & { basis: CreditBasis }) {
  const { header, lines } = state.document;
  const { t, format } = useLocale();
  const navigation = useNavigator();
  const { newId } = useStore().environment;
  const creditable = useMemo(() => creditableLines(basis), [basis]);
  const stored = useMemo(() => takenByLine(lines), [lines]);
  const keyOf = (lineId: string) => `${header.id}/credit-${lineId}` as const;

  const rows = creditable.map((row) => {
    const { id } = row.line;
    // While this extra was rejected, another may have credited the same work.
    const quantity = Math.min(stored.get(id)?.quantity ?? 0, row.remaining) || null;
    return { ...row, quantity, entry: state.invalidText[keyOf(id)] ?? quantity };
  });
  const invalidKeys = rows.flatMap(({ line, entry }) =>
    typeof entry === 'string' ? keyOf(line.id) : [],
  );
  useLeaveGuard(invalidKeys.length > 0, {
    onDiscard: () => invalidKeys.forEach((key) => open.discardInvalidText(key)),
  });
  const credits = lines.filter(isCredit);
  const percentShares = credits.filter(({ unit }) => unit === PERCENT_UNIT);

  /** Credits depend on each other, so a keystroke works them all out again. */
  function drop(lineId: string, entry: NumberEntry) {
    const dropped = new Map(rows.map(({ line, quantity }) => [line.id, quantity ?? 0]));
    if (typeof entry === 'string') return open.type(keyOf(lineId), entry);
    dropped.set(lineId, entry ?? 0);
    open.type(keyOf(lineId), replaceCredits(creditLines(basis, dropped, newId)));
  }

  async function finish() {
    await open.settle();
    navigation.goBack();
  }

  return (
    <Screen
      title={t('extras.creditWork')}
      subtitle={header.title}
      layout="fill"
      footer={
        <>
          <SaveFailure {...{ open, state }} />
          {percentShares.length > 0 && (
            <FigureLine
              label={t('extras.percentShare')}
              figure={format.amount(priceDocument(percentShares, header).subtotal, header.decimals)}
            />
          )}
          <FigureLine
            variant="display"
            label={t(header.chargesTax ? 'extras.creditBeforeTax' : 'extras.credit')}
            figure={format.money(priceDocument(credits, header).subtotal, header)}
          />
          <Button variant="primary" icon={Check} label={t('common.done')} onPress={finish} />
        </>
      }
    >
      <List
        data={rows}
        keyExtractor={({ line }) => line.id}
        renderItem={({ item }) => (
          <CreditRow
            key={item.line.id}
            {...item}
            decimals={header.decimals}
            credit={stored.get(item.line.id)?.amount}
            onChange={(entry) => drop(item.line.id, entry)}
          />
        )}
        ListHeaderComponent={
          <Stack padded>
            <Text variant="detail">{t('extras.creditHint')}</Text>
          </Stack>
        }
        ListEmptyComponent={
          <EmptyState icon={Minus} title={t('extras.nothing')} hint={t('extras.nothingHint')} />
        }
      />
    </Screen>
  );
}
