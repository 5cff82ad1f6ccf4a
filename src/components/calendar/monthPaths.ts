import { DAYS_PER_WEEK, type DayNumber } from '@/domain/dates';
import type { DayMark, DayMarkKind } from '@/domain/dayMarks';
import type { MonthGrid } from '@/domain/monthGrid';
import { isAboard, type DayStatus } from '@/domain/schedule/dayKinds';

import { buildCapsulePath, isShapeKind, SHAPES, type ShapeKind } from './shapes';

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
  /** The top-left corner of the grid in the drawing. */
  origin: { x: number; y: number };
}

export type ShapePaths = Partial<Record<ShapeKind, string>>;

export function getCellCenter({ grid, origin }: MonthData, dayIndex: number, metrics: CellMetrics) {
  const cellIndex = grid.leadingCellCount + dayIndex;
  const column = cellIndex % DAYS_PER_WEEK;
  return {
    column,
    x: origin.x + (column + 0.5) * metrics.width,
    y: origin.y + Math.floor(cellIndex / DAYS_PER_WEEK) * metrics.height + metrics.centerY,
  };
}

function groupMarkKinds(marks: DayMark[]): Map<DayNumber, DayMarkKind[]> {
  const kindsByDay = new Map<DayNumber, DayMarkKind[]>();
  for (const { day, kind } of marks) {
    const kinds = kindsByDay.get(day) ?? [];
    if (!kinds.includes(kind)) kindsByDay.set(day, [...kinds, kind]);
  }
  return kindsByDay;
}

/** Merges all shapes of one kind into one path, so that a drawing needs only a few SVG nodes. */
export function buildMonthPaths(
  months: MonthData[],
  marks: DayMark[],
  highlightedDay: DayNumber,
  metrics: CellMetrics,
): ShapePaths {
  const { radius, markRadius } = metrics;
  const markKindsByDay = groupMarkKinds(marks);
  const paths: ShapePaths = {};
  const addPath = (kind: ShapeKind, path: string) => (paths[kind] = (paths[kind] ?? '') + path);

  for (const month of months) {
    let bandStartX: number | null = null;
    month.statuses.forEach((status, dayIndex, statuses) => {
      const day = month.grid.range.from + dayIndex;
      const { column, x, y } = getCellCenter(month, dayIndex, metrics);

      if (isAboard(status)) {
        bandStartX ??= x;
        if (column === DAYS_PER_WEEK - 1 || !isAboard(statuses[dayIndex + 1] ?? 'none')) {
          addPath('aboard', buildCapsulePath(bandStartX, x, y, radius));
          bandStartX = null;
        }
      }
      if (isShapeKind(status)) addPath(status, SHAPES[status].buildPath(x, y, radius));
      if (day === highlightedDay) addPath('highlight', SHAPES.highlight.buildPath(x, y, radius));

      markKindsByDay.get(day)?.forEach((kind, index, kinds) => {
        const markX = x + (index - (kinds.length - 1) / 2) * markRadius * 3;
        addPath(kind, SHAPES[kind].buildPath(markX, y + radius + markRadius * 2, markRadius));
      });
    });
  }
  return paths;
}
