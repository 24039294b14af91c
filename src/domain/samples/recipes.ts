import { DECIMALS, parseDecimal } from '../numbers/decimal';
import { materialOf } from '../ordering/material';
import type { Recipe } from '../ordering/recipe';
import type { SampleItemName } from './items';
import type { SampleItems } from './job';

type Amounts = [material: SampleItemName, quantity: string, covers: string, waste: string];
type Entry = [service: SampleItemName, labour: string, ...Amounts[]];

// prettier-ignore
const RECIPES: Entry[] = [
  ['removeWallTiles', '5.5'],
  ['removeSkirting', '2'],
  ['removeSuite', '85'],
  ['blockWall', '16', ['block', '10', '1', '5'], ['cement', '1', '5', '5'], ['sand', '1', '50', '10']],
  ['drywall', '16', ['plasterboard', '2', '1', '10'], ['stud', '2.6', '1', '5'], ['screw', '28', '1', '10']],
  ['skim', '7', ['plaster', '1', '10', '5']],
  ['tanking', '6', ['membrane', '1', '7', '5']],
  ['wallTiling', '19', ['wallTile', '1', '1', '10'], ['adhesive', '1', '5', '5'], ['grout', '1', '15', '5']],
  ['floorTiling', '18', ['floorTile', '1', '1', '10'], ['adhesive', '1', '4', '5'], ['grout', '1', '18', '5']],
  ['fitShower', '180', ['silicone', '1', '1', '0'], ['wastePipe', '2', '1', '10']],
  ['fitBasin', '72', ['silicone', '1', '3', '0'], ['wastePipe', '1.5', '1', '10']],
  ['paintWalls', '4.5', ['paint', '1', '55', '5']],
  ['paintCeiling', '5.5', ['paint', '1', '55', '5']],
];
const ROOF_BY_METRE: Entry = ['roofTiling', '16', ['roofTile', '10', '1', '0']];
const ROOF_BY_SQUARE: Entry = ['roofTiling', '150', ['roofTile', '93', '1', '0']];

const scaled = (text: string, decimals: number) => Number(parseDecimal(text, decimals));

export function sampleRecipes(items: SampleItems): Recipe[] {
  const roof = items.roofTiling.unit === 'SQ' ? ROOF_BY_SQUARE : ROOF_BY_METRE;
  return [...RECIPES, roof].map(([service, labour, ...amounts]) => ({
    id: items[service].id,
    unit: items[service].unit,
    labourCost: scaled(labour, DECIMALS.price),
    ingredients: amounts.map(([material, quantity, covers, waste]) => ({
      ...materialOf(items[material]),
      pricelistId: items[material].pricelistId,
      quantity: scaled(quantity, DECIMALS.quantity),
      covers: scaled(covers, DECIMALS.quantity),
      waste: scaled(waste, DECIMALS.percent),
      contents: null,
    })),
  }));
}
