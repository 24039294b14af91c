import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Send from 'lucide-react-native/icons/send';

import { listCopies } from '@/store/documents/copies';
import { getHeader } from '@/store/documents/read';
import { EmptyState } from '@/ui/empty-state';
import { List } from '@/ui/list';
import { useLocale } from '@/ui/locale';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';

import { HiddenCostsScreen, useHidesPricesOf } from '../../common/hidden-costs';
import { LoadingScreen } from '../../common/loading-screen';
import { useNavigator } from '../../common/navigation';
import { useRead } from '../../common/store';

export function HistoryScreen({ id }: { id: string }) {
  const { t, format } = useLocale();
  const navigation = useNavigator();
  const header = useRead(getHeader, id);
  const copies = useRead(listCopies, id);
  const isHidden = useHidesPricesOf(header?.kind);
  if (!header || !copies) return <LoadingScreen />;
  if (isHidden) return <HiddenCostsScreen title={header.title} />;

  return (
    <Screen title={t('sharing.history.title')} subtitle={header.title} layout="fill">
      <List
        data={copies}
        keyExtractor={(copy) => copy.id}
        renderItem={({ item: { id: copyId, event, signer, createdAt, total } }) => (
          <Row
            icon={event === 'sent' ? Send : CircleCheck}
            title={
              signer && event === 'accepted'
                ? t('signing.signed', { name: signer })
                : t(`statuses.${event}`)
            }
            detail={format.dateTime(createdAt)}
            figure={total}
            onPress={() => navigation.push('KeptCopy', { copyId })}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={Clock}
            title={t('sharing.history.empty')}
            hint={t('sharing.history.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
