import { lineFromItem } from '../documents/item-lines';
import { fieldsOf, type Line, type LineFields, newLine } from '../documents/line';
import { measuredFields, type Scaling, withScaling } from '../measuring/draft-row';
import { roomRows } from '../measuring/room';
import type { RoomPart } from '../measuring/row';
import { capture } from '../templates/capture';
import type { SampleCategory, SampleItemName, SampleTexts } from './items';
import { type SampleItems, sampleRoom } from './job';

type Entry = SampleCategory | [SampleItemName, RoomPart?, Scaling?];

const WASTE = { waste: 10_000 };

// prettier-ignore
const TEMPLATES = {
  bathroom: [
    'stripOut', ['removeSuite'], ['removeWallTiles', 'walls'], ['removeFloorTiles', 'floor'],
    'tiling', ['screed', 'floor'], ['tanking', 'walls', { factor: 400 }], ['wallTiling', 'walls'],
    ['floorTiling', 'floor'], ['sealJoints', 'skirting'],
    'plumbing', ['fitShower'], ['fitBasin'], ['fitToilet'],
    'electrics', ['lightPoint'], ['socketPoint'],
    'general', ['paintCeiling', 'ceiling'], ['finalClean'],
  ],
  painting: [
    ['coverFloor', 'floor'], ['fillWalls', 'walls'], ['paintWalls', 'walls'],
    ['paintCeiling', 'ceiling'], ['paintSkirting', 'skirting'], ['paintDoor'],
  ],
  roof: [
    ['scaffold', 'walls'], ['stripRoof', 'roof'], ['underlay', 'roof', WASTE],
    ['roofTiling', 'roof', WASTE], ['fascia', 'perimeter'], ['finalClean'],
  ],
} satisfies Record<keyof SampleTexts['templates'], Entry[]>;

const NOBODY = { name: '', company: '', address: '', phone: '', email: '' };

/** Each is measured from a room and then saved, as the user's own would be. */
export function sampleTemplates(items: SampleItems, texts: SampleTexts, currency: string) {
  const room = {
    ...sampleRoom(texts),
    id: 'room',
    pitch: { kind: 'degrees', value: 30_000 } as const,
  };

  function lineOf(entry: Entry, depth: number): Line {
    if (typeof entry === 'string') {
      return newLine(entry, { kind: 'section', description: texts.categories[entry] });
    }
    const [name, part, scaling = {}] = entry;
    const item = items[name];
    // A scaffold goes past the doors and windows.
    const rows = (part ? roomRows(room, part, item.unit, texts.rows) : [])
      .filter(({ deduct }) => !deduct || name !== 'scaffold')
      .map((row) => withScaling(row, scaling));
    const sizes: Partial<LineFields> = measuredFields(rows, item.unit);
    return newLine(name, { ...fieldsOf(lineFromItem(name, item)), ...sizes, depth });
  }

  const job = { client: NOBODY, siteAddress: '', rooms: [], labels: texts.rows, keepsNotes: false };
  return Object.entries<Entry[]>(TEMPLATES).map(([key, entries]) => {
    const lines = entries.map((entry) => lineOf(entry, typeof entries[0] === 'string' ? 1 : 0));
    const contents = capture(
      { currency, lines },
      { ...job, catalogue: new Map(), recipes: new Map() },
    );
    return { name: texts.templates[key as keyof typeof TEMPLATES], contents };
  });
}
