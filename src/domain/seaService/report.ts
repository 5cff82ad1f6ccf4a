import { getDateParts, getMonthRange, isInRange, type DayNumber, type DayRange } from '../dates';
import type { Adjustment, Assignment } from '../records/seaService';
import { getScheduledStatus, listDayStatuses } from '../schedule/schedule';
import { findInterval } from '../timeline';
import {
  findAssignment,
  getDayCredit,
  isServed,
  listVesselAssignments,
  type ServiceLog,
} from './serviceLog';

export interface ServiceQuery {
  range: DayRange;
  /** Filters the report if it names an assigned vessel. */
  vesselName: string;
  today: DayNumber;
}

/** Consecutive days served under one assignment. */
export interface ServiceStretch extends DayRange {
  assignment: Assignment | null;
}

/** `total` = `onDays` − `earlyDays` − `sickDays` + `rideOverDays` + `adjustmentDays`. */
export interface ServiceReport {
  onDays: number;
  earlyDays: number;
  sickDays: number;
  rideOverDays: number;
  adjustmentDays: number;
  total: number;
  /** The part of `total` that is dated after today. */
  stillScheduled: number;
  credit: number;
  /** Every calendar month that overlaps the range. */
  months: (DayRange & { dayCount: number })[];
  stretches: ServiceStretch[];
  adjustments: { day: DayNumber; adjustment: Adjustment; assignment: Assignment | null }[];
}

function listMonths(range: DayRange): ServiceReport['months'] {
  const months: ServiceReport['months'] = [];
  for (let day = range.from; day <= range.to;) {
    const month = getMonthRange(day);
    months.push({ ...month, dayCount: 0 });
    day = month.to + 1;
  }
  return months;
}

export function buildServiceReport(
  log: ServiceLog,
  { range, vesselName, today }: ServiceQuery,
): ServiceReport {
  const filter = new Set<Assignment | null>(listVesselAssignments(log, vesselName));
  const isIncluded = (assignment: Assignment | null) => filter.size === 0 || filter.has(assignment);
  const report: ServiceReport = {
    onDays: 0,
    earlyDays: 0,
    sickDays: 0,
    rideOverDays: 0,
    adjustmentDays: 0,
    total: 0,
    stillScheduled: 0,
    credit: 0,
    months: listMonths(range),
    stretches: [],
    adjustments: [],
  };

  function addToTotals(day: DayNumber, dayCount: number, credit: number): void {
    report.total += dayCount;
    report.credit += credit;
    if (day > today) report.stillScheduled += dayCount;
    findInterval(report.months, day)!.dayCount += dayCount;
  }

  listDayStatuses(log.schedule, range).forEach((status, index) => {
    const day = range.from + index;
    const assignment = findAssignment(log, day);
    if (!isIncluded(assignment)) return;

    if (getScheduledStatus(log.schedule, day) === 'on') {
      report.onDays++;
      if (status === 'sick') report.sickDays++;
      else if (status !== 'on') report.earlyDays++;
    }
    if (status === 'rideOver') report.rideOverDays++;
    if (!isServed(status)) return;

    addToTotals(day, 1, getDayCredit(assignment));
    const stretch = report.stretches.at(-1);
    if (stretch?.to === day - 1 && stretch.assignment === assignment) stretch.to = day;
    else report.stretches.push({ from: day, to: day, assignment });
  });

  for (const { day, adjustment } of log.adjustments) {
    const assignment = findAssignment(log, day);
    if (!isInRange(day, range) || !isIncluded(assignment)) continue;
    report.adjustments.push({ day, adjustment, assignment });
    report.adjustmentDays += adjustment.days;
    addToTotals(day, adjustment.days, adjustment.days);
  }
  return report;
}

/** Returns the signed terms whose sum is `report.total`. */
export function listSumTerms(report: ServiceReport) {
  return [
    { label: 'Days on', sign: '', dayCount: report.onDays },
    { label: 'Home early', sign: '−', dayCount: report.earlyDays },
    { label: 'Sick days', sign: '−', dayCount: report.sickDays },
    { label: 'Ride-over', sign: '+', dayCount: report.rideOverDays },
    {
      label: 'Adjustments',
      sign: report.adjustmentDays < 0 ? '−' : '+',
      dayCount: Math.abs(report.adjustmentDays),
    },
  ];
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
