import { Path } from 'react-native-svg';

import { usePalette } from '@/theme/ThemeProvider';

import type { ShapePaths } from './monthPaths';
import { SHAPE_KINDS, SHAPES } from './shapes';

interface ShapeLayersProps {
  paths: ShapePaths;
  /** Draws the days aboard without an outline. */
  hasPlainBands?: boolean;
}

/** Draws `paths` inside an Svg. */
export function ShapeLayers({ paths, hasPlainBands }: ShapeLayersProps) {
  const palette = usePalette();
  return SHAPE_KINDS.filter((kind) => paths[kind]).map((kind) => {
    const { fill, strokeWidth } = SHAPES[kind];
    const stroke = hasPlainBands && kind === 'aboard' ? undefined : SHAPES[kind].stroke;
    return (
      <Path
        key={kind}
        d={paths[kind]}
        fill={fill ? palette[fill] : 'none'}
        stroke={stroke && palette[stroke]}
        strokeWidth={strokeWidth}
        strokeLinejoin="round"
      />
    );
  });
}
