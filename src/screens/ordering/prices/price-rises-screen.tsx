import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';

import { useNavigator } from '@/data/navigation';
import { useRead } from '@/data/reads';
import { useCostReveal } from '@/parts/ordering/use-cost-reveal';
import { listAffectedEstimates } from '@/store/ordering/price-rises';
import { getPricelist } from '@/store/pricelists/read';
import { Button } from '@/ui/controls/button';
import { StatusBadge } from '@/ui/layout/badge';
import { EmptyState } from '@/ui/layout/empty-state';
import { Stack } from '@/ui/layout/layout';
import { LoadingScreen } from '@/ui/layout/loading-screen';
import { Screen } from '@/ui/layout/screen';
import { joinDetails } from '@/ui/lists/details';
import { List } from '@/ui/lists/list';
import { Row } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

/** The open estimates that were priced before a list's prices changed. */
export function PriceRisesScreen({ id }: { id: string }): ReactNode {
  const { t, format } = useLocale();
  const navigator = useNavigator();
  const { isShown, reveal } = useCostReveal();
  const list = useRead(getPricelist, id);
  const estimates = useRead(listAffectedEstimates, id);
  if (!list || !estimates) return <LoadingScreen />;

  const hasAny = estimates.length > 0;
  return (
    <Screen
      title={t('prices.affected')}
      subtitle={list.name}
      layout="fill"
      footer={
        <>
          {hasAny && !isShown && <Button icon={Eye} label={t('margin.show')} onPress={reveal} />}
          <Button variant="primary" label={t('common.done')} onPress={() => navigator.goBack()} />
        </>
      }
    >
      <List
        data={estimates}
        keyExtractor={(estimate) => estimate.id}
        ListHeaderComponent={
          hasAny ? (
            <Stack padded>
              <Text variant="detail">{t('prices.affectedHint')}</Text>
            </Stack>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon={CircleCheck}
            title={t('prices.current')}
            hint={t('prices.noneAffected')}
          />
        }
        renderItem={({ item: estimate }) => (
          <Row
            title={estimate.title}
            detail={joinDetails(
              estimate.number,
              estimate.clientName,
              t('prices.lines', { count: estimate.lineCount }),
              estimate.hasUnknownCost && t('prices.costUnknown'),
            )}
            aside={
              <>
                {isShown && estimate.marginLost !== 0n && (
                  <Text
                    variant="label"
                    figure
                    color={estimate.marginLost > 0n ? 'danger' : 'success'}
                  >
                    {t(estimate.marginLost > 0n ? 'prices.marginDown' : 'prices.marginUp', {
                      amount: format.money(-estimate.marginLost, estimate),
                    })}
                  </Text>
                )}
                <StatusBadge status={estimate.status} />
              </>
            }
            onPress={() =>
              navigator.navigate('UpdatePrices', {
                id: estimate.id,
                ...(isShown && { costs: 'shown' }),
              })
            }
          />
        )}
      />
    </Screen>
  );
}
