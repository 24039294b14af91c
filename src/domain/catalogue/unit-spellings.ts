import { fold } from '../directory/search-text';
import {
  BUILT_IN_UNITS,
  type BuiltInUnit,
  OFFERED_UNITS,
  PERCENT_UNIT,
  type Unit,
  US_UNITS,
} from './units';

const BUILT_IN_SPELLINGS: Record<BuiltInUnit, string> = {
  u: `u, un, und, unid, unit, units, ud, uds, unidad, unidades, unidade, unité, unités, unità, ea, each,
    no, nos, nr, n, n°, number, item, pc, pcs, pce, pces, piece, pieces, pza, pzas, pieza, piezas, pz,
    pezzo, pezzi, cad, cadauno, cadauna, c/u, pç, peça, peças, st, stk, stck, stück, stueck, stuk, stuks,
    szt, sztuka, sztuk, ad, adet, ks, kus, kos, kom, buc, db, шт, штука, штуку, штук, ед, единица, τεμ`,
  ml: `ml, m, m1, m', lm, lfm, lfdm, lin m, m lin, rm, rmt, mtr, mtrs, mts, meter, meters, metre, metres,
    metro, metros, metri, linear metre, linear meter, linear metres, linear meters, running metre,
    running meter, mètre linéaire, mètres linéaires, metro lineal, metros lineales, metro lineare,
    metri lineari, metro linear, metros lineares, laufmeter, laufender meter, lfd meter,
    strekkende meter, mb, bm, metr, metr bieżący, mtül, metretül, м, мп, пм, м/п, пог м, м пог, метр,
    погонный метр, метр погонный`,
  m2: `m2, sqm, sq mt, sq mtr, qm, mq, mt2, mts2, square metre, square meter, square metres,
    square meters, mètre carré, mètres carrés, metro cuadrado, metros cuadrados, metro quadro,
    metro quadrato, metri quadri, metri quadrati, metro quadrado, metros quadrados, quadratmeter,
    vierkante meter, mkw, metr kwadratowy, metrekare, м2, кв м, м кв, квадратный метр, метр квадратный,
    م2, 平方米`,
  m3: `m3, cum, cu mtr, cbm, mc, mt3, mts3, cubic metre, cubic meter, cubic metres, cubic meters,
    mètre cube, mètres cubes, metro cúbico, metros cúbicos, metro cubo, metri cubi, kubikmeter,
    kubieke meter, kuub, metr sześcienny, metreküp, м3, куб м, м куб, кубический метр, метр кубический, م3, 立方米`,
  pct: `pct, %, percent, per cent, percentage, por ciento, porcentaje, pour cent, pourcentage, prozent,
    percento, percentuale, por cento, percentagem, procent, yüzde, процент`,
};

/** As the app's languages write the units that the line editor offers. */
const OFFERED_SPELLINGS: Record<(typeof OFFERED_UNITS)[number], string> = {
  hour: 'hour, hours, h, hora, horas, heure, heures, stunde, stunden, std, ora, ore',
  day: 'day, days, día, días, jour, jours, tag, tage, giorno, giorni',
  job: 'job, jobs, partida, partidas, trabajo, forfait, forfaits, pauschal, a corpo, verba, verbas',
};

/** "per m²", "€/m²" and "price for a piece" all name the unit that follows. */
const PER =
  /^(?:(?:price |prix |precio |preis |цена )?(?:per|par|por|pro|je|al|за) |(?:[€$£]|eur)? ?\/)/;

/** Under which own units match, whatever their case, accents, spaces and dots: "Kg." is "kg". */
export function unitKey(spelling: string): string {
  return fold(spelling).replace(/(\d[.,]\d)|[\s.^]/g, '$1');
}

function bySpelling<U extends Unit>(spellings: Record<U, string>): Map<string, U> {
  const units = Object.keys(spellings) as U[];
  return new Map(
    units.flatMap((unit) =>
      spellings[unit].split(',').map((text) => [unitKey(text), unit] as const),
    ),
  );
}

const BUILT_IN = bySpelling(BUILT_IN_SPELLINGS);
const OFFERED = bySpelling(OFFERED_SPELLINGS);

/** The built-in unit that a spelling stands for, if any. Nothing is converted: feet are not metres. */
export function builtInUnit(spelling: string): BuiltInUnit | undefined {
  return BUILT_IN.get(unitKey(spelling)) ?? BUILT_IN.get(unitKey(fold(spelling).replace(PER, '')));
}

/** The built-in unit or the one of `ownUnits` that a spelling stands for, if any. */
export function knownUnit(spelling: string, ownUnits: readonly Unit[]): Unit | undefined {
  const key = unitKey(spelling);
  return (
    builtInUnit(spelling) ??
    ownUnits.find((unit) => unit === spelling) ??
    ownUnits.find((unit) => unitKey(unit) === key) ??
    ownUnits.find((unit) => unit === OFFERED.get(key))
  );
}

/**
 * What a chooser lists. The hour is left out for a user who already has their own "h". With
 * `usesFeet` the units in feet come first, as the user spells them, and the metric ones last.
 */
export function unitsToOffer(ownUnits: readonly Unit[], usesFeet = false): Unit[] {
  const owned = ownUnits.map((unit) => OFFERED.get(unitKey(unit)));
  const offered = OFFERED_UNITS.filter((unit) => !owned.includes(unit));
  if (!usesFeet) return [...new Set([...BUILT_IN_UNITS, ...offered, ...ownUnits])];
  const inFeet = US_UNITS.map((unit) => knownUnit(unit, ownUnits) ?? unit);
  return [...new Set([...inFeet, 'u', ...offered, ...ownUnits, PERCENT_UNIT, ...BUILT_IN_UNITS])];
}
