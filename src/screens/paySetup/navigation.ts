import { useState } from 'react';

import { openRecord, useRouteParam } from '@/hooks/navigation';
import { useAppState } from '@/store/AppProvider';
import { selectCurrentJob } from '@/store/selectors';

/** Turns a form into one step of the first set-up. */
export interface SetupStep {
  /** Such as "Step 2 of 5". */
  label: string;
  /** True once the user has saved this step, and may come back to it. */
  isRevisited: boolean;
  /** `periodEnd` is the last day that the user's stub covers, from the step that asks for it. */
  onDone(periodEnd?: string): void;
}

/** The `amount` parameter of a deduction's route, for the amount that has no date. */
export const UNDATED_AMOUNT = 'first';

export function getSetupPath(jobId: string | undefined): string {
  return jobId ? `/pay-setup?job=${encodeURIComponent(jobId)}` : '/pay-setup';
}

/** `topic` is "rates", "paydays", "taxes" or a deduction's id. Without it, every topic is listed. */
export function getHistoryHref(jobId: string, topic?: string) {
  return { pathname: '/pay-history', params: { job: jobId, ...(topic && { topic }) } };
}

export function openDeduction(jobId: string, id: string, isSetup = false): void {
  openRecord('deduction', id, { job: jobId, ...(isSetup && { setup: 'true' }) });
}

/** Returns the job of `record`, else of the route's `job` parameter, else the current one. */
export function useRouteJob(record?: { jobId: string }) {
  const routeJobId = useRouteParam('job');
  const currentJobId = useAppState(selectCurrentJob)?.id;
  // Read once, so that midnight cannot change which job a form edits.
  const [openedJobId] = useState(currentJobId);
  const jobId = record?.jobId ?? routeJobId ?? openedJobId ?? currentJobId;
  return useAppState((state) => state.records.jobs.find(({ id }) => id === jobId));
}
