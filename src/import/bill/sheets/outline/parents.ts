import type { BillPosition } from '@/domain/bills/bill';

import { continues, DITTO_START, isBeneath, stemOf } from '../../../table/outline';
import { joinTexts, type TextLine } from '../lines';
import { roleInText } from '../words/labels';
import { saysHowMeasured } from './headings';

interface Parent {
  line: TextLine;
  stem: string;
  /** The unnumbered rows that go on from it. */
  more: string;
  /** With the texts of the parents above it. It is set once a position is beneath it. */
  whole?: { text: string; role: BillPosition['role'] };
  first?: BillPosition;
  count: number;
}

/** Follows the texts above positions that belong to them, such as the one above "in rock". */
export class Parents {
  private readonly open: Parent[] = [];
  private lastWholeText = '';

  /** `onUnused` is given a text that turns out to have no position beneath it. */
  constructor(private readonly onUnused: (line: TextLine) => void) {}

  get isEmpty(): boolean {
    return this.open.length === 0;
  }

  add(line: TextLine): void {
    this.open.push({ line, stem: stemOf(line.number), more: line.longText, count: 0 });
  }

  /** Adds an unnumbered row to a text that still waits for its first position, if there is one. */
  extend({ description, longText }: TextLine, isTitle: boolean): boolean {
    const parent = this.open.at(-1);
    if (!parent || parent.count > 0 || (isTitle && parent.stem === '')) return false;
    parent.more = joinTexts(parent.more, joinTexts(description, longText));
    return true;
  }

  /** Gives a position the texts above it. `above` is the position just before it, if any. */
  place(position: BillPosition, above: BillPosition | undefined): void {
    const { open } = this;
    const { number, description } = position;
    if (open.length > 0) this.closeUntil((parent) => reaches(parent, number, description));
    if (open.length > 0) this.adopt(position);
    const isDitto =
      'DdIi'.includes(description.charAt(0)) && DITTO_START.test(description.slice(0, 6));
    // A priced row may be followed by "- formwork", with no number.
    const isSubItem =
      number === '' &&
      open.length === 0 &&
      Boolean(above?.number || above?.parentText) &&
      continues(description);
    if (isDitto || isSubItem)
      position.parentText = joinTexts(position.parentText, this.lastWholeText);
    else this.lastWholeText = description;
  }

  /** A numbered text stays open for a text beneath it, or for one without a number. */
  closeBefore({ number }: TextLine): void {
    this.closeUntil(({ stem }) => stem !== '' && (number === '' || isBeneath(number, stem)));
  }

  closeAll(): void {
    this.closeUntil(() => false);
  }

  private adopt(position: BillPosition): void {
    const isUnnumbered = position.number === '';
    let text = '';
    this.open.forEach((parent) => {
      parent.count++;
      parent.first ??= position;
      parent.whole ??= {
        text: joinTexts(text, ownText(parent)),
        role: roleInText(parent.line.description),
      };
      text = parent.whole.text;
      if (isUnnumbered && parent.stem !== '') position.number = parent.line.number;
      if (position.role === 'counted') position.role = parent.whole.role;
    });
    position.parentText = text;
  }

  private closeUntil(stays: (parent: Parent) => boolean): void {
    const { open } = this;
    while (open.length > 0 && !stays(open[open.length - 1]!)) {
      const parent = open.pop()!;
      if (!parent.first) this.onUnused({ ...parent.line, longText: parent.more });
      else if (parent.count === 1) takeOwnText(parent.first, parent);
    }
  }
}

const ownText = ({ line, more }: Parent) => joinTexts(line.description, more);

function reaches({ stem, first }: Parent, number: string, description: string): boolean {
  if (stem !== '') return number === '' || isBeneath(number, stem);
  // After sub-items in lower case, a position in a sentence of its own is none of them.
  return !first || !continues(first.description) || continues(description);
}

/** The texts above the only priced row of a position are its own, and no parent's. */
function takeOwnText(position: BillPosition, parent: Parent): void {
  const { number, description } = parent.line;
  const above = ownText(parent);
  if (position.number !== number || !position.parentText.endsWith(above)) return;
  if (saysHowMeasured(position.description)) {
    position.longText = [parent.more, position.description, position.longText].reduce(joinTexts);
    position.description = description;
  } else if (number !== '' && /^[a-zà-ÿ]/.test(position.description) && !/[.:]$/.test(above)) {
    position.description = `${above.replaceAll('\n', ' ')} ${position.description}`;
  } else return;
  position.parentText = position.parentText.slice(0, -above.length).trimEnd();
}
