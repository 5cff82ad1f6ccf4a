import RefreshCwIcon from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';

import { useParsedDate } from '@/components/form/DateField';
import { FormDateField } from '@/components/form/fields';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { findMmcExpiryDate } from '@/domain/credentials';
import { addMonths } from '@/domain/dates';
import { formatCount } from '@/domain/formatting';
import type { Credential } from '@/domain/records/credentials';
import { ALWAYS_EXPIRING_TYPES, type CredentialPreset } from '@/registry/credentials';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectToday } from '@/store/selectors';

import type { CredentialFormState } from './credentialFormSchema';

interface CredentialDatesProps {
  form: CredentialFormState;
  record?: Credential;
  preset?: CredentialPreset;
}

/** Offers the expiry dates that the issue date and the preset's usual terms give. */
function ExpirySuggestions({ form, preset }: CredentialDatesProps) {
  const { formatDate } = useAppState(selectFormatters);
  const issueDay = useParsedDate(form.values.issueDate);
  const expiryDay = useParsedDate(form.values.expiryDate);
  if (!preset || !issueDay.ok) return null;
  const suggestions = preset.validityYears
    .map((yearCount) => ({ yearCount, day: addMonths(issueDay.value, 12 * yearCount) }))
    .filter(({ day }) => !expiryDay.ok || day !== expiryDay.value);
  if (suggestions.length === 0) return null;
  return (
    <ChipRow>
      {suggestions.map(({ yearCount, day }) => (
        <Chip
          key={yearCount}
          label={`${formatCount(yearCount, 'year')}: ${formatDate(day)}`}
          onPress={() => form.setField('expiryDate', formatDate(day))}
        />
      ))}
    </ChipRow>
  );
}

export function CredentialDates({ form, record, preset }: CredentialDatesProps) {
  const today = useAppState(selectToday);
  const credentials = useAppState((state) => state.records.credentials);
  const { formatDate, formatIsoDate } = useAppState(selectFormatters);
  const [isRenewing, setIsRenewing] = useState(false);
  const { control, values } = form;
  const followsMmc = values.expirySource === 'mmc';
  const hasOwnDate = values.expirySource === 'date';
  const hasNoExpiry = values.expirySource === 'none';
  const offersNoExpiry = hasOwnDate && !ALWAYS_EXPIRING_TYPES.includes(values.type);
  const others = credentials.filter(({ id }) => id !== record?.id);
  const mmcExpiryDate = values.type === 'endorsement' ? findMmcExpiryDate(others) : null;
  const followers = values.type === 'mmc' ? others.filter((other) => other.followsMmc) : [];

  function setFollowsMmc(isEnabled: boolean) {
    form.setField('expirySource', isEnabled ? 'mmc' : 'date');
    form.setField('expiryDate', formatIsoDate(isEnabled ? mmcExpiryDate : record?.expiryDate));
  }

  function startRenewal() {
    form.setField('issueDate', formatDate(today));
    form.setField('expiryDate', '');
    form.setField('followUpsRequested', false);
    setIsRenewing(true);
  }

  return (
    <>
      {!!record?.expiryDate && hasOwnDate && !isRenewing && (
        <Button label="Renewed" icon={RefreshCwIcon} onPress={startRenewal} />
      )}
      <FormDateField control={control} name="issueDate" label="Issue date (optional)" />
      {!!mmcExpiryDate && (
        <SwitchRow
          label="Same as MMC"
          hint={`${formatIsoDate(mmcExpiryDate)}, and renews with it`}
          value={followsMmc}
          onChange={setFollowsMmc}
        />
      )}
      {hasOwnDate && (
        <>
          <FormDateField
            control={control}
            name="expiryDate"
            label="Expiry date"
            hint={isRenewing ? `It was ${formatIsoDate(record?.expiryDate)}.` : undefined}
          />
          <ExpirySuggestions form={form} preset={preset} />
          {!!preset?.expiryNote && (
            <Text size="small" color="secondary">
              {preset.expiryNote}
            </Text>
          )}
          {followers.length > 0 && (
            <Text size="small" color="secondary">
              This date also applies to {followers.map(({ name }) => name).join(', ')}.
            </Text>
          )}
        </>
      )}
      {(hasNoExpiry || offersNoExpiry) && (
        <SwitchRow
          label="No expiry"
          value={hasNoExpiry}
          onChange={(isEnabled) => form.setField('expirySource', isEnabled ? 'none' : 'date')}
        />
      )}
    </>
  );
}
