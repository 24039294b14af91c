import type { TaxPart } from '../documents/document';
import type { Numbering } from '../documents/numbering';
import type { Percent } from '../numbers/decimal';

export interface Settings extends Numbering {
  companyName: string;
  /** Contact lines for the head of a document. */
  headerLines: string;
  taxNumber: string;
  language: string;
  currency: string;

  chargesTax: boolean;
  /** Empty means the usual name in the reader's language (VAT, IVA). */
  taxName: string;
  /** Null until the user has said, so that an untouched 0 % is not mistaken for a choice. */
  vatRate: Percent | null;
  /** Empty for a single tax. */
  taxParts: TaxPart[];
  /** Printed instead of the tax rows by those who charge none. */
  noTaxNote: string;
  /** The tax that those who charge none pay their suppliers, which is part of their cost. */
  purchaseTaxRate: Percent | null;

  validDays: number | null;
  depositRate: Percent;
  terms: string;

  /** Null until the first material is picked into an estimate, which asks for it. */
  markup: Percent | null;
  marginFloor: Percent | null;
  showMargin: boolean;
  /** Set by client view: not even a supplier's price is shown until the user asks. */
  costsHidden: boolean;
}

export function isTaxSet({ chargesTax, vatRate }: Settings): boolean {
  return !chargesTax || vatRate !== null;
}

export function isBusinessSetUp(settings: Settings): boolean {
  return settings.companyName !== '' && isTaxSet(settings);
}

/** The tax that a new estimate starts with. */
export function taxOf({ chargesTax, taxName, noTaxNote, vatRate, taxParts }: Settings) {
  return { chargesTax, taxName, noTaxNote, taxParts, vatRate: vatRate ?? 0 };
}
