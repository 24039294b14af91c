import { sql } from 'drizzle-orm';

import { isBuiltInUnit, type Unit } from '@/domain/catalogue/units';

import type { Database } from '../db/store';
import { pricelists } from '../schema';

/** The units beyond the built-in ones that items and lines use. The samples use none. */
export async function knownUnits(db: Database): Promise<Unit[]> {
  const lists = await db.select({ units: pricelists.units }).from(pricelists);
  // Hops through the index from one unit to the next, where DISTINCT would visit every line.
  const ofLines = await db.values<[Unit]>(sql`
    WITH RECURSIVE used(unit) AS (
      SELECT min(unit) FROM lines
      UNION ALL
      SELECT (SELECT min(unit) FROM lines WHERE unit > used.unit) FROM used WHERE unit IS NOT NULL
    )
    SELECT unit FROM used WHERE unit IS NOT NULL`);
  const units = new Set([...lists.flatMap((list) => list.units), ...ofLines.flat()]);
  return [...units].filter((unit) => unit !== '' && !isBuiltInUnit(unit)).sort();
}
