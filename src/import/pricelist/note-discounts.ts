import { isAboutDelivery, wordsOf } from '../table/header-meaning';
import type { ImportChoices } from './choices';
import { percentsIn } from './note-percents';
import type { NoteDiscount } from './preview-types';
import type { PriceTable, SheetsFound } from './sheets';

const BARE_PERCENT = /^[\d.,+\s-]+%$/;

/** The discounts that titles and notes name, and the tables as the answers about them leave them. */
export function settleNoteDiscounts(all: SheetsFound['tables'], choices: ImportChoices) {
  const byKey = new Map<string, NoteDiscount>();
  const settle = (table: PriceTable): PriceTable => {
    const found = findNoteDiscount(table);
    if (!found) return table;
    const { text, steps } = found;
    // Dates are left out, since they change with each edition.
    const key = [...wordsOf(text), ...(steps ?? [])].join(' ');
    const { noteDiscounts: answers = {}, kind } = choices;
    const answer = typeof answers === 'boolean' ? answers : answers[key];
    const isTakenOff = steps && kind !== 'service' ? answer : false;
    byKey.set(key, { kind: 'noteDiscount', text, key, steps, isTakenOff });
    return steps && isTakenOff ? { ...table, noteDiscount: steps } : table;
  };
  const [main, ...more] = all;
  const tables: SheetsFound['tables'] = [settle(main), ...more.map(settle)];
  return { tables, noteDiscounts: [...byKey.values()] };
}

function findNoteDiscount({ notes, columns }: PriceTable) {
  // Beside a list price, the price has had its discount.
  if (columns.fullPrice) return undefined;
  const inColumn = (columns.discount?.column.texts ?? []).map((text) =>
    parseFloat(text.replace(',', '.')),
  );
  const repeatsColumn = ([first]: string[]) =>
    inColumn.some((it) => [it, Math.round(it * 1e4) / 100].includes(Number(first)));
  const stated = notes
    // In a row of several labels, a label and its figure are two cells.
    .map((note, at) => (BARE_PERCENT.test(note) ? `${notes[at - 1] ?? ''} ${note}` : note))
    .filter((note) => !isAboutDelivery(note))
    .flatMap((text) => percentsIn(text).map((percent) => ({ text, ...percent })))
    .filter(({ steps }) => steps.every((step) => Number(step) > 0 && Number(step) < 100))
    .filter(({ steps }) => !repeatsColumn(steps));
  const plain = stated.filter(({ meaning }) => meaning === 'discount');
  const first = plain[0] ?? stated.find(({ meaning }) => meaning === 'discountOnCondition');
  if (!first) return undefined;
  const isOneForAll = new Set(plain.map(({ steps }) => steps.join())).size === 1;
  return { text: first.text, steps: isOneForAll ? first.steps : null };
}
