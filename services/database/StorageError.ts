/** `newerSchema` means that a later version of the app wrote the database. */
export type StorageErrorReason = 'openFailed' | 'newerSchema' | 'transactionFailed';

/** The only error type that the data layer throws. */
export class StorageError extends Error {
  override readonly name = 'StorageError';
  readonly reason: StorageErrorReason;

  constructor(reason: StorageErrorReason, cause: unknown) {
    super(`Storage error (${reason}): ${String(cause)}`, { cause });
    this.reason = reason;
  }
}
