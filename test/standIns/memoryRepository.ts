import type { Repository } from '@/services/storage/repository';

/** `beforeWrite` runs before each mutation, and can throw to inject a failure. */
export function createMemoryRepository(entries: Record<string, string> = {}) {
  const values = new Map(Object.entries(entries));
  const repository: Repository & { values: typeof values; beforeWrite(): void } = {
    values,
    beforeWrite() {},
    get: (key) => values.get(key),
    put(key, value) {
      repository.beforeWrite();
      values.set(key, value);
    },
    remove(key) {
      repository.beforeWrite();
      values.delete(key);
    },
    clearAll() {
      repository.beforeWrite();
      values.clear();
    },
  };
  return repository;
}
