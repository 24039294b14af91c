import { continues, isBeneath, isCapitals, isOnlySize, stemOf } from '../../../table/outline';
import { type Line, rowOf, type TextLine } from '../lines';
import { LONGEST_LABEL, namedNumberIn } from '../words/labels';
import { plainWords } from '../words/phrases';
import { CONTINUED, HOW_MEASURED, LOCATION, NOTE } from '../words/words';

export type TextRole = 'section' | 'parent' | 'remark';

const LONGEST_TITLE = { characters: 70, words: 5 };
const PREPOSITION = /^(?:in|on|to|for|up to|(?:not )?exceeding|en|pour|bis|aus|em) /i;
const LOWER_CASE_NUMBER = /^\(?(?:[a-z]|[ivx]{1,5})[.)]?$/;
const START = 40;
const MOST_WRAPPED_ROWS = 12;

export const saysHowMeasured = (text: string) =>
  text === '' || HOW_MEASURED.starts(text.slice(0, START));

/** "Walls (cont'd)", at the top of a page. */
export const repeatsHeading = ({ description }: TextLine) =>
  /(?:[).]|nued|suite)$/i.test(description.slice(-5)) &&
  description.length <= LONGEST_LABEL &&
  CONTINUED.test(plainWords(description));

/** Whether a text makes no sense without the one above it. */
const leansOnAbove = (text: string) =>
  continues(text) || isOnlySize(text) || PREPOSITION.test(text) || saysHowMeasured(text);

function isSentence(text: string): boolean {
  return (
    text.length > LONGEST_TITLE.characters || (/[.:]$/.test(text) && text.split(' ').length > 2)
  );
}

const isCapitalHeading = (text: string) => text.length <= LONGEST_LABEL && isCapitals(text);

function isTitle(text: string): boolean {
  if (isCapitalHeading(text)) return true;
  return !isSentence(text) && !continues(text) && text.split(' ').length <= LONGEST_TITLE.words;
}

/**
 * What a text above positions is. `next` is the line after it, and `below` the first after it that
 * has a number or is a position.
 */
export function roleOfText(line: TextLine, next?: Line, below?: Line): TextRole {
  const { number, description } = line;
  if (line.isHeading || namedNumberIn(number)) return 'section';
  if (line.notPriced || !below || NOTE.starts(description.slice(0, START))) return 'remark';
  const isAbovePosition = below.kind === 'position';
  const isLeanedOn = isAbovePosition && leansOnAbove(below.description);
  if (number === '') {
    const isContinued =
      next === below ? isLeanedOn : next?.number === '' && continues(next.description);
    if (isTitle(description))
      return isContinued && !isCapitalHeading(description) ? 'parent' : 'section';
    return isAbovePosition && (isLeanedOn || !description.endsWith('.')) ? 'parent' : 'remark';
  }

  if (description.endsWith(',') && next?.kind === 'text' && continues(next.description))
    return 'parent';
  const isNested = /\w\W+\w/.test(stemOf(number));
  const owns = below.number === '' || isBeneath(below.number, stemOf(number));
  const isHeading = isCapitalHeading(description) || !isSentence(description);
  if (!owns) return isHeading && !LOWER_CASE_NUMBER.test(number) ? 'section' : 'remark';
  if (isAbovePosition && below.number === '' && saysHowMeasured(below.description)) return 'parent';
  if (!isAbovePosition) return description.length > LONGEST_LABEL ? 'parent' : 'section';
  if (!isHeading) return 'parent';
  const hasSubItems = isNested && LOWER_CASE_NUMBER.test(below.number);
  const isWrapped = next !== below && below.number === '' && isSentence(next?.description ?? '');
  const isLeaning =
    isLeanedOn && (next === below || below.number === '') && !isCapitalHeading(description);
  return hasSubItems || isWrapped || (isLeaning && (next === below || continues(next!.description)))
    ? 'parent'
    : 'section';
}

/** Whether a sentence begins in this line and runs on, row by row, to a position's figures. */
export function runsIntoPosition(lines: Line[], at: number): boolean {
  if (continues(lines[at]!.description)) return false;
  for (let next = at + 1; next <= at + MOST_WRAPPED_ROWS; next++) {
    const [above, line] = [lines[next - 1]!, lines[next]];
    if (!line || rowOf(line) > rowOf(above) + 1 || above.description.endsWith('.')) break;
    if (!/^[a-zà-ÿ]/.test(line.description)) break;
    if (line.kind !== 'text') return line.kind === 'position' && next > at + 1;
    if (line.number !== '') break;
  }
  return false;
}

/** Whether an unnumbered text goes on from the row above it, and does not lead into the next. */
export function goesOn(line: TextLine, above: Line, next: Line | undefined, isUsual: boolean) {
  const { description } = line;
  if (line.number !== '' || line.isHeading || line.notPriced) return false;
  if (LOCATION.test(description)) return true;
  const [gapAbove, gapBelow] = [
    rowOf(line) - rowOf(above),
    next ? rowOf(next) - rowOf(line) : Infinity,
  ];
  if (isTitle(description) && (gapAbove > 1 || (gapBelow === 1 && next?.kind === 'position'))) {
    return false;
  }
  if (isUsual || continues(description)) return true;
  if (gapAbove > 1 || (isCapitalHeading(description) && next !== undefined)) return false;
  const leadsIn =
    gapBelow === 1 &&
    next?.kind === 'position' &&
    (description.endsWith(':') || leansOnAbove(next.description));
  return !leadsIn;
}
