import type { ComponentProps } from 'react';

import { PeriodStepper } from '@/components/ui/PeriodStepper';
import { addMonths, getAllowedRange, getMonthRange, type DayNumber } from '@/domain/dates';
import { useAppState } from '@/providers/AppProvider';
import { selectFormatters, selectToday } from '@/store/selectors';

interface MonthStepperProps extends Pick<ComponentProps<typeof PeriodStepper>, 'labelAction'> {
  /** Any day of the month. */
  monthDay: DayNumber;
  onChange(monthDay: DayNumber): void;
}

export function MonthStepper({ monthDay, labelAction, onChange }: MonthStepperProps) {
  const { formatDate } = useAppState(selectFormatters);
  const allowed = getAllowedRange(useAppState(selectToday));
  const month = getMonthRange(monthDay);
  return (
    <PeriodStepper
      label={formatDate(monthDay, 'monthYear')}
      unit="month"
      canStepBack={month.from > allowed.from}
      canStepForward={month.to < allowed.to}
      onStep={(offset) => onChange(addMonths(month.from, offset))}
      labelAction={labelAction}
    />
  );
}
