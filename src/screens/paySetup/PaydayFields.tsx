import { useParsedDate } from '@/components/form/DateField';
import { FormChoiceField, FormDateField, FormTextField } from '@/components/form/fields';
import { EqualRow } from '@/components/ui/EqualRow';
import { getDateParts, type DayNumber } from '@/domain/dates';
import { findHolidayAfter } from '@/domain/pay/paydayAnswers';
import { FIXED_PERIOD_DAYS } from '@/domain/pay/periods';
import { WEEKDAY_NAMES } from '@/registry/calendarNames';

import { dayOfMonthSchema, type PaydaysFormState } from './paydaysFormSchema';
import { formatDayOfMonth, FREQUENCY_LABELS, toOptions } from './payLabels';

const FREQUENCY_OPTIONS = toOptions(FREQUENCY_LABELS);

interface UsualDayFieldProps {
  form: PaydaysFormState;
  name: 'usualDay' | 'secondUsualDay';
  label: string;
  hint: string;
}

function UsualDayField({ form, name, label, hint }: UsualDayFieldProps) {
  const day = dayOfMonthSchema.safeParse(form.values[name]).data;
  return (
    <FormTextField
      control={form.control}
      name={name}
      label={label}
      inputMode="numeric"
      hint={day ? `The ${formatDayOfMonth(day)}` : hint}
    />
  );
}

/** Appears if the typed payday is the last business day before a bank holiday. */
function UsualWeekdayField({ form }: { form: PaydaysFormState }) {
  const payday = useParsedDate(form.values.payday);
  const holiday = payday.ok ? findHolidayAfter(payday.value) : null;
  if (!payday.ok || holiday === null) return null;
  const getWeekdayName = (day: DayNumber) => WEEKDAY_NAMES[getDateParts(day).weekday]!;
  return (
    <FormChoiceField
      control={form.control}
      name="isPaydayMoved"
      label="I’m usually paid on"
      hint="That payday is just before a bank holiday."
      options={[
        { value: false, label: getWeekdayName(payday.value) },
        { value: true, label: getWeekdayName(holiday) },
      ]}
    />
  );
}

export function PaydayFields({ form }: { form: PaydaysFormState }) {
  const { control, values } = form;
  const { frequency } = values;
  return (
    <>
      <FormChoiceField
        control={control}
        name="frequency"
        label="Checks come"
        options={FREQUENCY_OPTIONS}
      />
      {frequency === 'monthly' && (
        <UsualDayField
          form={form}
          name="usualDay"
          label="Usual day"
          hint="The day of the month, or 31 for the last."
        />
      )}
      {frequency === 'semimonthly' && (
        <EqualRow>
          <UsualDayField form={form} name="usualDay" label="First usual day" hint="Such as 15" />
          <UsualDayField
            form={form}
            name="secondUsualDay"
            label="Second usual day"
            hint="31 for the last day"
          />
        </EqualRow>
      )}
      <FormDateField
        control={control}
        name="payday"
        label="Payday"
        hint={
          values.isCorrection
            ? 'The pay date on your stub.'
            : 'The first check that changes. Earlier ones stay.'
        }
      />
      {!!FIXED_PERIOD_DAYS[frequency] && <UsualWeekdayField form={form} />}
      {frequency === 'semimonthly' && (
        <FormDateField control={control} name="periodStart" label="First day that check covers" />
      )}
      <FormDateField
        control={control}
        name="periodEnd"
        label="Last day that check covers"
        hint="On a stub, this is “period ending”."
      />
    </>
  );
}
