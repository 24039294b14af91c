import type { Bill } from '@/domain/bills/bill';
import { BILL_LIMITS, BillRefusal } from '@/domain/bills/refusal';
import type { Bc3Form } from '@/domain/bills/trade-form';
import { type Pace, stage } from '@/pacing/pace';

import { currencyOf, oneLine } from '../bill-entries';
import type { SourceFile } from '../catalogue/catalogue';
import { ChapterWalk, type Measured, type Measurement } from './chapter-walk';
import { type Bc3File, codeOf, openBc3 } from './records';

/** The share of the work that is going through the file. The rest is walking its chapters. */
const SCANNING = 0.3;
/** Forty for each position of the largest bill, which leaves room for its resources. */
const MOST_RECORDS = 40 * BILL_LIMITS.positions;
const CHAPTERS_PER_STEP = 25;
/** What the header may say that a file holds: a budget, or a valuation of one. */
const BILL_TYPES = ['2', '3'];

/** A BC3 file as a bill: what stands in its chapters, as often as it stands there. */
export async function readBc3Bill(source: SourceFile, pace: Pace): Promise<Bill> {
  const records: Bc3Form['records'] = [];
  const measured: Measured = new Map();
  const file = await openBc3(source, stage(pace, 0, SCANNING), (kind, code, record) => {
    if (records.length >= MOST_RECORDS) throw new BillRefusal('tooManyPositions');
    if (kind !== 'M' && kind !== 'N') return void records.push({ kind, code, chapter: '' });
    const [, codes = '', , total = '', lines = ''] = record.split('|');
    const [child = '', chapter = ''] = codes.split('\\').map(codeOf).filter(Boolean).reverse();
    records.push({ kind, code: child, chapter });
    const inChapter = measured.get(chapter) ?? new Map<string, Measurement[]>();
    const list = inChapter.get(child) ?? [];
    measured.set(chapter, inChapter.set(child, list));
    // N adds lines to the measurement before it.
    if (kind === 'N' && list.length > 0) list[list.length - 1]!.lines.push(lines);
    else if (list.length < BILL_LIMITS.positions) list.push({ total, lines: [lines] });
  });

  const walk = new ChapterWalk(file, measured, stage(pace, SCANNING, 1));
  const tops = await topsOf(file, pace);
  const [root] = file.root === null ? [] : await file.concepts([file.root], pace);
  const statedNet = root ? walk.statedTotal(root) : null;
  // A price base has chapters too, but neither quantities nor a total.
  const saysBill = BILL_TYPES.includes(file.property[7]?.trim() ?? '');
  function refuseCatalogue() {
    const isBill = saysBill || file.isMeasured || walk.hasQuantities || statedNet !== null;
    if (!isBill && file.isPriced) throw new BillRefusal('isCatalogue', 'BC3');
  }
  // Also after a refusal, since a price base that passes a bill's limits still belongs elsewhere.
  await walk.addChapters(tops).catch((error: unknown) => {
    if (error instanceof BillRefusal) refuseCatalogue();
    throw error;
  });
  refuseCatalogue();

  return {
    format: 'bc3',
    title: oneLine(root?.summary ?? ''),
    client: '',
    currency: currencyOf(file.currency ?? ''),
    statedNet,
    entries: walk.entries.list,
    form: { format: 'bc3', tops, chapters: walk.chapters, codes: walk.codes, records },
  };
}

/** The root, or without one the chapters that stand in no other. */
async function topsOf(file: Bc3File, pace: Pace): Promise<string[]> {
  if (file.root !== null) return [file.root];
  const chapters = [...file.chapters];
  const tops = new Set(chapters);
  for (let at = 0; at < chapters.length; at += CHAPTERS_PER_STEP) {
    const concepts = await file.concepts(chapters.slice(at, at + CHAPTERS_PER_STEP), pace);
    concepts.forEach((chapter) => chapter?.parts.forEach(({ code }) => tops.delete(code)));
    await pace();
  }
  return [...tops];
}
