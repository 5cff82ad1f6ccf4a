import PlusIcon from 'lucide-react-native/icons/plus';
import {
  useController,
  type Control,
  type FieldErrors,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EqualRow } from '@/components/ui/EqualRow';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { MAX_SEGMENT_COUNT } from '@/domain/records/schedule';
import { ROTATION_PRESETS } from '@/registry/rotations';

import { BLANK_SEGMENT, getSegmentValues, type SegmentValues } from './rotationFormSchema';

const FIELDS = [
  { field: 'daysOn', label: 'Days on' },
  { field: 'daysOff', label: 'Days off' },
] as const;

interface SegmentBinding {
  segments: SegmentValues[];
  errors?: (FieldErrors<SegmentValues> | undefined)[];
  onChange(segments: SegmentValues[]): void;
}

/** Returns the props that bind FirstSegmentFields and LaterSegmentFields to the field `name`. */
export function useSegmentBinding<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPathByValue<Values, SegmentValues[]>,
): SegmentBinding {
  const { field, fieldState } = useController({ control, name });
  // The error of a list field is nested like its value.
  const errors = fieldState.error as SegmentBinding['errors'];
  return { segments: field.value, errors, onChange: field.onChange };
}

function SegmentRow({ segments, errors, onChange, index }: SegmentBinding & { index: number }) {
  function setDays(field: keyof SegmentValues, text: string) {
    onChange(
      segments.map((segment, segmentIndex) =>
        segmentIndex === index ? { ...segment, [field]: text } : segment,
      ),
    );
  }
  return (
    <EqualRow>
      {FIELDS.map(({ field, label }) => (
        <TextField
          key={field}
          label={index === 0 ? label : `${label}, part ${index + 1}`}
          inputMode="numeric"
          value={segments[index]?.[field]}
          error={errors?.[index]?.[field]?.message}
          onChangeText={(text) => setDays(field, text)}
        />
      ))}
    </EqualRow>
  );
}

/** The presets, which replace every segment, and the days of the first segment. */
export function FirstSegmentFields(binding: SegmentBinding) {
  const getName = ({ daysOn, daysOff }: SegmentValues) => `${daysOn}/${daysOff}`;
  const selectedName = binding.segments.map(getName).join('/');
  return (
    <>
      <ChipRow groupLabel="Common rotations">
        {getSegmentValues({ segments: ROTATION_PRESETS }).map((preset) => (
          <Chip
            key={getName(preset)}
            label={getName(preset)}
            isSelected={getName(preset) === selectedName}
            onPress={() => binding.onChange([preset])}
          />
        ))}
      </ChipRow>
      <SegmentRow {...binding} index={0} />
    </>
  );
}

export function LaterSegmentFields(binding: SegmentBinding) {
  const { segments, onChange } = binding;
  return (
    <>
      {segments.slice(1).map((_, index) => (
        <SegmentRow key={index} {...binding} index={index + 1} />
      ))}
      {segments.length === 1 && (
        <Text size="small" color="secondary">
          A rotation such as 14/7/14/14 has two parts.
        </Text>
      )}
      <EqualRow>
        {segments.length < MAX_SEGMENT_COUNT && (
          <Button
            label="Add a part"
            icon={PlusIcon}
            onPress={() => onChange([...segments, BLANK_SEGMENT])}
          />
        )}
        {segments.length > 1 && (
          <Button
            label={`Remove part ${segments.length}`}
            onPress={() => onChange(segments.slice(0, -1))}
          />
        )}
      </EqualRow>
    </>
  );
}
