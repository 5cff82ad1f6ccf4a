import IdCardIcon from 'lucide-react-native/icons/id-card';
import PlusIcon from 'lucide-react-native/icons/plus';
import { memo } from 'react';

import { CredentialRow } from '@/components/CredentialRow';
import { HibernationBanner } from '@/components/HibernationAdvice';
import { ReminderStatusBanner } from '@/components/ReminderStatusBanner';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { sortByExpiry } from '@/domain/credentials';
import type { Credential } from '@/domain/records/credentials';
import { openRecord } from '@/hooks/navigation';
import { useAppState } from '@/store/AppProvider';
import { selectHasReminders } from '@/store/selectors';

import { ExpiryCalendarRow } from './ExpiryCalendarRow';
import { RenewalWindowText } from './RenewalWindowText';

/** The last item of the list. */
const CALENDAR_ITEM = { id: 'expiry-calendar' };

function addCredential() {
  openRecord('credential');
}

function renderItem(item: Credential | typeof CALENDAR_ITEM) {
  if (!('type' in item)) return <ExpiryCalendarRow />;
  return (
    <CredentialRow testID={`credential-${item.id}`} credential={item}>
      <RenewalWindowText credential={item} />
    </CredentialRow>
  );
}

export const CredentialsScreen = memo(function CredentialsScreen() {
  const credentials = useAppState((state) => state.records.credentials);
  const hasReminders = useAppState(selectHasReminders);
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
          items={[...sortByExpiry(credentials), CALENDAR_ITEM]}
          getKey={({ id }) => id}
          renderItem={renderItem}
          header={
            hasReminders && (
              <>
                <ReminderStatusBanner offersPrompt />
                <HibernationBanner />
              </>
            )
          }
        />
      )}
    </Screen>
  );
});
