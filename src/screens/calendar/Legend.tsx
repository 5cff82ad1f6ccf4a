import { memo } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { ShapeLayers } from '@/components/calendar/ShapeLayers';
import { SHAPES, type ShapeKind } from '@/components/calendar/shapes';
import { Text } from '@/components/ui/Text';
import { useAppState } from '@/store/AppProvider';
import { selectShowHolidays } from '@/store/selectors';

const SWATCH_SIZE = 20;
const STATUS_RADIUS = 7;
const MARK_RADIUS = 3.5;

function LegendItem({
  kind,
  label,
  radius = MARK_RADIUS,
}: {
  kind: ShapeKind;
  label: string;
  radius?: number;
}) {
  return (
    <View className="flex-row items-center gap-1">
      <Svg width={SWATCH_SIZE} height={SWATCH_SIZE}>
        <ShapeLayers
          paths={{ [kind]: SHAPES[kind].buildPath(SWATCH_SIZE / 2, SWATCH_SIZE / 2, radius) }}
        />
      </Svg>
      <Text size="caption" color="secondary">
        {label}
      </Text>
    </View>
  );
}

/** Hidden from screen readers, because each day's label states the same in words. */
export const Legend = memo(function Legend() {
  const { payCalendars, credentials, personalDates, notes } = useAppState((state) => state.records);
  const showHolidays = useAppState(selectShowHolidays);
  const hasNotes = notes.length > 0;
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-3 gap-y-1">
      <LegendItem kind="aboard" label="Aboard" radius={STATUS_RADIUS} />
      <LegendItem kind="rideOver" label="Ride-over" radius={STATUS_RADIUS} />
      <LegendItem kind="homeEarly" label="Home early" radius={STATUS_RADIUS} />
      <LegendItem kind="sick" label="Sick" radius={STATUS_RADIUS} />
      <LegendItem kind="highlight" label="Today" radius={STATUS_RADIUS} />
      {payCalendars.length > 0 && <LegendItem kind="payday" label="Payday" />}
      {credentials.length > 0 && <LegendItem kind="expiry" label="Expiry" />}
      {showHolidays && <LegendItem kind="holiday" label="Holiday" />}
      {personalDates.length > 0 && <LegendItem kind="personal" label="Personal" />}
      {hasNotes && <LegendItem kind="note" label="Note" />}
    </View>
  );
});
