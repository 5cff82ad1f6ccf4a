import {
  FormAmountField,
  FormChoiceField,
  FormSwitchRow,
  FormTextField,
} from '@/components/form/fields';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { Disclosure } from '@/components/ui/Disclosure';
import { getDateParts } from '@/domain/dates';
import { getRetirementLimit, getTaxTable } from '@/domain/pay/taxes';
import { DEDUCTION_PRESETS, type DeductionPreset } from '@/registry/deductions';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectToday } from '@/store/selectors';

import type { DeductionFormState } from './deductionFormSchema';
import { TAX_TREATMENT_LABELS, toOptions } from './payLabels';
import { StubPercentButton } from './StubPercentButton';
import { useIsUsPay } from './useJobRecords';

const TAX_TREATMENT_OPTIONS = toOptions(TAX_TREATMENT_LABELS);
const MODE_OPTIONS = toOptions({ fixed: 'A fixed amount', percent: 'A share of gross' });
const LIMIT_OPTIONS = toOptions({ none: 'None', retirement: '401(k) limit', custom: 'My own' });

function PresetField({ form }: { form: DeductionFormState }) {
  const currentRegion = useIsUsPay() ? 'us' : 'other';
  const presets = DEDUCTION_PRESETS.filter(({ region }) => !region || region === currentRegion);

  function applyPreset({ name, mode, taxTreatment, hasRetirementLimit }: DeductionPreset) {
    form.setField('name', name);
    form.setField('mode', mode);
    form.setField('taxTreatment', currentRegion === 'us' ? taxTreatment : 'afterTax');
    form.setField('limit', hasRetirementLimit ? 'retirement' : 'none');
  }

  return (
    <ChoiceField
      label="Common deductions"
      options={presets.map((preset) => ({ value: preset, label: preset.name }))}
      value={presets.find(({ name }) => name === form.values.name)}
      onChange={applyPreset}
    />
  );
}

function LimitFields({ form: { control, values } }: { form: DeductionFormState }) {
  const { formatMoney } = useAppState(selectFormatters);
  const { year } = getTaxTable(getDateParts(useAppState(selectToday)).year);
  const isRetirement = values.limit === 'retirement';
  const offersRetirement = useIsUsPay() || isRetirement;
  return (
    <>
      <FormChoiceField
        control={control}
        name="limit"
        label="Yearly limit"
        options={LIMIT_OPTIONS.filter(({ value }) => offersRetirement || value !== 'retirement')}
        hint={
          isRetirement
            ? `${formatMoney(getRetirementLimit(year))} in ${year}. From age 50, enter your own.`
            : undefined
        }
      />
      {values.limit === 'custom' && (
        <FormAmountField control={control} name="yearlyCap" unit="year" label="Most in a year" />
      )}
    </>
  );
}

interface DeductionFieldsProps {
  form: DeductionFormState;
  isNew: boolean;
  hasTaxes: boolean;
}

export function DeductionFields({ form, isNew, hasTaxes }: DeductionFieldsProps) {
  const { control, values } = form;
  // A tax treatment applies to every check, so only a correction can change it.
  const treatmentField = (isNew || values.isCorrection) && (
    <FormChoiceField
      control={control}
      name="taxTreatment"
      label="It comes out"
      options={TAX_TREATMENT_OPTIONS}
    />
  );
  return (
    <>
      {isNew && <PresetField form={form} />}
      <FormTextField control={control} name="name" label="Name" />
      <FormChoiceField
        control={control}
        name="mode"
        label="Each check, it takes"
        options={MODE_OPTIONS}
      />
      {values.mode === 'percent' ? (
        <FormTextField
          control={control}
          name="value"
          label="Percentage"
          hint={values.limit === 'retirement' ? 'Stops at each year’s 401(k) limit.' : undefined}
          inputMode="decimal"
          accessory={
            <StubPercentButton
              wagesLabel="Gross on the stub"
              onResult={(percent) => form.setField('value', percent)}
            />
          }
        />
      ) : (
        <FormAmountField control={control} name="value" unit="check" label="Amount" />
      )}
      {hasTaxes && treatmentField}
      {!isNew && <FormSwitchRow control={control} name="active" label="Take this deduction" />}
      <Disclosure shouldExpand={values.limit === 'custom'}>
        {!hasTaxes && treatmentField}
        <LimitFields form={form} />
      </Disclosure>
    </>
  );
}
