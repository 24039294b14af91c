import { lineFromItem } from '@/domain/documents/item-lines';
import { fieldsOf, type LineFields } from '@/domain/documents/line';
import type { KnownPrice } from '@/domain/known-prices/known-price';

import { isAmong, readRows } from '../db/bulk';
import type { Database } from '../db/store';
import { lineColumns } from '../documents/read';
import { costPickedLines, getCatalogue } from '../ordering/sources';
import { lines } from '../schema';

/** The whole line behind each price, by the price's id. An item's is the line that picking it gives. */
export async function getSourceLines(
  db: Database,
  prices: readonly KnownPrice[],
): Promise<Map<string, LineFields>> {
  const idsOf = (kind: KnownPrice['source']['kind']) =>
    prices.flatMap(({ id, source }) => (source.kind === kind ? id : []));
  const catalogue = await getCatalogue(db, idsOf('item'));
  const picked = [...catalogue.values()].map((item) => lineFromItem(item.id, item));
  const past = await readRows(
    db,
    db
      .select(lineColumns)
      .from(lines)
      .where(isAmong(lines.id, idsOf('line'))),
  );
  const all = [...(await costPickedLines(db, picked)).map(fieldsOf), ...past];
  return new Map(all.map((line) => [line.id, line]));
}
