import { BLANK_ITEM, type ItemFields, type PricelistKind } from '../catalogue/pricelist';
import type { RowLabels } from '../measuring/room';
import { DECIMALS, parseDecimal } from '../numbers/decimal';
import { SAMPLE_CATALOGUE, US_ROOFING } from './catalogue';

type KeysOf<Union> = Union extends unknown ? keyof Union : never;
type ValuesOf<Union> = Union extends unknown ? Union[keyof Union] : never;
type List = ValuesOf<typeof SAMPLE_CATALOGUE>;

export type SampleCategory = KeysOf<List>;
export type SampleItemName = KeysOf<ValuesOf<List>>;

/** The samples' words in one language. */
export interface SampleTexts {
  lists: Record<PricelistKind, string>;
  suppliers: Partial<Record<PricelistKind, string>>;
  categories: Record<SampleCategory, string>;
  items: Record<SampleItemName, string>;
  job: { client: string; project: string; address: string; room: string; number: string };
  templates: Record<'bathroom' | 'painting' | 'roof', string>;
  rows: RowLabels;
}

interface Entry {
  unit: string;
  price?: string;
  cost?: string;
  pack?: string;
}

/** The items of one sample list, coded by category and place: S302 is the third one's second. */
export function sampleItems(kind: PricelistKind, texts: SampleTexts, isUS: boolean) {
  const categories: Record<string, Record<string, Entry>> = {
    ...SAMPLE_CATALOGUE[kind],
    ...(isUS && kind === 'service' && { roofing: US_ROOFING }),
  };
  return Object.entries(categories).flatMap(([category, entries], chapter) =>
    Object.entries(entries).map(([key, { unit, price, cost, pack }], place) => {
      const name = key as SampleItemName;
      const fields: ItemFields = {
        ...BLANK_ITEM,
        code: `${kind.charAt(0).toUpperCase()}${(chapter + 1) * 100 + place + 1}`,
        description: texts.items[name],
        category: texts.categories[category as SampleCategory],
        unit,
        unitPrice: scaled(price, DECIMALS.price),
        cost: scaled(cost, DECIMALS.price),
        packSize: scaled(pack, DECIMALS.quantity),
      };
      return { name, fields };
    }),
  );
}

function scaled(text: string | undefined, decimals: number): number | null {
  return text === undefined ? null : Number(parseDecimal(text, decimals));
}
