import { memoizeLast } from '@/lib/memoize';

import { MAX_PAYDAY_MOVE } from './businessDays';
import { listPayConflicts } from './payConflicts';
import {
  getDateParts,
  getYearRange,
  intersectRanges,
  isInRange,
  type DayNumber,
  type DayRange,
} from '../dates';
import type { Records } from '../records';
import {
  buildJobCalendars,
  compareByPayday,
  findCheckPeriod,
  getPaydayRange,
  listCheckPeriods,
  type CheckPeriod,
} from './checkPeriods';
import { createJobLedger, type JobPayRecords, type OpeningBalances } from './jobLedger';
import type { Paycheck } from './paycheck';
import { filterByJob } from '../schedule/jobs';
import type { Schedule } from '../schedule/schedule';

export type PayRecords = JobPayRecords & Pick<Records, 'jobs' | 'payCalendars'>;
export type PayLedger = ReturnType<typeof createPayLedger>;

interface LedgerCache {
  balancesByJob: Map<string, OpeningBalances>;
  checksByYear: Map<number, Paycheck[]>;
}

/** Within one calendar, consecutive paydays are never further apart than this. */
const MAX_PAYDAY_GAP = 40;

const MAX_PERIOD_LENGTH = 31;

/** Returns the earliest payday of a check that counts `day`: one can come as its period starts. */
export function getEarliestPayday(day: DayNumber): DayNumber {
  return day - MAX_PERIOD_LENGTH - MAX_PAYDAY_MOVE;
}

function filterJobRecords(records: JobPayRecords, jobId: string): JobPayRecords {
  return {
    payTerms: filterByJob(records.payTerms, jobId),
    deductions: filterByJob(records.deductions, jobId),
    withholdings: filterByJob(records.withholdings, jobId),
    extraPay: filterByJob(records.extraPay, jobId),
    stubs: filterByJob(records.stubs, jobId),
  };
}

/** Computes the checks of every job on demand. It starts from `cache`, and adds to it. */
export function createPayLedger(
  records: PayRecords,
  schedule: Schedule,
  cache: LedgerCache = { balancesByJob: new Map(), checksByYear: new Map() },
) {
  const jobs = schedule.jobs.map(({ job }) => {
    const calendars = buildJobCalendars(job, records);
    const openingBalances: OpeningBalances = cache.balancesByJob.get(job.id) ?? new Map();
    const getLedger = memoizeLast(() =>
      createJobLedger(calendars, filterJobRecords(records, job.id), schedule, openingBalances),
    );
    return {
      id: job.id,
      calendars,
      paydayRange: getPaydayRange(calendars),
      openingBalances,
      getLedger,
    };
  });
  const allCalendars = jobs.flatMap((job) => job.calendars);

  function listChecksOfYear(year: number): Paycheck[] {
    const checks =
      cache.checksByYear.get(year) ??
      jobs
        .filter(({ paydayRange }) => intersectRanges(paydayRange, getYearRange(year)))
        .flatMap(({ getLedger }) => getLedger().listChecksOfYear(year))
        .sort(compareByPayday);
    cache.checksByYear.set(year, checks);
    return checks;
  }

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
    listConflicts: () =>
      listPayConflicts(
        records.jobs,
        records.payCalendars,
        records.payTerms,
        records.extraPay,
        records.stubs,
      ),
    /** Returns the results so far that no change from `day` on can affect. */
    copyCacheBefore(day: DayNumber): LedgerCache {
      const startsUnaffected = (year: number) => getYearRange(year).from <= getEarliestPayday(day);
      return {
        balancesByJob: new Map(
          jobs.map(({ id, openingBalances }) => [
            id,
            new Map([...openingBalances].filter(([year]) => startsUnaffected(year))),
          ]),
        ),
        checksByYear: new Map(
          [...cache.checksByYear].filter(([year]) => startsUnaffected(year + 1)),
        ),
      };
    },
  };
}
