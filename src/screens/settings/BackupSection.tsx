import DownloadIcon from 'lucide-react-native/icons/download';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import UndoIcon from 'lucide-react-native/icons/undo-2';
import UploadIcon from 'lucide-react-native/icons/upload';

import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { getLocalDay } from '@/domain/timeZones';
import { useBackupExport } from '@/hooks/useBackupExport';
import { useBackupRestore } from '@/hooks/useBackupRestore';
import { useAppState, useAppStore } from '@/store/AppProvider';
import { selectFormatters } from '@/store/selectors';

export function BackupSection() {
  const store = useAppStore();
  const lastExportAt = useAppState((state) => state.records.settings.lastExportAt);
  const timeZone = useAppState((state) => state.timeZone);
  const { formatDate } = useAppState(selectFormatters);
  const { exportBackup, exportStoredData } = useBackupExport();
  const hasRestorePoint = useAppState((state) => state.restorePoint !== undefined);
  const { restoreBackup, undoRestore } = useBackupRestore();
  const exportStatus = lastExportAt
    ? `Last export: ${formatDate(getLocalDay(Date.parse(lastExportAt), timeZone))}`
    : 'Not exported yet';

  return (
    <Section title="Backup">
      <RowGroup>
        <ListRow
          isCommand
          icon={DownloadIcon}
          tone="positive"
          title="Export all data"
          subtitle={exportStatus}
          onPress={exportBackup}
        />
        <ListRow
          isCommand
          icon={UploadIcon}
          title="Restore from backup"
          subtitle="Replaces what is on this device"
          onPress={() => restoreBackup()}
        />
        {hasRestorePoint && (
          <ListRow
            isCommand
            icon={UndoIcon}
            title="Undo last restore"
            subtitle="Brings back what it replaced"
            onPress={() => undoRestore()}
          />
        )}
        {store.hasQuarantinedValues() && (
          <ListRow
            isCommand
            icon={TriangleAlertIcon}
            tone="warning"
            title="Export damaged data"
            subtitle="Set aside during a recovery"
            onPress={exportStoredData}
          />
        )}
      </RowGroup>
      <Text size="caption" color="secondary">
        Your records are only on this device and stay out of its cloud backup. Keep an export
        somewhere else.
      </Text>
    </Section>
  );
}
