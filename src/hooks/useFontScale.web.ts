import { useSyncExternalStore } from 'react';

const DEFAULT_ROOT_FONT_SIZE = 16;
const listeners = new Set<() => void>();
let fontScale = 1;

// react-native-web always reports a scale of 1, so this observes an element that is 1rem wide.
const probe = document.createElement('div');
probe.style.cssText = 'position:fixed;width:1rem;visibility:hidden';
document.body.append(probe);
new ResizeObserver(([entry]) => {
  fontScale = entry!.contentRect.width / DEFAULT_ROOT_FONT_SIZE;
  for (const listener of listeners) listener();
}).observe(probe);

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useFontScale(): number {
  return useSyncExternalStore(subscribe, () => fontScale);
}
