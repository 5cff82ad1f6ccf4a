import BellIcon from 'lucide-react-native/icons/bell';
import BellOffIcon from 'lucide-react-native/icons/bell-off';
import { useMemo, useState } from 'react';

import { FormSwitchRow, FormTextField } from '@/components/form/fields';
import { useFieldSchemas } from '@/components/form/useRecordForm';
import { ReminderStatusBanner } from '@/components/ReminderStatusBanner';
import { Banner } from '@/components/ui/Banner';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { Text } from '@/components/ui/Text';
import { REMINDER_TIME, type CredentialReminder } from '@/domain/credentialReminders';
import type { Credential } from '@/domain/records/credentials';
import { MMC_REMINDER_DAYS, REMINDER_DAY_PRESETS } from '@/registry/credentials';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectHasReminders } from '@/store/selectors';

import { createTimingSchema, type CredentialFormState } from './credentialFormSchema';
import { RenewalWindowText } from './RenewalWindowText';
import { useReminderPreview, type ReminderValues } from './useReminderPreview';

const CUSTOM_OPTION = { value: null, label: 'Another number of days' };
const LEAD_OPTIONS = REMINDER_DAY_PRESETS.map((dayCount) => ({
  value: String(dayCount),
  label: `${dayCount} days`,
}));
const MMC_LEAD_OPTIONS = [
  ...LEAD_OPTIONS,
  { value: String(MMC_REMINDER_DAYS), label: '8 months' },
].sort((left, right) => Number(left.value) - Number(right.value));

interface ReminderFieldsProps {
  form: CredentialFormState;
  record?: Credential;
}

/** States every reminder that saving would leave pending. */
function ReminderNotice({
  form,
  record,
  timing,
}: ReminderFieldsProps & { timing: ReminderValues }) {
  const { formatDate, formatTime } = useAppState(selectFormatters);
  const previewReminders = useReminderPreview(record);
  const { reminders, offeredFollowUps } = previewReminders(timing);
  const formatDays = (items: CredentialReminder[]) =>
    items.map(({ day }) => formatDate(day)).join(' and ');
  const [first, ...later] = reminders;

  if (first && reminders.some(({ isFollowUp }) => !isFollowUp)) {
    return (
      <Text size="small" color="secondary" className="-mt-2">
        {formatDate(first.day)} at {formatTime(REMINDER_TIME)}
        {later.length > 0 && `, and again on ${formatDays(later)}`}.
      </Text>
    );
  }
  return (
    <>
      {first ? (
        <Banner
          tone="info"
          icon={BellIcon}
          message={`That reminder time is already past. You’ll still be reminded on ${formatDays(reminders)}.`}
        />
      ) : (
        <Banner
          icon={BellOffIcon}
          message="That reminder time is already past, so no reminder will be scheduled."
        />
      )}
      {offeredFollowUps.length > 0 && (
        <FormSwitchRow
          control={form.control}
          name="followUpsRequested"
          label="Remind me nearer the date"
          hint={formatDays(offeredFollowUps)}
        />
      )}
    </>
  );
}

export function ReminderFields({ form, record }: ReminderFieldsProps) {
  const hasReminders = useAppState(selectHasReminders);
  const [isCustomChosen, setIsCustomChosen] = useState(false);
  const { control, values } = form;
  const fields = useFieldSchemas();
  const timing = useMemo(() => createTimingSchema(fields), [fields]).safeParse(values).data;
  const options = values.type === 'mmc' ? MMC_LEAD_OPTIONS : LEAD_OPTIONS;
  const isCustom = isCustomChosen || options.every(({ value }) => value !== values.reminderDays);

  function chooseLead(dayCount: string | null) {
    setIsCustomChosen(dayCount === null);
    if (dayCount !== null) form.setField('reminderDays', dayCount);
  }

  return (
    <>
      {timing && <RenewalWindowText credential={timing} />}
      <ChoiceField
        label="Remind me"
        options={[...options, CUSTOM_OPTION]}
        value={isCustom ? null : values.reminderDays}
        onChange={chooseLead}
      />
      {isCustom && (
        <FormTextField
          control={control}
          name="reminderDays"
          label="Days before expiry"
          inputMode="numeric"
          // Typing "300" passes through the preset "30", which must not hide this field.
          onChangeText={() => setIsCustomChosen(true)}
        />
      )}
      {timing && <ReminderNotice form={form} record={record} timing={timing} />}
      <ReminderStatusBanner offersPrompt={hasReminders} />
    </>
  );
}
