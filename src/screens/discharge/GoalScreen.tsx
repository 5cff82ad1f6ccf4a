import { z } from 'zod/v3';

import {
  FormChoiceField,
  FormDateField,
  FormTextField,
  YES_NO_OPTIONS,
} from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { RecordRoute } from '@/components/form/RecordRoute';
import { useRecordForm } from '@/components/form/useRecordForm';
import { answerSchema, type FieldSchemas } from '@/domain/input/fieldSchemas';
import { goalSchema, type Goal } from '@/domain/records/seaService';
import { removeItem } from '@/store/actions/action';
import { saveGoal } from '@/store/actions/seaService';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters } from '@/store/selectors';

function createSchema(fields: FieldSchemas) {
  const { name, targetDays } = goalSchema.shape;
  return z.object({
    name,
    targetDays: fields.integer.pipe(targetDays),
    startDate: fields.date,
    countsCredit: answerSchema,
  });
}

function GoalForm({ record }: { record?: Goal }) {
  const { formatIsoDate } = useAppState(selectFormatters);
  const form = useRecordForm({
    createSchema,
    defaultValues: {
      name: record?.name ?? '',
      targetDays: String(record?.targetDays ?? ''),
      startDate: formatIsoDate(record?.startDate),
      countsCredit: record?.countsCredit ?? null,
    },
    parentPath: '/discharge',
    buildAction: (values) => saveGoal({ position: null, route: null, ...record, ...values }),
  });
  const { control } = form;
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
      <FormChoiceField
        control={control}
        name="countsCredit"
        label="Do twelve-hour days count 1.5 for this goal?"
        options={YES_NO_OPTIONS}
        hint="This applies to days on boats that you marked as twelve-hour."
      />
    </FormScreen>
  );
}

export function GoalScreen() {
  return <RecordRoute collection="goals" form={GoalForm} />;
}
