import type { Codes } from '@/domain/catalogue/trade-catalogue';

import { CATALOGUE_LIMITS, CatalogueRefusal } from './catalogue';

/** Price files and texts may name more articles than a catalogue holds. */
const MOST_KEYS = 2 * CATALOGUE_LIMITS.items;
/** DATANORM allows 15 characters and BC3 20. */
const LONGEST_KEY = 100;
const BUCKETS = 2 ** 18;
const FNV_PRIME = 0x01000193;

/**
 * Numbers keys in the order in which they are first met. A Map of 250,000 strings takes five times
 * the memory, and on Hermes it holds up the screen each time that it grows.
 */
export class KeyTable implements Codes {
  size = 0;
  /** The place of each bucket's latest key, and of each key's predecessor there, plus one. */
  private readonly latest = new Int32Array(BUCKETS);
  private earlier = new Int32Array(256);
  /** Where each key starts in `characters`, which is also where the one before it ends. */
  private starts = new Int32Array(256);
  private characters = new Uint16Array(1_024);

  placeOf(key: string): number | undefined {
    return this.find(key, bucketOf(key));
  }

  /** Gives the key's place, new or not. */
  add(key: string): number {
    const bucket = bucketOf(key);
    const known = this.find(key, bucket);
    if (known !== undefined) return known;
    if (this.size === MOST_KEYS) throw new CatalogueRefusal('tooManyItems');
    if (key.length > LONGEST_KEY) throw new CatalogueRefusal('damaged');

    const place = this.size++;
    const start = this.starts[place]!;
    this.earlier = withRoom(this.earlier, place + 1);
    this.starts = withRoom(this.starts, place + 2);
    const characters = (this.characters = withRoom(this.characters, start + key.length));
    for (let at = 0; at < key.length; at++) characters[start + at] = key.charCodeAt(at);
    this.starts[place + 1] = start + key.length;
    this.earlier[place] = this.latest[bucket]!;
    this.latest[bucket] = place + 1;
    return place;
  }

  at(place: number): string {
    const own = this.characters.subarray(this.starts[place], this.starts[place + 1]);
    return Reflect.apply(String.fromCharCode, null, own) as string;
  }

  private find(key: string, bucket: number): number | undefined {
    const { starts, characters, earlier } = this;
    for (let place = this.latest[bucket]! - 1; place >= 0; place = earlier[place]! - 1) {
      const start = starts[place]!;
      if (starts[place + 1]! - start !== key.length) continue;
      let at = key.length - 1;
      while (at >= 0 && characters[start + at] === key.charCodeAt(at)) at--;
      if (at < 0) return place;
    }
    return undefined;
  }
}

function bucketOf(key: string): number {
  let hash = 0;
  for (let at = 0; at < key.length; at++) hash = Math.imul(hash ^ key.charCodeAt(at), FNV_PRIME);
  return (hash ^ (hash >>> 16)) & (BUCKETS - 1);
}

/** The array itself while it is long enough, and then a copy of twice the length. */
export function withRoom<Numbers extends Int32Array | Uint16Array>(
  array: Numbers,
  length: number,
): Numbers {
  if (length <= array.length) return array;
  const longer = new (array.constructor as new (length: number) => Numbers)(array.length * 2);
  longer.set(array);
  return longer;
}
