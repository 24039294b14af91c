import type { BillPercentage, BillPosition } from '@/domain/bills/bill';
import type { GaebXmlMark } from '@/domain/bills/trade-form';
import { ONE_UNIT } from '@/domain/numbers/decimal';
import type { Pace } from '@/pacing/pace';

import {
  BillEntries,
  checkedFigure,
  checkGaebPhase,
  isLumpSumUnit,
  oneLine,
  SurchargeBlock,
  textsOf,
} from '../bill-entries';
import { all, attribute, type Element, find, textAt } from './elements';
import { amountAt, figureAt, isWithdrawn, isYes, itemTexts, roleOf, shortAndLong } from './values';

interface Category {
  element: Element;
  number: string;
  /** What it makes of its positions. Undefined until its own entry has been added. */
  state?: { isAlternative: boolean; isWithdrawn: boolean };
}

/** Makes an entry of each category, item and remark as the parser reaches it. */
export class Body {
  readonly entries = new BillEntries();
  readonly marks = new Map<string, GaebXmlMark>();
  private readonly categories: Category[] = [];
  private readonly block = new SurchargeBlock();
  /** By the file's own ids, which references use. */
  private readonly positions = new Map<string, BillPosition>();
  private readonly descriptions = new Map<string, string>();
  /** Surcharges that list their positions, which may come later in the file. */
  private readonly lists: [BillPercentage, Element[]][] = [];

  open(element: Element): void {
    if (element.name === 'BoQBody') this.addSection();
    if (element.name !== 'BoQCtgy') return;
    this.addSection();
    this.categories.push({ element, number: this.numberOf(element) });
  }

  close(element: Element): boolean {
    const { name } = element;
    const depth = this.categories.length;
    if (name === 'Item' || name === 'MarkupItem') this.addItem(element);
    else if (name === 'BoQCtgy') {
      this.addSection();
      this.categories.pop();
      this.block.clear();
    } else if (name === 'Remark' || name === 'PerfDescr') {
      const texts = all(element, 'Description').map(shortAndLong);
      const heading = textAt(element, 'PerfLbl') || (texts[0]?.short ?? '');
      this.entries.addRemark(depth, heading, texts.map(({ long }) => long).join('\n\n'));
      this.descriptions.set(attribute(element, 'ID'), oneLine(heading));
    } else if (name === 'AddText') {
      const [heading, text] = [textAt(element, 'OutlineAddText'), textAt(element, 'DetailAddText')];
      this.entries.addRemark(depth, heading, text);
    } else if (name === 'DP') {
      // Known early, so that a large file of another phase is refused at once.
      checkGaebPhase('X', element.text.trim());
      return false;
    } else return false;
    return true;
  }

  async resolveLists(pace: Pace): Promise<void> {
    for (const [percentage, list] of this.lists) {
      /** How much of each position it covers. 0 stands for all of it. */
      const parts = new Map<BillPosition, number>();
      for (const member of list) {
        const position = this.positions.get(attribute(find(member, 'RefItem'), 'IDRef'));
        const part = figureAt(member, 'SubQty', 'quantity', percentage.number) ?? 0;
        if (position) parts.set(position, (parts.get(position) ?? 0) + part);
      }
      for (const [{ key, quantity }, part] of parts) {
        if (part === 0 || part === quantity) continue;
        (percentage.baseQuantities ??= {})[key] = checkedFigure(
          BigInt(part),
          'quantity',
          percentage.number,
        );
      }
      percentage.baseKeys = this.entries.base([...parts.keys()].map(({ key }) => key));
      await pace();
    }
  }

  private get category(): Category | undefined {
    return this.categories[this.categories.length - 1];
  }

  private numberOf(element: Element): string {
    const own = [attribute(element, 'RNoPart'), attribute(element, 'RNoIndex')];
    return oneLine([this.category?.number, ...own].filter(Boolean).join('.'));
  }

  /** A category's label comes before its body, so it is known by the time that the body opens. */
  private addSection(): void {
    const { category, categories } = this;
    if (!category || category.state) return;
    const { element, number } = category;
    const above = categories[categories.length - 2]?.state;
    category.state = {
      isAlternative: above?.isAlternative || roleOf(element) === 'alternative',
      isWithdrawn: above?.isWithdrawn || isWithdrawn(element),
    };
    const texts = textsOf(
      textAt(element, 'LblTx'),
      shortAndLong(find(element, 'Description')).long,
    );
    const depth = categories.length - 1;
    this.mark(this.entries.add(number, { kind: 'section', depth, number, ...texts }).key, element);
    this.block.clear();
  }

  private addItem(item: Element): void {
    this.addSection();
    const { entries, block } = this;
    const number = this.numberOf(item);
    const state = this.category?.state;
    const depth = this.categories.length;
    const { description, longText } = itemTexts(item);
    if (state?.isWithdrawn || isWithdrawn(item)) {
      // The word is GAEB's own, and the rest of the text is German too.
      entries.addRemark(depth, `${number} entfällt: ${description}`, longText);
      return;
    }
    const role = state?.isAlternative ? 'alternative' : roleOf(item);
    const statedAmount = role === 'counted' ? amountAt(item, 'IT') : null;

    if (item.name === 'MarkupItem') {
      const type = textAt(item, 'MarkupType');
      const percentage: BillPercentage = entries.add(number, {
        kind: 'percentage',
        depth,
        number,
        description,
        longText,
        rate: figureAt(item, 'Markup', 'percent', number),
        baseKeys: entries.base(type === 'IdentAsMark' ? block.marked : block.all),
        isOptional: role !== 'counted',
        statedAmount,
      });
      if (type === 'ListInSubQty') this.lists.push([percentage, all(item, 'MarkupSubQty')]);
      block.isUsed = true;
      this.mark(percentage.key, item);
      return;
    }

    const unit = textAt(item, 'QU');
    const stated = figureAt(item, 'Qty', 'quantity', number);
    const isWhole = isYes(item, 'LumpSumItem');
    // Programs write a zero where they have no quantity for an open position or a lump sum.
    const quantity = isYes(item, 'QtyTBD') ? stated || null : isWhole ? stated || ONE_UNIT : stated;
    const reference = find(item, 'RefRNo') ?? find(item, 'RefPerfNo');
    const position = entries.add(number, {
      kind: 'position',
      depth,
      number,
      description,
      longText,
      parentText: (reference && this.descriptions.get(attribute(reference, 'IDRef'))) ?? '',
      code: '',
      unit: entries.unitOf(unit),
      quantity,
      price: figureAt(item, 'UP', 'price', number) || null,
      role,
      isLumpSum: isWhole || isLumpSumUnit(unit),
      measurements: null,
      statedAmount,
      cell: null,
    });
    block.note(position, isYes(item, 'MarkupIt'));
    const { id } = this.mark(position.key, item);
    this.positions.set(id, position);
    this.descriptions.set(id, description);
  }

  private mark(key: string, element: Element): GaebXmlMark {
    const mark = {
      id: attribute(element, 'ID'),
      part: attribute(element, 'RNoPart'),
      index: attribute(element, 'RNoIndex'),
      hasFreeQuantity: isYes(element, 'QtyTBD'),
      subNumbers: all(element, 'SubDescr').map((sub) => textAt(sub, 'SubDNo')),
    };
    this.marks.set(key, mark);
    return mark;
  }
}
