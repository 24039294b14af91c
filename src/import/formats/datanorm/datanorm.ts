// DATANORM 4 and 5: lines of fields between semicolons, each line a record named by its first letter.
import { type Pace, stage } from '@/pacing/pace';
import { Refusal } from '@/spreadsheet/read/refusal';

import {
  type Catalogue,
  CATALOGUE_LIMITS,
  CatalogueRefusal,
  type GroupTables,
  type SourceFile,
} from '../catalogue/catalogue';
import { detached, RecordIndex } from '../catalogue/record-index';
import { TextBlocks, type TextLayout } from '../catalogue/text-blocks';
import { articleReader } from './articles';
import { shareOf } from './quotes';
import { ARTICLE_FIELDS, fieldsOf, isCut, priceEntries, type Version } from './records';

const LAYOUT: TextLayout = {
  boundary: { byte: 0x0a, begins: false },
};
const FIXED_HEADER = { title: [8, 48], end: /(0[1-4])\s*([A-Z]{2,3})?\s*;?$/ } as const;
const MOST_TABLE_ROWS = 50_000;

/** Notes where every article's records are, and reads the small tables of groups. */
export async function openDatanorm(
  files: readonly SourceFile[],
  pace: Pace,
  remembered: GroupTables = { names: {}, shares: {} },
): Promise<Catalogue> {
  const blocks = new TextBlocks();
  const survey = new Survey(blocks, remembered);
  const size = files.reduce((sum, file) => sum + file.size, 0);
  let done = 0;
  for (const file of files) {
    survey.startFile();
    const own = stage(pace, done / size, (done += file.size) / size);
    await blocks.scan(file, LAYOUT, own, (text, block, isLast) => survey.scan(text, block, isLast));
  }

  const { articles, texts, names, shares, title, currency } = survey;
  const version = survey.articleVersion ?? survey.version ?? 4;
  const isUpdate = survey.hasChanges || survey.articleCount === 0;
  const lastShares = new Map(Object.entries(remembered.shares));
  const found = { articles, texts, names, shares, lastShares, version, isUpdate };
  return {
    format: `DATANORM ${version}`,
    kind: 'material',
    title,
    currency,
    regions: [],
    indirectCosts: 0,
    isUpdate,
    tables: { names: Object.fromEntries(names), shares: Object.fromEntries(shares) },
    groupName: (key) => names.get(key) ?? key,
    items: (terms) => ({ codes: articles.keys, read: articleReader(found, terms) }),
  };
}

class Survey {
  readonly articles: RecordIndex;
  readonly texts: RecordIndex;
  readonly names: Map<string, string>;
  readonly shares: Map<string, number>;
  title = '';
  currency: string | null = null;
  /** Of the file being read, and of the files that hold articles. */
  version?: Version;
  articleVersion?: Version;
  articleCount = 0;
  hasChanges = false;
  private headerTitle = '';

  constructor(blocks: TextBlocks, remembered: GroupTables) {
    this.articles = new RecordIndex(blocks);
    this.texts = new RecordIndex(blocks);
    this.names = new Map(Object.entries(remembered.names));
    this.shares = new Map(Object.entries(remembered.shares));
  }

  startFile(): void {
    this.version = undefined;
  }

  scan(text: string, block: number, isLast: boolean): void {
    for (let start = 0, end = 0; start < text.length; start = end) {
      end = text.indexOf('\n', start) + 1 || text.length;
      const kind = text[start];
      if (this.version && text[start + 1] === ';' && kind !== 'V') {
        this.note(kind, text, block, start, end);
      } else if (kind === 'V' || !this.version) {
        this.readHeader(text.slice(start, end).trim());
      }
    }
    const unfinished = isLast ? text.slice(text.lastIndexOf('\n') + 1) : '';
    if (this.version && isCut(unfinished, this.version)) throw new Refusal('cutOff');
  }

  private note(kind: string | undefined, text: string, block: number, start: number, end: number) {
    if (kind === 'P' || kind === 'R' || kind === 'S') {
      const fields = fieldsOf(text.slice(start, end));
      if (kind !== 'P') return this.readTableRow(fields);
      // A line holds up to three prices, and two of them may be for one article.
      priceEntries(fields).forEach(({ code }, at, all) => {
        const isFirst = all.findIndex((other) => other.code === code) === at;
        if (isFirst) this.articles.add(code, block, start, end);
      });
      return;
    }
    // The others go on with an action, and then an article's code or a text's key.
    const keyStart = text.indexOf(';', start + 2) + 1;
    const keyEnd = text.indexOf(';', keyStart);
    if (keyStart === 0 || keyStart >= end) return;
    const key = text.slice(keyStart, keyEnd < 0 || keyEnd > end ? end : keyEnd).trim();
    if (key === '') return;
    if (kind === 'T') return this.texts.add(key, block, start, end);
    if (kind === 'A' || kind === 'B') this.count(kind, text[start + 2]);
    else if (kind !== 'D' && kind !== 'Z') return;
    this.articles.add(key, block, start, end);
  }

  private count(kind: 'A' | 'B', action: string | undefined): void {
    if (action === 'A' || action === 'L') this.hasChanges = true;
    if (kind === 'B') return;
    if (++this.articleCount > CATALOGUE_LIMITS.items) throw new CatalogueRefusal('tooManyItems');
    if (this.articleCount === 1) this.title = this.headerTitle;
    this.articleVersion ??= this.version;
    if (this.articleVersion !== this.version) throw new CatalogueRefusal('mixed');
  }

  /** Without its header, nothing says which version's fields a file has. */
  private readHeader(line: string): void {
    if (line === '') return;
    if (line[0] !== 'V') throw new CatalogueRefusal('damaged');
    const fields = fieldsOf(line);
    const [, fixedVersion = '04', fixedCurrency] = FIXED_HEADER.end.exec(line) ?? [];
    const isSeparated = fields[0] === 'V' && /^0\d\d$/.test(fields[1] ?? '');
    const version = Number(isSeparated ? fields[1]?.[1] : fixedVersion);
    if (!(version in ARTICLE_FIELDS)) throw new CatalogueRefusal('oldVersion');
    this.version = version as Version;
    const title = isSeparated ? fields[5] : line.slice(...FIXED_HEADER.title);
    this.headerTitle = detached(title?.trim() ?? '');

    const named = (isSeparated ? fields[4] : fixedCurrency)?.toUpperCase().replace(/^DM$/, 'DEM');
    if (!named || !/^[A-Z]{3}$/.test(named)) return;
    if ((this.currency ??= named) !== named) throw new CatalogueRefusal('mixed');
  }

  /** Version 4 leaves a field empty after the letter. A subgroup's name is not used. */
  private readTableRow(fields: string[]): void {
    const [key = '', second = '', third = ''] = fields.slice(fields[1] === '' ? 2 : 1);
    if (fields[0] === 'R') {
      const share = shareOf(second, third);
      if (share !== null) this.shares.set(detached(key), share);
    } else {
      const name = this.version === 4 ? second : !second && third;
      if (name) this.names.set(detached(key), detached(name));
    }
    if (this.names.size + this.shares.size > MOST_TABLE_ROWS) throw new CatalogueRefusal('damaged');
  }
}
