import type { TradeItems } from '@/domain/catalogue/trade-catalogue';
import { LIMITS } from '@/spreadsheet/read/refusal';

import type { Terms } from '../catalogue/catalogue';
import type { RecordIndex } from '../catalogue/record-index';
import { Article, type Context } from './article';
import { fieldsOf, type Version } from './records';

/** Where a T record has its lines of text, and where a D record's lines begin. */
const TEXT_FIELDS = { 4: [6, 9], 5: [5] } as const;
const OWN_LINE_FIELDS = { 4: [3, 7], 5: [3] } as const;

/** A piece of a long text: a line of the article's own, or the key of a text that many may share. */
type TextPart = { line: string } | { key: string };

export function articleReader(
  files: Context & { articles: RecordIndex; texts: RecordIndex },
  terms: Terms,
): TradeItems['read'] {
  return async (codes, pace, lastVersions) => {
    const parts: TextPart[][] = [];
    const entries = (await files.articles.read(codes, pace)).map((text, at) => {
      const code = codes[at] as string;
      const records = recordsOf(text);
      const article = new Article(code, lastVersions?.get(code), files, terms);
      const entry = article.read(records);
      const wantsText = entry.kind === 'item' && !terms.isBrief;
      parts.push(wantsText ? textParts(article.textKey, records, files.version) : []);
      return entry;
    });

    const keys = parts.flatMap((own) => own.flatMap((part) => ('key' in part ? part.key : [])));
    const shared = (await files.texts.read(keys, pace)).reverse();
    entries.forEach((entry, at) => {
      if (entry.kind !== 'item' || !parts[at]?.length) return;
      const lines = parts[at].map((part) =>
        'key' in part ? sharedText(shared.pop() ?? '', files.version) : part.line,
      );
      entry.item.longText = lines.join('\n').trim().slice(0, LIMITS.cellCharacters);
    });
    return entries;
  };
}

function recordsOf(text: string): string[][] {
  return text === '' ? [] : text.trimEnd().split('\n').map(fieldsOf);
}

/** A D record's line is its number, a type, a key and a text. Type T refers to a shared text. */
function textParts(textKey: string, records: string[][], version: Version): TextPart[] {
  const parts: TextPart[] = textKey ? [{ key: textKey }] : [];
  const keys = new Set([textKey]);
  records.forEach((fields) => {
    if (fields[0] !== 'D') return;
    OWN_LINE_FIELDS[version].forEach((at) => {
      const [type, key = '', line = ''] = fields.slice(at + 1, at + 4);
      if (type !== 'T') return line && parts.push({ line });
      if (!keys.has(key || line)) parts.push({ key: key || line });
      keys.add(key || line);
    });
  });
  return parts;
}

function sharedText(records: string, version: Version): string {
  const lines: string[] = [];
  records.split('\n').forEach((record) => {
    const fields = record.split(';');
    TEXT_FIELDS[version].forEach((at) => at < fields.length && lines.push(fields[at]!.trim()));
  });
  return lines.join('\n').trim();
}
