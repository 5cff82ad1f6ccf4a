import { useFocusEffect } from 'expo-router';

/** Calls `onBack` in place of the browser's back button, which bypasses `usePreventRemove`. */
export function useHistoryGuard(shouldIntercept: () => boolean, onBack: () => void): void {
  useFocusEffect(() => {
    const { navigation } = window as { navigation?: EventTarget };
    function handleNavigate(event: Event & { navigationType?: string }) {
      if (event.navigationType !== 'traverse' || !event.cancelable || !shouldIntercept()) return;
      event.preventDefault();
      onBack();
    }
    navigation?.addEventListener('navigate', handleNavigate);
    return () => navigation?.removeEventListener('navigate', handleNavigate);
  });
}
