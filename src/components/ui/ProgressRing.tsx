import { lazy, Suspense, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useIsAfterFirstPaint } from '@/hooks/useIsAfterFirstPaint';
import { usePalette } from '@/theme/ThemeProvider';

const STROKE_WIDTH = 10;
// Reanimated is the largest dependency of the first screen, so it loads after the figure is drawn.
// A browser that goes offline in between still shows the figure, without the arc.
const ProgressArc = lazy(() => import('./ProgressArc').catch(() => ({ default: () => <></> })));

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  diameter: number;
  label: string;
  children: ReactNode;
}

export function ProgressRing({ progress, diameter, label, children }: ProgressRingProps) {
  const palette = usePalette();
  const isAfterFirstPaint = useIsAfterFirstPaint();
  const circle = {
    cx: diameter / 2,
    cy: diameter / 2,
    r: (diameter - STROKE_WIDTH) / 2,
    strokeWidth: STROKE_WIDTH,
    fill: 'none',
  };
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="items-center justify-center"
      style={{ width: diameter, height: diameter }}
    >
      <View className="absolute" style={{ transform: [{ rotate: '-90deg' }] }}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circle} stroke={palette.hairline} />
          <Suspense>
            {isAfterFirstPaint && (
              <ProgressArc {...circle} stroke={palette.accent} progress={progress} />
            )}
          </Suspense>
        </Svg>
      </View>
      {children}
    </View>
  );
}
