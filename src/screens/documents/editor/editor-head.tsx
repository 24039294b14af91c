import Lock from 'lucide-react-native/icons/lock';
import Building from 'lucide-react-native/icons/store';

import { useNavigator } from '@/data/navigation';
import { useSettings } from '@/data/reads';
import { isBusinessSetUp } from '@/domain/directory/settings';
import { isReadOnly } from '@/domain/documents/document';
import { isExtraWork, isForSupplier } from '@/domain/documents/kinds';
import { useStatusChange } from '@/parts/document/use-status-change';
import type { DocumentProps } from '@/parts/document/with-document';
import { OrderBanners } from '@/parts/ordering/order-banners';
import { Banner } from '@/ui/layout/banner';
import { Stack } from '@/ui/layout/layout';
import { useLocale } from '@/ui/theme/locale';

import { AddExtraWorkButton, ExtraWorkBanner } from '../extras/extra-work';
import { EditedBanner } from '../history/edited-banner';
import { HeaderCard } from './header-card';
import { HeadBreakdown } from './totals';

/** What scrolls away above the lines: anything that needs attention, then the header. */
export function EditorHead(props: DocumentProps) {
  const { header } = props.state.document;
  const { t } = useLocale();
  const navigation = useNavigator();
  const moveTo = useStatusChange(props.open);
  const needsSetUp = !isBusinessSetUp(useSettings()) && !isReadOnly(header);

  return (
    <Stack padded>
      {needsSetUp && (
        <Banner
          icon={Building}
          title={t('editor.setUp.title')}
          actions={[
            {
              label: t('editor.setUp.action'),
              onPress: () => navigation.push('BusinessSetup', { documentId: header.id }),
            },
          ]}
        />
      )}
      {isReadOnly(header) && (
        <Banner
          tone="success"
          icon={Lock}
          title={t('editor.locked')}
          actions={[{ label: t('editor.moveTo.draft'), onPress: () => moveTo('draft') }]}
        />
      )}
      {isForSupplier(header) && <OrderBanners order={props.state.document} />}
      <EditedBanner document={props.state.document} />
      {isExtraWork(header) && <ExtraWorkBanner header={header} />}
      <HeaderCard open={props.open} />
      <HeadBreakdown header={header} totals={props.state.pricing} />
      {isReadOnly(header) && <AddExtraWorkButton header={header} />}
    </Stack>
  );
}
