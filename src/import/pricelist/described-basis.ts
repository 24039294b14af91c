import { builtInUnit, unitKey } from '@/domain/catalogue/unit-spellings';

import { isPackage, looksLikeUnit } from '../table/trade-units';

const PER = /(?:\b(per|pro|je|par|por|les?|el|al|o|cada|ogni) |[ (]\/ ?)/;
const COUNT =
  /(1[., ]?000|[1-9]\d?0{1,2}|(?:thousand|hundred|tausend|hundert|mil|mille|millar|milheiro|cent|cento|ciento)\b)/;
const UNIT_AND_END = /(?: ?([a-zà-ü][a-zà-ü²³.]{0,8}[23]?))?(?= ?(?:$|[)\];]|[.,](?!\d)| [-–]))/;
/** "per 1000", "je 100 Stück" or "le mille", where it ends a description or a part of one. */
const PHRASE = new RegExp(PER.source + COUNT.source + UNIT_AND_END.source, 'i');
/** The figure and the word before the phrase. Punctuation between them leaves both empty. */
const LEAD_IN = /(?:(?:^|\s)(\d[\d.,]*) ?|^|\s)([a-zà-ü]*) ?$/i;
const SET_APART = /(?:[,;:([–-]|\b(?:pri[cx]|pre[icçz])\S*) ?$/i;
const PACKED =
  /^(?:packed|boxed|bagged|verpackt|abgepackt|(?:conditionn|emball)ée?s?|vendue?s?|(?:envasad|embalad)[oa]s?|confezionat[aeio])$/i;
const LONGEST_DESCRIPTION = 200;

/**
 * How many of which unit a description says that its price is for. `unit` is the row's own, or the
 * one for rows without. Only the latter gives way to another that the description names.
 */
export function basisInDescription(description: string, unit: string, isOwnUnit: boolean) {
  // Searching every description of a long list would slow it down.
  if ((isOwnUnit && !description.includes('00')) || description.length > LONGEST_DESCRIPTION)
    return null;
  const text = description.replace(/\s+/g, ' ');
  const found = PHRASE.exec(text);
  if (!found) return null;
  const [, per = '', written = '', named = ''] = found;
  const before = text.slice(0, found.index);
  const count = countOf(per.toLowerCase(), written.toLowerCase());
  if (!count || isOtherThanPrice(before, per.toLowerCase(), named)) return null;

  if (named !== '') {
    if (isSameUnit(named, unit)) return { count, unit };
    return !isOwnUnit && looksLikeUnit(named) && !isPackage(named) ? { count, unit: named } : null;
  }
  if (isOwnUnit && builtInUnit(unit) !== 'u') return null;
  // "Sealant Pro 100" and "Lamp PAR 30" are names, and "Tappo per 100" is a cap for that size.
  const isPlain = !isOwnUnit && /^1000?$/.test(count) && /^(?:[a-z]*|Per|PER)$/.test(per);
  return isPlain || SET_APART.test(before) || !/\d/.test(written) ? { count, unit } : null;
}

function countOf(per: string, written: string): string {
  if (/^\d/.test(written)) return per === 'o' || per === 'al' ? '' : written.replace(/\D/, '');
  if (/^(?:thousand|tausend|mil)/.test(written)) return '1000';
  // "Le cent" is a hundred pieces, where "per cent" is a percentage.
  return written.startsWith('c') && per.startsWith('p') ? '' : '100';
}

/** "Boîte par 100" is the packing, "50 por 100" a size, and "5 l per 100 m2" how far the item goes. */
function isOtherThanPrice(before: string, per: string, named: string): boolean {
  const [, figure, word = ''] = LEAD_IN.exec(before) ?? [];
  if (PACKED.test(word) || (per !== 'per' && isPackage(word))) return true;
  if (figure === undefined) return false;
  if (word === '') return per !== 'per' && builtInUnit(named) !== 'u';
  const isAmount = looksLikeUnit(word) || word.endsWith('s');
  return isAmount && named !== '' && builtInUnit(named) !== 'u';
}

function isSameUnit(one: string, other: string): boolean {
  return (builtInUnit(one) ?? unitKey(one)) === (builtInUnit(other) ?? unitKey(other));
}
