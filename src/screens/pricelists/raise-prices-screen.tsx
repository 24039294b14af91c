import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { object } from 'yup';

import { useNavigator } from '@/data/navigation';
import { useRead, useStore } from '@/data/reads';
import type { Pricelist } from '@/domain/catalogue/pricelist';
import { raisePrice } from '@/domain/numbers/money';
import { NUMBER_RULES } from '@/domain/numbers/number-rules';
import { CategoryList } from '@/parts/catalogue/category-list';
import { usePrices } from '@/parts/catalogue/use-prices';
import { pricesToRaise, raisePrices, restorePrices } from '@/store/pricelists/prices';
import { getPricelist, listCategories } from '@/store/pricelists/read';
import { Button } from '@/ui/controls/button';
import { fieldRules } from '@/ui/forms/field-rules';
import { ButtonField } from '@/ui/forms/fields/button-field';
import { FormNumber } from '@/ui/forms/form-fields';
import { useScreenForm } from '@/ui/forms/use-screen-form';
import { LoadingScreen } from '@/ui/layout/loading-screen';
import { Screen } from '@/ui/layout/screen';
import { showToast } from '@/ui/overlays/toast';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

const RISE = { ...NUMBER_RULES.share, min: 10 };

export function RaisePricesScreen({ id }: { id: string }) {
  const list = useRead(getPricelist, id);
  return list ? <RaisePrices list={list} /> : <LoadingScreen />;
}

function RaisePrices({ list }: { list: Pricelist }) {
  const { t, format } = useLocale();
  const [store, navigator] = [useStore(), useNavigator()];
  const [category, setCategory] = useState<string>();
  const [isChoosing, setIsChoosing] = useState(false);
  const scope = { pricelistId: list.id, category };
  const categories = useRead(listCategories, { kind: list.kind, pricelistId: list.id }) ?? [];
  const { count, highest } = useRead(pricesToRaise, scope) ?? { count: 0, highest: null };

  const prices = usePrices();
  const limit = prices.entry.rule.max;
  const { control, submit } = useScreenForm({
    values: { percent: null as number | null },
    schema: object({
      percent: fieldRules(t).number.test(
        'limit',
        t('pricelists.raise.pastLimit', { limit: prices.write(limit) }),
        (entry) =>
          typeof entry !== 'number' || raisePrice(highest ?? 0, entry, prices.decimals) <= limit,
      ),
    }),
    save: ({ percent }) => store.write(raisePrices, scope, percent ?? 0),
    onSaved(before) {
      const undo = {
        label: t('common.undo'),
        onPress: () => store.write(restorePrices, list.id, before),
      };
      showToast({ message: t('pricelists.raise.done', { count: before.size }), action: undo });
      navigator.goBack();
    },
  });
  const percent = useWatch({ control, name: 'percent' });
  const bar = { title: t('pricelists.raise.title'), subtitle: list.name };

  if (isChoosing) {
    const choose = (name: string | undefined) => {
      setCategory(name);
      setIsChoosing(false);
    };
    return (
      <Screen {...bar} layout="fill" onExit={() => setIsChoosing(false)}>
        <CategoryList categories={categories} chosen={category} onChoose={choose} />
      </Screen>
    );
  }

  const example =
    typeof percent === 'number' && highest !== null
      ? t('pricelists.raise.example', {
          before: prices.write(highest),
          after: prices.write(raisePrice(highest, percent, prices.decimals)),
        })
      : undefined;
  return (
    <Screen
      {...bar}
      layout="form"
      exit="close"
      footer={
        <Button
          variant="primary"
          label={t('pricelists.raise.confirm', { count })}
          disabled={count === 0}
          onPress={submit}
        />
      }
    >
      <FormNumber
        control={control}
        name="percent"
        label={t('pricelists.raise.by')}
        rule={RISE}
        suffix={format.unit('pct')}
        hint={example}
      />
      {categories.length > 0 && (
        <ButtonField
          label={t('import.role.category')}
          text={category ?? t('pricelists.allCategories')}
          onPress={() => setIsChoosing(true)}
        />
      )}
      <Text variant="detail">{t('pricelists.documentsStay')}</Text>
    </Screen>
  );
}
