// The tiling job that the ordering tests share: two services, and a supplier for each material.
import { BLANK_ITEM } from '@/domain/catalogue/pricelist';
import { newLine } from '@/domain/documents/line';
import { NO_CHOICES } from '@/domain/ordering/choices';
import { materialOf } from '@/domain/ordering/material';

export const listedItem = (id, fields = {}) => ({
  ...BLANK_ITEM,
  id,
  description: id,
  pricelistId: 'list',
  repeatsDescription: false,
  kind: 'material',
  supplier: 'Supplier A',
  supplierEmail: '',
  ...fields,
});

export const ingredient = (item, quantity, fields = {}) => ({
  ...materialOf(item),
  pricelistId: item.pricelistId,
  quantity,
  covers: 1_000,
  waste: 0,
  contents: null,
  ...fields,
});

export const recipe = (id, ingredients, fields = {}) => ({
  id,
  unit: 'm2',
  labourCost: null,
  ingredients,
  ...fields,
});

export const workLine = (id, sourceItemId, quantity, fields = {}) =>
  newLine(id, { description: id, unit: 'm2', sourceItemId, quantity, ...fields });

export const byId = (records) => new Map(records.map((record) => [record.id, record]));

export const TILE = listedItem('Tile', { unit: 'm2', unitPrice: 219_000, packSize: 1_440 });
export const ADHESIVE = listedItem('Adhesive', {
  unit: 'kg',
  unitPrice: 8_500,
  packSize: 20_000,
  supplier: 'Supplier B',
});

export const wallRecipe = (id, tile, adhesive, fields = {}) =>
  recipe(
    id,
    [ingredient(tile, 1_000, { waste: 10_000 }), ingredient(adhesive, 4_000, { waste: 5_000 })],
    fields,
  );
export const floorRecipe = (id, adhesive) =>
  recipe(id, [ingredient(adhesive, 5_000, { waste: 5_000 })]);

export const tilingJob = (changes = {}) => ({
  lines: [workLine('Wall tiling', 'wall', 18_400), workLine('Floor tiling', 'floor', 4_200)],
  recipes: byId([wallRecipe('wall', TILE, ADHESIVE), floorRecipe('floor', ADHESIVE)]),
  catalogue: byId([TILE, ADHESIVE]),
  terms: { chargesTax: true, purchaseTaxRate: null, markup: 20_000 },
  choices: NO_CHOICES,
  listed: [],
  ...changes,
});
