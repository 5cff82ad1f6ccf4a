import { loadAsync } from 'expo-font';
import { useEffect } from 'react';

import { runAfterNextPaint } from '@/hooks/useIsAfterFirstPaint';

import { FONT_ASSETS } from './fontAssets';

function loadFonts(): void {
  // If a font fails to load, its text stays in the fallback font.
  loadAsync(FONT_ASSETS).catch(() => {});
}

/** A browser redraws text when a font arrives, so the first frame does not wait for one. */
export function useAppFonts(): boolean {
  useEffect(() => runAfterNextPaint(loadFonts), []);
  return true;
}
