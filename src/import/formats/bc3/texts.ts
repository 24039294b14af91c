import { oneLine, textsOf } from '../bill-entries';
import type { Concept } from './records';

/** A concept's number and texts, as an entry of a bill has them. */
export function namesOf({ code, summary, text }: Concept) {
  const long = plainText(text);
  // Some programs fill the summary with the start of the text, and cut it in the middle of a word.
  const isCut =
    long.startsWith(summary) &&
    /^[\wÀ-ÿ]{2}$/.test(long.slice(summary.length - 1, summary.length + 1));
  const { description, longText } = textsOf(isCut ? '' : summary, long);
  return { number: oneLine(code), description, longText };
}

/** Some programs write their long texts in RTF. */
export function plainText(text: string): string {
  if (!text.startsWith('{\\rtf')) return text;
  return text
    .replace(/\{\\(?:\*|f\d|colortbl)[^{}]*\}|\n/g, '')
    .replace(/\\'([\da-f]{2})|\\([a-z]+)-?\d* ?|[{}]/gi, (_, hex?: string, word?: string) => {
      if (hex) return String.fromCharCode(parseInt(hex, 16));
      return word === 'par' || word === 'line' ? '\n' : '';
    });
}
