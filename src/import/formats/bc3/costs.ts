import { add, type Fraction, fraction, multiply, roundTo } from '@/domain/numbers/fraction';
import type { Pace } from '@/pacing/pace';

import { type Bc3File, type Concept, numberOf, quantityOf } from './records';

const NOTHING = fraction(0);
const DEEPEST = 12;
const MOST_MATERIALS = 200;
/** Resources recur all through a base, so the last few thousand are kept. */
const MOST_KEPT = 10_000;
/** Sums are cut to this many decimals, so that deep breakdowns do not grow endless fractions. */
const DECIMALS = 9;
const PERCENTAGE = /[%&]/;
const HOURS = /^(?:h|hr?s?|horas?|d|d[ií]as?|jornadas?|min)\.?$/i;

/** What one unit of a concept costs, in the file's currency. */
export interface Cost {
  concept: Concept;
  /** As the file states it, or else as its parts add up. Null if it is not a number. */
  price: Fraction | null;
  /** Null where it has no parts, or they cannot be worked out. */
  parts: { others: Fraction; materials: Map<string, { cost: Cost; quantity: Fraction }> } | null;
}

const tidy = (value: Fraction) => fraction(roundTo(value, DECIMALS), 10 ** DECIMALS);

/** Follows breakdowns down to the resources, through mortars and other things made on site. */
export class Costs {
  private readonly kept = new Map<string, Cost | null>();

  constructor(
    private readonly file: Bc3File,
    private readonly region: number,
  ) {}

  /** A region without a price of its own has the last one given. */
  statedPrice({ prices }: Concept): Fraction | null {
    return numberOf(prices[Math.min(this.region, prices.length - 1)] ?? '', NOTHING);
  }

  async of(concept: Concept, pace: Pace, depth = 0): Promise<Cost> {
    const stated = this.statedPrice(concept);
    const sum =
      concept.parts.length > 0 && depth < DEEPEST ? await this.sum(concept, pace, depth) : null;
    const price = stated?.numerator === 0n && sum ? sum.total : stated;
    return { concept, price, parts: sum };
  }

  private async sum({ parts }: Concept, pace: Pace, depth: number) {
    const amounts: [code: string, amount: Fraction][] = [];
    const materials: NonNullable<Cost['parts']>['materials'] = new Map();
    let [total, others] = [NOTHING, NOTHING];

    function addMaterial(cost: Cost, quantity: Fraction) {
      const before = materials.get(cost.concept.code)?.quantity ?? NOTHING;
      materials.set(cost.concept.code, { cost, quantity: tidy(add(before, quantity)) });
    }

    for (const part of parts) {
      const [{ code }, quantity] = [part, quantityOf(part)];
      if (!quantity) return null;
      let amount: Fraction;
      if (PERCENTAGE.test(code)) {
        // It is a share of the parts above it whose codes begin as its own does.
        const start = code.slice(0, code.search(PERCENTAGE));
        const above = amounts.filter(([other]) => other.startsWith(start));
        amount = multiply(
          quantity,
          above.reduce((all, [, each]) => add(all, each), NOTHING),
        );
        others = add(others, amount);
      } else {
        const cost = this.kept.has(code)
          ? this.kept.get(code)
          : await this.resource(code, pace, depth);
        if (!cost?.price || isUnknown(cost)) return null;
        amount = multiply(quantity, cost.price);
        if (cost.parts) {
          others = add(others, multiply(quantity, cost.parts.others));
          cost.parts.materials.forEach((each) =>
            addMaterial(each.cost, multiply(quantity, each.quantity)),
          );
        } else if (isMaterial(cost.concept)) addMaterial(cost, quantity);
        else others = add(others, amount);
      }
      amounts.push([code, tidy(amount)]);
      total = add(total, amount);
      if (materials.size > MOST_MATERIALS || amounts.length > MOST_MATERIALS) return null;
    }
    return { total: tidy(total), others: tidy(others), materials };
  }

  private async resource(code: string, pace: Pace, depth: number): Promise<Cost | null> {
    if (depth === 0 && this.kept.size > MOST_KEPT) this.kept.clear();
    // A concept that is among its own parts meets this, and so cannot be worked out.
    this.kept.set(code, null);
    try {
      const [concept] = await this.file.concepts([code], pace);
      await pace();
      const cost = concept ? await this.of(concept, pace, depth + 1) : null;
      this.kept.set(code, cost);
      return cost;
    } catch (error) {
      this.kept.delete(code);
      throw error;
    }
  }
}

/** It has no price of its own, and its parts give none. */
function isUnknown({ concept, price, parts }: Cost): boolean {
  return price?.numerator === 0n && concept.parts.length > 0 && !parts;
}

function isMaterial({ type, unit }: Concept): boolean {
  return type === '3' || (type !== '1' && type !== '2' && !HOURS.test(unit));
}
