import { useState } from 'react';

import { FormTextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { RecordRoute } from '@/components/form/RecordRoute';
import { useRecordForm } from '@/components/form/useRecordForm';
import { ChoiceField } from '@/components/ui/ChoiceField';
import type { Credential } from '@/domain/records/credentials';
import { goBack } from '@/hooks/navigation';
import { CREDENTIAL_PRESETS, type CredentialPreset } from '@/registry/credentials';
import { removeItem } from '@/store/actions/action';
import { saveCredential } from '@/store/actions/credentials';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters } from '@/store/selectors';

import { CredentialDates } from './CredentialDates';
import { createCredentialFormSchema } from './credentialFormSchema';
import { ReminderFields } from './ReminderFields';
import { useReminderOutcome } from './useReminderOutcome';

const DEFAULT_REMINDER_DAYS = 90;
const PARENT_PATH = '/credentials';
const PRESET_OPTIONS = CREDENTIAL_PRESETS.map((preset) => ({ value: preset, label: preset.label }));

/** Matches by type and name, and falls back to the last preset of the type, which is its custom one. */
function findPreset({ type, name }: Credential): CredentialPreset | undefined {
  const presets = CREDENTIAL_PRESETS.filter((preset) => preset.type === type);
  return presets.find((preset) => preset.name === name) ?? presets.at(-1);
}

function CredentialForm({ record }: { record?: Credential }) {
  const { formatIsoDate } = useAppState(selectFormatters);
  const reportReminderOutcome = useReminderOutcome();
  const [preset, setPreset] = useState(record && findPreset(record));
  const form = useRecordForm({
    createSchema: createCredentialFormSchema,
    defaultValues: {
      type: record?.type ?? 'other',
      name: record?.name ?? '',
      issueDate: formatIsoDate(record?.issueDate),
      expiryDate: formatIsoDate(record?.expiryDate),
      reminderDays: String(record?.reminderDays ?? DEFAULT_REMINDER_DAYS),
      number: record?.number ?? '',
    },
    parentPath: PARENT_PATH,
    buildAction: (values) => saveCredential({ ...values, id: record?.id }),
    async onSaved(values, undoButton) {
      goBack(PARENT_PATH);
      await reportReminderOutcome(values, undoButton);
    },
  });
  const { control, values } = form;

  /** Fills in only the fields that the user has not set. */
  function applyPreset(nextPreset: CredentialPreset) {
    form.setField('type', nextPreset.type);
    if (values.name === '' || values.name === preset?.name) form.setField('name', nextPreset.name);
    if (values.reminderDays === String(preset?.reminderDays ?? DEFAULT_REMINDER_DAYS)) {
      form.setField('reminderDays', String(nextPreset.reminderDays));
    }
    setPreset(nextPreset);
  }

  return (
    <FormScreen
      form={form}
      title={record ? 'Edit credential' : 'New credential'}
      deletion={
        record && {
          action: removeItem('credentials', record.id),
          noun: 'credential',
          message: `“${record.name}” and its reminder will be removed.`,
        }
      }
    >
      <ChoiceField label="Type" options={PRESET_OPTIONS} value={preset} onChange={applyPreset} />
      <FormTextField control={control} name="name" label="Name" />
      <CredentialDates form={form} record={record} validityYears={preset?.validityYears ?? []} />
      <ReminderFields form={form} />
      <FormTextField
        control={control}
        name="number"
        label="Number (optional)"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormScreen>
  );
}

export function CredentialScreen() {
  return <RecordRoute collection="credentials" form={CredentialForm} />;
}
