import { Pressable, View } from 'react-native';
import Svg, { Text as SvgText } from 'react-native-svg';

import { buildMonthPaths, getCellCenter, type CellMetrics } from '@/components/calendar/monthPaths';
import { ShapeLayers } from '@/components/calendar/ShapeLayers';
import { Text } from '@/components/ui/Text';
import { countDays, createDay, DAYS_PER_WEEK, type DayNumber } from '@/domain/dates';
import type { DayMark } from '@/domain/dayMarks';
import { buildMonthGrid, type MonthGrid } from '@/domain/monthGrid';
import { formatLocationCounts } from '@/domain/schedule/labels';
import { listDayStatuses } from '@/domain/schedule/schedule';
import { countDaysByLocation } from '@/domain/schedule/stretches';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useAppState } from '@/providers/AppProvider';
import { MONTH_NAMES } from '@/registry/calendarNames';
import { selectFirstWeekday, selectSchedule, selectToday } from '@/store/selectors';
import { usePalette } from '@/theme/ThemeProvider';
import { FONT_FAMILIES } from '@/theme/tokens';

/** In viewBox units; each month is scaled to its column. */
const METRICS: CellMetrics = { width: 20, height: 23, centerY: 10, radius: 8.5, markRadius: 1.4 };
const FONT_SIZE = 11;
const DIGIT_WIDTH = 6.4;
const BASELINE_OFFSET = 4;
const VIEW_BOX_WIDTH = METRICS.width * DAYS_PER_WEEK;
const COLUMN_GAP = 8;

/** Positions each digit separately, so that one Text node draws all of a month's numerals. */
function layOutNumerals(grid: MonthGrid) {
  const numerals = { digits: '', x: [] as string[], y: [] as number[] };
  for (let dayIndex = 0; dayIndex < countDays(grid.range); dayIndex++) {
    const center = getCellCenter(grid, dayIndex, METRICS);
    const digits = String(dayIndex + 1);
    numerals.digits += digits;
    for (let digitIndex = 0; digitIndex < digits.length; digitIndex++) {
      numerals.x.push((center.x + (digitIndex - digits.length / 2) * DIGIT_WIDTH).toFixed(1));
      numerals.y.push(center.y + BASELINE_OFFSET);
    }
  }
  return numerals;
}

interface YearCalendarProps {
  year: number;
  marks: DayMark[];
  onSelectMonth(monthDay: DayNumber): void;
}

export function YearCalendar({ year, marks, onSelectMonth }: YearCalendarProps) {
  const schedule = useAppState(selectSchedule);
  const firstWeekday = useAppState(selectFirstWeekday);
  const today = useAppState(selectToday);
  const palette = usePalette();
  const { columnWidth, isStacked } = useScreenLayout();
  const columnCount = isStacked ? 2 : 3;
  const scale = (columnWidth / columnCount - COLUMN_GAP) / VIEW_BOX_WIDTH;

  const months = MONTH_NAMES.map((name, monthIndex) => {
    const grid = buildMonthGrid(createDay(year, monthIndex + 1, 1), firstWeekday);
    const statuses = listDayStatuses(schedule, grid.range);
    const { digits, x, y } = layOutNumerals(grid);
    const viewBoxHeight = grid.rowCount * METRICS.height;
    return (
      <Pressable
        key={name}
        role="button"
        testID={`month-${monthIndex + 1}`}
        aria-label={`${name} ${year}, ${formatLocationCounts(countDaysByLocation(schedule, grid.range))}`}
        onPress={() => onSelectMonth(grid.range.from)}
        className="items-center active:opacity-60"
        style={{ width: `${Math.floor(100 / columnCount)}%` }}
      >
        <Text size="caption" weight="semibold" color="secondary">
          {name.slice(0, 3)}
        </Text>
        <Svg
          width={VIEW_BOX_WIDTH * scale}
          height={viewBoxHeight * scale}
          viewBox={`0 0 ${VIEW_BOX_WIDTH} ${viewBoxHeight}`}
        >
          <ShapeLayers
            paths={buildMonthPaths({ grid, statuses, marks, highlightedDay: today }, METRICS)}
          />
          <SvgText
            x={x.join(' ')}
            y={y.join(' ')}
            fontSize={FONT_SIZE}
            fontFamily={FONT_FAMILIES.regular}
            fill={palette.primary}
          >
            {digits}
          </SvgText>
        </Svg>
      </Pressable>
    );
  });

  return <View className="flex-row flex-wrap justify-between gap-y-1">{months}</View>;
}
