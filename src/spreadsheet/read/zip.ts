import { Refusal } from './refusal';
import { byteText } from './text';

export interface ZipEntry {
  /** As the archive spells it. */
  name: Uint8Array;
  data: Uint8Array;
  deflated: boolean;
  /** Unpacked, as the archive declares it. */
  size: number;
  checksum: number;
}

const END_RECORD = 0x06054b50;
const ZIP64_LOCATOR = 0x07064b50;
const DIRECTORY_ENTRY = 0x02014b50;
const SEE_ZIP64 = 0xffffffff;
const ENCRYPTED = 1;
const LONGEST_COMMENT = 0xffff;
const MOST_ENTRIES = 20_000;

export function isZip(start: Uint8Array): boolean {
  return byteText(start.subarray(0, 4)) === 'PK\x03\x04';
}

/** Part names ignore case, and some producers write them with backslashes. */
export function partName(path: string): string {
  return path.replace(/\\/g, '/').replace(/^\//, '').toLowerCase();
}

/** An archive's entries by part name, still packed, so that only those needed cost anything. */
export function listZip(bytes: Uint8Array): Map<string, ZipEntry> {
  try {
    return readDirectory(bytes);
  } catch (error) {
    // DataView reports an offset that points outside the file.
    throw error instanceof Refusal ? error : new Refusal('damaged');
  }
}

function readDirectory(bytes: Uint8Array): Map<string, ZipEntry> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const u16 = (at: number) => view.getUint16(at, true);
  const u32 = (at: number) => view.getUint32(at, true);
  const u64 = (at: number) => u32(at) + u32(at + 4) * 2 ** 32;

  let end = bytes.length - 22;
  while (u32(end) !== END_RECORD) {
    if (bytes.length - --end > LONGEST_COMMENT) throw new Refusal('damaged');
  }
  const isZip64 = end >= 20 && u32(end - 20) === ZIP64_LOCATOR;
  let at = isZip64 ? u64(u64(end - 12) + 48) : u32(end + 16);

  const entries = new Map<string, ZipEntry>();
  while (u32(at) === DIRECTORY_ENTRY) {
    if (u16(at + 8) & ENCRYPTED) throw new Refusal('passwordProtected');
    if (entries.size > MOST_ENTRIES) throw new Refusal('notASpreadsheet');
    const extras = at + 46 + u16(at + 28);
    const extrasEnd = extras + u16(at + 30);

    // Fields that overflow are continued, in this order, in the extra field numbered 1.
    let wide = extras;
    while (wide < extrasEnd && u16(wide) !== 1) wide += 4 + u16(wide + 2);
    wide -= 4;
    const field = (offset: number) =>
      u32(at + offset) === SEE_ZIP64 ? u64((wide += 8)) : u32(at + offset);
    const [size, packedSize, header] = [field(24), field(20), field(42)];

    const start = header + 30 + u16(header + 26) + u16(header + 28);
    const name = bytes.subarray(at + 46, extras);
    entries.set(partName(byteText(name)), {
      name,
      data: bytes.subarray(start, start + packedSize),
      deflated: u16(at + 10) !== 0,
      size,
      checksum: u32(at + 16),
    });
    at = extrasEnd + u16(at + 32);
  }
  return entries;
}
