import { router } from 'expo-router';

import { toIsoDate, type DayNumber } from '@/domain/dates';
import { useAppState, useServices } from '@/store/AppProvider';
import { selectToday } from '@/store/selectors';

import { goBack, parseDayParam, useRouteParam } from './navigation';

export function getCalendarPath(day: DayNumber): string {
  return `/calendar?month=${toIsoDate(day).slice(0, 7)}`;
}

/** Opens the form that moves the crew change on `day`. */
export function openCrewChange(day: DayNumber): void {
  router.navigate(`/crew-change/${toIsoDate(day)}`);
}

/** Returns the `day` parameter, which Day detail gives to the forms that it opens. */
export function useDetailDay(): DayNumber | null {
  return parseDayParam(useRouteParam('day'), useAppState(selectToday));
}

/**
 * Returns the function that ends a saved schedule change. It leads from the detail of `detailDay` to
 * that day's month and, without one, back to the previous screen.
 */
export function useChangeCompletion(detailDay: DayNumber | null) {
  const { haptics } = useServices();
  return function completeChange() {
    haptics.signalSuccess();
    if (detailDay === null) goBack('/');
    else router.dismissTo(getCalendarPath(detailDay));
  };
}
