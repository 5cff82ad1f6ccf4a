import { useEffect, useState } from 'react';

/** Returns a function that cancels the call. */
export function runAfterNextPaint(callback: () => void): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  // An animation frame callback runs before its frame is drawn; the timeout runs after it.
  const frame = requestAnimationFrame(() => {
    timeout = setTimeout(callback);
  });
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timeout);
  };
}

/** Returns false until the component's first frame is on screen. Defers work that can wait. */
export function useIsAfterFirstPaint(): boolean {
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => runAfterNextPaint(() => setIsPainted(true)), []);
  return isPainted;
}
