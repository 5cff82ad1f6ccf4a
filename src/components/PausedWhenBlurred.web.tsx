import { useIsFocused } from 'expo-router';
import { Activity, type ReactNode } from 'react';

/** Pauses a hidden screen. A hidden FlashList would measure zero-height rows and render them all. */
export function PausedWhenBlurred({ children }: { children: ReactNode }) {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}
