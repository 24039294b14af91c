// A price base's breakdowns become recipes, and their materials a list of its own to order from.
import { and, eq } from 'drizzle-orm';

import type { ItemFields } from '@/domain/catalogue/pricelist';
import { planReimport } from '@/domain/catalogue/reimport';
import type { Breakdown, TradeItem } from '@/domain/catalogue/trade-catalogue';
import type { Unit } from '@/domain/catalogue/units';
import { DECIMALS, ONE_UNIT } from '@/domain/numbers/decimal';
import { type Fraction, fraction, multiply, roundTo } from '@/domain/numbers/fraction';
import { NUMBER_RULES } from '@/domain/numbers/number-rules';
import type { Ingredient, Recipe } from '@/domain/ordering/recipe';
import type { Pace } from '@/pacing/pace';

import { isAmong, readRows, upsertRows } from '../db/bulk';
import type { Transaction } from '../db/store';
import { deleteUnusedRecipes } from '../ordering/deleted-items';
import { getRecipes } from '../ordering/sources';
import { items, pricelists, recipes } from '../schema';
import { createPricelist } from './lists';
import { storedItems } from './read';
import type { TradeOptions } from './trade-compare';
import { finishWriting, writeSlice } from './write-items';

export interface RecipeMemory {
  materialsListId: string | null;
  /** By item id, a checksum of each recipe as imported. One that differs today is the user's. */
  marks: Record<string, number>;
}

interface Job extends TradeOptions {
  recipes?: RecipeMemory;
  materialsName: string;
  sourceFileName: string;
}

export class RecipeWriter {
  private listId: string | null = null;
  private readonly marks: Map<string, number>;
  /** By code, the materials that this import has brought up to date. */
  private readonly materialIds = new Map<string, string>();
  private readonly left = { staleItems: 0, needsSummary: false };

  constructor(
    private readonly tx: Transaction,
    private readonly job: Job,
    private readonly pace: Pace,
  ) {
    this.marks = new Map(Object.entries(job.recipes?.marks ?? {}));
  }

  /** Leaves alone any recipe that the user has written, changed or deleted. */
  async write(all: readonly { id: string; unit: Unit; entry: TradeItem }[]): Promise<void> {
    const owners = all.filter(({ entry }) => entry.breakdown);
    if (owners.length === 0) return;
    const materials = owners.flatMap(({ entry }) => entry.breakdown?.materials ?? []);
    await this.saveMaterials(materials.map(({ item }) => item));
    const stored = await getRecipes(
      this.tx.db,
      owners.map(({ id }) => id),
    );

    const rows = owners.flatMap(({ id, unit, entry: { breakdown } }) => {
      const before = stored.get(id);
      const isUsers = (before && markOf(before)) !== this.marks.get(id);
      const recipe = breakdown && !isUsers && this.recipeOf(id, unit, breakdown);
      if (recipe) this.marks.set(id, markOf(recipe));
      return recipe || [];
    });
    await upsertRows(this.tx.db, recipes, rows);
  }

  async finish(): Promise<RecipeMemory | undefined> {
    if (this.marks.size === 0) return undefined;
    if (this.listId) await finishWriting(this.tx.db, this.listId, this.left, this.pace);
    await deleteUnusedRecipes(this.tx);
    const materialsListId = this.listId ?? this.job.recipes?.materialsListId ?? null;
    return { materialsListId, marks: Object.fromEntries(this.marks) };
  }

  private recipeOf(id: string, unit: Unit, { labourCost, materials }: Breakdown): Recipe | null {
    const ingredients = materials.map(
      ({ item: { code, description, unit: own }, quantity }): Ingredient => ({
        itemId: this.materialIds.get(code) as string,
        pricelistId: this.listId as string,
        ...{ code, description, unit: own, waste: 0, contents: null },
        ...amountsOf(quantity),
      }),
    );
    if (ingredients.some(({ quantity }) => quantity > NUMBER_RULES.quantity.max)) return null;
    return {
      id,
      unit,
      labourCost,
      ingredients: ingredients.filter(({ quantity }) => quantity > 0),
    };
  }

  /** None is ever removed, since the user's own recipes may take it. */
  private async saveMaterials(all: ItemFields[]): Promise<void> {
    const fresh = new Map(
      all.filter(({ code }) => !this.materialIds.has(code)).map((item) => [item.code, item]),
    );
    if (fresh.size === 0) return;
    const { db } = this.tx;
    const listId = (this.listId ??= await this.openList());
    const isFresh = and(
      eq(items.pricelistId, listId),
      eq(items.isImported, true),
      isAmong(items.code, [...fresh.keys()]),
    );
    const options = { ...this.job, pace: this.pace };
    const { added, changed } = await planReimport(
      await storedItems(db, isFresh),
      [...fresh.values()],
      options,
    );
    await writeSlice(this.tx, listId, { added, changed }, this.left, this.pace);
    const saved = await readRows(
      db,
      db.select({ id: items.id, code: items.code }).from(items).where(isFresh),
    );
    for (const { id, code } of saved) this.materialIds.set(code, id);
  }

  private async openList(): Promise<string> {
    const { tx, job } = this;
    const source = { sourceFileName: job.sourceFileName, importedAt: tx.now };
    const [last] = await tx.db
      .update(pricelists)
      .set(source)
      .where(eq(pricelists.id, job.recipes?.materialsListId ?? ''))
      .returning({ id: pricelists.id });
    return (
      last?.id ?? createPricelist(tx, { name: job.materialsName, kind: 'material', ...source })
    );
  }
}

/** A quantity has three decimals, so a finer one is given for 10, 100 or 1,000 units of work. */
function amountsOf(perUnit: Fraction) {
  const isExactFor = (units: number) =>
    (perUnit.numerator * BigInt(units * ONE_UNIT)) % perUnit.denominator === 0n;
  const units = [1, 10, 100].find(isExactFor) ?? 1_000;
  const quantity = Number(roundTo(multiply(perUnit, fraction(units)), DECIMALS.quantity));
  return { quantity, covers: units * ONE_UNIT };
}

function markOf({ labourCost, ingredients }: Recipe): number {
  const amounts = ingredients.map((each) => [
    each.itemId,
    each.quantity,
    each.covers,
    each.waste,
    each.contents,
  ]);
  const text = JSON.stringify([labourCost, amounts]);
  let mark = 0;
  for (let at = 0; at < text.length; at++) mark = (Math.imul(mark, 31) + text.charCodeAt(at)) | 0;
  return mark;
}
