import { forEachInSteps, type Pace } from '@/pacing/pace';

import type { Line } from '../documents/line';
import { forEachText, type KnownPrice, textKey, wordingOf } from './known-price';
import { codeKey, SameWork } from './same-work';

/** The price of each unpriced position that is the very same work as a known one, by the line's id. */
export async function matchBill(lines: readonly Line[], known: readonly KnownPrice[], pace: Pace) {
  const same = new SameWork();
  await forEachInSteps(known, pace, (each) => same.add(each));
  const sharedCodes = await codesOfSeveralTexts(lines, pace);
  const matches = new Map<string, KnownPrice>();
  await forEachText(lines, pace, (line) => {
    if (line.kind !== 'work' || line.unitPrice !== null) return;
    const wording = wordingOf(line);
    const match = same.certain(
      sharedCodes.has(codeKey(wording)) ? { ...wording, code: '' } : wording,
    );
    if (match) matches.set(line.id, match);
  });
  return matches;
}

/** A code that the bill gives to different work is a clause of the specification, and names no item. */
async function codesOfSeveralTexts(lines: readonly Line[], pace: Pace): Promise<Set<string>> {
  const texts = new Map<string, string>();
  const shared = new Set<string>();
  await forEachText(lines, pace, (line) => {
    if (line.kind !== 'work' || !line.code) return;
    const wording = wordingOf(line);
    const [code, text] = [codeKey(wording), textKey(wording)];
    if ((texts.get(code) ?? text) !== text) shared.add(code);
    texts.set(code, text);
  });
  return shared;
}
