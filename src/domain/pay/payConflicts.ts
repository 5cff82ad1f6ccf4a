import { groupItems } from '@/lib/grouping';
import { memoizeLast } from '@/lib/memoize';
import { sortByText } from '@/lib/sorting';

import type { Conflict } from '../conflicts';
import { toDayNumber } from '../dates';
import type { Records } from '../records';
import { buildJobCalendars, findCountedDays } from './checkPeriods';
import { findInterval } from '../timeline';

const NO_CHECK_REASON = 'No check of its job covers this date.';
const SUPERSEDED_REASON = 'Its check has a later stub, which counts instead.';

/** Returns the extra pay and stubs that count on no check. They do not depend on the schedule. */
export const listPayConflicts = memoizeLast(
  (
    jobs: Records['jobs'],
    payCalendars: Records['payCalendars'],
    payTerms: Records['payTerms'],
    extraPay: Records['extraPay'],
    stubs: Records['stubs'],
  ): Conflict[] => {
    const calendarsByJob = new Map(
      jobs.map((job) => [job.id, buildJobCalendars(job, { payCalendars, payTerms })]),
    );
    const conflicts: Conflict[] = [];
    for (const record of extraPay) {
      const day = toDayNumber(record.date);
      if (!findInterval(calendarsByJob.get(record.jobId) ?? [], day)) {
        conflicts.push({ key: 'extraPay', record, days: [day], reason: NO_CHECK_REASON });
      }
    }

    const sortedStubs = sortByText(stubs, ({ periodEnd }) => periodEnd);
    for (const [jobId, jobStubs] of groupItems(sortedStubs, (stub) => stub.jobId)) {
      const days = jobStubs.map(({ periodEnd }) => toDayNumber(periodEnd));
      jobStubs.forEach((record, index) => {
        const day = days[index]!;
        const period = findCountedDays(calendarsByJob.get(jobId) ?? [], day);
        if (period && period.to < (days[index + 1] ?? Infinity)) return;
        conflicts.push({
          key: 'stubs',
          record,
          days: [day],
          reason: period ? SUPERSEDED_REASON : NO_CHECK_REASON,
        });
      });
    }
    return conflicts;
  },
);
