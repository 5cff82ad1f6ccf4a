import { router } from 'expo-router';
import { useEffect } from 'react';

import { showErrorToast } from '@/components/ui/Toast';
import { parseCredentialId } from '@/domain/reminders';
import { useAppStore, useServices } from '@/store/AppProvider';

import { openRecord } from './navigation';

/** Opens the screen that a tapped reminder is about. Requires a mounted navigator. */
export function useReminderTaps(): void {
  const store = useAppStore();
  const { notifications } = useServices();

  useEffect(
    () =>
      notifications.subscribeToTaps((reminderId) => {
        const credentialId = parseCredentialId(reminderId);
        if (credentialId === null) {
          router.navigate('/');
        } else if (store.getState().records.credentials.some(({ id }) => id === credentialId)) {
          openRecord('credential', credentialId);
        } else {
          router.navigate('/credentials');
          showErrorToast('That credential has been deleted.');
        }
      }),
    [notifications, store],
  );
}
