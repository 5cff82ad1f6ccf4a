import { FormChoiceField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { RecordRoute } from '@/components/form/RecordRoute';
import { Disclosure } from '@/components/ui/Disclosure';
import type { PayTerms } from '@/domain/records/pay';
import { removePayTerms } from '@/store/actions/payTerms';

import { AllowanceFields } from './AllowanceFields';
import type { SetupStep } from './navigation';
import { CREW_CHANGE_PAY_LABELS, toOptions } from './payLabels';
import { RateFields } from './RateFields';
import { TimingFields } from './TimingFields';
import { useJobName } from './useJobRecords';
import { useTermsForm } from './useTermsForm';

const CREW_CHANGE_OPTIONS = toOptions(CREW_CHANGE_PAY_LABELS);

export function RateForm({ record, step }: { record?: PayTerms; step?: SetupStep }) {
  const { form, job, hasHistory, timingProps } = useTermsForm(record, step);
  const { control, values } = form;
  const jobName = useJobName(job?.id);
  const deletion = record && {
    action: removePayTerms(record.id),
    noun: 'rate',
    message: `The rate ${record.from ? 'before' : 'after'} it will apply instead.`,
  };

  return (
    <FormScreen
      form={form}
      title={record ? 'Correct a rate' : 'Your rate'}
      subtitle={step?.label ?? jobName}
      submitLabel={step && 'Next'}
      deletion={hasHistory ? deletion : undefined}
    >
      <TimingFields {...timingProps} />
      <RateFields form={form} jobId={job?.id} />
      <Disclosure
        shouldExpand={values.crewChangePay !== 'boardingDay' || !!record?.allowances.length}
      >
        {values.basis === 'dayRate' && (
          <FormChoiceField
            control={control}
            name="crewChangePay"
            label="Crew-change days pay"
            options={CREW_CHANGE_OPTIONS}
            hint="The day you board and the day you get off."
          />
        )}
        <AllowanceFields form={form} />
      </Disclosure>
    </FormScreen>
  );
}

export function RateScreen() {
  return <RecordRoute collection="payTerms" form={RateForm} />;
}
