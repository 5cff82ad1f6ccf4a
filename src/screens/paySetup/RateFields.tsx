import { useRef } from 'react';

import { FormAmountField, FormChoiceField } from '@/components/form/fields';
import { useFieldSchemas } from '@/components/form/useRecordForm';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { toCents } from '@/domain/pay/money';
import { countYearlyWorkDays, suggestAbsenceRate } from '@/domain/pay/terms';
import { sortByText } from '@/lib/sorting';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters } from '@/store/selectors';

import type { TermsFormState } from './termsFormSchema';
import { useJobRecords } from './useJobRecords';

const BASIS_OPTIONS = [
  { value: 'dayRate', label: 'By the day' },
  { value: 'salary', label: 'Salary' },
] as const;

interface RateFieldsProps {
  form: TermsFormState;
  jobId: string | undefined;
}

/** The ride-over rate follows the day rate that it equals, until the user types one of its own. */
function DayRateFields({ form: { control, values, setField } }: { form: TermsFormState }) {
  const fields = useFieldSchemas();
  const parseRate = (text: string) => fields.amountPer.day.safeParse(text).data;
  const isLinked = useRef(parseRate(values.rideOverRate) === parseRate(values.dayRate));
  return (
    <>
      <FormAmountField
        control={control}
        name="dayRate"
        unit="day"
        label="Day rate"
        onChangeText={(text) => isLinked.current && setField('rideOverRate', text)}
      />
      <FormAmountField
        control={control}
        name="rideOverRate"
        unit="day"
        label="Ride-over rate"
        hint="The whole pay for an extra day aboard."
        onChangeText={() => (isLinked.current = false)}
      />
    </>
  );
}

/** The cost of a missed day follows the suggestion that it equals, until the user types another. */
function SalaryFields({ form: { control, values, setField }, jobId }: RateFieldsProps) {
  const fields = useFieldSchemas();
  const { formatDecimal, formatMoney } = useAppState(selectFormatters);
  const rotations = sortByText(useJobRecords('rotations', jobId), (item) => item.effectiveFrom);
  const workDayCount = countYearlyWorkDays(rotations.at(-1));

  function getSuggestion(salaryText: string) {
    const salary = fields.amountPer.year.safeParse(salaryText).data;
    return salary && suggestAbsenceRate(salary, workDayCount);
  }

  const suggestion = getSuggestion(values.annualSalary);
  const isLinked = useRef(fields.amountPer.day.safeParse(values.absenceRate).data === suggestion);
  const suggestionText = suggestion
    ? `Your salary over ${workDayCount} days on is ${formatMoney(toCents(suggestion))} a day. `
    : '';
  return (
    <>
      <FormAmountField
        control={control}
        name="annualSalary"
        unit="year"
        label="Yearly salary"
        onChangeText={(text) =>
          isLinked.current && setField('absenceRate', formatDecimal(getSuggestion(text)))
        }
      />
      <FormAmountField
        control={control}
        name="absenceRate"
        unit="day"
        label="A missed day costs"
        hint={`${suggestionText}Enter 0 if you aren’t docked.`}
        onChangeText={() => (isLinked.current = false)}
      />
      <FormAmountField
        control={control}
        name="rideOverRate"
        unit="day"
        label="Ride-over rate"
        hint="Per extra day, on top of salary. Enter 0 for none."
      />
    </>
  );
}

export function RateFields({ form, jobId }: RateFieldsProps) {
  const { control, values, setField } = form;
  const isSalary = values.basis === 'salary';

  function setSickPaid(isPaid: boolean) {
    setField('sickPaid', isPaid);
    if (!values.sickRate) setField('sickRate', isSalary ? values.absenceRate : values.dayRate);
  }

  return (
    <>
      <FormChoiceField control={control} name="basis" label="I’m paid" options={BASIS_OPTIONS} />
      {isSalary ? <SalaryFields form={form} jobId={jobId} /> : <DayRateFields form={form} />}
      <SwitchRow label="Sick days are paid" value={values.sickPaid} onChange={setSickPaid} />
      {values.sickPaid && (
        <FormAmountField
          control={control}
          name="sickRate"
          unit="day"
          label="Sick-day rate"
          hint={isSalary ? 'Gives back up to what a missed day costs.' : undefined}
        />
      )}
    </>
  );
}
