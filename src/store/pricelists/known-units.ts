import { eq, sql } from 'drizzle-orm';

import { isBuiltInUnit, type Unit } from '@/domain/units';

import { pricelists } from '../schema';
import type { Database } from '../store';

/** The units beyond the built-in ones that the user's own items and lines use. Samples don't count. */
export async function knownUnits(db: Database): Promise<Unit[]> {
  const lists = await db
    .select({ units: pricelists.units })
    .from(pricelists)
    .where(eq(pricelists.isSample, false));
  // Hops through the index from one unit to the next, where DISTINCT would visit every line.
  const ofLines = await db.values<[Unit]>(sql`
    WITH RECURSIVE used(unit) AS (
      SELECT min(unit) FROM lines
      UNION ALL
      SELECT (SELECT min(unit) FROM lines WHERE unit > used.unit) FROM used WHERE unit IS NOT NULL
    )
    SELECT unit FROM used WHERE EXISTS (
      SELECT 1 FROM lines
      CROSS JOIN documents ON documents.id = lines.document_id
      CROSS JOIN projects ON projects.id = documents.project_id
      WHERE lines.unit = used.unit AND NOT projects.is_sample
    )`);
  const units = new Set([...lists.flatMap((list) => list.units), ...ofLines.flat()]);
  return [...units].filter((unit) => unit !== '' && !isBuiltInUnit(unit)).sort();
}
