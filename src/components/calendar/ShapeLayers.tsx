import { Path } from 'react-native-svg';

import { usePalette } from '@/theme/ThemeProvider';

import type { ShapePaths } from './monthPaths';
import { SHAPE_KINDS, SHAPES } from './shapes';

/** Draws `paths` inside an Svg. */
export function ShapeLayers({ paths }: { paths: ShapePaths }) {
  const palette = usePalette();
  return SHAPE_KINDS.filter((kind) => paths[kind]).map((kind) => {
    const { fill, stroke, strokeWidth } = SHAPES[kind];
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
