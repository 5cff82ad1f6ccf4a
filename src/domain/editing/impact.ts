import type { Conflict } from '../conflicts';
import { getNextTwelveMonths, intersectRanges, type DayNumber, type DayRange } from '../dates';
import type { Figures } from '../figures';
import {
  findFirstPayChange,
  findFirstScheduleChange,
  findFirstServiceChange,
} from '../firstChange';
import { getEarliestPayday } from '../pay/ledger';
import type { Cents } from '../pay/money';
import type { Paycheck } from '../pay/paycheck';
import type { Adjustment } from '../records/seaService';
import type { DayStatus } from '../schedule/dayKinds';
import { getFirstScheduledDay, resolveDays, type Schedule } from '../schedule/schedule';
import { listDailyService } from '../seaService/dailyService';
import { getDayCredit, type ServiceLog } from '../seaService/serviceLog';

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
  /** The adjustments that give way to newly scheduled days. */
  replacedAdjustments: Adjustment[];
  /** The records that count less than before. */
  newConflicts: Conflict[];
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

function listReplacedAdjustments(before: Figures, after: Figures): Adjustment[] {
  if (before.schedule === after.schedule) return [];
  const keptIds = new Set(after.records.adjustments.map(({ id }) => id));
  return before.records.adjustments.filter(({ id }) => !keptIds.has(id));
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
  const firstScheduledDay = Math.min(
    ...[before, after].map(({ schedule }) => getFirstScheduledDay(schedule) ?? Infinity),
  );
  const scheduleChange = Math.max(findFirstScheduleChange(before, after), firstScheduledDay);
  const payChange = Math.min(scheduleChange, findFirstPayChange(before.records, after.records));
  const serviceChange = Math.min(
    scheduleChange,
    findFirstServiceChange(before.records, after.records),
  );
  const lastDay = getNextTwelveMonths(
    payChange > today && payChange < Infinity ? payChange : today,
  ).to;

  return {
    before,
    after,
    today,
    days: compareDays(before.schedule, after.schedule, { from: scheduleChange, to: lastDay }),
    checks: compareChecks(before, after, { from: getEarliestPayday(payChange), to: lastDay }),
    ...compareService(before.serviceLog, after.serviceLog, { from: serviceChange, to: today }),
    replacedAdjustments: listReplacedAdjustments(before, after),
    newConflicts: listNewConflicts(before, after),
  };
}
