import BellOffIcon from 'lucide-react-native/icons/bell-off';
import { useMemo } from 'react';

import { FormTextField } from '@/components/form/fields';
import { useFieldSchemas } from '@/components/form/useRecordForm';
import { ReminderStatusBanner } from '@/components/ReminderStatusBanner';
import { Banner } from '@/components/ui/Banner';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { findUpcomingReminderDay, REMINDER_TIME } from '@/domain/reminders';
import { MMC_REMINDER_DAYS, REMINDER_DAY_PRESETS } from '@/registry/credentials';
import { useAppState, useServices } from '@/store/AppProvider';
import { selectFormatters, selectHasReminders } from '@/store/selectors';

import { createCredentialFormSchema, type CredentialFormState } from './credentialFormSchema';

const LEAD_OPTIONS = REMINDER_DAY_PRESETS.map((dayCount) => ({
  value: String(dayCount),
  label: `${dayCount} days`,
}));
const MMC_LEAD_OPTIONS = [
  ...LEAD_OPTIONS,
  { value: String(MMC_REMINDER_DAYS), label: '8 months' },
].sort((left, right) => Number(left.value) - Number(right.value));

export function ReminderFields({ form }: { form: CredentialFormState }) {
  const { clock } = useServices();
  const timeZone = useAppState((state) => state.timeZone);
  const hasReminders = useAppState(selectHasReminders);
  const { formatDate, formatTime } = useAppState(selectFormatters);
  const { control, values } = form;
  const fields = useFieldSchemas();
  const timingSchema = useMemo(
    () => createCredentialFormSchema(fields).pick({ expiryDate: true, reminderDays: true }),
    [fields],
  );
  const timing = timingSchema.safeParse(values).data;
  const reminderDay = timing && findUpcomingReminderDay(timing, clock.getNow(), timeZone);

  return (
    <>
      <ChoiceField
        label="Remind me"
        options={values.type === 'mmc' ? MMC_LEAD_OPTIONS : LEAD_OPTIONS}
        value={values.reminderDays}
        onChange={(dayCount) => form.setField('reminderDays', dayCount)}
      />
      <FormTextField
        control={control}
        name="reminderDays"
        label="Days before expiry"
        inputMode="numeric"
        hint={
          reminderDay
            ? `${formatDate(reminderDay, 'weekdayYear')} at ${formatTime(REMINDER_TIME)}`
            : 'From 0 to 365.'
        }
      />
      {reminderDay === null && (
        <Banner
          icon={BellOffIcon}
          message="That reminder time is already past, so no reminder will be scheduled."
        />
      )}
      <ReminderStatusBanner offersPrompt={hasReminders} />
    </>
  );
}
