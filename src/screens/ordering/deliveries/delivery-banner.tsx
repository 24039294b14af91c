import Truck from 'lucide-react-native/icons/truck';

import type { Document } from '@/domain/document';
import { deliveryState } from '@/domain/ordering/deliveries';
import { Banner } from '@/ui/banner';
import { useLocale } from '@/ui/locale';

import { useNavigator } from '../../common/navigation';
import { useToday } from '../../home/use-today';
import { describeDelivery } from '../describe';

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
