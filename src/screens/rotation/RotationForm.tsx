import type { ReactNode } from 'react';

import { FormDateField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { Disclosure } from '@/components/ui/Disclosure';
import type { Rotation } from '@/domain/records/schedule';
import { findFirstRotation } from '@/domain/schedule/jobs';
import { removeItem } from '@/store/actions/action';
import { runAndUpdateJobEnds } from '@/store/actions/jobEnds';
import { useAppState } from '@/store/AppProvider';
import { selectSchedule } from '@/store/selectors';

import { CrewChangeTimeField } from './CrewChangeTimeField';
import { RotationPreview } from './RotationPreview';
import { FirstSegmentFields, LaterSegmentFields, useSegmentBinding } from './SegmentFields';
import { useRotationForm } from './useRotationForm';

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
  const rotations = useAppState((state) => state.records.rotations);
  const { cycles } = useAppState(selectSchedule);
  const isFirstRotation = cycles[0]?.rotation.id === record?.id;
  const form = useRotationForm(record, onSaved);
  const { control, values, parsedValues, impact } = form;
  const segmentBinding = useSegmentBinding(control, 'segments');
  const deletion = record && {
    action: runAndUpdateJobEnds(removeItem('rotations', record.id)),
    noun: 'rotation',
    message:
      findFirstRotation(rotations, record.jobId)?.id === record.id
        ? 'Its days will have no schedule.'
        : 'The rotation before it will cover its days.',
  };

  return (
    <FormScreen
      form={form}
      deletion={rotations.length > 1 ? deletion : undefined}
      hasOwnPreview={cycles.length === 0}
      {...screenProps}
    >
      <FirstSegmentFields {...segmentBinding} />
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
      {parsedValues && impact && (
        <RotationPreview schedule={impact.after.schedule} startDate={parsedValues.startDate} />
      )}
      <CrewChangeTimeField control={control} name="crewChangeTime" />
      <Disclosure shouldExpand={!!values.effectiveFrom || values.segments.length > 1}>
        <FormDateField
          control={control}
          name="effectiveFrom"
          label={
            isFirstRotation ? 'I have worked this rotation since' : 'This rotation applies from'
          }
          hint="Counts the rotation backwards to this earlier date."
        />
        <LaterSegmentFields {...segmentBinding} />
      </Disclosure>
      {renderExtra?.(form.allowLeaving)}
    </FormScreen>
  );
}
