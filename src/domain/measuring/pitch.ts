import { type Fraction, fraction } from '../numbers/fraction';
import type { NumberRule } from '../numbers/number-rules';
import { type DecimalMark, readTypedNumber, type TypedNumber } from '../numbers/typed-number';
import type { LengthSystem, WriteNumber } from './length';

/** A roof's slope in thousandths: of a degree, or of the rise over a run of twelve. */
export interface Pitch {
  kind: 'degrees' | 'rise';
  value: number;
}

export const PITCH_RULES: Record<Pitch['kind'], NumberRule> = {
  degrees: { scale: 3, min: 1, max: 85_000 },
  rise: { scale: 3, min: 1, max: 60_000 },
};

export const USUAL_PITCH_KIND: Record<LengthSystem, Pitch['kind']> = {
  metric: 'degrees',
  imperial: 'rise',
};

const RUN = 12_000;
const PRECISION = 1e12;

/** How much larger the slope is than the plan below it. Exact where it can be: 60°, 5/12, 9/12. */
export function slopeFactor({ kind, value }: Pitch): Fraction {
  if (kind === 'rise') return fraction(Math.round(Math.hypot(RUN, value) * 1e8), RUN * 1e8);
  return fraction(PRECISION, Math.round(Math.cos((value / 180_000) * Math.PI) * PRECISION));
}

/** The kind's own mark may be typed too: `30°`, `6/12`, `6:12`. */
export function readPitch(text: string, kind: Pitch['kind'], mark: DecimalMark): TypedNumber {
  const bare = text.replace(kind === 'rise' ? /[/:]\s*12\s*$/ : /[°º]\s*$/, '');
  return readTypedNumber(bare, PITCH_RULES[kind], mark);
}

export function pitchText({ kind, value }: Pitch, write: WriteNumber): string {
  return write(value, PITCH_RULES[kind].scale) + (kind === 'rise' ? '/12' : '°');
}
