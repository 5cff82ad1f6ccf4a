import { groupItems } from '@/lib/grouping';
import { sortByText } from '@/lib/sorting';

import { COLLECTION_KEYS, COLLECTIONS, type CollectionKey, type Records } from '.';
import { countDays, toDayRange } from '../dates';
import { RecordError } from '../errors';
import { sortJobs } from '../schedule/jobs';

/** A rule that spans several records. */
interface Invariant {
  /** The collection that holds a violation. */
  key: CollectionKey;
  /** Another collection whose change can cause a violation. */
  dependency?: CollectionKey;
  field: string;
  /** Returns the user-facing message of the first violation, or null. */
  findViolation(records: Records): string | null;
}

export const JOB_COLLECTION_KEYS = [
  'rotations',
  'payCalendars',
  'payTerms',
  'deductions',
  'withholdings',
  'extraPay',
  'stubs',
] as const;
export const SERVICE_COLLECTION_KEYS = ['events', 'assignments', 'adjustments', 'letters'] as const;

/** Building the schedule visits every day of every event, so their total length is limited. */
const MAX_EVENT_DAY_COUNT = 200_000;

/** `field` is unique within the collection or, if its items have a `jobId`, within each job. */
function requireUnique(key: CollectionKey, field: string): Invariant {
  return {
    key,
    field,
    findViolation(records) {
      const items: Record<string, unknown>[] = records[key];
      const seenKeys = new Set<string>();
      for (const item of items) {
        const itemKey = field === 'id' ? `${item.id}` : `${item[field]} ${item.jobId}`;
        if (seenKeys.has(itemKey)) {
          const label = field === 'id' ? 'id' : 'date';
          return `Two ${COLLECTIONS[key].noun}s have the same ${label}, ${item[field] ?? 'the start of the job'}.`;
        }
        seenKeys.add(itemKey);
      }
      return null;
    },
  };
}

function requireJob(key: (typeof JOB_COLLECTION_KEYS)[number]): Invariant {
  return {
    key,
    dependency: 'jobs',
    field: 'jobId',
    findViolation(records) {
      const jobIds = new Set(records.jobs.map(({ id }) => id));
      const isOrphaned = records[key].some(({ jobId }) => !jobIds.has(jobId));
      return isOrphaned
        ? `One ${COLLECTIONS[key].noun} belongs to a job that doesn’t exist.`
        : null;
    },
  };
}

function requireVessel(key: (typeof SERVICE_COLLECTION_KEYS)[number]): Invariant {
  return {
    key,
    dependency: 'vessels',
    field: 'vesselId',
    findViolation(records) {
      const vesselIds = new Set(records.vessels.map(({ id }) => id));
      const isOrphaned = records[key].some(
        ({ service }) => service?.vesselId && !vesselIds.has(service.vesselId),
      );
      return isOrphaned ? `One ${COLLECTIONS[key].noun} names a boat that doesn’t exist.` : null;
    },
  };
}

function findJobOverlap({ jobs }: Records): string | null {
  const hasOverlap = sortJobs(jobs).some(({ firstDay }, index, sorted) => {
    const previous = sorted[index - 1];
    return previous && (!previous.lastDay || !firstDay || firstDay <= previous.lastDay);
  });
  return hasOverlap ? 'A job must start after the last day of the job before it.' : null;
}

function findMissingFirstTerms({ payTerms }: Records): string | null {
  const jobTerms = [...groupItems(payTerms, ({ jobId }) => jobId).values()];
  const isMissing = jobTerms.some((terms) => terms.every(({ from }) => from !== null));
  return isMissing ? 'A job’s first pay rate applies from its start, so it has no date.' : null;
}

function findEventDayExcess({ events }: Records): string | null {
  // Early departures that take effect cannot overlap, so the calendar already bounds their total.
  const dayCount = events
    .filter(({ kind }) => kind !== 'homeEarly')
    .reduce((sum, { from, to }) => sum + countDays(toDayRange(from, to ?? from)), 0);
  return dayCount > MAX_EVENT_DAY_COUNT ? 'Logged changes can cover 200,000 days in all.' : null;
}

function findLetterOverlap({ letters }: Records): string | null {
  const groups = groupItems(
    sortByText(letters, ({ from }) => from),
    ({ service }) => JSON.stringify([service.vesselId, service.position?.trim().toLowerCase()]),
  );
  for (const rows of groups.values()) {
    const overlapping = rows.find((row, index) => index > 0 && row.from <= rows[index - 1]!.to);
    if (overlapping) {
      return `Two letters for the same boat and position both cover ${overlapping.from}.`;
    }
  }
  return null;
}

const INVARIANTS: Invariant[] = [
  ...COLLECTION_KEYS.map((key) => requireUnique(key, 'id')),
  requireUnique('rotations', 'effectiveFrom'),
  requireUnique('events', 'from'),
  requireUnique('notes', 'date'),
  requireUnique('assignments', 'from'),
  requireUnique('payCalendars', 'periodAnchor'),
  requireUnique('payTerms', 'from'),
  requireUnique('withholdings', 'from'),
  requireUnique('stubs', 'periodEnd'),
  ...JOB_COLLECTION_KEYS.map(requireJob),
  ...SERVICE_COLLECTION_KEYS.map(requireVessel),
  { key: 'jobs', field: 'firstDay', findViolation: findJobOverlap },
  { key: 'payTerms', field: 'from', findViolation: findMissingFirstTerms },
  { key: 'events', field: 'to', findViolation: findEventDayExcess },
  { key: 'letters', field: 'from', findViolation: findLetterOverlap },
];

/**
 * Throws a RecordError for the first violated invariant. Actions, storage and restore all call it.
 * With `previous`, which must be valid, it checks only the collections that differ from it.
 */
export function assertInvariants(records: Records, previous?: Records): void {
  for (const { key, dependency = key, field, findViolation } of INVARIANTS) {
    if (records[key] === previous?.[key] && records[dependency] === previous[dependency]) continue;
    const message = findViolation(records);
    if (message) {
      throw new RecordError(message, { key, location: `${COLLECTIONS[key].noun}s`, field });
    }
  }
}
