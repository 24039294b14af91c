// Where each version keeps what. Fields count from 0, which is the record's letter.

export const ARTICLE_FIELDS = {
  4: {
    texts: [4, 5],
    kind: 6,
    basis: 7,
    unit: 8,
    price: 9,
    discountGroup: 10,
    group: 11,
    textKey: 12,
  },
  5: {
    texts: [3, 4],
    kind: 6,
    basis: 7,
    unit: 5,
    price: 8,
    discountGroup: 9,
    group: 10,
    textKey: 23,
  },
} as const;
export type Version = keyof typeof ARTICLE_FIELDS;

/** Version 4 has these in a B record, and version 5 at the end of the A record. */
export const DETAIL_FIELDS = {
  4: { makerCode: 4, barcode: 9, pack: 13 },
  5: { makerCode: 16, barcode: 18, pack: 20 },
} as const;

/** In version 4's B record: the weight of copper that is charged at the day's price. */
export const COPPER_WEIGHT = 8;

/** The UN/ECE codes of version 5, and spellings that mean something else outside Germany. */
const UNITS = new Map(
  Object.entries({
    ...{
      PCE: 'Stk',
      C62: 'Stk',
      H87: 'Stk',
      ST: 'Stk',
      STCK: 'Stk',
      '': 'Stk',
      PR: 'Paar',
      SET: 'Satz',
    },
    ...{ M: 'm', MTR: 'm', MTK: 'm²', MTQ: 'm³', CMT: 'cm', MMT: 'mm', KTM: 'km', KMT: 'km' },
    ...{ KGM: 'kg', GRM: 'g', TNE: 't', LTR: 'l', MLT: 'Milliliter', ML: 'Milliliter', HUR: 'h' },
    ...{ BG: 'Beutel', CT: 'Karton', PA: 'Paket', RO: 'Rolle', DZN: 'Dutzend' },
  }),
);

export function unitSpelling(field: string): string {
  return UNITS.get(field.toUpperCase()) ?? field;
}

export function fieldsOf(line: string): string[] {
  const fields = line.trim().split(';');
  const isPadded = line.includes(' ;') || line.includes('; ');
  return isPadded ? fields.map((field) => field.trim()) : fields;
}

/** How many units a price is for: a power of ten in version 4, the number itself in 5. */
export function basisOf(field: string, version: Version): number | null {
  const number = /^\d{0,6}$/.test(field) ? Number(field) : NaN;
  if (version === 5) return Number.isNaN(number) ? null : number || 1;
  if (number <= 3) return 10 ** number;
  return [10, 100, 1000].includes(number) ? number : null;
}

/** One price in a P record. `conditions` are pairs of a discount's type and its value. */
export interface PriceEntry {
  code: string;
  kind: string;
  cents: string;
  conditions: string[];
  /** Version 5 only. */
  basis?: string;
  discountGroup?: string;
}

const ENTRY_FIELDS = 9;

/** Version 4 has "P;A;" and up to three entries. Version 5 has one, straight after the letter. */
export function priceEntries(fields: string[]): PriceEntry[] {
  if (fields[1] !== 'A') {
    const [, code = '', kind = '', basis, cents = '', discountGroup] = fields;
    return code
      ? [{ code, kind, basis, cents, discountGroup, conditions: fields.slice(6, 12) }]
      : [];
  }
  const entries: PriceEntry[] = [];
  for (let at = 2; at + 2 < fields.length; at += ENTRY_FIELDS) {
    const conditions = fields.slice(at + 3, at + ENTRY_FIELDS);
    const code = fields[at];
    if (code) entries.push({ code, kind: fields[at + 1]!, cents: fields[at + 2]!, conditions });
  }
  return entries;
}

/** Whether a file's last line, which has no line end, stops short of what its kind must have. */
export function isCut(line: string, version: Version): boolean {
  const fields = fieldsOf(line);
  const isClosed = fields.at(-1) === '';
  switch (fields[0]) {
    case 'A':
      return fields[1] !== 'L' && fields.length <= ARTICLE_FIELDS[version].discountGroup + 1;
    case 'P':
      if (fields[1] !== 'A') return !isClosed || fields.length < 7;
      return (
        !isClosed || fields.length < 2 + ENTRY_FIELDS || (fields.length - 2) % ENTRY_FIELDS > 1
      );
    case 'R':
      return fields.length < (fields[1] === '' ? 6 : 5);
    default:
      return !isClosed && ['T', 'D', 'Z'].includes(fields[0] ?? '');
  }
}
