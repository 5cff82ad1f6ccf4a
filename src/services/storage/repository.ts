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
