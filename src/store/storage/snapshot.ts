import { str as computeChecksum } from 'crc-32';
import { z } from 'zod/v3';

import {
  createEmptyRecords,
  FORMAT_VERSION,
  RECORD_KEYS,
  recordsSchema,
  type RecordKey,
  type Records,
} from '@/domain/records';
import type { Repository } from '@/services/storage/repository';

/** The manifest is last, because writing it commits the values before it. */
export const SNAPSHOT_KEYS = [...RECORD_KEYS, 'manifest'] as const;

/** The raw contents of a repository. A missing record key stands for that key's empty value. */
export type Snapshot = Partial<Record<RecordKey | 'manifest', string>>;

const manifestSchema = z.object({
  version: z.number().int(),
  revision: z.number().int(),
  checksums: z.record(z.string(), z.number().int().optional()),
});

export type Manifest = z.infer<typeof manifestSchema>;

/** One consistent state of the data, in both its parsed and its stored form. */
export interface Revision {
  manifest: Manifest;
  snapshot: Snapshot;
  records: Records;
}

export function readSnapshot(repository: Repository): Snapshot {
  return Object.fromEntries(SNAPSHOT_KEYS.map((key) => [key, repository.get(key)]));
}

/** Writes only the keys that differ, so it never disturbs a value that is already correct. */
export function writeSnapshot(repository: Repository, snapshot: Snapshot): void {
  for (const key of SNAPSHOT_KEYS) {
    const value = snapshot[key];
    if (repository.get(key) === value) continue;
    if (value === undefined) repository.remove(key);
    else repository.put(key, value);
  }
}

export function isSameSnapshot(left: Snapshot, right: Snapshot): boolean {
  return SNAPSHOT_KEYS.every((key) => left[key] === right[key]);
}

export function createEmptyRevision(revision: number): Revision {
  const manifest = { version: FORMAT_VERSION, revision, checksums: {} };
  return {
    manifest,
    snapshot: { manifest: JSON.stringify(manifest) },
    records: createEmptyRecords(),
  };
}

/** Omits null fields, which the schemas restore on read. Returns undefined for a null `value`. */
function serializeValue(value: Records[RecordKey]): string | undefined {
  return JSON.stringify(value, (_key, field: unknown) => field ?? undefined);
}

export function createNextRevision(base: Revision, changes: Partial<Records>): Revision {
  const records = { ...base.records, ...changes };
  const snapshot = { ...base.snapshot };
  const checksums = { ...base.manifest.checksums };
  for (const key of RECORD_KEYS) {
    if (records[key] === base.records[key]) continue;
    const text = serializeValue(records[key]);
    snapshot[key] = text;
    checksums[key] = text === undefined ? undefined : computeChecksum(text);
  }
  const manifest = { version: FORMAT_VERSION, revision: base.manifest.revision + 1, checksums };
  return { manifest, records, snapshot: { ...snapshot, manifest: JSON.stringify(manifest) } };
}

function parseJson(text: string | undefined): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}

/** Returns the readable manifests of `copies`, highest revision first. */
export function listManifests(copies: Snapshot[]): Manifest[] {
  return copies
    .flatMap((copy) => manifestSchema.safeParse(parseJson(copy.manifest)).data ?? [])
    .sort((left, right) => right.revision - left.revision);
}

/** Rebuilds the revision of `manifest`, taking each value from any copy that matches its checksum. */
export function assembleRevision(manifest: Manifest, copies: Snapshot[]): Revision | null {
  const snapshot: Snapshot = { manifest: JSON.stringify(manifest) };
  const values: Record<string, unknown> = createEmptyRecords();
  for (const [name, checksum] of Object.entries(manifest.checksums)) {
    const key = RECORD_KEYS.find((recordKey) => recordKey === name);
    if (!key) return null;
    snapshot[key] = copies
      .map((copy) => copy[key])
      .find((text) => text !== undefined && computeChecksum(text) === checksum);
    values[key] = parseJson(snapshot[key]);
    if (values[key] === undefined) return null;
  }
  const records = recordsSchema.safeParse(values).data;
  return records ? { manifest, snapshot, records } : null;
}
