import { FormScreen } from '@/components/form/FormScreen';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { Text } from '@/components/ui/Text';

import { AllowanceFields } from './AllowanceFields';
import { TimingFields } from './TimingFields';
import { useJobName, useJobRecords } from './useJobRecords';
import { useTermsForm } from './useTermsForm';

export function AllowancesScreen() {
  const { form, job, timingProps } = useTermsForm();
  const jobName = useJobName(job?.id);
  if (useJobRecords('payTerms', job?.id).length === 0) return <NotFoundScreen />;
  return (
    <FormScreen form={form} title="Allowances" subtitle={jobName}>
      <TimingFields {...timingProps} />
      {form.values.allowances.length === 0 && (
        <Text color="secondary">
          Enter per diem, mileage or tankerman pay once, and every check adds it.
        </Text>
      )}
      <AllowanceFields form={form} />
    </FormScreen>
  );
}
