import { useRoute } from 'expo-router/react-navigation';
import { createContext, use, useMemo, useState, type ReactNode } from 'react';

import {
  getAllowedRange,
  getUnitRange,
  isInRange,
  type CalendarUnit,
  type DayNumber,
} from '@/domain/dates';
import { parseDayParam, useRouteParam } from '@/hooks/navigation';
import { useAppState } from '@/store/AppProvider';
import { selectToday } from '@/store/selectors';

interface CalendarPeriod {
  view: CalendarUnit;
  /** Any day of the visible month or, in the year view, of the month to go back to. */
  day: DayNumber;
}

type PeriodState = readonly [CalendarPeriod, (period: CalendarPeriod) => void];

const CalendarPeriodContext = createContext<PeriodState | null>(null);

/** Returns the period that the route's `month` or `year` parameter asks for, or null. */
function useLinkedPeriod(today: DayNumber): CalendarPeriod | null {
  const monthDay = parseDayParam(`${useRouteParam('month')}-01`, today);
  const yearDay = parseDayParam(`${useRouteParam('year')}-01-01`, today);
  if (monthDay !== null) return { view: 'month', day: monthDay };
  if (yearDay === null) return null;
  return { view: 'year', day: isInRange(today, getUnitRange('year', yearDay)) ? today : yearDay };
}

/**
 * Holds the visible period. A link sets it, but paging does not write to the route, which would
 * re-render every navigator.
 */
export function CalendarPeriodProvider({ children }: { children: ReactNode }) {
  const today = useAppState(selectToday);
  const linkedPeriod = useLinkedPeriod(today);
  const [period, setPeriod] = useState(linkedPeriod);

  // Each navigation creates a new `params` object, even if it repeats the previous link.
  const { params } = useRoute();
  const [handledParams, setHandledParams] = useState(params);
  if (params !== handledParams) {
    setHandledParams(params);
    if (linkedPeriod) setPeriod(linkedPeriod);
  }

  const { from, to } = getAllowedRange(today);
  const view = period?.view ?? 'month';
  const day = Math.min(Math.max(period?.day ?? today, from), to);
  const state = useMemo<PeriodState>(() => [{ view, day }, setPeriod], [view, day]);
  return <CalendarPeriodContext value={state}>{children}</CalendarPeriodContext>;
}

/** Returns the visible period and its setter. */
export function useCalendarPeriod(): PeriodState {
  const state = use(CalendarPeriodContext);
  if (!state) throw new Error('useCalendarPeriod requires a CalendarPeriodProvider.');
  return state;
}
