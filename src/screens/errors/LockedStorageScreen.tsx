import LockIcon from 'lucide-react-native/icons/lock';

import { DeleteAllButton } from '@/components/DeleteAllButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { describeRecordCounts } from '@/domain/editing/recordDescriptions';
import type { Salvage } from '@/domain/migrations/salvage';
import { hasUserRecords } from '@/domain/records';
import { useBackupExport } from '@/hooks/useBackupExport';
import { useBackupRestore } from '@/hooks/useBackupRestore';
import { useAppState, useAppStore } from '@/store/AppProvider';

const NEWER_FORMAT_TEXT = {
  title: 'Update Hitchlight',
  message:
    'Your records were saved by a newer version. They are untouched, and will open once you update.',
};

function describeDamage({ records, lostNames }: Salvage) {
  if (!hasUserRecords(records)) {
    return {
      title: 'Your records can’t be read',
      message:
        'Both copies on this device are damaged. Nothing has been overwritten. Restore a backup, or export what is stored.',
    };
  }
  const damage =
    lostNames.length > 0
      ? `These are damaged: ${lostNames.join(', ')}.`
      : 'Their index is damaged, so your latest change may be missing.';
  return {
    title: 'Some records can’t be read',
    message: `${damage} Still intact: ${describeRecordCounts(records)}. Nothing has been overwritten.`,
  };
}

export function LockedStorageScreen() {
  const store = useAppStore();
  const status = useAppState((state) => state.storageStatus);
  const { exportStoredData } = useBackupExport();
  const { restoreBackup, restoreIntactRecords } = useBackupRestore();
  const salvage = status === 'unreadable' ? store.readIntactRecords() : null;
  const canCarryOn = salvage !== null && hasUserRecords(salvage.records);
  return (
    <Screen title="Hitchlight">
      <EmptyState
        icon={LockIcon}
        tone="warning"
        {...(salvage ? describeDamage(salvage) : NEWER_FORMAT_TEXT)}
      >
        {canCarryOn && (
          <Button
            label="Carry on with what is intact"
            variant="primary"
            onPress={restoreIntactRecords}
          />
        )}
        <Button
          label="Try again"
          variant={canCarryOn ? 'secondary' : 'primary'}
          onPress={store.reloadStorage}
        />
        <Button label="Export stored data" onPress={exportStoredData} />
        <Button label="Restore from backup" onPress={() => restoreBackup()} />
        <DeleteAllButton />
      </EmptyState>
    </Screen>
  );
}
