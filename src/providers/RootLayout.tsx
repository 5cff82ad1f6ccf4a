import { Stack } from 'expo-router';

import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import { useReminderTaps } from '@/hooks/useReminderTaps';
import { useWidgetSync } from '@/hooks/useWidgetSync';
import { LockedStorageScreen } from '@/screens/errors/LockedStorageScreen';
import { RecoveryNotice } from '@/screens/errors/RecoveryNotice';
import { useAppState } from '@/store/AppProvider';
import { isStorageLocked } from '@/store/storage/revision';
import { usePalette } from '@/theme/ThemeProvider';

import { AppShell } from './AppShell';

function RootStack() {
  const backgroundColor = usePalette().canvas;
  useReminderTaps();
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }} />;
}

export function RootLayout() {
  const storageStatus = useAppState((state) => state.storageStatus);
  useAppLifecycle();
  useWidgetSync();
  return (
    <AppShell>
      {isStorageLocked(storageStatus) ? <LockedStorageScreen /> : <RootStack />}
      {storageStatus === 'recovered' && <RecoveryNotice />}
    </AppShell>
  );
}
