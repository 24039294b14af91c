import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Files from 'lucide-react-native/icons/files';
import Send from 'lucide-react-native/icons/send';

import { useNavigator } from '@/data/navigation';
import { useRead } from '@/data/reads';
import { HiddenCostsScreen, useHidesPricesOf } from '@/parts/common/hidden-costs';
import { type CopySummary, listCopies } from '@/store/documents/history';
import { getHeader } from '@/store/documents/read';
import { EmptyState } from '@/ui/layout/empty-state';
import { LoadingScreen } from '@/ui/layout/loading-screen';
import { Screen } from '@/ui/layout/screen';
import { List } from '@/ui/lists/list';
import { Row } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';

const ICONS = { sent: Send, accepted: CircleCheck, office: Files };

export const eventName = (event: CopySummary['event']) =>
  event === 'office' ? 'printed.officeCopy' : (`statuses.${event}` as const);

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
            icon={ICONS[event]}
            title={
              signer && event === 'accepted'
                ? t('signing.signed', { name: signer })
                : t(eventName(event))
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
