import { useRef, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

/** A shorter movement is a tap or the start of a vertical scroll. */
const CAPTURE_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 48;

/** Calls `onSwipe` with 1 for a swipe to the left and -1 for a swipe to the right. */
export function SwipeArea({
  onSwipe,
  children,
}: {
  onSwipe(offset: -1 | 1): void;
  children: ReactNode;
}) {
  const start = useRef({ x: 0, y: 0 });

  function recordStart({ nativeEvent }: GestureResponderEvent): boolean {
    start.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    return false;
  }

  function isHorizontalMove({ nativeEvent }: GestureResponderEvent): boolean {
    const distanceX = Math.abs(nativeEvent.pageX - start.current.x);
    return (
      distanceX > CAPTURE_DISTANCE && distanceX > 2 * Math.abs(nativeEvent.pageY - start.current.y)
    );
  }

  function handleRelease({ nativeEvent }: GestureResponderEvent): void {
    const offsetX = nativeEvent.pageX - start.current.x;
    if (Math.abs(offsetX) >= MIN_SWIPE_DISTANCE) onSwipe(offsetX < 0 ? 1 : -1);
  }

  return (
    <View
      className="web:touch-pan-y web:select-none"
      onStartShouldSetResponderCapture={recordStart}
      onMoveShouldSetResponderCapture={isHorizontalMove}
      onResponderRelease={handleRelease}
    >
      {children}
    </View>
  );
}
