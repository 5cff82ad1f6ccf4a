import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** Leaves room under the caret for the rest of the field and its hint or error. */
const FIELD_CLEARANCE = 56;

/** Scrolls the focused field clear of the keyboard and of a footer of `footerHeight` above it. */
export function KeyboardScrollView({
  footerHeight,
  children,
}: {
  footerHeight: number;
  children: ReactNode;
}) {
  return (
    <KeyboardAwareScrollView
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
