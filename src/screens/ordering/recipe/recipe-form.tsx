import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';

import { useNavigator } from '@/data/navigation';
import { useRead, useSettings, useStore } from '@/data/reads';
import type { Item } from '@/domain/catalogue/pricelist';
import { draftIngredient } from '@/domain/ordering/ingredient-draft';
import { isPurchaseTaxUnknown, type Recipe, recipeCost } from '@/domain/ordering/recipe';
import { usePrices } from '@/parts/catalogue/use-prices';
import { HiddenCostsScreen, useAreCostsHidden } from '@/parts/common/hidden-costs';
import { deleteRecipe, type RecipeSubject } from '@/store/ordering/recipes';
import { getCatalogue } from '@/store/ordering/sources';
import { Button } from '@/ui/controls/button';
import { SaveButton } from '@/ui/controls/save-button';
import { FormNumber } from '@/ui/forms/form-fields';
import { useScreenForm } from '@/ui/forms/use-screen-form';
import { Banner } from '@/ui/layout/banner';
import { FigureLine } from '@/ui/layout/figure-line';
import { Screen } from '@/ui/layout/screen';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

import { MaterialPicker } from '../material-picker';
import { IngredientFields } from './ingredient-fields';
import { recipeOf, recipeSchema, type RecipeValues } from './recipe-values';

interface Props {
  subject: RecipeSubject;
  /** The estimate that it was opened from, if any. */
  estimateId?: string;
  save: (recipe: Recipe) => Promise<unknown>;
}

export function RecipeForm({ subject, estimateId, save }: Props) {
  const { t, format } = useLocale();
  const store = useStore();
  const settings = useSettings();
  const prices = usePrices();
  const dialogs = useDialogs();
  const navigator = useNavigator();
  const { control, submit, release } = useScreenForm<RecipeValues, unknown>({
    values: { labourCost: subject.recipe.labourCost, ingredients: subject.recipe.ingredients },
    schema: recipeSchema(t),
    save: async (values) => {
      const finished = recipeOf(subject, values);
      if (finished) await save(finished);
    },
    onSaved: () => navigator.goBack(),
  });
  const rows = useFieldArray({ control, name: 'ingredients' });
  const [labourCost, ingredients] = useWatch({ control, name: ['labourCost', 'ingredients'] });
  const catalogue = useRead(
    getCatalogue,
    rows.fields.map(({ itemId }) => itemId),
  );
  /** The index of the ingredient that a material is being chosen for. */
  const [picking, setPicking] = useState<number | null>(null);

  if (useAreCostsHidden()) return <HiddenCostsScreen title={t('recipes.title')} />;
  if (picking !== null) {
    const pick = (item: Item) => {
      const replaced = ingredients[picking];
      if (replaced) rows.update(picking, draftIngredient(item, replaced));
      else rows.append(draftIngredient(item), { shouldFocus: false });
      setPicking(null);
    };
    return (
      <MaterialPicker
        subtitle={subject.description}
        onPick={pick}
        onExit={() => setPicking(null)}
      />
    );
  }

  async function remove() {
    if (
      !(await dialogs.confirmDelete({
        title: t('recipes.deleteQuestion'),
        message: subject.description,
      }))
    )
      return;
    await store.write(deleteRecipe, subject.recipe.id, estimateId);
    release();
    navigator.goBack();
  }

  // What is typed is reported a render later than a row is added or removed.
  const isInStep = ingredients.length === rows.fields.length;
  const unit = format.unit(subject.unit);
  const per = subject.unit === 'u' ? t('recipes.piece') : unit;
  const recipe = recipeOf(subject, { labourCost, ingredients });
  const cost = recipe && catalogue ? recipeCost(recipe, catalogue, settings) : null;
  return (
    <Screen
      title={t('recipes.title')}
      subtitle={subject.description}
      exit="close"
      layout="form"
      actions={[subject.isWritten && { label: t('recipes.delete'), icon: Trash, onPress: remove }]}
      footer={
        <>
          <FigureLine
            variant="strong"
            label={t('recipes.cost', { per })}
            figure={
              cost === null
                ? t('recipes.costUnknown')
                : format.priceWithSign(cost, settings.currency)
            }
          />
          <SaveButton onPress={submit} />
        </>
      }
    >
      {subject.recipe.unit !== subject.unit && (
        <Banner title={t('recipes.unitChanged', { old: format.unit(subject.recipe.unit), unit })} />
      )}
      {rows.fields.length > 0 && isPurchaseTaxUnknown(settings) && (
        <Banner
          title={t('recipes.needsTax')}
          actions={[
            { label: t('editor.setUp.action'), onPress: () => navigator.navigate('TaxSettings') },
          ]}
        />
      )}
      <Text variant="detail">
        {t(rows.fields.length > 0 ? 'recipes.ratioHint' : 'recipes.emptyHint')}
      </Text>
      {rows.fields.map((ingredient, index) => (
        <IngredientFields
          // A field that is given another name shows that name's old value first, so it starts afresh.
          key={`${ingredient.id} ${index}`}
          {...{ control, index, catalogue }}
          ingredient={(isInStep && ingredients[index]) || ingredient}
          workUnit={unit}
          onChange={(changed) => rows.update(index, changed)}
          onReplace={() => setPicking(index)}
          onRemove={() => rows.remove(index)}
        />
      ))}
      <Button
        icon={Plus}
        label={t('ordering.add')}
        onPress={() => setPicking(rows.fields.length)}
      />
      <FormNumber
        optional
        control={control}
        name="labourCost"
        label={t('recipes.labour', { per })}
        hint={t('recipes.labourHint')}
        {...prices.entry}
      />
    </Screen>
  );
}
