import { router } from 'expo-router';

import { Banner } from '@/components/ui/Banner';
import { isChargedFrom } from '@/domain/pay/deductions';
import { isFlatTax } from '@/domain/pay/flatTaxes';
import { hasPaySetup } from '@/domain/pay/terms';
import { getJobRange, sortJobs } from '@/domain/schedule/jobs';
import { NEW_RECORD_ID, openRecord } from '@/hooks/navigation';
import { useDispatch } from '@/hooks/useDispatch';
import { updateSettings } from '@/store/actions/settings';
import { useAppState } from '@/store/AppProvider';
import { selectCurrentJob, selectToday } from '@/store/selectors';

import { getSetupPath } from '../paySetup/navigation';
import { useIsUsPay, useJobRecords } from '../paySetup/useJobRecords';

/** Offers real withholding to someone with flat taxes or none, until they take or decline it. */
export function TaxOfferBanner() {
  const today = useAppState(selectToday);
  const job = useAppState(selectCurrentJob);
  const isDismissed = useAppState((state) => state.records.settings.taxOfferDismissed);
  const isUsPay = useIsUsPay();
  const hasWithholding = useJobRecords('withholdings', job?.id).length > 0;
  const deductions = useJobRecords('deductions', job?.id);
  const tryDispatch = useDispatch();
  const hasPay = useAppState(({ records }) => !!job && hasPaySetup(records, job.id));
  if (!job || !hasPay || isDismissed || !isUsPay || hasWithholding) return null;
  const hasFlatTax = deductions.some((item) => isFlatTax(item) && isChargedFrom(item, today));
  return (
    <Banner
      tone="info"
      message={
        hasFlatTax
          ? 'Withholding swings with the size of a check, so a flat tax is often far off.'
          : 'Taxes aren’t worked out for these checks.'
      }
      actions={[
        {
          label: 'Work out my taxes',
          onPress: () => openRecord('withholding', NEW_RECORD_ID, { job: job.id }),
        },
        {
          label: 'No thanks',
          onPress: () => tryDispatch(updateSettings({ taxOfferDismissed: true })),
        },
      ]}
    />
  );
}

/** Appears if a job that has not ended has no pay, so that the totals leave it out. */
export function MissingPayBanner() {
  const job = useAppState(({ records, today }) =>
    sortJobs(records.jobs).find(
      (item) => getJobRange(item).to >= today && !hasPaySetup(records, item.id),
    ),
  );
  if (!job) return null;
  return (
    <Banner
      message={`${job.name ?? 'Your new job'} has no pay set up, so these figures leave it out.`}
      actions={[{ label: 'Set up pay', onPress: () => router.navigate(getSetupPath(job.id)) }]}
    />
  );
}
