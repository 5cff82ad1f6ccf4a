import { useRef } from 'react';

import { FormAmountField, FormChoiceField } from '@/components/form/fields';
import { useFieldSchemas } from '@/components/form/useRecordForm';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { toCents } from '@/domain/pay/money';
import { countYearlyWorkDays, suggestAbsenceRate } from '@/domain/pay/terms';
import { sortByText } from '@/lib/sorting';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters } from '@/store/selectors';

import { toOptions } from './payLabels';
import type { TermsFormState } from './termsFormSchema';
import { useJobRecords } from './useJobRecords';

const BASIS_OPTIONS = toOptions({ dayRate: 'By the day', salary: 'Salary' });

type RateName = 'rideOverRate' | 'sickRate' | 'absenceRate';

/**
 * Makes the rate `name` follow `sourceText` if it equals it, until the user types one of its own.
 * A blank source, as after a change of basis, equals a rate of 0.
 */
function useRateLink({ values, setField }: TermsFormState, name: RateName, sourceText: string) {
  const fields = useFieldSchemas();
  const parseRate = (text: string) => Number(fields.amountPer.day.safeParse(text).data ?? 0);
  const isLinked = useRef(!values[name] || parseRate(values[name]) === parseRate(sourceText));
  return {
    /** Returns whether the rate followed. */
    followSource(text = sourceText): boolean {
      if (isLinked.current) setField(name, text);
      return isLinked.current;
    },
    removeLink() {
      isLinked.current = false;
    },
  };
}

interface SickPayFieldsProps {
  form: TermsFormState;
  link: ReturnType<typeof useRateLink>;
  hint?: string;
}

function SickPayFields({ form: { control, values, setField }, link, hint }: SickPayFieldsProps) {
  function setSickPaid(isPaid: boolean) {
    setField('sickPaid', isPaid);
    if (isPaid) link.followSource();
  }
  return (
    <>
      <SwitchRow label="Sick days are paid" value={values.sickPaid} onChange={setSickPaid} />
      {values.sickPaid && (
        <FormAmountField
          control={control}
          name="sickRate"
          unit="day"
          label="Sick-day rate"
          hint={hint}
          onChangeText={link.removeLink}
        />
      )}
    </>
  );
}

function DayRateFields({ form }: { form: TermsFormState }) {
  const { control, values } = form;
  const rideOverLink = useRateLink(form, 'rideOverRate', values.dayRate);
  const sickLink = useRateLink(form, 'sickRate', values.dayRate);

  function updateLinkedRates(dayRate: string) {
    rideOverLink.followSource(dayRate);
    if (values.sickPaid) sickLink.followSource(dayRate);
  }

  return (
    <>
      <FormAmountField
        control={control}
        name="dayRate"
        unit="day"
        label="Day rate"
        onChangeText={updateLinkedRates}
      />
      <FormAmountField
        control={control}
        name="rideOverRate"
        unit="day"
        label="Ride-over rate"
        hint="The whole pay for an extra day aboard."
        onChangeText={rideOverLink.removeLink}
      />
      <SickPayFields form={form} link={sickLink} />
    </>
  );
}

interface RateFieldsProps {
  form: TermsFormState;
  jobId: string | undefined;
}

function SalaryFields({ form, jobId }: RateFieldsProps) {
  const { control, values } = form;
  const fields = useFieldSchemas();
  const { formatDecimal, formatMoney } = useAppState(selectFormatters);
  const rotations = sortByText(useJobRecords('rotations', jobId), (item) => item.effectiveFrom);
  const workDayCount = countYearlyWorkDays(rotations.at(-1));

  function getSuggestion(salaryText: string) {
    const salary = fields.amountPer.year.safeParse(salaryText).data;
    return salary && suggestAbsenceRate(salary, workDayCount);
  }

  const suggestion = getSuggestion(values.annualSalary);
  const absenceLink = useRateLink(form, 'absenceRate', formatDecimal(suggestion));
  const sickLink = useRateLink(form, 'sickRate', values.absenceRate);

  function updateLinkedRates(salaryText: string) {
    const absenceRate = formatDecimal(getSuggestion(salaryText));
    if (absenceLink.followSource(absenceRate) && values.sickPaid)
      sickLink.followSource(absenceRate);
  }

  function changeAbsenceRate(absenceRate: string) {
    absenceLink.removeLink();
    if (values.sickPaid) sickLink.followSource(absenceRate);
  }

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
        onChangeText={updateLinkedRates}
      />
      <FormAmountField
        control={control}
        name="absenceRate"
        unit="day"
        label="A missed day costs"
        hint={`${suggestionText}Enter 0 if you aren’t docked.`}
        onChangeText={changeAbsenceRate}
      />
      <FormAmountField
        control={control}
        name="rideOverRate"
        unit="day"
        label="Ride-over rate"
        hint="Per extra day, on top of salary. Enter 0 for none."
      />
      <SickPayFields form={form} link={sickLink} hint="Gives back up to what a missed day costs." />
    </>
  );
}

export function RateFields({ form, jobId }: RateFieldsProps) {
  const { control, values } = form;
  return (
    <>
      <FormChoiceField control={control} name="basis" label="I’m paid" options={BASIS_OPTIONS} />
      {values.basis === 'salary' ? (
        <SalaryFields form={form} jobId={jobId} />
      ) : (
        <DayRateFields form={form} />
      )}
    </>
  );
}
