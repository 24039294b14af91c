import { knownUnit } from '../catalogue/unit-spellings';
import { OFFERED_UNITS, PERCENT_UNIT, type Unit, US_UNITS } from '../catalogue/units';
import { TEXT_LIMITS } from '../text';
import { isGoods, type Line } from './line';

/** A figure or a sum, and then a word. The "x" in "3 x 4" multiplies, and starts no word. */
const WITH_UNIT = /^([\d\s.,'()*/+x×-]*[\d)])(\s*)((?!x(?![a-z]))[a-zà-öø-ÿ].*)$/i;

/** An item's price is for its own unit, and a bill's unit is the client's. */
export const takesTypedUnit = (line: Line) =>
  isGoods(line) && line.sourceItemId === null && line.bill === null;

/**
 * Parts "12 m2" into its figure and its unit. A word that we do not know needs a space before it,
 * so that a slip such as "12o" stays an error.
 */
export function splitOffUnit(text: string): { figure: string; unit?: Unit } {
  const [, figure = '', gap, word = ''] = WITH_UNIT.exec(text.trim()) ?? [];
  const known = knownUnit(word, [...OFFERED_UNITS, ...US_UNITS]);
  const isOwn = !!gap && word.length <= TEXT_LIMITS.unit && /^[a-zß-öø-ÿ .]+[23²³]?$/i.test(word);
  const unit = known ?? (isOwn ? word : undefined);
  return unit && unit !== PERCENT_UNIT ? { figure, unit } : { figure: text };
}
