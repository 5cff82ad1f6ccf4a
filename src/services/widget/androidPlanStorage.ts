import { createMMKV } from 'react-native-mmkv';

import type { WidgetEntry } from '@/domain/sharing/widgetPlan';
import { memoizeLast } from '@/lib/memoize';

import { eraseStore } from '../storage/mmkvPlatform';

/** The task can run after an update and before the app does, so a new WidgetEntry needs a new key. */
const PLAN_KEY = 'plan.v1';

/** Separate from the record stores, because opening those may migrate or repair them. */
const getStore = memoizeLast(() => createMMKV({ id: 'hitchlight-widget' }));

export function writePlan(plan: readonly WidgetEntry[]): void {
  getStore().set(PLAN_KEY, JSON.stringify(plan));
}

/** Returns an empty plan if none is stored or it cannot be read. */
export function readPlan(): WidgetEntry[] {
  try {
    return JSON.parse(getStore().getString(PLAN_KEY) ?? '[]') as WidgetEntry[];
  } catch {
    return [];
  }
}

export function erasePlan(): void {
  eraseStore(getStore());
}
