// Goes through GAEB XML in pieces. It keeps only the elements that a bill needs, and formatted text
// as plain text, so pictures and styles take no memory.
import { decode, Parser } from 'saxen';

import { BillRefusal } from '@/domain/bills/refusal';
import type { Pace } from '@/pacing/pace';
import { createDecoder, detectEncoding } from '@/spreadsheet/read/text';

const PIECE = 8_192;
/** The parser holds an unfinished tag or text back, and goes through it again with each piece. */
const LONGEST_RUN = 131_072;
const LONGEST_TEXT = 1_000_000;
const DEEPEST = 200;
const MOST_CHILDREN = 10_000;
/** The XML declaration is ignored, since programs write one encoding and declare another. */
const ENCODINGS = ['utf-8', 'utf-8-sig', 'utf-16', 'windows-1252'];

const names = (list: string) => new Set(list.split(/\s+/));
const TEXTS = names('DetailTxt TextOutlTxt LblTx OutlineAddText DetailAddText');
const WITH_ATTRIBUTES = names(
  'GAEB BoQ BoQCtgy Item MarkupItem PerfDescr RefItem RefRNo RefPerfNo',
);
const KEPT = names(`GAEBInfo Version VersDate PrjInfo NamePrj PrjID LblPrj Cur Award DP AwardInfo
  BoQID OWN Address Name1 DPNo AwardNo AddText BoQInfo Name LblBoQ BoQBkdn Type Length Num Alignment
  Totals Total BoQBody Itemlist Remark PerfLbl ALNSerNo Accepted Provis LumpSumItem NotAppl
  NotApplBoQ MarkupIt QtyTBD Qty QU UP IT Description CompleteText OutlineText OutlTxt SubDescr
  SubDNo MarkupType MarkupSubQty SubQty Markup`);
const UNREADABLE = names('image Style');
const LINE_BREAK = /\r\n?|\n/g;

export interface Element {
  name: string;
  attributes: Record<string, string>;
  text: string;
  children: Element[];
}

export interface Visitor {
  open(element: Element): void;
  /** True if it has taken the element, which is then left out of its parent. */
  close(element: Element): boolean;
}

const NO_ATTRIBUTES = {};

/** The first element at the end of that path. */
export function find(element: Element | undefined, ...path: string[]): Element | undefined {
  for (const name of path) element = element?.children.find((child) => child.name === name);
  return element;
}

export const all = (element: Element | undefined, name: string) =>
  element?.children.filter((child) => child.name === name) ?? [];

export const textAt = (element: Element | undefined, ...path: string[]) =>
  find(element, ...path)?.text.trim() ?? '';

export const attribute = (element: Element | undefined, name: string) =>
  decode(element?.attributes[name] ?? '').trim();

/** Gives the root. The parser knows XML's five entities only, and never reads a DOCTYPE's. */
export async function readElements(bytes: Uint8Array, visitor: Visitor, pace: Pace) {
  const tree = new Tree(visitor);
  const parser = new Parser()
    .on('openTag', (name, attributes) => tree.open(name.slice(name.indexOf(':') + 1), attributes))
    .on('closeTag', () => tree.close())
    .on('text', (text) => tree.write(text, true))
    .on('cdata', (text) => tree.write(text, false))
    .on('error', () => {
      throw new BillRefusal('damaged');
    });
  const encoding = await detectEncoding(bytes, ENCODINGS, pace);
  if (!encoding) throw new BillRefusal('damaged');
  const decoder = await createDecoder(encoding);
  for (let at = 0; at < bytes.length; at += PIECE) {
    const piece = decoder.write(bytes.subarray(at, at + PIECE));
    const isInPicture = tree.isSkipping && !piece.includes('<') && !piece.includes('>');
    if (!isInPicture) {
      if ((tree.run += piece.length) > LONGEST_RUN) throw new BillRefusal('damaged');
      parser.write(piece);
    }
    await pace(at / bytes.length);
  }
  parser.end();
  if (tree.root?.name !== 'GAEB') throw new BillRefusal('otherFormat', 'XML');
  return tree.root;
}

class Tree {
  root: Element | undefined;
  /** How many characters have come since the last tag. */
  run = 0;
  private readonly stack: Element[] = [];
  private skipped = 0;
  /** The tags that are open inside a formatted text, which is the top of the stack. */
  private formatting: string[] | null = null;
  private endsLine = true;
  /** The text since the last element began or ended. Adding to a string would copy it each time. */
  private pieces: string[] = [];
  private length = 0;

  constructor(private readonly visitor: Visitor) {}

  get isSkipping() {
    return this.skipped > 0;
  }

  open(name: string, attributes: () => Record<string, string>): void {
    const { stack, formatting } = this;
    this.run = 0;
    if (stack.length + this.skipped + (formatting?.length ?? 0) > DEEPEST) {
      throw new BillRefusal('tooDeep');
    }
    if (this.skipped > 0) this.skipped++;
    else if (formatting) this.openFormatting(name, formatting);
    else if (KEPT.has(name) || WITH_ATTRIBUTES.has(name) || TEXTS.has(name)) {
      const own = WITH_ATTRIBUTES.has(name) ? attributes() || NO_ATTRIBUTES : NO_ATTRIBUTES;
      const element = { name, attributes: own, text: '', children: [] };
      this.root ??= element;
      stack.push(element);
      this.takeText();
      if (TEXTS.has(name)) {
        this.formatting = [];
        this.endsLine = true;
      }
      this.visitor.open(element);
    } else this.skipped = 1;
  }

  close(): void {
    if (this.skipped > 0) this.skipped--;
    else if (this.formatting?.length) this.closeFormatting(this.formatting);
    else {
      this.formatting = null;
      const element = this.stack.pop()!;
      element.text = this.takeText();
      if (this.visitor.close(element)) return;
      const siblings = this.stack[this.stack.length - 1]?.children.push(element) ?? 0;
      if (siblings > MOST_CHILDREN) throw new BillRefusal('damaged');
    }
  }

  write(text: string, hasEntities: boolean): void {
    if (this.skipped > 0 || this.stack.length === 0) return;
    const { formatting } = this;
    // Blank text outside a span is the file's own indentation.
    if (formatting?.[formatting.length - 1] !== 'span' && text.trim() === '') return;
    this.append((hasEntities ? decode(text) : text).replace(LINE_BREAK, '\n'));
  }

  private openFormatting(name: string, formatting: string[]): void {
    if (name !== 'span') {
      if (UNREADABLE.has(name)) return void (this.skipped = 1);
      const isInCell = formatting.includes('td');
      if (name === 'br') this.append(isInCell ? ' ' : '\n');
      else if (name === 'li') this.append(this.endsLine ? '- ' : '\n- ');
      else if (name === 'table' && !this.endsLine) this.append('\n');
    }
    formatting.push(name);
  }

  private closeFormatting(formatting: string[]): void {
    const name = formatting.pop();
    if (name === 'p' || name === 'div') this.append(formatting.includes('td') ? ' ' : '\n');
    else if (name === 'td') this.append('  ');
    else if (name === 'tr' || (name === 'li' && !this.endsLine)) this.append('\n');
  }

  private append(text: string): void {
    this.pieces.push(text);
    this.endsLine = text.endsWith('\n');
    if ((this.length += text.length) > LONGEST_TEXT) throw new BillRefusal('tooLarge');
  }

  private takeText(): string {
    if (this.length === 0) return '';
    const text = this.pieces.join('');
    this.pieces = [];
    this.length = 0;
    return text;
  }
}
