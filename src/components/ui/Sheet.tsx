import XIcon from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from './Button';
import { ModalLayer } from './ModalLayer';
import { projectDrag, SLIDE_TIMING } from './motion';
import { Text } from './Text';

export const SHEET_MAX_WIDTH = 440;
const DISMISS_DISTANCE = 96;
const DRAG_START_DISTANCE = 8;
const PANEL_STYLE = {
  marginTop: 'auto',
  width: '100%',
  maxWidth: SHEET_MAX_WIDTH,
  flexShrink: 1,
} as const;

interface SheetProps {
  title: string;
  /** Called once the sheet has slid away. It must unmount the sheet. */
  onClose(): void;
  /** As a function, it receives the function that slides the sheet away. */
  children: ReactNode | ((closeSheet: () => void) => ReactNode);
}

/** A panel that slides up from the bottom edge and can be dragged shut by its header. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [isClosing, setIsClosing] = useState(false);
  const offset = useSharedValue(height);
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const finishClosing = useEffectEvent(onClose);
  const closeSheet = () => setIsClosing(true);

  useEffect(() => {
    offset.set(withTiming(isClosing ? height : 0, SLIDE_TIMING));
    if (!isClosing) return;
    const timeout = setTimeout(() => finishClosing(), SLIDE_TIMING.duration);
    return () => clearTimeout(timeout);
  }, [height, isClosing, offset]);

  const drag = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(DRAG_START_DISTANCE)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (projectDrag(translationY, velocityY) > DISMISS_DISTANCE) scheduleOnRN(closeSheet);
      else offset.set(withTiming(0, SLIDE_TIMING));
    });

  return (
    <ModalLayer title={title} onClose={closeSheet}>
      <Animated.View style={[PANEL_STYLE, panelStyle]}>
        <View
          className="shrink overflow-hidden rounded-t-sheet border border-divider bg-surface"
          style={{ paddingBottom: bottom, pointerEvents: isClosing ? 'none' : 'auto' }}
        >
          <GestureDetector gesture={drag}>
            <View collapsable={false} className="px-4 pt-2">
              <View className="h-1 w-10 self-center rounded-full bg-outline" />
              <View className="flex-row items-center gap-3">
                <Text role="heading" aria-level={2} size="heading" className="flex-1 pl-1">
                  {title}
                </Text>
                <IconButton label="Close" icon={XIcon} onPress={closeSheet} />
              </View>
            </View>
          </GestureDetector>
          <ScrollView keyboardShouldPersistTaps="handled">
            <View className="gap-3 p-4 pt-3">
              {typeof children === 'function' ? children(closeSheet) : children}
            </View>
          </ScrollView>
        </View>
      </Animated.View>
    </ModalLayer>
  );
}
