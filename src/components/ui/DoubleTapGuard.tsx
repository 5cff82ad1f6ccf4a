import { View } from 'react-native';
import { createStore, useStore } from 'zustand';

/** Above the double-tap timeout of both platforms. */
const DOUBLE_TAP_TIMEOUT_MS = 400;
/** The second tap of a double tap lands within this distance of the first. */
const DOUBLE_TAP_RADIUS = 24;

interface Point {
  pageX: number;
  pageY: number;
}

const lastTapStore = createStore<{ center: Point | null }>(() => ({ center: null }));

/** Blocks touches around `center`, so that a double tap cannot reach what the first tap uncovers. */
export function blockSecondTap(center: Point): void {
  lastTapStore.setState({ center });
  setTimeout(() => {
    if (lastTapStore.getState().center === center) lastTapStore.setState({ center: null });
  }, DOUBLE_TAP_TIMEOUT_MS);
}

export function isSecondTap({ pageX, pageY }: Point): boolean {
  const { center } = lastTapStore.getState();
  return (
    center !== null && Math.hypot(pageX - center.pageX, pageY - center.pageY) <= DOUBLE_TAP_RADIUS
  );
}

/** Must be the last child of the root view, and of each modal's. */
export function DoubleTapGuard() {
  const center = useStore(lastTapStore, (state) => state.center);
  if (!center) return null;
  return (
    <View
      testID="double-tap-guard"
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={{
        position: 'absolute',
        left: center.pageX - DOUBLE_TAP_RADIUS,
        top: center.pageY - DOUBLE_TAP_RADIUS,
        width: 2 * DOUBLE_TAP_RADIUS,
        height: 2 * DOUBLE_TAP_RADIUS,
      }}
    />
  );
}
