import {
  FormAmountField,
  FormChoiceField,
  FormDateField,
  FormSwitchRow,
} from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { RecordRoute } from '@/components/form/RecordRoute';
import { Card } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import type { PayTerms } from '@/domain/records/pay';
import { removePayTerms } from '@/store/actions/payTerms';

import { PaydayFields } from './PaydayFields';
import { usePayProfileForm } from './usePayProfileForm';

const BASIS_OPTIONS = [
  { value: 'dayRate', label: 'By the day' },
  { value: 'salary', label: 'Salary' },
] as const;

const RATE_CHANGE_OPTIONS = [
  { value: true, label: 'A raise' },
  { value: false, label: 'A correction' },
];

const CREW_CHANGE_OPTIONS = [
  { value: 'boardingDay', label: 'Only the day I board' },
  { value: 'both', label: 'Both days in full' },
  { value: 'half', label: 'Half of each day' },
] as const;

/** `onSaved` replaces the default of going back. */
export function PayProfileForm({ record, onSaved }: { record?: PayTerms; onSaved?(): void }) {
  const { form, isRateChanged, calendar } = usePayProfileForm(record, onSaved);
  const { control, values } = form;
  const { basis } = values;
  const isSalary = basis === 'salary';

  /** The ride-over rate follows the day rate until the user gives it a value of its own. */
  function syncRideOverRate(dayRate: string) {
    if (values.rideOverRate === values.dayRate) form.setField('rideOverRate', dayRate);
  }

  return (
    <FormScreen
      form={form}
      deletion={
        record?.from
          ? {
              action: removePayTerms(record.id),
              noun: 'raise',
              message: 'The earlier rates will apply again.',
            }
          : undefined
      }
      title="Rate and paydays"
      subtitle="Have a pay stub at hand"
    >
      <FormChoiceField control={control} name="basis" label="I’m paid" options={BASIS_OPTIONS} />
      {isSalary ? (
        <FormAmountField
          key="salary"
          control={control}
          name="annualSalary"
          unit="year"
          label="Yearly salary"
        />
      ) : (
        <FormAmountField
          key="dayRate"
          control={control}
          name="dayRate"
          unit="day"
          label="Day rate"
          onChangeText={syncRideOverRate}
        />
      )}
      <FormAmountField
        control={control}
        name="rideOverRate"
        unit="day"
        label="Ride-over rate"
        hint={
          isSalary
            ? 'Per extra day, on top of salary. Enter 0 for none.'
            : 'The whole pay for an extra day aboard.'
        }
      />
      <FormSwitchRow control={control} name="sickPaid" label="Sick days are paid" />
      {values.sickPaid && (
        <FormAmountField
          control={control}
          name="sickRate"
          unit="day"
          label="Sick-day rate"
          hint={isSalary ? 'Gives back up to what a missed day is docked.' : undefined}
        />
      )}
      {isRateChanged && (
        <Card>
          <FormChoiceField
            control={control}
            name="isRaise"
            label="This change of rate is"
            options={RATE_CHANGE_OPTIONS}
            hint="A raise leaves earlier days alone. A correction changes them too."
          />
          {values.isRaise && (
            <FormDateField control={control} name="raiseDate" label="First day at the new rate" />
          )}
        </Card>
      )}
      <PaydayFields form={form} calendar={calendar} />
      <Disclosure shouldExpand={values.crewChangePay !== 'boardingDay'}>
        {isSalary ? (
          <FormAmountField
            control={control}
            name="dockRate"
            label="Docked per missed day"
            hint="Leave empty if a missed day costs nothing."
          />
        ) : (
          <FormChoiceField
            control={control}
            name="crewChangePay"
            label="Crew-change days pay"
            options={CREW_CHANGE_OPTIONS}
            hint="The day you board and the day you get off."
          />
        )}
      </Disclosure>
    </FormScreen>
  );
}

export function PayProfileScreen() {
  return <PayProfileForm />;
}

export function RaiseScreen() {
  return <RecordRoute collection="payTerms" form={PayProfileForm} />;
}
