import type { ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** Leaves room under the caret for the rest of the field and its hint or error. */
const FIELD_CLEARANCE = 56;

export type KeyboardScrollViewRef = KeyboardAwareScrollViewRef;

export function useKeyboardHeight(): number {
  return useKeyboardState((state) => (state.isVisible ? state.height : 0));
}

/** Scrolls the focused field clear of the keyboard and of a footer of `footerHeight` above it. */
export function KeyboardScrollView({
  ref,
  footerHeight,
  children,
}: {
  ref: Ref<KeyboardScrollViewRef>;
  footerHeight: number;
  children: ReactNode;
}) {
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={footerHeight + FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** Stays on top of the keyboard, which covers the bottom safe-area inset while it is open. */
export function KeyboardFooter({ children }: { children: ReactNode }) {
  return (
    <KeyboardStickyView offset={{ opened: useSafeAreaInsets().bottom }}>
      {children}
    </KeyboardStickyView>
  );
}

/** Fills its parent, less the height of the keyboard. */
export function KeyboardInsetView({ children }: { children: ReactNode }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
      {children}
    </KeyboardAvoidingView>
  );
}
