import { sql } from 'drizzle-orm';

import { isBuiltInUnit, type Unit, US_UNITS } from '@/domain/catalogue/units';

import type { Database } from '../db/store';
import { pricelists } from '../schema';

/** The units beyond the built-in ones that items and lines use. Those of the sample roof do not count. */
export async function knownUnits(db: Database): Promise<Unit[]> {
  const lists = await db
    .select({ units: pricelists.units, isSample: pricelists.isSample })
    .from(pricelists);
  const ofLists = lists.flatMap(({ units, isSample }) =>
    isSample ? units.filter((unit) => !US_UNITS.some((each) => each === unit)) : units,
  );
  // Hops through the index from one unit to the next, where DISTINCT would visit every line.
  const ofLines = await db.values<[Unit]>(sql`
    WITH RECURSIVE used(unit) AS (
      SELECT min(unit) FROM lines
      UNION ALL
      SELECT (SELECT min(unit) FROM lines WHERE unit > used.unit) FROM used WHERE unit IS NOT NULL
    )
    SELECT unit FROM used WHERE unit IS NOT NULL`);
  const units = new Set([...ofLists, ...ofLines.flat()]);
  return [...units].filter((unit) => unit !== '' && !isBuiltInUnit(unit)).sort();
}
