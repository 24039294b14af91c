import { eq, notExists } from 'drizzle-orm';

import type { Logo } from '@/domain/directory/logo';

import type { Database, Transaction } from '../db/store';
import { logos, sentCopies } from '../schema';

const { format, width, height, base64 } = logos;
export const logoColumns = { format, width, height, base64 };
export const isCurrentLogo = eq(logos.isCurrent, true);

export async function getLogo(db: Database): Promise<Logo | null> {
  return (await db.select(logoColumns).from(logos).where(isCurrentLogo).get()) ?? null;
}

export async function setLogo({ db, newId }: Transaction, logo: Logo | null) {
  const copiesWithIt = db
    .select({ id: sentCopies.id })
    .from(sentCopies)
    .where(eq(sentCopies.logoId, logos.id));
  await db.delete(logos).where(notExists(copiesWithIt));
  await db.update(logos).set({ isCurrent: false }).where(isCurrentLogo);
  if (logo) await db.insert(logos).values({ ...logo, id: newId(), isCurrent: true });
}
