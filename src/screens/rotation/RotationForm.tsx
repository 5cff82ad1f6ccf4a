import type { ReactNode } from 'react';

import { FormDateField, FormTextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { useRecordForm } from '@/components/form/useRecordForm';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Disclosure } from '@/components/ui/Disclosure';
import { EqualRow } from '@/components/ui/EqualRow';
import type { Rotation } from '@/domain/records/schedule';
import { getInitialEffectiveDate, type RotationFields } from '@/domain/schedule/rotationChanges';
import { ROTATION_PRESETS } from '@/registry/rotations';
import { removeItem } from '@/store/actions/action';
import { changeRotation, correctRotation } from '@/store/actions/rotations';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectSchedule, selectToday } from '@/store/selectors';

import { createRotationFormSchema, type RotationFormOutput } from './rotationFormSchema';
import { RotationPreview } from './RotationPreview';

interface RotationFormProps {
  /** The rotation to correct. Without one, the form adds a rotation. */
  record?: Rotation;
  title: string;
  subtitle: string;
  picture?: ReactNode;
  hasBackButton?: boolean;
  onSaved?(): void;
  /** Renders content under the fields. `allowLeaving` skips the question about unsaved changes. */
  renderExtra?(allowLeaving: () => void): ReactNode;
}

export function RotationForm({ record, onSaved, renderExtra, ...screenProps }: RotationFormProps) {
  const today = useAppState(selectToday);
  const { cycles } = useAppState(selectSchedule);
  const { formatIsoDate, formatTime } = useAppState(selectFormatters);
  const template = record ?? cycles.at(-1)?.rotation;
  const isFirstRotation = cycles[0]?.rotation.id === record?.id;

  function toRotationFields({ daysOn, daysOff, ...dates }: RotationFormOutput): RotationFields {
    const values = {
      ...dates,
      segments: [{ daysOn, daysOff }, ...(record?.segments.slice(1) ?? [])],
    };
    const defaultDate = isFirstRotation ? getInitialEffectiveDate(values, today) : values.startDate;
    return { ...values, effectiveFrom: values.effectiveFrom ?? defaultDate };
  }

  function buildAction(values: RotationFormOutput) {
    const fields = toRotationFields(values);
    return record ? correctRotation(record.id, fields) : changeRotation(fields);
  }

  const form = useRecordForm({
    createSchema: createRotationFormSchema,
    defaultValues: {
      daysOn: String(template?.segments[0]?.daysOn ?? ''),
      daysOff: String(template?.segments[0]?.daysOff ?? ''),
      startDate: formatIsoDate(record?.startDate),
      crewChangeTime: template?.crewChangeTime ? formatTime(template.crewChangeTime) : '',
      effectiveFrom:
        record?.effectiveFrom === record?.startDate ? '' : formatIsoDate(record?.effectiveFrom),
    },
    parentPath: '/rotations',
    buildAction,
    onSaved,
  });
  const { control, values, parsedValues: parsed, impact } = form;
  const deletion =
    record && cycles.length > 1
      ? ({
          action: removeItem('rotations', record.id),
          noun: 'rotation',
          message: isFirstRotation
            ? 'Its days will have no schedule.'
            : 'The rotation before it will cover its days.',
        } as const)
      : undefined;

  return (
    <FormScreen
      form={form}
      deletion={deletion}
      hasOwnPreview={cycles.length === 0}
      {...screenProps}
    >
      <ChipRow groupLabel="Common rotations">
        {ROTATION_PRESETS.map(({ daysOn, daysOff }) => (
          <Chip
            key={`${daysOn}/${daysOff}`}
            label={`${daysOn}/${daysOff}`}
            isSelected={`${daysOn}` === values.daysOn && `${daysOff}` === values.daysOff}
            onPress={() => {
              form.setField('daysOn', String(daysOn));
              form.setField('daysOff', String(daysOff));
            }}
          />
        ))}
      </ChipRow>
      <EqualRow>
        <FormTextField control={control} name="daysOn" label="Days on" inputMode="numeric" />
        <FormTextField control={control} name="daysOff" label="Days off" inputMode="numeric" />
      </EqualRow>
      <FormDateField
        control={control}
        name="startDate"
        label="First day on"
        hint={
          isFirstRotation
            ? 'The day you caught the boat or, if you’re home, the day you go back.'
            : 'The first day of your first hitch on this rotation.'
        }
      />
      {parsed && impact && (
        <RotationPreview schedule={impact.after.schedule} startDate={parsed.startDate} />
      )}
      <FormTextField
        control={control}
        name="crewChangeTime"
        label="Crew-change time (optional)"
        autoCorrect={false}
        hint={parsed?.crewChangeTime ? formatTime(parsed.crewChangeTime) : 'Such as 0600 or 6 PM.'}
      />
      <Disclosure shouldExpand={!!values.effectiveFrom}>
        <FormDateField
          control={control}
          name="effectiveFrom"
          label={
            isFirstRotation ? 'I have worked this rotation since' : 'This rotation applies from'
          }
          hint="Counts the rotation backwards to this earlier date."
        />
      </Disclosure>
      {renderExtra?.(form.allowLeaving)}
    </FormScreen>
  );
}
