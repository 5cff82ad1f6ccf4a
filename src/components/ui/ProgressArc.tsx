import { useEffect } from 'react';
import Animated, {
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Circle, type CircleProps } from 'react-native-svg';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const TIMING = { duration: 700, reduceMotion: ReduceMotion.System };

export default function ProgressArc({
  progress,
  ...circle
}: CircleProps & { r: number; progress: number }) {
  const circumference = 2 * Math.PI * circle.r;
  const animatedProgress = useSharedValue(0);
  useEffect(() => {
    animatedProgress.set(withTiming(progress, TIMING));
  }, [animatedProgress, progress]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedProgress.get()),
  }));
  return (
    <AnimatedCircle
      {...circle}
      strokeLinecap="round"
      strokeDasharray={circumference}
      animatedProps={animatedProps}
    />
  );
}
