import Package from 'lucide-react-native/icons/package';

import { useNavigator } from '@/data/navigation';
import { useSettings } from '@/data/reads';
import { decimalsOf } from '@/domain/numbers/currency';
import type { Need, SupplierNeeds } from '@/domain/ordering/plan';
import { useAreCostsHidden } from '@/parts/common/hidden-costs';
import { EmptyState } from '@/ui/layout/empty-state';
import { List } from '@/ui/lists/list';
import { SectionHeading } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

import { NeedRow } from './need-row';
import { ReviewHead } from './review-head';
import type { ReviewProps } from './with-review';

/** Each supplier's materials, under the review's head. */
export function MaterialsList(props: ReviewProps) {
  const {
    id,
    review: { plan, comparison },
  } = props;
  const { t } = useLocale();
  const navigator = useNavigator();
  const rows = plan.suppliers.flatMap((group): (SupplierNeeds | Need)[] => [group, ...group.needs]);
  return (
    <List
      data={rows}
      keyExtractor={(row) => ('needs' in row ? `supplier ${row.supplier}` : row.key)}
      getItemType={(row) => ('needs' in row ? 'supplier' : 'need')}
      ListHeaderComponent={<ReviewHead {...props} />}
      ListEmptyComponent={
        <EmptyState icon={Package} title={t('ordering.empty')} hint={t('ordering.emptyHint')} />
      }
      renderItem={({ item: row }) =>
        'needs' in row ? (
          <SupplierHeading {...row} />
        ) : (
          <NeedRow
            need={row}
            offers={comparison?.offers[row.key]}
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
  const showsCosts = !useAreCostsHidden();
  return (
    <SectionHeading title={supplier || t('ordering.noSupplier')}>
      {showsCosts && amount > 0n && (
        <Text variant="label" color="neutral" figure>
          {format.amount(amount, decimalsOf(currency))}
        </Text>
      )}
    </SectionHeading>
  );
}
