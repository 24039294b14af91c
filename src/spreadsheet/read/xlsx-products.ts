import type { Pace } from '@/pacing/pace';

import type { Product } from './cells';
import { columnIndex } from './column-letters';
import { unpackText } from './unpack';
import type { ZipEntry } from './zip';

/** A formula that multiplies two cells of its own row, perhaps inside a ROUND or an IF. */
const PRODUCT =
  /c r="([A-Z]{1,2})(\d+)"[^<>]*><(?:\w+:)?f[^<>]*>[^<]{0,80}?\b([A-Z]{1,2})\2\)? ?\* ?\(?\$?([A-Z]{1,2})\2\b/g;
const ENOUGH = 50;

/** The products in a sheet's first formulas, the most frequent first. */
export async function readProducts(entry: ZipEntry | undefined, pace: Pace): Promise<Product[]> {
  const counts = new Map<string, number>();
  let found = 0;
  const consumer = {
    done: false,
    write(xml: string) {
      for (const [, result, , first, second] of xml.matchAll(PRODUCT)) {
        const key = `${result} ${first} ${second}`;
        counts.set(key, (counts.get(key) ?? 0) + 1);
        consumer.done = ++found >= ENOUGH;
      }
    },
  };
  if (entry) await unpackText(entry, consumer, pace);
  return [...counts]
    .sort(([, one], [, other]) => other - one)
    .map(([key]) => {
      const [result = 0, ...factors] = key.split(' ').map(columnIndex);
      return { result, factors };
    });
}
