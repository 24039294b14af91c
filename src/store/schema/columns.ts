import { customType, integer, text } from 'drizzle-orm/sqlite-core';

import type { Cents } from '@/domain/numbers/decimal';

export const id = () => text().primaryKey();

/** Text that the user may leave empty. It is never null, so there is one way to be blank. */
export const optionalText = () => text().notNull().default('');

export const flag = () => integer({ mode: 'boolean' }).notNull().default(false);

export const timestamps = () => ({
  createdAt: integer().notNull(),
  updatedAt: integer().notNull(),
});

/** Stored as text, because drivers read integers through floats and an amount can pass 2^53. */
export const cents = customType<{ data: Cents; driverData: string }>({
  dataType: () => 'text',
  toDriver: String,
  fromDriver: BigInt,
});
