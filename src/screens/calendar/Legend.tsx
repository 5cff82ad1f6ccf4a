import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Text as SvgText } from 'react-native-svg';

import { ShapeLayers } from '@/components/calendar/ShapeLayers';
import { SHAPE_KINDS, SHAPES, type ShapeKind } from '@/components/calendar/shapes';
import { MARK_ICONS } from '@/components/dayPresentation';
import { Text } from '@/components/ui/Text';
import { isInRange, type DayRange } from '@/domain/dates';
import type { DayMark } from '@/domain/dayMarks';
import { isAboard } from '@/domain/schedule/dayKinds';
import { listDayStatuses } from '@/domain/schedule/schedule';
import { useAppState } from '@/store/AppProvider';
import { selectSchedule, selectToday } from '@/store/selectors';
import { usePalette } from '@/theme/ThemeProvider';
import { FONT_FAMILIES, FONT_SIZES } from '@/theme/tokens';

const SWATCH_SIZE = 20;
const CENTER = SWATCH_SIZE / 2;
const NUMERAL_BASELINE = 14;
const STATUS_RADIUS = 7;
const MARK_RADIUS = 3.5;

const LABELS: Record<ShapeKind | 'home', string> = {
  home: 'Home',
  aboard: 'Aboard',
  rideOver: 'Ride-over',
  homeEarly: 'Home early',
  sick: 'Sick',
  tradeOn: 'Traded on',
  tradeOff: 'Traded off',
  otherWork: 'Other work',
  paidAshore: 'Paid ashore',
  highlight: 'Today',
  payday: 'Payday',
  expiry: 'Expiry',
  holiday: 'Holiday',
  personal: 'Personal',
  note: 'Note',
};

interface LegendItemProps {
  kind: keyof typeof LABELS;
  hasPlainBands?: boolean;
}

/** A day at home is a numeral without a shape. */
function Swatch({ kind, hasPlainBands }: LegendItemProps) {
  const palette = usePalette();
  if (kind === 'home') {
    return (
      <SvgText
        x={CENTER}
        y={NUMERAL_BASELINE}
        textAnchor="middle"
        fontSize={FONT_SIZES.caption.size}
        fontFamily={FONT_FAMILIES.semibold}
        fill={palette.primary}
      >
        12
      </SvgText>
    );
  }
  const radius = kind in MARK_ICONS ? MARK_RADIUS : STATUS_RADIUS;
  const paths = { [kind]: SHAPES[kind].buildPath(CENTER, CENTER, radius) };
  return <ShapeLayers paths={paths} hasPlainBands={hasPlainBands} />;
}

const LegendItem = memo(function LegendItem(props: LegendItemProps) {
  return (
    <View className="flex-row items-center gap-1">
      <Svg width={SWATCH_SIZE} height={SWATCH_SIZE}>
        <Swatch {...props} />
      </Svg>
      <Text size="caption" color="secondary">
        {LABELS[props.kind]}
      </Text>
    </View>
  );
});

interface LegendProps {
  range: DayRange;
  marks: DayMark[];
  hasPlainBands: boolean;
}

/** Lists the shapes in `range`. It is hidden from screen readers, because each day has a label. */
export function Legend({ range, marks, hasPlainBands }: LegendProps) {
  const statuses = listDayStatuses(useAppState(selectSchedule), range);
  const today = useAppState(selectToday);
  const visibleKinds = new Set<string>([...statuses, ...marks.map(({ kind }) => kind)]);
  if (statuses.some(isAboard)) visibleKinds.add('aboard');
  if (isInRange(today, range)) visibleKinds.add('highlight');
  return (
    <View aria-hidden testID="legend" className="flex-row flex-wrap justify-center gap-x-3 gap-y-1">
      <LegendItem kind="home" />
      {SHAPE_KINDS.filter((kind) => visibleKinds.has(kind)).map((kind) => (
        <LegendItem key={kind} kind={kind} hasPlainBands={hasPlainBands} />
      ))}
    </View>
  );
}
