import Lock from 'lucide-react-native/icons/lock';
import Building from 'lucide-react-native/icons/store';

import { isExtraWork, isReadOnly } from '@/domain/document';
import { isBusinessSetUp } from '@/domain/settings';
import { Banner } from '@/ui/banner';
import { Stack } from '@/ui/layout';
import { useLocale } from '@/ui/locale';

import { useNavigator } from '../../common/navigation';
import { useSettings } from '../../common/store';
import { DeliveryBanner } from '../../ordering/deliveries/delivery-banner';
import { AddExtraWorkButton, ExtraWorkBanner } from '../extras/extra-work';
import { EditedBanner } from '../history/edited-banner';
import type { DocumentProps } from '../with-document';
import { HeaderCard } from './header-card';
import { HeadBreakdown } from './totals';
import { useStatusChange } from './use-status-change';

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
      {header.status === 'ordered' && <DeliveryBanner opens order={props.state.document} />}
      <EditedBanner document={props.state.document} />
      {isExtraWork(header) && <ExtraWorkBanner header={header} />}
      <HeaderCard {...props} />
      <HeadBreakdown header={header} totals={props.state.pricing} />
      {isReadOnly(header) && <AddExtraWorkButton header={header} />}
    </Stack>
  );
}
