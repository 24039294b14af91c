import { unitKey } from '../catalogue/unit-spellings';
import { fold } from '../directory/search-text';
import { addTo } from '../groups';
import { type KnownPrice, plainText, textKey, type Wording, workKey } from './known-price';
import { wordsOf } from './likeness/words';

/** "7", "12a" or "B" is a place in some list, whichever column it stands in. */
const COUNT = /^(?:\d{1,3}[a-z]?|[a-z])[.)]?$/;
/** "2.8.1" may be a schedule's code or a place in a list. */
const DOTTED = /^\d{1,3}(?:[./-]\d{1,4})+[a-z]?\.?$/;

const plainCode = (code: string) => fold(code).replace(/\s+/g, '');

/** Equal for the same code in the same unit, and empty for a code that names nothing. */
export function codeKey({ code, unit }: Wording): string {
  const plain = code && plainCode(code);
  return !plain || COUNT.test(plain) ? '' : `${unitKey(unit)}\n${plain}`;
}

/** Items say what the work costs today, so they come before past lines. Samples come last. */
const RANKS = [
  ({ source }: KnownPrice) => source.kind === 'item' && !source.isSample,
  ({ source }: KnownPrice) => source.kind === 'line',
  ({ source }: KnownPrice) => !!source.isSample,
];

/** Finds the prices of the very same work: the same text or code, in the same unit. */
export class SameWork {
  private readonly byText = new Map<string, KnownPrice[]>();
  private readonly byCode = new Map<string, KnownPrice[]>();

  /** Past lines must be added from the latest back. */
  add(known: KnownPrice): void {
    addTo(this.byText, workKey(known), known);
    const code = codeKey(known);
    if (code) addTo(this.byCode, code, known);
  }

  /** Those with its text, and those with its code. */
  private matches(wording: Wording): KnownPrice[][] {
    const text = textKey(wording);
    const byText = this.byText.get(workKey({ text, unit: wording.unit })) ?? [];
    const byCode = this.byCode.get(codeKey(wording)) ?? [];
    const isDoubtful = byCode.length > 0 && DOTTED.test(plainCode(wording.code));
    return [
      byText.filter((known) => agreeInLongText(known, wording)),
      isDoubtful ? byCode.filter((known) => shareMostWords(known.text, text)) : byCode,
    ];
  }

  all(wording: Wording): KnownPrice[] {
    return [...new Set(this.matches(wording).flat())];
  }

  /** Its price, unless the user has none or has several that differ. */
  certain(wording: Wording): KnownPrice | undefined {
    const matches = this.matches(wording);
    for (const isOfRank of RANKS) {
      for (const ranked of matches.map((some) => some.filter(isOfRank))) {
        const [first] = ranked;
        const isRival = ({ source, price }: KnownPrice) =>
          price !== first?.price && (source.kind === 'item' || source.id === first?.source.id);
        if (first && !ranked.some(isRival)) return first;
      }
    }
    return undefined;
  }
}

/** Two positions can have one short text and differ in all that matters. */
function agreeInLongText({ longText: one }: Wording, { longText: other }: Wording): boolean {
  return !one || !other || one === other || plainText(one) === plainText(other);
}

function shareMostWords(one: string, other: string): boolean {
  const [ones, others] = [new Set(wordsOf(one)), new Set(wordsOf(other))];
  const shared = [...ones].filter((word) => others.has(word));
  return shared.length * 2 > Math.min(ones.size, others.size);
}
