import type { Quantity } from '../numbers/decimal';
import { divide, type Fraction, fraction, multiply } from '../numbers/fraction';
import { type Material, materialKey } from './material';

/** `quantity` of `to` does the work of `replaces` of `from`. */
export interface Swap extends Ratio {
  from: Material;
  to: Material;
}

export interface Ratio {
  quantity: Quantity;
  replaces: Quantity;
}

/** What the user decided in an estimate's review. It is kept, so the next run counts the same. */
export interface OrderChoices {
  /** Oldest first. */
  swaps: Swap[];
  added: (Material & { quantity: Quantity })[];
  /** The keys of materials not to order. */
  leftOut: string[];
}

export const NO_CHOICES: OrderChoices = { swaps: [], added: [], leftOut: [] };

export interface Replacement {
  material: Material;
  /** How many of it stand for one of the original. */
  ratio: Fraction;
}

/**
 * What each swapped material is bought as now, by its key. Materials linked by any swap all count
 * as the one that was chosen last, so what was ordered before a swap still covers the need after it.
 */
export function replacementsOf(swaps: readonly Swap[]): Map<string, Replacement> {
  const replacements = new Map<string, Replacement>();
  for (const { from, to, quantity, replaces } of swaps) {
    const moveGroup = (member: Material, perMember: Fraction) => {
      const head = replacements.get(materialKey(member)) ?? {
        material: member,
        ratio: fraction(1),
      };
      const headKey = materialKey(head.material);
      const perHead = divide(perMember, head.ratio);
      for (const [key, { material, ratio }] of replacements) {
        if (materialKey(material) !== headKey) continue;
        replacements.set(key, { material: to, ratio: multiply(ratio, perHead) });
      }
      replacements.set(headKey, { material: to, ratio: perHead });
    };
    moveGroup(to, fraction(1));
    const ratio = fraction(quantity, replaces);
    // Swapping back and forth links nothing new, but it does correct a mistyped ratio.
    if (isBoughtAs(replacements, from, to))
      replacements.set(materialKey(from), { material: to, ratio });
    else moveGroup(from, ratio);
    replacements.delete(materialKey(to));
  }
  return replacements;
}

function isBoughtAs(replacements: Map<string, Replacement>, from: Material, to: Material) {
  const bought = replacements.get(materialKey(from))?.material ?? from;
  return materialKey(bought) === materialKey(to);
}

export type Choice = (choices: OrderChoices) => OrderChoices;

export function swapMaterial(...swaps: Swap[]): Choice {
  return (choices) => ({ ...choices, swaps: [...choices.swaps, ...swaps] });
}

/** Takes back these very swaps, and none that was made before or since. */
export function undoSwaps(undone: readonly Swap[]): Choice {
  const pairOf = ({ from, to }: Swap) => `${materialKey(from)} ${materialKey(to)}`;
  return (choices) => {
    const latest = new Map(choices.swaps.map((swap) => [pairOf(swap), swap]));
    const dropped = new Set(undone.map((swap) => latest.get(pairOf(swap))));
    return { ...choices, swaps: choices.swaps.filter((swap) => !dropped.has(swap)) };
  };
}

/** Adds what was decided for another version of the same job. The choices made here come last, and win. */
export function inheritChoices(earlier: OrderChoices): Choice {
  return ({ swaps, added, leftOut }) => ({
    swaps: [...earlier.swaps, ...swaps],
    added: [
      ...new Map([...earlier.added, ...added].map((one) => [materialKey(one), one])).values(),
    ],
    leftOut: [...new Set([...earlier.leftOut, ...leftOut])],
  });
}

/** Takes back the last swap that led to the material. */
export function undoSwap(key: string): Choice {
  return (choices) => {
    const last = choices.swaps.findLast(({ to }) => materialKey(to) === key);
    return { ...choices, swaps: choices.swaps.filter((swap) => swap !== last) };
  };
}

/** Sets how much of a material is wanted besides what the lines need. Null takes it off again. */
export function addByHand(material: Material, quantity: Quantity | null): Choice {
  const key = materialKey(material);
  return (choices) => {
    const others = choices.added.filter((added) => materialKey(added) !== key);
    if (quantity === null) return { ...choices, added: others };
    return leaveOut(key, false)({ ...choices, added: [...others, { ...material, quantity }] });
  };
}

export function leaveOut(key: string, isLeftOut: boolean): Choice {
  return (choices) => {
    const others = choices.leftOut.filter((other) => other !== key);
    return { ...choices, leftOut: isLeftOut ? [...others, key] : others };
  };
}
