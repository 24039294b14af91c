import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { array, object } from 'yup';

import { useNavigator } from '@/data/navigation';
import { useRead, useStore } from '@/data/reads';
import { categoryKey } from '@/domain/catalogue/categories';
import type { Discount } from '@/domain/catalogue/discounts';
import type { Percent } from '@/domain/numbers/decimal';
import { NUMBER_RULES } from '@/domain/numbers/number-rules';
import { CategoryList } from '@/parts/catalogue/category-list';
import { HiddenCostsScreen, useAreCostsHidden } from '@/parts/common/hidden-costs';
import { type DiscountSheet, getDiscountSheet, setDiscounts } from '@/store/pricelists/prices';
import { Button } from '@/ui/controls/button';
import { SaveButton } from '@/ui/controls/save-button';
import { fieldRules } from '@/ui/forms/field-rules';
import { FormNumber } from '@/ui/forms/form-fields';
import { useScreenForm } from '@/ui/forms/use-screen-form';
import { LoadingScreen } from '@/ui/layout/loading-screen';
import { Screen } from '@/ui/layout/screen';
import { showToast } from '@/ui/overlays/toast';
import { useLongWork } from '@/ui/overlays/use-long-work';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

const PARTS = ['category', 'group'] as const;

/** A discount whose rate is left empty is no discount. */
type Entry = Omit<Discount, 'rate'> & { rate: Percent | null };

export function DiscountsScreen({ id }: { id: string }) {
  const { t } = useLocale();
  const sheet = useRead(getDiscountSheet, id);
  if (useAreCostsHidden()) return <HiddenCostsScreen title={t('pricelists.discount.title')} />;
  return sheet ? <DiscountsForm {...sheet} /> : <LoadingScreen />;
}

function DiscountsForm({ list, discounts, names }: DiscountSheet) {
  const { t, format } = useLocale();
  const [store, navigator, work] = [useStore(), useNavigator(), useLongWork({ quietMs: 300 })];
  const [choosing, setChoosing] = useState<(typeof PARTS)[number]>();
  const bar = { title: t('pricelists.discount.title'), subtitle: list.name };

  const hasWholeList = discounts.some(({ on }) => on === 'list');
  const entries: Entry[] = hasWholeList
    ? [...discounts]
    : [{ on: 'list', name: '', rate: null }, ...discounts];
  const { control, submit } = useScreenForm({
    values: { entries },
    schema: object({ entries: array(object({ rate: fieldRules(t).optionalNumber })) }),
    save: (values) =>
      work(bar.title, async (pace) => {
        const filled = values.entries.flatMap(({ on, name, rate }) =>
          rate === null ? [] : [{ on, name, rate }],
        );
        await store.write(setDiscounts, list.id, filled, pace);
        return true;
      }),
    onSaved(isSaved) {
      if (isSaved) showToast({ message: t('pricelists.reimport.done') });
      navigator.goBack();
    },
  });
  const { fields, append } = useFieldArray({ control, name: 'entries' });

  function namesLeft(part: (typeof PARTS)[number]) {
    const taken = new Set(
      fields.filter(({ on }) => on === part).map(({ name }) => categoryKey(name)),
    );
    return names[part].filter((name) => !taken.has(categoryKey(name)));
  }

  if (choosing) {
    const choose = (name = '') => {
      append({ on: choosing, name, rate: null });
      setChoosing(undefined);
    };
    return (
      <Screen {...bar} layout="fill" onExit={() => setChoosing(undefined)}>
        <CategoryList
          categories={namesLeft(choosing)}
          offersAll={false}
          searchLabel={choosing === 'group' ? t('pricelists.discount.searchGroups') : undefined}
          onChoose={choose}
        />
      </Screen>
    );
  }

  return (
    <Screen {...bar} layout="form" exit="close" footer={<SaveButton onPress={submit} />}>
      <Text variant="detail">{t('pricelists.discount.purpose')}</Text>
      {fields.map(({ id, on, name }, index) => (
        <FormNumber
          key={id}
          optional
          control={control}
          name={`entries.${index}.rate`}
          label={on === 'category' ? name : t(`pricelists.discount.${on}`, { name })}
          rule={NUMBER_RULES.share}
          suffix={format.unit('pct')}
        />
      ))}
      {fields.length > 1 && <Text variant="detail">{t('pricelists.discount.order')}</Text>}
      {PARTS.filter((part) => namesLeft(part).length > 0).map((part) => (
        <Button
          key={part}
          icon={Plus}
          label={t(`pricelists.discount.add.${part}`)}
          onPress={() => setChoosing(part)}
        />
      ))}
    </Screen>
  );
}
