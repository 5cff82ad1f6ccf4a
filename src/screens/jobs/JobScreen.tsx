import { useState } from 'react';

import { FormDateField, FormTextField } from '@/components/form/fields';
import { FormScreen, type Deletion } from '@/components/form/FormScreen';
import { RecordRoute } from '@/components/form/RecordRoute';
import { Disclosure } from '@/components/ui/Disclosure';
import { Section } from '@/components/ui/Section';
import { formatCount } from '@/domain/formatting';
import { COLLECTIONS, type Records } from '@/domain/records';
import type { Job } from '@/domain/records/schedule';
import { findPreviousJob } from '@/domain/schedule/jobs';
import { listJobRecords, removeJob, reopenJob } from '@/store/actions/jobChanges';
import { useAppStore } from '@/store/AppProvider';

import { useJobForm } from './useJobForm';
import { CrewChangeTimeField } from '../rotation/CrewChangeTimeField';
import {
  FirstSegmentFields,
  LaterSegmentFields,
  useSegmentBinding,
} from '../rotation/SegmentFields';

/** Returns what takes back the change from `previous` to `job`, or to being between jobs. */
function getDeletion(records: Records, job?: Job, previous?: Job): Deletion | undefined {
  if (!previous?.lastDay) return undefined;
  const verb = 'Take back';
  const reopenMessage = 'Your old job goes on as if you had never left.';
  if (!job)
    return { action: reopenJob(previous), verb, noun: 'job change', message: reopenMessage };

  const isLast = findPreviousJob(records.jobs, undefined) === job;
  const details = listJobRecords(records, job)
    .filter(([, items]) => items.length > 0)
    .map(([key, items]) => formatCount(items.length, COLLECTIONS[key].noun));
  const sentences = [isLast ? reopenMessage : 'Its days become time between jobs.'];
  if (details.length > 0) sentences.push('The records listed below are removed.');
  return { action: removeJob(job.id), verb, noun: 'job', message: sentences.join(' '), details };
}

function JobForm({ record: job }: { record?: Job }) {
  const store = useAppStore();
  // Read once, because the form stays on screen after a new job has become the last one.
  const [records] = useState(() => store.getState().records);
  const previous = findPreviousJob(records.jobs, job?.id);
  const form = useJobForm(job, previous);
  const { control, values } = form;
  const segmentBinding = useSegmentBinding(control, 'segments');
  const needsFirstDay = !!job && !!previous;

  return (
    <FormScreen
      form={form}
      title={job ? 'Correct job' : 'New job'}
      subtitle={job ? undefined : 'Your old job’s days and checks stay'}
      deletion={getDeletion(records, job, previous)}
    >
      {previous && (
        <FormDateField
          control={control}
          name="previousLastDay"
          label="Day off the old boat"
          hint="Or a later day at home, if your salary runs until then."
        />
      )}
      <FormDateField
        control={control}
        name="firstDay"
        label={needsFirstDay ? 'First day on' : 'First day on (if known)'}
      />
      <FormTextField
        control={control}
        name="name"
        label="Company (optional)"
        autoCapitalize="words"
      />
      <Section title={job ? 'First rotation' : 'Rotation, if known'}>
        <FirstSegmentFields {...segmentBinding} />
      </Section>
      <Disclosure shouldExpand={values.segments.length > 1 || !!values.crewChangeTime}>
        <CrewChangeTimeField control={control} name="crewChangeTime" />
        <LaterSegmentFields {...segmentBinding} />
      </Disclosure>
    </FormScreen>
  );
}

export function JobScreen() {
  return <RecordRoute collection="jobs" form={JobForm} />;
}
