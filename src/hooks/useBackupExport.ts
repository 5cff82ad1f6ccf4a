import { showToast } from '@/components/ui/Toast';
import { getExportStatus, serializeBackup } from '@/domain/backup';
import { toIsoDate } from '@/domain/dates';
import { updateSettings } from '@/store/actions/settings';
import { useAppStore, useServices } from '@/store/AppProvider';

import { useDispatch } from './useDispatch';
import { useFileTask } from './useFileTask';

export function useBackupExport() {
  const store = useAppStore();
  const { clock } = useServices();
  const tryDispatch = useDispatch();
  const runFileTask = useFileTask(undefined, 'Couldn’t export your data.');

  function createFile(kind: string, content: string) {
    const baseName = `hitchlight-${kind}-${toIsoDate(store.getState().today)}`;
    return { baseName, extension: 'json', content } as const;
  }

  return {
    exportBackup: () =>
      runFileTask(async (files) => {
        const exportedAt = new Date(clock.getNow()).toISOString();
        const content = serializeBackup({ exportedAt, records: store.readStoredRecords() });
        if (!(await files.saveFile(createFile('backup', content)))) return;
        const isRecorded = tryDispatch(
          updateSettings(getExportStatus(exportedAt)),
          'Exported, but the date of this export couldn’t be saved.',
        );
        if (isRecorded) showToast({ message: 'Backup exported.' });
      }),
    exportStoredData: () =>
      runFileTask(async (files) => {
        await files.saveFile(createFile('stored-data', store.dumpStoredData()));
      }),
  };
}
