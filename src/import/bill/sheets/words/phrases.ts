import { addTo } from '@/domain/groups';

import { wordsOf } from '../../../table/header-meaning';

const MOST_REMEMBERED = 2_000;
const remembered = new Map<string, string>();

/** Lower-case words with single spaces between them, and no accents, digits or punctuation. */
export function plainWords(text: string): string {
  // Several rules ask about the same text, so the answers are kept.
  if (remembered.size > MOST_REMEMBERED) remembered.clear();
  let plain = remembered.get(text);
  if (plain === undefined) remembered.set(text, (plain = wordsOf(text).join(' ')));
  return plain;
}

/** A list to look for in a text. On Hermes, a pattern with so many alternatives is many times slower. */
export class Phrases {
  private readonly byFirstWord = new Map<string, string[]>();

  constructor(list: string) {
    for (const phrase of list.split(',').map(plainWords)) {
      addTo(this.byFirstWord, firstWord(phrase), phrase);
    }
  }

  /** Whether the text is one of them, and nothing more. */
  is(text: string): boolean {
    const plain = plainWords(text);
    return this.byFirstWord.get(firstWord(plain))?.includes(plain) ?? false;
  }

  starts(text: string): boolean {
    const plain = plainWords(text);
    return (
      this.byFirstWord
        .get(firstWord(plain))
        ?.some((phrase) => `${plain} `.startsWith(`${phrase} `)) ?? false
    );
  }

  isIn(text: string): boolean {
    const plain = plainWords(text);
    const holds = (phrase: string) => ` ${plain} `.includes(` ${phrase} `);
    return plain.split(' ').some((word) => this.byFirstWord.get(word)?.some(holds));
  }
}

function firstWord(plain: string): string {
  const end = plain.indexOf(' ');
  return end < 0 ? plain : plain.slice(0, end);
}
