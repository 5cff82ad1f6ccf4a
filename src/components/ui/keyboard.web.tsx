import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

// A browser keeps the focused field clear of the keyboard by itself.
export {
  Fragment as KeyboardFooter,
  Fragment as KeyboardInsetView,
  Fragment as KeyboardProvider,
} from 'react';

/** Is focusable, so that a page without controls can be scrolled with the arrow keys. */
export function KeyboardScrollView({ children }: { children: ReactNode }) {
  return <ScrollView tabIndex={0}>{children}</ScrollView>;
}
