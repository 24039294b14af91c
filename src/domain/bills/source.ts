import { type NumberRule, priceRule } from '../numbers/number-rules';
import type { BillFormat } from './bill';

/** The client's file that an estimate prices. */
export interface BillSource {
  /** The SHA-256 of its bytes, under which they are kept. */
  fileId: string;
  fileName: string;
  format: BillFormat;
  /** What the user corrected in the preview, as JSON. The file reads the same again with it. */
  choices: string;
  /** Whether the client's texts and quantities are held against slips. */
  isLocked: boolean;
}

const GAEB_PRICE_DECIMALS = 3;

/**
 * What a line's unit price may be. One for a GAEB file has that format's decimals, and a bill's
 * position may be a credit, such as for salvage, which only its price can say.
 */
export function priceRuleOf(
  { bill, decimals }: { bill: Pick<BillSource, 'format'> | null; decimals: number },
  line: { bill: object | null },
): NumberRule {
  const rule = priceRule(decimals);
  const isGaeb = bill?.format === 'gaeb-xml' || bill?.format === 'gaeb-90';
  return {
    ...rule,
    ...(isGaeb && { decimals: () => GAEB_PRICE_DECIMALS }),
    ...(line.bill && { min: -rule.max, sums: true }),
  };
}
