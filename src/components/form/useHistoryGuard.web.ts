import { useFocusEffect, usePathname } from 'expo-router';

/** Calls `onBack` in place of the browser's back button, which bypasses `usePreventRemove`. */
export function useHistoryGuard(shouldIntercept: () => boolean, onBack: () => void): void {
  const pathname = usePathname();
  useFocusEffect(() => {
    const { navigation } = window as { navigation?: EventTarget };
    function handleNavigate(
      event: Event & { navigationType?: string; destination?: { url: string } },
    ) {
      // The router's own step back to this form is not an attempt to leave it.
      if (event.destination && new URL(event.destination.url).pathname === pathname) return;
      if (event.navigationType !== 'traverse' || !event.cancelable || !shouldIntercept()) return;
      event.preventDefault();
      onBack();
    }
    navigation?.addEventListener('navigate', handleNavigate);
    return () => navigation?.removeEventListener('navigate', handleNavigate);
  });
}
