import { groupItems } from '@/lib/grouping';

import { getDateParts, getMonthRange, isInRange, type DayNumber, type DayRange } from '../dates';
import type { Adjustment } from '../records/seaService';
import type { Service } from '../records/service';
import { isServed } from '../schedule/dayKinds';
import { resolveDays, type ResolvedDay } from '../schedule/schedule';
import { findInterval } from '../timeline';
import { cutsThroughLetter, listCountedRanges, listUnknownRanges } from './coverage';
import { spreadLetterDays, type LetterInterval } from './letters';
import { findService, getDayCredit, type ServiceLog } from './serviceLog';
import { searchVessels } from './vessels';

export interface ServiceQuery {
  range: DayRange;
  /** Selects the saved vessels that match it. If no vessel is saved, it only labels the record. */
  vesselName: string;
  /** Selects one vessel, in place of `vesselName`. */
  vesselId?: string | null;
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
  /** True if `total` includes only a part of a letter. */
  isApproximate: boolean;
  /** The parts of the range with no schedule and no letter. */
  unknownRanges: DayRange[];
  /** Every calendar month that overlaps the range. It is unknown if nothing is recorded for it. */
  months: (DayRange & { dayCount: number; isUnknown: boolean })[];
  intervals: ServiceInterval[];
  adjustments: { day: DayNumber; adjustment: Adjustment }[];
  /** The letter rows that count in the range, with the days that each adds. */
  letters: (LetterInterval & { dayCount: number })[];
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
    months.push({ ...month, dayCount: 0, isUnknown: false });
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

function createVesselFilter({ vessels }: ServiceLog, { vesselId, vesselName }: ServiceQuery) {
  if (!vesselId && (vessels.length === 0 || vesselName.trim() === '')) return () => true;
  const ids = vesselId ? [vesselId] : searchVessels(vessels, vesselName).map(({ id }) => id);
  return (service: Service | null) => ids.includes(service?.vesselId ?? '');
}

export function buildServiceReport(log: ServiceLog, query: ServiceQuery): ServiceReport {
  const { range, today } = query;
  const isIncluded = createVesselFilter(log, query);
  const letterRows = log.letters.filter(({ letter }) => isIncluded(letter.service));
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
    isApproximate: cutsThroughLetter(log, letterRows, range),
    unknownRanges: listUnknownRanges(log, range),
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

  for (const interval of letterRows) {
    const { letter } = interval;
    const totalBefore = report.total;
    for (const gap of listCountedRanges(log, interval, range)) {
      for (let day = gap.from; day <= gap.to; day++) {
        addToTotals(day, spreadLetterDays(interval, { from: day, to: day }), letter.service);
      }
    }
    const dayCount = report.total - totalBefore;
    report.terms.letters += dayCount;
    if (dayCount > 0) report.letters.push({ ...interval, dayCount });
  }

  for (const month of report.months) {
    const unknown = findInterval(report.unknownRanges, Math.max(month.from, range.from));
    month.isUnknown =
      month.dayCount === 0 && !!unknown && unknown.to >= Math.min(month.to, range.to);
  }
  return report;
}

/** Returns the signed terms whose sum is `report.total`, without unused optional ones. */
export function listSumTerms({ terms }: ServiceReport) {
  return (Object.keys(SUM_TERM_LABELS) as (keyof SumTerms)[])
    .filter((name) => terms[name] !== 0 || !OPTIONAL_TERMS.includes(name))
    .map((name) => ({ name, label: SUM_TERM_LABELS[name], dayCount: terms[name] }));
}

export function groupMonthsByYear(allMonths: ServiceReport['months']) {
  const monthsByYear = groupItems(allMonths, ({ from }) => getDateParts(from).year);
  return [...monthsByYear].map(([year, months]) => ({
    year,
    months,
    dayCount: months.reduce((sum, { dayCount }) => sum + dayCount, 0),
    isUnknown: months.every(({ isUnknown }) => isUnknown),
  }));
}
