import { type Line, lineFromItem, newLine } from '../line';
import type { Item } from '../pricelist';
import type { SampleCategory, SampleItemName, SampleTexts } from './items';

export type SampleItems = Record<SampleItemName, Item>;

/** A bathroom of 3.20 × 2.40 × 2.50 with a door and a window. */
const WALLS = { quantity: 25_160 };
const FLOOR = { quantity: 7_680 };
const SKIRTING = { quantity: 10_400 };

export function sampleLines(items: SampleItems, texts: SampleTexts, newId: () => string): Line[] {
  const section = (name: SampleCategory) =>
    newLine(newId(), { isHeading: true, description: texts.categories[name] });
  const work = (name: SampleItemName, fields?: Partial<Line>) => ({
    ...lineFromItem(newId(), items[name]),
    ...fields,
  });
  return [
    section('stripOut'),
    work('removeSuite'),
    work('removeWallTiles', WALLS),
    work('removeSkirting', SKIRTING),
    section('tiling'),
    work('wallTiling', WALLS),
    work('floorTiling', FLOOR),
    work('heatingMat', { option: 'open' }),
    section('plumbing'),
    work('fitShower'),
    work('fitBasin'),
    work('fitToilet'),
    section('painting'),
    work('paintCeiling', FLOOR),
    work('overheads'),
  ];
}
