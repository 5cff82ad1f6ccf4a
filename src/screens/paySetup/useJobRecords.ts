import type { Records } from '@/domain/records';
import type { JOB_COLLECTION_KEYS } from '@/domain/records/invariants';
import { filterByJob } from '@/domain/schedule/jobs';
import { TAX_CURRENCY } from '@/registry/taxTables';
import { useAppState } from '@/store/AppProvider';
import { selectCurrency, selectFormatters } from '@/store/selectors';

import { describeJob } from './payLabels';

export type JobCollectionKey = (typeof JOB_COLLECTION_KEYS)[number];

export function useJobRecords<Key extends JobCollectionKey>(key: Key, jobId: string | undefined) {
  return filterByJob<Records[Key][number]>(
    useAppState((state) => state.records[key]),
    jobId,
  );
}

/** Returns undefined for someone with one job, who never needs it named. */
export function useJobName(jobId: string | undefined): string | undefined {
  const jobs = useAppState((state) => state.records.jobs);
  const formatters = useAppState(selectFormatters);
  const job = jobs.length > 1 ? jobs.find(({ id }) => id === jobId) : undefined;
  return job && describeJob(job, formatters);
}

/** US taxes and bank holidays apply to pay in US dollars. */
export function useIsUsPay(): boolean {
  return useAppState(selectCurrency) === TAX_CURRENCY;
}
