import { useState } from 'react';

import { NotFoundScreen } from '@/components/NotFoundScreen';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { Screen } from '@/components/ui/Screen';
import { hasPaySetup } from '@/domain/pay/terms';
import { sortJobs } from '@/domain/schedule/jobs';
import { goBack, useRouteParam } from '@/hooks/navigation';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters } from '@/store/selectors';

import { JobPayMenu } from './JobPayMenu';
import { useRouteJob } from './navigation';
import { describeJob } from './payLabels';
import { SetupPrompt } from './SetupPrompt';
import { SetupStepContent } from './SetupStepScreen';

function PaySetupMenu({ initialJobId }: { initialJobId: string }) {
  const records = useAppState((state) => state.records);
  const formatters = useAppState(selectFormatters);
  const [jobId, setJobId] = useState(initialJobId);
  const selectedJob = records.jobs.find(({ id }) => id === jobId);
  const jobOptions = sortJobs(records.jobs)
    .reverse()
    .map((job) => ({ value: job.id, label: describeJob(job, formatters) }));
  return (
    <Screen title="Pay setup" onBack={() => goBack('/pay')}>
      {jobOptions.length > 1 && (
        <ChoiceField isList label="Job" options={jobOptions} value={jobId} onChange={setJobId} />
      )}
      {selectedJob && hasPaySetup(records, jobId) ? (
        <JobPayMenu key={jobId} job={selectedJob} />
      ) : (
        <SetupPrompt jobId={jobId} />
      )}
    </Screen>
  );
}

function PaySetup({ isJobRequested }: { isJobRequested: boolean }) {
  const job = useRouteJob();
  const records = useAppState((state) => state.records);
  // Read once, so that the first step stays under the later ones, which Back returns through.
  const [isSettingUp] = useState(() =>
    (isJobRequested && job ? [job] : records.jobs).every(({ id }) => !hasPaySetup(records, id)),
  );
  if (isJobRequested && !job) return <NotFoundScreen />;
  if (isSettingUp || !job) return <SetupStepContent name="rate" />;
  return <PaySetupMenu initialJobId={job.id} />;
}

/** Starts the steps of set-up for a job without pay. Otherwise it lists what can be changed. */
export function PaySetupScreen() {
  const jobId = useRouteParam('job');
  return <PaySetup key={jobId} isJobRequested={jobId !== undefined} />;
}
