import { router } from 'expo-router';

import { toIsoDate, type DayNumber } from '@/domain/dates';

export function getCheckPath(payday: DayNumber): string {
  return `/check/${toIsoDate(payday)}`;
}

export function openCheck(payday: DayNumber): void {
  router.navigate(getCheckPath(payday));
}
