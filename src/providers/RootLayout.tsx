import { Stack } from 'expo-router';

import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import { useReminderTaps } from '@/hooks/useReminderTaps';
import { LockedStorageScreen } from '@/screens/errors/LockedStorageScreen';
import { RecoveryNotice } from '@/screens/errors/RecoveryNotice';
import { isStorageLocked } from '@/store/storage/recordStorage';
import { usePalette } from '@/theme/ThemeProvider';

import { useAppState } from './AppProvider';
import { AppShell } from './AppShell';

function RootStack() {
  const backgroundColor = usePalette().canvas;
  useReminderTaps();
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }} />;
}

export function RootLayout() {
  const storageStatus = useAppState((state) => state.storageStatus);
  useAppLifecycle();
  return (
    <AppShell>
      {isStorageLocked(storageStatus) ? <LockedStorageScreen /> : <RootStack />}
      {storageStatus === 'recovered' && <RecoveryNotice />}
    </AppShell>
  );
}
