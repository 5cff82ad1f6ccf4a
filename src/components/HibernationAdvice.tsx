import BellIcon from 'lucide-react-native/icons/bell';
import { Linking, Platform } from 'react-native';

import { useDispatch } from '@/hooks/useDispatch';
import { updateSettings } from '@/store/actions/settings';
import { useAppState } from '@/store/AppProvider';
import { selectHasReminders } from '@/store/selectors';

import { Banner } from './ui/Banner';
import { ListRow } from './ui/ListRow';

const INSTRUCTION = 'Turn off “Pause app activity if unused” or “Manage app if unused”.';

function openAppSettings() {
  void Linking.openSettings();
}

/**
 * Android hibernates an app that goes unopened for a few months, which stops its notifications.
 * No Expo module reads that switch, so the user says when it is off.
 */
export function HibernationBanner() {
  const tryDispatch = useDispatch();
  const isRelevant = useAppState(
    (state) =>
      selectHasReminders(state) &&
      state.reminderStatus?.permission === 'granted' &&
      !state.records.settings.hibernationAdviceDismissed,
  );
  if (Platform.OS !== 'android' || !isRelevant) return null;
  const dismissAdvice = () => tryDispatch(updateSettings({ hibernationAdviceDismissed: true }));
  return (
    <Banner
      tone="info"
      icon={BellIcon}
      message={`Android stops the reminders of an app you haven’t opened for a few months. ${INSTRUCTION}`}
      actions={[
        { label: 'Open app settings', onPress: openAppSettings },
        { label: 'Done', onPress: dismissAdvice },
      ]}
    />
  );
}

/** Keeps the advice of `HibernationBanner` available after it is dismissed. */
export function HibernationRow() {
  if (Platform.OS !== 'android') return null;
  return (
    <ListRow
      isCommand
      icon={BellIcon}
      title="Keep reminders working"
      subtitle={INSTRUCTION}
      onPress={openAppSettings}
    />
  );
}
