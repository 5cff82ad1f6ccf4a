import { router } from 'expo-router';

import { CredentialRow } from '@/components/CredentialRow';
import { Button } from '@/components/ui/Button';
import { listUrgentCredentials } from '@/domain/credentials';
import { useAppState } from '@/store/AppProvider';
import { selectToday } from '@/store/selectors';

/** Expired cards are often kept on record for years, so Home shows only the latest. */
const MAX_EXPIRED_ROWS = 3;

export function CredentialAlerts() {
  const credentials = useAppState((state) => state.records.credentials);
  const { expired, dueSoon } = listUrgentCredentials(credentials, useAppState(selectToday));
  const hiddenCount = expired.length - MAX_EXPIRED_ROWS;
  return (
    <>
      {expired.slice(-MAX_EXPIRED_ROWS).map((credential) => (
        <CredentialRow key={credential.id} credential={credential} />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`See ${hiddenCount} more expired`}
          variant="plain"
          onPress={() => router.navigate('/credentials')}
        />
      )}
      {dueSoon.map((credential) => (
        <CredentialRow key={credential.id} credential={credential} />
      ))}
    </>
  );
}
