import { Easing } from 'react-native-reanimated';

/** Reanimated skips the animation if the system asks for reduced motion. */
export const SLIDE_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };

const COAST_SECONDS = 0.15;

/** Returns where a released drag would come to rest, so that a short flick counts as a long drag. */
export function projectDrag(translation: number, velocity: number): number {
  'worklet';
  return translation + velocity * COAST_SECONDS;
}
