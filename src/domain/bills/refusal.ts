export const BILL_LIMITS = {
  positions: 10_000,
  /** Sections and remarks too. */
  entries: 30_000,
  /** Of a GAEB or BC3 file, whose texts can hold pictures. A spreadsheet has a pricelist's limit. */
  megabytes: 30,
  depth: 20,
} as const;

export type BillRefusalCode =
  | 'empty'
  | 'tooLarge'
  | 'tooManyPositions'
  | 'tooDeep'
  | 'otherFormat'
  | 'pdfOrPicture'
  | 'passwordProtected'
  | 'damaged'
  | 'unreadable'
  | 'noPositions'
  | 'isCatalogue'
  | 'otherPhase'
  | 'badNumber'
  | 'cycle'
  | 'twoPrices'
  | 'doesNotFit';

/** A bill that cannot be read or returned. Its message is `t('billFile.refusal.CODE', { subject })`. */
export class BillRefusal extends Error {
  constructor(
    readonly code: BillRefusalCode,
    /** What the message names: a kind of file, or a position's number. */
    readonly subject = '',
  ) {
    super(`The bill was refused: ${code} ${subject}`.trim());
    this.name = 'BillRefusal';
  }
}
