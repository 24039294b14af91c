import type { DocumentHeader } from '../documents/document';
import { lineFromItem } from '../documents/item-lines';
import { fieldsOf, type Line, type LineFields, newLine } from '../documents/line';
import type { Price } from '../numbers/decimal';
import type { Recipe } from '../ordering/recipe';
import { type PriceSources, withRecipeCosts } from '../ordering/todays-prices';
import { lineFromSupply } from '../pricing/markup';
import { carriedFields, type TemplateContents, type TemplateLine } from './template';

/** How a line's price differs from the one that it was saved with. */
export type PriceNotice =
  | { kind: 'changed'; from: Price }
  | { kind: 'percentChanged'; from: number }
  | { kind: 'negotiated' | 'unlisted' | 'unpriced' | 'otherCurrency' };

export interface TodaysLine {
  saved: TemplateLine;
  line: Line;
  notice: PriceNotice | null;
  /** It has a tax rate that no item gives it today, and that may have been right only for the first job. */
  hasOwnRate?: boolean;
  /** Its own recipe. The labour in it has a cost, which means nothing in another currency. */
  recipe?: Recipe;
}

type Terms = Pick<DocumentHeader, 'currency' | 'sellsAtList'>;

/** Each line as it would be picked today, with the wording and the quantity that it was saved with. */
export function todaysLines(
  contents: TemplateContents,
  sources: PriceSources,
  terms: Terms,
): TodaysLine[] {
  const isOtherCurrency = contents.currency !== terms.currency;

  function pickedToday({ id, unit, sourceItemId }: TemplateLine): LineFields | null {
    const item = sources.catalogue.get(sourceItemId ?? '');
    if (item?.unit !== unit) return null;
    // A percent item without a figure would start at 1 %.
    if (item.unitPrice === null) return null;
    const selling = { ...sources.terms, sellsAtList: terms.sellsAtList };
    return fieldsOf(
      item.kind === 'service' ? lineFromItem(id, item) : lineFromSupply(id, item, selling),
    );
  }

  function priced(saved: TemplateLine, today: LineFields | null): TodaysLine {
    const own = carriedFields(saved);
    if (today) {
      const { code, unitPrice, sourcePrice, cost, sourceCost } = today;
      const line = newLine(saved.id, {
        ...{ ...own, code, unitPrice, sourcePrice, sourceCost },
        cost: cost ?? (isOtherCurrency ? null : saved.cost),
        note: saved.note || today.note,
        vatRate: today.vatRate ?? saved.vatRate,
        materialShare: today.materialShare ?? saved.materialShare,
        quantity: saved.kind === 'percent' ? today.quantity : saved.quantity,
      });
      return { saved, line, notice: changeOf(saved, today, isOtherCurrency) };
    }
    if (saved.kind !== 'work') return { saved, line: newLine(saved.id, own), notice: null };
    // A figure in another currency is not a price in this one.
    const [unitPrice, cost] = isOtherCurrency ? [null, null] : [saved.unitPrice, saved.cost];
    const sourcePrice = saved.sourceItemId ? unitPrice : null;
    const line = newLine(saved.id, { ...own, unitPrice, cost, sourcePrice });
    return { saved, line, notice: keptNotice(saved, isOtherCurrency) };
  }

  const all = contents.lines.map((saved) => {
    const today = pickedToday(saved);
    const hasOwnRate = saved.vatRate !== null && (today?.vatRate ?? null) === null;
    return { ...priced(saved, today), hasOwnRate };
  });
  const ownRecipes = contents.lines.flatMap(({ id, recipe }) =>
    recipe ? [[id, isOtherCurrency ? { ...recipe, labourCost: null } : recipe] as const] : [],
  );
  const recipes = new Map([...sources.recipes, ...ownRecipes]);
  const costed = withRecipeCosts(
    all.map(({ line }) => line),
    { ...sources, recipes },
  );
  return all.map((each, at) => ({
    ...each,
    line: costed[at] ?? each.line,
    recipe: recipes.get(each.saved.id),
  }));
}

function changeOf(
  saved: TemplateLine,
  today: LineFields,
  isOtherCurrency: boolean,
): PriceNotice | null {
  if (saved.kind === 'percent') {
    return today.quantity === saved.quantity
      ? null
      : { kind: 'percentChanged', from: saved.quantity };
  }
  if (today.unitPrice === null) return { kind: 'unpriced' };
  if (saved.unitPrice !== null && saved.unitPrice !== today.unitPrice && !isOtherCurrency) {
    return { kind: 'changed', from: saved.unitPrice };
  }
  return saved.wasNegotiated ? { kind: 'negotiated' } : null;
}

function keptNotice(saved: TemplateLine, isOtherCurrency: boolean): PriceNotice | null {
  if (saved.unitPrice === null) return { kind: 'unpriced' };
  if (isOtherCurrency) return { kind: 'otherCurrency' };
  return saved.sourceItemId ? { kind: 'unlisted' } : null;
}
