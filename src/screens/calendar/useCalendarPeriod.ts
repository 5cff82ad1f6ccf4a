import { useNavigation } from 'expo-router';
import type { NavigationProp, ParamListBase } from 'expo-router/react-navigation';
import { useCallback } from 'react';

import {
  getAllowedRange,
  getUnitRange,
  isInRange,
  toIsoDate,
  type CalendarUnit,
  type DayNumber,
} from '@/domain/dates';
import { parseDayParam, useRouteParam } from '@/hooks/navigation';
import { useAppState } from '@/store/AppProvider';
import { selectToday } from '@/store/selectors';

export interface CalendarPeriod {
  view: CalendarUnit;
  /** Any day of the visible month or, in the year view, of the month to go back to. */
  day: DayNumber;
}

/** Returns the visible period and its setter. The route's `month` or `year` parameter holds it. */
export function useCalendarPeriod() {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const today = useAppState(selectToday);
  const monthDay = parseDayParam(`${useRouteParam('month')}-01`, today);
  const yearDay = parseDayParam(`${useRouteParam('year')}-01-01`, today);
  const returnDay = parseDayParam(`${useRouteParam('returnMonth')}-01`, today);

  const showPeriod = useCallback(
    ({ view, day }: CalendarPeriod) => {
      const { from, to } = getAllowedRange(today);
      const date = toIsoDate(Math.min(Math.max(day, from), to));
      navigation.setParams(
        view === 'month'
          ? { month: date.slice(0, 7), year: undefined, returnMonth: undefined }
          : { month: undefined, year: date.slice(0, 4), returnMonth: date.slice(0, 7) },
      );
    },
    [navigation, today],
  );

  function getDayOfYear(firstDay: DayNumber): DayNumber {
    const range = getUnitRange('year', firstDay);
    return [returnDay ?? today, today].find((day) => isInRange(day, range)) ?? firstDay;
  }

  const period: CalendarPeriod =
    monthDay === null && yearDay !== null
      ? { view: 'year', day: getDayOfYear(yearDay) }
      : { view: 'month', day: monthDay ?? today };
  return [period, showPeriod] as const;
}
