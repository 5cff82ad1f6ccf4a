import { isInRange, toDayNumber, type IsoDate } from '@/domain/dates';
import { assertDateAllowed, ValidationError } from '@/domain/errors';
import type { CollectionKey, Records } from '@/domain/records';
import { JOB_COLLECTION_KEYS } from '@/domain/records/invariants';
import type { Job, Rotation, Shift } from '@/domain/records/schedule';
import {
  filterByJob,
  findFirstRotation,
  findPreviousJob,
  getJobRange,
  sortJobs,
} from '@/domain/schedule/jobs';
import { getSchedule } from '@/domain/schedule/scheduleCache';

import { combineActions, removeItem, saveItem, type RecordsAction } from './action';
import { formatErrorDate } from './conflictGuard';
import { leaveVessel } from './jobEnds';

export interface JobChange {
  /** The job to correct. Without it, the change adds a job after the last one. */
  id?: string;
  /** The day that the user gets off the previous job's vessel. Null if there is no previous job. */
  previousLastDay: IsoDate | null;
  /** Null for a first job without a date, or if the next job is not known yet. */
  firstDay: IsoDate | null;
  name: string | null;
  /** The pattern of the job's first rotation, or null if it is not known yet. */
  rotation: Pick<Rotation, 'segments' | 'crewChangeTime'> | null;
}

/** Makes `job` go on, and removes the early departure that ending it logged. */
export function reopenJob({ departureEventId, ...job }: Job): RecordsAction {
  return combineActions(
    saveItem('jobs', { ...job, lastDay: null }),
    ...(departureEventId ? [removeItem('events', departureEventId)] : []),
  );
}

/** Ends `job` on `lastDay`, its first day at home, so that crew-change pay still covers that day. */
function endJob({ departureEventId, ...job }: Job, lastDay: IsoDate): RecordsAction {
  return combineActions(
    reopenJob({ ...job, departureEventId }),
    saveItem('jobs', { ...job, lastDay }),
    leaveVessel(toDayNumber(lastDay)),
  );
}

function assertJobDates(records: Records, previous: Job, change: JobChange): void {
  const { previousLastDay, firstDay } = change;
  if (previousLastDay === null) throw new ValidationError('Enter a date.', 'previousLastDay');
  const previousFirstDay =
    previous.firstDay ?? findFirstRotation(records.rotations, previous.id)?.effectiveFrom;
  if (previousFirstDay && previousLastDay < previousFirstDay) {
    const message = `Your old job only began on ${formatErrorDate(toDayNumber(previousFirstDay))}.`;
    throw new ValidationError(message, 'previousLastDay');
  }
  if (firstDay === null && change.id === undefined && (change.name || change.rotation)) {
    const message = 'Enter this day, or leave the company and rotation empty for now.';
    throw new ValidationError(message, 'firstDay');
  }
  if (firstDay === null ? change.id !== undefined : firstDay <= previousLastDay) {
    throw new ValidationError('Enter a day after you get off the old boat.', 'firstDay');
  }
}

/** Saves the job and its first rotation. Rotation dates that were the job's first day follow it. */
function saveJob({ id, firstDay, name, rotation }: JobChange): RecordsAction {
  return (records, context) => {
    const stored = records.jobs.find((job) => job.id === id);
    if (id !== undefined && !stored) throw new ValidationError('This job no longer exists.');
    if (firstDay && stored?.lastDay && firstDay > stored.lastDay) {
      const message = `This job ended on ${formatErrorDate(toDayNumber(stored.lastDay))}.`;
      throw new ValidationError(message, 'firstDay');
    }
    const jobId = id ?? context.createId();
    const actions = [saveItem('jobs', { lastDay: null, ...stored, id: jobId, firstDay, name })];

    const storedRotation = findFirstRotation(records.rotations, jobId);
    const followFirstDay = (date?: IsoDate) =>
      date === undefined || date === stored?.firstDay ? (firstDay ?? date) : date;
    const startDate = followFirstDay(storedRotation?.startDate);
    const effectiveFrom = followFirstDay(storedRotation?.effectiveFrom);
    if (rotation) {
      if (!startDate || !effectiveFrom) throw new ValidationError('Enter a date.', 'firstDay');
      const fields = { ...storedRotation, ...rotation, jobId, startDate, effectiveFrom };
      actions.push(saveItem('rotations', { createdAt: context.timestamp, ...fields }));
    } else if (storedRotation) {
      actions.push(removeItem('rotations', storedRotation.id));
    }
    return combineActions(...actions)(records, context);
  };
}

function mapShiftsToJobIds(records: Records): Map<Shift, string> {
  return new Map(
    getSchedule(records).cycles.flatMap(({ shifts, rotation }) =>
      shifts.map(({ shift }) => [shift, rotation.jobId] as const),
    ),
  );
}

/** Throws if a future shift applies to a different job than it does in `previousRecords`. */
function assertShiftsKeepJob(previousRecords: Records): RecordsAction {
  return (records, { today }) => {
    const previousJobIds = mapShiftsToJobIds(previousRecords);
    for (const [shift, jobId] of mapShiftsToJobIds(records)) {
      const actualDay = toDayNumber(shift.actualDate);
      if (actualDay > today && previousJobIds.has(shift) && previousJobIds.get(shift) !== jobId) {
        const message = `You moved a crew change to ${formatErrorDate(actualDay)} for the other job. Remove that move first.`;
        throw new ValidationError(message, 'firstDay');
      }
    }
    return {};
  };
}

/** Ends the previous job and starts the next one, or corrects such a change. */
export function saveJobChange(change: JobChange): RecordsAction {
  return (records, context) => {
    const { id, previousLastDay, firstDay } = change;
    assertDateAllowed(previousLastDay, context.today, 'previousLastDay');
    assertDateAllowed(firstDay, context.today, 'firstDay');
    const previous = findPreviousJob(records.jobs, id);
    if (previous) assertJobDates(records, previous, change);

    const actions: RecordsAction[] = [];
    if (id !== undefined || firstDay !== null) actions.push(saveJob(change));
    if (previous && previousLastDay && previousLastDay !== previous.lastDay) {
      actions.push(endJob(previous, previousLastDay));
    }
    return combineActions(...actions, assertShiftsKeepJob(records))(records, context);
  };
}

/** Returns, by collection, the records that mean nothing without `job`. */
export function listJobRecords(records: Records, job: Job): [CollectionKey, { id: string }[]][] {
  const isInJob = (date: IsoDate) => isInRange(toDayNumber(date), getJobRange(job));
  return [
    ...JOB_COLLECTION_KEYS.map((key): [CollectionKey, { id: string }[]] => [
      key,
      filterByJob<{ id: string; jobId: string }>(records[key], job.id),
    ]),
    ['shifts', records.shifts.filter(({ scheduledDate }) => isInJob(scheduledDate))],
    ['assignments', records.assignments.filter(({ from }) => isInJob(from))],
    ['events', records.events.filter(({ id }) => id === job.departureEventId)],
  ];
}

/** Removes job `id` with its records. If it was the last job, the one before it goes on. */
export function removeJob(id: string): RecordsAction {
  return (records, context) => {
    const job = records.jobs.find((candidate) => candidate.id === id);
    if (!job) return {};
    const removals = listJobRecords(records, job).map(([key, items]): RecordsAction => {
      const removedItems = new Set(items);
      return () => ({ [key]: records[key].filter((item) => !removedItems.has(item)) });
    });
    const previous = sortJobs(records.jobs).at(-1) === job && findPreviousJob(records.jobs, id);
    return combineActions(
      ...removals,
      removeItem('jobs', id),
      ...(previous ? [reopenJob(previous)] : []),
    )(records, context);
  };
}
