import {
  FormAmountField,
  FormChoiceField,
  FormSwitchRow,
  FormTextField,
} from '@/components/form/fields';
import { Disclosure } from '@/components/ui/Disclosure';

import { FILING_STATUS_LABELS, toOptions } from './payLabels';
import { StubPercentButton } from './StubPercentButton';
import type { WithholdingFormState } from './withholdingFormSchema';

const FILING_STATUS_OPTIONS = toOptions(FILING_STATUS_LABELS);

export function W4Fields({ form: { control, values, setField } }: { form: WithholdingFormState }) {
  return (
    <>
      <FormChoiceField
        control={control}
        name="filingStatus"
        label="Filing status"
        options={FILING_STATUS_OPTIONS}
        hint="As on your W-4. Married filing separately is Single."
      />
      <FormAmountField
        control={control}
        name="credits"
        unit="year"
        label="Dependents amount (optional)"
        hint="The dollar total in step 3 of your W-4."
      />
      <FormTextField
        control={control}
        name="statePercent"
        label="State tax percentage (optional)"
        inputMode="decimal"
        accessory={
          <StubPercentButton
            wagesLabel="Taxable wages on the stub"
            wagesHint="Gross, less insurance, 401(k) and the like."
            onResult={(percent) => setField('statePercent', percent)}
          />
        }
      />
      <Disclosure
        label="The rest of the W-4"
        shouldExpand={!!(values.twoJobs || values.otherIncome || values.deductions || values.extra)}
      >
        <FormSwitchRow
          control={control}
          name="twoJobs"
          label="Two jobs"
          hint="The box in step 2, also for a spouse who works."
        />
        <FormAmountField
          control={control}
          name="otherIncome"
          unit="year"
          label="Other income (4a)"
        />
        <FormAmountField control={control} name="deductions" unit="year" label="Deductions (4b)" />
        <FormAmountField
          control={control}
          name="extra"
          unit="check"
          label="Extra each check (4c)"
        />
      </Disclosure>
    </>
  );
}
