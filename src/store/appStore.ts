import { nanoid } from 'nanoid/non-secure';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { DayNumber } from '@/domain/dates';
import type { Locale } from '@/domain/locale';
import type { Records } from '@/domain/records';
import { assertValidChanges } from '@/domain/records/validation';
import { planReminders } from '@/domain/reminders';
import { getLocalDay } from '@/domain/timeZones';
import type { Services } from '@/services';

import type { ActionContext, RecordsAction } from './actions/action';
import { trackUnexportedChanges } from './actions/settings';
import { syncReminders, type ReminderStatus } from './reminderSync';
import { selectFormatters, selectSchedule } from './selectors';
import { createRecordStorage, isStorageLocked, type StorageStatus } from './storage/recordStorage';

const ID_LENGTH = 12;

export interface AppState {
  records: Records;
  storageStatus: StorageStatus;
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

  function readStorage() {
    return { records: storage.getRecords(), storageStatus: storage.getStatus() };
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
    store.setState(readStorage());
    void rebuildReminders();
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
    dumpRawData: storage.dumpRawData,

    /** Validates and stores the result of `action`. If it throws, nothing has changed. */
    dispatch(action: RecordsAction): void {
      storage.reloadIfStale();
      if (isStorageLocked(storage.getStatus())) {
        throw new Error(`Cannot write while the storage status is "${storage.getStatus()}".`);
      }
      const records = storage.getRecords();
      const context = createActionContext();
      const changes = action(records, context);
      assertValidChanges(changes, records);
      storage.saveChanges(trackUnexportedChanges(records, changes, context.timestamp));
      publishStorage();
    },

    /** Returns the records that `action` would produce, without storing them. */
    previewAction(action: RecordsAction): Records {
      const { records } = store.getState();
      return { ...records, ...action(records, createActionContext()) };
    },

    /** Replaces every record, even if storage is locked. `records` must come from `parseBackup`. */
    restoreRecords(records: Records): void {
      storage.reloadIfStale();
      storage.saveChanges(records);
      publishStorage();
    },

    async deleteAllData(): Promise<void> {
      try {
        files.deleteCachedFiles();
        storage.eraseAll();
      } finally {
        publishStorage();
      }
      await reminderQueue;
      await notifications.cancelAll();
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
