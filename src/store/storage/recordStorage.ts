import { FORMAT_VERSION, type Records } from '@/domain/records';
import type { RepositoryPair } from '@/services/storage/repository';

import {
  assembleRevision,
  createEmptyRevision,
  createNextRevision,
  isSameSnapshot,
  listManifests,
  readSnapshot,
  SNAPSHOT_KEYS,
  writeSnapshot,
  type Revision,
  type Snapshot,
} from './snapshot';

/** Holds the values that a repair replaced, as one JSON array `[key, value]` per line. */
const QUARANTINE_KEY = 'quarantine';

export type StorageStatus = 'ok' | 'recovered' | 'unreadable' | 'newerFormat';

export function isStorageLocked(status: StorageStatus): boolean {
  return status === 'unreadable' || status === 'newerFormat';
}

interface StoredState {
  status: StorageStatus;
  revision: Revision;
}

function resolveStoredState(copies: Snapshot[]): StoredState {
  const manifests = listManifests(copies);
  const emptyRevision = createEmptyRevision(manifests[0]?.revision ?? 0);
  if (copies.every((copy) => isSameSnapshot(copy, {}))) {
    return { status: 'ok', revision: emptyRevision };
  }
  if (manifests.length > 0 && manifests.every(({ version }) => version > FORMAT_VERSION)) {
    return { status: 'newerFormat', revision: emptyRevision };
  }
  for (const manifest of manifests) {
    // Falling back from a damaged revision to revision 0 would present it as a fresh install.
    const isFallbackToEmpty = manifest.revision === 0 && emptyRevision.manifest.revision > 0;
    if (isFallbackToEmpty || manifest.version !== FORMAT_VERSION) continue;
    const revision = assembleRevision(manifest, copies);
    if (!revision) continue;
    const isIntact = copies.every((copy) => isSameSnapshot(copy, revision.snapshot));
    return { status: isIntact ? 'ok' : 'recovered', revision };
  }
  return { status: 'unreadable', revision: emptyRevision };
}

/**
 * Stores the records in two repositories. A save completes in `primary` before it starts in
 * `mirror`, so an interruption at any step leaves either the old or the new revision complete.
 */
export function createRecordStorage({ primary, mirror }: RepositoryPair) {
  let state = readState();
  /** True while the repositories hold values that the current revision does not account for. */
  let hasDamagedValues = state.status !== 'ok';

  function readState(): StoredState {
    try {
      return resolveStoredState([primary, mirror].map(readSnapshot));
    } catch {
      return { status: 'unreadable', revision: createEmptyRevision(0) };
    }
  }

  function quarantineDamagedValues(): void {
    const lines = new Set(primary.get(QUARANTINE_KEY)?.split('\n'));
    for (const copy of [primary, mirror].map(readSnapshot)) {
      for (const key of SNAPSHOT_KEYS) {
        const isDamaged = copy[key] !== undefined && copy[key] !== state.revision.snapshot[key];
        if (isDamaged) lines.add(JSON.stringify([key, copy[key]]));
      }
    }
    if (lines.size > 0) primary.put(QUARANTINE_KEY, [...lines].join('\n'));
    hasDamagedValues = false;
  }

  /** Makes both repositories hold the current revision. Locked storage has none to write. */
  function repairCopies(): void {
    if (hasDamagedValues) quarantineDamagedValues();
    if (isStorageLocked(state.status)) return;
    writeSnapshot(mirror, state.revision.snapshot);
    writeSnapshot(primary, state.revision.snapshot);
  }

  function tryRepairCopies(): void {
    try {
      repairCopies();
    } catch {
      // The next save repeats the repair, and fails if it is still impossible.
    }
  }

  /** Throws only if the previous revision is still the stored one. */
  function saveChanges(changes: Partial<Records>): void {
    const next = createNextRevision(state.revision, changes);
    try {
      repairCopies();
      writeSnapshot(primary, next.snapshot);
      writeSnapshot(mirror, next.snapshot);
    } catch (error) {
      tryRepairCopies();
      const isCommitted = readState().revision.snapshot.manifest === next.snapshot.manifest;
      if (!isCommitted) throw error;
    }
    state = { status: 'ok', revision: next };
  }

  function eraseAll(): void {
    const emptyRevision = createEmptyRevision(0);
    // Clearing two repositories is not atomic, so the empty records are committed first.
    hasDamagedValues = false;
    saveChanges(emptyRevision.records);
    primary.clearAll();
    mirror.clearAll();
    state = { status: 'ok', revision: emptyRevision };
  }

  function reloadState(): void {
    state = readState();
    hasDamagedValues = state.status !== 'ok';
    if (state.status === 'recovered') tryRepairCopies();
  }

  /** Reloads if both repositories agree on another revision, as after a save in another tab. */
  function reloadIfStale(): void {
    if (isStorageLocked(state.status)) return;
    const manifest = primary.get('manifest');
    const isUnwritten = manifest === undefined && state.revision.manifest.revision === 0;
    const isCurrent = isUnwritten || manifest === state.revision.snapshot.manifest;
    if (!isCurrent && manifest === mirror.get('manifest')) reloadState();
  }

  if (state.status === 'recovered') tryRepairCopies();

  return {
    getRecords: () => state.revision.records,
    getStatus: () => state.status,
    saveChanges,
    eraseAll,
    reloadState,
    reloadIfStale,
    hasQuarantinedValues: () => primary.get(QUARANTINE_KEY) !== undefined,
    /** Serializes everything in both repositories, readable or not. */
    dumpRawData: () =>
      JSON.stringify({
        format: 'hitchlight-raw-storage',
        primary: readSnapshot(primary),
        mirror: readSnapshot(mirror),
        quarantine: primary.get(QUARANTINE_KEY)?.split('\n'),
      }),
  };
}
