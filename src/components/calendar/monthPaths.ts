import { DAYS_PER_WEEK, isInRange, type DayNumber } from '@/domain/dates';
import type { DayMark } from '@/domain/dayMarks';
import type { MonthGrid } from '@/domain/monthGrid';
import { isAboard, type DayStatus } from '@/domain/schedule/schedule';

import { buildCapsulePath, SHAPES, type ShapeKind } from './shapes';

export interface CellMetrics {
  width: number;
  height: number;
  /** The distance from the top of a cell to the center of its numeral. */
  centerY: number;
  /** The radius of the band and of the shapes behind a numeral. */
  radius: number;
  markRadius: number;
}

export interface MonthData {
  grid: MonthGrid;
  /** One status per day of the month. */
  statuses: DayStatus[];
  /** May include marks outside the month. */
  marks: DayMark[];
  highlightedDay: DayNumber;
}

export type ShapePaths = Partial<Record<ShapeKind, string>>;

export function getCellCenter(grid: MonthGrid, dayIndex: number, metrics: CellMetrics) {
  const cellIndex = grid.leadingCellCount + dayIndex;
  const column = cellIndex % DAYS_PER_WEEK;
  return {
    column,
    x: (column + 0.5) * metrics.width,
    y: Math.floor(cellIndex / DAYS_PER_WEEK) * metrics.height + metrics.centerY,
  };
}

/** Merges all shapes of one kind into one path, so that a month needs only a few SVG nodes. */
export function buildMonthPaths(
  { grid, statuses, marks, highlightedDay }: MonthData,
  metrics: CellMetrics,
): ShapePaths {
  const { radius, markRadius } = metrics;
  const monthMarks = marks.filter((mark) => isInRange(mark.day, grid.range));
  const paths: ShapePaths = {};
  const addPath = (kind: ShapeKind, path: string) => (paths[kind] = (paths[kind] ?? '') + path);
  let bandStartX: number | null = null;

  statuses.forEach((status, dayIndex) => {
    const day = grid.range.from + dayIndex;
    const { column, x, y } = getCellCenter(grid, dayIndex, metrics);

    if (isAboard(status)) {
      bandStartX ??= x;
      const isBandEnd = column === DAYS_PER_WEEK - 1 || !isAboard(statuses[dayIndex + 1] ?? 'none');
      if (isBandEnd) {
        addPath('aboard', buildCapsulePath(bandStartX, x, y, radius));
        bandStartX = null;
      }
    }
    if (status === 'rideOver' || status === 'sick' || status === 'homeEarly') {
      addPath(status, SHAPES[status].buildPath(x, y, radius));
    }
    if (day === highlightedDay) addPath('highlight', SHAPES.highlight.buildPath(x, y, radius));

    const markKinds = [
      ...new Set(monthMarks.filter((mark) => mark.day === day).map((mark) => mark.kind)),
    ];
    markKinds.forEach((kind, index) => {
      const markX = x + (index - (markKinds.length - 1) / 2) * markRadius * 3;
      addPath(kind, SHAPES[kind].buildPath(markX, y + radius + markRadius * 2, markRadius));
    });
  });
  return paths;
}
