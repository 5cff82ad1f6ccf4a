import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { usePalette } from '@/theme/ThemeProvider';

const DEFAULT_STROKE_WIDTH = 10;
const TIMING = { duration: 700 };
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  diameter: number;
  strokeWidth?: number;
  label: string;
  children: ReactNode;
}

/** Its first frame is complete. A later change of `progress` is animated. */
export function ProgressRing({
  progress,
  diameter,
  strokeWidth = DEFAULT_STROKE_WIDTH,
  label,
  children,
}: ProgressRingProps) {
  const palette = usePalette();
  const circle = {
    cx: diameter / 2,
    cy: diameter / 2,
    r: (diameter - strokeWidth) / 2,
    strokeWidth,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;
  const animatedProgress = useSharedValue(progress);
  useEffect(() => {
    animatedProgress.set(withTiming(progress, TIMING));
  }, [animatedProgress, progress]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedProgress.get()),
  }));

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
          <Circle {...circle} stroke={palette.divider} />
          <AnimatedCircle
            {...circle}
            stroke={palette.accent}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}
