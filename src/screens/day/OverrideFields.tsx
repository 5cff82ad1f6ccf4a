import CheckIcon from 'lucide-react-native/icons/check';

import { STATUS_ICONS } from '@/components/dayPresentation';
import { FormChoiceField, FormDateField } from '@/components/form/fields';
import type { FormOf } from '@/components/form/useRecordForm';
import { Button } from '@/components/ui/Button';
import { EqualRow } from '@/components/ui/EqualRow';
import type { DayNumber } from '@/domain/dates';
import { isEventAllowed, type DayStatus } from '@/domain/schedule/dayKinds';

import type { createDayFormSchema } from './dayFormSchema';

const ACTION_KINDS = ['rideOver', 'homeEarly', 'sick'] as const;
const ACTION_LABELS = { rideOver: 'Log ride-over', homeEarly: 'Go home early', sick: 'Sick day' };

const LATE_RELIEF_OPTIONS = [
  { value: false, label: 'Keep my schedule' },
  { value: true, label: 'Shift my schedule' },
];

interface OverrideFieldsProps {
  form: FormOf<typeof createDayFormSchema>;
  day: DayNumber;
  status: DayStatus;
  canShift: boolean;
}

export function OverrideFields({ form, day, status, canShift }: OverrideFieldsProps) {
  const { control, values } = form;
  const allowedKinds = ACTION_KINDS.filter((kind) => isEventAllowed(kind, status));

  return (
    <>
      {allowedKinds.length > 0 && (
        <EqualRow>
          {allowedKinds.map((allowedKind) => {
            const isSelected = values.kind === allowedKind;
            return (
              <Button
                key={allowedKind}
                label={ACTION_LABELS[allowedKind]}
                icon={isSelected ? CheckIcon : STATUS_ICONS[allowedKind].icon}
                variant={isSelected ? 'selected' : 'secondary'}
                aria-expanded={isSelected}
                className="grow"
                onPress={() => form.setField('kind', isSelected ? null : allowedKind)}
              />
            );
          })}
        </EqualRow>
      )}
      {values.kind === 'homeEarly' && (
        <FormDateField
          control={control}
          name="returnDate"
          label="Back aboard on (optional)"
          hint="Leave empty if you’re home for the rest of this hitch."
          initialDay={day}
        />
      )}
      {values.kind !== null && values.kind !== 'homeEarly' && (
        <FormDateField
          control={control}
          name="lastDate"
          label="Through (optional)"
          hint="For a run of days, enter the last one."
          initialDay={day}
        />
      )}
      {canShift && values.kind === 'rideOver' && (
        <FormChoiceField
          control={control}
          name="shiftsSchedule"
          label="After this late relief"
          options={LATE_RELIEF_OPTIONS}
          hint={
            values.shiftsSchedule
              ? 'You get your full time off, and later hitches move.'
              : 'You go back on the same day as before.'
          }
        />
      )}
    </>
  );
}
