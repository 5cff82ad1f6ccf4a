import { useFocusEffect, useNavigation } from 'expo-router';
import type { NavigationProp, ParamListBase } from 'expo-router/react-navigation';
import { useCallback, useState } from 'react';

import {
  getAllowedRange,
  getMonthRange,
  toIsoDate,
  type CalendarUnit,
  type DayNumber,
} from '@/domain/dates';
import { parseDayParam, useRouteParam } from '@/hooks/navigation';
import { useAppState } from '@/store/AppProvider';
import { selectToday } from '@/store/selectors';

/** Setting route parameters re-renders every navigator, so it waits until the user stops paging. */
const ROUTE_SYNC_DELAY_MS = 400;

export interface CalendarPeriod {
  view: CalendarUnit;
  /** Any day of the visible month or year. */
  day: DayNumber;
}

/** Returns the visible period, which follows and updates the route's `month` or `year` parameter. */
export function useCalendarPeriod() {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const today = useAppState(selectToday);
  const monthParam = useRouteParam('month');
  const yearParam = useRouteParam('year');
  const [pendingPeriod, setPendingPeriod] = useState<CalendarPeriod | null>(null);
  const [syncedParams, setSyncedParams] = useState({ monthParam, yearParam });

  if (syncedParams.monthParam !== monthParam || syncedParams.yearParam !== yearParam) {
    setSyncedParams({ monthParam, yearParam });
    setPendingPeriod(null);
  }

  useFocusEffect(
    useCallback(() => {
      if (!pendingPeriod) return;
      const date = toIsoDate(pendingPeriod.day);
      const params =
        pendingPeriod.view === 'month'
          ? { month: date.slice(0, 7), year: undefined }
          : { month: undefined, year: date.slice(0, 4) };
      const timeout = setTimeout(() => navigation.setParams(params), ROUTE_SYNC_DELAY_MS);
      return () => clearTimeout(timeout);
    }, [navigation, pendingPeriod]),
  );

  const showPeriod = useCallback(
    ({ view, day }: CalendarPeriod) => {
      const { from, to } = getAllowedRange(today);
      setPendingPeriod({ view, day: getMonthRange(Math.min(Math.max(day, from), to)).from });
    },
    [today],
  );

  const monthDay = parseDayParam(`${monthParam}-01`, today);
  const yearDay = parseDayParam(`${yearParam}-01-01`, today);
  const routePeriod: CalendarPeriod =
    monthDay === null && yearDay !== null
      ? { view: 'year', day: yearDay }
      : { view: 'month', day: monthDay ?? today };
  return [pendingPeriod ?? routePeriod, showPeriod] as const;
}
