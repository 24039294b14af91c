import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useRead, useStore } from '@/data/reads';
import type { Document, DocumentHeader } from '@/domain/documents/document';
import type { Difference } from '@/domain/ordering/differences';
import { hasGoneOut } from '@/domain/ordering/orders';
import { followReview } from '@/store/ordering/follow';
import { getOrderStanding } from '@/store/ordering/review';
import { Banner } from '@/ui/layout/banner';
import { joinDetails } from '@/ui/lists/details';
import { useLocale } from '@/ui/theme/locale';

import { DeliveryBanner } from './delivery-banner';
import { describeDifferences } from './describe';

/** Above an order's lines: where its delivery stands, and whether it still agrees with its review. */
export function OrderBanners({ order }: { order: Document }) {
  const { header } = order;
  return (
    <>
      {hasGoneOut(order) && <DeliveryBanner opens order={order} />}
      {header.parentId !== null && <Standing header={header} estimateId={header.parentId} />}
    </>
  );
}

function Standing({ header, estimateId }: { header: DocumentHeader; estimateId: string }) {
  const { t } = useLocale();
  const store = useStore();
  const standing = useRead(getOrderStanding, estimateId, header.id);
  if (standing?.isBehind) {
    const update = () => store.write(followReview, estimateId);
    return (
      <Banner
        title={t('ordering.behind')}
        actions={[{ label: t('ordering.update'), onPress: update }]}
      />
    );
  }
  if (!standing?.differences.length) return null;
  return <DifferenceBanner header={header} differences={standing.differences} />;
}

interface Props {
  header: DocumentHeader;
  differences: readonly Difference[];
}

export function DifferenceBanner({ header, differences }: Props) {
  const locale = useLocale();
  const order = joinDetails(header.number, header.supplier || header.title);
  return (
    <Banner
      icon={TriangleAlert}
      title={locale.t('ordering.differs.title', { order })}
      detail={describeDifferences(differences, locale)}
    />
  );
}
