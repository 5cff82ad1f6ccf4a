import { FormChoiceField, FormDateField, FormSwitchRow } from '@/components/form/fields';
import { useFieldSchemas } from '@/components/form/useRecordForm';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { ValueLine } from '@/components/ui/ValueLine';
import { getDateParts } from '@/domain/dates';
import { formatCount } from '@/domain/formatting';
import { countEarlierPaydays, extendCycleToJanuary } from '@/domain/pay/calendarSetup';
import { findPaydayIndex, getPayPeriod, type PayCycle } from '@/domain/pay/periods';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectToday } from '@/store/selectors';

import { findAmbiguousPayday, type PayFormState } from './payFormSchema';
import { FREQUENCY_OPTIONS } from './payLabels';

const PREVIEW_CHECK_COUNT = 3;

function CheckPreview({ calendar }: { calendar: PayCycle }) {
  const { formatNearDate, formatRange } = useAppState(selectFormatters);
  const firstIndex = findPaydayIndex(calendar, useAppState(selectToday));
  const periods = Array.from({ length: PREVIEW_CHECK_COUNT }, (_, offset) =>
    getPayPeriod(calendar, firstIndex + offset),
  );
  return (
    <Card aria-live="polite">
      <Text size="overline" color="positive">
        Your next three checks
      </Text>
      {periods.map((period) => (
        <ValueLine
          key={period.payday}
          label={`For ${formatRange(period, 'short')}`}
          value={formatNearDate(period.payday)}
        />
      ))}
    </Card>
  );
}

/** `calendar` is undefined while the typed dates are incomplete or invalid. */
export function PaydayFields({ form, calendar }: { form: PayFormState; calendar?: PayCycle }) {
  const { year } = getDateParts(useAppState(selectToday));
  const fields = useFieldSchemas();
  const { control, values } = form;
  const isSemimonthly = values.frequency === 'semimonthly';
  const paydayTexts = isSemimonthly
    ? [values.firstPayday, values.secondPayday]
    : [values.firstPayday];
  const ambiguousDay = findAmbiguousPayday(
    values.frequency,
    paydayTexts.map((text) => fields.date.safeParse(text).data),
  );
  const earlierCount = calendar ? countEarlierPaydays(calendar, year) : 0;

  return (
    <>
      <FormChoiceField
        control={control}
        name="frequency"
        label="Checks come"
        options={FREQUENCY_OPTIONS}
      />
      <FormDateField
        control={control}
        name="firstPayday"
        label="Payday"
        hint="Checks are counted from this one on."
      />
      <FormDateField
        control={control}
        name="periodEnd"
        label="Last day that check covers"
        hint="On a stub, this is “period ending”."
      />
      {isSemimonthly && (
        <>
          <FormDateField control={control} name="secondPayday" label="The payday after that" />
          <FormDateField
            control={control}
            name="secondPeriodEnd"
            label="Last day the second check covers"
          />
        </>
      )}
      {ambiguousDay !== undefined && (
        <FormChoiceField
          control={control}
          name="keepDayOfMonth"
          label="In longer months, that payday is"
          options={[
            { value: false, label: 'The last day' },
            { value: true, label: `The ${ambiguousDay}th` },
          ]}
        />
      )}
      {calendar && (
        <CheckPreview
          calendar={values.countsBack ? extendCycleToJanuary(calendar, year) : calendar}
        />
      )}
      {earlierCount > 0 && (
        <FormSwitchRow
          control={control}
          name="countsBack"
          label="Count back to January"
          hint={`Adds ${formatCount(earlierCount, 'earlier check')}, so that ${year} is complete.`}
        />
      )}
    </>
  );
}
