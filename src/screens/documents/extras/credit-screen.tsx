import Minus from 'lucide-react-native/icons/minus';
import { useMemo, useState } from 'react';

import { useNavigator } from '@/data/navigation';
import { useRead, useStore } from '@/data/reads';
import { isExtraWork } from '@/domain/documents/kinds';
import {
  creditableLines,
  type CreditBasis,
  creditLines,
  replaceCredits,
  takenByLine,
} from '@/domain/pricing/credits';
import { priceDocument } from '@/domain/pricing/pricing';
import { type DocumentProps, withEditableDocument } from '@/parts/document/with-document';
import { StoreError } from '@/store/db/errors';
import { getCreditBasis } from '@/store/documents/extras';
import { SaveButton } from '@/ui/controls/save-button';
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
  const [typed, setTyped] = useState<Record<string, NumberEntry>>({});
  const allowLeaving = useLeaveGuard(Object.keys(typed).length > 0);

  const rows = creditable.map((row) => {
    const { id } = row.line;
    // While this extra was rejected, another may have credited the same work.
    const earlier = Math.min(stored.get(id)?.quantity ?? 0, row.remaining) || null;
    return { ...row, entry: typed[id] === undefined ? earlier : typed[id] };
  });
  const dropped = new Map(
    rows.flatMap(({ line, entry }) => (typeof entry === 'number' ? [[line.id, entry]] : [])),
  );
  const credits = creditLines(basis, dropped, newId);
  const amounts = takenByLine(credits);
  const percentShares = credits.filter((credit) => !dropped.has(credit.creditedLineId));

  function save() {
    if (rows.some(({ entry }) => typeof entry === 'string')) throw new StoreError('invalidField');
    open.edit(replaceCredits(credits));
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      title={t('extras.creditWork')}
      subtitle={header.title}
      exit="close"
      layout="fill"
      footer={
        <>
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
          <SaveButton onPress={save} />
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
            credit={amounts.get(item.line.id)?.amount}
            onChange={(entry) => setTyped((all) => ({ ...all, [item.line.id]: entry }))}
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
