import { knownUnit, unitKey } from '@/domain/catalogue/unit-spellings';
import type { Unit } from '@/domain/catalogue/units';

import type { ImportChoices } from './choices';
import type { UnknownUnit } from './preview-types';

/** Turns a file's spellings into units, and counts those that the user has to decide on. */
export class UnitResolver {
  private readonly bySpelling = new Map<string, Unit | UnknownUnit>();
  private readonly unknown = new Map<string, UnknownUnit>();
  private readonly decided: Map<string, Unit | null>;

  constructor(
    private readonly choices: ImportChoices,
    private readonly ownUnits: readonly Unit[],
  ) {
    this.decided = new Map(Object.entries(choices.units ?? {}));
    const { defaultUnit } = choices;
    if (defaultUnit)
      this.bySpelling.set(defaultUnit, knownUnit(defaultUnit, ownUnits) ?? defaultUnit);
  }

  /** Null for an unknown unit that the user has neither kept nor mapped. */
  resolve(spelling: string): Unit | null {
    const found = this.bySpelling.get(spelling) ?? this.lookUp(spelling);
    if (typeof found === 'string') return found;
    found.count++;
    return found.unit;
  }

  /** Whether an earlier row has had this spelling of a built-in or own unit. */
  hasMet(spelling: string): boolean {
    return typeof this.bySpelling.get(spelling) === 'string';
  }

  unknownUnits(): UnknownUnit[] {
    return [...this.unknown.values()].sort((a, b) => b.count - a.count);
  }

  private lookUp(raw: string): Unit | UnknownUnit {
    const spelling = raw.replace(/\s+/g, ' ');
    const key = unitKey(spelling);
    const decision = this.decided.get(key);
    // A remembered mapping holds even after the spelling has become one of the user's own.
    const isMapped = Boolean(decision) && decision !== spelling;
    const found = isMapped ? undefined : knownUnit(spelling, this.ownUnits);
    if (found === undefined && !this.unknown.has(key)) {
      const undecided = this.choices.keepUnits ? spelling : null;
      this.unknown.set(key, {
        key,
        spelling,
        count: 0,
        unit: decision === undefined ? undecided : decision,
      });
    }
    const result = found ?? (this.unknown.get(key) as UnknownUnit);
    this.bySpelling.set(raw, result);
    return result;
  }
}
