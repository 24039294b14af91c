// From one client's lines to lines that know nothing of that client.
import { wholeText } from '../catalogue/parent-text';
import { wordsOf } from '../directory/titles';
import { lineFromItem } from '../documents/item-lines';
import {
  fieldsOf,
  isCredit,
  isGoods,
  type Line,
  type LineFields,
  parentTextOf,
} from '../documents/line';
import { outline } from '../documents/outline';
import { measuredRoom, type Room } from '../measuring/draft-room';
import { blankRow, type DraftRow, withScaling } from '../measuring/draft-row';
import { geometryOf } from '../measuring/geometry';
import { roomNameIn, type RowLabels } from '../measuring/room';
import { recognised, takesOf, withoutRoom } from '../measuring/takes';
import { ONE_UNIT } from '../numbers/decimal';
import { NUMBER_RULES, ruleProblem } from '../numbers/number-rules';
import type { PriceSources } from '../ordering/todays-prices';
import { LEFT_OUT } from '../text';
import { type Job, phrase, withoutClient } from './telling-words';
import { carriedFields, slotId, type TemplateContents, type TemplateLine } from './template';

export interface Capturing extends Job, Pick<PriceSources, 'catalogue' | 'recipes'> {
  rooms: readonly Room[];
  labels: RowLabels;
  /** Items that were typed in the app. One that was saved from a line may name that line's client. */
  typedItemIds?: ReadonlySet<string>;
  /** Typed notes and text lines may say anything, so they stay behind unless the user wants them. */
  keepsNotes: boolean;
}

/** A section with all that is in it, as lines of their own. */
export function sectionLines(lines: readonly Line[], headingId: string): Line[] {
  const section = outline(lines).sections.get(lines.findIndex(({ id }) => id === headingId));
  if (!section) return [];
  const inside = lines.slice(section.index, section.end);
  return inside.map((line) => ({ ...line, depth: line.depth - section.depth }));
}

export function capture(
  work: { currency: string; lines: readonly Line[] },
  job: Capturing,
): TemplateContents {
  const { currency, lines: all } = work;
  const { catalogue, recipes, labels, keepsNotes } = job;
  const imported = [...catalogue.values()].filter(({ id }) => !job.typedItemIds?.has(id));
  const tradeText = imported.map((item) => `${item.description} ${item.category}`);
  const scrub = withoutClient(job, tradeText.join(' '));
  const keptNote = (text: string) => (keepsNotes && scrub(text) === text ? text : '');
  const lines = all.filter((line) =>
    line.kind === 'text' ? keptNote(line.description) : !isOfItsJob(line),
  );
  const ids = new Map<string | null, string>(lines.map(({ id }, at) => [id, `${at}`]));

  const rooms = job.rooms.flatMap((room) => measuredRoom(room) ?? []);
  const rowsOfLines = lines.map((line) =>
    isGoods(line)
      ? recognised(line.draftRows ?? line.measurements ?? [], rooms, line.unit, labels)
      : [],
  );
  const slots = [...new Set(rowsOfLines.flat().flatMap(({ from }) => from?.roomId ?? []))];
  const roomNames = [...job.rooms, ...namesInLabels(rowsOfLines.flat())];

  function wording(description: string, isHeading: boolean): Partial<TemplateLine> {
    // In "Fit kitchen units" the word names a kind of work, and not the room called Kitchen.
    const named = roomNames
      .filter(({ name }) => wordsOf(name).length > (isHeading ? 0 : 1))
      .sort((a, b) => b.name.length - a.name.length);
    const room = named.find(({ id, name }) => slots.includes(id) && phrase(name).test(description));
    const found = room && phrase(room.name).exec(description);
    const withoutRooms = (text: string) =>
      scrub(named.reduce((rest, { name }) => rest.replace(phrase(name, 'gi'), LEFT_OUT), text));
    const [before = '', after = ''] = found
      ? [description.slice(0, found.index), description.slice(found.index + found[0].length)]
      : [description];
    const [start, end] = [withoutRooms(before), withoutRooms(after)];
    return {
      description: start + end,
      ...(room && { roomName: { slot: slots.indexOf(room.id), at: start.length } }),
      ...((start !== before || end !== after) && { wasReworded: true }),
    };
  }

  function carried(line: Line, at: number): TemplateLine {
    const fields = fieldsOf(line);
    const { note, option, choice } = fields;
    const description = wholeText({ ...line, parentText: parentTextOf(line) });
    const item = catalogue.get(fields.sourceItemId ?? '');
    const listed = item && fieldsOf(lineFromItem('', item));
    const isListedText =
      !!item &&
      !job.typedItemIds?.has(item.id) &&
      [item.description, listed?.description].includes(description);
    const recipe = recipes.get(line.id);
    return {
      ...carriedFields(fields),
      description,
      ...(!isListedText && wording(description, line.kind === 'section')),
      ...listPrice(fields),
      ...measuring(rowsOfLines[at] ?? [], fields, slots),
      id: `${at}`,
      note: note === listed?.note ? '' : keptNote(note),
      option: option && 'open',
      choice: choice && { recommendedId: ids.get(choice.recommendedId) ?? null, pickedId: null },
      ...(recipe && { recipe: { ...recipe, id: `${at}` } }),
    };
  }

  return { currency, roomCount: slots.length, lines: lines.map(carried) };
}

/** A room may since have been renamed or deleted, or be another project's. Its rows still name it. */
function namesInLabels(rows: readonly DraftRow[]): Pick<Room, 'id' | 'name'>[] {
  const named = rows.flatMap(({ label, from }) => {
    const name = roomNameIn(label);
    return from && name && !from.typed.includes('label') ? { id: from.roomId, name } : [];
  });
  return [...new Map(named.map((room) => [`${room.id} ${room.name}`, room])).values()];
}

/** Credits, and those percentages of a client's bill that no plain estimate can hold. */
function isOfItsJob(line: Line): boolean {
  if (line.kind !== 'percent') return isCredit(line);
  return line.baseIds !== null || ruleProblem(line.quantity, NUMBER_RULES.percentQuantity) !== null;
}

function listPrice({
  unitPrice,
  sourcePrice: picked,
  sourceItemId,
}: LineFields): Partial<TemplateLine> {
  const sourcePrice = sourceItemId === null ? null : picked;
  if (sourcePrice === null && (unitPrice ?? 0) < 0) return { unitPrice: null };
  if (sourcePrice === null || sourcePrice === unitPrice) return {};
  return { unitPrice: sourcePrice, wasNegotiated: true };
}

/** No size comes along. A typed quantity does, and so does the sum of things that were counted. */
function measuring(
  rows: readonly DraftRow[],
  { unit, quantity }: LineFields,
  slots: string[],
): Partial<TemplateLine> {
  const [first] = rows;
  const { dimensions } = geometryOf(unit);
  // A bill's quantity may be blank, or a deduction.
  if (ruleProblem(quantity, NUMBER_RULES.quantity)) {
    return { quantity: ONE_UNIT, takes: [], blankRow: blankRow(dimensions) };
  }
  if (!first || dimensions === 0) return {};
  const takes = takesOf(rows).map((take) =>
    withoutRoom(take, slotId(slots.indexOf(take[0].from.roomId))),
  );
  const pitch = first.pitch && { ...first.pitch, value: null };
  return {
    quantity: ONE_UNIT,
    takes,
    blankRow: withScaling({ ...blankRow(dimensions, first.upright), pitch }, first),
    ...(takes.length > 0 && rows.some(({ from }) => !from) && { hadOwnRows: true }),
  };
}
