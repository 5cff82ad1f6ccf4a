import { memo, useMemo } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';
import Svg from 'react-native-svg';

import { Pressable } from '@/components/ui/Pressable';
import { CappedText } from '@/components/ui/Text';
import { DAYS_PER_WEEK, getDateParts, toIsoDate, type DayNumber } from '@/domain/dates';
import type { DayMark } from '@/domain/dayMarks';
import { listWeekdays, type MonthGrid } from '@/domain/monthGrid';
import { DAY_STATUS_LABELS } from '@/domain/schedule/labels';
import { listDayStatuses, type Schedule } from '@/domain/schedule/schedule';
import { useFontScale } from '@/hooks/useFontScale';
import { WEEKDAY_NAMES } from '@/registry/calendarNames';
import { useAppState } from '@/store/AppProvider';
import { selectFirstWeekday, selectFormatters, selectToday } from '@/store/selectors';
import { FONT_SIZES } from '@/theme/tokens';

import { CellOverlay } from './CellOverlay';
import { buildMonthPaths, type CellMetrics } from './monthPaths';
import { ShapeLayers } from './ShapeLayers';

/** Two digits fill the band at this fraction of the cell width. */
const MAX_FONT_FRACTION = 0.55;
const MARK_RADIUS = 3;
const MARK_ROW_HEIGHT = 14;
/** Leaves room above the first row for the roof of the home-early shape. */
const TOP_INSET = 4;

function getCellMetrics(
  width: number,
  fontScale: number,
  rowGap: number,
): CellMetrics & { fontSize: number } {
  const cellWidth = Math.floor(width / DAYS_PER_WEEK);
  const fontSize = Math.min(FONT_SIZES.body.size * fontScale, cellWidth * MAX_FONT_FRACTION);
  const radius = Math.floor(
    Math.min(Math.max(fontSize, FONT_SIZES.body.size) + 2, cellWidth / 2 - 2),
  );
  return {
    width: cellWidth,
    height: TOP_INSET + 2 * radius + MARK_ROW_HEIGHT + rowGap,
    centerY: TOP_INSET + radius,
    radius,
    markRadius: MARK_RADIUS,
    fontSize,
  };
}

function createCellStyles({ width, height, radius, fontSize }: ReturnType<typeof getCellMetrics>) {
  return StyleSheet.create({
    cell: { width, height, paddingTop: TOP_INSET },
    numeral: { fontSize, lineHeight: 2 * radius },
  });
}

const WeekdayRow = memo(function WeekdayRow({ cellWidth }: { cellWidth: number }) {
  return (
    <View aria-hidden className="flex-row pb-1">
      {listWeekdays(useAppState(selectFirstWeekday)).map((weekday) => (
        <CappedText
          key={weekday}
          size="caption"
          weight="semibold"
          color="secondary"
          maxFontSize={cellWidth * 0.4}
          className="flex-1 text-center"
        >
          {WEEKDAY_NAMES[weekday]?.slice(0, 3)}
        </CappedText>
      ))}
    </View>
  );
});

const DayNumeral = memo(function DayNumeral({
  value,
  isMuted,
  style,
}: {
  value: number;
  isMuted: boolean;
  style: TextStyle;
}) {
  return (
    <Text
      allowFontScaling={false}
      className={`text-center font-semibold ${isMuted ? 'text-secondary' : 'text-primary'}`}
      style={style}
    >
      {value}
    </Text>
  );
});

export interface DayGridOptions {
  width: number;
  marks?: DayMark[];
  /** Extra height for each week. */
  rowGap?: number;
  /** The circled day. Defaults to today. */
  highlightedDay?: DayNumber;
  testIdPrefix?: string;
  onSelectDay(day: DayNumber): void;
}

interface DayGridProps extends DayGridOptions {
  grid: MonthGrid;
  schedule: Schedule;
}

/** One SVG draws the shapes of the grid's days, under a button for each day. */
export function DayGrid({
  grid,
  schedule,
  width,
  marks = [],
  rowGap = 0,
  highlightedDay,
  testIdPrefix = 'day',
  onSelectDay,
}: DayGridProps) {
  const today = useAppState(selectToday);
  const { formatDate } = useAppState(selectFormatters);
  const statuses = listDayStatuses(schedule, grid.range);
  const fontScale = useFontScale();
  const metrics = useMemo(
    () => getCellMetrics(width, fontScale, rowGap),
    [width, fontScale, rowGap],
  );
  const styles = useMemo(() => createCellStyles(metrics), [metrics]);
  const gridSize = {
    width: metrics.width * DAYS_PER_WEEK,
    height: metrics.height * grid.rowCount,
  };

  const cells = statuses.map((status, dayIndex) => {
    const day = grid.range.from + dayIndex;
    const labelParts = [
      formatDate(day, 'full'),
      DAY_STATUS_LABELS[status].toLowerCase(),
      ...(day === today ? ['today'] : []),
      ...marks.filter((mark) => mark.day === day).map((mark) => mark.label),
    ];
    return (
      <Pressable
        key={dayIndex}
        role="button"
        testID={`${testIdPrefix}-${toIsoDate(day)}`}
        aria-label={labelParts.join(', ')}
        onPress={() => onSelectDay(day)}
        className="rounded-control active:bg-pressed"
        style={styles.cell}
      >
        <DayNumeral
          value={getDateParts(day).dayOfMonth}
          isMuted={status === 'none'}
          style={styles.numeral}
        />
      </Pressable>
    );
  });

  return (
    <View className="self-center" style={{ width: gridSize.width }}>
      <WeekdayRow cellWidth={metrics.width} />
      <View style={gridSize}>
        <Svg aria-hidden {...gridSize}>
          <ShapeLayers
            paths={buildMonthPaths(
              [{ grid, statuses, origin: { x: 0, y: 0 } }],
              marks,
              highlightedDay ?? today,
              metrics,
            )}
          />
        </Svg>
        <CellOverlay>
          <View style={{ width: grid.leadingCellCount * metrics.width }} />
          {cells}
        </CellOverlay>
      </View>
    </View>
  );
}
