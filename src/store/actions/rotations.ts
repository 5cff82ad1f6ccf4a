import { addDaysToDate, isInRange, toDayNumber, type IsoDate } from '@/domain/dates';
import { assertDateAllowed, ValidationError } from '@/domain/errors';
import type { Records } from '@/domain/records';
import type { Job, Rotation } from '@/domain/records/schedule';
import { buildCycles } from '@/domain/schedule/cycles';
import { filterByJob } from '@/domain/schedule/jobs';
import type { RotationFields } from '@/domain/schedule/rotationChanges';

import { upsertItem, type ActionContext, type RecordsAction } from './action';
import { runForJob } from './jobs';

function assertRotationDates(fields: RotationFields, { today }: ActionContext): void {
  assertDateAllowed(fields.startDate, today, 'startDate');
  assertDateAllowed(fields.effectiveFrom, today, 'effectiveFrom');
}

/** Throws if a rotation from `effectiveFrom` would be in force on no day of `job`. */
function assertWithinJob(effectiveFrom: IsoDate, job: Job, otherRotations: Rotation[]): void {
  const { firstDay, lastDay } = job;
  if (lastDay !== null && effectiveFrom > lastDay) {
    const message = 'That is after this job ends. Use New job in Settings.';
    throw new ValidationError(message, 'startDate');
  }
  const endsBeforeJob =
    firstDay !== null &&
    otherRotations.some(
      (other) => effectiveFrom < other.effectiveFrom && other.effectiveFrom <= firstDay,
    );
  if (endsBeforeJob) {
    const message = 'That is before this job starts. Use Job history in Settings.';
    throw new ValidationError(message, 'startDate');
  }
}

/** Drops the days that were added by hand on dates that `changes` newly schedules, so none counts twice. */
function omitCoveredAdjustments(records: Records, changes: Partial<Records>): Partial<Records> {
  const previousStart = buildCycles(records)[0]?.from ?? -Infinity;
  const start = buildCycles({ ...records, ...changes })[0]?.from ?? Infinity;
  const adjustments = records.adjustments.filter(
    ({ date, days }) =>
      days <= 0 || !isInRange(toDayNumber(date), { from: start, to: previousStart - 1 }),
  );
  return { ...changes, adjustments };
}

/** Adds a rotation to the job of its start date. It replaces only one that takes effect that day. */
export function changeRotation(fields: RotationFields): RecordsAction {
  return runForJob(
    (jobId) =>
      ({ jobs, rotations }, context) => {
        assertRotationDates(fields, context);
        const job = jobs.find(({ id }) => id === jobId)!;
        const jobRotations = filterByJob(rotations, jobId);
        assertWithinJob(fields.effectiveFrom, job, jobRotations);
        const replaced = jobRotations.find(
          ({ effectiveFrom }) => effectiveFrom === fields.effectiveFrom,
        );
        const id = replaced?.id ?? context.createId();
        const startsJobEarlier =
          jobRotations.length === 0 && job.firstDay !== null && fields.startDate < job.firstDay;
        return {
          jobs: startsJobEarlier ? upsertItem(jobs, { ...job, firstDay: fields.startDate }) : jobs,
          rotations: upsertItem(rotations, { ...fields, id, jobId, createdAt: context.timestamp }),
        };
      },
    toDayNumber(fields.startDate),
  );
}

/** Replaces the fields of rotation `id`. A job that began with the rotation still does. */
export function correctRotation(id: string, fields: RotationFields): RecordsAction {
  return (records, context) => {
    const { jobs, rotations } = records;
    assertRotationDates(fields, context);
    const rotation = rotations.find((candidate) => candidate.id === id);
    if (!rotation) throw new ValidationError('This rotation no longer exists.');
    const job = jobs.find((candidate) => candidate.id === rotation.jobId)!;
    const otherRotations = filterByJob(rotations, job.id).filter((other) => other !== rotation);
    assertWithinJob(fields.effectiveFrom, job, otherRotations);

    const otherDates = otherRotations.map(({ effectiveFrom }) => effectiveFrom);
    if (otherDates.includes(fields.effectiveFrom)) {
      throw new ValidationError('Another rotation begins on this date.', 'startDate');
    }
    const beginsJob =
      job.firstDay === rotation.effectiveFrom &&
      otherDates.every((date) => date > fields.effectiveFrom);
    return omitCoveredAdjustments(records, {
      jobs: beginsJob ? upsertItem(jobs, { ...job, firstDay: fields.effectiveFrom }) : jobs,
      rotations: upsertItem(rotations, { ...rotation, ...fields, id }),
    });
  };
}

/** Makes the first rotation take effect on `date`, or after the latest letter that ends before it. */
export function extendRotationBack(date: IsoDate): RecordsAction {
  return (records) => {
    const first = buildCycles(records)[0]?.rotation;
    if (!first) throw new ValidationError('Set up your rotation first.');
    const effectiveFrom = records.letters
      .filter(({ from }) => from < first.effectiveFrom)
      .map(({ to, groupTo }) => addDaysToDate(groupTo ?? to, 1))
      .reduce((latest, candidate) => (candidate > latest ? candidate : latest), date);
    if (effectiveFrom >= first.effectiveFrom) return {};
    return omitCoveredAdjustments(records, {
      rotations: upsertItem(records.rotations, { ...first, effectiveFrom }),
    });
  };
}
