import { memoizeLast } from '@/lib/memoize';

import type { Conflict } from './conflicts';
import { findFirstPayChange, findFirstScheduleChange } from './firstChange';
import { createPayLedger, type PayLedger } from './pay/ledger';
import type { CollectionKey, Records } from './records';
import type { Schedule } from './schedule/schedule';
import { getSchedule } from './schedule/scheduleCache';
import { buildServiceLog, type ServiceLog } from './seaService/serviceLog';

/** Everything that is derived from one state of the records. */
export interface Figures {
  records: Records;
  schedule: Schedule;
  ledger: PayLedger;
  serviceLog: ServiceLog;
  /** Returns the review list. */
  listConflicts(): Conflict[];
}

const SCHEDULE_KEYS = ['jobs', 'rotations', 'shifts', 'events'] as const;
const SERVICE_KEYS = ['vessels', 'assignments', 'adjustments', 'letters'] as const;
const PAY_KEYS = [
  'payCalendars',
  'payTerms',
  'deductions',
  'withholdings',
  'extraPay',
  'stubs',
] as const;

function hasSameCollections(left: Records, right: Records, keys: readonly CollectionKey[]) {
  return keys.every((key) => left[key] === right[key]);
}

/** Starts from the results of `base` that precede the first change, instead of from the first check. */
function rebuildLedger(records: Records, schedule: Schedule, base?: Figures): PayLedger {
  if (!base) return createPayLedger(records, schedule);
  const firstChange = Math.min(
    findFirstScheduleChange(base, { records, schedule }),
    findFirstPayChange(base.records, records),
  );
  return createPayLedger(records, schedule, base.ledger.copyCacheBefore(firstChange));
}

/** Derives the figures of `records`, reusing each part of `base` whose inputs are identical. */
export function deriveFigures(records: Records, base?: Figures): Figures {
  const findReusable = (keys: readonly CollectionKey[]) =>
    base && hasSameCollections(records, base.records, [...SCHEDULE_KEYS, ...keys]) ? base : null;
  const schedule = findReusable([])?.schedule ?? getSchedule(records);
  const ledger = findReusable(PAY_KEYS)?.ledger ?? rebuildLedger(records, schedule, base);
  const serviceLog = findReusable(SERVICE_KEYS)?.serviceLog ?? buildServiceLog(schedule, records);
  return createFigures({ records, schedule, ledger, serviceLog });
}

/** Is separate from `deriveFigures`, so that its closure does not retain `base`. */
function createFigures(parts: Omit<Figures, 'listConflicts'>): Figures {
  const { schedule, ledger } = parts;
  const listConflicts = memoizeLast(() => [...schedule.conflicts, ...ledger.listConflicts()]);
  return { ...parts, listConflicts };
}
