import { addTo } from '../../groups';
import { gramsOf, synonymsOf, termsOf } from './words';

/** How close a synonym is, where the same term is 1. */
const SYNONYM = 0.7;
/** The same for a term that is all inside another, or the other way round. */
const PART = 0.8;
/** Two terms are related when they share this much of the shorter one. */
const LEAST_OVERLAP = 0.6;
const MOST_RELATIVES = 24;

export interface Term<Holder> {
  gramCount: number;
  holderCount: number;
  /** By their unit. */
  holders: Map<string, Holder[]>;
}

interface Relative<Holder> {
  term: Term<Holder>;
  closeness: number;
  /** A rare spelling of a common word is no better evidence than the word itself. */
  rarity: number;
}

/** The terms of all known texts, with who holds each. */
export class Vocabulary<Holder> {
  private readonly terms = new Map<string, Term<Holder>>();
  private readonly byWord = new Map<string, Term<Holder>[]>();
  private readonly byGram = new Map<string, Term<Holder>[]>();
  private readonly relatives = new Map<string, Relative<Holder>[]>();
  private holderCount = 0;

  /** Gives the distinct terms of these words. */
  add(words: readonly string[], unit: string, holder: Holder): Term<Holder>[] {
    this.holderCount++;
    if (this.relatives.size > 0) this.relatives.clear();
    const terms: Term<Holder>[] = [];
    words.forEach((word) => {
      if (!this.byWord.has(word)) this.byWord.set(word, termsOf(word).map(this.learn));
      this.byWord.get(word)?.forEach((term) => {
        if (terms.includes(term)) return;
        terms.push(term);
        term.holderCount++;
        addTo(term.holders, unit, holder);
      });
    });
    return terms;
  }

  rarity({ holderCount }: Term<Holder>): number {
    return Math.log(1 + this.holderCount / holderCount);
  }

  /** The known terms that a word may stand for. */
  relativesOf(word: string): Relative<Holder>[] {
    const relatives =
      this.relatives.get(word) ?? termsOf(word).flatMap((text) => this.findRelatives(text));
    this.relatives.set(word, relatives);
    return relatives;
  }

  private findRelatives(text: string): Relative<Holder>[] {
    const grams = gramsOf(text);
    const sharedGrams = new Map<Term<Holder>, number>();
    for (const gram of grams) {
      this.byGram
        .get(gram)
        ?.forEach((term) => sharedGrams.set(term, (sharedGrams.get(term) ?? 0) + 1));
    }
    const closeness = new Map<Term<Holder>, number>();
    sharedGrams.forEach((shared, term) => {
      const overlap = shared / Math.min(grams.length, term.gramCount);
      const whole = shared / Math.max(grams.length, term.gramCount);
      if (overlap >= LEAST_OVERLAP) closeness.set(term, PART * Math.sqrt(overlap) * whole ** 0.25);
    });
    for (const synonym of synonymsOf(text)) {
      const term = this.terms.get(synonym);
      if (term) closeness.set(term, Math.max(SYNONYM, closeness.get(term) ?? 0));
    }
    const same = this.terms.get(text);
    if (same) closeness.set(same, 1);
    const ownRarity = same ? this.rarity(same) : Infinity;
    return [...closeness]
      .sort((a, b) => b[1] - a[1])
      .slice(0, MOST_RELATIVES)
      .map(([term, close]) => ({
        term,
        closeness: close,
        rarity: Math.min(ownRarity, this.rarity(term)),
      }));
  }

  private readonly learn = (text: string): Term<Holder> => {
    let term = this.terms.get(text);
    if (!term) {
      const grams = gramsOf(text);
      term = { gramCount: grams.length, holderCount: 0, holders: new Map() };
      for (const gram of grams) addTo(this.byGram, gram, term);
      this.terms.set(text, term);
    }
    return term;
  };
}
