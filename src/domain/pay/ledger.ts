import { memoizeByKey, memoizeLast } from '@/lib/memoize';

import { getDateParts, isInRange, type DayNumber, type DayRange } from '../dates';
import type { Records } from '../records';
import {
  buildCalendarTimeline,
  compareByPayday,
  findCheckPeriod,
  getPaydayRange,
  listCheckPeriods,
  type CheckPeriod,
} from './checkPeriods';
import { createJobLedger, type JobPayRecords } from './jobLedger';
import type { Paycheck } from './paycheck';
import { filterByJob } from '../schedule/jobs';
import type { Schedule } from '../schedule/schedule';

export type PayRecords = JobPayRecords & Pick<Records, 'payCalendars'>;
export type PayLedger = ReturnType<typeof createPayLedger>;

/** Within one calendar, consecutive paydays are never further apart than this. */
const MAX_PAYDAY_GAP = 40;

/** Computes the checks of every job on demand. A job has checks once it has a calendar and terms. */
export function createPayLedger(records: PayRecords, schedule: Schedule) {
  const jobs = schedule.jobs.map(({ job }) => {
    const jobRecords: JobPayRecords = {
      payTerms: filterByJob(records.payTerms, job.id),
      deductions: filterByJob(records.deductions, job.id),
      withholdings: filterByJob(records.withholdings, job.id),
      extraPay: filterByJob(records.extraPay, job.id),
      stubs: filterByJob(records.stubs, job.id),
    };
    const calendars =
      jobRecords.payTerms.length > 0
        ? buildCalendarTimeline(job, filterByJob(records.payCalendars, job.id))
        : [];
    return { id: job.id, calendars, ledger: createJobLedger(calendars, jobRecords, schedule) };
  });
  const allCalendars = jobs.flatMap((job) => job.calendars);

  const listChecksOfYear = memoizeByKey((year: number): Paycheck[] =>
    jobs.flatMap(({ ledger }) => ledger.listChecksOfYear(year)).sort(compareByPayday),
  );

  /** Returns the checks whose payday is in the finite `range`. */
  function listChecks(range: DayRange): Paycheck[] {
    const checks: Paycheck[] = [];
    for (let year = getDateParts(range.from).year; year <= getDateParts(range.to).year; year++) {
      checks.push(...listChecksOfYear(year).filter((check) => isInRange(check.payday, range)));
    }
    return checks;
  }

  /** Returns the first payday on or after `day`, or null. It computes no check. */
  function findNextPayday(day: DayNumber): DayNumber | null {
    const paydays = allCalendars.flatMap((calendar) => {
      const from = Math.max(day, getPaydayRange([calendar]).from);
      return listCheckPeriods([calendar], { from, to: from + MAX_PAYDAY_GAP })[0]?.payday ?? [];
    });
    return paydays.length > 0 ? Math.min(...paydays) : null;
  }

  return {
    /** From the first payday to the last, which is Infinity for a job that goes on. Null without pay. */
    paydayRange: allCalendars.length > 0 ? getPaydayRange(allCalendars) : null,
    listChecksOfYear,
    listChecks,
    findNextPayday,
    /** Returns the periods whose payday is in `range`. It computes no check. */
    listPeriods: (range: DayRange): CheckPeriod[] => listCheckPeriods(allCalendars, range),
    /** Returns the period whose counted days hold `day`, or null. */
    findPeriod: (day: DayNumber) => findCheckPeriod(allCalendars, day),
    listConflicts: memoizeLast(() => jobs.flatMap(({ ledger }) => ledger.listConflicts())),
  };
}
