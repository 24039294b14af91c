export type StoreErrorCode =
  | 'storageFull'
  | 'notFound'
  | 'clientHasProjects'
  | 'estimateAccepted'
  | 'hasExtraWork'
  | 'numberTaken'
  | 'statusChange'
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

export function asStoreError(error: unknown): StoreError {
  if (error instanceof StoreError) return error;
  const reason = rootCause(error);
  const isFull = /database or disk is full/.test(String(reason));
  return new StoreError(isFull ? 'storageFull' : 'unexpected', reason);
}

/** Drizzle's own message lists every bound value, which is the user's data. */
function rootCause(error: unknown): unknown {
  return error instanceof Error && error.cause ? rootCause(error.cause) : error;
}

export function found<T>(row: T | undefined): T {
  if (row === undefined) throw new StoreError('notFound');
  return row;
}
