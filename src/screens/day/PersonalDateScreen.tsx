import { z } from 'zod/v3';

import { FormChoiceField, FormDateField, FormTextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { RecordRoute } from '@/components/form/RecordRoute';
import { useRecordForm } from '@/components/form/useRecordForm';
import { getDateParts } from '@/domain/dates';
import type { FieldSchemas } from '@/domain/input/fieldSchemas';
import { findExactOccurrence } from '@/domain/planning/occasions';
import { personalDateSchema, type PersonalDate } from '@/domain/records/personalDates';
import { parseDayParam, useRouteParam } from '@/hooks/navigation';
import { removeItem } from '@/store/actions/action';
import { savePersonalDate } from '@/store/actions/personalDates';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectToday } from '@/store/selectors';

const REPEAT_OPTIONS = [
  { value: false, label: 'Once' },
  { value: true, label: 'Every year' },
];

function createSchema(fields: FieldSchemas) {
  return z.object({
    name: personalDateSchema.innerType().shape.name,
    date: fields.date,
    isYearly: z.boolean(),
  });
}

function PersonalDateForm({ record }: { record?: PersonalDate }) {
  const today = useAppState(selectToday);
  const { formatDate } = useAppState(selectFormatters);
  const routeDay = parseDayParam(useRouteParam('date'), today);
  const day = record ? findExactOccurrence(record, getDateParts(today).year) : (routeDay ?? today);
  const form = useRecordForm({
    createSchema,
    defaultValues: {
      name: record?.name ?? '',
      date: formatDate(day),
      isYearly: record?.year === null,
    },
    parentPath: '/calendar',
    buildAction: (values) => savePersonalDate({ ...values, id: record?.id }),
  });
  const { control } = form;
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
      <FormDateField control={control} name="date" label="Date" />
      <FormChoiceField control={control} name="isYearly" label="Repeats" options={REPEAT_OPTIONS} />
    </FormScreen>
  );
}

export function PersonalDateScreen() {
  return <RecordRoute collection="personalDates" form={PersonalDateForm} />;
}
