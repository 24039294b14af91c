import { builtInUnit, unitKey } from '@/domain/catalogue/unit-spellings';

const keys = (spellings: string) => new Set(spellings.split(',').map(unitKey));

const PACKAGES =
  keys(`bag, box, roll, pack, pk, pkt, bundle, carton, ctn, pallet, tub, drum, bucket,
  saco, bolsa, bulto, caja, rollo, paquete, sac, boîte, bte, rouleau, rlx, seau, palette, sack, karton,
  rolle, eimer, pak, paket, packung, gebinde, sacco, scatola, rotolo, conf, confezione, caixa, cx, rolo,
  sc, zak, doos, rol, worek, op, opak, rolka, torba, kutu, rulo, мешок, уп, упак, упаковка, рулон`);

const OTHERS =
  keys(`kg, g, t, to, ton, tonne, tn, mt, l, lt, ltr, litre, liter, litro, km, cm, h, hr, hrs,
  hour, hora, heure, std, ora, uur, godz, saat, day, día, jour, tag, week, month, mes, job, set, kit,
  lot, pair, sheet, sf, sq ft, lf, sy, cy, cf, ft, lb, gal, ls, pa, gl, glb, ens, ff, forfait, psch,
  a corpo, vb, vg, post, kpl, takım, кг, т, л, ч, час, компл, комплект`);

/** Whether text is a unit of the trade. It only tells columns apart: it makes no unit known. */
export function looksLikeUnit(text: string): boolean {
  if (text === '') return false;
  const key = unitKey(text);
  return PACKAGES.has(key) || OTHERS.has(key) || builtInUnit(text) !== undefined;
}

export function isPackage(unit: string): boolean {
  return PACKAGES.has(unitKey(unit));
}

const DITTO =
  /^[-–— ]*(?:["“”„〃«»]{1,2}|''|,,|\/\/|(?:do|ditto|dito|dto|idem|id|desgl|то же)\.?)[-–— ]*$/i;

/** Whether a cell says "as above". */
export function isDitto(text: string): boolean {
  return DITTO.test(text);
}
