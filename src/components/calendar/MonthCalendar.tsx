import { memo } from 'react';
import { Text, View } from 'react-native';
import Svg from 'react-native-svg';

import { CappedText } from '@/components/ui/Text';
import { DAYS_PER_WEEK, toIsoDate, type DayNumber } from '@/domain/dates';
import type { DayMark } from '@/domain/dayMarks';
import { buildMonthGrid, listWeekdays } from '@/domain/monthGrid';
import { DAY_STATUS_LABELS } from '@/domain/schedule/labels';
import { listDayStatuses } from '@/domain/schedule/schedule';
import { useFontScale } from '@/hooks/useFontScale';
import { useAppState } from '@/providers/AppProvider';
import { WEEKDAY_NAMES } from '@/registry/calendarNames';
import {
  selectFirstWeekday,
  selectFormatters,
  selectSchedule,
  selectToday,
} from '@/store/selectors';
import { FONT_SIZES } from '@/theme/tokens';

import { buildMonthPaths, type CellMetrics } from './monthPaths';
import { ShapeLayers } from './ShapeLayers';

/** Two digits fill the band at this fraction of the cell width. */
const MAX_FONT_FRACTION = 0.55;
const MAX_ROW_COUNT = 6;
const MARK_RADIUS = 3;
const MARK_ROW_HEIGHT = 14;
/** Leaves room above the first row for the roof of the home-early shape. */
const TOP_INSET = 4;

function getCellMetrics(width: number, fontScale: number): CellMetrics & { fontSize: number } {
  const cellWidth = Math.floor(width / DAYS_PER_WEEK);
  const fontSize = Math.min(FONT_SIZES.body.size * fontScale, cellWidth * MAX_FONT_FRACTION);
  const radius = Math.floor(
    Math.min(Math.max(fontSize, FONT_SIZES.body.size) + 2, cellWidth / 2 - 2),
  );
  return {
    width: cellWidth,
    height: TOP_INSET + 2 * radius + MARK_ROW_HEIGHT,
    centerY: TOP_INSET + radius,
    radius,
    markRadius: MARK_RADIUS,
    fontSize,
  };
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

interface MonthCalendarProps {
  /** Any day of the month. */
  monthDay: DayNumber;
  width: number;
  marks?: DayMark[];
  /** Reserves the height of the longest month, so that the controls around the grid stay still. */
  hasFixedHeight?: boolean;
  /** The circled day. Defaults to today. */
  highlightedDay?: DayNumber;
  onSelectDay(day: DayNumber): void;
}

/** One SVG draws the month's shapes. Each day is a single Text node, which keeps a month turn fast. */
export function MonthCalendar({
  monthDay,
  width,
  marks = [],
  hasFixedHeight,
  highlightedDay,
  onSelectDay,
}: MonthCalendarProps) {
  const today = useAppState(selectToday);
  const { formatDate } = useAppState(selectFormatters);
  const grid = buildMonthGrid(monthDay, useAppState(selectFirstWeekday));
  const statuses = listDayStatuses(useAppState(selectSchedule), grid.range);
  const metrics = getCellMetrics(width, useFontScale());
  const gridSize = {
    width: metrics.width * DAYS_PER_WEEK,
    height: metrics.height * (hasFixedHeight ? MAX_ROW_COUNT : grid.rowCount),
  };
  const cellStyle = {
    width: metrics.width,
    height: metrics.height,
    paddingTop: TOP_INSET,
    paddingBottom: MARK_ROW_HEIGHT,
    lineHeight: 2 * metrics.radius,
    fontSize: metrics.fontSize,
  };

  const cells = statuses.map((status, dayIndex) => {
    const day = grid.range.from + dayIndex;
    const cellIndex = grid.leadingCellCount + dayIndex;
    const labelParts = [
      formatDate(day, 'full'),
      DAY_STATUS_LABELS[status].toLowerCase(),
      ...(day === today ? ['today'] : []),
      ...marks.filter((mark) => mark.day === day).map((mark) => mark.label),
    ];
    return (
      <Text
        key={cellIndex}
        role="button"
        testID={`day-${toIsoDate(day)}`}
        aria-label={labelParts.join(', ')}
        allowFontScaling={false}
        onPress={() => onSelectDay(day)}
        className={`absolute text-center font-semibold active:opacity-40 web:select-none ${status === 'none' ? 'text-secondary' : 'text-primary'}`}
        style={{
          ...cellStyle,
          left: (cellIndex % DAYS_PER_WEEK) * metrics.width,
          top: Math.floor(cellIndex / DAYS_PER_WEEK) * metrics.height,
        }}
      >
        {dayIndex + 1}
      </Text>
    );
  });

  return (
    <View className="self-center" style={{ width: gridSize.width }}>
      <WeekdayRow cellWidth={metrics.width} />
      <View style={gridSize}>
        <Svg aria-hidden {...gridSize}>
          <ShapeLayers
            paths={buildMonthPaths(
              { grid, statuses, marks, highlightedDay: highlightedDay ?? today },
              metrics,
            )}
          />
        </Svg>
        {cells}
      </View>
    </View>
  );
}
