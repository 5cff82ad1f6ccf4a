import { getCellCenter, type CellMetrics, type MonthData } from '@/components/calendar/monthPaths';
import { createDay, DAYS_PER_WEEK } from '@/domain/dates';
import { buildMonthGrid, MAX_ROW_COUNT } from '@/domain/monthGrid';
import { listDayStatuses, type Schedule } from '@/domain/schedule/schedule';
import { MONTH_NAMES } from '@/registry/calendarNames';

// All sizes are in viewBox units. The drawing is scaled to the width of its column.
export const CELL_METRICS: CellMetrics = {
  width: 20,
  height: 23,
  centerY: 10,
  radius: 8.5,
  markRadius: 1.5,
};
export const NUMERAL_FONT_SIZE = 11;
export const TITLE_HEIGHT = 22;
const DIGIT_WIDTH = 6.5;
const BASELINE_OFFSET = 4;
const SIDE_MARGIN = 6;

export const MONTH_SIZE = {
  width: CELL_METRICS.width * DAYS_PER_WEEK + 2 * SIDE_MARGIN,
  height: CELL_METRICS.height * MAX_ROW_COUNT + TITLE_HEIGHT,
};

export function layOutMonths(
  schedule: Schedule,
  year: number,
  firstWeekday: number,
  columnCount: number,
) {
  return MONTH_NAMES.map((name, index) => {
    const grid = buildMonthGrid(createDay(year, index + 1, 1), firstWeekday);
    const origin = {
      x: (index % columnCount) * MONTH_SIZE.width + SIDE_MARGIN,
      y: Math.floor(index / columnCount) * MONTH_SIZE.height + TITLE_HEIGHT,
    };
    return { name, grid, origin, statuses: listDayStatuses(schedule, grid.range) };
  });
}

/** Positions each digit separately, so that one text node draws all of the numerals. */
export function layOutNumerals(months: MonthData[]) {
  let digits = '';
  const xPositions: number[] = [];
  const yPositions: number[] = [];
  for (const month of months) {
    for (let dayIndex = 0; dayIndex < month.statuses.length; dayIndex++) {
      const { x, y } = getCellCenter(month, dayIndex, CELL_METRICS);
      const numeral = String(dayIndex + 1);
      digits += numeral;
      for (let digitIndex = 0; digitIndex < numeral.length; digitIndex++) {
        xPositions.push(x + (digitIndex - numeral.length / 2) * DIGIT_WIDTH);
        yPositions.push(y + BASELINE_OFFSET);
      }
    }
  }
  return { digits, x: xPositions.join(' '), y: yPositions.join(' ') };
}
