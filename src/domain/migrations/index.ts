import { COLLECTION_KEYS, COLLECTIONS, FORMAT_VERSION, type Records } from '../records';
import { migrateVersion1 } from './version1';
import { assertInvariants } from '../records/invariants';
import { assertCounts, parseRecords, type RawValues } from '../records/parsing';
import { assertVersion1Counts, VERSION_1_KEY_NAMES } from './version1/schema';

export interface Format {
  version: number;
  /** The user-facing name of what each record key holds. */
  keyNames: Record<string, string>;
  /** Throws a RecordError if a list is over its limit. It reads no item. */
  assertCounts(values: RawValues): void;
  /** Returns the values in the next version. The current format has no migration. */
  migrate?(values: RawValues): RawValues;
}

/** Every released format, oldest first. Stored data and backups both pass through this list. */
export const FORMATS: Format[] = [
  {
    version: 1,
    keyNames: VERSION_1_KEY_NAMES,
    assertCounts: assertVersion1Counts,
    migrate: migrateVersion1,
  },
  {
    version: FORMAT_VERSION,
    keyNames: {
      ...Object.fromEntries(COLLECTION_KEYS.map((key) => [key, `${COLLECTIONS[key].noun}s`])),
      settings: 'settings',
    },
    assertCounts: (values) => assertCounts(COLLECTIONS, values),
  },
];

export function findFormat(version: unknown): Format | undefined {
  return FORMATS.find((format) => format.version === version);
}

/** Migrates `values` to the current format and parses each record. It checks no invariant. */
export function migrateRecords(format: Format, values: RawValues): Records {
  const steps = FORMATS.slice(FORMATS.indexOf(format));
  return parseRecords(
    steps.reduce((current, { migrate }) => migrate?.(current) ?? current, values),
  );
}

/** Returns valid records of the current format, or throws a RecordError for the first fault. */
export function readRecords(format: Format, values: RawValues): Records {
  const records = migrateRecords(format, values);
  assertInvariants(records);
  return records;
}
