import { addMonths, type DayNumber, type DayRange, toDayRange } from '../dates';
import { buildServiceReport, countLoggedDays } from './report';
import type { ServiceLog } from './serviceLog';
import type { Job } from '../records/schedule';
import type { Settings } from '../records/settings';
import { isServed } from '../schedule/dayKinds';
import { getDayStatus } from '../schedule/schedule';

/** A letter is easiest to get while still on the payroll. */
const JOB_END_LEAD_DAYS = 14;
const LETTER_INTERVAL_MONTHS = 12;

export interface LetterSuggestion {
  reason: 'jobEnd' | 'yearly';
  job: Job;
}

/** Returns the dates of the job, up to today, that have a schedule. Null if there are none. */
export function findJobServiceRange(
  { schedule }: ServiceLog,
  jobId: string | undefined,
  today: DayNumber,
): DayRange | null {
  const cycles = schedule.cycles.filter(
    ({ rotation, from }) => rotation.jobId === jobId && from <= today,
  );
  const [first, last] = [cycles[0], cycles.at(-1)];
  return first && last ? { from: first.from, to: Math.min(last.to, today) } : null;
}

/** Returns the job's dates from its first day served after its last letter, or null. */
export function findUndocumentedRange(
  log: ServiceLog,
  jobId: string | undefined,
  today: DayNumber,
): DayRange | null {
  const range = findJobServiceRange(log, jobId, today);
  if (!range) return null;
  const letterEnds = log.letterGroups.filter(({ from }) => from <= range.to).map(({ to }) => to);
  for (let day = Math.max(range.from - 1, ...letterEnds) + 1; day <= range.to; day++) {
    if (isServed(getDayStatus(log.schedule, day))) return { from: day, to: range.to };
  }
  return null;
}

/** Suggests asking for a letter on leaving a job, and after a year without one or a dismissal. */
export function findLetterSuggestion(
  log: ServiceLog,
  settings: Pick<Settings, 'letterSuggestionDismissedOn' | 'letterSuggestionDismissedJobId'>,
  today: DayNumber,
): LetterSuggestion | null {
  const { jobs } = log.schedule;
  const endedCount = jobs.filter(({ to }) => to <= today + JOB_END_LEAD_DAYS).length;
  const endedJob = jobs[endedCount - 1]?.job;
  const isEndPending = endedJob && endedJob.id !== settings.letterSuggestionDismissedJobId;
  if (isEndPending && findUndocumentedRange(log, endedJob.id, today)) {
    return { reason: 'jobEnd', job: endedJob };
  }

  const job = jobs[endedCount]?.job;
  const range = findUndocumentedRange(log, job?.id, today);
  if (!job || !range) return null;
  const dismissedDay = toDayRange(settings.letterSuggestionDismissedOn, null).from;
  const dueDay = addMonths(Math.max(range.from, dismissedDay), LETTER_INTERVAL_MONTHS);
  return dueDay <= today ? { reason: 'yearly', job } : null;
}

/** Returns the last date that a letter covers and the days served after it, or null without letters. */
export function measureSinceLastLetter(log: ServiceLog, today: DayNumber) {
  if (log.letterGroups.length === 0) return null;
  const lastDay = Math.max(...log.letterGroups.map(({ to }) => to));
  if (lastDay >= today) return { lastDay, dayCount: 0 };
  const range = { from: lastDay + 1, to: today };
  const report = buildServiceReport(log, { range, vesselName: '', today });
  return { lastDay, dayCount: countLoggedDays(report) };
}
