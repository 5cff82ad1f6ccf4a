import { FORMAT_VERSION, hasUserRecords, type Records } from '@/domain/records';
import { StorageError, type RepositoryPair } from '@/services/storage/repository';

import { addToQuarantine, readQuarantine } from './quarantine';
import { serializeStoredData } from './restoreFile';
import {
  createEmptyRevision,
  createNextRevision,
  isStorageLocked,
  listCorruptKeys,
  listDamagedKeys,
  resolveStoredState,
  salvageCopies,
  type StoredState,
} from './revision';
import {
  listSnapshotKeys,
  MANIFEST_KEY,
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

  /** Makes both repositories hold the current revision and nothing else. Locked storage has none. */
  function repairCopies(): void {
    if (isStorageLocked(state.status)) return;
    const { snapshot } = state.revision;
    for (const repository of repositories) writeSnapshot(repository, snapshot);
    for (const repository of repositories) {
      removeUnusedKeys(repository, snapshot, listSnapshotKeys(repository));
    }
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
    try {
      repairCopies();
      const oldKeys = [...new Set(repositories.flatMap(listSnapshotKeys))];
      writeSnapshot(primary, next.snapshot);
      writeSnapshot(mirror, next.snapshot);
      for (const repository of repositories) {
        attemptWrite(() => removeUnusedKeys(repository, next.snapshot, oldKeys));
      }
    } catch (error) {
      attemptWrite(repairCopies);
      const storedManifest = readState().revision.snapshot[MANIFEST_KEY];
      if (storedManifest !== next.snapshot[MANIFEST_KEY]) throw new StorageError(error);
    }
    state = { status: 'ok', revision: next };
  }

  function saveRecords(records: Records): void {
    commitRevision(records, state.revision.snapshot[RESTORE_POINT_KEY]);
  }

  function quarantineValues(listKeys: (copy: Snapshot) => string[]): void {
    const entries = repositories.map(readSnapshot).flatMap((copy) =>
      listKeys(copy)
        .filter((key) => copy[key] !== undefined)
        .map((key): [string, unknown] => [key, copy[key]]),
    );
    addToQuarantine(primary, entries);
  }

  /** Reads both repositories, repairs a damaged copy, and stores the result of any migration. */
  function reloadState(): void {
    state = readState();
    const { status, revision } = state;
    const isOutdated = revision.manifest.version < FORMAT_VERSION;
    if (status === 'recovered' || isOutdated) {
      quarantineValues((copy) => listDamagedKeys(revision, copy));
    }
    if (status === 'recovered') attemptWrite(repairCopies);
    if (isOutdated) attemptWrite(() => saveRecords(revision.records));
    state = { ...state, status };
  }

  reloadState();

  return {
    getRecords: () => state.revision.records,
    getStatus: () => state.status,
    getRestorePoint: () => state.revision.snapshot[RESTORE_POINT_KEY],
    saveRecords,
    reloadState,

    /** Reloads if both repositories agree on another revision, as after a save in another window. */
    reloadIfStale(): void {
      if (isStorageLocked(state.status)) return;
      const manifest = primary.get(MANIFEST_KEY);
      const isUnwritten = manifest === undefined && state.revision.manifest.revision === 0;
      const isCurrent = isUnwritten || manifest === state.revision.snapshot[MANIFEST_KEY];
      if (!isCurrent && manifest === mirror.get(MANIFEST_KEY)) reloadState();
    },

    /** Stores `records`, even over locked storage, and keeps what they replace as the restore point. */
    replaceRecords(records: Records): void {
      if (state.status === 'unreadable') quarantineValues(listCorruptKeys);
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
