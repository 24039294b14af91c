const POLYNOMIAL = 0xedb88320;

function shiftByte(start: number): number {
  let value = start;
  for (let bit = 0; bit < 8; bit++) value = (value >>> 1) ^ (value & 1 ? POLYNOMIAL : 0);
  return value;
}

/** What a byte adds to the checksum when it is the last of four, the third, the second, the first. */
const LAST = new Int32Array(256).map((_, byte) => shiftByte(byte));
const THIRD = LAST.map(shiftByte);
const SECOND = THIRD.map(shiftByte);
const FIRST = SECOND.map(shiftByte);

/**
 * The CRC-32 of a zip entry, continued from `previous`. One changed bit can alter a price and still
 * inflate. It takes four bytes a step, which on Hermes is twice as fast as the libraries' one.
 */
export function checksum(buffer: ArrayBuffer, length: number, previous: number): number {
  const words = new Int32Array(buffer, 0, length >> 2);
  // Hermes reaches a function's own variables sooner than the module's.
  const first = FIRST;
  const second = SECOND;
  const third = THIRD;
  const last = LAST;
  let crc = ~previous;
  for (let at = 0, end = words.length; at < end; at++) {
    crc ^= words[at]!;
    crc =
      first[crc & 255]! ^ second[(crc >> 8) & 255]! ^ third[(crc >> 16) & 255]! ^ last[crc >>> 24]!;
  }
  for (const byte of new Uint8Array(buffer, length & ~3, length & 3)) {
    crc = LAST[(crc ^ byte) & 255]! ^ (crc >>> 8);
  }
  return ~crc >>> 0;
}
