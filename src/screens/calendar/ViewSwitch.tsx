import { View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';

import { useCalendarPeriod } from './CalendarPeriodProvider';

const MAX_LABEL_FONT_SIZE = 18;
const VIEWS = [
  { unit: 'month', label: 'Month' },
  { unit: 'year', label: 'Year' },
] as const;

export function ViewSwitch() {
  const [{ view, day }, showPeriod] = useCalendarPeriod();
  const segments = VIEWS.map(({ unit, label }) => ({
    label,
    isSelected: unit === view,
    onPress: () => showPeriod({ view: unit, day }),
  }));
  return (
    <View className="w-[122px]">
      <SegmentedControl
        label="View"
        kind="tabs"
        segments={segments}
        maxFontSize={MAX_LABEL_FONT_SIZE}
      />
    </View>
  );
}
