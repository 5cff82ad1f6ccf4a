import RefreshCwIcon from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';

import { useParsedDate } from '@/components/form/DateField';
import { FormDateField } from '@/components/form/fields';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { findCurrentMmc } from '@/domain/credentials';
import { addMonths, toDayNumber } from '@/domain/dates';
import { formatCount } from '@/domain/formatting';
import type { Credential } from '@/domain/records/credentials';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectToday } from '@/store/selectors';

import type { CredentialFormState } from './credentialFormSchema';
import { RenewalWindowText } from './RenewalWindowText';

interface CredentialDatesProps {
  form: CredentialFormState;
  record?: Credential;
  validityYears: number[];
}

export function CredentialDates({ form, record, validityYears }: CredentialDatesProps) {
  const today = useAppState(selectToday);
  const mmc = useAppState((state) => findCurrentMmc(state.records.credentials));
  const { formatDate, formatIsoDate } = useAppState(selectFormatters);
  const [isRenewing, setIsRenewing] = useState(false);
  const { control, values } = form;
  const issueDay = useParsedDate(values.issueDate);
  const expiryDay = useParsedDate(values.expiryDate);

  const suggestions = issueDay.ok
    ? validityYears.map((yearCount) => ({
        label: formatCount(yearCount, 'year'),
        day: addMonths(issueDay.value, 12 * yearCount),
      }))
    : [];
  if (mmc && values.type === 'endorsement') {
    suggestions.unshift({ label: 'Same as MMC', day: toDayNumber(mmc.expiryDate) });
  }
  const unusedSuggestions = suggestions.filter(
    ({ day }) => !expiryDay.ok || day !== expiryDay.value,
  );

  function startRenewal() {
    form.setField('issueDate', formatDate(today));
    form.setField('expiryDate', '');
    setIsRenewing(true);
  }

  return (
    <>
      {record && !isRenewing && (
        <Button label="Renewed" icon={RefreshCwIcon} onPress={startRenewal} />
      )}
      <FormDateField control={control} name="issueDate" label="Issue date (optional)" />
      <FormDateField
        control={control}
        name="expiryDate"
        label="Expiry date"
        hint={
          isRenewing
            ? `Enter the new date. It was ${formatIsoDate(record?.expiryDate)}.`
            : 'As printed on the credential.'
        }
      />
      {unusedSuggestions.length > 0 && (
        <ChipRow>
          {unusedSuggestions.map(({ label, day }) => (
            <Chip
              key={label}
              label={`${label}: ${formatDate(day)}`}
              onPress={() => form.setField('expiryDate', formatDate(day))}
            />
          ))}
        </ChipRow>
      )}
      {expiryDay.ok && <RenewalWindowText expiryDay={expiryDay.value} />}
    </>
  );
}
