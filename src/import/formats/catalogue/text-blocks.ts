import type { Pace } from '@/pacing/pace';
import { MEGABYTE } from '@/spreadsheet/read/refusal';
import { createDecoder, type Decoder, detectEncoding } from '@/spreadsheet/read/text';

import { CatalogueRefusal, type SourceFile } from './catalogue';

const BLOCK_BYTES = 16_384;
const READ_AHEAD = { bytes: MEGABYTE / 2, streams: 3 };
const LONGEST_RECORD = MEGABYTE;
/** Enough for the price file of the largest catalogue, whose order need not be the articles'. */
const CHARACTERS_AT_HAND = 8 * MEGABYTE;
const BEYOND_ASCII = /[^\0-\x7f]/;
/** Writers ignore the encoding that their format prescribes, but choose among these. */
const ENCODINGS = ['utf-8', 'cp850', 'windows-1252'];
const END_OF_FILE = /[\0\x1a]/g;

/** How a format's files are cut into records. */
export interface TextLayout {
  /** The byte that stands between records, and whether it begins the next or ends the last. */
  boundary: { byte: number; begins: boolean };
  /** For a format in which that byte may also stand inside a record. */
  isBoundary?(bytes: Uint8Array, at: number): boolean;
}

interface Block {
  file: SourceFile;
  start: number;
  end: number;
  decoder: Decoder;
}

/** Text files as numbered blocks of whole records, each of which can be read again by itself. */
export class TextBlocks {
  private readonly blocks: Block[] = [];
  private readonly loaded = new Map<number, string>();
  private loadedCharacters = 0;

  /** Goes through a file once. */
  async scan(
    source: SourceFile,
    layout: TextLayout,
    pace: Pace,
    visit: (text: string, block: number, isLast: boolean) => void,
  ): Promise<void> {
    const file = readingAhead(source);
    let decoder = await createDecoder('utf-8');
    let isKnown = false;
    for (let start = 0; start < file.size;) {
      const bytes = await wholeRecords(file, start, layout);
      let text = decode(decoder, bytes);
      // Plain ASCII reads the same in all of them, so only a block with more can tell which it is.
      if (!isKnown && BEYOND_ASCII.test(text)) {
        const encoding = await detectEncoding(bytes, ENCODINGS, pace);
        if (!encoding) throw new CatalogueRefusal('damaged');
        [decoder, isKnown] = [await createDecoder(encoding), true];
        text = decode(decoder, bytes);
      }
      const end = start + bytes.length;
      visit(text, this.blocks.push({ file, start, end, decoder }) - 1, end >= file.size);
      start = end;
      await pace(start / file.size);
    }
  }

  atHand(block: number): string | undefined {
    return this.loaded.get(block);
  }

  async load(block: number): Promise<string> {
    const { file, start, end, decoder } = this.blocks[block] as Block;
    const bytes = await file.readPart(start, end);
    if (bytes.length < end - start) throw new CatalogueRefusal('damaged');
    const text = decode(decoder, bytes);
    while (this.loadedCharacters > CHARACTERS_AT_HAND) {
      const [oldest, old] = this.loaded.entries().next().value as [number, string];
      this.loaded.delete(oldest);
      this.loadedCharacters -= old.length;
    }
    if (!this.loaded.has(block)) this.loadedCharacters += text.length;
    this.loaded.set(block, text);
    return text;
  }
}

/**
 * Each read of a picked file is a trip to another process, so one that goes on from an earlier read
 * fetches more than it needs. Articles and their texts may be two such streams in one file.
 */
function readingAhead(file: SourceFile): SourceFile {
  let windows: { start: number; bytes: Uint8Array }[] = [];
  return {
    ...file,
    async readPart(start, end) {
      const near = windows.find((it) => it.start <= start && start <= it.start + it.bytes.length);
      let window = near;
      if (!window || end > window.start + window.bytes.length) {
        const ahead = near ? Math.min(2 * near.bytes.length, READ_AHEAD.bytes) : 0;
        const bytes = await file.readPart(start, Math.min(Math.max(end, start + ahead), file.size));
        window = { start, bytes };
        windows = [window, ...windows.filter((it) => it !== near)].slice(0, READ_AHEAD.streams);
      }
      return window.bytes.subarray(start - window.start, end - window.start);
    },
  };
}

async function wholeRecords(file: SourceFile, start: number, layout: TextLayout) {
  const { byte, begins } = layout.boundary;
  for (let size = BLOCK_BYTES; size <= LONGEST_RECORD; size *= 4) {
    const end = Math.min(start + size, file.size);
    const bytes = await file.readPart(start, end);
    if (bytes.length < end - start) break;
    if (end === file.size) return bytes;
    let last = bytes.lastIndexOf(byte);
    while (last > 0 && layout.isBoundary?.(bytes, last) === false)
      last = bytes.lastIndexOf(byte, last - 1);
    const length = last + (begins ? 0 : 1);
    if (length > 0) return bytes.subarray(0, length);
  }
  throw new CatalogueRefusal('damaged');
}

function decode(decoder: Decoder, bytes: Uint8Array): string {
  const text = decoder.write(bytes) + (decoder.end() ?? '');
  return text.includes('\0') || text.includes('\x1a') ? text.replace(END_OF_FILE, '') : text;
}
