import type { ReactNode } from 'react';

import { SwipePager } from '@/components/ui/SwipePager';
import {
  getAllowedRange,
  getUnitRange,
  intersectRanges,
  type CalendarUnit,
  type DayNumber,
} from '@/domain/dates';
import { useAppState } from '@/store/AppProvider';
import { selectToday } from '@/store/selectors';

interface CalendarPagerProps {
  unit: CalendarUnit;
  /** Any day of the visible month or year. */
  day: DayNumber;
  width: number;
  /** Receives the first day of a month or year, as `onChange` does. */
  renderPeriod(day: DayNumber): ReactNode;
  onChange(day: DayNumber): void;
}

export function CalendarPager({ unit, day, width, renderPeriod, onChange }: CalendarPagerProps) {
  const allowed = getAllowedRange(useAppState(selectToday));
  const getPeriod = (offset: number) => getUnitRange(unit, day, offset);
  return (
    <SwipePager
      width={width}
      directions={([-1, 1] as const).filter((offset) =>
        intersectRanges(getPeriod(offset), allowed),
      )}
      renderPage={(offset) => renderPeriod(getPeriod(offset).from)}
      onTurn={(direction) => onChange(getPeriod(direction).from)}
    />
  );
}
