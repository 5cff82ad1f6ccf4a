import { useConfirmation } from '@/components/ui/ConfirmationProvider';
import { showToast } from '@/components/ui/Toast';
import {
  assertBackupSize,
  describeRecords,
  getExportStatus,
  parseBackup,
  serializeBackup,
} from '@/domain/backup';
import { toIsoDate } from '@/domain/dates';
import { hasUserRecords } from '@/domain/records';
import { getLocalDay } from '@/domain/timeZones';
import { useAppStore, useServices } from '@/providers/AppProvider';
import { updateSettings } from '@/store/actions/settings';
import { selectFormatters } from '@/store/selectors';

import { useDispatch } from './useDispatch';
import { useFileTask } from './useFileTask';

export function useBackupExport() {
  const store = useAppStore();
  const { clock } = useServices();
  const tryDispatch = useDispatch();
  const runFileTask = useFileTask();
  const getBaseName = (kind: string) => `hitchlight-${kind}-${toIsoDate(store.getState().today)}`;

  return {
    exportBackup: () =>
      runFileTask(async (files) => {
        const exportedAt = new Date(clock.getNow()).toISOString();
        const content = serializeBackup({ exportedAt, records: store.getState().records });
        await files.shareFile({ baseName: getBaseName('backup'), extension: 'json', content });
        tryDispatch(
          updateSettings(getExportStatus(exportedAt)),
          'Exported, but the date of this export couldn’t be saved.',
        );
      }),
    exportRawData: () =>
      runFileTask((files) =>
        files.shareFile({
          baseName: getBaseName('raw-data'),
          extension: 'json',
          content: store.dumpRawData(),
        }),
      ),
  };
}

/** Returns a function that picks a backup, validates it, asks for confirmation and restores it. */
export function useBackupRestore() {
  const store = useAppStore();
  const requestConfirmation = useConfirmation();

  function showRefusal(reason: string) {
    void requestConfirmation({
      title: 'Couldn’t restore this file',
      message: `${reason} Nothing was changed.`,
      confirmLabel: 'OK',
      cancelLabel: null,
    });
  }
  const runFileTask = useFileTask(
    showRefusal,
    'The file couldn’t be read or saved. Check that there is free storage.',
  );

  return (onRestored?: () => void) =>
    runFileTask(async (files) => {
      const file = await files.pickFile();
      if (!file) return;
      assertBackupSize(file.byteCount);
      const backup = parseBackup(await file.readText());

      const state = store.getState();
      const exportDate = selectFormatters(state).formatDate(
        getLocalDay(Date.parse(backup.exportedAt), state.timeZone),
      );
      const replacesRecords = hasUserRecords(state.records);
      const replacedText = replacesRecords
        ? `\n\nIt replaces everything here: ${describeRecords(state.records)}.`
        : '';
      const isConfirmed = await requestConfirmation({
        title: 'Restore this backup?',
        message: `The backup from ${exportDate} holds ${describeRecords(backup.records)}.${replacedText}`,
        confirmLabel: 'Restore',
        isDestructive: replacesRecords,
      });
      if (!isConfirmed) return;

      store.restoreRecords(backup.records);
      showToast({ message: 'Backup restored.' });
      onRestored?.();
    });
}
