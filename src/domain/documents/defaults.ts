import { isTaxSet, type Settings, taxOf } from '../directory/settings';
import { addDays, type CalendarDate } from '../numbers/calendar-date';
import { denominationOf } from '../numbers/currency';
import type { Cents } from '../numbers/decimal';
import { rescale } from '../numbers/money';
import type { DocumentHeader, OwnTerms } from './document';
import type { Edit } from './edits';
import { isExtraWork, isForClient } from './kinds';

// What an estimate takes from Settings, and how a draft keeps up when Settings changes.

type HeaderChanges = Partial<DocumentHeader>;

export const NOTHING_OWN: OwnTerms = {
  hasOwnRate: false,
  hasOwnDeposit: false,
  hasOwnTerms: false,
};

/** What Settings gives an estimate of that date, less what was typed for the job. */
export function defaultsFor(settings: Settings, date: CalendarDate, own = NOTHING_OWN) {
  const { vatRate, taxParts, ...tax } = taxOf(settings);
  const { depositRate, terms, validDays } = settings;
  return {
    ...tax,
    ...(!own.hasOwnRate && { vatRate, taxParts }),
    ...(!own.hasOwnDeposit && { depositRate }),
    ...(!own.hasOwnTerms && { terms }),
    validUntil: validDays === null ? null : addDays(date, validDays),
  };
}

/** The same figures under another currency's name, to its decimals. No price is converted. */
export function inCurrency(header: DocumentHeader, currency: string) {
  const { decimals } = denominationOf(currency);
  const restated = (amount: Cents | null) => amount && rescale(amount, header.decimals, decimals);
  return {
    currency,
    decimals,
    discountAmount: restated(header.discountAmount),
    earlierDiscountAmount: restated(header.earlierDiscountAmount),
    agreedTotal: restated(header.agreedTotal),
    agreedSubtotal: restated(header.agreedSubtotal),
  };
}

export function changeCurrency(currency: string): Edit {
  return (document) =>
    currency === document.header.currency
      ? document
      : { ...document, header: { ...document.header, ...inCurrency(document.header, currency) } };
}

/** Extra work is added to its estimate's total, so the two stay in one currency. */
export function canChangeCurrency(header: DocumentHeader): boolean {
  return header.status === 'draft' && !isExtraWork(header);
}

/**
 * A draft that was elsewhere when the tax was set: in "Recently deleted", in a job file, with its client,
 * or in a release that left drafts behind.
 */
export function hasMissedTax(header: DocumentHeader, settings: Settings): boolean {
  const isUntaxed = header.chargesTax && header.vatRate === 0 && !header.hasOwnRate;
  const follows = header.status === 'draft' && isForClient(header) && !isExtraWork(header);
  return follows && isUntaxed && settings.chargesTax && !!settings.vatRate;
}

export function takeTax(settings: Settings): Edit {
  return ({ header, lines }) => ({ header: { ...header, ...taxOf(settings) }, lines });
}

export interface SettingsChange {
  before: Settings;
  after: Settings;
}

/**
 * What a change of Settings means for a draft: `blanks` are the tax, deposit and terms where they are
 * set for the first time, and `all` is those and every other value that the draft would follow.
 */
export function followSettings(draft: DocumentHeader, { before, after }: SettingsChange) {
  const hasNewCurrency = after.currency !== before.currency && draft.currency === before.currency;
  const currency = hasNewCurrency ? inCurrency(draft, after.currency) : {};
  if (!isForClient(draft)) return { blanks: {}, all: currency };

  // A value that was typed, but is the one that Settings had anyway, is not worth keeping apart.
  const own = {
    hasOwnRate: draft.hasOwnRate && draft.vatRate !== before.vatRate,
    hasOwnDeposit: draft.hasOwnDeposit && draft.depositRate !== before.depositRate,
    hasOwnTerms: draft.hasOwnTerms && draft.terms !== before.terms,
  };
  const old = defaultsFor(before, draft.date, own);
  const { validUntil, ...changed } = differing(defaultsFor(after, draft.date, own), old);
  // A rate and its parts only make sense together.
  const rate = ('vatRate' in changed || 'taxParts' in changed) && {
    vatRate: taxOf(after).vatRate,
    taxParts: after.taxParts,
  };
  const { depositRate, terms, ...tax } = differing({ ...changed, ...rate }, draft);
  const deposit = depositRate !== undefined && { depositRate };
  const wording = terms !== undefined && { terms };
  const validity = validUntil !== undefined && draft.validUntil === old.validUntil;

  const blanks: HeaderChanges = {
    ...(!isTaxSet(before) && (draft.hasOwnRate || draft.vatRate === 0) && tax),
    ...(before.depositRate === 0 && draft.depositRate === 0 && deposit),
    ...(before.terms === '' && draft.terms === '' && wording),
  };
  const all: HeaderChanges = {
    ...{ ...tax, ...deposit, ...wording, ...currency },
    ...(validity && { validUntil }),
  };
  return { blanks, all };
}

/** Those of the fields that say something else than the record does. */
function differing(fields: HeaderChanges, record: HeaderChanges): HeaderChanges {
  const differs = ([key, value]: [string, unknown]) =>
    JSON.stringify(value) !== JSON.stringify(record[key as keyof HeaderChanges]);
  return Object.fromEntries(Object.entries(fields).filter(differs));
}
