import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useBackupExport } from '@/hooks/useBackupExport';
import { AppShell } from '@/providers/AppShell';
import { useServices } from '@/store/AppProvider';

/** Replaces the root layout after a rendering error, so it provides its own AppShell. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { crashReporter } = useServices();
  const { exportBackup } = useBackupExport();
  useEffect(() => {
    crashReporter.captureException(error);
  }, [crashReporter, error]);

  return (
    <AppShell>
      <Screen title="Hitchlight">
        <EmptyState
          icon={TriangleAlertIcon}
          tone="warning"
          title="Something went wrong"
          message="Your saved records are safe. Try again, and export a copy if it keeps happening."
        >
          <Button label="Try again" variant="primary" onPress={retry} />
          <Button label="Export all data" onPress={exportBackup} />
        </EmptyState>
      </Screen>
    </AppShell>
  );
}
