import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';

import { useNavigator } from '@/data/navigation';
import { useRead } from '@/data/reads';
import { KINDS } from '@/domain/documents/kinds';
import { updatePrices } from '@/domain/ordering/price-changes';
import { priceDocument } from '@/domain/pricing/pricing';
import { useAreCostsHidden } from '@/parts/common/hidden-costs';
import { offerUndo } from '@/parts/document/offer-undo';
import { useStatusChange } from '@/parts/document/use-status-change';
import { withDocument } from '@/parts/document/with-document';
import { useCostReveal } from '@/parts/ordering/use-cost-reveal';
import { getPriceChanges } from '@/store/ordering/price-rises';
import { Button } from '@/ui/controls/button';
import { SwitchField } from '@/ui/forms/fields/switch-field';
import { Banner } from '@/ui/layout/banner';
import { EmptyState } from '@/ui/layout/empty-state';
import { FigureLine } from '@/ui/layout/figure-line';
import { Stack } from '@/ui/layout/layout';
import { LoadingScreen } from '@/ui/layout/loading-screen';
import { Screen } from '@/ui/layout/screen';
import { joinDetails } from '@/ui/lists/details';
import { List } from '@/ui/lists/list';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

import { ChangeRow } from './change-row';

interface Params {
  /** Set when the user has just asked to see costs on the screen before. */
  costs?: 'shown';
}

/** Each change that today's prices would make, before any is made. */
export const UpdatePricesScreen = withDocument<Params>(function UpdatePrices(props) {
  const { open, state, costs } = props;
  const { document, pricing } = state;
  const { header } = document;
  const { t, format } = useLocale();
  const navigator = useNavigator();
  const moveTo = useStatusChange(open);
  const areCostsHidden = useAreCostsHidden();
  const { isShown, reveal } = useCostReveal(costs === 'shown' && !areCostsHidden);
  const [replacesTyped, setReplacesTyped] = useState(false);
  const changes = useRead(getPriceChanges, header.id);
  if (!changes) return <LoadingScreen />;

  const isDraft = header.status === 'draft';
  const edit = updatePrices(changes, replacesTyped);
  const updated = edit(document);
  const totals = [pricing, priceDocument(updated.lines, header)].map(({ total }) =>
    format.money(total, header),
  );

  function apply() {
    open.edit(edit);
    offerUndo(open, t('prices.updated'), t);
    navigator.popTo('Editor', { id: header.id });
  }

  const footer = (
    <>
      {KINDS[header.kind].hasTotals && (
        <FigureLine
          variant="strong"
          label={t('totals.total')}
          figure={[...new Set(totals)].join(' → ')}
        />
      )}
      {isDraft ? (
        <Button
          variant="primary"
          label={t('prices.update')}
          disabled={updated === document}
          onPress={apply}
        />
      ) : (
        <Button label={t('editor.moveTo.draft')} onPress={() => moveTo('draft')} />
      )}
    </>
  );
  const head = (
    <Stack padded>
      <Text variant="detail">
        {t(changes.some(({ price }) => price) ? 'prices.hint' : 'prices.onlyCosts')}
      </Text>
      {!isDraft && <Banner tone="info" title={t('prices.onlyDrafts')} />}
      {changes.some(({ price, cost }) => price?.isTyped || cost?.isTyped) && (
        <SwitchField
          label={t('prices.replaceTyped')}
          value={replacesTyped}
          onChange={setReplacesTyped}
        />
      )}
      {!isShown && changes.some(({ cost }) => cost) && (
        <Button icon={Eye} label={t('margin.show')} onPress={reveal} />
      )}
    </Stack>
  );

  return (
    <Screen
      title={t('prices.update')}
      subtitle={joinDetails(header.number, header.title)}
      exit="close"
      layout="fill"
      footer={changes.length > 0 && footer}
    >
      <List
        data={changes}
        keyExtractor={({ line }) => line.id}
        ListHeaderComponent={changes.length > 0 ? head : null}
        ListEmptyComponent={
          <EmptyState
            icon={CircleCheck}
            title={t('prices.current')}
            hint={t('prices.currentHint')}
          />
        }
        renderItem={({ item }) => (
          <ChangeRow change={item} replacesTyped={replacesTyped} showsCost={isShown} />
        )}
      />
    </Screen>
  );
});
