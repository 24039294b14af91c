import Check from 'lucide-react-native/icons/check';
import Undo from 'lucide-react-native/icons/undo-2';

import { useNavigator } from '@/data/navigation';
import { useToday } from '@/data/use-today';
import { deliverAll, deliveryState, orderedLines } from '@/domain/ordering/deliveries';
import { SaveFailure } from '@/parts/document/save-failure';
import { type DocumentProps, withDocument } from '@/parts/document/with-document';
import { DeliveryBanner } from '@/parts/ordering/delivery-banner';
import { Button } from '@/ui/controls/button';
import { useLeaveGuard } from '@/ui/forms/use-leave-guard';
import { Pair, Stack } from '@/ui/layout/layout';
import { Screen } from '@/ui/layout/screen';
import { joinDetails } from '@/ui/lists/details';
import { List } from '@/ui/lists/list';
import { useLocale } from '@/ui/theme/locale';

import { DeliveryRow } from './delivery-row';

export const DeliveriesScreen = withDocument(function Deliveries(props: DocumentProps) {
  const { open, state } = props;
  const { header, lines } = state.document;
  const { t } = useLocale();
  const navigator = useNavigator();
  const { outstanding } = deliveryState(state.document, useToday());
  const hasUnsaved = state.saveError !== null || Object.keys(state.invalidText).length > 0;
  const discardInvalid = () =>
    lines
      .filter(({ id }) => state.invalidText[`${id}/delivered`] !== undefined)
      .forEach(({ id }) => open.discardInvalidText(id));
  useLeaveGuard(hasUnsaved, { onDiscard: discardInvalid });

  function receiveAll() {
    discardInvalid();
    open.edit(deliverAll);
  }
  async function finish() {
    await open.settle();
    navigator.goBack();
  }

  return (
    <Screen
      title={t('deliveries.title')}
      subtitle={joinDetails(header.number, header.supplier || header.title)}
      layout="fill"
      actions={[
        {
          label: t('common.undo'),
          icon: Undo,
          onPress: open.undo,
          disabled: state.past.length === 0,
        },
      ]}
      footer={
        <>
          <SaveFailure {...props} />
          <Pair>
            {outstanding > 0 && <Button grow label={t('deliveries.all')} onPress={receiveAll} />}
            <Button grow variant="primary" icon={Check} label={t('common.done')} onPress={finish} />
          </Pair>
        </>
      }
    >
      <List
        data={orderedLines(lines)}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <Stack padded>
            <DeliveryBanner order={state.document} />
          </Stack>
        }
        renderItem={({ item }) => (
          <DeliveryRow line={item} open={open} invalidText={state.invalidText} />
        )}
      />
    </Screen>
  );
});
