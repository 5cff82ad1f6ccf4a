import { isInRange, toDayNumber } from '@/domain/dates';
import { assertDateAllowed, ValidationError } from '@/domain/errors';
import { buildCalendarTimeline, findCheckPeriod } from '@/domain/pay/checkPeriods';
import type { Records } from '@/domain/records';
import type { Stub } from '@/domain/records/pay';
import { filterByJob } from '@/domain/schedule/jobs';

import { saveItem, type Draft, type RecordsAction } from './action';

/** Throws a ValidationError unless a check covers the `periodEnd` of `draft` and has no other stub. */
function assertCheckAvailable({ jobs, payCalendars, stubs }: Records, draft: Draft<Stub>): void {
  const job = jobs.find(({ id }) => id === draft.jobId);
  const calendars = job ? buildCalendarTimeline(job, filterByJob(payCalendars, job.id)) : [];
  const period = findCheckPeriod(calendars, toDayNumber(draft.periodEnd));
  if (!period) throw new ValidationError('No check covers this date.', 'periodEnd');
  const hasOtherStub = filterByJob(stubs, draft.jobId).some(
    ({ id, periodEnd }) => id !== draft.id && isInRange(toDayNumber(periodEnd), period),
  );
  if (hasOtherStub) throw new ValidationError('That check already has a stub.', 'periodEnd');
}

export function saveStub(draft: Draft<Stub>): RecordsAction {
  return (records, context) => {
    assertDateAllowed(draft.periodEnd, context.today, 'periodEnd');
    const stored = records.stubs.find(({ id }) => id === draft.id);
    if (stored?.periodEnd !== draft.periodEnd || stored.jobId !== draft.jobId) {
      assertCheckAvailable(records, draft);
    }
    return saveItem('stubs', draft)(records, context);
  };
}

export function setStubSettled(id: string, settled: boolean): RecordsAction {
  return ({ stubs }) => ({
    stubs: stubs.map((stub) => (stub.id === id ? { ...stub, settled } : stub)),
  });
}
