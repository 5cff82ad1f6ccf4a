import { z } from 'zod/v3';

import { FORMATS } from '@/domain/migrations';
import type { Repository } from '@/services/storage/repository';

/** Writing the manifest commits the values whose checksums it holds. */
export const MANIFEST_KEY = 'manifest';
/** Holds what the last restore replaced, as the text of a stored-data file. */
export const RESTORE_POINT_KEY = 'restorePoint';

/** The raw contents of a repository, by storage key. A missing record key stands for an empty list. */
export type Snapshot = Record<string, string | undefined>;

const manifestSchema = z.object({
  version: z.number().int(),
  revision: z.number().int(),
  /** By storage key. */
  checksums: z.record(z.string(), z.number().int().optional()),
});

export type Manifest = z.infer<typeof manifestSchema>;

/** Each version has its own keys, so that a migration overwrites no old value. */
export function getStorageKey(recordKey: string, version: number): string {
  return version === 1 ? recordKey : `${recordKey}.v${version}`;
}

export function parseJson(text: string | undefined): unknown {
  try {
    return text === undefined ? undefined : JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function parseManifest(text: string | undefined): Manifest | undefined {
  return manifestSchema.safeParse(parseJson(text)).data;
}

/** Returns the keys of every known format, and those that a newer format's manifest names. */
export function listSnapshotKeys(repository: Repository): string[] {
  const formatKeys = FORMATS.flatMap(({ version, keyNames }) =>
    Object.keys(keyNames).map((key) => getStorageKey(key, version)),
  );
  const manifestKeys = Object.keys(parseManifest(repository.get(MANIFEST_KEY))?.checksums ?? {});
  return [...new Set([...formatKeys, ...manifestKeys, RESTORE_POINT_KEY, MANIFEST_KEY])];
}

export function readSnapshot(repository: Repository): Snapshot {
  const entries = listSnapshotKeys(repository).map((key) => [key, repository.get(key)]);
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

/**
 * Writes the values that differ, and the manifest last. It removes no key. Values that shrink are
 * written first, so that the space they free is available to the values that grow.
 */
export function writeSnapshot(repository: Repository, snapshot: Snapshot): void {
  const writes = Object.entries(snapshot).flatMap(([key, value]) => {
    const storedValue = repository.get(key);
    if (value === undefined || value === storedValue) return [];
    const order = key === MANIFEST_KEY ? Infinity : value.length - (storedValue?.length ?? 0);
    return { key, value, order };
  });
  writes.sort((left, right) => left.order - right.order);
  for (const { key, value } of writes) repository.put(key, value);
}

/** Removes each of `keys` that `snapshot` does not hold. */
export function removeUnusedKeys(
  repository: Repository,
  snapshot: Snapshot,
  keys = listSnapshotKeys(repository),
): void {
  for (const key of keys) {
    if (snapshot[key] === undefined && repository.get(key) !== undefined) repository.remove(key);
  }
}
