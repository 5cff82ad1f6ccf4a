import LockIcon from 'lucide-react-native/icons/lock';

import { DeleteAllButton } from '@/components/DeleteAllButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useBackupExport, useBackupRestore } from '@/hooks/useBackup';
import { useAppState, useAppStore } from '@/providers/AppProvider';

const UNREADABLE_TEXT = {
  title: 'Your records can’t be read',
  message:
    'Both copies on this device are damaged. Nothing has been overwritten. Restore a backup, or export what is stored so that it can be repaired.',
};
const NEWER_FORMAT_TEXT = {
  title: 'Update Hitchlight',
  message:
    'Your records were saved by a newer version. They are untouched, and will open once you update.',
};

export function LockedStorageScreen() {
  const store = useAppStore();
  const status = useAppState((state) => state.storageStatus);
  const { exportRawData } = useBackupExport();
  const restoreBackup = useBackupRestore();
  return (
    <Screen title="Hitchlight">
      <EmptyState
        icon={LockIcon}
        tone="warning"
        {...(status === 'newerFormat' ? NEWER_FORMAT_TEXT : UNREADABLE_TEXT)}
      >
        <Button label="Try again" variant="primary" onPress={store.reloadStorage} />
        <Button label="Export stored data" onPress={exportRawData} />
        <Button label="Restore from backup" onPress={() => restoreBackup()} />
        <DeleteAllButton />
      </EmptyState>
    </Screen>
  );
}
