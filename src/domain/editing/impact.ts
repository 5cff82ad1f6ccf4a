import type { Conflict } from '../conflicts';
import {
  getAllowedRange,
  getNextTwelveMonths,
  intersectRanges,
  type DayNumber,
  type DayRange,
} from '../dates';
import { hasSameCollections, PAY_KEYS, SERVICE_KEYS, type Figures } from '../figures';
import { MAX_PAYDAY_MOVE } from '../pay/businessDays';
import type { Cents } from '../pay/money';
import type { Paycheck } from '../pay/paycheck';
import type { CollectionKey } from '../records';
import { getCrewChangeDay } from '../schedule/cycles';
import type { DayStatus } from '../schedule/dayKinds';
import { getFirstScheduledDay, resolveDays, type Schedule } from '../schedule/schedule';
import { listDailyService } from '../seaService/dailyService';
import { getDayCredit, type ServiceLog } from '../seaService/serviceLog';

const MAX_PERIOD_LENGTH = 31;

export interface DayChange {
  day: DayNumber;
  before: DayStatus;
  after: DayStatus;
}

/** The change in what is paid on one payday. */
export interface CheckChange {
  payday: DayNumber;
  existence: 'added' | 'removed' | 'kept';
  grossDifference: Cents;
  netDifference: Cents;
}

/** What an action moves. Lists are in date order, and reach at least 12 months past today. */
export interface Impact {
  before: Figures;
  after: Figures;
  today: DayNumber;
  days: DayChange[];
  checks: CheckChange[];
  /** The changes in days served and in credit, up to today. */
  seaDayDifference: number;
  creditDifference: number;
  /** The records that count less than before. */
  newConflicts: Conflict[];
}

/** Returns the first day that resolves differently, or Infinity. It may err on the early side. */
function findFirstTouchedDay(before: Schedule, after: Schedule): DayNumber {
  if (before === after) return Infinity;
  let firstDay = Infinity;
  const touchDay = (day = Infinity) => (firstDay = Math.min(firstDay, day));

  for (const [left, right] of [
    [before, after],
    [after, before],
  ] as const) {
    if (left.jobs.some(({ job }, index) => job !== right.jobs[index]?.job)) {
      touchDay(getFirstScheduledDay(left) ?? undefined);
      touchDay(getFirstScheduledDay(right) ?? undefined);
    }
    left.cycles.forEach((cycle, index) => {
      const other = right.cycles[index];
      if (cycle.rotation !== other?.rotation) return touchDay(cycle.from);
      const moved = cycle.shifts.find(
        ({ shift }, position) => shift !== other.shifts[position]?.shift,
      );
      if (moved) touchDay(Math.max(cycle.from, getCrewChangeDay(cycle, moved.index - 1)));
    });
    left.changedDays.forEach(({ event, absence }, day) => {
      const other = right.changedDays.get(day);
      if (event !== other?.event || absence !== other.absence) touchDay(day);
    });
  }
  return firstDay;
}

function compareDays(before: Schedule, after: Schedule, range: DayRange): DayChange[] {
  const afterDays = resolveDays(after, range);
  return resolveDays(before, range).flatMap(({ status }, index) => {
    const afterStatus = afterDays[index]!.status;
    return status === afterStatus
      ? []
      : { day: range.from + index, before: status, after: afterStatus };
  });
}

function compareChecks(before: Figures, after: Figures, paydayRange: DayRange): CheckChange[] {
  const changes = new Map<DayNumber, CheckChange>();
  function listChecks({ ledger }: Figures): Paycheck[] {
    const range = ledger.paydayRange && intersectRanges(ledger.paydayRange, paydayRange);
    return range ? ledger.listChecks(range) : [];
  }
  function addCheck({ payday, effectiveGross, effectiveNet }: Paycheck, sign: -1 | 1): void {
    const existence = sign === 1 ? 'added' : 'removed';
    const change = changes.get(payday) ?? {
      payday,
      existence,
      grossDifference: 0,
      netDifference: 0,
    };
    if (change.existence !== existence) change.existence = 'kept';
    change.grossDifference += sign * effectiveGross;
    change.netDifference += sign * effectiveNet;
    changes.set(payday, change);
  }
  for (const check of listChecks(before)) addCheck(check, -1);
  for (const check of listChecks(after)) addCheck(check, 1);
  return [...changes.values()]
    .filter(
      (change) => change.existence !== 'kept' || change.grossDifference || change.netDifference,
    )
    .sort((left, right) => left.payday - right.payday);
}

function getFirstServiceDay({ schedule, adjustments, letters }: ServiceLog): DayNumber {
  return Math.min(
    getFirstScheduledDay(schedule) ?? Infinity,
    adjustments[0]?.day ?? Infinity,
    letters[0]?.from ?? Infinity,
  );
}

function compareService(before: ServiceLog, after: ServiceLog, range: DayRange) {
  function getDifference(getWeight: typeof getDayCredit): number {
    if (range.from > range.to) return 0;
    const sumService = (log: ServiceLog) =>
      listDailyService(log, range, getWeight).reduce((sum, value) => sum + value, 0);
    return sumService(after) - sumService(before);
  }
  return {
    seaDayDifference: getDifference(() => 1),
    creditDifference: getDifference(getDayCredit),
  };
}

function listNewConflicts(before: Figures, after: Figures): Conflict[] {
  const getKey = ({ key, record }: Conflict) => `${key} ${record.id}`;
  const dayCounts = new Map(before.listConflicts().map((item) => [getKey(item), item.days.length]));
  return after
    .listConflicts()
    .filter((item) => item.days.length > (dayCounts.get(getKey(item)) ?? 0));
}

/** Compares the days, checks and totals of two states. Previews and confirmations both show it. */
export function measureImpact(before: Figures, after: Figures, today: DayNumber): Impact {
  const firstTouchedDay = findFirstTouchedDay(before.schedule, after.schedule);
  const lastDay = getNextTwelveMonths(
    firstTouchedDay > today && firstTouchedDay < Infinity ? firstTouchedDay : today,
  ).to;
  const hasSame = (keys: readonly CollectionKey[]) =>
    hasSameCollections(before.records, after.records, keys);
  // A check can come on the first day of its period, or a few days earlier.
  const firstPayday = hasSame(PAY_KEYS)
    ? firstTouchedDay - MAX_PERIOD_LENGTH - MAX_PAYDAY_MOVE
    : getAllowedRange(today).from;
  const firstServiceDay = hasSame(SERVICE_KEYS)
    ? firstTouchedDay
    : Math.min(getFirstServiceDay(before.serviceLog), getFirstServiceDay(after.serviceLog));

  return {
    before,
    after,
    today,
    days: compareDays(before.schedule, after.schedule, { from: firstTouchedDay, to: lastDay }),
    checks: compareChecks(before, after, { from: firstPayday, to: lastDay }),
    ...compareService(before.serviceLog, after.serviceLog, { from: firstServiceDay, to: today }),
    newConflicts: listNewConflicts(before, after),
  };
}
