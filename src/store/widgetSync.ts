import { shallow } from 'zustand/vanilla/shallow';

import { planWidget } from '@/domain/sharing/widgetPlan';
import type { HomeWidget } from '@/services/widget/homeWidget';

import type { AppState, AppStore } from './appStore';
import { selectFormatters, selectSchedule } from './selectors';
import { isStorageLocked } from './storage/revision';

function selectPlanInput(state: AppState) {
  const { today, timeZone } = state;
  return { schedule: selectSchedule(state), today, timeZone, formatters: selectFormatters(state) };
}

/** Keeps `widget` in step with `store`, and returns the function that stops it. It never throws. */
export function startWidgetSync(store: AppStore, widget: HomeWidget): () => void {
  let syncedInput: ReturnType<typeof selectPlanInput> | null = null;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  async function syncWidget(): Promise<void> {
    const state = store.getState();
    // Locked storage presents no records, which must not clear a plan that is still right.
    if (isStorageLocked(state.storageStatus)) return;
    const input = selectPlanInput(state);
    if (shallow(input, syncedInput)) return;
    syncedInput = input;
    try {
      const plan = planWidget(input);
      await (plan.length > 0 ? widget.showPlan(plan) : widget.clearPlan());
    } catch {
      // The next change of state retries. Until then, no count is better than an outdated one.
      syncedInput = null;
      await widget.clearPlan().catch(() => {});
    }
  }

  // A listener runs inside the save that it follows, so the work is deferred.
  function scheduleSync(): void {
    clearTimeout(timeout);
    timeout = setTimeout(syncWidget, 0);
  }

  scheduleSync();
  const unsubscribe = store.subscribe(scheduleSync);
  return () => {
    unsubscribe();
    clearTimeout(timeout);
  };
}
