import { useNavigator } from '@/data/navigation';
import { useRead } from '@/data/reads';
import { getRecipeSummary } from '@/store/ordering/recipes';
import { ButtonField } from '@/ui/forms/fields/button-field';
import { useLocale } from '@/ui/theme/locale';

/** On a service item's form: what its recipe holds, and the way to it. */
export function RecipeField({ itemId }: { itemId: string }) {
  const { t } = useLocale();
  const navigator = useNavigator();
  const summary = useRead(getRecipeSummary, itemId);
  const written = summary?.materials.join('; ') || t('recipes.labourOnly');
  return (
    <ButtonField
      label={t('recipes.title')}
      text={summary ? written : t('recipes.write')}
      hint={t('recipes.purpose')}
      error={summary?.needsAttention ? t('recipes.needsAttention') : undefined}
      onPress={() => navigator.navigate('ItemRecipe', { itemId })}
    />
  );
}
