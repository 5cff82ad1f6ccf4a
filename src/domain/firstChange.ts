import isEqual from 'fast-deep-equal';

import { toDayRange, type DayNumber, type IsoDate } from './dates';
import type { Records } from './records';
import type { Deduction } from './records/pay';
import type { Job } from './records/schedule';
import { getCrewChangeDay } from './schedule/cycles';
import { getJobRange } from './schedule/jobs';
import type { Schedule } from './schedule/schedule';

// Each function returns a day before which two states agree, or Infinity if they agree throughout.
// The day may be earlier than the first real difference, but never later.

/** Returns the items that only one of the lists holds, by identity. */
function listUnshared<Item>(left: Item[], right: Item[]): Item[] {
  if (left === right) return [];
  const unmatched = new Set(left);
  return [...right.filter((item) => !unmatched.delete(item)), ...unmatched];
}

/** Null stands for the beginning of time. */
function findEarliestDay(dates: (IsoDate | null)[]): DayNumber {
  return dates.reduce(
    (earliest, date) => Math.min(earliest, toDayRange(date, null).from),
    Infinity,
  );
}

function findFirstJobChange(before: Job[], after: Job[]): DayNumber {
  const changed = listUnshared(before, after);
  const days = changed.map((job) => {
    const other = changed.find((candidate) => candidate !== job && candidate.id === job.id);
    const { from, to } = getJobRange(job);
    return other?.firstDay === job.firstDay ? to : from;
  });
  return Math.min(...days);
}

/** Returns the start of the first hitch or time off whose end a shift moves in `left` only. */
function findFirstUnsharedShift(left: Schedule, right: Schedule): DayNumber {
  const days = left.cycles.map((cycle, index) => {
    const otherShifts = right.cycles[index]?.shifts;
    const moved = cycle.shifts.find(
      ({ shift }, position) => shift !== otherShifts?.[position]?.shift,
    );
    return moved ? getCrewChangeDay(cycle, moved.index - 1) : Infinity;
  });
  return Math.min(...days);
}

interface ScheduleState {
  records: Records;
  schedule: Schedule;
}

export function findFirstScheduleChange(before: ScheduleState, after: ScheduleState): DayNumber {
  if (before.schedule === after.schedule) return Infinity;
  const [left, right] = [before.records, after.records];
  return Math.min(
    findFirstJobChange(left.jobs, right.jobs),
    findEarliestDay(
      listUnshared(left.rotations, right.rotations).map((item) => item.effectiveFrom),
    ),
    findEarliestDay(listUnshared(left.events, right.events).map(({ from }) => from)),
    findFirstUnsharedShift(before.schedule, after.schedule),
    findFirstUnsharedShift(after.schedule, before.schedule),
  );
}

/** If only its amounts were edited, a deduction differs only from the dates of the edited ones. */
function listDeductionDates(deduction: Deduction, changed: Deduction[]): (IsoDate | null)[] {
  const other = changed.find(
    (item) =>
      item !== deduction &&
      item.id === deduction.id &&
      isEqual({ ...item, amounts: deduction.amounts }, deduction),
  );
  return deduction.amounts
    .filter((amount) => !other?.amounts.some((otherAmount) => isEqual(otherAmount, amount)))
    .map(({ from }) => from);
}

/** The result bounds both the counted days and the paydays on which the pay records differ. */
export function findFirstPayChange(before: Records, after: Records): DayNumber {
  const getJobStart = (jobId: string) =>
    after.jobs.find(({ id }) => id === jobId)?.firstDay ?? null;
  const deductions = listUnshared(before.deductions, after.deductions);
  const datedRecords = [
    ...listUnshared(before.payTerms, after.payTerms),
    ...listUnshared(before.withholdings, after.withholdings),
  ];
  const firstDay = findEarliestDay([
    ...datedRecords.map(({ from, jobId }) => from ?? getJobStart(jobId)),
    ...deductions.flatMap((deduction) =>
      listDeductionDates(deduction, deductions).map((from) => from ?? getJobStart(deduction.jobId)),
    ),
    ...listUnshared(before.payCalendars, after.payCalendars).map(({ jobId }) => getJobStart(jobId)),
    ...listUnshared(before.extraPay, after.extraPay).map(({ date }) => date),
    ...listUnshared(before.stubs, after.stubs).map(({ periodEnd }) => periodEnd),
  ]);
  return Math.min(firstDay, findFirstJobChange(before.jobs, after.jobs));
}

export function findFirstServiceChange(before: Records, after: Records): DayNumber {
  return findEarliestDay([
    ...listUnshared(before.assignments, after.assignments).map(({ from }) => from),
    ...listUnshared(before.adjustments, after.adjustments).map(({ date }) => date),
    ...listUnshared(before.letters, after.letters).map(({ from }) => from),
  ]);
}
