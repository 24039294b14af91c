import { Zip, ZipDeflate } from 'fflate';

/** Work that stops now and then to say how far it has come, from 0 to 1. */
export type Steps<Result> = Generator<number, Result>;

const BYTES_IN_A_STEP = 131_072;

/** Packs the files in their order, as the part of the work that runs from `start` to its end. */
export function* zipFiles(files: Record<string, Uint8Array>, start: number): Steps<Uint8Array> {
  const total = sizeOf(Object.values(files));
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  let done = 0;
  for (const [path, bytes] of Object.entries(files)) {
    const entry = new ZipDeflate(path, { level: 1 });
    zip.add(entry);
    for (let at = 0; at < bytes.length; at += BYTES_IN_A_STEP) {
      const part = bytes.subarray(at, at + BYTES_IN_A_STEP);
      entry.push(part, at + part.length === bytes.length);
      done += part.length;
      yield start + ((1 - start) * done) / total;
    }
  }
  zip.end();
  return joined(chunks);
}

function joined(chunks: Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(sizeOf(chunks));
  let at = 0;
  for (const chunk of chunks) {
    whole.set(chunk, at);
    at += chunk.length;
  }
  return whole;
}

function sizeOf(parts: Uint8Array[]): number {
  return parts.reduce((sum, { length }) => sum + length, 0);
}
