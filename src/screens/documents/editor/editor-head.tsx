import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Building from 'lucide-react-native/icons/store';
import { StyleSheet } from 'react-native';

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
import { space } from '@/ui/theme/theme';
import { useIsDesk } from '@/ui/theme/use-is-desk';

import { AddExtraWorkButton, ExtraWorkBanner } from '../extras/extra-work';
import { EditedBanner } from '../history/edited-banner';
import { BillProgress } from '../price-bill/bill-progress';
import { SaveLinesBanner } from '../sharing/save-lines-banner';
import { HeaderCard } from './header-card';

/** What scrolls away above the lines: the header, then anything that needs attention. */
export function EditorHead(props: DocumentProps) {
  const { header } = props.state.document;
  const { t } = useLocale();
  const navigation = useNavigator();
  const moveTo = useStatusChange(props.open);
  // At a desk nothing scrolls away, so the picker's pane asks for this and the lines keep their room.
  const isDesk = useIsDesk();
  const needsSetUp = !isBusinessSetUp(useSettings()) && !isReadOnly(header) && !isDesk;
  const hasBanners =
    needsSetUp ||
    isReadOnly(header) ||
    isForSupplier(header) ||
    isExtraWork(header) ||
    !!header.bill;

  return (
    <>
      <HeaderCard open={props.open} />
      {hasBanners && (
        <Stack gap="sm" style={styles.banners}>
          {needsSetUp && <SetUpBanner documentId={header.id} />}
          {isReadOnly(header) && (
            <Banner
              tone="success"
              icon={Lock}
              title={t('editor.locked')}
              actions={[{ label: t('editor.moveTo.draft'), onPress: () => moveTo('draft') }]}
            />
          )}
          {header.bill && <BillProgress document={props.state.document} />}
          {header.bill?.isLocked === false && !isReadOnly(header) && (
            <Banner
              icon={LockOpen}
              title={t('bill.unlocked')}
              actions={[
                {
                  label: t('bill.gap.answer.show'),
                  onPress: () => navigation.push('Bill', { id: header.id }),
                },
              ]}
            />
          )}
          {isForSupplier(header) && <OrderBanners order={props.state.document} />}
          {isExtraWork(header) && <ExtraWorkBanner header={header} />}
          {isReadOnly(header) && <AddExtraWorkButton header={header} />}
        </Stack>
      )}
      <EditedBanner document={props.state.document} />
      {!isForSupplier(header) && <SaveLinesBanner {...props} />}
    </>
  );
}

export function SetUpBanner({ documentId }: { documentId: string }) {
  const { t } = useLocale();
  const navigation = useNavigator();
  const setUp = () => navigation.push('BusinessSetup', { documentId });
  return (
    <Banner
      icon={Building}
      title={t('editor.setUp.title')}
      actions={[{ label: t('editor.setUp.action'), onPress: setUp }]}
    />
  );
}

const styles = StyleSheet.create({ banners: { padding: space.sm } });
