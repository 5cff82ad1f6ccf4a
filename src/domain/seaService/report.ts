import {
  getDateParts,
  getMonthRange,
  intersectRanges,
  isInRange,
  type DayNumber,
  type DayRange,
} from '../dates';
import type { Adjustment, Letter } from '../records/seaService';
import type { Service } from '../records/service';
import { isServed } from '../schedule/dayKinds';
import { resolveDays, type ResolvedDay } from '../schedule/schedule';
import { findInterval } from '../timeline';
import { listUnscheduledRanges, spreadLetterDays } from './letters';
import { findService, getDayCredit, listVesselsNamed, type ServiceLog } from './serviceLog';

export interface ServiceQuery {
  range: DayRange;
  /** Filters the report if it names a vessel. */
  vesselName: string;
  today: DayNumber;
}

/** Consecutive days served with one service. */
export interface ServiceInterval extends DayRange {
  service: Service | null;
}

/** The signed day counts whose sum is the report's total. */
export type SumTerms = Record<keyof typeof SUM_TERM_LABELS, number>;

export interface ServiceReport {
  terms: SumTerms;
  total: number;
  /** The part of `total` that is dated after today. */
  stillScheduled: number;
  credit: number;
  /** Every calendar month that overlaps the range. */
  months: (DayRange & { dayCount: number })[];
  intervals: ServiceInterval[];
  adjustments: { day: DayNumber; adjustment: Adjustment }[];
  /** The letter rows that count in the range, with the days that each adds. */
  letters: { letter: Letter; dayCount: number }[];
}

const SUM_TERM_LABELS = {
  on: 'Days on',
  homeEarly: 'Home early',
  sick: 'Sick days',
  rideOver: 'Ride-over',
  traded: 'Traded days',
  paidAshore: 'Paid ashore',
  adjustments: 'Adjustments',
  letters: 'Company letters',
};
const OPTIONAL_TERMS: (keyof SumTerms)[] = ['traded', 'paidAshore', 'letters'];

function listMonths(range: DayRange): ServiceReport['months'] {
  const months: ServiceReport['months'] = [];
  for (let day = range.from; day <= range.to;) {
    const month = getMonthRange(day);
    months.push({ ...month, dayCount: 0 });
    day = month.to + 1;
  }
  return months;
}

function addDayToTerms(terms: SumTerms, { status, scheduledStatus, absence }: ResolvedDay): void {
  if (status === 'rideOver') terms.rideOver++;
  if (status === 'tradeOn') terms.traded++;
  if (scheduledStatus !== 'on') return;
  terms.on++;
  if (absence) terms.homeEarly--;
  else if (status === 'tradeOff') terms.traded--;
  else if (status === 'sick' || status === 'paidAshore') terms[status]--;
}

export function buildServiceReport(
  log: ServiceLog,
  { range, vesselName, today }: ServiceQuery,
): ServiceReport {
  const vesselIds = listVesselsNamed(log, vesselName).map(({ id }) => id);
  const isIncluded = (service: Service | null) =>
    vesselIds.length === 0 || vesselIds.includes(service?.vesselId ?? '');
  const report: ServiceReport = {
    terms: {
      on: 0,
      homeEarly: 0,
      sick: 0,
      rideOver: 0,
      traded: 0,
      paidAshore: 0,
      adjustments: 0,
      letters: 0,
    },
    total: 0,
    stillScheduled: 0,
    credit: 0,
    months: listMonths(range),
    intervals: [],
    adjustments: [],
    letters: [],
  };

  function addToTotals(day: DayNumber, dayCount: number, service: Service | null): void {
    report.total += dayCount;
    report.credit += dayCount * getDayCredit(service);
    if (day > today) report.stillScheduled += dayCount;
    findInterval(report.months, day)!.dayCount += dayCount;
  }

  resolveDays(log.schedule, range).forEach((resolved, index) => {
    const day = range.from + index;
    const service = findService(log, day, resolved);
    if (!isIncluded(service)) return;
    addDayToTerms(report.terms, resolved);
    if (!isServed(resolved.status)) return;

    addToTotals(day, 1, service);
    const interval = report.intervals.at(-1);
    if (interval?.to === day - 1 && interval.service === service) interval.to = day;
    else report.intervals.push({ from: day, to: day, service });
  });

  for (const { day, adjustment } of log.adjustments) {
    if (!isInRange(day, range) || !isIncluded(adjustment.service)) continue;
    report.adjustments.push({ day, adjustment });
    report.terms.adjustments += adjustment.days;
    addToTotals(day, adjustment.days, adjustment.service);
  }

  for (const interval of log.letters) {
    const { letter } = interval;
    const overlap = isIncluded(letter.service) && intersectRanges(interval, range);
    const totalBefore = report.total;
    for (const gap of overlap ? listUnscheduledRanges(log.schedule, overlap) : []) {
      for (let day = gap.from; day <= gap.to; day++) {
        addToTotals(day, spreadLetterDays(interval, { from: day, to: day }), letter.service);
      }
    }
    const dayCount = report.total - totalBefore;
    report.terms.letters += dayCount;
    if (dayCount > 0) report.letters.push({ letter, dayCount });
  }
  return report;
}

/** Returns the signed terms whose sum is `report.total`, without unused optional ones. */
export function listSumTerms({ terms }: ServiceReport) {
  return (Object.keys(SUM_TERM_LABELS) as (keyof SumTerms)[])
    .filter((name) => terms[name] !== 0 || !OPTIONAL_TERMS.includes(name))
    .map((name) => ({ name, label: SUM_TERM_LABELS[name], dayCount: terms[name] }));
}

export function groupMonthsByYear(months: ServiceReport['months']) {
  const years: { year: number; months: ServiceReport['months']; dayCount: number }[] = [];
  for (const month of months) {
    const { year } = getDateParts(month.from);
    if (years.at(-1)?.year !== year) years.push({ year, months: [], dayCount: 0 });
    const group = years.at(-1)!;
    group.months.push(month);
    group.dayCount += month.dayCount;
  }
  return years;
}
