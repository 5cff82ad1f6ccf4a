import { groupItems } from '@/lib/grouping';

import { getDateParts, getMonthRange, isInRange, type DayNumber, type DayRange } from '../dates';
import { ValidationError } from '../errors';
import type { Adjustment } from '../records/seaService';
import type { Service } from '../records/service';
import { isServed } from '../schedule/dayKinds';
import { resolveDays } from '../schedule/schedule';
import { findInterval } from '../timeline';
import { isBulkAdjustment, isScheduleCorrection } from './adjustments';
import { cutsThroughLetter, listCountedRanges, listUnknownRanges } from './coverage';
import { spreadLetterDays, type LetterInterval } from './letters';
import { findService, getDayCredit, type ServiceLog } from './serviceLog';
import { addDayToTerms, EMPTY_SUM_TERMS, type SumTerms } from './sumTerms';
import { searchVessels } from './vessels';

export interface ServiceQuery {
  range: DayRange;
  /** Selects the saved vessels that match it. If no vessel is saved, it only labels the record. */
  vesselName: string;
  /** Selects one vessel, in place of `vesselName`. */
  vesselId?: string | null;
  /** For one hitch or job: omits the adjustments that do not correct the range's scheduled days. */
  omitsOtherService?: boolean;
  today: DayNumber;
}

/** Consecutive days served with one service. */
export interface ServiceInterval extends DayRange {
  service: Service | null;
}

export interface ServiceReport {
  /** The vessels whose days it counts. Null if it counts every day. */
  vesselIds: string[] | null;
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
  /** The days of the adjustments that `omitsOtherService` excludes from every other field. */
  omittedDayCount: number;
  /** The letter rows that count in the range, with the days that each adds. */
  letters: (LetterInterval & { dayCount: number })[];
}

function listMonths(range: DayRange): ServiceReport['months'] {
  const months: ServiceReport['months'] = [];
  for (let day = range.from; day <= range.to;) {
    const month = getMonthRange(day);
    months.push({ ...month, dayCount: 0, isUnknown: false });
    day = month.to + 1;
  }
  return months;
}

function findSelectedVesselIds({ vessels }: ServiceLog, { vesselId, vesselName }: ServiceQuery) {
  if (vesselId) return [vesselId];
  if (vessels.length === 0 || vesselName.trim() === '') return null;
  return searchVessels(vessels, vesselName).map(({ id }) => id);
}

export function buildServiceReport(log: ServiceLog, query: ServiceQuery): ServiceReport {
  const { range, today } = query;
  const vesselIds = findSelectedVesselIds(log, query);
  const isIncluded = (service: Service | null) =>
    !vesselIds || vesselIds.includes(service?.vesselId ?? '');
  const letterRows = log.letters.filter(({ letter }) => isIncluded(letter.service));
  const report: ServiceReport = {
    vesselIds,
    terms: { ...EMPTY_SUM_TERMS },
    total: 0,
    stillScheduled: 0,
    credit: 0,
    isApproximate: cutsThroughLetter(log, letterRows, range),
    unknownRanges: listUnknownRanges(log, range),
    months: listMonths(range),
    intervals: [],
    adjustments: [],
    omittedDayCount: 0,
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

  const servedVesselIds = new Set(report.intervals.map(({ service }) => service?.vesselId ?? null));
  for (const { day, adjustment } of log.adjustments) {
    if (!isInRange(day, range) || !isIncluded(adjustment.service)) continue;
    if (query.omitsOtherService && !isScheduleCorrection(adjustment, servedVesselIds)) {
      report.omittedDayCount += adjustment.days;
      continue;
    }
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

/** Returns the total without bulk adjustments, whose days were served on other dates. */
export function countLoggedDays({ total, adjustments }: ServiceReport): number {
  return adjustments
    .filter(({ adjustment }) => isBulkAdjustment(adjustment))
    .reduce((dayCount, { adjustment }) => dayCount - adjustment.days, total);
}

/** Returns the part of the query's range up to today, which is all that an export may hold. */
export function requirePastRange({ range, today }: ServiceQuery): DayRange {
  if (range.from > today) {
    throw new ValidationError('A record holds only days up to today, and this range starts later.');
  }
  return { from: range.from, to: Math.min(range.to, today) };
}

export function formatTotal(dayCount: number, isApproximate: boolean): string {
  return isApproximate ? `about ${dayCount}` : String(dayCount);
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
