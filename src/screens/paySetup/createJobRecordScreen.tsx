import type { ComponentType } from 'react';

import { RecordRoute } from '@/components/form/RecordRoute';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import type { Records } from '@/domain/records';
import type { Job } from '@/domain/records/schedule';

import { useRouteJob } from './navigation';
import type { JobCollectionKey } from './useJobRecords';

/** Returns the screen of a route that names a record of `collection`, or a job to add one to. */
export function createJobRecordScreen<Key extends JobCollectionKey>(
  collection: Key,
  Form: ComponentType<{ job: Job; record?: Records[Key][number] }>,
) {
  function JobLoader({ record }: { record?: Records[Key][number] }) {
    const job = useRouteJob(record);
    return job ? <Form job={job} record={record} /> : <NotFoundScreen />;
  }
  return function JobRecordScreen() {
    return <RecordRoute collection={collection} form={JobLoader} />;
  };
}
