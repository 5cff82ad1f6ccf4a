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
import { Disclosure } from '@/components/ui/Disclosure';
import { answerSchema, optionalTextSchema, type FieldSchemas } from '@/domain/input/fieldSchemas';
import { vesselSchema, type Assignment } from '@/domain/records/seaService';
import { findVessel } from '@/domain/seaService/serviceLog';
import { removeItem } from '@/store/actions/action';
import { saveAssignment } from '@/store/actions/seaService';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectServiceLog } from '@/store/selectors';

function createSchema(fields: FieldSchemas) {
  return z.object({
    vesselName: vesselSchema.shape.name,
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
  const vessel = findVessel(useAppState(selectServiceLog), record?.service ?? null);
  const form = useRecordForm({
    createSchema,
    defaultValues: {
      vesselName: vessel?.name ?? '',
      from: formatIsoDate(record?.from),
      twelveHourDays: record?.service.twelveHourDays ?? null,
      position: record?.service.position ?? '',
      officialNumber: vessel?.officialNumber ?? '',
      tonnage: vessel?.tonnage ?? '',
      horsepower: vessel?.horsepower ?? '',
      route: record?.service.route ?? '',
    },
    parentPath: '/discharge',
    isLog: !record,
    buildAction: ({ from, position, route, twelveHourDays, vesselName, ...particulars }) =>
      saveAssignment(
        { id: record?.id, from, service: { position, route, twelveHourDays } },
        {
          propulsion: null,
          length: null,
          width: null,
          depth: null,
          ...vessel,
          ...particulars,
          name: vesselName,
        },
      ),
  });
  const { control, values } = form;
  return (
    <FormScreen
      form={form}
      title="Boat"
      subtitle="You’re on it until you add the next one"
      deletion={
        record && {
          action: removeItem('assignments', record.id),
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
