import { useEffect } from 'react';
import { AppState } from 'react-native';

import { MILLISECONDS_PER_MINUTE } from '@/domain/dates';
import { useAppStore, useServices } from '@/store/AppProvider';

/** Keeps today's date, the locale and the reminders current while the app runs. */
export function useAppLifecycle(): void {
  const store = useAppStore();
  const { clock, files } = useServices();

  useEffect(() => {
    void store.rebuildReminders();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') store.refreshAll();
    });
    return () => subscription.remove();
  }, [store]);

  // Checking at the start of each minute catches midnight, a new time zone and a corrected clock.
  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout>;
    function scheduleRefresh() {
      timeout = setTimeout(
        () => {
          store.refreshClock();
          scheduleRefresh();
        },
        MILLISECONDS_PER_MINUTE - (clock.getNow() % MILLISECONDS_PER_MINUTE),
      );
    }
    scheduleRefresh();
    return () => clearTimeout(timeout);
  }, [clock, store]);

  // A receiving app may read a shared file after the share sheet closes, so cleanup waits until now.
  useEffect(() => {
    try {
      files.deleteCachedFiles();
    } catch {
      // A locked file must not block the launch. The next launch retries.
    }
  }, [files]);
}
