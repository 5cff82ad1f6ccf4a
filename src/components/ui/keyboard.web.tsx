import type { ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';

// A browser keeps the focused field clear of the keyboard by itself.
export {
  Fragment as KeyboardFooter,
  Fragment as KeyboardInsetView,
  Fragment as KeyboardProvider,
} from 'react';

export function useKeyboardHeight(): number {
  return 0;
}

/** Is focusable, so that a page without controls can be scrolled with the arrow keys. */
export function KeyboardScrollView({
  ref,
  children,
}: {
  ref: Ref<ScrollView>;
  children: ReactNode;
}) {
  return (
    <ScrollView ref={ref} tabIndex={0}>
      {children}
    </ScrollView>
  );
}
