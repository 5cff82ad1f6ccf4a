import { View } from 'react-native';
import { z } from 'zod/v3';

import { useParsedDate } from '@/components/form/DateField';
import {
  FormChoiceField,
  FormDateField,
  FormTextField,
  YES_NO_OPTIONS,
} from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { RecordRoute } from '@/components/form/RecordRoute';
import { ServiceCompletions } from '@/components/form/ServiceCompletions';
import { useRecordForm } from '@/components/form/useRecordForm';
import { Disclosure } from '@/components/ui/Disclosure';
import { answerSchema, optionalTextSchema, type FieldSchemas } from '@/domain/input/fieldSchemas';
import { goalSchema, type Goal } from '@/domain/records/seaService';
import { listUnknownRanges } from '@/domain/seaService/coverage';
import { removeItem } from '@/store/actions/action';
import { saveGoal } from '@/store/actions/seaService';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectServiceLog, selectToday } from '@/store/selectors';

import { UnknownServiceBanner } from './UnknownServiceBanner';

const FILTER_FIELDS = [
  { field: 'position', label: 'Only in this position' },
  { field: 'route', label: 'Only on this route' },
] as const;

function createSchema(fields: FieldSchemas) {
  const { name, targetDays } = goalSchema.shape;
  return z.object({
    name,
    targetDays: fields.integer.pipe(targetDays),
    startDate: fields.date,
    countsCredit: answerSchema,
    position: optionalTextSchema,
    route: optionalTextSchema,
  });
}

function GoalForm({ record }: { record?: Goal }) {
  const { formatIsoDate } = useAppState(selectFormatters);
  const log = useAppState(selectServiceLog);
  const today = useAppState(selectToday);
  const form = useRecordForm({
    createSchema,
    defaultValues: {
      name: record?.name ?? '',
      targetDays: String(record?.targetDays ?? ''),
      startDate: formatIsoDate(record?.startDate),
      countsCredit: record?.countsCredit ?? null,
      position: record?.position ?? '',
      route: record?.route ?? '',
    },
    parentPath: '/discharge',
    buildAction: (values) => saveGoal({ ...values, id: record?.id }),
  });
  const { control, values } = form;
  const startDay = useParsedDate(values.startDate);
  return (
    <FormScreen
      form={form}
      title="Goal"
      subtitle="Count days toward an upgrade"
      deletion={
        record && {
          action: removeItem('goals', record.id),
          noun: 'goal',
          message: 'Your sea days stay as they are.',
        }
      }
    >
      <FormTextField control={control} name="name" label="Name" />
      <FormTextField
        control={control}
        name="targetDays"
        label="Days needed"
        inputMode="numeric"
        hint="Take the number from the Coast Guard’s current checklist."
      />
      <FormDateField control={control} name="startDate" label="Count from" />
      {startDay.ok && (
        <UnknownServiceBanner
          unknownRanges={listUnknownRanges(log, { from: startDay.value, to: today })}
        />
      )}
      <FormChoiceField
        control={control}
        name="countsCredit"
        label="Do twelve-hour days count 1.5 for this goal?"
        options={YES_NO_OPTIONS}
        hint="This applies to days on boats that you marked as twelve-hour."
      />
      <Disclosure shouldExpand={!!(values.position || values.route)}>
        {FILTER_FIELDS.map(({ field, label }) => (
          <View key={field} className="gap-2">
            <FormTextField control={control} name={field} label={label} autoCapitalize="words" />
            <ServiceCompletions
              field={field}
              text={values[field]}
              onSelect={(text) => form.setField(field, text)}
            />
          </View>
        ))}
      </Disclosure>
    </FormScreen>
  );
}

export function GoalScreen() {
  return <RecordRoute collection="goals" form={GoalForm} />;
}
