import { Deflate } from 'pako';

import { checksum } from '../read/checksum';
import type { ZipEntry } from '../read/zip';

/** The lightest packing already leaves a sixth of a sheet. */
const LIGHTEST = 1;
const SIGNATURE = { entry: 0x04034b50, directoryEntry: 0x02014b50, end: 0x06054b50 };
const VERSION = 20;
const UTF8_NAMES = 0x800;
const [STORED, DEFLATED] = [0, 8];
/** The earliest that a zip file can name, so that the same sheet always gives the same bytes. */
const FIRST_OF_JANUARY_1980 = 0x21;

/** Numbers as a zip file stores them, lowest byte first. */
const u16 = (value: number) => [value & 255, (value >>> 8) & 255];
const u32 = (value: number) => [...u16(value), ...u16(value >>> 16)];

/** A zip file, written one entry after another and each in as many pieces as suits. */
export class Archive {
  private readonly encoder = new TextEncoder();
  private readonly chunks: Uint8Array[] = [];
  private readonly directory: number[][] = [];
  private length = 0;

  open(filename: string, level = LIGHTEST) {
    const deflate = new Deflate({ raw: true, level });
    let [crc, size] = [0, 0];
    return {
      write: (content: string | Uint8Array) => {
        const bytes =
          typeof content === 'string' ? this.encoder.encode(content) : new Uint8Array(content);
        crc = checksum(bytes.buffer, bytes.length, crc);
        size += bytes.length;
        deflate.push(bytes, false);
      },
      close: () => {
        deflate.push(new Uint8Array(), true);
        const name = this.encoder.encode(filename);
        this.copy({ name, data: deflate.result, deflated: true, checksum: crc, size });
      },
    };
  }

  add(filename: string, content: string | Uint8Array, level?: number): void {
    const entry = this.open(filename, level);
    entry.write(content);
    entry.close();
  }

  finish(): Uint8Array {
    const directory = this.directory.flat();
    const count = u16(this.directory.length);
    const place = [...u32(directory.length), ...u32(this.length)];
    this.append(directory.concat(u32(SIGNATURE.end), u32(0), count, count, place, u16(0)));

    const bytes = new Uint8Array(this.length);
    let at = 0;
    for (const chunk of this.chunks) {
      bytes.set(chunk, at);
      at += chunk.length;
    }
    return bytes;
  }

  /** Adds an entry that is already packed. */
  copy({ name: spelling, data: packed, deflated, checksum: crc, size }: ZipEntry): void {
    const name = Array.from(spelling);
    // An entry is described twice in the same words: before its data, and in the directory.
    const description = [
      ...[VERSION, UTF8_NAMES, deflated ? DEFLATED : STORED, 0, FIRST_OF_JANUARY_1980].flatMap(u16),
      ...[crc, packed.length, size].flatMap(u32),
      ...[name.length, 0].flatMap(u16),
    ];
    const noCommentOrAttributes = new Array<number>(10).fill(0);
    this.directory.push(
      u32(SIGNATURE.directoryEntry).concat(
        u16(VERSION),
        description,
        noCommentOrAttributes,
        u32(this.length),
        name,
      ),
    );
    this.append(u32(SIGNATURE.entry).concat(description, name));
    this.append(packed);
  }

  private append(bytes: number[] | Uint8Array): void {
    this.chunks.push(Array.isArray(bytes) ? Uint8Array.from(bytes) : bytes);
    this.length += bytes.length;
  }
}
