import { useFonts } from 'expo-font';

import { FONT_ASSETS } from './fontAssets';

/** Loads the bundled fonts and returns whether text can be rendered. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_ASSETS);
  return isLoaded || error !== null;
}
