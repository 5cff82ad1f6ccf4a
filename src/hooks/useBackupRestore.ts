import { useConfirmation, type ConfirmationRequest } from '@/components/ui/ConfirmationProvider';
import { showToast } from '@/components/ui/Toast';
import { assertBackupSize } from '@/domain/backup';
import { describeRecordCounts } from '@/domain/editing/recordDescriptions';
import { summarizeRestore } from '@/domain/editing/restoreSummary';
import { hasUserRecords } from '@/domain/records';
import { mergeSentEvents } from '@/domain/sharing/sentEvents';
import { getLocalDay } from '@/domain/timeZones';
import { useAppStore } from '@/store/AppProvider';
import type { AppState } from '@/store/appStore';
import { selectFormatters } from '@/store/selectors';
import {
  parseRestoreFile,
  parseRestorePoint,
  type RestoreSource,
} from '@/store/storage/restoreFile';
import { isStorageLocked } from '@/store/storage/revision';

import { useFileTask } from './useFileTask';

const UNDO_ADVICE = 'You can get it back with “Undo last restore” in Settings.';

/** Says what `source` holds, and what restoring it would do to the stored records. */
function describeRestore(
  source: RestoreSource,
  state: AppState,
): Omit<ConfirmationRequest, 'title'> {
  const formatters = selectFormatters(state);
  const name = source.exportedAt
    ? `The backup from ${formatters.formatDate(getLocalDay(Date.parse(source.exportedAt), state.timeZone))}`
    : 'That copy';
  const sentences = [`${name} holds ${describeRecordCounts(source.records)}.`];
  if (source.lostNames.length > 0) {
    sentences.push(`These can’t be read and are left out: ${source.lostNames.join(', ')}.`);
  }

  const isLocked = isStorageLocked(state.storageStatus);
  const summary = hasUserRecords(state.records)
    ? summarizeRestore(state.records, source.records, formatters)
    : null;
  const isDestructive = isLocked || !!summary?.lines.length;
  if (summary?.isCurrentNewer) sentences.push('What is on this device is newer.');
  if (isDestructive) sentences.push(`Restoring replaces what is here. ${UNDO_ADVICE}`);
  else if (summary) sentences.push('It has the same records as this device.');
  return {
    message: sentences.join(' '),
    details: summary?.lines,
    confirmLabel: 'Restore',
    isDestructive,
  };
}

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
  const runFileTask = useFileTask(showRefusal, 'It couldn’t be read or saved.');

  async function restoreSource(title: string, source: RestoreSource): Promise<boolean> {
    store.readStoredRecords();
    if (!(await requestConfirmation({ title, ...describeRestore(source, store.getState()) }))) {
      return false;
    }
    // A restore cannot take back a calendar file, so the events sent from this device stay known.
    const sentEvents = mergeSentEvents(
      source.records.sentEvents,
      store.readStoredRecords().sentEvents,
    );
    store.restoreRecords({ ...source.records, sentEvents });
    showToast({ message: source.exportedAt ? 'Backup restored.' : 'Records restored.' });
    return true;
  }

  return {
    restoreBackup: (onRestored?: () => void) =>
      runFileTask(async (files) => {
        const file = await files.pickFile();
        if (!file) return;
        assertBackupSize(file.byteCount);
        const source = parseRestoreFile(await file.readText());
        if (await restoreSource('Restore this backup?', source)) onRestored?.();
      }),
    /** The locked-storage screen has already said what is intact, so this asks nothing. */
    restoreIntactRecords: () => runFileTask(async () => store.restoreIntactRecords()),
    undoRestore: (onRestored?: () => void) =>
      runFileTask(async () => {
        store.readStoredRecords();
        const { restorePoint } = store.getState();
        if (!restorePoint) return;
        const source = parseRestorePoint(restorePoint);
        if (await restoreSource('Undo the last restore?', source)) onRestored?.();
      }),
  };
}
