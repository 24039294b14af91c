import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';

import { useNavigator } from '@/data/navigation';
import { useRead, useStore } from '@/data/reads';
import { ordersToMake } from '@/domain/ordering/lists';
import { useAreCostsHidden } from '@/parts/common/hidden-costs';
import { DocumentRow } from '@/parts/directory/document-row';
import { DifferenceBanner } from '@/parts/ordering/order-banners';
import { takeOverOrders } from '@/store/ordering/order';
import { countByTodaysRecipes } from '@/store/ordering/recipes';
import { listOrderLists } from '@/store/ordering/review';
import { Banner } from '@/ui/layout/banner';
import { Stack } from '@/ui/layout/layout';
import { joinDetails } from '@/ui/lists/details';
import { SectionHeading } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';

import { SupplierComparison } from './supplier-comparison';
import type { ReviewProps } from './with-review';

/** Above the materials: what needs attention, the orders so far, and what other suppliers would charge. */
export function ReviewHead({ id, review, choose }: ReviewProps) {
  const { estimate, plan, lists, differences, isBehind, otherVersion, comparison } = review;
  const { t } = useLocale();
  const store = useStore();
  const navigator = useNavigator();
  const areCostsHidden = useAreCostsHidden();
  const summaries = useRead(listOrderLists, estimate.id) ?? [];
  const isCovered =
    lists.length > 0 && ordersToMake(plan).length === 0 && !isBehind && differences.length === 0;
  const hasUnsent = lists.some(
    ({ header, lines }) => header.status === 'draft' && lines.length > 0,
  );

  const banners = [
    otherVersion && (
      <Banner
        key="other version"
        icon={Copy}
        title={t('ordering.otherVersion.title', {
          estimate: joinDetails(otherVersion.number, otherVersion.title),
        })}
        detail={t('ordering.otherVersion.hint')}
        actions={[
          {
            label: t('ordering.otherVersion.same'),
            onPress: () => store.write(takeOverOrders, id, otherVersion.id),
          },
        ]}
      />
    ),
    isBehind && <Banner key="behind" title={t('ordering.behind')} />,
    ...lists.map(({ header }) => {
      const own = differences.filter(({ orderId }) => orderId === header.id);
      return (
        own.length > 0 && <DifferenceBanner key={header.id} header={header} differences={own} />
      );
    }),
    isCovered && (
      <Banner
        key="covered"
        tone="success"
        icon={CircleCheck}
        title={t('ordering.covered')}
        detail={hasUnsent ? t('ordering.coveredHint') : undefined}
      />
    ),
    review.areRecipesOutdated && (
      <Banner
        key="recipes"
        tone="info"
        title={t('ordering.keptRecipes.title')}
        detail={t('ordering.keptRecipes.hint')}
        actions={[
          {
            label: t('ordering.keptRecipes.action'),
            onPress: () => store.write(countByTodaysRecipes, id),
          },
        ]}
      />
    ),
  ].filter(Boolean);

  return (
    <>
      {banners.length > 0 && <Stack padded>{banners}</Stack>}
      {summaries.length > 0 && !isCovered && <SectionHeading title={t('ordering.lists')} />}
      {summaries.map((list) => (
        <DocumentRow
          key={list.id}
          document={list}
          // An order's own screen is all costs, and sending it needs none.
          onPress={() =>
            navigator.navigate(areCostsHidden && list.status === 'draft' ? 'SendOrder' : 'Editor', {
              id: list.id,
            })
          }
        />
      ))}
      {comparison && !areCostsHidden && (
        <SupplierComparison comparison={comparison} choose={choose} />
      )}
    </>
  );
}
