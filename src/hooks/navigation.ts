import { router, useLocalSearchParams } from 'expo-router';

import { findDateLimitError, toDayNumber, type DayNumber } from '@/domain/dates';
import { isoDateSchema } from '@/domain/records/primitives';

export type RecordRoute =
  | 'adjustment'
  | 'boat'
  | 'credential'
  | 'deduction'
  | 'event'
  | 'extra-pay'
  | 'goal'
  | 'job'
  | 'late-relief'
  | 'letter'
  | 'pay-rate'
  | 'paydays'
  | 'personal-date'
  | 'rotation'
  | 'shift'
  | 'stub'
  | 'vessel'
  | 'withholding';

export const NEW_RECORD_ID = 'new';

/** Opens `/<route>/<id>`: the form of record `id`, or an empty form. */
export function openRecord(
  route: RecordRoute,
  id = NEW_RECORD_ID,
  params?: Record<string, string>,
): void {
  router.navigate({ pathname: `/${route}/[id]`, params: { id, ...params } });
}

/** Goes to the previous screen or, after a deep link, to `fallbackPath`. */
export function goBack(fallbackPath: string): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackPath);
}

/** Clears the stack and opens Home. */
export function resetToHome(): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace('/');
}

/** Returns the route parameter `name`, or undefined if it is missing or repeated. */
export function useRouteParam(name: string): string | undefined {
  const value = useLocalSearchParams()[name];
  return typeof value === 'string' ? value : undefined;
}

/** Returns null unless `value` is an ISO date in the allowed range. */
export function parseDayParam(value: string | undefined, today: DayNumber): DayNumber | null {
  const date = isoDateSchema.safeParse(value).data;
  if (!date) return null;
  const day = toDayNumber(date);
  return findDateLimitError(day, today) ? null : day;
}
