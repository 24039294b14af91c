import { strToU8, Zip, type ZipInputFile } from 'fflate';
import { Deflate } from 'pako';

import { checksum } from '../read/checksum';

const DEFLATED = 8;
/** The lightest packing already leaves a sixth of a sheet. */
const LIGHTEST = 1;

/** A zip file, written one entry after another and each in as many pieces as suits. */
export class Archive {
  private readonly chunks: Uint8Array[] = [];
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.chunks.push(chunk);
  });

  /** On Hermes pako packs in two thirds of fflate's time, so fflate only frames what it makes. */
  open(filename: string, level = LIGHTEST) {
    const entry: ZipInputFile = { filename, size: 0, crc: 0, compression: DEFLATED };
    const deflate = new Deflate({ raw: true, level });
    this.zip.add(entry);
    return {
      write(content: string | Uint8Array) {
        const bytes = typeof content === 'string' ? strToU8(content) : new Uint8Array(content);
        entry.crc = checksum(bytes.buffer, bytes.length, entry.crc);
        entry.size += bytes.length;
        deflate.push(bytes, false);
      },
      close() {
        deflate.push(new Uint8Array(), true);
        entry.ondata?.(null, deflate.result, true);
      },
    };
  }

  add(filename: string, content: string | Uint8Array, level?: number): void {
    const entry = this.open(filename, level);
    entry.write(content);
    entry.close();
  }

  finish(): Uint8Array {
    this.zip.end();
    const bytes = new Uint8Array(this.chunks.reduce((size, chunk) => size + chunk.length, 0));
    let at = 0;
    for (const chunk of this.chunks) {
      bytes.set(chunk, at);
      at += chunk.length;
    }
    return bytes;
  }
}
