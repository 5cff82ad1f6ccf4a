import {
  // eslint-disable-next-line no-restricted-imports -- this is the wrapper that the rule points to
  Pressable as NativePressable,
  type GestureResponderEvent,
  type PressableProps as NativePressableProps,
} from 'react-native';

import { blockSecondTap, isSecondTap } from './DoubleTapGuard';

export interface PressableProps extends Omit<NativePressableProps, 'onPress'> {
  /** True for a control that stays in place and is meant to be tapped in quick succession. */
  isRepeatable?: boolean;
  onPress?(): void;
}

/** A Pressable on which a double tap counts as one tap. */
export function Pressable({ isRepeatable, onPress, ...props }: PressableProps) {
  function handlePress(event?: GestureResponderEvent) {
    // A press from a keyboard or a screen reader has no position.
    const { pageX, pageY } = event?.nativeEvent ?? {};
    if (pageX && pageY && !isRepeatable) {
      // A second tap that was queued before the guard was drawn still arrives here.
      if (isSecondTap({ pageX, pageY })) return;
      blockSecondTap({ pageX, pageY });
    }
    onPress?.();
  }
  return <NativePressable {...props} onPress={handlePress} />;
}
