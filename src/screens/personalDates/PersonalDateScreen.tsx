import { useCallback } from 'react';
import { useController } from 'react-hook-form';

import { DateField } from '@/components/form/DateField';
import { FormChoiceField, FormTextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { RecordRoute } from '@/components/form/RecordRoute';
import { useRecordForm } from '@/components/form/useRecordForm';
import { Banner } from '@/components/ui/Banner';
import type { ConfirmationRequest } from '@/components/ui/ConfirmationProvider';
import type { DayNumber } from '@/domain/dates';
import { parseYearlyDate } from '@/domain/input/parseDate';
import { formatPersonalDate, getStatedDay } from '@/domain/planning/personalDates';
import type { PersonalDate } from '@/domain/records/personalDates';
import { parseDayParam, useRouteParam } from '@/hooks/navigation';
import { removeItem } from '@/store/actions/action';
import { savePersonalDate } from '@/store/actions/personalDates';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectToday } from '@/store/selectors';

import { createPersonalDateSchema } from './personalDateFormSchema';

const REPEAT_OPTIONS = [
  { value: false, label: 'Once' },
  { value: true, label: 'Every year' },
];

/** An open keyboard can cover the banner that makes the same suggestion. */
const PAST_DATE_CONFIRMATION: ConfirmationRequest = {
  title: 'That date has passed',
  message: 'It won’t come up again unless it repeats every year.',
  confirmLabel: 'Save anyway',
  cancelLabel: 'Keep editing',
};

function PersonalDateForm({ record }: { record?: PersonalDate }) {
  const today = useAppState(selectToday);
  const dateOrder = useAppState((state) => state.locale.dateOrder);
  const formatters = useAppState(selectFormatters);
  const routeDay = parseDayParam(useRouteParam('date'), today);
  const routeDate = routeDay === null ? '' : formatters.formatDate(routeDay);
  const isPast = (day: DayNumber | null) => day !== null && day < today;

  const form = useRecordForm({
    createSchema: useCallback(() => createPersonalDateSchema(dateOrder, today), [dateOrder, today]),
    defaultValues: {
      name: record?.name ?? '',
      date: record ? formatPersonalDate(record, formatters) : routeDate,
      isYearly: record?.year === null,
    },
    parentPath: '/personal-dates',
    buildAction: (values) => savePersonalDate({ ...values, id: record?.id }),
    getConfirmation(values) {
      const day = getStatedDay(values);
      const isUnchanged = record?.year === values.year && getStatedDay(record) === day;
      return values.year !== null && isPast(day) && !isUnchanged ? PAST_DATE_CONFIRMATION : null;
    },
  });
  const { control, values } = form;
  const { field, fieldState } = useController({ control, name: 'date' });
  const yearlyDate = parseYearlyDate(values.date, dateOrder, today);
  const suggestsYearly =
    !values.isYearly && yearlyDate.ok && isPast(getStatedDay(yearlyDate.value));

  return (
    <FormScreen
      form={form}
      title="Personal date"
      subtitle="See whether you’ll be home for it"
      deletion={
        record && {
          action: removeItem('personalDates', record.id),
          noun: 'date',
          message: `“${record.name}” will leave your calendar.`,
        }
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        hint="A birthday, an anniversary or an appointment."
      />
      <DateField
        label="Date"
        isYearly={values.isYearly}
        value={values.date}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
      />
      <FormChoiceField control={control} name="isYearly" label="Repeats" options={REPEAT_OPTIONS} />
      {suggestsYearly && (
        <Banner
          tone="info"
          message="Is this a birthday or an anniversary?"
          actions={[{ label: 'Repeat every year', onPress: () => form.setField('isYearly', true) }]}
        />
      )}
    </FormScreen>
  );
}

export function PersonalDateScreen() {
  return <RecordRoute collection="personalDates" form={PersonalDateForm} />;
}
