import { amountOf, isAbout, isItem, type Line } from '../lines';

/** The running sum of the amounts, to recognise a figure as that of the positions beside it. */
export class Runs {
  private readonly before: number[] = [0];
  /** In cents: the running sum wherever positions give way to other rows, and each run's own sum. */
  private readonly breaks = new Set([0]);
  private readonly sums = new Set<number>();

  constructor(private readonly lines: Line[]) {}

  startsRunOf(at: number, amount: number, headsNext: boolean): boolean {
    const next = this.lines[at + 1];
    if (!next || (!headsNext && !isItem(next))) return false;
    return (
      headsNext ||
      (this.has(this.breaks, this.sumBefore(at) + amount) && !this.isOne(at + 1, amount))
    );
  }

  endsRunOf(at: number, amount: number): boolean {
    const isUnnumbered = this.lines[at]!.number === '';
    return (
      this.has(this.breaks, this.sumBefore(at) - amount) &&
      (isUnnumbered || !this.isOne(at - 1, amount))
    );
  }

  isRepeated(amount: number): boolean {
    this.sumBefore(0);
    return this.has(this.sums, amount);
  }

  /** Two lump sums in a row may well be equal. */
  private isOne(at: number, amount: number): boolean {
    const line = this.lines[at];
    return line?.kind === 'position' && line.isLumpSum && isAbout(amountOf(line), amount);
  }

  private has(set: Set<number>, amount: number): boolean {
    const cents = Math.round(amount / 100);
    return set.has(cents) || set.has(cents - 1) || set.has(cents + 1);
  }

  /** Worked out on first use, since most bills have no such figure. */
  private sumBefore(at: number): number {
    const { before, lines } = this;
    if (before.length > 1) return before[at]!;
    let [sum, start, count] = [0, 0, 0];
    lines.forEach((line, index) => {
      if (line.kind === 'position') [sum, count] = [sum + amountOf(line), count + 1];
      before.push(sum);
      if (lines[index + 1]?.kind === 'position') return;
      this.breaks.add(Math.round(sum / 100));
      if (count > 1) this.sums.add(Math.round((sum - start) / 100));
      [start, count] = [sum, 0];
    });
    return before[at]!;
  }
}
