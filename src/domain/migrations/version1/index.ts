import { migrateNotes } from './notes';
import { migratePay } from './pay';
import { migrateSchedule } from './schedule';
import { parseVersion1 } from './schema';
import { migrateSeaService } from './seaService';
import type { RawValues } from '../../records/parsing';

const JOB_ID = 'job-1';

/** Converts values of version 1 to version 2. Throws a RecordError if they are invalid. */
export function migrateVersion1(values: RawValues): RawValues {
  const records = parseVersion1(values);
  const { rotations, deductions, extraPay, payProfile, settings } = records;
  const hasJob = payProfile !== null || rotations.length + deductions.length + extraPay.length > 0;
  return {
    jobs: hasJob ? [{ id: JOB_ID }] : [],
    ...migrateSchedule(records, JOB_ID),
    ...migratePay(records, JOB_ID),
    ...migrateSeaService(records),
    notes: migrateNotes(records),
    credentials: records.credentials,
    goals: records.goals,
    personalDates: records.personalDates,
    settings: { ...settings, currency: settings.currency ?? payProfile?.currency },
  };
}
