import { router } from 'expo-router';

import { useRecordForm } from '@/components/form/useRecordForm';
import { useConfirmation } from '@/components/ui/ConfirmationProvider';
import type { Job } from '@/domain/records/schedule';
import { findFirstRotation } from '@/domain/schedule/jobs';
import { goBack } from '@/hooks/navigation';
import { saveJobChange } from '@/store/actions/jobChanges';
import { useAppState, useAppStore } from '@/store/AppProvider';
import { selectFormatters } from '@/store/selectors';

import { createJobFormSchema } from './jobFormSchema';
import { getSegmentValues } from '../rotation/rotationFormSchema';

const PARENT_PATH = '/settings';
const PAY_OFFER = {
  title: 'Set up pay for this job?',
  message: 'Your old job’s checks stay as they are.',
  confirmLabel: 'Set up pay',
  cancelLabel: 'Later',
};

/** The form that ends `previous`, and corrects `job` or adds the job after it. */
export function useJobForm(job: Job | undefined, previous: Job | undefined) {
  const store = useAppStore();
  const requestConfirmation = useConfirmation();
  const { formatIsoDate, formatTime } = useAppState(selectFormatters);
  const rotation = useAppState(({ records }) => findFirstRotation(records.rotations, job?.id));

  return useRecordForm({
    createSchema: createJobFormSchema,
    defaultValues: {
      previousLastDay: formatIsoDate(previous?.lastDay),
      firstDay: formatIsoDate(job?.firstDay),
      name: job?.name ?? '',
      segments: getSegmentValues(rotation),
      crewChangeTime: rotation?.crewChangeTime ? formatTime(rotation.crewChangeTime) : '',
    },
    parentPath: PARENT_PATH,
    buildAction: (values) => saveJobChange({ ...values, id: job?.id }),
    async onSaved({ firstDay }) {
      const { jobs } = store.getState().records;
      const added = !job && firstDay && jobs.find((other) => other.firstDay === firstDay);
      if (added && (await requestConfirmation(PAY_OFFER))) {
        router.replace({ pathname: '/pay-setup', params: { job: added.id } });
      } else {
        goBack(PARENT_PATH);
      }
    },
  });
}
