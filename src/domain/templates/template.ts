import type { LineFields } from '../documents/line';
import type { DraftRow } from '../measuring/draft-row';
import { type Opening, type RoomFields, usesHeight } from '../measuring/room';
import type { Take } from '../measuring/takes';
import type { Recipe } from '../ordering/recipe';

/** The only fields that pass from one job to the next. A field that is added to lines stays behind. */
const CARRIED = [
  'id',
  'kind',
  'depth',
  'description',
  'choice',
  'code',
  'note',
  'vatRate',
  'option',
  'unit',
  'quantity',
  'unitPrice',
  'cost',
  'sourceItemId',
  'isAllowance',
  'materialShare',
] as const;

type Carried = Pick<LineFields, (typeof CARRIED)[number]>;

export function carriedFields(line: Carried): Carried {
  return Object.fromEntries(CARRIED.map((key): [string, unknown] => [key, line[key]])) as Carried;
}

export interface TemplateLine extends Carried {
  /** What it takes from the template's rooms, which have `slotId`s for ids. */
  takes?: Take[];
  /** On a measured line: an empty row with its factor and waste, for when no room gives it sizes. */
  blankRow?: DraftRow;
  /** It had rows typed by hand beside its room's, and those stayed behind. */
  hadOwnRows?: true;
  /** Its description named a room: which one, and where in the description the new name goes. */
  roomName?: { slot: number; at: number };
  /** Its own recipe, where it does not follow an item's. */
  recipe?: Recipe;
  /** Its price was typed over its item's for the first job, and stayed behind. */
  wasNegotiated?: true;
  /** The first client's name or address was taken out of its description. */
  wasReworded?: true;
}

/** Lines that know nothing of a client. A saved template and an earlier estimate both become this. */
export interface TemplateContents {
  /** That of its prices. */
  currency: string;
  /** How many different rooms its lines were measured from. */
  roomCount: number;
  lines: TemplateLine[];
}

/** What lines are started from: a template, an estimate, or one section of an estimate. */
export type Origin = { templateId: string } | { fromId: string; headingId?: string };

export const slotId = (slot: number) => `room ${slot}`;

export function takesIn({ lines }: Pick<TemplateContents, 'lines'>, slot: number): Take[] {
  return lines
    .flatMap(({ takes = [] }) => takes)
    .filter(([{ from }]) => from.roomId === slotId(slot));
}

/** What a room must tell, besides its length and width, to fill this slot. */
export function needsOf(contents: TemplateContents, slot: number) {
  const takes = takesIn(contents, slot);
  const deducts = (take: Take, kind: Opening['kind']) => {
    const { part, gave } = take[0].from;
    const wasRemoved = gave.includes(kind) && !take.some(({ from }) => gave[from.index] === kind);
    return !wasRemoved && (part === 'walls' || (part === 'skirting' && kind === 'door'));
  };
  return {
    hasPitch: takes.some(([{ from }]) => from.part === 'roof'),
    hasHeight: takes.some(([{ from }]) => usesHeight(from.part)),
    openings: (['door', 'window'] as const).filter((kind) =>
      takes.some((take) => deducts(take, kind)),
    ),
  };
}

/** What a complete room still lacks to fill this slot. */
export function lackOf(room: RoomFields, contents: TemplateContents, slot: number) {
  const { hasPitch, hasHeight } = needsOf(contents, slot);
  if (hasPitch && !room.pitch) return 'needsPitch';
  return hasHeight && room.height === null ? 'needsHeight' : null;
}

export function workCount({ lines }: { lines: readonly Pick<LineFields, 'kind'>[] }): number {
  return lines.filter(({ kind }) => kind === 'work' || kind === 'percent').length;
}
