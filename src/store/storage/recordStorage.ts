import { FORMAT_VERSION, hasUserRecords, type Records } from '@/domain/records';
import {
  isQuotaError,
  StorageError,
  type Repository,
  type RepositoryPair,
} from '@/services/storage/repository';

import { addToQuarantine, readQuarantine } from './quarantine';
import { serializeStoredData } from './restoreFile';
import {
  createEmptyRevision,
  createNextRevision,
  isStorageLocked,
  listCorruptKeys,
  listDamagedKeys,
  mergeCopies,
  resolveStoredState,
  salvageCopies,
  type StoredState,
} from './revision';
import {
  listSnapshotKeys,
  MANIFEST_KEY,
  parseManifest,
  readSnapshot,
  removeUnusedKeys,
  RESTORE_POINT_KEY,
  writeSnapshot,
  type Snapshot,
} from './snapshot';

/**
 * Stores the records in two repositories. A save completes in `primary` before it starts in
 * `mirror`, and removes old keys last, so an interruption leaves the old or the new revision whole.
 */
export function createRecordStorage({ primary, mirror }: RepositoryPair) {
  const repositories = [mirror, primary];
  let state: StoredState;

  /** Returns null if a repository cannot be read. */
  function readCopies(): Snapshot[] | null {
    try {
      return [primary, mirror].map(readSnapshot);
    } catch {
      return null;
    }
  }

  function readState(): StoredState {
    const copies = readCopies();
    return copies
      ? resolveStoredState(copies)
      : { status: 'unreadable', revision: createEmptyRevision(0) };
  }

  /**
   * On a quota error, it removes the keys that `snapshot` does not use and retries. The other
   * repository still holds a whole revision meanwhile.
   */
  function writeCopy(repository: Repository, snapshot: Snapshot): void {
    try {
      writeSnapshot(repository, snapshot);
    } catch (error) {
      if (!isQuotaError(error)) throw error;
      for (const candidate of repositories) {
        const holdsSnapshot = candidate.get(MANIFEST_KEY) === snapshot[MANIFEST_KEY];
        if (candidate === repository || holdsSnapshot) removeUnusedKeys(candidate, snapshot);
      }
      writeSnapshot(repository, snapshot);
    }
  }

  /** Makes both repositories hold `snapshot` and nothing else. */
  function repairCopies(snapshot: Snapshot): void {
    for (const repository of repositories) writeCopy(repository, snapshot);
    for (const repository of repositories) removeUnusedKeys(repository, snapshot);
  }

  /** Runs a write whose failure loses nothing, because the next save repeats it. */
  function attemptWrite(write: () => void): void {
    try {
      write();
    } catch {
      // The next save reports the failure if it persists.
    }
  }

  /** Throws a StorageError only if the previous revision is still the stored one. */
  function commitRevision(records: Records, restorePoint: string | undefined): void {
    const next = createNextRevision(state.revision, records, restorePoint);
    // In locked storage, `primary` may hold the only intact copy of a value that `next` overwrites.
    const previous = isStorageLocked(state.status)
      ? mergeCopies([primary, mirror].map(readSnapshot))
      : state.revision.snapshot;
    try {
      repairCopies(previous);
      const oldKeys = [...new Set(repositories.flatMap(listSnapshotKeys))];
      writeCopy(primary, next.snapshot);
      writeCopy(mirror, next.snapshot);
      for (const repository of repositories) {
        attemptWrite(() => removeUnusedKeys(repository, next.snapshot, oldKeys));
      }
    } catch (error) {
      attemptWrite(() => repairCopies(previous));
      const storedManifest = readState().revision.snapshot[MANIFEST_KEY];
      if (storedManifest !== next.snapshot[MANIFEST_KEY]) throw new StorageError(error);
    }
    state = { status: 'ok', revision: next };
  }

  function saveRecords(records: Records): void {
    commitRevision(records, state.revision.snapshot[RESTORE_POINT_KEY]);
  }

  function readEntries(listKeys: (copy: Snapshot) => string[]) {
    return repositories.map(readSnapshot).flatMap((copy) =>
      listKeys(copy)
        .filter((key) => copy[key] !== undefined)
        .map((key): [string, unknown] => [key, copy[key]]),
    );
  }

  /** Reads both repositories, repairs a damaged copy, and stores the result of any migration. */
  function reloadState(): void {
    state = readState();
    const { status, revision } = state;
    const isOutdated = revision.manifest.version < FORMAT_VERSION;
    if (status === 'recovered' || isOutdated) {
      const damagedEntries = readEntries((copy) => listDamagedKeys(revision, copy));
      // The repair comes first, so that the quarantine cannot take the space that it needs.
      attemptWrite(() => repairCopies(revision.snapshot));
      addToQuarantine(primary, damagedEntries);
    }
    if (isOutdated) attemptWrite(() => saveRecords(revision.records));
    state = { ...state, status };
  }

  /** Returns whether `primary` holds a newer revision, or both repositories agree on another one. */
  function isRevisionStale(): boolean {
    const { manifest, snapshot } = state.revision;
    const storedText = primary.get(MANIFEST_KEY);
    const isUnwritten = storedText === undefined && manifest.revision === 0;
    if (isUnwritten || storedText === snapshot[MANIFEST_KEY]) return false;
    const storedRevision = parseManifest(storedText)?.revision ?? 0;
    return storedRevision > manifest.revision || storedText === mirror.get(MANIFEST_KEY);
  }

  reloadState();

  return {
    getRecords: () => state.revision.records,
    getStatus: () => state.status,
    getRestorePoint: () => state.revision.snapshot[RESTORE_POINT_KEY],
    saveRecords,
    reloadState,

    /** Reloads if another window has saved or erased the records, or may have unlocked them. */
    reloadIfStale(): void {
      if (isStorageLocked(state.status) || isRevisionStale()) reloadState();
    },

    /** Stores `records`, even over locked storage, and keeps what they replace as the restore point. */
    replaceRecords(records: Records): void {
      if (state.status === 'unreadable') addToQuarantine(primary, readEntries(listCorruptKeys));
      const hasContent = isStorageLocked(state.status) || hasUserRecords(state.revision.records);
      commitRevision(
        records,
        hasContent ? serializeStoredData(readSnapshot(primary), readSnapshot(mirror)) : undefined,
      );
    },

    /** Needs no free space. Until `primary` is cleared, it alone still holds every record. */
    eraseAll(): void {
      try {
        for (const repository of repositories) repository.clearAll();
      } catch (error) {
        throw new StorageError(error);
      } finally {
        reloadState();
      }
    },

    readIntactRecords: () => salvageCopies(readCopies() ?? []),
    hasQuarantinedValues: () => readQuarantine(primary).length > 0,
    /** Serializes everything in both repositories, readable or not. */
    dumpStoredData: () =>
      serializeStoredData(readSnapshot(primary), readSnapshot(mirror), readQuarantine(primary)),
  };
}
