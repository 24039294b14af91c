import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { object } from 'yup';

import { raisePrice } from '@/domain/money';
import { NUMBER_RULES } from '@/domain/number-rules';
import type { Pricelist } from '@/domain/pricelist';
import { pricesToRaise, raisePrices, setPrices } from '@/store/pricelists/raise-prices';
import { getPricelist, listCategories } from '@/store/pricelists/read';
import { Button } from '@/ui/button';
import { ButtonField } from '@/ui/fields/button-field';
import { fieldRules } from '@/ui/form/field-rules';
import { FormNumber } from '@/ui/form/form-fields';
import { useScreenForm } from '@/ui/form/use-screen-form';
import { useLocale } from '@/ui/locale';
import { showToast } from '@/ui/overlays/toast';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

import { LoadingScreen } from '../common/loading-screen';
import { useNavigator } from '../common/navigation';
import { useRead, useStore } from '../common/store';
import { CategoryList } from './browser/category-list';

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

  const limit = NUMBER_RULES.price.max;
  const { control, submit } = useScreenForm({
    values: { percent: null as number | null },
    schema: object({
      percent: fieldRules(t).number.test(
        'limit',
        t('pricelists.raise.pastLimit', { limit: format.price(limit) }),
        (entry) => typeof entry !== 'number' || raisePrice(highest ?? 0, entry) <= limit,
      ),
    }),
    save: ({ percent }) => store.write(raisePrices, scope, percent ?? 0),
    onSaved(before) {
      const undo = { label: t('common.undo'), onPress: () => store.write(setPrices, before) };
      showToast({ message: t('pricelists.raise.done', { count: before.length }), action: undo });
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
          before: format.price(highest),
          after: format.price(raisePrice(highest, percent)),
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
