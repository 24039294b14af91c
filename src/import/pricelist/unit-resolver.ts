import { builtInUnit, knownUnit, unitKey } from '@/domain/catalogue/unit-spellings';
import type { Unit } from '@/domain/catalogue/units';

import { looksLikeUnit } from '../table/trade-units';
import type { ImportChoices } from './choices';
import type { FileUnit } from './preview-types';

/** Spelled so, since `ml` is the app's own name for the linear metre. */
export const MILLILITRE: Unit = 'mL';

const IMPERIAL = /^(?:lf|sf|sy|cy|cf|ft|sqft|lnft|linft|bf|mbf|msf|mlf|lbs?|gal|cwt|c)$/;
const LITRES = /^(?:l|lt|ltr|litres?|liters?)$/;
/** "Each" in the languages that write the linear metre as ml. */
const ROMANCE_EACH = /^(?:u|ud|uds|un|und|unid|pza|pz|pce|pç|cad|ens)$/;

interface Entry extends FileUnit {
  isKnown: boolean;
  isUsual: boolean;
}

/** Turns a file's spellings into units, and counts the rows of each. */
export class UnitResolver {
  private readonly bySpelling = new Map<string, Entry>();
  private readonly byKey = new Map<string, Entry>();
  private readonly decided: Map<string, Unit | null>;

  /** `allSpellings` gives every unit in the file, by which M and ml are told from metres. */
  constructor(
    private readonly choices: ImportChoices,
    private readonly ownUnits: readonly Unit[],
    private readonly allSpellings: () => readonly string[] = () => [],
    private readonly currency?: string,
  ) {
    this.decided = new Map(Object.entries(choices.units ?? {}));
  }

  /** Null for a unit that the user has left out, or an unknown one that is neither kept nor mapped. */
  resolve(spelling: string): Unit | null {
    const entry = this.bySpelling.get(spelling) ?? this.lookUp(spelling);
    entry.count++;
    return entry.unit;
  }

  /** Whether an earlier row has had this spelling of a built-in, own or usual unit. */
  hasMet(spelling: string): boolean {
    return this.bySpelling.get(spelling)?.isUsual === true;
  }

  unknownUnits(): FileUnit[] {
    return this.listed(false);
  }

  knownUnits(): FileUnit[] {
    return this.listed(true);
  }

  private listed(areKnown: boolean): FileUnit[] {
    return [...this.byKey.values()]
      .filter(({ isKnown }) => isKnown === areKnown)
      .map(({ key, spelling, count, unit }) => ({ key, spelling, count, unit }))
      .sort((a, b) => b.count - a.count);
  }

  private lookUp(raw: string): Entry {
    const written = raw.replace(/\s+/g, ' ');
    const isChosen = written === this.choices.defaultUnit;
    const lookalike = isChosen ? undefined : this.lookalikeOfMetre(written);
    const spelling = lookalike ?? written;
    // Capitals matter here: M and m may stand in one list.
    const key = lookalike ?? unitKey(spelling);
    const known = lookalike
      ? this.ownUnits.find((unit) => unit === lookalike)
      : (knownUnit(spelling, this.ownUnits) ?? (isChosen ? spelling : undefined));
    const decision = this.decided.get(key);
    const isKept = decision === undefined ? known !== undefined || this.choices.keepUnits : false;
    // A unit that was kept last time may since have become one of the user's own, spelled their way.
    const unit =
      isKept || (decision === spelling && !builtInUnit(spelling))
        ? (known ?? spelling)
        : (decision ?? null);
    const entry = this.byKey.get(key) ?? {
      key,
      spelling,
      count: 0,
      unit,
      isKnown: known !== undefined,
      isUsual: known !== undefined || looksLikeUnit(spelling),
    };
    this.byKey.set(key, entry);
    this.bySpelling.set(raw, entry);
    return entry;
  }

  /** Among feet M is a thousand, and among litres ml is a thousandth of one. */
  private lookalikeOfMetre(spelling: string): Unit | undefined {
    if (spelling === MILLILITRE) return MILLILITRE;
    if (spelling !== 'M' && spelling.toLowerCase() !== 'ml') return undefined;
    const keys = this.allSpellings().map(unitKey);
    const has = (pattern: RegExp) => keys.some((key) => pattern.test(key));
    const hasMetricArea = keys.some((key) => /^m[23]$/.test(builtInUnit(key) ?? ''));
    const isAmerican = has(IMPERIAL) || (this.currency === 'USD' && has(/^ea$/));
    if (spelling === 'M') return isAmerican && !hasMetricArea ? 'M' : undefined;
    const hasOtherMetres = keys.some((key) => key !== 'ml' && builtInUnit(key) === 'ml');
    const isLiquid = has(LITRES) && !has(ROMANCE_EACH) && (hasOtherMetres || !hasMetricArea);
    return isLiquid ? MILLILITRE : undefined;
  }
}
