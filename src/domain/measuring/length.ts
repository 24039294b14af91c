import { divideRounded } from '../numbers/decimal';
import type { NumberRule } from '../numbers/number-rules';

export const LENGTH_SYSTEMS = ['metric', 'imperial'] as const;
export type LengthSystem = (typeof LENGTH_SYSTEMS)[number];

export const usualSystem = (region: string | null): LengthSystem =>
  region === 'US' ? 'imperial' : 'metric';

/** Millimetres, or ten-thousandths of an inch, which hold a sixteenth exactly. */
export type Length = number;

/** Writes a scaled integer for a reader, or for a field. */
export type WriteNumber = (value: number, scale: number, minDecimals?: number) => string;

export const METRE = 1_000;
export const INCH_DECIMALS = 4;
export const INCH = 10_000;
export const FOOT = 12 * INCH;
export const YARD = 3 * FOOT;
const SIXTEENTH = INCH / 16;

export const METRES: NumberRule = { scale: 3, min: 1, max: 9_999_999, minDecimals: 2, sums: true };
export const FEET: NumberRule = { scale: 3, min: 1, max: 9_999_999, sums: true };

/** `3.20`, or `10' 6 1/2"`. It reads back as the same length. */
export function lengthText(length: Length, system: LengthSystem, write: WriteNumber): string {
  if (system === 'metric') return write(length, METRES.scale, METRES.minDecimals);
  const feet = Math.floor(length / FOOT);
  const rest = length % FOOT;
  const inches = rest > 0 ? `${inchesText(rest, write)}"` : '';
  return feet > 0 ? `${feet}' ${inches}`.trim() : inches;
}

function inchesText(length: Length, write: WriteNumber): string {
  if (length % INCH === 0 || length % SIXTEENTH !== 0) return write(length, INCH_DECIMALS);
  const sixteenths = (length % INCH) / SIXTEENTH;
  const common = [8, 4, 2].find((factor) => sixteenths % factor === 0) ?? 1;
  return `${Math.floor(length / INCH) || ''} ${sixteenths / common}/${16 / common}`.trim();
}

/** For a room that was measured with the other tape: to the millimetre, or the sixteenth. */
export function convertLength(length: Length, from: LengthSystem, to: LengthSystem): Length {
  if (from === to) return length;
  const converted =
    to === 'metric'
      ? divideRounded(BigInt(length) * 254n, BigInt(INCH) * 10n)
      : divideRounded(BigInt(length) * 160n, 254n) * BigInt(SIXTEENTH);
  return Math.max(1, Number(converted));
}

/** The same figure on the other tape, for a size typed before the tape was chosen: 4 ft is 4 m. */
export function relabelLength(length: Length, from: LengthSystem, to: LengthSystem): Length {
  const one = { metric: METRE, imperial: FOOT };
  return Math.max(1, Math.round((length * one[to]) / one[from]));
}
