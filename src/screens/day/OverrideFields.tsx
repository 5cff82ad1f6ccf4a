import CheckIcon from 'lucide-react-native/icons/check';
import { useMemo } from 'react';

import { STATUS_ICONS } from '@/components/dayPresentation';
import { FormChoiceField, FormDateField } from '@/components/form/fields';
import type { FormOf } from '@/components/form/useRecordForm';
import { Button } from '@/components/ui/Button';
import { EqualRow } from '@/components/ui/EqualRow';
import { toIsoDate, type DayNumber } from '@/domain/dates';
import type { OverrideKind } from '@/domain/records/schedule';
import { planScheduleShift } from '@/domain/schedule/rotationChanges';
import { getDayStatus, listAllowedOverrides, type Schedule } from '@/domain/schedule/schedule';
import { usePreviewSchedule } from '@/hooks/useScheduleChange';
import { combineActions } from '@/store/actions/action';
import { logOverride } from '@/store/actions/days';
import { shiftSchedule } from '@/store/actions/rotations';

import type { createDayFormSchema } from './dayFormSchema';
import { OverridePreview } from './OverridePreview';

const ACTION_LABELS: Record<OverrideKind, string> = {
  rideOver: 'Log ride-over',
  homeEarly: 'Go home early',
  sick: 'Sick day',
};

const LATE_RELIEF_OPTIONS = [
  { value: false, label: 'Keep my schedule' },
  { value: true, label: 'Shift my schedule' },
];

interface OverrideFieldsProps {
  form: FormOf<typeof createDayFormSchema>;
  day: DayNumber;
  schedule: Schedule;
}

export function OverrideFields({ form, day, schedule }: OverrideFieldsProps) {
  const previewSchedule = usePreviewSchedule();
  const { control, values } = form;
  const allowedKinds = listAllowedOverrides(getDayStatus(schedule, day));
  const { kind, lastDate, returnDate, shiftsSchedule } = form.schema.safeParse(values).data ?? {};

  const preview = useMemo(() => {
    if (!kind) return null;
    const date = toIsoDate(day);
    const logAction = logOverride({ kind, date, lastDate, returnDate });
    const logged = previewSchedule(logAction);
    if (!logged) return null;
    const canShift = planScheduleShift(logged, day) !== null;
    const shifted =
      canShift && shiftsSchedule
        ? previewSchedule(combineActions(logAction, shiftSchedule(date)))
        : null;
    return { logged, shifted, canShift };
  }, [day, kind, lastDate, previewSchedule, returnDate, shiftsSchedule]);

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
      {(values.kind === 'rideOver' || values.kind === 'sick') && (
        <FormDateField
          control={control}
          name="lastDate"
          label="Through (optional)"
          hint="For a run of days, enter the last one."
          initialDay={day}
        />
      )}
      {preview?.canShift && (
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
      {preview && (
        <OverridePreview
          day={day}
          current={schedule}
          logged={preview.logged}
          shifted={preview.shifted}
        />
      )}
    </>
  );
}
