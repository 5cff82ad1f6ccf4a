import { sortByText } from '@/lib/sorting';

import { toDayRange, type DayNumber, type DayRange } from '../dates';
import type { Job, Rotation } from '../records/schedule';

export function sortJobs(jobs: readonly Job[]): Job[] {
  return sortByText(jobs, ({ firstDay }) => firstDay ?? '');
}

/** An end that the job does not state is infinite. */
export function getJobRange({ firstDay, lastDay }: Job): DayRange {
  return toDayRange(firstDay, lastDay);
}

/** Returns the job that holds `day`, else the next job, else the last one. */
export function findCurrentJob(jobs: readonly Job[], day: DayNumber): Job | undefined {
  const sorted = sortJobs(jobs);
  return sorted.find((job) => day <= getJobRange(job).to) ?? sorted.at(-1);
}

export function filterByJob<Item extends { jobId: string }>(
  items: readonly Item[],
  jobId: string | undefined,
): Item[] {
  return items.filter((item) => item.jobId === jobId);
}

/** Returns the job before job `id` or, without `id`, the job that a new one would follow. */
export function findPreviousJob(jobs: readonly Job[], id: string | undefined): Job | undefined {
  const sorted = sortJobs(jobs);
  return id === undefined ? sorted.at(-1) : sorted[sorted.findIndex((job) => job.id === id) - 1];
}

export function findFirstRotation(rotations: readonly Rotation[], jobId: string | undefined) {
  return sortByText(filterByJob(rotations, jobId), ({ effectiveFrom }) => effectiveFrom).at(0);
}
