import type { ItemFields } from './pricelist';

type SubItem = Pick<ItemFields, 'parentText'>;

/** A parent's text can run to pages, which would bury the few words of the sub-item. */
const LONGEST_IN_A_LINE = 160;
/** In a row of a list, this much leaves room for the sub-item's own words. */
const LONGEST_IN_A_ROW = 50;

export function isLongParent({ parentText }: SubItem): boolean {
  return parentText.length > LONGEST_IN_A_LINE;
}

/** The parent's text on one line, cut after a word if it is longer than this. */
export function parentStart({ parentText }: SubItem, length = LONGEST_IN_A_LINE): string {
  const text = parentText.replace(/\s+/g, ' ');
  if (text.length <= length) return text;
  return `${Array.from(text)
    .slice(0, length)
    .join('')
    .replace(/[,;:]? \S*$/, '')}…`;
}

type Described = Pick<ItemFields, 'parentText' | 'description'>;

/** A sub-item such as "in rock" means nothing without the text above it. */
export function wholeText({ parentText, description }: Described): string {
  return parentText ? `${parentText.replace(/[\s:]+$/, '')}: ${description}` : description;
}

export function wholeTextInBrief({ parentText, description }: Described): string {
  return wholeText({ parentText: parentStart({ parentText }, LONGEST_IN_A_ROW), description });
}
