import { useState } from 'react';

import { FormTextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { RecordRoute } from '@/components/form/RecordRoute';
import { useRecordForm } from '@/components/form/useRecordForm';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { findMmcExpiryDate } from '@/domain/credentials';
import type { Credential } from '@/domain/records/credentials';
import { goBack } from '@/hooks/navigation';
import {
  ALWAYS_EXPIRING_TYPES,
  CREDENTIAL_PRESETS,
  type CredentialPreset,
} from '@/registry/credentials';
import { removeCredential, saveCredential } from '@/store/actions/credentials';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters } from '@/store/selectors';

import { CredentialDates } from './CredentialDates';
import {
  createCredentialFormSchema,
  DEFAULT_REMINDER_DAYS,
  type ExpirySource,
} from './credentialFormSchema';
import { ReminderFields } from './ReminderFields';
import { useReminderOutcome } from './useReminderOutcome';

const PARENT_PATH = '/credentials';
const PRESET_OPTIONS = CREDENTIAL_PRESETS.map((preset) => ({ value: preset, label: preset.label }));

/** Matches by type and name, and falls back to the type's custom preset or its first one. */
function findPreset({ type, name }: Credential): CredentialPreset | undefined {
  const presets = CREDENTIAL_PRESETS.filter((preset) => preset.type === type);
  const findByName = (text: string) => presets.find((preset) => preset.name === text);
  return findByName(name) ?? findByName('') ?? presets[0];
}

function getExpirySource(record: Credential | undefined, credentials: Credential[]): ExpirySource {
  if (record?.expiryDate === null) return 'none';
  return record?.followsMmc && record.expiryDate === findMmcExpiryDate(credentials)
    ? 'mmc'
    : 'date';
}

function CredentialForm({ record }: { record?: Credential }) {
  const { formatIsoDate } = useAppState(selectFormatters);
  const credentials = useAppState((state) => state.records.credentials);
  const reportReminderOutcome = useReminderOutcome(record);
  const [preset, setPreset] = useState(record && findPreset(record));
  const form = useRecordForm({
    createSchema: createCredentialFormSchema,
    defaultValues: {
      type: record?.type ?? 'other',
      name: record?.name ?? '',
      issueDate: formatIsoDate(record?.issueDate),
      expirySource: getExpirySource(record, credentials),
      expiryDate: formatIsoDate(record?.expiryDate),
      reminderDays: String(record?.reminderDays ?? DEFAULT_REMINDER_DAYS),
      followUpsRequested: record?.followUpsRequested ?? false,
      number: record?.number ?? '',
    },
    parentPath: PARENT_PATH,
    buildAction: ({ expirySource, ...values }) =>
      saveCredential({ ...values, followsMmc: expirySource === 'mmc', id: record?.id }),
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
    const stopsFollowingMmc = values.expirySource === 'mmc' && nextPreset.type !== 'endorsement';
    if (stopsFollowingMmc || ALWAYS_EXPIRING_TYPES.includes(nextPreset.type)) {
      form.setField('expirySource', 'date');
    }
    setPreset(nextPreset);
  }

  return (
    <FormScreen
      form={form}
      title={record ? 'Edit credential' : 'New credential'}
      deletion={
        record && {
          action: removeCredential(record.id),
          noun: 'credential',
          message: `“${record.name}” and its reminders will be removed.`,
        }
      }
    >
      <ChoiceField label="Type" options={PRESET_OPTIONS} value={preset} onChange={applyPreset} />
      <FormTextField control={control} name="name" label="Name" />
      <CredentialDates form={form} record={record} preset={preset} />
      {values.expirySource !== 'none' && <ReminderFields form={form} record={record} />}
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
