// An X84 is not the X83 with prices added: it repeats only the tree, its ids and its numbers.
import type { Bid, Bill, BillEntry, ReturnedFile } from '@/domain/bills/bill';
import type { GaebXmlForm } from '@/domain/bills/trade-form';
import { DECIMALS, decimalText } from '@/domain/numbers/decimal';
import type { Pace } from '@/pacing/pace';

import { asPrice, type BidWriter, fitted, type Width, writeBid } from './amounts';
import { joinBytes } from './bytes';

const QUANTITY: Width = [DECIMALS.quantity, 3, 11];
const PRICE: Width = [DECIMALS.price, 3, 13];
const AMOUNT: Width = [DECIMALS.cents, 2, 13];
const RATE: Width = [DECIMALS.percent, 3, 6];
const PROGRAM = 'Construction Estimates';
const LATEST = {
  namespace: 'http://www.gaeb.de/GAEB_DA_XML/DA84/3.3',
  version: '3.3',
  versionDate: '2021-05',
};
const XML_ID = /^[A-Za-z_][\w.-]*$/;
const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };
/** Markup, what XML cannot hold, and half of a character that was cut in two. */
const SPECIAL = /[&<>"\0-\x1f\ufffe\uffff]|[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

const escape = (text: string) =>
  text.replace(SPECIAL, (found) => (found.length === 2 ? found : (ENTITIES[found] ?? ' ')));
const tag = (name: string, xml: string) => `<${name}>${xml}</${name}>`;
const text = (name: string, value: string, longest = 100) =>
  tag(name, escape(value.slice(0, longest)));
const optional = (name: string, value: string, longest?: number) =>
  value && text(name, value, longest);
const figure = (name: string, value: number | bigint, width: Width, subject: string) =>
  tag(name, decimalText(fitted(value, width, subject), width[1], width[1]));
const totals = (sum: bigint, subject: string) =>
  tag('Totals', figure('Total', sum, AMOUNT, subject));

/** In the version that the bill came in, which is the one that the client's program surely reads. */
export async function writeX84(
  bill: Bill,
  asked: GaebXmlForm,
  bid: Bid,
  pace: Pace,
): Promise<ReturnedFile> {
  // Any other gets the latest version's own date, since its schema refuses those of its drafts.
  const isOlder = asked.namespace && asked.version && asked.version < LATEST.version;
  const form = isOlder ? asked : { ...asked, ...LATEST };
  const body = new Body(form);
  const boqId = body.idOf(form.boq.id);
  const total = await writeBid(bill, bid, body, pace);
  body.endList();

  const { project, award, boq, version, versionDate } = form;
  const breakdown = form.breakdown.map(({ type, length, isNumeric, alignment }) =>
    tag(
      'BoQBkdn',
      text('Type', type) +
        text('Length', length) +
        text('Num', isNumeric) +
        optional('Alignment', alignment),
    ),
  );
  const head = [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<GAEB xmlns="${escape(form.namespace.replace(/\/DA\d\d\w?\//, '/DA84/'))}">`,
    tag(
      'GAEBInfo',
      text('Version', version) +
        text('VersDate', versionDate) +
        text('Date', bid.date) +
        text('ProgSystem', PROGRAM),
    ),
    tag(
      'PrjInfo',
      text('NamePrj', project.name, 60) +
        optional('PrjID', project.id) +
        optional('LblPrj', project.label),
    ),
    '<Award><DP>84</DP>',
    tag('AwardInfo', optional('BoQID', boq.guid) + text('Cur', bid.currency)),
    tag(
      'CTR',
      addressXml(bid.bidder) +
        optional('DPNo', award.dataNumber, 60) +
        optional('AwardNo', award.awardNumber, 60),
    ),
    `<BoQ ID="${boqId}">`,
    tag('BoQInfo', text('Name', boq.name, 20) + breakdown.join('') + totals(total, bill.title)),
    '<BoQBody>',
  ];
  const encoder = new TextEncoder();
  const lines = [...head, ...body.lines, '</BoQBody></BoQ></Award></GAEB>'];
  const bytes = await joinBytes(lines, (line) => encoder.encode(`${line}\n`), pace);
  return { extension: 'x84', bytes, net: asPrice(total) };
}

/** The business's address is free text, in which GAEB wants to find a street, a postcode and a town. */
function addressXml({ name, address }: Bid['bidder']): string {
  const lines = address
    .split(/[\n,]/)
    .map((line) => line.trim())
    .filter(Boolean);
  const places = lines.map((line) => /^((?:[A-Z]{1,2}-)?\d{4,5})\s+(\D.*)$/.exec(line));
  const found = places.findIndex((place, at) => place && (at > 0 || lines.length === 1));
  const town = found >= 0 ? found : Math.max(1, lines.length - 1);
  const [, postcode = '', city = lines[town] ?? ''] = places[found] ?? [];
  // A name has four lines of 40 letters, which are filled word by word.
  const [first = '', ...more] = name.match(/\S.{0,39}(?=\s|$)|\S{40}/g) ?? [];
  return tag(
    'Address',
    [
      text('Name1', first.trim()),
      ...more.slice(0, 3).map((line, at) => text(`Name${at + 2}`, line.trim())),
      text('Street', lines.slice(0, town).join(', '), 40),
      text('PCode', postcode),
      text('City', city, 40),
      optional('Country', lines.slice(town + 1).join(', '), 40),
    ].join(''),
  );
}

class Body implements BidWriter {
  readonly lines: string[] = [];
  private readonly ids = new Set<string>();
  private isInList = false;

  constructor(private readonly form: GaebXmlForm) {}

  open: BidWriter['open'] = (section) => {
    this.endList();
    this.lines.push(`<BoQCtgy ${this.attributesOf(section)}><BoQBody>`);
  };

  close: BidWriter['close'] = ({ number }, sum) => {
    this.endList();
    this.lines.push(`</BoQBody>${totals(sum, number)}</BoQCtgy>`);
  };

  position: BidWriter['position'] = (position, priced) => {
    const { number, role } = position;
    const { hasFreeQuantity, subNumbers } = this.form.marks.get(position.key)!;
    // Version 3.1 says that a position is not offered by having no price for it.
    if (!priced)
      return this.item('Item', position, this.form.version < '3.2' ? '' : tag('NotOffered', 'Yes'));
    const isOpen = hasFreeQuantity || position.quantity === null;
    const amount = role === 'counted' ? priced.amount : 0n;
    this.item(
      'Item',
      position,
      [
        isOpen ? figure('Qty', priced.quantity, QUANTITY, number) : '',
        figure('UP', priced.price, PRICE, number),
        role === 'optional' ? '' : figure('IT', amount, AMOUNT, number),
        ...subNumbers.map((sub) => sub && tag('SubDescr', text('SubDNo', sub))),
      ].join(''),
    );
  };

  percentage: BidWriter['percentage'] = (percentage, priced) => {
    const { number, isOptional } = percentage;
    const figures = priced && [
      figure('ITMarkup', priced.base, AMOUNT, number),
      figure('Markup', priced.rate, RATE, number),
      isOptional ? '' : figure('IT', priced.amount, AMOUNT, number),
    ];
    this.item('MarkupItem', percentage, figures?.join('') ?? '');
  };

  endList(): void {
    if (this.isInList) this.lines.push('</Itemlist>');
    this.isInList = false;
  }

  /** The client's own, unless the schema would refuse it. */
  idOf(wanted: string): string {
    let id = wanted;
    for (let next = this.ids.size; !XML_ID.test(id) || this.ids.has(id); next++) id = `ID_${next}`;
    this.ids.add(id);
    return id;
  }

  private item(name: string, entry: BillEntry, xml: string): void {
    if (!this.isInList) this.lines.push('<Itemlist>');
    this.isInList = true;
    this.lines.push(`<${name} ${this.attributesOf(entry)}>${xml}</${name}>`);
  }

  private attributesOf({ key }: BillEntry): string {
    const { id, part, index } = this.form.marks.get(key)!;
    return `ID="${this.idOf(id)}" RNoPart="${escape(part)}"${index && ` RNoIndex="${escape(index)}"`}`;
  }
}
