import type { DayNumber } from '@/domain/dates';
import { findCurrentJob } from '@/domain/schedule/jobs';

import { combineActions, saveItem, type RecordsAction } from './action';

/**
 * Runs the action that `createAction` returns for the job of `day`, which defaults to today.
 * If no job exists, it first adds one without a name or dates.
 */
export function runForJob(
  createAction: (jobId: string) => RecordsAction,
  day?: DayNumber,
): RecordsAction {
  return (records, context) => {
    const job = findCurrentJob(records.jobs, day ?? context.today);
    if (job) return createAction(job.id)(records, context);
    const id = context.createId();
    const addJob = saveItem('jobs', { id, name: null, firstDay: null, lastDay: null });
    return combineActions(addJob, createAction(id))(records, context);
  };
}
