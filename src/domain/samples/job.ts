import type { Item } from '../catalogue/pricelist';
import { lineFromItem } from '../documents/item-lines';
import { fieldsOf, type Line, type LineFields, lineOf, newLine } from '../documents/line';
import { type RoomFields, roomRows } from '../measuring/room';
import { measuredQuantity, type RoomPart } from '../measuring/row';
import { ONE_UNIT } from '../numbers/decimal';
import type { SampleCategory, SampleItemName, SampleTexts } from './items';

export type SampleItems = Record<SampleItemName, Item>;

export function sampleRoom(texts: SampleTexts): RoomFields {
  return {
    name: texts.job.room,
    system: 'metric',
    length: 3_200,
    width: 2_400,
    height: 2_500,
    openings: [
      { kind: 'door', count: ONE_UNIT, width: 800, height: 2_050 },
      { kind: 'window', count: ONE_UNIT, width: 1_200, height: 1_000 },
    ],
  };
}

export function sampleLines(
  items: SampleItems,
  texts: SampleTexts,
  roomId: string,
  newId: () => string,
): Line[] {
  const section = (name: SampleCategory) =>
    newLine(newId(), { kind: 'section', description: texts.categories[name] });
  const work = (name: SampleItemName, fields?: Partial<LineFields>) =>
    lineOf({ ...fieldsOf(lineFromItem(newId(), items[name])), depth: 1, ...fields });
  function measured(name: SampleItemName, part: RoomPart) {
    const { unit } = items[name];
    const measurements = roomRows({ ...sampleRoom(texts), id: roomId }, part, unit, texts.rows);
    return work(name, { measurements, quantity: measuredQuantity(measurements, unit) });
  }

  return [
    section('stripOut'),
    measured('removeWallTiles', 'walls'),
    work('removeSkirting', { quantity: 10_400 }),
    work('removeSuite'),
    section('tiling'),
    measured('wallTiling', 'walls'),
    measured('floorTiling', 'floor'),
    work('heatingMat', { option: 'open' }),
    section('plumbing'),
    work('fitShower'),
    work('fitBasin'),
    work('fitToilet'),
    section('painting'),
    measured('paintCeiling', 'ceiling'),
    work('overheads'),
  ];
}
