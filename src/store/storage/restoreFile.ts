import { z } from 'zod/v3';

import { NEWER_VERSION_MESSAGE, parseBackupJson, readBackup } from '@/domain/backup';
import { ValidationError } from '@/domain/errors';
import { FORMATS } from '@/domain/migrations';
import type { Salvage } from '@/domain/migrations/salvage';
import { hasUserRecords } from '@/domain/records';

import { resolveStoredState, salvageCopies } from './revision';
import { RESTORE_POINT_KEY, type Snapshot } from './snapshot';

const STORED_DATA_FORMAT = 'hitchlight-raw-storage';
const MAX_SNAPSHOT_KEY_COUNT = 200;

/** The records that a restore would store. */
export interface RestoreSource extends Salvage {
  /** Null for a stored-data file. */
  exportedAt: string | null;
}

const snapshotSchema = z
  .custom((value) => Object.keys(value ?? {}).length <= MAX_SNAPSHOT_KEY_COUNT)
  .pipe(z.record(z.string(), z.string()));
const storedDataSchema = z.object({ primary: snapshotSchema, mirror: snapshotSchema });

/** Serializes both copies, readable or not. A mirror value equal to the primary's is omitted. */
export function serializeStoredData(primary: Snapshot, mirror: Snapshot, quarantine?: string[]) {
  const mirrorEntries = Object.entries(mirror).filter(([key, value]) => value !== primary[key]);
  return JSON.stringify({
    format: STORED_DATA_FORMAT,
    primary: { ...primary, [RESTORE_POINT_KEY]: undefined },
    mirror: { ...Object.fromEntries(mirrorEntries), [RESTORE_POINT_KEY]: undefined },
    quarantine,
  });
}

function readStoredData(json: unknown): Salvage {
  const storedData = storedDataSchema.safeParse(json).data;
  const copies = [storedData?.primary ?? {}, storedData?.mirror ?? {}];
  const { status, revision } = resolveStoredState(copies);
  if (status === 'newerFormat') throw new ValidationError(NEWER_VERSION_MESSAGE);
  const salvage =
    status === 'unreadable' ? salvageCopies(copies) : { records: revision.records, lostNames: [] };
  if (!hasUserRecords(salvage.records)) throw new ValidationError('It holds no readable record.');
  return salvage;
}

/** Reads the restore point, which came from this device and so is exempt from the count limits. */
export function parseRestorePoint(text: string): RestoreSource {
  return { ...readStoredData(parseBackupJson(text)), exportedAt: null };
}

/** Reads a backup or a stored-data file. Throws a ValidationError that names the first fault. */
export function parseRestoreFile(fileText: string): RestoreSource {
  const json = parseBackupJson(fileText);
  if (json.format !== STORED_DATA_FORMAT) return { ...readBackup(json), lostNames: [] };
  const salvage = readStoredData(json);
  FORMATS.at(-1)!.assertCounts(salvage.records);
  return { ...salvage, exportedAt: null };
}
