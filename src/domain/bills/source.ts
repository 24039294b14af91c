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

/** What a unit price may be in this document. One for a GAEB file has that format's decimals. */
export function priceRuleOf({
  bill,
  decimals,
}: {
  bill: Pick<BillSource, 'format'> | null;
  decimals: number;
}): NumberRule {
  const rule = priceRule(decimals);
  const isGaeb = bill?.format === 'gaeb-xml' || bill?.format === 'gaeb-90';
  return isGaeb ? { ...rule, decimals: () => GAEB_PRICE_DECIMALS } : rule;
}
