import Papa from 'papaparse';

/** A comma also occurs in prices and sentences, so it has to fit better than the others. */
const WEIGHTS = { '\t': 1, ';': 1, '|': 0.95, ',': 0.9 };
const SAMPLE = { characters: 16_384, rows: 80 };

/** The separator that gives the most rows the same number of cells. */
export function findSeparator(text: string): string {
  const sample = text.slice(0, SAMPLE.characters);
  let best = { separator: ',', score: 0 };
  for (const [mark, weight] of Object.entries(WEIGHTS)) {
    // The parser sees a quote only straight after the separator, so a space must be part of it.
    for (const separator of sample.includes(`${mark} "`) ? [mark, `${mark} `] : [mark]) {
      const score = sample.includes(separator) ? weight * regularity(sample, separator) : 0;
      if (score > best.score) best = { separator, score };
    }
  }
  return best.separator;
}

function regularity(sample: string, delimiter: string): number {
  const { data } = Papa.parse<string[]>(sample, { delimiter, newline: '\n', preview: SAMPLE.rows });
  const scores = new Map<number, number>();
  for (const cells of data) {
    if (cells.length < 2) continue;
    const cutsQuotes = cells.some((cell) => cell.startsWith(' "'));
    const score = (cells.length > 2 ? 1 : 0.8) * (cutsQuotes ? 0.5 : 1);
    scores.set(cells.length, (scores.get(cells.length) ?? 0) + score);
  }
  return Math.max(0, ...scores.values());
}
