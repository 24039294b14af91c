import type { Item } from '../catalogue/pricelist';
import { ONE_UNIT } from '../numbers/decimal';
import { materialOf } from './material';
import type { Ingredient } from './recipe';

/** An ingredient in its form, where a figure may be unfilled or mistyped. */
export type IngredientDraft = Omit<Ingredient, 'quantity' | 'covers' | 'waste' | 'contents'> &
  Record<'quantity' | 'covers' | 'waste', number | string | null> & {
    contents: { quantity: number | string | null; unit: string } | null;
  };

/** The item as an ingredient. In another's place it keeps the amounts that still mean the same. */
export function draftIngredient(item: Item, replaced?: IngredientDraft): IngredientDraft {
  const blank = { quantity: null, covers: ONE_UNIT, waste: null, contents: null };
  const amounts =
    replaced?.unit === item.unit ? replaced : { ...blank, waste: replaced?.waste ?? null };
  return { ...amounts, ...materialOf(item), pricelistId: item.pricelistId };
}

/** Undefined while a figure is missing or mistyped. No waste is none. */
export function finishedIngredient(draft: IngredientDraft): Ingredient | undefined {
  const { quantity, covers, contents } = draft;
  const waste = draft.waste ?? 0;
  if (!isPositive(quantity) || !isPositive(covers) || typeof waste !== 'number') return undefined;
  const finished = { ...draft, quantity, covers, waste };
  if (contents === null) return { ...finished, contents };
  if (!isPositive(contents.quantity)) return undefined;
  return { ...finished, contents: { ...contents, quantity: contents.quantity } };
}

const isPositive = (entry: unknown): entry is number => typeof entry === 'number' && entry > 0;
