import type { Cell } from './cells';
import { isDigitToken, isGeneralToken, type NumberFormat } from './number-format';

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const DAY_MS = 86_400_000;

/** A cell as its owner sees it in their spreadsheet, without the space around it. */
export function cellText(cell: Cell | undefined): string {
  if (typeof cell === 'string') return cell.trim();
  if (cell === undefined) return '';
  if (typeof cell === 'number') return plainDigits(cell);
  const { value, format } = cell;
  return (format.kind === 'date' ? dateText(value, format) : numberText(value, format)).trim();
}

/** A stored number at Excel's 15 significant digits, never with an exponent. */
export function plainDigits(value: number): string {
  if (Number.isInteger(value) && Math.abs(value) < 1e15) return String(value);
  const [mantissa = '', exponent] = Math.abs(value).toExponential(14).split('e');
  const digits = mantissa.replace('.', '').replace(/0+$/, '');
  const point = Number(exponent) + 1;
  const whole = point > 0 ? digits.slice(0, point).padEnd(point, '0') : '0';
  const fraction = point > 0 ? digits.slice(point) : '0'.repeat(-point) + digits;
  return `${value < 0 ? '-' : ''}${whole}${fraction && '.'}${fraction}`;
}

function numberText(value: number, { kind, tokens }: NumberFormat): string {
  if (tokens.some(isGeneralToken)) {
    const shown = tokens.map((token) =>
      isGeneralToken(token) ? plainDigits(value) : literalText(token),
    );
    return shown.join('');
  }
  if (tokens[tokens.indexOf('/') - 1] === '?') return fractionText(value);
  const point = tokens.includes('.') ? tokens.indexOf('.') : tokens.length;
  const [before, after] = [tokens.slice(0, point), tokens.slice(point + 1)];
  const decimals = after.filter(isDigitToken).length;
  const scaled = Math.abs(value) * 10 ** (decimals + (kind === 'percent' ? 2 : 0));
  if (!Number.isFinite(scaled)) return plainDigits(value);
  const digits = plainDigits(Math.round(Number(scaled.toPrecision(15)))).padStart(decimals, '0');
  const split = digits.length - decimals;

  const whole = fillWhole(before, digits.slice(0, split).replace(/^0+/, ''));
  const required = after.filter((token) => token === '0').length;
  const fraction = digits.slice(split).replace(/0+$/, '').padEnd(required, '0');
  const suffix = after.filter((token) => !isDigitToken(token)).map(literalText);
  return `${value < 0 ? '-' : ''}${whole}${fraction && '.'}${fraction}${suffix.join('')}`;
}

/** A size typed as 1/2 or 1 3/4, which the spreadsheet took for a fraction. */
function fractionText(value: number): string {
  const whole = Math.floor(value);
  const part = value - whole;
  for (let below = 2; value > 0 && part > 0 && below < 100; below++) {
    const above = Math.round(part * below);
    if (Math.abs(above / below - part) < 1e-9) return `${whole || ''} ${above}/${below}`;
  }
  return plainDigits(value);
}

/** Fills the placeholders from the right; the first one takes all the digits that are left. */
function fillWhole(tokens: string[], digits: string): string {
  const first = tokens.findIndex(isDigitToken);
  let left = digits.length;
  const text = tokens.reduceRight((filled, token, index) => {
    if (!isDigitToken(token)) return (token === ',' ? '' : literalText(token)) + filled;
    const end = left;
    left = index === first ? 0 : Math.max(0, left - 1);
    return (digits.slice(left, end) || (token === '0' ? '0' : '')) + filled;
  }, '');
  const all = digits.slice(0, left) + text;
  return tokens.includes(',') ? all.replace(/\B(?=(?:\d{3})+(?!\d))/g, ',') : all;
}

function dateText(serial: number, { tokens, epoch }: NumberFormat): string {
  const date = new Date(epoch + Math.round(serial * DAY_MS));
  if (Number.isNaN(date.getTime())) return plainDigits(serial);
  const month = date.getUTCMonth();
  return tokens
    .map((token, index) => {
      const padded = (part: number) => String(part).padStart(Math.min(token.length, 2), '0');
      switch (token.charAt(0).toLowerCase()) {
        case 'y':
          return String(date.getUTCFullYear()).slice(token.length > 2 ? 0 : -2);
        case 'm':
          if (tokens[index - 1] === ':' || tokens[index + 1] === ':') {
            return padded(date.getUTCMinutes());
          }
          return token.length > 2 ? MONTHS[month] : padded(month + 1);
        case 'd':
          return padded(date.getUTCDate());
        case 'h':
          return padded(date.getUTCHours());
        case 's':
          return padded(date.getUTCSeconds());
        default:
          return literalText(token);
      }
    })
    .join('');
}

/** What a format's token shows besides the number: a currency, say, or "per 1000". */
export function literalText(token: string): string {
  if (token.length === 1) return token;
  if (token.startsWith('"')) return token.slice(1, -1);
  if (token.startsWith('\\')) return token.slice(1);
  // Of colours, conditions, padding and locales, only a currency sign shows.
  return /^\[\$([^\]-]*)/.exec(token)?.[1] ?? '';
}
