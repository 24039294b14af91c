import type { BillPosition } from '@/domain/bills/bill';

const CODE = /^(?=.*\d)\S{3,24}$/;
/** Where one column serves as both, only such a number can be a catalogue's: E02AM010, but not 4.2.1. */
const CATALOGUE_NUMBER = /[A-Za-z].*[A-Za-z].*\d|\d.*[A-Za-z]{2}|^[A-Za-z]?\d{5,}$/;
const LAST_DIGITS = /\d+(?=\D*$)/;
const PAIRS_TRIED = 40;
const USUAL_STEPS = [1, 10];

/**
 * Keeps a code only where it can be a catalogue's, since a position with a known code is priced at
 * once. `inNumbers` says that the column of numbers is headed as one of codes.
 */
export function settleCodes(positions: BillPosition[], inNumbers: boolean): void {
  const textOf = new Map<string, string | null>();
  for (const position of positions) {
    if (inNumbers && CATALOGUE_NUMBER.test(position.number)) position.code = position.number;
    const { code, description } = position;
    if (code === '') continue;
    // A clause of the specification stands beside many different texts.
    const isOwn = textOf.has(code) ? textOf.get(code) === description : CODE.test(code);
    textOf.set(code, isOwn ? description : null);
  }
  const isCounting = counts([...textOf.keys()].slice(0, PAIRS_TRIED));
  for (const position of positions) {
    if (isCounting || textOf.get(position.code) === null) position.code = '';
  }
}

function counts(codes: string[]): boolean {
  const stem = (code: string) => code.replace(LAST_DIGITS, '');
  const last = (code: string) => Number(LAST_DIGITS.exec(code)?.[0]);
  const inStep = codes.filter((code, at) => {
    const before = codes[at - 1] ?? '';
    return stem(code) === stem(before) && USUAL_STEPS.includes(last(code) - last(before));
  });
  return inStep.length > 0 && inStep.length >= (codes.length - 1) * 0.6;
}
