import { fold } from '@/domain/directory/search-text';

import { headerMeaning } from '../table/header-meaning';

/** A percentage in a sentence, and what the words around it make of it. */
interface NotePercent {
  /** Several for a chain such as 30+10 %. */
  steps: string[];
  meaning: 'discount' | 'discountTaken' | 'discountOnCondition' | 'other';
}

const FIGURE = String.raw`\d{1,3}(?:[.,]\d{1,3})?`;
const PERCENT = String.raw`${FIGURE}(?: ?%? ?\+ ?${FIGURE}(?! ?% ?(?:vat|tax|mwst|ust|iva|tva)))* ?%`;
const TOKEN = new RegExp(String.raw`${PERCENT}|\d+|[a-z\u0370-\u052f]+|[-−](?=\d+ ?%)|,`, 'g');
const BETWEEN_SENTENCES = /[;|·!]|\. (?=[A-ZÀ-Ü][a-zà-ü ])/;
/** How many words away from its name a percentage may stand. */
const REACH = 6;

/** A sentence is read as one letter a word, with P for a percentage and w for any other, so that a pattern can look at their order. */
const LETTERS = Object.entries({
  /** Less */
  L: /^(?:[-−]|less|minus|deduct|abzuglich|abzgl|abzueglich|moins|menos|meno)$/,
  /** Discount, beside the words that head a column of them */
  D: /^(?:discounted|rebate|reduction|abzug|rabattiert|remises?|descuentos|descontos|scontat[io])$/,
  /** Something else that has a rate */
  T: /^(?:ttc|ht|skonto|escompte|surcharge|increase|deposit|\w*zuschlag|recargo|majoration)$/,
  /** Including */
  I: /^(?:inc|incl|includes?|including|inclusive|after|inkl|inklusive|nach|incluyen?|tras|apres|comprennent|includono|dopo|incluem|apos)$/,
  /** Included */
  V: /^(?:included|enthalten|incluido|compris|comprise|inclus[aeo]?|compres[ao]|deduite?)$/,
  /** Already */
  A: /^(?:already|bereits|schon|ya|deja|gia|ja)$/,
  /** Not */
  N: /^(?:not|no|non|nicht|nao|pas)$/,
  /** A condition */
  C: /^(?:up|upto|max|over|above|bis|ab|hasta|jusqu|fino|ate|partir|oltre|superior(?:es|i)?|pallets?|paletten?|bulk|cash|settlement|prompt|pronto|early|within|innerhalb|selected)$/,
});
const FILLER =
  /^(?:an?|the|your|our|trade|is|are|in|of|prices?|ist|im|den|preisen?|une?|la|le|de|del|di|il|lo|uno|el|o|um|e|est|esta)$/;

/** "Including 25 % discount" or "discount already deducted", but neither said of a tax. */
const IS_TAKEN = /(?:^|[^TA])I[PD]|[PD]V(?![wT])|(?:^|[^T])A[IVw]?[PD]|[PD][,w]{0,4}A(?![IV]?T)/;

function letterOf(token: string): string {
  if (token === ',') return token;
  if (token.endsWith('%')) return 'P';
  const { all } = headerMeaning(token);
  const [letter] = LETTERS.find(([, words]) => words.test(token)) ?? [];
  return letter ?? (all.includes('discount') ? 'D' : all.includes('tax') ? 'T' : 'w');
}

/** Tells the 25 of "less 25 % discount, plus 20 % VAT" from the 20. */
export function percentsIn(note: string): NotePercent[] {
  if (!note.includes('%')) return [];
  // A label may carry the sign for its figure: "Discount %: 25".
  const text = note.replace(/\s+/g, ' ').replace(/\(?%\)?:? (\d[\d.,]*)$/, '$1%');
  return text.split(BETWEEN_SENTENCES).flatMap((sentence) => {
    const tokens = (fold(sentence).match(TOKEN) ?? []).filter((token) => !FILLER.test(token));
    const letters = tokens.map(letterOf).join('');
    const places = [...letters].flatMap((letter, at) => (letter === 'P' ? [at] : []));
    const discounts = discountsAmong(places, letters);
    const isTaken = IS_TAKEN.test(letters) && !letters.includes('N');
    const ofDiscount = letters.includes('C') ? 'discountOnCondition' : 'discount';
    return places.map((at) => ({
      steps: (tokens[at] ?? '').replace(/,/g, '.').match(/[\d.]+/g) ?? [],
      meaning: discounts.includes(at) ? (isTaken ? 'discountTaken' : ofDiscount) : 'other',
    }));
  });
}

/** Those nearer to a discount's name than to a tax's, or else those that stand between the two. */
function discountsAmong(places: number[], letters: string): number[] {
  const distance = (at: number, letter: string) => {
    const sides = [letters.lastIndexOf(letter, at), letters.indexOf(letter, at)];
    return Math.min(...sides.filter((side) => side >= 0).map((side) => Math.abs(side - at)));
  };
  // "Less" is a little further off than a name: "less 20 % VAT" is no discount.
  const toDiscount = (at: number) =>
    Math.min(distance(at, 'D'), letters[at - 1] === 'L' ? 1.5 : Infinity);
  const near = places.filter((at) => toDiscount(at) <= REACH);
  const nearer = near.filter((at) => toDiscount(at) < distance(at, 'T'));
  return nearer.length > 0 ? nearer : near.filter((at) => toDiscount(at) === distance(at, 'T'));
}
