import { CATALOGUE_LIMITS, CatalogueRefusal } from './catalogue';
import { KeyTable, withRoom } from './key-table';
import type { TextBlocks } from './text-blocks';

const MOST_RUNS = 8 * CATALOGUE_LIMITS.items;
/** No article needs this much, and one key must not be able to pull in a whole file. */
const MOST_CHARACTERS_OF_A_KEY = 2_000_000;

/** A run is four numbers: its block, its start, its end, and the key's run before it. */
const [BLOCK, START, END, PREVIOUS, RUN_SIZE] = [0, 1, 2, 3, 4];
/** No run starts at 0, so a new array says that there are none. */
const NONE = 0;

/**
 * Where in the files the records of each key are. An article's records may lie anywhere, in any
 * file, and noting their places takes a small part of the memory that keeping them would.
 */
export class RecordIndex {
  readonly keys = new KeyTable();
  /** By the key's place. */
  private lastRuns = new Int32Array(256);
  private runs = new Int32Array(1_024);
  private used = RUN_SIZE;
  private lastKey: string | null = null;

  constructor(private readonly blocks: TextBlocks) {}

  /** Notes a record. One that directly follows another of its key joins that one's run. */
  add(key: string, block: number, start: number, end: number): void {
    const last = this.used - RUN_SIZE;
    const { runs } = this;
    if (key === this.lastKey && runs[last + END] === start && runs[last + BLOCK] === block) {
      runs[last + END] = end;
      return;
    }
    if (this.used > MOST_RUNS * RUN_SIZE) throw new CatalogueRefusal('tooManyItems');
    const place = this.keys.add(key);
    this.lastRuns = withRoom(this.lastRuns, place + 1);
    this.runs = withRoom(runs, this.used + RUN_SIZE);
    const run = this.used;
    this.runs[run + BLOCK] = block;
    this.runs[run + START] = start;
    this.runs[run + END] = end;
    this.runs[run + PREVIOUS] = this.lastRuns[place] ?? NONE;
    this.lastRuns[place] = run;
    this.used += RUN_SIZE;
    this.lastKey = key;
  }

  /** For each key its records as one text, in the files' order. It is empty for an unknown key. */
  async read(keys: readonly string[], pace: () => Promise<void> | void): Promise<string[]> {
    const { runs, blocks } = this;
    const texts: string[] = [];
    for (let at = 0; at < keys.length; at++) {
      let text = '';
      let run = this.lastRuns[this.keys.placeOf(keys[at]!) ?? -1] ?? NONE;
      for (; run !== NONE; run = runs[run + PREVIOUS]!) {
        let block = blocks.atHand(runs[run + BLOCK]!);
        if (block === undefined) {
          block = await blocks.load(runs[run + BLOCK]!);
          await pace();
        }
        text = block.slice(runs[run + START], runs[run + END]) + text;
        if (text.length > MOST_CHARACTERS_OF_A_KEY) throw new CatalogueRefusal('damaged');
      }
      texts.push(text);
    }
    return texts;
  }
}

/** In a browser, a slice of a text keeps the whole text in memory. This copy does not. */
export function detached(slice: string): string {
  return ` ${slice}`.slice(1);
}
