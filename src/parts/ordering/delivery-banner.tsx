import Truck from 'lucide-react-native/icons/truck';

import { useNavigator } from '@/data/navigation';
import { useToday } from '@/data/use-today';
import type { Document } from '@/domain/documents/document';
import { deliveryState } from '@/domain/ordering/deliveries';
import { Banner } from '@/ui/layout/banner';
import { useLocale } from '@/ui/theme/locale';

import { describeDelivery } from './describe';

/** Where an order's delivery stands. */
export function DeliveryBanner({ order, opens }: { order: Document; opens?: boolean }) {
  const locale = useLocale();
  const navigator = useNavigator();
  const state = deliveryState(order, useToday());
  const open = () => navigator.push('Deliveries', { id: order.header.id });
  const awaited = state.isLate ? 'warning' : 'info';
  return (
    <Banner
      {...describeDelivery(state, order.header, locale)}
      tone={state.outstanding === 0 ? 'success' : awaited}
      icon={Truck}
      actions={opens ? [{ label: locale.t('deliveries.title'), onPress: open }] : []}
    />
  );
}
