import Eye from 'lucide-react-native/icons/eye';
import Truck from 'lucide-react-native/icons/truck';

import { useNavigator } from '@/data/navigation';
import { useRead } from '@/data/reads';
import { useToday } from '@/data/use-today';
import type { OrderedCost } from '@/domain/ordering/project-orders';
import { describeDelivery } from '@/parts/ordering/describe';
import { useCostReveal } from '@/parts/ordering/use-cost-reveal';
import { getProjectOrders } from '@/store/ordering/project-orders';
import { Badge } from '@/ui/layout/badge';
import { FigureLine } from '@/ui/layout/figure-line';
import { Stack } from '@/ui/layout/layout';
import { SectionHint } from '@/ui/layout/section-hint';
import { joinDetails } from '@/ui/lists/details';
import { Row, SectionHeading, useRowStyles } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

/** On a project, once something is ordered: what is still to come, and what it all costs. */
export function ProjectOrders({ projectId }: { projectId: string }) {
  const locale = useLocale();
  const { t } = locale;
  const navigator = useNavigator();
  const { isShown, reveal } = useCostReveal();
  const orders = useRead(getProjectOrders, projectId, useToday());
  if (!orders) return null;

  return (
    <>
      <SectionHeading title={t('deliveries.title')} />
      {orders.awaited.length === 0 && <SectionHint text={t('deliveries.complete')} />}
      {orders.awaited.map(({ header, ...state }) => {
        const { title, detail } = describeDelivery(state, header, locale);
        return (
          <Row
            key={header.id}
            icon={Truck}
            title={header.supplier || header.title}
            detail={joinDetails(title, detail)}
            aside={state.isLate && <Badge tone="danger" label={t('deliveries.late')} />}
            onPress={() => navigator.navigate('Deliveries', { id: header.id })}
          />
        );
      })}
      {isShown ? (
        orders.costs.map((cost) => <CostAgainstAccepted key={cost.currency} {...cost} />)
      ) : (
        <Row icon={Eye} title={t('deliveries.showCost')} onPress={reveal} />
      )}
    </>
  );
}

function CostAgainstAccepted(cost: OrderedCost) {
  const { ordered, unpriced, acceptedNet, acceptedTotal } = cost;
  const { t, format } = useLocale();
  const money = (amount: bigint) => format.money(amount, cost);
  return (
    <Stack padded gap="xs" style={useRowStyles().row}>
      <FigureLine variant="strong" label={t('deliveries.orderedCost')} figure={money(ordered)} />
      {unpriced > 0 && (
        <Text variant="detail" color="danger">
          {t('margin.withoutCost', { count: unpriced })}
        </Text>
      )}
      {acceptedTotal !== null && (
        <FigureLine
          variant="strong"
          label={t('deliveries.accepted')}
          figure={money(acceptedTotal)}
        />
      )}
      {acceptedNet !== null && acceptedNet !== acceptedTotal && (
        <FigureLine label={t('deliveries.acceptedNet')} figure={money(acceptedNet)} />
      )}
    </Stack>
  );
}
