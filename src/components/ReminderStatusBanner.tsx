import BellOffIcon from 'lucide-react-native/icons/bell-off';
import { Linking } from 'react-native';

import { useAppState, useAppStore } from '@/store/AppProvider';

import { Banner } from './ui/Banner';

/**
 * Explains why reminders cannot fire. `offersPrompt` also covers a permission that has not been
 * asked for yet, as after a restore on a new phone.
 */
export function ReminderStatusBanner({ offersPrompt }: { offersPrompt: boolean }) {
  const store = useAppStore();
  const permission = useAppState((state) => state.reminderStatus?.permission);
  const hasFailures = useAppState((state) => !!state.reminderStatus?.failedIds.length);

  if (permission === 'unsupported') {
    return (
      <Banner
        tone="info"
        icon={BellOffIcon}
        message="Reminders need the phone app. A browser can’t send them."
      />
    );
  }
  if (hasFailures) {
    const action = { label: 'Try again', onPress: store.rebuildReminders };
    return (
      <Banner
        icon={BellOffIcon}
        message="Some reminders couldn’t be scheduled."
        actions={[action]}
      />
    );
  }
  if (permission === 'denied') {
    const action = { label: 'Open settings', onPress: () => Linking.openSettings() };
    return (
      <Banner
        icon={BellOffIcon}
        message="Notifications are off for Hitchlight, so you won’t get reminders."
        actions={[action]}
      />
    );
  }
  if (permission === 'undetermined' && offersPrompt) {
    const action = { label: 'Allow notifications', onPress: store.requestReminderPermission };
    return (
      <Banner
        icon={BellOffIcon}
        message="Reminders need your permission on this phone."
        actions={[action]}
      />
    );
  }
  return null;
}
