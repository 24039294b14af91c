const PHONE_NUMBER = /^[\d\s+()./-]+$/;
/** Fewer digits are more likely a house number or a year. */
const FEWEST_DIGITS = 5;
/** What a number keeps whether it is written for a call from home or from abroad. */
const SUBSCRIBER_DIGITS = 9;
/** 1 and 7 stand alone, these have two digits, and every other country's code has three. */
const COUNTRY_CODE = /^(1|7|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})/;
const FROM_ABROAD = /^[\s(]*(\+|00)/;

export function digitsOf(phone: string): string {
  return phone.replace(/\D/g, '');
}

/** The digits to look for when a search is a phone number, however it is spaced or prefixed. */
export function searchedPhone(query: string): string | null {
  const typed = digitsOf(query).replace(/^0+/, '');
  const national = FROM_ABROAD.test(query) ? typed.replace(COUNTRY_CODE, '') : typed;
  const digits = national.replace(/^0+/, '').slice(-SUBSCRIBER_DIGITS);
  return PHONE_NUMBER.test(query) && digits.length >= FEWEST_DIGITS ? digits : null;
}

/** A number that is new comes first, where the dialler takes it, and the earlier ones stay. */
export function withPhone(known: string, typed: string): string {
  const digits = searchedPhone(typed);
  const isKnown = digits ? digitsOf(known).includes(digits) : known.includes(typed);
  return isKnown ? known : [typed, known].filter(Boolean).join(' / ');
}

/** The first number in the text as a dialler takes it, without the (0) of "+44 (0)20". */
export function dialledNumber(phone: string): string {
  const [first = ''] = /\+?[\d(][\d\s()./-]*/.exec(phone.split(' / ')[0] ?? '') ?? [];
  return first.startsWith('+') ? `+${digitsOf(first.replace('(0)', ''))}` : digitsOf(first);
}
