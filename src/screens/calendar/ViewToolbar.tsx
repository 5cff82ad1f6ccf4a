import { memo } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { getYearRange, isInRange, type CalendarUnit } from '@/domain/dates';
import { useAppState } from '@/store/AppProvider';
import { selectToday } from '@/store/selectors';

import type { CalendarPeriod } from './useCalendarPeriod';

const MAX_LABEL_FONT_SIZE = 20;
const VIEWS = [
  { unit: 'month', label: 'Month' },
  { unit: 'year', label: 'Year' },
] as const;

interface ViewToolbarProps {
  view: CalendarUnit;
  year: number;
  onChange(period: CalendarPeriod): void;
}

export const ViewToolbar = memo(function ViewToolbar({ view, year, onChange }: ViewToolbarProps) {
  const today = useAppState(selectToday);
  const yearRange = getYearRange(year);
  const day = isInRange(today, yearRange) ? today : yearRange.from;
  const segments = VIEWS.map(({ unit, label }) => ({
    label,
    isSelected: unit === view,
    onPress() {
      if (unit !== view) onChange({ view: unit, day });
    },
  }));
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <SegmentedControl
          label="View"
          kind="tabs"
          segments={segments}
          maxFontSize={MAX_LABEL_FONT_SIZE}
        />
      </View>
      <Button label="Today" onPress={() => onChange({ view, day: today })} />
    </View>
  );
});
