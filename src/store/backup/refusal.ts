export type RefusalCode = 'foreign' | 'isBackup' | 'isJob' | 'damaged' | 'newer' | 'tooLarge';

/** Why a file was not opened. Nothing has changed when this is thrown. */
export class FileRefusal extends Error {
  constructor(
    readonly code: RefusalCode,
    cause?: unknown,
  ) {
    super(code, { cause });
  }
}
