import { unitKey } from '../../catalogue/unit-spellings';
import { type KnownPrice, plainText, type Wording, workKey } from '../known-price';
import { type Term, Vocabulary } from './vocabulary';
import { abbreviationsIn, initialsOf, wordsOf } from './words';

/** The rest of a specification is mostly standards and conditions. */
const LONGEST_TEXT = 600;
const LONGEST_LONG_TEXT = 300;
/** How much a word counts that only the long text has. */
const LONG_TEXT_SHARE = 0.5;
/** Rare words are followed first, and common ones only until this many entries have been visited. */
const MOST_VISITS = 6_000;
/** From 0 to 1: how much an entry loses by the words that the position lacks. */
const STRICTNESS = 0.7;
/** Below this, two texts share no more than a chance word. */
const LEAST_LIKENESS = 0.1;
/** A text names the work first and its conditions later: the word in this place counts half. */
const HALF_WAY = 20;
const CANDIDATES = 60;

interface Entry {
  known: KnownPrice;
  terms: Term<Entry>[];
  /** What the running search has given it, if that is `search`. */
  points: number;
  search: object | null;
}

export interface Likeness {
  known: KnownPrice;
  /** About 1 for the same words, and 0 for none. */
  likeness: number;
}

/** A sub-item's own words come last, after what may be pages of its parent's. */
function withoutMiddle(text: string): string {
  const half = LONGEST_TEXT / 2;
  return text.length > LONGEST_TEXT ? `${text.slice(0, half)} ${text.slice(-half)}` : text;
}

/**
 * Finds the prices whose texts are most like a position's. A word counts by how rare it is, and also
 * meets its other forms, its synonyms and the compounds that hold it. Units are never crossed.
 */
export class LikenessIndex {
  private readonly vocabulary = new Vocabulary<Entry>();
  private readonly abbreviations = new Set<string>();
  private readonly entries = new Map<string, Entry>();

  /** A wording keeps the first price that it is added with, until that same line or item is added again. */
  add(known: KnownPrice): void {
    const key = `${workKey(known)}\n${known.category}`;
    const same = this.entries.get(key);
    if (same?.known.id === known.id) same.known = known;
    if (same) return;
    const entry: Entry = { known, terms: [], points: 0, search: null };
    const words = wordsOf(withoutMiddle(known.text));
    if (known.category) words.push(...wordsOf(plainText(known.category)));
    entry.terms = this.vocabulary.add(words, unitKey(known.unit), entry);
    this.entries.set(key, entry);
    for (const short of abbreviationsIn(known.description)) this.abbreviations.add(short);
  }

  /** The likest first. */
  likest(wording: Wording, count: number): Likeness[] {
    const { worths, total } = this.weigh(wording);
    return this.candidates(worths, unitKey(wording.unit))
      .map(({ known, terms }) => {
        let [shared, own] = [0, 0];
        for (const term of terms) {
          shared += worths.get(term) ?? 0;
          own += this.vocabulary.rarity(term);
        }
        return { known, likeness: shared / (own ** STRICTNESS * total ** (1 - STRICTNESS)) };
      })
      .filter(({ likeness }) => likeness >= LEAST_LIKENESS)
      .sort((a, b) => b.likeness - a.likeness)
      .slice(0, count);
  }

  /** What each known term is worth as evidence for this wording, and what its own words weigh. */
  private weigh(wording: Wording) {
    const { vocabulary } = this;
    const worths = new Map<Term<Entry>, number>();
    let total = 0;
    const weighText = (text: string, textShare: number) => {
      const words = wordsOf(text);
      const spelledOut = initialsOf(words).filter((short) => this.abbreviations.has(short));
      for (const [place, word] of [...new Set([...words, ...spelledOut])].entries()) {
        const share = textShare / (1 + place / HALF_WAY);
        let best = 0;
        for (const { term, closeness, rarity } of vocabulary.relativesOf(word)) {
          const worth = share * closeness * rarity;
          if (worth > (worths.get(term) ?? 0)) worths.set(term, worth);
          best = Math.max(best, worth);
        }
        total += Math.max(best, share);
      }
    };
    weighText(plainText(wording.description.slice(0, LONGEST_TEXT)), 1);
    weighText(plainText(wording.parentText.slice(0, LONGEST_TEXT)), 1);
    weighText(plainText(wording.longText.slice(0, LONGEST_LONG_TEXT)), LONG_TEXT_SHARE);
    return { worths, total };
  }

  private candidates(worths: Map<Term<Entry>, number>, unit: string): Entry[] {
    const search = {};
    const met: Entry[] = [];
    let visits = 0;
    for (const [term, worth] of [...worths].sort((a, b) => b[1] - a[1])) {
      const holders = term.holders.get(unit) ?? [];
      if (visits > 0 && visits + holders.length > MOST_VISITS) continue;
      visits += holders.length;
      holders.forEach((entry) => {
        if (entry.search !== search) {
          entry.search = search;
          entry.points = 0;
          met.push(entry);
        }
        entry.points += worth / Math.sqrt(entry.terms.length);
      });
    }
    if (met.length <= CANDIDATES) return met;
    // A typed array sorts natively, where a comparison function would be called for every pair.
    const points = Float64Array.from(met.map((entry) => entry.points)).sort();
    const least = points[met.length - CANDIDATES] ?? 0;
    const better = met.filter((entry) => entry.points > least);
    return better.concat(met.filter((entry) => entry.points === least)).slice(0, CANDIDATES);
  }
}
