import CircleCheck from 'lucide-react-native/icons/circle-check';
import Package from 'lucide-react-native/icons/package';

import { useNavigator } from '@/data/navigation';
import { useRead, useSettings } from '@/data/reads';
import { decimalsOf } from '@/domain/numbers/currency';
import type { Need, SupplierNeeds } from '@/domain/ordering/plan';
import { DocumentRow } from '@/parts/directory/document-row';
import type { DocumentSummary } from '@/store/documents/summaries';
import { listOrderLists } from '@/store/ordering/order';
import { Banner } from '@/ui/layout/banner';
import { EmptyState } from '@/ui/layout/empty-state';
import { Stack } from '@/ui/layout/layout';
import { List } from '@/ui/lists/list';
import { SectionHeading } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

import { NeedRow } from './need-row';
import type { ReviewProps } from './with-review';

interface Props extends Pick<ReviewProps, 'id' | 'review'> {
  /** Nothing is left to order. */
  isCovered: boolean;
}

/** The lists that were made so far, then each supplier's materials. */
export function MaterialsList({ id, review: { plan, estimate }, isCovered }: Props) {
  const lists = useRead(listOrderLists, estimate.id) ?? [];
  const { t } = useLocale();
  const navigator = useNavigator();
  const rows = plan.suppliers.flatMap((group): (SupplierNeeds | Need)[] => [group, ...group.needs]);
  return (
    <List
      data={rows}
      keyExtractor={(row) => ('needs' in row ? `supplier ${row.supplier}` : row.key)}
      getItemType={(row) => ('needs' in row ? 'supplier' : 'need')}
      ListHeaderComponent={lists.length > 0 ? <Lists {...{ lists, isCovered }} /> : null}
      ListEmptyComponent={
        <EmptyState icon={Package} title={t('ordering.empty')} hint={t('ordering.emptyHint')} />
      }
      renderItem={({ item: row }) =>
        'needs' in row ? (
          <SupplierHeading {...row} />
        ) : (
          <NeedRow
            need={row}
            onPress={() => navigator.navigate('OrderMaterial', { id, material: row.key })}
          />
        )
      }
    />
  );
}

function SupplierHeading({ supplier, amount }: SupplierNeeds) {
  const { t, format } = useLocale();
  const { currency } = useSettings();
  return (
    <SectionHeading title={supplier || t('ordering.noSupplier')}>
      {amount > 0n && (
        <Text variant="label" color="neutral" figure>
          {format.amount(amount, decimalsOf(currency))}
        </Text>
      )}
    </SectionHeading>
  );
}

function Lists({ lists, isCovered }: { lists: readonly DocumentSummary[]; isCovered: boolean }) {
  const { t } = useLocale();
  const hasDrafts = lists.some(({ status }) => status === 'draft');
  return (
    <>
      {isCovered ? (
        <Stack padded>
          <Banner
            tone="success"
            icon={CircleCheck}
            title={t('ordering.covered')}
            detail={hasDrafts ? t('ordering.coveredHint') : undefined}
          />
        </Stack>
      ) : (
        <SectionHeading title={t('ordering.lists')} />
      )}
      {lists.map((list) => (
        <DocumentRow key={list.id} document={list} />
      ))}
    </>
  );
}
