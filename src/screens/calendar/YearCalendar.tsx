import { StyleSheet, Text, View } from 'react-native';
import Svg, { Text as SvgText } from 'react-native-svg';

import { CellOverlay } from '@/components/calendar/CellOverlay';
import { buildMonthPaths } from '@/components/calendar/monthPaths';
import { ShapeLayers } from '@/components/calendar/ShapeLayers';
import { Pressable } from '@/components/ui/Pressable';
import type { DayNumber } from '@/domain/dates';
import type { DayMark } from '@/domain/dayMarks';
import { formatLocationCounts } from '@/domain/schedule/labels';
import { countDaysByLocation } from '@/domain/schedule/locationIntervals';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useAppState } from '@/store/AppProvider';
import { selectFirstWeekday, selectSchedule, selectToday } from '@/store/selectors';
import { usePalette } from '@/theme/ThemeProvider';
import { FONT_FAMILIES } from '@/theme/tokens';

import {
  CELL_METRICS,
  layOutMonths,
  layOutNumerals,
  MONTH_SIZE,
  NUMERAL_FONT_SIZE,
  TITLE_HEIGHT,
} from './yearLayout';

const TITLE_FONT_SIZE = 16;

interface YearCalendarProps {
  year: number;
  marks: DayMark[];
  onSelectMonth(monthDay: DayNumber): void;
}

/** One SVG draws the whole year. A button covers each month. */
export function YearCalendar({ year, marks, onSelectMonth }: YearCalendarProps) {
  const schedule = useAppState(selectSchedule);
  const today = useAppState(selectToday);
  const palette = usePalette();
  const { columnWidth, isStacked } = useScreenLayout();
  const columnCount = isStacked ? 2 : 3;
  const months = layOutMonths(schedule, year, useAppState(selectFirstWeekday), columnCount);
  const { digits, x, y } = layOutNumerals(months);

  const monthWidth = Math.floor(columnWidth / columnCount);
  const scale = monthWidth / MONTH_SIZE.width;
  const width = MONTH_SIZE.width * columnCount;
  const height = (MONTH_SIZE.height * months.length) / columnCount;
  const styles = StyleSheet.create({
    month: { width: monthWidth, height: MONTH_SIZE.height * scale },
    title: { fontSize: TITLE_FONT_SIZE * scale, lineHeight: TITLE_HEIGHT * scale },
  });

  return (
    <View>
      <Svg
        aria-hidden
        width={width * scale}
        height={height * scale}
        viewBox={`0 0 ${width} ${height}`}
      >
        <ShapeLayers hasPlainBands paths={buildMonthPaths(months, marks, today, CELL_METRICS)} />
        <SvgText
          x={x}
          y={y}
          fontSize={NUMERAL_FONT_SIZE}
          fontFamily={FONT_FAMILIES.regular}
          fill={palette.primary}
        >
          {digits}
        </SvgText>
      </Svg>
      <CellOverlay>
        {months.map(({ name, grid }) => (
          <Pressable
            key={name}
            role="button"
            aria-label={`${name} ${year}, ${formatLocationCounts(countDaysByLocation(schedule, grid.range))}`}
            onPress={() => onSelectMonth(grid.range.from)}
            className="rounded-control active:bg-pressed"
            style={styles.month}
          >
            <Text
              allowFontScaling={false}
              className="text-center font-semibold text-secondary"
              style={styles.title}
            >
              {name.slice(0, 3)}
            </Text>
          </Pressable>
        ))}
      </CellOverlay>
    </View>
  );
}
