import IdCardIcon from 'lucide-react-native/icons/id-card';
import PlusIcon from 'lucide-react-native/icons/plus';

import { CredentialRow } from '@/components/CredentialRow';
import { ReminderStatusBanner } from '@/components/ReminderStatusBanner';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { sortByExpiry } from '@/domain/credentials';
import { toDayNumber } from '@/domain/dates';
import type { Credential } from '@/domain/records/credentials';
import { openRecord } from '@/hooks/navigation';
import { useAppState } from '@/store/AppProvider';

import { RenewalWindowText } from './RenewalWindowText';

function addCredential() {
  openRecord('credential');
}

function renderCredential(credential: Credential) {
  return (
    <CredentialRow testID={`credential-${credential.id}`} credential={credential}>
      <RenewalWindowText expiryDay={toDayNumber(credential.expiryDate)} />
    </CredentialRow>
  );
}

export function CredentialsScreen() {
  const credentials = useAppState((state) => state.records.credentials);
  const isEmpty = credentials.length === 0;
  return (
    <Screen
      isTab
      isList={!isEmpty}
      title="Credentials"
      subtitle={isEmpty ? undefined : 'Soonest to expire first'}
      headerActions={
        !isEmpty && (
          <Button
            label="Add"
            aria-label="Add credential"
            icon={PlusIcon}
            variant="primary"
            onPress={addCredential}
          />
        )
      }
    >
      {isEmpty ? (
        <EmptyState
          icon={IdCardIcon}
          title="No credentials yet"
          message="Keep your MMC, TWIC and medical dates here, and get a reminder in time to renew."
        >
          <Button label="Add your first credential" variant="primary" onPress={addCredential} />
        </EmptyState>
      ) : (
        <CardList
          items={sortByExpiry(credentials)}
          getKey={({ id }) => id}
          renderItem={renderCredential}
          header={<ReminderStatusBanner offersPrompt />}
        />
      )}
    </Screen>
  );
}
