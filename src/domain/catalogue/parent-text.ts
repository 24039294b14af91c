import type { ItemFields } from './pricelist';

type SubItem = Pick<ItemFields, 'parentText'>;

/** A parent's text can run to pages, which would bury the few words of the sub-item. */
const LONGEST_IN_A_LINE = 160;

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
