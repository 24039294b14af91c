export type StoreErrorCode =
  | 'storageFull'
  | 'damaged'
  | 'newerVersion'
  | 'upgradeFailed'
  | 'notFound'
  | 'clientHasProjects'
  | 'estimateAccepted'
  | 'billLocked'
  | 'hasExtraWork'
  | 'extrasBuildOnIt'
  | 'parentNotAccepted'
  | 'creditTooLarge'
  | 'numberTaken'
  | 'hereAgain'
  | 'statusChange'
  | 'partDelivered'
  | 'invalidField'
  | 'unexpected';

/** All that the store throws. Screens translate the code; the cause is for developers. */
export class StoreError extends Error {
  constructor(
    readonly code: StoreErrorCode,
    cause?: unknown,
  ) {
    super(code, { cause });
  }
}

/** Native modules and workers pass on only a message, so these faults are known by their words. */
const SYMPTOMS: [StoreErrorCode, RegExp][] = [
  [
    'storageFull',
    /disk is full|ENOSPC|no space (left|available)|(out of|enough) space|Code=640|quota/i,
  ],
  // This is how SQLite reports a browser's full quota.
  ['storageFull', /disk I\/O error/],
  ['damaged', /disk image is malformed|malformed database schema|file is not a database/],
];

export function asStoreError(error: unknown): StoreError {
  if (error instanceof StoreError) return error;
  const reason = rootCause(error);
  const [code = 'unexpected'] = SYMPTOMS.find(([, words]) => words.test(String(reason))) ?? [];
  return new StoreError(code, reason);
}

/** Drizzle's own message lists every bound value, which is the user's data. */
function rootCause(error: unknown): unknown {
  return error instanceof Error && error.cause ? rootCause(error.cause) : error;
}

export function found<T>(row: T | undefined): T {
  if (row === undefined) throw new StoreError('notFound');
  return row;
}
