import type { DayNumber } from '@/domain/dates';
import { buildMonthGrid, MAX_ROW_COUNT } from '@/domain/monthGrid';
import { useAppState } from '@/store/AppProvider';
import { selectFirstWeekday, selectSchedule } from '@/store/selectors';

import { DayGrid, type DayGridOptions } from './DayGrid';

interface MonthCalendarProps extends DayGridOptions {
  /** Any day of the month. */
  monthDay: DayNumber;
  /** Reserves the height of the longest month, so that the controls around the grid stay still. */
  hasFixedHeight?: boolean;
}

export function MonthCalendar({ monthDay, hasFixedHeight, ...props }: MonthCalendarProps) {
  const grid = buildMonthGrid(monthDay, useAppState(selectFirstWeekday));
  return (
    <DayGrid
      grid={hasFixedHeight ? { ...grid, rowCount: MAX_ROW_COUNT } : grid}
      schedule={useAppState(selectSchedule)}
      {...props}
    />
  );
}
