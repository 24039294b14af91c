export const SCHEMAS = 'http://schemas.openxmlformats.org';
export const MAIN = `${SCHEMAS}/spreadsheetml/2006/main`;
export const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };
/** Markup, what XML cannot hold, and text that looks like Excel's own escape for that. */
const SPECIAL =
  /[&<>"\u0000-\u0008\u000b-\u001f\ufffe\uffff]|_(?=x[\da-fA-F]{4})|[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

export function escapeXml(text: string): string {
  return text.replace(SPECIAL, (found) =>
    found.length === 2
      ? found
      : (ENTITIES[found] ??
        `_x${found.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`),
  );
}

export function listXml(tag: string, entries: readonly string[]): string {
  return entries.length > 0 ? `<${tag} count="${entries.length}">${entries.join('')}</${tag}>` : '';
}

/** A part with a long list in it, so that it can be made a few entries at a time. */
export interface LongXml<Entry> {
  start: string;
  entries: readonly Entry[];
  entryXml: (entry: Entry, index: number) => string;
  /** Called after the last entry. */
  end: () => string;
}

/** Each is [type, target]. They are known as rId1, rId2 and so on. */
export function relationsXml(relations: readonly (readonly [string, string])[]): string {
  const entries = relations.map(
    ([type, target], index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONS}/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${entries.join('')}</Relationships>`;
}

/** Numbers each distinct value in order of first use, as a workbook's shared tables do. */
export class Table {
  private readonly indexes = new Map<string, number>();

  constructor(...first: string[]) {
    first.forEach((value) => this.indexOf(value));
  }

  indexOf(value: string): number {
    let index = this.indexes.get(value);
    if (index === undefined) this.indexes.set(value, (index = this.indexes.size));
    return index;
  }

  values(): string[] {
    return [...this.indexes.keys()];
  }
}
