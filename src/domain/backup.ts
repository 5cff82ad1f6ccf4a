import { z } from 'zod/v3';

import { MILLISECONDS_PER_DAY, type DayNumber } from './dates';
import { RecordError, ValidationError } from './errors';
import { findFormat, FORMATS, readRecords } from './migrations';
import { FORMAT_VERSION, type Records } from './records';
import { parseValue, type RawValues } from './records/parsing';
import { timestampSchema } from './records/primitives';
import type { Settings } from './records/settings';

const BACKUP_FORMAT = 'hitchlight-backup';
const MAX_BACKUP_MEGABYTES = 20;
const EXPORT_OVERDUE_DAYS = 90;
const FOREIGN_FILE_MESSAGE = 'This file isn’t a Hitchlight backup.';
export const NEWER_VERSION_MESSAGE =
  'This backup is from a newer version of Hitchlight. Update the app, then restore it.';

export interface Backup {
  exportedAt: string;
  records: Records;
}

/** Returns the settings that record an export at `exportedAt`. */
export function getExportStatus(
  exportedAt: string,
): Pick<Settings, 'lastExportAt' | 'unexportedSince'> {
  return { lastExportAt: exportedAt, unexportedSince: null };
}

/** A change dated in the future was made under a wrong clock. Its age is unknown, so it is overdue. */
export function isExportOverdue({ unexportedSince }: Settings, today: DayNumber): boolean {
  if (unexportedSince === null) return false;
  const age = today - Math.floor(Date.parse(unexportedSince) / MILLISECONDS_PER_DAY);
  // The UTC date of a change can be one day ahead of the local date.
  return age >= EXPORT_OVERDUE_DAYS || age < -1;
}

export function serializeBackup({ exportedAt, records }: Backup): string {
  const settings = { ...records.settings, ...getExportStatus(exportedAt) };
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: FORMAT_VERSION,
    exportedAt,
    ...records,
    settings,
  });
}

export function assertBackupSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_MEGABYTES * 1024 * 1024) {
    throw new ValidationError(
      `This file is too large. A backup is at most ${MAX_BACKUP_MEGABYTES} MB.`,
    );
  }
}

const objectSchema = z.custom<RawValues>((json) => typeof json === 'object' && json !== null);

/** Returns the top-level object of `fileText`, or throws a ValidationError. */
export function parseBackupJson(fileText: string): RawValues {
  // `trim` also removes a byte-order mark.
  const text = fileText.trim();
  if (text === '') throw new ValidationError('This file is empty.');
  try {
    return objectSchema.parse(JSON.parse(text));
  } catch {
    if (text.startsWith('{') && text.includes('hitchlight-')) {
      throw new ValidationError('This backup is cut off or damaged. Try another copy of it.');
    }
    throw new ValidationError(
      `${FOREIGN_FILE_MESSAGE} A backup is a complete JSON file, saved as UTF-8.`,
    );
  }
}

/** Migrates and validates `json`. Throws a ValidationError that names the first fault. */
export function readBackup(json: RawValues): Backup {
  if (json.format !== BACKUP_FORMAT) throw new ValidationError(FOREIGN_FILE_MESSAGE);
  if (typeof json.version === 'number' && json.version > FORMAT_VERSION) {
    throw new ValidationError(NEWER_VERSION_MESSAGE);
  }
  const format = findFormat(json.version);
  if (!format) throw new ValidationError('This backup has no valid version number.');

  try {
    const exportedAt = parseValue(timestampSchema, json.exportedAt, 'exportedAt', 'exported at');
    format.assertCounts(json);
    const records = readRecords(format, json);
    FORMATS.at(-1)!.assertCounts(records);
    const settings = { ...records.settings, ...getExportStatus(exportedAt) };
    return { exportedAt, records: { ...records, settings } };
  } catch (error) {
    if (!(error instanceof RecordError)) throw error;
    const fieldWords = error.field?.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
    const location = fieldWords ? `${error.location}, ${fieldWords}` : error.location;
    throw new ValidationError(`This backup has an invalid entry (${location}). ${error.message}`);
  }
}
