import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { blockSecondTap } from './DoubleTapGuard';
import { projectDrag, SLIDE_TIMING } from './motion';

/** A shorter movement is a tap, and as long a vertical one is a scroll. */
const DRAG_START_DISTANCE = 16;
const TURN_FRACTION = 0.3;
const PAGE_GAP = 16;

type Direction = -1 | 1;

interface SwipePagerProps {
  width: number;
  /** The directions in which a page exists. */
  directions: Direction[];
  /** `offset` is 0 for the current page. */
  renderPage(offset: Direction | 0): ReactNode;
  onTurn(direction: Direction): void;
}

function PagerTrack({ width, directions, renderPage, onTurn }: SwipePagerProps) {
  const [isDragging, setIsDragging] = useState(false);
  const offset = useSharedValue(0);
  const trackStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const pitch = width + PAGE_GAP;

  const drag = Gesture.Pan()
    .withTestId('pager-drag')
    .activeOffsetX([-DRAG_START_DISTANCE, DRAG_START_DISTANCE])
    .failOffsetY([-DRAG_START_DISTANCE, DRAG_START_DISTANCE])
    .onStart(() => scheduleOnRN(setIsDragging, true))
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX, velocityX, absoluteX, absoluteY }) => {
      // A browser ends a mouse drag with a click on the element where it began.
      scheduleOnRN(blockSecondTap, { pageX: absoluteX, pageY: absoluteY });
      const distance = projectDrag(translationX, velocityX);
      const direction = distance < 0 ? 1 : -1;
      const turnsPage =
        Math.abs(distance) > width * TURN_FRACTION && directions.includes(direction);
      offset.set(
        withTiming(turnsPage ? -direction * pitch : 0, SLIDE_TIMING, (isFinished) => {
          if (turnsPage) scheduleOnRN(onTurn, direction);
          else if (isFinished) scheduleOnRN(setIsDragging, false);
        }),
      );
    });

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View collapsable={false} className="overflow-hidden">
        <Animated.View style={trackStyle} pointerEvents={isDragging ? 'none' : 'auto'}>
          {renderPage(0)}
          {isDragging &&
            directions.map((direction) => (
              <View
                key={direction}
                aria-hidden
                className="absolute"
                style={{ width, left: direction * pitch }}
              >
                {renderPage(direction)}
              </View>
            ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/** Pages that follow the finger. The neighbors exist only during a drag. */
export function SwipePager({ onTurn, ...props }: SwipePagerProps) {
  // A new track starts at offset 0 in the same commit as the new page, so no frame shows a mismatch.
  const [turnCount, setTurnCount] = useState(0);
  function turnPage(direction: Direction) {
    setTurnCount(turnCount + 1);
    onTurn(direction);
  }
  return <PagerTrack key={turnCount} {...props} onTurn={turnPage} />;
}
