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
import { Disclosure } from '@/components/ui/Section';
import { answerSchema, optionalTextSchema, type FieldSchemas } from '@/domain/input/fieldSchemas';
import { assignmentSchema, type Assignment } from '@/domain/records/seaService';
import { useAppState } from '@/providers/AppProvider';
import { saveAssignment } from '@/store/actions/seaService';
import { selectFormatters } from '@/store/selectors';

function createSchema(fields: FieldSchemas) {
  return z.object({
    vesselName: assignmentSchema.shape.vesselName,
    from: fields.date,
    twelveHourDays: answerSchema,
    position: optionalTextSchema,
    officialNumber: optionalTextSchema,
    tonnage: optionalTextSchema,
    horsepower: optionalTextSchema,
    route: optionalTextSchema,
  });
}

function BoatForm({ record }: { record?: Assignment }) {
  const { formatIsoDate } = useAppState(selectFormatters);
  const form = useRecordForm({
    createSchema,
    defaultValues: {
      vesselName: record?.vesselName ?? '',
      from: formatIsoDate(record?.from),
      twelveHourDays: record?.twelveHourDays ?? null,
      position: record?.position ?? '',
      officialNumber: record?.officialNumber ?? '',
      tonnage: record?.tonnage ?? '',
      horsepower: record?.horsepower ?? '',
      route: record?.route ?? '',
    },
    parentPath: '/discharge',
    buildAction: (values) => saveAssignment({ ...values, id: record?.id }),
  });
  const { control, values } = form;
  return (
    <FormScreen
      form={form}
      title="Boat"
      subtitle="You’re on it until you add the next one"
      deletion={
        record && {
          key: 'assignments',
          id: record.id,
          noun: 'boat',
          message: 'Its days stay in your totals, under the boat before it if there is one.',
        }
      }
    >
      <FormTextField
        control={control}
        name="vesselName"
        label="Vessel name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormDateField control={control} name="from" label="On this boat from" />
      <FormTextField
        control={control}
        name="position"
        label="Position (optional)"
        autoCapitalize="words"
      />
      <FormChoiceField
        control={control}
        name="twelveHourDays"
        label="Do you work twelve-hour days on it?"
        options={YES_NO_OPTIONS}
        hint="On a boat allowed two watches, a twelve-hour day may count as a day and a half."
      />
      <Disclosure
        shouldExpand={
          !!(values.officialNumber || values.tonnage || values.horsepower || values.route)
        }
      >
        <FormTextField
          control={control}
          name="officialNumber"
          label="Official number"
          autoCorrect={false}
        />
        <FormTextField control={control} name="tonnage" label="Tonnage" inputMode="decimal" />
        <FormTextField control={control} name="horsepower" label="Horsepower" inputMode="numeric" />
        <FormTextField
          control={control}
          name="route"
          label="Route"
          autoCapitalize="words"
          hint="Such as Western Rivers or Inland."
        />
      </Disclosure>
    </FormScreen>
  );
}

export function BoatScreen() {
  return <RecordRoute collection="assignments" form={BoatForm} />;
}
