import { groupItems } from '@/lib/grouping';
import { sortByText } from '@/lib/sorting';

import { migrateRecords, type Format } from '.';
import { addDaysToDate, type IsoDate } from '../dates';
import { RecordError } from '../errors';
import { createEmptyRecords, type Records } from '../records';
import {
  assertInvariants,
  JOB_COLLECTION_KEYS,
  SERVICE_COLLECTION_KEYS,
} from '../records/invariants';
import type { RawValues } from '../records/parsing';
import type { Job } from '../records/schedule';
import { vesselSchema, type Vessel } from '../records/seaService';

export interface Salvage {
  records: Records;
  /** The user-facing names of the keys that could not be read. */
  lostNames: string[];
}

/** Recreates the jobs that other records name. Each starts with its first rotation or pay period. */
function rebuildJobs(records: Records): Job[] {
  const datedEntries = sortByText(
    [
      ...records.rotations.map(({ jobId, effectiveFrom }) => ({ jobId, date: effectiveFrom })),
      ...records.payCalendars.map(({ jobId, periodAnchor }) => ({ jobId, date: periodAnchor })),
    ],
    ({ date }) => date,
  );
  const entriesByJob = groupItems(datedEntries, ({ jobId }) => jobId);
  const referencedIds = JOB_COLLECTION_KEYS.flatMap((key) =>
    records[key].map(({ jobId }) => jobId),
  );
  const undatedIds = referencedIds.filter((id) => !entriesByJob.has(id));

  const jobs: Job[] = [];
  let earliestDate: IsoDate = '1970-01-02';
  for (const id of new Set([...undatedIds, ...entriesByJob.keys()])) {
    const date = entriesByJob.get(id)?.[0]?.date ?? earliestDate;
    const firstDay: IsoDate = date > earliestDate ? date : earliestDate;
    const previous = jobs.at(-1);
    if (previous) previous.lastDay = addDaysToDate(firstDay, -1);
    jobs.push({ id, name: null, firstDay: previous ? firstDay : null, lastDay: null });
    earliestDate = addDaysToDate(firstDay, 1);
  }
  return jobs;
}

/** Recreates, with numbered names, the vessels that other records name. */
function rebuildVessels(records: Records): Vessel[] {
  const ids = SERVICE_COLLECTION_KEYS.flatMap((key) =>
    records[key].flatMap(({ service }) => service?.vesselId ?? []),
  );
  return [...new Set(ids)].map((id, index) =>
    vesselSchema.parse({ id, name: `Boat ${index + 1}` }),
  );
}

/** Returns valid records from the intact keys of `values`, dropping each key that is invalid. */
export function salvageRecords(format: Format, values: RawValues, lostKeys: string[]): Salvage {
  try {
    const records = migrateRecords(format, values);
    if (records.jobs.length === 0) records.jobs = rebuildJobs(records);
    if (records.vessels.length === 0) records.vessels = rebuildVessels(records);
    assertInvariants(records);
    return { records, lostNames: lostKeys.map((key) => format.keyNames[key] ?? key) };
  } catch (error) {
    if (!(error instanceof RecordError)) throw error;
    const { [error.key]: invalidValue, ...otherValues } = values;
    if (invalidValue === undefined) {
      return { records: createEmptyRecords(), lostNames: Object.values(format.keyNames) };
    }
    return salvageRecords(format, otherValues, [...lostKeys, error.key]);
  }
}
