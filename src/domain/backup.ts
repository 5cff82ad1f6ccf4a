import { z } from 'zod/v3';

import { MILLISECONDS_PER_DAY, type DayNumber } from './dates';
import { ValidationError } from './errors';
import { formatCount } from './formatting';
import {
  FORMAT_VERSION,
  RECORD_KEYS,
  recordsSchema,
  type RecordKey,
  type Records,
} from './records';
import { timestampSchema } from './records/primitives';
import type { Settings } from './records/settings';
import { findDuplicate } from './records/validation';

const BACKUP_FORMAT = 'hitchlight-backup';
const MAX_BACKUP_MEGABYTES = 20;
const EXPORT_OVERDUE_DAYS = 90;
const FOREIGN_FILE_MESSAGE = 'This file isn’t a Hitchlight backup.';

/** The singular, user-facing noun of each record type. */
const RECORD_NOUNS: Record<RecordKey, string> = {
  rotations: 'rotation',
  overrides: 'logged day',
  credentials: 'credential',
  payProfile: 'pay setup',
  deductions: 'deduction',
  adjustments: 'adjustment',
  notes: 'note',
  rateChanges: 'raise',
  extraPay: 'extra payment',
  assignments: 'boat',
  goals: 'goal',
  personalDates: 'personal date',
  settings: 'settings',
};

const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.unknown().optional(),
});
const backupSchema = recordsSchema.extend({
  version: z.literal(FORMAT_VERSION),
  exportedAt: timestampSchema,
});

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

export function isExportOverdue({ unexportedSince }: Settings, today: DayNumber): boolean {
  if (unexportedSince === null) return false;
  return (
    today - Math.floor(Date.parse(unexportedSince) / MILLISECONDS_PER_DAY) >= EXPORT_OVERDUE_DAYS
  );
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

function parseBackupJson(fileText: string): unknown {
  // `trim` also removes a byte-order mark.
  const text = fileText.trim();
  if (text === '') throw new ValidationError('This file is empty.');
  try {
    return JSON.parse(text);
  } catch {
    if (text.startsWith('{') && text.includes(BACKUP_FORMAT)) {
      throw new ValidationError('This backup is cut off or damaged. Try another copy of it.');
    }
    throw new ValidationError(
      `${FOREIGN_FILE_MESSAGE} A backup is a complete JSON file, saved as UTF-8.`,
    );
  }
}

/** Turns the path `['credentials', 1, 'expiryDate']` into "credential 2, expiry date". */
function describePath([key, ...rest]: PropertyKey[]): string {
  const toWords = (name: PropertyKey | undefined) =>
    String(name).replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  const recordKey = RECORD_KEYS.find((candidate) => candidate === key);
  const segments = rest.map((segment) =>
    typeof segment === 'number' ? ` ${segment + 1}` : `, ${toWords(segment)}`,
  );
  return (recordKey ? RECORD_NOUNS[recordKey] : toWords(key)) + segments.join('');
}

/** Replaces zod's default messages, which are written for programmers. */
function describeIssue(issue: z.ZodIssueOptionalMessage, { data }: z.ErrorMapCtx) {
  if (data === undefined || data === null) return { message: 'It is missing.' };
  if (issue.code !== 'invalid_type') return { message: 'Its value isn’t allowed.' };
  return { message: `It must be of type ${issue.expected}, not ${issue.received}.` };
}

function createInvalidRecordError(path: PropertyKey[], reason: string): ValidationError {
  return new ValidationError(`This backup has an invalid entry (${describePath(path)}). ${reason}`);
}

/** Validates the whole of `fileText`. Throws a ValidationError that names the first problem. */
export function parseBackup(fileText: string): Backup {
  const json = parseBackupJson(fileText);
  const header = headerSchema.safeParse(json).data;
  if (!header) throw new ValidationError(FOREIGN_FILE_MESSAGE);
  if (typeof header.version === 'number' && header.version > FORMAT_VERSION) {
    throw new ValidationError(
      'This backup is from a newer version of Hitchlight. Update the app, then restore it.',
    );
  }

  const result = backupSchema.safeParse(json, { errorMap: describeIssue });
  if (!result.success) {
    const { path, message } = result.error.issues[0]!;
    throw createInvalidRecordError(path, message);
  }

  const { version: _version, exportedAt, ...records } = result.data;
  for (const key of RECORD_KEYS) {
    const duplicate = findDuplicate(key, records[key]);
    if (duplicate) throw createInvalidRecordError([key], duplicate.message);
  }
  const { payProfile, settings } = records;
  return {
    exportedAt,
    records: {
      ...records,
      payProfile: payProfile && {
        ...payProfile,
        currency: settings.currency ?? payProfile.currency,
      },
      settings: { ...settings, ...getExportStatus(exportedAt) },
    },
  };
}

/** Returns a summary such as "2 rotations, 14 logged days, pay setup", or "no records". */
export function describeRecords(records: Records): string {
  const parts = RECORD_KEYS.flatMap((key) => {
    const value = records[key];
    if (Array.isArray(value))
      return value.length > 0 ? [formatCount(value.length, RECORD_NOUNS[key])] : [];
    return key === 'payProfile' && value ? [RECORD_NOUNS[key]] : [];
  });
  return parts.join(', ') || 'no records';
}
