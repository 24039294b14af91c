const COMBINING_MARKS = /[\u0300-\u036f]/g;
const NOT_ASCII = /[^\0-\x7f]/;
/** Letters that Unicode does not split into a base letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  '×': 'x',
  '’': "'",
};
const UNSPLIT_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** Text without case or accents. SQLite's LIKE folds only ASCII, so searches run on this. */
export function fold(text: string): string {
  if (!NOT_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(UNSPLIT_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

/** What a record's search column holds. */
export function searchText(...fields: readonly string[]): string {
  return fold(fields.filter(Boolean).join(' '));
}

/** The words that must all be found, in any order. */
export function searchWords(query: string): string[] {
  return fold(query).split(/\s+/).filter(Boolean);
}

const DECIMAL_MARK = /(\d)[.,](?=\d)/g;

/** The parts of a word around its decimal marks, so that "12.5" can find "12,5" too. Most words are one part. */
export function aroundDecimalMarks(word: string): string[] {
  return word.replace(DECIMAL_MARK, '$1 ').split(' ');
}

/** Whether a search finds this text. `matchesSearch` asks the same of SQLite. */
export function isFoundBy(text: string, query: string): boolean {
  const withPoints = (words: string) => words.replaceAll(',', '.');
  const folded = fold(text);
  return searchWords(query).every((word) =>
    aroundDecimalMarks(word).length > 1
      ? withPoints(folded).includes(withPoints(word))
      : folded.includes(word),
  );
}
