import { array, object } from 'yup';

import { finishedIngredient, type IngredientDraft } from '@/domain/ordering/ingredient-draft';
import type { Recipe } from '@/domain/ordering/recipe';
import type { Translate } from '@/i18n/translator';
import type { RecipeSubject } from '@/store/ordering/recipes';
import { fieldRules } from '@/ui/forms/field-rules';
import type { NumberEntry } from '@/ui/forms/fields/use-number-entry';

export interface RecipeValues {
  labourCost: NumberEntry;
  ingredients: IngredientDraft[];
}

export function recipeSchema(t: Translate) {
  const { number, optionalNumber, requiredText } = fieldRules(t);
  const contents = object({ quantity: number, unit: requiredText }).nullable();
  return object({
    labourCost: optionalNumber,
    ingredients: array(
      object({ quantity: number, covers: number, waste: optionalNumber, contents }),
    ),
  });
}

/** Undefined while any figure is missing or mistyped. */
export function recipeOf(
  { recipe, unit }: RecipeSubject,
  values: RecipeValues,
): Recipe | undefined {
  const { labourCost } = values;
  const ingredients = values.ingredients.flatMap((draft) => finishedIngredient(draft) ?? []);
  if (typeof labourCost === 'string' || ingredients.length < values.ingredients.length)
    return undefined;
  return { id: recipe.id, unit, labourCost, ingredients };
}
