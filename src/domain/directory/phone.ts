const PHONE_NUMBER = /^[\d\s+()./-]+$/;
/** Fewer digits are more likely a house number or a year. */
const FEWEST_DIGITS = 5;
/** What a number keeps whether it is written for a call from home or from abroad. */
const SUBSCRIBER_DIGITS = 9;

export function digitsOf(phone: string): string {
  return phone.replace(/\D/g, '');
}

/** The digits to look for when a search is a phone number, however it is spaced or prefixed. */
export function searchedPhone(query: string): string | null {
  const digits = digitsOf(query).replace(/^0+/, '').slice(-SUBSCRIBER_DIGITS);
  return PHONE_NUMBER.test(query) && digits.length >= FEWEST_DIGITS ? digits : null;
}

/** The first number in the text as a dialler takes it, without the (0) of "+44 (0)20". */
export function dialledNumber(phone: string): string {
  const [first = ''] = /\+?[\d(][\d\s()./-]*/.exec(phone.split(' / ')[0] ?? '') ?? [];
  return first.startsWith('+') ? `+${digitsOf(first.replace('(0)', ''))}` : digitsOf(first);
}
