import { useEffect, useState } from 'react';

/** Returns false until the component's first frame is on screen. Defers work that can wait. */
export function useIsAfterFirstPaint(): boolean {
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    // An animation frame callback runs before its frame is drawn; the timeout runs after it.
    const frame = requestAnimationFrame(() => {
      timeout = setTimeout(() => setIsPainted(true));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timeout);
    };
  }, []);
  return isPainted;
}
