import { z } from 'zod/v3';

import { FormChoiceField, FormTextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { RecordRoute } from '@/components/form/RecordRoute';
import { useRecordForm } from '@/components/form/useRecordForm';
import { Disclosure } from '@/components/ui/Disclosure';
import { EqualRow } from '@/components/ui/EqualRow';
import { optionalTextSchema } from '@/domain/input/fieldSchemas';
import { vesselSchema, type Vessel } from '@/domain/records/seaService';
import { VESSEL_PARTICULAR_LABELS, type VesselParticular } from '@/registry/seaService';
import { saveItem } from '@/store/actions/action';
import { mergeVessel, removeVessel } from '@/store/actions/seaService';
import { useAppState } from '@/store/AppProvider';
import { selectVesselOptions } from '@/store/selectors';

function createSchema() {
  return z.object({
    name: vesselSchema.shape.name,
    officialNumber: optionalTextSchema,
    tonnage: optionalTextSchema,
    horsepower: optionalTextSchema,
    propulsion: optionalTextSchema,
    length: optionalTextSchema,
    width: optionalTextSchema,
    depth: optionalTextSchema,
    mergeTargetId: z.string().nullable(),
  });
}

function VesselForm({ record }: { record?: Vessel }) {
  const otherVessels = useAppState(selectVesselOptions).filter(({ value }) => value !== record?.id);
  const form = useRecordForm({
    createSchema,
    defaultValues: {
      name: record?.name ?? '',
      officialNumber: record?.officialNumber ?? '',
      tonnage: record?.tonnage ?? '',
      horsepower: record?.horsepower ?? '',
      propulsion: record?.propulsion ?? '',
      length: record?.length ?? '',
      width: record?.width ?? '',
      depth: record?.depth ?? '',
      mergeTargetId: null,
    },
    parentPath: '/boats',
    buildAction: ({ mergeTargetId, ...fields }) =>
      record && mergeTargetId
        ? mergeVessel({ ...fields, id: record.id }, mergeTargetId)
        : saveItem('vessels', { ...fields, id: record?.id }),
  });
  const { control } = form;
  const getFieldProps = (name: VesselParticular) => ({
    control,
    name,
    label: VESSEL_PARTICULAR_LABELS[name],
    autoCorrect: false,
  });

  return (
    <FormScreen
      form={form}
      title="Boat details"
      subtitle="As on its certificate of documentation"
      deletion={
        record && {
          action: removeVessel(record.id),
          noun: 'boat',
          message: 'Its days stay in your totals, with no boat named.',
        }
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Vessel name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField {...getFieldProps('officialNumber')} autoCapitalize="characters" />
      <EqualRow>
        <FormTextField {...getFieldProps('tonnage')} inputMode="decimal" />
        <FormTextField {...getFieldProps('horsepower')} inputMode="numeric" />
      </EqualRow>
      <FormTextField {...getFieldProps('propulsion')} hint="Such as motor or steam." />
      <EqualRow>
        <FormTextField {...getFieldProps('length')} />
        <FormTextField {...getFieldProps('width')} />
        <FormTextField {...getFieldProps('depth')} />
      </EqualRow>
      {record && otherVessels.length > 0 && (
        <Disclosure label="Entered this boat twice?">
          <FormChoiceField
            isList
            control={control}
            name="mergeTargetId"
            label="Same boat as"
            options={[{ value: null, label: 'No other boat' }, ...otherVessels]}
            hint="Saving moves all its days to that boat, and removes this one."
          />
        </Disclosure>
      )}
    </FormScreen>
  );
}

export function VesselScreen() {
  return <RecordRoute collection="vessels" form={VesselForm} />;
}
