import type { ComponentProps } from 'react';

import { PeriodStepper } from '@/components/ui/PeriodStepper';
import { getDateParts, MAX_YEARS_AHEAD, MIN_YEAR } from '@/domain/dates';
import { useAppState } from '@/providers/AppProvider';
import { selectToday } from '@/store/selectors';

interface YearStepperProps extends Pick<ComponentProps<typeof PeriodStepper>, 'labelAction'> {
  year: number;
  minYear?: number;
  onChange(year: number): void;
}

export function YearStepper({ year, minYear = MIN_YEAR, labelAction, onChange }: YearStepperProps) {
  const maxYear = getDateParts(useAppState(selectToday)).year + MAX_YEARS_AHEAD;
  return (
    <PeriodStepper
      label={String(year)}
      unit="year"
      canStepBack={year > minYear}
      canStepForward={year < maxYear}
      onStep={(offset) => onChange(year + offset)}
      labelAction={labelAction}
    />
  );
}
