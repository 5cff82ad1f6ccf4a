/** A synchronous key-value store. `put`, `remove` and `clearAll` throw on failure. */
export interface Repository {
  get(key: string): string | undefined;
  put(key: string, value: string): void;
  remove(key: string): void;
  clearAll(): void;
}

/** Two independent stores that hold the same data. */
export interface RepositoryPair {
  primary: Repository;
  mirror: Repository;
}

/** Returns whether `error` reports a browser's limit on localStorage. */
export function isQuotaError(error: unknown): boolean {
  return error instanceof Error && error.name === 'QuotaExceededError';
}

/** A write that a repository refused. `cause` is the repository's own error. */
export class StorageError extends Error {
  readonly isQuotaExceeded: boolean;

  constructor(cause: unknown) {
    super('Failed to write to a repository.', { cause });
    this.name = 'StorageError';
    this.isQuotaExceeded = isQuotaError(cause);
  }
}
