import type { ReactNode } from 'react';

import { useRead, useStore } from '@/data/reads';
import { getItemRecipe, getLineRecipe, saveRecipe, saveRecipeFor } from '@/store/ordering/recipes';
import { LoadingScreen } from '@/ui/layout/loading-screen';

import { RecipeForm } from './recipe-form';

export function ItemRecipeScreen({ itemId }: { itemId: string }): ReactNode {
  const store = useStore();
  const subject = useRead(getItemRecipe, itemId);
  if (!subject) return <LoadingScreen />;
  return <RecipeForm subject={subject} save={(recipe) => store.write(saveRecipe, recipe)} />;
}

export function LineRecipeScreen({ id, lineId }: { id: string; lineId: string }): ReactNode {
  const store = useStore();
  const subject = useRead(getLineRecipe, lineId);
  if (!subject) return <LoadingScreen />;
  return (
    <RecipeForm
      subject={subject}
      estimateId={id}
      save={(recipe) => store.write(saveRecipeFor, id, recipe, subject.documentId)}
    />
  );
}
