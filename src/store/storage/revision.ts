import { str as computeChecksum } from 'crc-32';

import { RecordError } from '@/domain/errors';
import { findFormat, FORMATS, readRecords, type Format } from '@/domain/migrations';
import { salvageRecords, type Salvage } from '@/domain/migrations/salvage';
import { createEmptyRecords, FORMAT_VERSION, RECORD_KEYS, type Records } from '@/domain/records';
import type { RawValues } from '@/domain/records/parsing';

import {
  getStorageKey,
  MANIFEST_KEY,
  parseJson,
  parseManifest,
  RESTORE_POINT_KEY,
  type Manifest,
  type Snapshot,
} from './snapshot';

/** One consistent state. `snapshot` is in the manifest's version, and `records` in the current one. */
export interface Revision {
  manifest: Manifest;
  snapshot: Snapshot;
  records: Records;
}

export type StorageStatus = 'ok' | 'recovered' | 'unreadable' | 'newerFormat';

export interface StoredState {
  status: StorageStatus;
  revision: Revision;
}

export function isStorageLocked(status: StorageStatus): boolean {
  return status === 'unreadable' || status === 'newerFormat';
}

export function createEmptyRevision(revision: number): Revision {
  const manifest = { version: FORMAT_VERSION, revision, checksums: {} };
  const snapshot = { [MANIFEST_KEY]: JSON.stringify(manifest) };
  return { manifest, snapshot, records: createEmptyRecords() };
}

/** Omits null fields, which the schemas restore on read. Returns undefined for an empty list. */
function serializeValue(value: Records[keyof Records]): string | undefined {
  if (Array.isArray(value) && value.length === 0) return undefined;
  return JSON.stringify(value, (_key, field: unknown) => field ?? undefined);
}

/** Returns the revision after `base`, in the current version. */
export function createNextRevision(
  base: Revision,
  records: Records,
  restorePoint: string | undefined,
): Revision {
  const snapshot: Snapshot = {};
  const checksums: Manifest['checksums'] = {};
  function addValue(storageKey: string, text: string | undefined): void {
    if (text === undefined) return;
    const isUnchanged = text === base.snapshot[storageKey];
    snapshot[storageKey] = text;
    checksums[storageKey] = isUnchanged
      ? base.manifest.checksums[storageKey]
      : computeChecksum(text);
  }

  for (const key of RECORD_KEYS) {
    const storageKey = getStorageKey(key, FORMAT_VERSION);
    const storedText = records[key] === base.records[key] ? base.snapshot[storageKey] : undefined;
    addValue(storageKey, storedText ?? serializeValue(records[key]));
  }
  addValue(RESTORE_POINT_KEY, restorePoint);
  const manifest = { version: FORMAT_VERSION, revision: base.manifest.revision + 1, checksums };
  return { manifest, records, snapshot: { ...snapshot, [MANIFEST_KEY]: JSON.stringify(manifest) } };
}

/** Returns the readable manifests of `copies`, highest revision first. */
function listManifests(copies: Snapshot[]): Manifest[] {
  return copies
    .flatMap((copy) => parseManifest(copy[MANIFEST_KEY]) ?? [])
    .sort((left, right) => right.revision - left.revision);
}

/** Takes each value of `manifest` from any copy in which it matches its checksum. */
function collectValues(format: Format, manifest: Manifest, copies: Snapshot[]) {
  const snapshot: Snapshot = { [MANIFEST_KEY]: JSON.stringify(manifest) };
  const values: RawValues = {};
  const lostKeys: string[] = [];
  const recordKeys = Object.keys(format.keyNames);
  for (const [storageKey, checksum] of Object.entries(manifest.checksums)) {
    snapshot[storageKey] = copies
      .map((copy) => copy[storageKey])
      .find((text) => text !== undefined && computeChecksum(text) === checksum);
    // The records are whole without the restore point.
    if (storageKey === RESTORE_POINT_KEY) continue;
    const key = recordKeys.find((name) => getStorageKey(name, format.version) === storageKey);
    const value = parseJson(snapshot[storageKey]);
    if (key && value !== undefined) values[key] = value;
    else lostKeys.push(key ?? storageKey);
  }
  return { snapshot, values, lostKeys };
}

/** Checks, migrates and validates the values of `manifest`. Returns null if any is damaged. */
function assembleRevision(manifest: Manifest, copies: Snapshot[]): Revision | null {
  const format = findFormat(manifest.version);
  if (!format) return null;
  const { snapshot, values, lostKeys } = collectValues(format, manifest, copies);
  if (lostKeys.length > 0) return null;
  try {
    return { manifest, snapshot, records: readRecords(format, values) };
  } catch (error) {
    if (error instanceof RecordError) return null;
    throw error;
  }
}

/** Returns the keys of `revision`'s format on which `copy` differs from it. */
export function listDamagedKeys({ manifest, snapshot }: Revision, copy: Snapshot): string[] {
  const recordKeys = Object.keys(findFormat(manifest.version)!.keyNames);
  return [MANIFEST_KEY, ...recordKeys.map((key) => getStorageKey(key, manifest.version))].filter(
    (key) => copy[key] !== snapshot[key],
  );
}

/** Returns the keys of `copy` whose value does not match its own manifest. */
export function listCorruptKeys(copy: Snapshot): string[] {
  const checksums = parseManifest(copy[MANIFEST_KEY])?.checksums ?? {};
  return Object.keys(copy).filter((key) => computeChecksum(copy[key] ?? '') !== checksums[key]);
}

/** Finds the newest revision whose values are all intact in some copy. */
export function resolveStoredState(copies: Snapshot[]): StoredState {
  const manifests = listManifests(copies);
  const emptyRevision = createEmptyRevision(manifests[0]?.revision ?? 0);
  if (copies.every((copy) => Object.keys(copy).length === 0)) {
    return { status: 'ok', revision: emptyRevision };
  }
  if (manifests.length > 0 && manifests.every(({ version }) => version > FORMAT_VERSION)) {
    return { status: 'newerFormat', revision: emptyRevision };
  }
  for (const manifest of manifests) {
    // Falling back from a damaged revision to revision 0 would present it as a fresh install.
    if (manifest.revision === 0 && emptyRevision.manifest.revision > 0) continue;
    const revision = assembleRevision(manifest, copies);
    if (!revision) continue;
    const isIntact = copies.every((copy) => listDamagedKeys(revision, copy).length === 0);
    // Revision 0 holds no record, so an interrupted first save has nothing to recover.
    return { status: isIntact || manifest.revision === 0 ? 'ok' : 'recovered', revision };
  }
  return { status: 'unreadable', revision: emptyRevision };
}

/**
 * Returns the newest manifest of `copies` and the best value of each key: one that matches its
 * checksum, else one that is valid JSON, else the first.
 */
export function mergeCopies(copies: Snapshot[]): Snapshot {
  const [manifest] = listManifests(copies);
  const snapshot: Snapshot = {};
  for (const key of new Set(copies.flatMap((copy) => Object.keys(copy)))) {
    const texts = copies.flatMap((copy) => copy[key] ?? []);
    snapshot[key] =
      texts.find((text) => computeChecksum(text) === manifest?.checksums[key]) ??
      // An interrupted save leaves its values in the first copy, so the last one is preferred.
      texts.findLast((text) => parseJson(text) !== undefined) ??
      texts[0];
  }
  return manifest ? { ...snapshot, [MANIFEST_KEY]: JSON.stringify(manifest) } : snapshot;
}

/** Without a manifest, the checksums are those of the best value of each key. */
function inferManifest(copies: Snapshot[]): Manifest {
  const snapshot = mergeCopies(copies);
  const manifests = FORMATS.map(({ version, keyNames }) => {
    const checksums: Manifest['checksums'] = {};
    for (const key of Object.keys(keyNames)) {
      const storageKey = getStorageKey(key, version);
      const text = snapshot[storageKey];
      if (text !== undefined) checksums[storageKey] = computeChecksum(text);
    }
    return { version, revision: 0, checksums };
  });
  return manifests.findLast(({ checksums }) => Object.keys(checksums).length > 0) ?? manifests[0]!;
}

/** Returns the intact part of the newest revision of unreadable `copies`. */
export function salvageCopies(copies: Snapshot[]): Salvage {
  const manifest =
    listManifests(copies).find(({ version }) => findFormat(version)) ?? inferManifest(copies);
  const format = findFormat(manifest.version)!;
  const { values, lostKeys } = collectValues(format, manifest, copies);
  return salvageRecords(format, values, lostKeys);
}
