import type { ComponentProps } from 'react';

import { PeriodStepper } from '@/components/ui/PeriodStepper';
import { getAllowedRange, getUnitRange, type CalendarUnit, type DayNumber } from '@/domain/dates';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectToday } from '@/store/selectors';

interface CalendarStepperProps extends Pick<ComponentProps<typeof PeriodStepper>, 'labelAction'> {
  unit: CalendarUnit;
  /** Any day of the visible month or year. */
  day: DayNumber;
  minDay?: DayNumber;
  /** Receives the first day of the adjacent month or year. */
  onChange(day: DayNumber): void;
}

export function CalendarStepper({
  unit,
  day,
  minDay,
  labelAction,
  onChange,
}: CalendarStepperProps) {
  const { formatDate } = useAppState(selectFormatters);
  const allowed = getAllowedRange(useAppState(selectToday));
  const range = getUnitRange(unit, day);
  return (
    <PeriodStepper
      label={formatDate(day, unit === 'month' ? 'monthYear' : 'year')}
      unit={unit}
      canStepBack={range.from > (minDay ?? allowed.from)}
      canStepForward={range.to < allowed.to}
      onStep={(offset) => onChange(getUnitRange(unit, day, offset).from)}
      labelAction={labelAction}
    />
  );
}
