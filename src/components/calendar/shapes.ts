import type { DayMarkKind } from '@/domain/dayMarks';
import type { EventKind } from '@/domain/records/schedule';
import type { ColorName } from '@/theme/tokens';

export type ShapeKind = 'aboard' | EventKind | DayMarkKind | 'highlight';

interface Shape {
  fill?: ColorName;
  stroke?: ColorName;
  strokeWidth?: number;
  /** Returns SVG path data for the shape, centered on (`x`, `y`). */
  buildPath(x: number, y: number, radius: number): string;
}

/** Returns a capsule from the center `startX` to the center `endX`. */
export function buildCapsulePath(startX: number, endX: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 0 1 0`;
  return `M${startX} ${y - radius}H${endX}${arc} ${2 * radius}H${startX}${arc} ${-2 * radius}Z`;
}

function buildCirclePath(x: number, y: number, radius: number): string {
  return buildCapsulePath(x, x, y, radius);
}

/** `points` are offsets from the center, in units of the radius. */
function createPolygonBuilder(...points: [number, number][]): Shape['buildPath'] {
  const roundCoordinate = (value: number) => Math.round(value * 10) / 10;
  return (x, y, radius) => {
    const vertices = points.map(
      ([dx, dy]) => `${roundCoordinate(x + dx * radius)} ${roundCoordinate(y + dy * radius)}`,
    );
    return `M${vertices.join('L')}Z`;
  };
}

const buildSquarePath = createPolygonBuilder([-1, -1], [1, -1], [1, 1], [-1, 1]);

/** In drawing order. Each kind has its own outline, so that color is never the only cue. */
export const SHAPES: Record<ShapeKind, Shape> = {
  aboard: {
    fill: 'positive-soft',
    stroke: 'accent',
    buildPath: (x, y, radius) => buildCapsulePath(x - radius / 2, x + radius / 2, y, radius * 0.75),
  },
  rideOver: {
    fill: 'warning-soft',
    stroke: 'warning',
    buildPath: createPolygonBuilder(
      [-0.55, -0.95],
      [0.55, -0.95],
      [1.1, 0],
      [0.55, 0.95],
      [-0.55, 0.95],
      [-1.1, 0],
    ),
  },
  sick: { fill: 'danger-soft', stroke: 'danger', buildPath: buildCirclePath },
  homeEarly: {
    fill: 'info-soft',
    stroke: 'info',
    buildPath: createPolygonBuilder([0, -1.15], [1, -0.45], [1, 0.9], [-1, 0.9], [-1, -0.45]),
  },
  tradeOn: {
    fill: 'positive-soft',
    stroke: 'positive',
    buildPath: createPolygonBuilder(
      [-0.76, -0.64],
      [0.55, -0.64],
      [1, 0],
      [0.55, 0.64],
      [-0.76, 0.64],
    ),
  },
  tradeOff: {
    stroke: 'secondary',
    buildPath: createPolygonBuilder(
      [0.76, -0.64],
      [-0.55, -0.64],
      [-1, 0],
      [-0.55, 0.64],
      [0.76, 0.64],
    ),
  },
  otherWork: {
    stroke: 'positive',
    buildPath: createPolygonBuilder([-0.76, -0.64], [0.76, -0.64], [0.76, 0.64], [-0.76, 0.64]),
  },
  paidAshore: {
    fill: 'info-soft',
    stroke: 'info',
    buildPath: createPolygonBuilder([-0.9, -0.8], [0.9, -0.8], [0.9, 0.6], [0, 1.05], [-0.9, 0.6]),
  },
  highlight: { stroke: 'primary', strokeWidth: 2, buildPath: buildCirclePath },
  payday: { fill: 'positive', buildPath: buildCirclePath },
  expiry: { fill: 'danger', buildPath: buildSquarePath },
  holiday: { stroke: 'secondary', buildPath: buildCirclePath },
  personal: {
    fill: 'info',
    buildPath: createPolygonBuilder([0, -1.3], [1.3, 0], [0, 1.3], [-1.3, 0]),
  },
  note: {
    fill: 'secondary',
    buildPath: createPolygonBuilder([-1.1, -0.35], [1.1, -0.35], [1.1, 0.35], [-1.1, 0.35]),
  },
};

export function isShapeKind(kind: string): kind is ShapeKind {
  return kind in SHAPES;
}

export const SHAPE_KINDS = Object.keys(SHAPES) as ShapeKind[];
