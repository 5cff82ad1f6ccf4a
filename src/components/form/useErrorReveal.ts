import { useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { ErrorReveal } from '@/components/ui/errorReveal';
import type { ScreenHandle } from '@/components/ui/Screen';
import { showErrorToast } from '@/components/ui/Toast';

/**
 * After each refused submission, scrolls to the first field with an error and announces it.
 * If no mounted field has one, it shows `firstMessage` as a toast.
 */
export function useErrorReveal(failureCount: number, firstMessage: string | undefined) {
  const screenRef = useRef<ScreenHandle>(null);
  const revealedCount = useRef(0);

  const showUnclaimedError = useEffectEvent(() => {
    if (revealedCount.current !== failureCount && firstMessage) showErrorToast(firstMessage);
  });
  // The effects of the fields run before this one.
  useEffect(() => showUnclaimedError(), [failureCount]);

  const errorReveal: ErrorReveal = {
    failureCount,
    revealError(field, announcement) {
      if (revealedCount.current === failureCount) return;
      revealedCount.current = failureCount;
      AccessibilityInfo.announceForAccessibility(announcement);
      // A field inside a Disclosure has a position only after that has expanded.
      setTimeout(() => requestAnimationFrame(() => screenRef.current?.scrollToView(field)));
    },
  };
  return { screenRef, errorReveal };
}
