const POLYNOMIAL = 0xedb88320;

function shiftByte(start: number): number {
  let value = start;
  for (let bit = 0; bit < 8; bit++) value = (value >>> 1) ^ (value & 1 ? POLYNOMIAL : 0);
  return value;
}

/** Lookup tables for a single byte, and for the low and the high half of a four-byte word. */
function makeTables() {
  const last = new Int32Array(256).map((_, byte) => shiftByte(byte));
  const third = last.map(shiftByte);
  const second = third.map(shiftByte);
  return { last, low: pairs(second.map(shiftByte), second), high: pairs(third, last) };
}

function pairs(earlier: Int32Array, later: Int32Array): Int32Array {
  const table = new Int32Array(2 ** 16);
  for (let at = 0; at < 2 ** 16; at++) table[at] = earlier[at & 255]! ^ later[at >> 8]!;
  return table;
}

let tables: ReturnType<typeof makeTables> | undefined;

/**
 * The CRC-32 of a zip entry, continued from `previous`. One changed bit can alter a price and still
 * inflate. Libraries look up every byte, and on Hermes two lookups for four bytes are far quicker.
 */
export function checksum(buffer: ArrayBuffer, length: number, previous: number): number {
  const { low, high, last } = (tables ??= makeTables());
  const words = new Int32Array(buffer, 0, length >> 2);
  let crc = ~previous;
  for (let at = 0, end = words.length; at < end; at++) {
    crc ^= words[at]!;
    crc = low[crc & 0xffff]! ^ high[crc >>> 16]!;
  }
  for (const byte of new Uint8Array(buffer, length & ~3, length & 3)) {
    crc = last[(crc ^ byte) & 255]! ^ (crc >>> 8);
  }
  return ~crc >>> 0;
}
