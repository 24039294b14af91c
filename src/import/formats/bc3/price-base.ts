import { BLANK_ITEM, type ItemFields } from '@/domain/catalogue/pricelist';
import type { Breakdown, TradeEntry } from '@/domain/catalogue/trade-catalogue';
import { DECIMALS, HUNDRED_PERCENT, type Percent } from '@/domain/numbers/decimal';
import { type Fraction, fraction, roundTo } from '@/domain/numbers/fraction';
import { type Pace, stage } from '@/pacing/pace';
import { LIMITS } from '@/spreadsheet/read/refusal';

import {
  type Catalogue,
  CatalogueRefusal,
  type SourceFile,
  type Terms,
} from '../catalogue/catalogue';
import { KeyTable } from '../catalogue/key-table';
import { converted, isTooDear } from '../catalogue/prices';
import { detached } from '../catalogue/record-index';
import { type Cost, Costs } from './costs';
import { type Bc3File, type Concept, openBc3 } from './records';

/** The share of the work that is going through the file. The rest is walking its chapters. */
const SCANNING = 0.85;
const CONCEPTS_PER_STEP = 200;
const LONGEST_NAME = 200;

/** Where an item stands: the chapter directly above it, and the one at the top, as its group. */
interface Place {
  category: string;
  group: string;
}

/** A BC3 file as a price base: the concepts that stand directly in its chapters, each once. */
export async function openPriceBase(source: SourceFile, pace: Pace): Promise<Catalogue> {
  const file = await openBc3(source, stage(pace, 0, SCANNING));
  // A bill that has prices is as good a source of them as a price base.
  if (file.isMeasured && !file.isPriced) throw new CatalogueRefusal('isBill');
  const { title, codes, places, names } = await findItems(file, stage(pace, SCANNING, 1));
  const [, , , , labels = ''] = file.property;
  const { currency, indirectCosts } = file;
  const regions = labels
    .split('\\')
    .slice(1)
    .map((label) => label.trim());
  while (regions.at(-1) === '') regions.pop();

  return {
    format: 'BC3',
    kind: 'service',
    title,
    currency,
    regions: regions.length > 1 ? regions : [],
    indirectCosts,
    isUpdate: false,
    tables: { names: {}, shares: {} },
    groupName: (key) => names.get(key) ?? key,
    items(terms) {
      const costs = new Costs(file, terms.region);
      return {
        codes,
        async read(wanted, ownPace) {
          const entries: TradeEntry[] = [];
          for (const concept of await file.concepts(wanted, ownPace)) {
            const place = concept && places[codes.placeOf(concept.code) ?? -1];
            if (!place) {
              entries.push({ kind: 'absent' });
              continue;
            }
            const price = costs.statedPrice(concept);
            const needsParts = !terms.isBrief || price?.numerator === 0n;
            const cost = needsParts
              ? await costs.of(concept, ownPace)
              : { concept, price, parts: null };
            entries.push(entryOf(cost, place, indirectCosts, terms));
            if (needsParts) await ownPace();
          }
          return entries;
        },
      };
    },
  };
}

async function findItems(file: Bc3File, pace: Pace) {
  const codes = new KeyTable();
  const places: Place[] = [];
  const names = new Map<string, string>();
  const visited = new Set<string>();
  let title = '';

  function take(code: string, place: Place) {
    // Percentages, and families whose members are worked out by a program, have no price.
    if (!/%|\$$/.test(code)) places[codes.add(code)] ??= place;
  }

  async function walk(top: string) {
    const waiting: [code: string, above: Place | null][] = [[top, null]];
    for (let next = waiting.pop(); next; next = waiting.pop()) {
      const [code, above] = next;
      if (!file.chapters.has(code)) {
        take(code, above ?? { category: '', group: '' });
      } else if (!visited.has(code)) {
        visited.add(code);
        const [chapter] = await file.concepts([code], pace);
        const name = detached(chapter?.summary.slice(0, LONGEST_NAME) || code);
        const place = code === file.root ? null : { category: name, group: above?.group ?? code };
        if (!place) title = name;
        else if (!above) names.set(code, name);
        // Arquímedes parks the concepts that nothing uses in a chapter named @SinRef.
        const parts = code.startsWith('@') ? [] : (chapter?.parts ?? []);
        parts.reverse().forEach((part) => waiting.push([part.code, place]));
        await pace(visited.size / file.chapters.size);
      }
    }
  }

  if (file.root !== null) await walk(file.root);
  for (const chapter of file.chapters) await walk(chapter);
  if (codes.size === 0) {
    // Without chapters, the items are whatever is no part of something else.
    const all = Array.from({ length: file.codes.size }, (_, place) => file.codes.at(place)).filter(
      (code) => !file.chapters.has(code),
    );
    const used = new Set<string>();
    for (let at = 0; at < all.length; at += CONCEPTS_PER_STEP) {
      const concepts = await file.concepts(all.slice(at, at + CONCEPTS_PER_STEP), pace);
      concepts.forEach((concept) => concept?.parts.forEach(({ code }) => used.add(code)));
      await pace();
    }
    const nowhere = { category: '', group: '' };
    all.forEach((code) => used.has(code) || take(code, nowhere));
  }
  return { title, codes, places, names };
}

function entryOf(cost: Cost, place: Place, indirectCosts: Percent, terms: Terms): TradeEntry {
  const { concept, price, parts } = cost;
  const onTop =
    indirectCosts > 0 ? fraction(HUNDRED_PERCENT + indirectCosts, HUNDRED_PERCENT) : null;
  const item = itemOf(concept, price, onTop, terms);
  item.category = place.category;
  const { code, description } = item;
  const rejected = { kind: 'rejected', code, description } as const;
  if (description === '') return { ...rejected, reason: 'noDescription' };
  if (!price) return { ...rejected, reason: 'priceNotANumber' };
  if (price.numerator < 0n) return { ...rejected, reason: 'priceNegative' };
  if (isTooDear(item)) return { ...rejected, reason: 'priceTooLarge' };
  const breakdown = parts && !terms.isBrief ? breakdownOf(parts, terms) : undefined;
  return { kind: 'item', item, group: place.group, breakdown };
}

function itemOf(
  concept: Concept,
  price: Fraction | null,
  onTop: Fraction | null,
  terms: Terms,
): ItemFields {
  const { code, unit, summary, text } = concept;
  const figure = price && price.numerator > 0n ? figureOf(price) : null;
  const unitPrice = figure === null ? null : converted(figure, onTop, terms);
  const description = (summary || text.split('\n', 1)[0] || '').slice(0, LIMITS.cellCharacters);
  const isRichText = text.startsWith('{\\rtf');
  return {
    ...BLANK_ITEM,
    code,
    description,
    longText: text === description || isRichText ? '' : text.slice(0, LIMITS.cellCharacters),
    unit: terms.unitOf(unit || 'u'),
    unitPrice,
    listPrice:
      figure === null || converted(figure, null, { ...terms, rate: null }) === unitPrice
        ? null
        : figure,
  };
}

const figureOf = (price: Fraction) => Number(roundTo(price, DECIMALS.price));

/** None where a part is taken away or out of all bounds, since a recipe can say neither. */
function breakdownOf(parts: NonNullable<Cost['parts']>, terms: Terms): Breakdown | undefined {
  const used = [...parts.materials.values()].filter(({ quantity }) => quantity.numerator !== 0n);
  const amounts = [parts.others, ...used.flatMap(({ cost, quantity }) => [quantity, cost.price])];
  if (amounts.some((amount) => !amount || amount.numerator < 0n)) return undefined;
  const labourCost = converted(figureOf(parts.others), null, terms);
  const materials = used.map(({ cost, quantity }) => {
    const item = itemOf(cost.concept, cost.price, null, terms);
    item.description ||= item.code;
    return { item, quantity };
  });
  const all = [{ ...BLANK_ITEM, unitPrice: labourCost }, ...materials.map(({ item }) => item)];
  return all.some(isTooDear) ? undefined : { labourCost, materials };
}
