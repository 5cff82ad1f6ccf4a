import { nanoid } from 'nanoid/non-secure';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { DayNumber } from '@/domain/dates';
import { measureImpact, type Impact } from '@/domain/editing/impact';
import { deriveFigures, type Figures } from '@/domain/figures';
import type { Locale } from '@/domain/locale';
import type { Records } from '@/domain/records';
import { planReminders } from '@/domain/reminders';
import { getLocalDay } from '@/domain/timeZones';
import type { Services } from '@/services';

import { applyAction, type ActionContext, type RecordsAction } from './actions/action';
import { stampChange } from './actions/settings';
import { revertChanges } from './actions/undo';
import { syncReminders, type ReminderStatus } from './reminderSync';
import { selectFormatters, selectSchedule } from './selectors';
import { createRecordStorage } from './storage/recordStorage';
import { isStorageLocked, type StorageStatus } from './storage/revision';

const ID_LENGTH = 12;

export interface AppState {
  records: Records;
  figures: Figures;
  storageStatus: StorageStatus;
  /** What the last restore replaced, as the text of a stored-data file. */
  restorePoint: string | undefined;
  today: DayNumber;
  timeZone: string;
  locale: Locale;
  /** Null until the first rebuild finishes. */
  reminderStatus: ReminderStatus | null;
}

export type AppStore = ReturnType<typeof createAppStore>;

export function createAppStore(services: Services) {
  const { clock, localeSource, notifications, files } = services;
  const storage = createRecordStorage(services.repositories);
  let reminderQueue = Promise.resolve();

  function readClock() {
    const timeZone = clock.getTimeZone();
    return { timeZone, today: getLocalDay(clock.getNow(), timeZone) };
  }

  function readStorage(base?: Figures) {
    const records = storage.getRecords();
    return {
      records,
      figures: records === base?.records ? base : deriveFigures(records, base),
      storageStatus: storage.getStatus(),
      restorePoint: storage.getRestorePoint(),
    };
  }

  const store = createStore<AppState>(() => ({
    ...readStorage(),
    ...readClock(),
    locale: localeSource.getLocale(),
    reminderStatus: null,
  }));

  /** Runs after any rebuild in progress, and reads the records only when it starts. */
  function rebuildReminders(): Promise<void> {
    async function runRebuild() {
      const state = store.getState();
      // Locked storage presents no records, which must not cancel the pending reminders.
      if (isStorageLocked(state.storageStatus)) return;
      const plan = planReminders({
        records: state.records,
        schedule: selectSchedule(state),
        formatters: selectFormatters(state),
        now: clock.getNow(),
        timeZone: clock.getTimeZone(),
      });
      store.setState({ reminderStatus: await syncReminders(notifications, plan) });
    }
    reminderQueue = reminderQueue.then(runRebuild, runRebuild);
    return reminderQueue;
  }

  function publishStorage(): void {
    store.setState(readStorage(store.getState().figures));
    void rebuildReminders();
  }

  /** Returns the stored records, which another browser window may have changed. */
  function readStoredRecords(): Records {
    storage.reloadIfStale();
    if (storage.getRecords() !== store.getState().records) publishStorage();
    return storage.getRecords();
  }

  function createActionContext(): ActionContext {
    return {
      today: readClock().today,
      timestamp: new Date(clock.getNow()).toISOString(),
      createId: () => nanoid(ID_LENGTH),
    };
  }

  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe: store.subscribe,
    rebuildReminders,
    hasQuarantinedValues: storage.hasQuarantinedValues,
    dumpStoredData: storage.dumpStoredData,
    readIntactRecords: storage.readIntactRecords,
    readStoredRecords,

    /**
     * Runs `action` on the stored records and stores its result. If it throws, nothing has changed.
     * Returns the action that undoes it.
     */
    dispatch(action: RecordsAction): RecordsAction {
      const before = readStoredRecords();
      if (isStorageLocked(storage.getStatus())) {
        throw new Error(`Cannot write while the storage status is "${storage.getStatus()}".`);
      }
      const context = createActionContext();
      const after = applyAction(before, action, context);
      if (after !== before) {
        storage.saveRecords(stampChange(before, after, context.timestamp));
        publishStorage();
      }
      return revertChanges(before, after);
    },

    /** Runs `action` as `dispatch` does, and returns what it would move instead of storing it. */
    previewAction(action: RecordsAction): Impact {
      const { records, figures } = store.getState();
      const context = createActionContext();
      const after = deriveFigures(applyAction(records, action, context), figures);
      return measureImpact(figures, after, context.today);
    },

    /** Replaces every record, even if storage is locked. `records` must be valid. */
    restoreRecords(records: Records): void {
      storage.reloadIfStale();
      storage.replaceRecords(records);
      publishStorage();
    },

    async deleteAllData(): Promise<void> {
      try {
        storage.eraseAll();
      } finally {
        publishStorage();
      }
      await reminderQueue;
      await notifications.cancelAll();
      files.deleteCachedFiles();
    },

    async requestReminderPermission(): Promise<void> {
      // The rebuild reads the permission again, so a failed prompt shows in `reminderStatus`.
      await notifications.requestPermission().catch(() => {});
      await rebuildReminders();
    },

    reloadStorage(): void {
      storage.reloadState();
      publishStorage();
    },

    /** Re-reads everything that can change while the app is in the background. */
    refreshAll(): void {
      const locale = localeSource.getLocale();
      if (!shallow(locale, store.getState().locale)) store.setState({ locale });
      store.setState(readClock());
      storage.reloadIfStale();
      publishStorage();
    },

    /** Updates `today` and `timeZone`, and rebuilds the reminders if either changed. */
    refreshClock(): void {
      const { today, timeZone } = store.getState();
      const current = readClock();
      if (shallow(current, { today, timeZone })) return;
      store.setState(current);
      void rebuildReminders();
    },
  };
}
