/**
 * - `writeFailed`: the storage refused the write, usually for a full disk. Nothing was changed.
 * - `parentDeleted`: the profile or medication of the written value is deleted.
 * - `closed`: the session has ended.
 */
type StoreErrorCode = 'writeFailed' | 'parentDeleted' | 'closed';

export class StoreError extends Error {
  readonly code: StoreErrorCode;
  readonly cause: unknown;

  constructor(code: StoreErrorCode, message: string, cause?: unknown) {
    super(message);
    this.cause = cause;
    this.name = 'StoreError';
    this.code = code;
  }
}
