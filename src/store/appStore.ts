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
import { createReminderQueue, type ReminderStatus } from './reminderSync';
import { selectFormatters, selectReminderInputs, selectSchedule } from './selectors';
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

  const reminders = createReminderQueue(notifications, {
    buildPlan() {
      const state = store.getState();
      // Locked storage presents no records, which must not cancel the pending reminders.
      if (isStorageLocked(state.storageStatus)) return null;
      return planReminders({
        records: state.records,
        schedule: selectSchedule(state),
        formatters: selectFormatters(state),
        now: clock.getNow(),
        timeZone: clock.getTimeZone(),
      });
    },
    onStatus: (reminderStatus) => store.setState({ reminderStatus }),
  });

  function publishStorage(): void {
    const previous = store.getState();
    store.setState(readStorage(previous.figures));
    if (!shallow(selectReminderInputs(previous), selectReminderInputs(store.getState()))) {
      void reminders.syncChanges();
    }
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
    rebuildReminders: reminders.rebuildAll,
    requestReminderPermission: reminders.requestPermission,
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

    /** Unlocks unreadable storage with its intact records, unless another window has unlocked it. */
    restoreIntactRecords(): void {
      storage.reloadIfStale();
      if (storage.getStatus() === 'unreadable') {
        storage.replaceRecords(storage.readIntactRecords().records);
      }
      publishStorage();
    },

    async deleteAllData(): Promise<void> {
      try {
        storage.eraseAll();
      } finally {
        publishStorage();
      }
      await reminders.syncChanges();
      await notifications.cancelAll();
      files.deleteCachedFiles();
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
      // It is queued first, so that `publishStorage` finds no change left to sync.
      void reminders.rebuildAll();
      publishStorage();
    },

    /** Updates `today` and `timeZone`, and rebuilds the reminders if either changed. */
    refreshClock(): void {
      const { today, timeZone } = store.getState();
      const current = readClock();
      if (shallow(current, { today, timeZone })) return;
      store.setState(current);
      void reminders.rebuildAll();
    },
  };
}
